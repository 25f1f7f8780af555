// The app's side of the page's render jobs: it serves the clip and takes in the result.
import { oneAtATime } from "../../../utils/async.js";
import { failure } from "../../../utils/errors.js";
import { BLOCK_BYTES } from "../../../video/filmFormat.js";
import { turnedSize } from "../../../video/stillLayout.js";

/**
 * A Cut is what to render of a kept clip: `{ path, startMs, durationMs, width, height, rotation,
 * cropRect }`, in the copy's own time. This is the size of its picture, turned and cropped.
 */
export function shownSize(cut) {
  const { width, height } = turnedSize(cut, cut.rotation);
  return { width: width * cut.cropRect.w, height: height * cut.cropRect.h };
}

/** These say nothing about the day that was being rendered when they came. */
const NOT_A_DAYS_FAULT = ["cancelled", "diskFull"];

/** A `catch` handler that names the day whose clip could not be rendered. */
export const blameDay = (dayKey) => (cause) => {
  if (NOT_A_DAYS_FAULT.includes(cause.code)) throw cause;
  const message = `The clip of ${dayKey} could not be rendered: ${cause.message}`;
  throw Object.assign(failure("dayFailed", message, { dayKey }), { cause });
};

export function createPageJobs({ files, page, base64, clips }) {
  // Days that render side by side take turns, so the OS never holds more than one batch of stills.
  const stillsInTurn = oneAtATime();

  /** Runs a job that sends back a file, which appears at `path` whole or not at all. */
  async function receiveFile(job, params, { path, host, signal }) {
    const draft = files.temporary("mp4");
    let file = null;
    async function close() {
      const open = file;
      file = null;
      await open?.close();
    }
    async function write({ start, block }) {
      // A job that is run again on a fresh page starts its file again.
      if (start === 0) await close();
      file ??= await files.create(draft);
      await file.write(start, base64.decode(block));
    }
    try {
      await page.call(job, params, { signal, host: { ...host, write } }).finally(close);
      await files.move(draft, path);
    } catch (error) {
      await files.remove(draft);
      throw error;
    }
  }

  /** `options` are the job's `{ encoding, decodes, words, mark }`. */
  async function renderCut(cut, options, { path, signal }) {
    const { startMs, durationMs, rotation, cropRect } = cut;
    const media = await files.open(cut.path);
    const { name, size } = media;
    const clip = { name, size, startMs, durationMs, rotation, cropRect, shown: shownSize(cut) };
    let stillAt;
    const host = {
      read: async ({ start }) =>
        base64.encode(await media.read(start, Math.min(start + BLOCK_BYTES, size))),
      openStills({ timesMs, maxSide }) {
        stillAt = clips.stillReader(media, timesMs, { maxSide, rotation, cropRect, signal });
      },
      still: ({ index }) => stillsInTurn(() => stillAt(index)),
    };
    const render = (decodes) =>
      receiveFile("renderClip", { ...options, clip, decodes }, { path, host, signal });
    try {
      await render(options.decodes);
    } catch (error) {
      if (error.code !== "pageLost") throw error;
      // It may be this very clip that kills the page's decoder.
      await render(null);
    } finally {
      await media.close();
    }
  }

  return {
    renderCut,
    renderEndCard: (options, target) => receiveFile("renderEndCard", options, target),
  };
}
