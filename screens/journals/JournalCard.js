import { useTranslation } from "react-i18next";
import CollectionCard from "../../components/CollectionCard.js";
import EntryStill from "../../components/EntryStill.js";
import { useEntry } from "../../hooks/useEntry.js";
import { useFilledDays } from "../../hooks/useFilledDays.js";
import { useDiary } from "../../stores/diary.js";

function DayPicture({ journalId, dayKey }) {
  const entry = useEntry(journalId, dayKey);
  return entry ? <EntryStill entry={entry} /> : null;
}

/** A journal under its three latest days. A tick marks the one that the calendar shows. */
export default function JournalCard({ journal, onPress }) {
  const { t } = useTranslation();
  const isShown = useDiary(({ journalId }) => journalId === journal.id);
  const filledDays = useFilledDays(journal.id);
  const latest = [...filledDays].slice(-3).reverse();
  return (
    <CollectionCard
      title={journal.name}
      hint={t("common.days", { count: filledDays.size })}
      icon={isShown ? "checkmark" : "book"}
      color={journal.color}
      pictures={latest.map((dayKey) => (
        <DayPicture key={dayKey} journalId={journal.id} dayKey={dayKey} />
      ))}
      onPress={onPress}
    />
  );
}
