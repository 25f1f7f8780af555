import { useEffect, useReducer } from "react";
import { mendThumbnails, useDiary } from "../stores/diary.js";

const RETRY_MS = 2000;

/** A month's entries by day key, or null while they are being read. */
export function useMonthEntries(journalId, monthKey) {
  const book = useDiary(({ context }) => context?.book);
  const entries = useDiary(({ context }) => context?.book.peekMonth(journalId, monthKey));
  const [reads, countRead] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (entries) mendThumbnails(Object.values(entries));
    else book?.month(journalId, monthKey).then(countRead, () => setTimeout(countRead, RETRY_MS));
  }, [book, journalId, monthKey, entries, reads]);

  return entries ?? null;
}
