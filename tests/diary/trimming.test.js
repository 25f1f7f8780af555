import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { dragWindow, nextLength, stepFrame } from "../../diary/trimming.js";
import { fitWindow } from "../../diary/window.js";

test("any drag leaves a window that can be saved, and a handle moves only its own edge", () => {
  const within = (min, max) => fc.integer({ min, max });
  const drags = fc.property(
    within(200, 9000),
    fc.record({ startMs: within(0, 9000), durationMs: within(1000, 2000) }),
    fc.constantFrom("start", "end", "whole"),
    within(-90_000, 90_000),
    (clipMs, wanted, part, tenths) => {
      const before = fitWindow(wanted, clipMs);
      const after = dragWindow(before, part, tenths / 10, clipMs);
      assert.deepEqual(after, fitWindow(after, clipMs));
      const fixed = {
        start: ({ startMs, durationMs }) => startMs + durationMs,
        end: ({ startMs }) => startMs,
        whole: ({ durationMs }) => durationMs,
      }[part];
      assert.equal(fixed(after), fixed(before));
    },
  );
  fc.assert(drags, { seed: 1500, numRuns: 500 });
});

test("the length button goes round the lengths that the clip allows", () => {
  const next = (clipMs) => (durationMs) => nextLength({ durationMs }, clipMs);
  assert.deepEqual([1000, 1300, 1500, 2000].map(next(9000)), [1500, 1500, 2000, 1000]);
  assert.deepEqual([1500, 1733].map(next(1733.3)), [1733, 1000]);
  assert.equal(next(600)(1000), 1000);
});

test("a nudge lands on the neighbouring frame, however unevenly frames come", () => {
  const times = [0, 5, 9, 109, 143];
  assert.equal(stepFrame(times, 9, 1), 109);
  assert.equal(stepFrame(times, 9, -1), 5);
  assert.equal(stepFrame(times, 60, 1), 109);
  assert.equal(stepFrame(times, 60, -1), 5);
  assert.equal(stepFrame([0], 4000, 1), 4100);
});
