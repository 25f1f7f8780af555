// Progress, derived from a journal's filled days (a Set of day keys) and never stored.
import { sum } from "../utils/numbers.js";
import { dayNumber, makeDayKey, monthKeyOf } from "./days.js";

/** A streak ends today or, while today is still empty, yesterday. */
export function streaksOf(filledDays, today) {
  const now = dayNumber(today);
  const streaks = { currentStreak: 0, longestStreak: 0 };
  let [previous, length] = [null, 0];
  for (const day of [...filledDays].sort().map(dayNumber)) {
    length = day - 1 === previous ? length + 1 : 1;
    previous = day;
    streaks.longestStreak = Math.max(streaks.longestStreak, length);
    if (day === now || day === now - 1) streaks.currentStreak = length;
  }
  return streaks;
}

/**
 * Every year from this one back to the first with a clip: `{ year, fillRate, months }`,
 * where each of the twelve months is `{ monthKey, filled }`. A rate is over the days so far, so it
 * leaves out a saved day that flying west has made tomorrow.
 */
export function yearsOf(filledDays, today) {
  const counts = new Map([[monthKeyOf(today), 0]]);
  for (const dayKey of filledDays) {
    const monthKey = monthKeyOf(dayKey);
    if (dayKey <= today) counts.set(monthKey, (counts.get(monthKey) ?? 0) + 1);
  }
  const firstYear = parseInt([...counts.keys()].sort()[0], 10);
  const years = [];
  for (let year = parseInt(today, 10); year >= firstYear; year--) {
    const months = Array.from({ length: 12 }, (_, index) => {
      const monthKey = monthKeyOf(makeDayKey(year, index + 1, 1));
      return { monthKey, filled: counts.get(monthKey) ?? 0 };
    });
    const filled = sum(months.map((month) => month.filled));
    const lastDay = Math.min(dayNumber(today), dayNumber(makeDayKey(year, 12, 31)));
    const daysSoFar = lastDay - dayNumber(makeDayKey(year, 1, 1)) + 1;
    years.push({ year, fillRate: filled / daysSoFar, months });
  }
  return years;
}
