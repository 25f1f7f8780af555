import { useTranslation } from "react-i18next";
import { pendingDays, unusedFiles } from "../../diary/review.js";
import Notice from "../Notice.js";

/** The days that a fill run could still add: those after a Cancel, and those in iCloud. */
export default function RunNotices({ run }) {
  const { t } = useTranslation();
  const idle = run.phase === "reviewing";
  const unfinished = idle && pendingDays(run.review).length > 0;
  const count = unusedFiles(run.review).inCloud.length;
  const downloadFailed = idle && run.downloading;
  if (unfinished) {
    const resume = { label: t("review.resume"), onPress: run.resume };
    const stopped = run.failedPhase !== "scanning";
    return stopped && <Notice icon="pause-circle" text={t("review.stopped")} action={resume} />;
  }
  if (count === 0) return null;
  return (
    <Notice
      icon={downloadFailed ? "cloud-offline" : "cloud-download"}
      tone={downloadFailed ? "warning" : "brand"}
      text={downloadFailed ? t("review.notDownloaded") : t("review.inCloud", { count })}
      action={{ label: t("review.download"), disabled: !idle, onPress: run.download }}
    />
  );
}
