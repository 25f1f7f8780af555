import { useTranslation } from "react-i18next";
import JobProgress from "../../components/JobProgress.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { cancelRestore, restoreFromBackup, retryBackup, useBackup } from "../../stores/backup.js";
import { notify } from "../../stores/feedback.js";
import { useTier } from "../../stores/tier.js";
import { useTask } from "./useTask.js";

function statusOf(t, tier, { waiting, failed, isOnline }) {
  if (failed > 0)
    return { icon: "warning", tone: "warning", title: t("backup.failed", { count: failed }) };
  if (tier === "free") return { icon: "lock-closed", tone: "hint", title: t("backup.off") };
  if (tier === "lapsed") return { icon: "pause", tone: "hint", title: t("backup.paused") };
  if (waiting === 0)
    return { icon: "checkmark-circle", tone: "success", title: t("backup.upToDate") };
  const value = isOnline ? undefined : t("backup.offline");
  return { icon: "time", title: t("backup.waiting", { count: waiting }), value };
}

export default function BackupRows() {
  const { t } = useTranslation();
  const tier = useTier((state) => state.tier);
  const backup = useBackup();
  const retrying = useTask(retryBackup);
  const isRestoring = backup.restoreProgress !== null;

  const announce = ({ restored }) =>
    notify.success(
      restored > 0 ? t("backup.restored", { count: restored }) : t("backup.nothingNew"),
    );

  return (
    <>
      <RowGroup title={t("backup.title")}>
        <Row {...statusOf(t, tier, backup)} hint={t("backup.onThisPhone")} />
        {backup.failed > 0 && <Row icon="refresh" title={t("common.retry")} {...retrying} />}
        {tier !== "free" && (
          <Row
            icon="download"
            title={t("backup.restore")}
            busy={isRestoring}
            onPress={() => restoreFromBackup().then(announce, notify.error)}
          />
        )}
      </RowGroup>
      {isRestoring && (
        <JobProgress
          label={t("backup.restoring")}
          progress={backup.restoreProgress}
          onCancel={cancelRestore}
        />
      )}
      {backup.missing > 0 && (
        <Notice
          icon="warning"
          tone="warning"
          text={t("backup.missing", { count: backup.missing })}
        />
      )}
    </>
  );
}
