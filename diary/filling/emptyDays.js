// The days that the app may fill by itself: never a filled one, and never one in the future.
import { daysFromTo, daysOfMonth, shiftDay, todayKey } from "../days.js";

const PREVIEW_DAY_COUNT = 28;

function stillEmpty({ book, clock }, journalId, days) {
  const filled = book.filledDays(journalId);
  const today = todayKey(clock);
  return days.filter((dayKey) => dayKey <= today && !filled.has(dayKey));
}

/** The empty days of the last four weeks, today included, oldest first. */
export function previewDays(context, journalId) {
  const today = todayKey(context.clock);
  return stillEmpty(context, journalId, daysFromTo(shiftDay(today, 1 - PREVIEW_DAY_COUNT), today));
}

/** The empty days of a month up to today, oldest first. */
export const emptyDaysOf = (context, journalId, monthKey) =>
  stillEmpty(context, journalId, daysOfMonth(monthKey));
