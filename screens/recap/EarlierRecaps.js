import { useTranslation } from "react-i18next";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { useLabels } from "../../hooks/useLocale.js";
import { useDiary } from "../../stores/diary.js";
import { orientationIcon, rangeName, resolutionName } from "./recapLabels.js";

export default function EarlierRecaps({ recaps, onOpen }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const journals = useDiary((state) => state.journals);
  if (recaps.length === 0) return null;

  function factsOf({ journalId, lengthMs, resolution }) {
    const journal = journals.find(({ id }) => id === journalId);
    return [journal?.name, labels.length(lengthMs), resolutionName(resolution)].filter(Boolean);
  }

  return (
    <RowGroup title={t("recap.earlier")}>
      {recaps.map((recap) => (
        <Row
          key={recap.id}
          icon={orientationIcon(recap.orientation)}
          title={rangeName(labels, recap)}
          hint={labels.list(factsOf(recap))}
          onPress={() => onOpen(recap)}
        />
      ))}
    </RowGroup>
  );
}
