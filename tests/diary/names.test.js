import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { dateInName, isFilmName, isScreenRecordingName } from "../../diary/dating/names.js";
import { isDayKey } from "../../diary/days.js";

const day = (dayKey) => ({ dayKey, isDiaryDay: false });
const diaryDay = (dayKey) => ({ dayKey, isDiaryDay: true });
const utc = (time) => ({ instantMs: Date.parse(time) });

const FORMS = {
  "2025-03-04.mp4": diaryDay("2025-03-04"),
  "2023-05-23_002.mp4": diaryDay("2023-05-23"),
  "PXL_20250831_003137144.mp4": utc("2025-08-31T00:31:37Z"),
  "PXL_20200710_061629144.MP.jpg": utc("2020-07-10T06:16:29Z"),
  "20250610_073000.mp4": day("2025-06-10"),
  "VID_20250610_073000.mp4": day("2025-06-10"),
  "VID20250610073000.3gp": day("2025-06-10"),
  "DJI_20250610073000_0001_D.MP4": day("2025-06-10"),
  "VID-20201018-WA0007.mp4": day("2020-10-18"),
  "WhatsApp Video 2020-10-18 at 17.51.36.mp4": day("2020-10-18"),
  "signal-2025-06-10-07-30-00-123.mp4": day("2025-06-10"),
  "signal-2025-06-10-073000.mp4": day("2025-06-10"),
  "ScreenRecording_06-10-2025 07-30-00_1.MP4": day("2025-06-10"),
  "RPReplay_Final1749540600.MP4": utc("2025-06-10T07:30:00Z"),
  "screen-20250610-073000.mp4": day("2025-06-10"),
  "Screen_Recording_20250610_073000_App.mp4": day("2025-06-10"),
  "2025-06-10 07.30.00.mov": day("2025-06-10"),
  "2025-06-10_07-30-00.mp4": day("2025-06-10"),
  "07-30-00_2025-06-10.mp4": day("2025-06-10"),
  "Beach 2024.2.29.mov": day("2024-02-29"),
  "2025年6月10日.mp4": day("2025-06-10"),
  "٢٠٢٥٠٦١٠_٠٧٣٠٠٠.mp4": day("2025-06-10"),
  "۲۰۲۵۰۶۱۰_۰۷۳۰۰۰.mp4": day("2025-06-10"),
  "2025_0610_073000_001.MOV": day("2025-06-10"),
  "\u200f2025-03-04\u200e.mp4": diaryDay("2025-03-04"),
  "２０２５–０３–０４.mp4": diaryDay("2025-03-04"),
  "IMG_1234.MOV": null,
  "IMG_2020.MOV": null,
  "GX010042.MP4": null,
  "DSC_1234.MOV": null,
  "2025-02-30.mp4": null,
  "VID_20251301_073000.mp4": null,
  "PXL_20250231_003137144.mp4": null,
  "10-06-2025-07-12-00.mp4": null,
  "Snapchat-2012030412.mp4": null,
  "20120304-ABCD-4EF0-8925-B13D863E2EDB.mov": null,
};

const COPY_SUFFIXES = ["", " (1)", "(2)", "_002", " copy", " copy 2", " - Copy", "~2"].concat([
  " — копия",
  "のコピー",
  " - Cópia".normalize("NFD"),
]);
const CASES = [(name) => name, (name) => name.toUpperCase(), (name) => name.toLowerCase()];

for (const [name, expected] of Object.entries(FORMS)) {
  test(`${name} reads the same in any case, as a copy and with another extension`, () => {
    const stem = name.slice(0, name.lastIndexOf("."));
    for (const suffix of COPY_SUFFIXES) {
      for (const extension of [name.slice(stem.length), ".MOV", ".mp4 (1)"]) {
        for (const variant of CASES.map((recase) => recase(stem + suffix + extension))) {
          assert.deepEqual(dateInName(variant), expected, variant);
        }
      }
    }
  });
}

test("a counter with two copy marks is not a date", () => {
  assert.equal(dateInName("IMG_2020_1_2.MOV"), null);
  assert.equal(dateInName("IMG_2020 2 2.MOV"), null);
});

test("screen recordings and One Second Diary's films are known by name", () => {
  const recordings = Object.keys(FORMS).filter((name) => isScreenRecordingName(name.toLowerCase()));
  assert.deepEqual(recordings, [
    "ScreenRecording_06-10-2025 07-30-00_1.MP4",
    "RPReplay_Final1749540600.MP4",
    "screen-20250610-073000.mp4",
    "Screen_Recording_20250610_073000_App.mp4",
  ]);
  assert.ok(isFilmName("OSD-Movie-3-2023-05-23.mp4"));
  assert.ok(!Object.keys(FORMS).some(isFilmName));
});

test("a mutated name gives a real date or none", () => {
  const edit = fc.tuple(fc.nat(45), fc.nat(4), fc.string({ unit: "binary", maxLength: 4 }));
  const mutate = (name, [at, cut, text]) => name.slice(0, at) + text + name.slice(at + cut);
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(FORMS)), fc.array(edit), (name, edits) => {
      const date = dateInName(edits.reduce(mutate, name));
      return date === null || isDayKey(date.dayKey) || Number.isFinite(date.instantMs);
    }),
    { seed: 5, numRuns: 5000 },
  );
});

test("names made to cause backtracking are answered", { timeout: 20_000 }, () => {
  for (const piece of ["2025-", "1", " (1)", "_1", ".mp4", "a", "-", "2025-03-04 "]) {
    const date = dateInName(`2025-03-04${piece.repeat(1000)}!`);
    assert.ok(date === null || isDayKey(date.dayKey));
  }
});
