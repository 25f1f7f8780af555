import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { shareStills, shortlistClips, surveyTimes } from "../../diary/choosing/survey.js";
import { defaultWindow, fitWindow, fixedWindow, windowLengthFor } from "../../diary/window.js";

const video = (durationMs) => ({ sourceType: "video", facts: { durationMs } });
const live = (durationMs, keyPhotoMs) => ({
  sourceType: "livePhoto",
  facts: { durationMs, keyPhotoMs },
});
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7 });
const FOUR_HOURS_MS = 14_400_000;

test("each mode has its window", () => {
  const rows = [
    ["preview", live(3000, 1400), 900, 1000],
    ["autofill", live(3000, 1400), 650, 1500],
    ["import", live(3000, 1400), 650, 1500],
    ["autofill", live(3000, null), 750, 1500],
    ["autofill", live(1910, 1332), 410, 1500],
    ["autofill", live(2800, 0), 0, 1500],
    ["autofill", live(2800, 2991), 1300, 1500],
    ["autofill", live(1200, 900), 0, 1200],
    ["autofill", video(500), 0, 1000],
    ["import", video(1700), 0, 1700],
    ["import", video(2000), 0, 2000],
  ];
  for (const [mode, clip, startMs, durationMs] of rows) {
    assert.deepEqual(fixedWindow(clip, mode), { startMs, durationMs }, JSON.stringify(clip));
  }
  for (const [mode, lengthMs] of Object.entries({ preview: 1000, autofill: 1000, import: 1500 })) {
    assert.equal(fixedWindow(video(2001), mode), null);
    assert.equal(windowLengthFor(video(2001), mode), lengthMs);
  }
  assert.deepEqual(defaultWindow(video(10_000)), { startMs: 0, durationMs: 1000 });
});

test("a fitted window lasts one to two seconds, and slides before it shrinks", () => {
  const [starts, lengths] = [fc.integer({ min: -5000, max: 9000 }), fc.nat(1000)];
  holds(starts, lengths, fc.integer({ min: 1, max: 6000 }), (startMs, extraMs, clipMs) => {
    const fitted = fitWindow({ startMs, durationMs: 1000 + extraMs }, clipMs);
    assert.equal(fitted.durationMs, Math.max(1000, Math.min(1000 + extraMs, clipMs)));
    assert.ok(fitted.startMs >= 0 && fitted.startMs + fitted.durationMs <= Math.max(clipMs, 1000));
    assert.deepEqual(fitWindow(fitted, clipMs), fitted);
  });
});

test("a Live Photo's window always holds its key time", () => {
  holds(fc.integer({ min: 1, max: 6000 }), fc.nat(7000), (clipMs, keyMs) => {
    const { startMs, durationMs } = fixedWindow(live(clipMs, keyMs), "autofill");
    assert.ok(startMs <= keyMs && Math.min(keyMs, clipMs) <= startMs + durationMs);
  });
});

test("a survey gives every clip a still, and keeps to its budget", () => {
  holds(fc.array(fc.nat(FOUR_HOURS_MS), { maxLength: 20 }), (lengthsMs) => {
    const counts = shareStills(lengthsMs, 30);
    assert.ok(counts.every((count) => count >= 1));
    assert.ok(counts.reduce((total, count) => total + count, 0) <= 30);
  });
  assert.deepEqual(shareStills([3_600_000, 10_000], 30), [28, 2]);
});

test("a survey takes key frames where there are any, and covers the clip where not", () => {
  const everySecond = Array.from({ length: 8 }, (_, index) => index * 1000);
  assert.deepEqual(surveyTimes(everySecond, 7999, 4), [1000, 3000, 5000, 7000]);
  assert.deepEqual(surveyTimes([0], 5999, 3), [1000, 3000, 5000]);
  const clipLengths = fc.integer({ min: 30_000, max: FOUR_HOURS_MS });
  holds(
    fc.array(fc.nat(40_000)),
    clipLengths,
    fc.integer({ min: 1, max: 30 }),
    (keys, endMs, count) => {
      const times = surveyTimes(keys, endMs, count);
      assert.equal(times.length, count);
      assert.ok(times.every((atMs, index) => atMs > (times[index - 1] ?? -1) && atMs <= endMs));
    },
  );
});

test("a crowded day's shortlist has its favourites, and clips from all day long", () => {
  const clips = Array.from({ length: 40 }, (_, id) => ({ id, asset: { favourite: id === 1 } }));
  assert.deepEqual(
    shortlistClips(clips, 4).map(({ id }) => id),
    [1, 7, 20, 33],
  );
});
