import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import * as days from "../../diary/days.js";
import { requireSpace } from "../../diary/storageCheck.js";
import { createLabels } from "../../utils/labels.js";

const ZONES = ["Etc/GMT+12", "America/Santiago", "Asia/Kathmandu", "Pacific/Kiritimati"];

test("a day starts where the one before it ends, in any zone", () => {
  const dayKeys = fc.integer({ min: 11_000, max: 24_000 }).map(days.dayOfNumber);
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), dayKeys, (zone, dayKey) => {
      process.env.TZ = zone;
      assert.equal(days.dayKeyOf(days.instantOn(dayKey)), dayKey);
      assert.equal(days.dayKeyOf(days.instantOn(dayKey) - 1), days.shiftDay(dayKey, -1));
      const month = days.monthKeyOf(dayKey);
      assert.ok(days.daysOfMonth(month).includes(dayKey));
      assert.equal(days.shiftDay(days.lastDayOf(month), 1), `${days.shiftMonth(month, 1)}-01`);
    }),
    { seed: 3, numRuns: 200 },
  );
});

test("only real days are day keys", () => {
  const texts = ["2024-02-29", "2025-02-29", "2025-13-01", "2025-3-4", "٢٠٢٥-٠٣-٠٤", "", undefined];
  assert.deepEqual(texts.filter(days.isDayKey), ["2024-02-29"]);
});

test("labels follow the calendar and the digits of the locale", () => {
  const dayIn = (locale, calendar) => createLabels({ locale, calendar }).day("2025-03-14");
  assert.equal(dayIn("en-US"), "March 14, 2025");
  assert.match(dayIn("th-TH"), /^14 มีนาคม.*2568$/);
  assert.match(dayIn("fa-IR"), /۲۴ اسفند ۱۴۰۳/);
  assert.match(dayIn("ar-EG"), /١٤ مارس ٢٠٢٥/);
  assert.equal(dayIn("ja-JP", "japanese"), "令和7年3月14日");
  assert.equal(createLabels({ locale: "ja-JP" }).dayOfMonth("2025-03-14"), "14");
  assert.equal(
    createLabels({ locale: "fa-IR", calendar: "persian" }).dayOfMonth("2025-03-14"),
    "۲۴",
  );
});

test("a month's heading names both months where it spans two", () => {
  assert.equal(createLabels({ locale: "en" }).month("2025-03"), "March 2025");
  const hebrew = createLabels({ locale: "en", calendar: "hebrew" });
  assert.equal(hebrew.month("2025-03"), "Adar 5785 – Nisan 5785");
});

test("lengths and positions read as a clock", () => {
  const { length, position } = createLabels({ locale: "en" });
  assert.deepEqual([0, 400, 65_000, 3_725_000].map(length), ["0:00", "0:01", "1:05", "1:02:05"]);
  assert.deepEqual([0, 598_979].map(position), ["0:00.00", "9:58.97"]);
});

test("a job is refused under 500 MB free, or under its own size, with both figures", async () => {
  const phone = (freeBytes) => ({ files: { freeBytes: async () => freeBytes } });
  await assert.rejects(requireSpace(phone(499e6), 1e6), /500 MB needed, 499 MB free/);
  await assert.rejects(requireSpace(phone(900e6), 2e9), /2000 MB needed, 900 MB free/);
  await assert.doesNotReject(requireSpace(phone(500e6), 1e6));
});
