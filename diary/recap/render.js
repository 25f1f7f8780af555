// A recap's life: queued, rendering, then done, failed or cancelled.
import { stopIfCancelled } from "../../utils/async.js";
import { failure, isCancellation } from "../../utils/errors.js";
import { requireSpace } from "../storageCheck.js";
import { planRecap, requireRenderable } from "./plan.js";
import { recapFolder, shelfOf, storeRecap } from "./shelf.js";

/** Ends that the user or the phone's state brought about. Any other is our fault, and is reported. */
const NOT_OUR_FAULT = ["cancelled", "interrupted"];

function queuedRecap({ clock, newId }, options, plan) {
  const { journalId, from, to, orientation, showDate = false, skipDays = [], retryOf } = options;
  const { resolution, watermark, clipCount, lengthMs } = plan;
  return {
    id: retryOf ?? newId(),
    ...{ journalId, from, to, orientation, resolution, showDate, watermark },
    ...{ state: "queued", progress: 0, outputPath: null, error: null },
    ...{ skipDays, clipCount, lengthMs },
    createdAt: new Date(clock.now()).toISOString(),
  };
}

/** Renders to a temporary file, which takes its place only once it is whole and checked. */
async function makeFile({ book, files, video }, recap, { cuts, texts, signal, onProgress }) {
  const { dayLabel, appName, link, rtl = false } = texts;
  const draft = files.temporary("mp4");
  try {
    const facts = await video.makeFilm({
      cuts,
      dateOf: recap.showDate ? dayLabel : () => null,
      watermark: recap.watermark ? appName : null,
      card: { appName, link, rtl },
      orientation: recap.orientation,
      resolution: recap.resolution,
      cacheFolder: `${book.cacheFolder}/segments`,
      path: draft,
      signal,
      onProgress,
    });
    stopIfCancelled(signal);
    const outputPath = `${recapFolder(book, recap.id)}/recap_${recap.from}_${recap.to}.mp4`;
    await files.move(draft, outputPath);
    return { ...facts, outputPath };
  } catch (error) {
    await files.remove(draft);
    throw error;
  }
}

function explain(cause, stoppedAs) {
  if (stoppedAs === "interrupted") return failure("interrupted", "The render was interrupted.");
  if (cause.expected) return cause;
  const message = `The recap could not be made: ${cause.message}`;
  return Object.assign(failure("recapFailed", message), { cause });
}

async function carryOut(context, recap, { stoppedAs, onProgress, ...order }) {
  const { id: recapId, journalId } = recap;
  let progress = 0;
  function report(share) {
    progress = share;
    onProgress?.({ recapId, progress });
  }
  await storeRecap(context, recap);
  try {
    report(0);
    await context.video.abilities();
    await storeRecap(context, { ...recap, state: "rendering" });
    const made = await makeFile(context, recap, { ...order, onProgress: report });
    return await storeRecap(context, { ...recap, ...made, state: "done", progress: 1 });
  } catch (cause) {
    const failed = explain(cause, stoppedAs());
    const { code, details } = failed;
    if (!NOT_OUR_FAULT.includes(code)) context.crashes.report(failed, { journalId, recapId });
    const end = isCancellation(failed)
      ? { state: "cancelled" }
      : { state: "failed", error: { code, details } };
    await context.files.remove(recapFolder(context.book, recapId));
    // If a full disk refuses this too, the next start-up marks the recap as failed.
    await storeRecap(context, { ...recap, ...end, progress }).catch(() => {});
    throw failed;
  }
}

/**
 * Renders a recap and resolves to its record. A failure is stored in the record, then thrown.
 *
 * Beside `planRecap`'s, `options` are `showDate`, `texts` (`{ dayLabel(dayKey), appName, link,
 * rtl }`), `retryOf` (the id of a failed recap, whose record this replaces), `signal` and
 * `onProgress({ recapId, progress })`.
 */
export async function renderRecap(context, options) {
  const { texts, signal, onProgress } = options;
  const plan = await planRecap(context, options);
  requireRenderable(plan);
  // The segments and the film that is joined from them lie on the disk together.
  await requireSpace(context, 2 * plan.estimatedBytes);
  stopIfCancelled(signal);

  const recap = queuedRecap(context, options, plan);
  const { renders } = shelfOf(context.book);
  const controller = new AbortController();
  let stopCode = null;
  function stop(code) {
    stopCode ??= code;
    controller.abort();
    return work.catch(() => {});
  }
  const cancel = () => stop("cancelled");
  signal?.addEventListener("abort", cancel);
  renders.set(recap.id, { stop });

  const order = { cuts: plan.cuts, texts, signal: controller.signal, onProgress };
  const work = carryOut(context, recap, { ...order, stoppedAs: () => stopCode }).finally(() => {
    renders.delete(recap.id);
    signal?.removeEventListener("abort", cancel);
  });
  return work;
}
