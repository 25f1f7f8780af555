// Stills from the browser's decoder, which is given only the packets that they need.
import { createPool } from "../../utils/pool.js";
import { decodeExcerpt } from "../../video/decode.js";
import { excerptOf, runsOf, startsAfresh } from "../../video/excerpt.js";
import { turnedSize } from "../../video/stillLayout.js";
import { createShrinker } from "./shrink.js";

const JPEG_QUALITY = 0.9;

const withEasel = createPool(4, () => ({
  canvas: document.createElement("canvas"),
  shrink: createShrinker(),
}));

/** Sets a canvas up so that `paint(picture)` closes it and gives the finished still. */
function painterOn({ canvas, shrink }, movie, layout) {
  const { crop, rotation } = layout;
  const turned = turnedSize(layout, rotation);
  const { width, height } = turnedSize(layout, movie.rotation);
  Object.assign(canvas, { width: crop.width, height: crop.height });
  const pen = canvas.getContext("2d", { alpha: false, willReadFrequently: true });
  pen.imageSmoothingQuality = "medium";
  pen.translate(turned.width / 2 - crop.originX, turned.height / 2 - crop.originY);
  pen.rotate((rotation * Math.PI) / 180);
  if (movie.flip) pen.scale(-1, 1);
  pen.rotate((movie.rotation * Math.PI) / 180);
  return async (picture) => {
    const small = await shrink(picture, { width, height });
    pen.drawImage(small, -width / 2, -height / 2, width, height);
    small.close();
    return canvas.toDataURL("image/jpeg", JPEG_QUALITY).split(",")[1];
  };
}

/** The stills of `runs` from one decoder; null if it refuses the codec or loses any frame. */
async function decode(movie, runs, paint, signal) {
  const excerpt = await excerptOf(movie, runs);
  const jpegs = [];
  try {
    for await (const picture of decodeExcerpt(excerpt)) {
      jpegs.push(await paint(picture));
      if (signal?.aborted) return null;
    }
  } catch {
    return null;
  }
  return jpegs;
}

async function take(easel, movie, frames, layout, signal) {
  if (signal?.aborted || !(await movie.picture.canDecode())) return frames.map(() => null);
  const paint = painterOn(easel, movie, layout);
  const runs = await runsOf(movie, frames);

  // One decoder works on several runs at once, but keeps them in order only if each starts afresh.
  const config = await movie.picture.getDecoderConfig();
  const canShare = runs.length > 1 && runs.every((run) => startsAfresh(run, config));
  const together = canShare && (await decode(movie, runs, paint, signal));
  if (together) return together;

  const jpegs = [];
  for (const run of runs) {
    const own = signal?.aborted ? null : await decode(movie, [run], paint, signal);
    jpegs.push(...(own ?? run.frames.map(() => null)));
  }
  return jpegs;
}

export const stills = {
  framesAtOnce: 64,
  take: (...request) => withEasel((easel) => take(easel, ...request)),
};
