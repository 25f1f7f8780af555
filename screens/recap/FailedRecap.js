import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { useLabels } from "../../hooks/useLocale.js";
import { errorText, notify } from "../../stores/feedback.js";
import { removeRecap } from "../../stores/recaps.js";
import { rangeName } from "./recapLabels.js";

/** Why a render failed, and the ways on. Each of them reuses the days that were finished. */
export default function FailedRecap({ recap, onRender }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const { id, error, skipDays } = recap;
  const retry = (changes) => onRender({ ...recap, retryOf: id, ...changes });
  return (
    <View role="alert">
      <RowGroup title={t("recap.failed")}>
        <Row
          icon="alert-circle"
          tone="warning"
          title={errorText(error)}
          hint={rangeName(labels, recap)}
        />
        <Row icon="refresh" title={t("common.retry")} onPress={() => retry()} />
        {error.code === "dayFailed" && (
          <Row
            icon="play-skip-forward"
            title={t("recap.skipDay")}
            onPress={() => retry({ skipDays: [...skipDays, error.details.dayKey] })}
          />
        )}
        <Row
          icon="close"
          tone="hint"
          title={t("recap.dismiss")}
          onPress={() => removeRecap(id).catch(notify.error)}
        />
      </RowGroup>
    </View>
  );
}
