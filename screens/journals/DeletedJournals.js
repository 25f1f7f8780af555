import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { daysLeftToRestore } from "../../diary/journals.js";
import { useDiary } from "../../stores/diary.js";
import { notify } from "../../stores/feedback.js";

export default function DeletedJournals() {
  const { t } = useTranslation();
  const context = useDiary((state) => state.context);
  const deleted = useDiary(useShallow((state) => state.context?.book.deletedJournals() ?? []));
  if (deleted.length === 0) return null;
  return (
    <RowGroup title={t("journals.deleted")}>
      {deleted.map((journal) => (
        <Row
          key={journal.id}
          icon="arrow-undo-outline"
          title={journal.name}
          hint={t("journals.daysLeft", { count: daysLeftToRestore(journal, context.clock) })}
          value={t("journals.restore")}
          onPress={() => context.book.restoreJournal(journal.id).catch(notify.error)}
        />
      ))}
    </RowGroup>
  );
}
