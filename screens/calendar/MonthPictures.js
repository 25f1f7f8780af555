// Which days are filled is known at once, and their entries follow when the month has been read.
// Those reach only the pictures, so that their arrival draws no day again.
import { createContext, use } from "react";
import EntryStill from "../../components/EntryStill.js";
import { useMonthEntries } from "../../hooks/useMonthEntries.js";

const Entries = createContext(null);

export function MonthPictures({ journalId, monthKey, children }) {
  return <Entries value={useMonthEntries(journalId, monthKey)}>{children}</Entries>;
}

export function DayPicture({ dayKey }) {
  const entry = use(Entries)?.[dayKey];
  return entry && <EntryStill entry={entry} />;
}
