// Crops, turns and scales one plane into another, bilinearly. Only whole lines are ever mixed, which
// is several times quicker than going sample by sample: to scale across, a picture is transposed.
//
// A Region says what to take: `{ transposed, across: [from, to], down: [from, to] }`. `across` is
// where the target's left and right edges lie, in fractions of the source's width (its height when
// transposed); `down` is the same for the top and bottom. A pair that runs backwards mirrors.
import { crossing, rowsOf, scaled, writeRows } from "./lines.js";

export const WHOLE_REGION = { transposed: false, across: [0, 1], down: [0, 1] };

/** In samples: less than mixing can tell apart. */
const HAIR = 1 / 512;

/** The `count` samples from `first` on that `fractions` of `length` touch, and its `span` in them. */
function cut(length, fractions) {
  const ends = fractions.map((fraction) => fraction * length);
  const first = Math.min(Math.max(0, Math.floor(Math.min(...ends) + HAIR)), length - 1);
  const count = Math.max(1, Math.min(length, Math.ceil(Math.max(...ends) - HAIR)) - first);
  return { first, count, span: ends.map((end) => end - first) };
}

function targetRows(source, { transposed, across, down }, { width, height }, rough) {
  const x = cut(source.width, transposed ? down : across);
  const y = cut(source.height, transposed ? across : down);
  const offset = source.offset + y.first * source.stride + x.first * source.step;
  const rows = rowsOf({ ...source, offset, width: x.count, height: y.count });
  const scaleY = (lines, count) => scaled(lines, y.span, count, rough);
  const scaleX = (lines, count) => scaled(crossing(lines), x.span, count, rough);

  if (transposed) return scaleX(scaleY(rows, width), height);
  if (x.count === width && x.span[1] - x.span[0] > width - HAIR) return scaleY(rows, height);
  return y.count > height
    ? crossing(scaleX(scaleY(rows, height), width))
    : scaleY(crossing(scaleX(rows, width)), height);
}

/**
 * Returns `draw()`, which fills `target` from what `region` of `source` holds at that time. If
 * `rough`, it takes only four samples for each one, however far it shrinks.
 */
export function createResampler(source, region, target, { rough = false } = {}) {
  const rows = targetRows(source, region, target, rough);
  let pass = 0;
  return () => writeRows(rows, target, pass++);
}

export const inOrder = (steps) => () => steps.forEach((step) => step());
