import { clamp } from "../utils/numbers.js";

const WHOLE = { x: 0, y: 0, w: 1, h: 1 };

/** A size as it is after a turn by `rotation` degrees. */
export const turnedSize = ({ width, height }, rotation) =>
  rotation % 180 === 0 ? { width, height } : { width: height, height: width };

/**
 * How to make a still whose longer side is at most `maxSide`, in whole pixels: scale the upright
 * picture to `width` × `height`, turn it clockwise by `rotation`, then cut out `crop`.
 */
export function stillLayout(upright, { maxSide, rotation = 0, cropRect }) {
  const { x, y, w, h } = cropRect ?? WHOLE;
  const full = turnedSize(upright, rotation);
  const scale = Math.min(1, maxSide / Math.max(full.width * w, full.height * h));
  const pixels = (length) => Math.max(1, Math.round(length * scale));
  const turned = { width: pixels(full.width), height: pixels(full.height) };
  const width = Math.min(pixels(full.width * w), turned.width);
  const height = Math.min(pixels(full.height * h), turned.height);
  const crop = {
    originX: clamp(Math.round(turned.width * x), 0, turned.width - width),
    originY: clamp(Math.round(turned.height * y), 0, turned.height - height),
    width,
    height,
  };
  return { ...turnedSize(turned, rotation), rotation, crop };
}
