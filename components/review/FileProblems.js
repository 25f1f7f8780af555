import { useTranslation } from "react-i18next";
import { useLabels } from "../../hooks/useLocale.js";
import { errorText } from "../../stores/feedback.js";
import Row from "../Row.js";
import RowGroup from "../RowGroup.js";

/** Names each file that failed, with its day and the cause. Each is `{ dayKey, asset, error }`. */
export default function FileProblems({ title, files }) {
  const { t } = useTranslation();
  const labels = useLabels();
  if (files.length === 0) return null;
  return (
    <RowGroup title={title}>
      {files.map(({ dayKey, asset, error }) => (
        <Row
          key={`${dayKey}/${asset.id}`}
          icon="alert-circle-outline"
          tone="warning"
          title={t("review.dayState", { date: labels.shortDay(dayKey), state: asset.name })}
          hint={errorText(error)}
        />
      ))}
    </RowGroup>
  );
}
