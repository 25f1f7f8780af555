import { monthKeyOf } from "../diary/days.js";
import { useMonthEntries } from "./useMonthEntries.js";

/** A day's entry: null if the day is empty, undefined while it is being read. */
export function useEntry(journalId, dayKey) {
  const entries = useMonthEntries(journalId, monthKeyOf(dayKey));
  return entries ? (entries[dayKey] ?? null) : undefined;
}
