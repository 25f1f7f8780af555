import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  DAY_MS,
  dayKeyOf,
  dayOfNumber,
  daysFromTo,
  instantOn,
  shiftDay,
} from "../../diary/days.js";
import { reminderDays, syncReminders } from "../../diary/nudges.js";
import { PROMPT_COUNT, promptIdOf } from "../../diary/prompts.js";
import { writeReminderSettings } from "../../diary/reminderSettings.js";
import { saveMoment } from "../../diary/saving/commit.js";
import { createRecordingReminders } from "../../services/reminders/recording.js";
import { openNodeContext } from "../../tools/driver/context.js";
import { newPlace, pick } from "../support/faultyDiary.js";

const ZONES = ["America/New_York", "Europe/Berlin", "America/Santiago", "Australia/Lord_Howe"];
const TEXTS = { title: "Title", text: "Text", prompt: (id) => `Prompt ${id}` };

test("no prompt repeats within 60 days", () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 40_000 }), (number) => {
      const days = daysFromTo(dayOfNumber(number), dayOfNumber(number + 60));
      const ids = new Set(days.map(promptIdOf));
      assert.equal(ids.size, 61);
      assert.ok(ids.has("p1") && ids.has(`p${PROMPT_COUNT}`));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("each coming day has one reminder at the chosen time, across daylight saving", () => {
  const book = { journals: () => [] };
  const instants = fc
    .integer({ min: 0, max: 365 * 24 })
    .map((hours) => Date.UTC(2025, 0, 1, hours));
  const minutes = fc.oneof(fc.integer({ min: 0, max: 1439 }), fc.constantFrom(0, 30, 135, 150));
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), instants, minutes, (zone, now, minute) => {
      process.env.TZ = zone;
      const time = new Date(minute * 60_000).toISOString().slice(11, 16);
      const days = reminderDays({ clock: { now: () => now }, book }, time);
      assert.deepEqual(days, daysFromTo(days[0], shiftDay(dayKeyOf(now), 59)));
      const wait = instantOn(days[0], time) - now;
      assert.ok(wait > 0 && wait <= DAY_MS + 3_600_000);
      for (const dayKey of days) {
        const at = new Date(instantOn(dayKey, time));
        assert.equal(dayKeyOf(at.getTime()), dayKey);
        // A time that the change of clocks skips comes that much later.
        const skipped = new Date(at - DAY_MS).getTimezoneOffset() - at.getTimezoneOffset();
        assert.ok(
          [0, Math.max(0, skipped)].includes(at.getHours() * 60 + at.getMinutes() - minute),
        );
      }
    }),
    { seed: 2, numRuns: 150 },
  );
});

test("a capture in any journal skips today's reminder, and keeps the day's prompt", async (t) => {
  const today = "2025-06-30";
  const reminders = createRecordingReminders();
  const context = await openNodeContext({
    ...(await newPlace()),
    adapt: (services) =>
      Object.assign(services, { reminders, clock: { now: () => instantOn(today, "09:00") } }),
  });
  t.after(context.close);
  const firstReminder = async () => {
    await syncReminders(context, TEXTS);
    return reminders.scheduled?.days[0];
  };
  assert.equal(await firstReminder(), undefined);

  await writeReminderSettings(context, { enabled: true, timeLocal: "20:00", withPrompt: true });
  const todays = await firstReminder();
  assert.equal(todays.dayKey, today);

  const second = await context.book.createJournal({ name: "Second" });
  const moment = await pick(context, "a.mp4", today);
  const entry = await saveMoment(context, { journalId: second.id, moment });
  assert.equal(TEXTS.prompt(entry.promptId), todays.prompt);
  assert.equal((await firstReminder()).dayKey, "2025-07-01");

  await context.book.deleteJournal(second.id);
  assert.equal((await firstReminder()).dayKey, today);
});
