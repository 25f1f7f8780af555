// Where a clip's picture goes in the film's frame. A part is `{ x, y, w, h }` in fractions.

/** A picture this close to the frame's shape fills it: a sliver of blur would look like a fault. */
const SHAPE_TOLERANCE = 0.02;

/** Where a point of a picture turned clockwise by that many degrees lay before the turn. */
const BEFORE_TURN = {
  0: ([x, y]) => [x, y],
  90: ([x, y]) => [y, 1 - x],
  180: ([x, y]) => [1 - x, 1 - y],
  270: ([x, y]) => [1 - y, x],
};

const even = (number) => 2 * Math.round(number / 2);

/**
 * Fits a picture of size `shown` in `frame`: its `part` goes in `box`, and the `bars` beside it
 * (none when it fills the frame) show a blur of `cover`, the part that has the frame's shape.
 */
export function fitInFrame(shown, frame) {
  const excess = shown.width / shown.height / (frame.width / frame.height);
  const [w, h] = [Math.min(1, 1 / excess), Math.min(1, excess)];
  const cover = { x: (1 - w) / 2, y: (1 - h) / 2, w, h };
  const whole = { x: 0, y: 0, width: frame.width, height: frame.height };
  const [position, side] = excess > 1 ? ["y", "height"] : ["x", "width"];
  const length = Math.max(2, even(frame[side] * w * h));
  const margin = 2 * Math.floor((frame[side] - length) / 4);
  if (margin === 0 || w * h > 1 - SHAPE_TOLERANCE)
    return { part: cover, box: whole, bars: [], cover };
  const band = (from, to) => ({ ...whole, [position]: from, [side]: to - from });
  return {
    part: { x: 0, y: 0, w: 1, h: 1 },
    box: band(margin, margin + length),
    bars: [band(0, margin), band(margin + length, frame[side])],
    cover,
  };
}

/**
 * The Region of a stored picture that shows `part` of the finished one. A stored picture is turned
 * by `fileRotation`, mirrored if `flip`, turned by the user's `rotation`, then cut to `cropRect`.
 */
export function regionOf(part, { fileRotation = 0, flip = false, rotation = 0, cropRect } = {}) {
  function stored(x, y) {
    const turned = cropRect ? [cropRect.x + x * cropRect.w, cropRect.y + y * cropRect.h] : [x, y];
    const [uprightX, uprightY] = BEFORE_TURN[rotation](turned);
    return BEFORE_TURN[fileRotation]([flip ? 1 - uprightX : uprightX, uprightY]);
  }
  const first = stored(part.x, part.y);
  const last = stored(part.x + part.w, part.y + part.h);
  const transposed = (fileRotation + rotation) % 180 !== 0;
  const span = (axis) => [first[axis], last[axis]];
  return { transposed, across: span(transposed ? 1 : 0), down: span(transposed ? 0 : 1) };
}
