import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  GUIDE_RATIOS,
  WHOLE_PICTURE,
  guideOf,
  guideSize,
  isSameCrop,
  moveCrop,
  placePicture,
  turnClockwise,
  turnedSize,
  zoomLevels,
} from "../../diary/framing.js";

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 916, numRuns: 300 });
const near = (actual, expected) =>
  assert.ok(Math.abs(actual - expected) < 1e-3, `${actual} is not ${expected}`);
const between = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);

const side = fc.integer({ min: 120, max: 4320 });
const size = fc.record({ width: side, height: side });
const move = fc.record({
  scale: between(0.3, 6),
  dx: between(-1, 1),
  dy: between(-1, 1),
  focus: fc.record({ x: between(-0.5, 0.5), y: between(-0.5, 0.5) }),
});

/** A picture after any few pinches and drags in one guide. */
const edited = fc
  .tuple(
    size,
    fc.constantFrom(0, 90, 180, 270),
    fc.constantFrom("portrait", "landscape"),
    fc.array(move, { maxLength: 5 }),
  )
  .map(([picture, rotation, guide, moves]) => ({
    guide,
    framing: moves.reduce((last, step) => ({ ...last, cropRect: moveCrop(last, guide, step) }), {
      ...picture,
      rotation,
      cropRect: WHOLE_PICTURE,
    }),
  }));

/** Where a point of the turned picture (in fractions) is drawn, from the centre of the box. */
function drawnAt(framing, box, fit, point) {
  const { picture, shift, scale } = placePicture(framing, box, fit);
  const { width, height } = turnedSize({ ...picture, rotation: framing.rotation });
  return {
    x: shift.x + (point.x - 0.5) * width * scale,
    y: shift.y + (point.y - 0.5) * height * scale,
  };
}

const wide = { width: 1920, height: 1080, rotation: 0, cropRect: WHOLE_PICTURE };

test("no gesture takes the crop outside the picture", () => {
  check(edited, ({ framing }) => {
    const { x, y, w, h } = framing.cropRect;
    assert.ok(x >= 0 && y >= 0 && w > 0 && h > 0 && x + w <= 1 && y + h <= 1);
  });
});

test("a view shows exactly the crop, unstretched", () => {
  check(edited, size, fc.constantFrom("contain", "cover"), ({ framing }, box, fit) => {
    const { kept, picture } = placePicture(framing, box, fit);
    const { x, y, w, h } = framing.cropRect;
    const first = drawnAt(framing, box, fit, { x, y });
    const last = drawnAt(framing, box, fit, { x: x + w, y: y + h });
    near(first.x, -kept.width / 2);
    near(first.y, -kept.height / 2);
    near(last.x, kept.width / 2);
    near(last.y, kept.height / 2);
    near(picture.width / picture.height, framing.width / framing.height);
    const shares = [kept.width / box.width, kept.height / box.height];
    near(fit === "cover" ? Math.min(...shares) : Math.max(...shares), 1);
  });
});

test("a saved crop reopens in a guide where a touch does not disturb it", () => {
  check(edited, ({ framing }) => {
    for (const each of [framing, { ...framing, ...turnClockwise(framing) }]) {
      assert.ok(isSameCrop(moveCrop(each, guideOf(each), {}), each.cropRect));
    }
  });
});

test("four quarter turns change nothing", () => {
  check(edited, ({ framing }) => {
    const turned = [1, 2, 3, 4].reduce(turnClockwise, framing);
    assert.equal(turned.rotation, framing.rotation);
    assert.ok(isSameCrop(turned.cropRect, framing.cropRect));
  });
});

test("a filled guide gives its own shape, and zooming out gives the whole picture back", () => {
  check(edited, ({ framing, guide }) => {
    const { now, fill } = zoomLevels(framing, guide);
    const { w, h } = moveCrop(framing, guide, { scale: fill / now });
    const { width, height } = turnedSize(framing);
    near((width * w) / (height * h), GUIDE_RATIOS[guide]);
    assert.deepEqual(moveCrop(framing, guide, { scale: 0 }), WHOLE_PICTURE);
  });
});

test("a turn takes the top-left corner to the top right", () => {
  const turned = turnClockwise({ rotation: 270, cropRect: { x: 0, y: 0, w: 0.5, h: 0.25 } });
  assert.deepEqual(turned, { rotation: 0, cropRect: { x: 0.75, y: 0, w: 0.25, h: 0.5 } });
});

test("the point between two fingers follows them", () => {
  const box = guideSize("landscape", { width: 320, height: 400 });
  const step = { scale: 3, dx: -0.1, dy: 0.2, focus: { x: 0.25, y: -0.1 } };
  const pinched = { ...wide, cropRect: moveCrop(wide, "landscape", step) };
  const { x, y } = drawnAt(pinched, box, "contain", { x: 0.75, y: 0.4 });
  near(x, 0.15 * 320);
  near(y, 0.1 * 180);
});

test("an untouched picture opens in the guide of its own shape", () => {
  assert.equal(guideOf(wide), "landscape");
  assert.equal(guideOf({ ...wide, rotation: 90 }), "portrait");
});
