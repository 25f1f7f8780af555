// The page's arithmetic on pixels and times, which needs no browser.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { convertToFilmColour, fillFromRgba } from "../../video/page/pictures/colour.js";
import { createComposer } from "../../video/page/pictures/compose.js";
import { fitInFrame } from "../../video/page/pictures/layout.js";
import { createPicture } from "../../video/page/pictures/picture.js";
import { scheduleFrames } from "../../video/page/render/timing.js";

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 60 });
const turns = fc.constantFrom(0, 90, 180, 270);
const side = fc.integer({ min: 1, max: 80 }).map((half) => half * 2);
const sizes = fc.record({ width: side, height: side });

const rowsOf = ({ bytes, offset, width, height, stride, step }) =>
  Array.from({ length: height }, (_, y) =>
    Array.from({ length: width }, (_, x) => bytes[offset + y * stride + x * step]),
  );

const turned = (rows, degrees) =>
  degrees === 0
    ? rows
    : turned(
        rows[0].map((_, x) => rows.map((row) => row[x]).reverse()),
        degrees - 90,
      );

function composed(source, size, look) {
  const frame = createPicture(size);
  createComposer(source, frame, look)();
  return frame;
}

test("turning, mirroring and cropping at the same scale move samples and change none", () => {
  const framings = fc.record({ fileRotation: turns, flip: fc.boolean(), rotation: turns });
  check(framings, fc.constantFrom("I420", "NV12"), (framing, format) => {
    const source = createPicture({ width: 280, height: 24 }, format);
    source.bytes.forEach((_, at) => (source.bytes[at] = (at * 7919) % 251));
    const expected = source.planes.map((plane) => {
      const upright = turned(rowsOf(plane), framing.fileRotation);
      if (framing.flip) upright.forEach((row) => row.reverse());
      return turned(upright, framing.rotation).map((row) => row.slice(row.length / 4));
    });
    const shown = { width: expected[0][0].length, height: expected[0].length };
    const cropRect = { x: 0.25, y: 0, w: 0.75, h: 1 };
    const frame = composed(source, shown, { shown, framing: { ...framing, cropRect } });
    assert.deepEqual(frame.planes.map(rowsOf), expected);
  });
});

test("a ramp is still that ramp at any size and turn, frame after frame", () => {
  check(sizes, turns, fc.constantFrom("I420", "NV12"), (shown, rotation, format) => {
    const source = createPicture({ width: 120, height: 90 }, format);
    const frame = createPicture(shown);
    const draw = createComposer(source, frame, { shown, framing: { rotation } });
    const ramp = (rows, x, y) =>
      (150 * (x + 0.5)) / rows[0].length + (100 * (y + 0.5)) / rows.length;
    const each = (rows, visit) =>
      rows.forEach((row, y) => row.forEach((_, x) => visit(rows, x, y)));
    draw();
    for (const { bytes, offset, stride, step, ...size } of source.planes) {
      each(rowsOf({ bytes, offset, stride, step, ...size }), (rows, x, y) => {
        bytes[offset + y * stride + x * step] = Math.round(ramp(rows, x, y));
      });
    }
    draw();
    for (const plane of frame.planes) {
      each(turned(rowsOf(plane), (360 - rotation) % 360), (rows, x, y) => {
        assert.ok(Math.abs(rows[y][x] - ramp(rows, x, y)) < 4, `at ${x}, ${y}`);
      });
    }
  });
});

test("a picture of any shape keeps it, and with its blur covers the whole frame", () => {
  const frameSizes = fc.constantFrom({ width: 256, height: 144 }, { width: 144, height: 256 });
  check(sizes, frameSizes, (shown, size) => {
    const { box, part } = fitInFrame(shown, size);
    const scale = Math.min(size.width / shown.width / part.w, size.height / shown.height / part.h);
    assert.ok(Math.abs(shown.width * part.w * scale - box.width) <= 2);
    assert.ok(Math.abs(shown.height * part.h * scale - box.height) <= 2);
    assert.ok(part.w * part.h > 0.97);

    const source = createPicture(shown);
    source.bytes.fill(200);
    const luma = rowsOf(composed(source, size, { shown }).planes[0]).flat();
    assert.equal(luma.filter((level) => level === 200).length, box.width * box.height);
    assert.ok(luma.every((level) => level > 100));
  });
});

test("fine stripes shrink to an even grey, with no shimmer", () => {
  const source = createPicture({ width: 640, height: 360 });
  // Each new sample covers two whole stripes, so its true mean is 50.
  source.bytes.forEach((_, at) => (source.bytes[at] = at % 5 === 0 ? 250 : 0));
  const { bytes } = composed(source, { width: 64, height: 36 }, { shown: source });
  for (const level of new Set(bytes)) assert.ok(Math.abs(level - 50) <= 6, `${level}`);
});

test("full-range BT.601 colours become what the same RGB does, each in its place", () => {
  const rgb = fc.uint8Array({ minLength: 3, maxLength: 3 });
  const sixColours = fc.array(rgb, { minLength: 6, maxLength: 6 });
  check(sixColours, fc.constantFrom("I420", "NV12"), (colours, format) => {
    const size = { width: 6, height: 4 };
    const [direct, converted] = [createPicture(size), createPicture(size, format)];
    const rgba = [];
    for (let at = 0; at < size.width * size.height; at++) {
      const block = Math.floor(at / 12) * 3 + ((at % 6) >> 1);
      const [r, g, b] = colours[block];
      const y = 0.299 * r + 0.587 * g + 0.114 * b;
      const levels = Uint8ClampedArray.of(y, 128 + (b - y) / 1.772, 128 + (r - y) / 1.402);
      converted.planes.forEach(({ bytes, offset, step }, plane) => {
        bytes[offset + (plane === 0 ? at : block) * step] = levels[plane];
      });
      rgba.push(r, g, b, 255);
    }
    fillFromRgba(direct, Uint8Array.from(rgba));
    convertToFilmColour(converted, { matrix: "bt601", fullRange: true });
    const levels = converted.planes.flatMap(rowsOf).flat();
    assert.ok(levels.every((level, at) => Math.abs(level - direct.bytes[at]) <= 1));
  });
});

test("a camera's jitter neither drops nor doubles a frame", () => {
  check(fc.array(fc.nat(7), { minLength: 30, maxLength: 60 }), (lates) => {
    const timesMs = lates.map((late, index) => Math.ceil((index * 1000) / 30) + late);
    const schedule = scheduleFrames(timesMs, { startMs: timesMs[0], frameCount: lates.length });
    assert.deepEqual(
      schedule,
      timesMs.map((timeMs) => ({ timeMs, repeats: 1 })),
    );
  });
});
