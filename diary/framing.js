// The geometry of turning and framing a picture. A framing is `{ width, height, rotation, cropRect }`:
// the upright picture's size, the user's clockwise turn in degrees, and the part that is kept, in
// fractions of the picture after that turn.
import { clamp } from "../utils/numbers.js";

export const WHOLE_PICTURE = Object.freeze({ x: 0, y: 0, w: 1, h: 1 });

/** Width over height of the editor's guides. */
export const GUIDE_RATIOS = Object.freeze({ portrait: 9 / 16, landscape: 16 / 9 });

/** How far a picture can be enlarged past the point where it fills the guide. */
const MOST_ENLARGEMENT = 4;

const TOLERANCE = 1e-6;

export const isSameCrop = (one, other) =>
  ["x", "y", "w", "h"].every((side) => Math.abs(one[side] - other[side]) < TOLERANCE);

export const turnedSize = ({ width, height, rotation = 0 }) =>
  rotation % 180 === 0 ? { width, height } : { width: height, height: width };

/**
 * How to draw a framing in a box, whole ("contain") or filling it ("cover"). `kept` is the size
 * of the kept part. `picture` is the size of the unturned picture, which is centred on that part
 * and then moved by `shift`, enlarged by `scale` and turned. `picture` does not depend on the crop,
 * so a pinch changes only transforms and never resizes a video surface.
 */
export function placePicture(framing, box, fit) {
  const { x, y, w, h } = framing.cropRect ?? WHOLE_PICTURE;
  const turned = turnedSize(framing);
  const pick = fit === "cover" ? Math.max : Math.min;
  const whole = pick(box.width / turned.width, box.height / turned.height);
  const cropped = pick(box.width / (turned.width * w), box.height / (turned.height * h));
  const drawn = { width: turned.width * cropped, height: turned.height * cropped };
  return {
    kept: { width: drawn.width * w, height: drawn.height * h },
    picture: { width: framing.width * whole, height: framing.height * whole },
    shift: { x: (0.5 - x - w / 2) * drawn.width, y: (0.5 - y - h / 2) * drawn.height },
    scale: cropped / whole,
  };
}

/** The largest guide that fits in a box. */
export function guideSize(guide, box) {
  const width = Math.min(box.width, box.height * GUIDE_RATIOS[guide]);
  return { width, height: width / GUIDE_RATIOS[guide] };
}

/** The guide's size in fractions of the picture, while the whole picture just fits inside it. */
function guideSpan(framing, guide) {
  const { width, height } = turnedSize(framing);
  const excess = GUIDE_RATIOS[guide] / (width / height);
  return { w: Math.max(1, excess), h: Math.max(1, 1 / excess) };
}

/** Zoom is 1 for the whole picture and `fill` where the picture first covers the guide. */
export function zoomLevels(framing, guide) {
  const span = guideSpan(framing, guide);
  const fill = Math.max(span.w, span.h);
  const now = Math.min(span.w / framing.cropRect.w, span.h / framing.cropRect.h);
  return { now, fill, most: fill * MOST_ENLARGEMENT };
}

/**
 * The crop after the picture is enlarged by `scale` about `focus` and then dragged by `dx` and
 * `dy`. These are fractions of the guide, and `focus` counts from its centre. The crop is whatever
 * of the picture lies inside the guide, so it never leaves the picture.
 */
export function moveCrop(framing, guide, { scale = 1, dx = 0, dy = 0, focus = { x: 0, y: 0 } }) {
  const span = guideSpan(framing, guide);
  const { now, most } = zoomLevels(framing, guide);
  const zoom = clamp(now * scale, 1, most);
  function moveSide(start, length, spanned, focused, dragged) {
    const centre = start + length / 2 + spanned * (focused / now - (focused + dragged) / zoom);
    const kept = spanned / zoom > 1 - TOLERANCE ? 1 : spanned / zoom;
    return [clamp(centre - kept / 2, 0, 1 - kept), kept];
  }
  const { cropRect } = framing;
  const [x, w] = moveSide(cropRect.x, cropRect.w, span.w, focus.x, dx);
  const [y, h] = moveSide(cropRect.y, cropRect.h, span.h, focus.y, dy);
  return { x, y, w, h };
}

/** A quarter turn clockwise that keeps the same part of the picture. */
export function turnClockwise({ rotation, cropRect: { x, y, w, h } }) {
  return {
    rotation: (rotation + 90) % 360,
    cropRect: { x: Math.max(0, 1 - y - h), y: x, w: h, h: w },
  };
}

/** The guide that a crop was made in or, where either could have made it, the nearer in shape. */
export function guideOf(framing) {
  const { width, height } = turnedSize(framing);
  const { cropRect } = framing;
  const isWide = width * cropRect.w > height * cropRect.h;
  const guides = isWide ? ["landscape", "portrait"] : ["portrait", "landscape"];
  return guides.find((guide) => isSameCrop(moveCrop(framing, guide, {}), cropRect)) ?? guides[0];
}
