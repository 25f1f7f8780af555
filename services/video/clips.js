import { stopIfCancelled } from "../../utils/async.js";
import { failure } from "../../utils/errors.js";
import { frameAt, frameTimes, keyFrameTimes } from "../../video/frames.js";
import { keep } from "../../video/keep.js";
import { movieOf, orDamaged } from "../../video/movie.js";
import { probe } from "../../video/probe.js";
import { stillLayout } from "../../video/stillLayout.js";

/** In pixels: sharp in a third of a phone's width. */
const THUMBNAIL_SIDE = 400;

/** Turns work on a parsed movie into a call on a Media. */
const onMedia =
  (work) =>
  (media, ...options) =>
    orDamaged(media, async () => work(await movieOf(media), ...options));

/**
 * The work on one clip that needs no page.
 *
 * `stills.take(movie, frames, layout, signal)` is the platform's decoder. It is given distinct
 * frames in time order, and resolves to a base64 JPEG, or null, for each. `framesAtOnce` is how many
 * full-size frames to ask it for: many where each becomes a JPEG as it is decoded.
 */
export function createClipWork({ files, stills, base64 }) {
  const stillsAt = onMedia(async (movie, timesMs, { signal, ...shape }) => {
    stopIfCancelled(signal);
    if (timesMs.length === 0) return [];
    const asked = await Promise.all(timesMs.map((ms) => frameAt(movie, ms)));
    const frames = [...new Map(asked.map((frame) => [frame.timestamp, frame])).values()];
    frames.sort((a, b) => a.timestamp - b.timestamp);
    const jpegs = await stills.take(movie, frames, stillLayout(movie, shape), signal);
    stopIfCancelled(signal);
    const byTime = new Map(frames.map((frame, index) => [frame.timestamp, jpegs[index]]));
    return asked.map((frame) => byTime.get(frame.timestamp));
  });

  /** A failed write is the disk's fault, and must not be reported as a damaged source. */
  async function keepInto(file, media, window) {
    let writeError;
    async function write(position, bytes) {
      try {
        await file.write(position, bytes);
      } catch (error) {
        throw (writeError ??= error);
      }
    }
    try {
      return await onMedia(keep)(media, window, { write });
    } catch (error) {
      throw writeError ?? error;
    } finally {
      await file.close();
    }
  }

  return {
    probe: onMedia(probe),
    keyFrames: onMedia(keyFrameTimes),
    frameTimes: onMedia(frameTimes),

    /** The picture at each time, upright and in SDR; null where it cannot be decoded. */
    stills: stillsAt,

    /**
     * Returns `stillAt(index)`, for reading many large stills of `timesMs` in order. It decodes a
     * batch at a time, as large as the platform can hold, and keeps only the latest.
     */
    stillReader(media, timesMs, options) {
      let batch;
      return async (index) => {
        const from = index - (index % stills.framesAtOnce);
        if (batch?.from !== from) {
          const times = timesMs.slice(from, from + stills.framesAtOnce);
          batch = { from, jpegs: stillsAt(media, times, options) };
        }
        return (await batch.jpegs)[index - from];
      };
    },

    /** Copies a window to `path` without loss. After a failure no file is there. */
    async keep(media, window, path) {
      await movieOf(media);
      try {
        return await keepInto(await files.create(path), media, window);
      } catch (error) {
        await files.remove(path);
        throw error;
      }
    },

    /** Writes the picture at `atMs`, turned and framed, to `path` as a small JPEG. */
    async thumbnail(media, { atMs, rotation, cropRect }, path) {
      const [jpeg] = await stillsAt(media, [atMs], { maxSide: THUMBNAIL_SIDE, rotation, cropRect });
      if (!jpeg) {
        const message = `This device cannot show the picture of ${media.name}.`;
        throw failure("noStill", message, { name: media.name });
      }
      await files.writeBytes(path, base64.decode(jpeg));
    },
  };
}
