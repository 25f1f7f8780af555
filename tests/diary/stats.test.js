import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { daysFromTo, shiftDay } from "../../diary/days.js";
import { streaksOf, yearsOf } from "../../diary/stats.js";
import { sum } from "../../utils/numbers.js";

// Havana's clocks change at midnight, so some of its days have no 00:00.
process.env.TZ = "America/Havana";

/** Mostly filled days up to tomorrow, around new year, a leap day and both clock changes. */
const diaries = fc
  .tuple(
    fc.constantFrom("2024-01-03", "2024-03-01", "2024-03-12", "2024-11-05"),
    fc.array(fc.nat(4), { maxLength: 500, size: "max" }),
  )
  .map(([today, dice]) => ({
    today,
    days: new Set(dice.flatMap((die, back) => (die > 0 ? shiftDay(today, 1 - back) : []))),
  }));

const forAllDiaries = (check) => fc.assert(fc.property(diaries, check), { seed: 8 });

const runEndingOn = (days, day) => (days.has(day) ? 1 + runEndingOn(days, shiftDay(day, -1)) : 0);

test("streaks are what counting back day by day gives", () => {
  forAllDiaries(({ days, today }) => {
    assert.deepEqual(streaksOf(days, today), {
      currentStreak: runEndingOn(days, today) || runEndingOn(days, shiftDay(today, -1)),
      longestStreak: Math.max(0, ...[...days].map((day) => runEndingOn(days, day))),
    });
  });
});

test("a backfilled day lengthens the streak only if it joins it", () => {
  const streak = (...days) => streaksOf(new Set(days), "2025-03-01").currentStreak;
  assert.equal(streak(), 0);
  assert.equal(streak("2025-02-27"), 0);
  assert.equal(streak("2025-03-01", "2025-02-26"), 1);
  assert.equal(streak("2025-03-01", "2025-02-26", "2025-02-27", "2025-02-28"), 4);
});

test("the months add up to the days so far, and no rate passes 1", () => {
  forAllDiaries(({ days, today }) => {
    const years = yearsOf(days, today);
    const counted = sum(years.flatMap(({ months }) => months.map(({ filled }) => filled)));
    assert.equal(counted, [...days].filter((day) => day <= today).length);
    for (const { fillRate } of years) assert.ok(fillRate >= 0 && fillRate <= 1);
  });
});

test("this year's rate is over the days so far, and a past year's over all of its own", () => {
  const days = new Set([...daysFromTo("2024-02-01", "2024-04-01"), "2026-01-02"]);
  assert.deepEqual(
    yearsOf(days, "2026-01-04").map(({ year, fillRate }) => [year, fillRate]),
    [
      [2026, 1 / 4],
      [2025, 0],
      [2024, 61 / 366],
    ],
  );
});
