import { createBreather, mapLimited, stopIfCancelled } from "../../utils/async.js";
import { isCancellation } from "../../utils/errors.js";
import { sum } from "../../utils/numbers.js";
import { createPool } from "../../utils/pool.js";
import { dayFilled } from "../book/entryShelf.js";
import { promptOfDay } from "../prompts.js";
import { requireSpace } from "../storageCheck.js";
import { checkDay, checkedCut } from "./checks.js";
import { DAYS_AT_ONCE, draftCopy, owning, withDrafts } from "./drafts.js";
import { recordUndo, setAside } from "./undo.js";

/** Sources open at once, so that copying overlaps the OS's decoding. Phones have few decoders. */
const SOURCES_AT_ONCE = 4;

const UNDOABLE = ["autofill", "import"];

/** The entry that a moment becomes, as far as it is known before any file is written. */
export function entryOf(moment, { id, journalId, origin, updatedAt }) {
  return {
    id,
    journalId,
    dayKey: moment.dayKey,
    sourceAssetId: moment.asset.id,
    sourceName: moment.asset.name,
    sourceType: moment.sourceType,
    fingerprint: moment.fingerprint ?? null,
    dateSource: moment.dateSource ?? null,
    ...checkedCut(moment),
    width: moment.width,
    height: moment.height,
    clipStartMs: moment.startMs,
    clipLengthMs: moment.durationMs,
    localClipPath: null,
    thumbnailPath: null,
    origin,
    promptId: null,
    backupState: "none",
    remotePath: null,
    updatedAt,
  };
}

/** Resolves to the book's `{ before, after }`. `whenFree(work)` paces the work on the source. */
async function commitOne(context, moment, { undoId, ...identity }, whenFree = (work) => work()) {
  const { book } = context;
  const { journalId, origin, id } = identity;
  checkDay(context, journalId, moment.dayKey);
  const entry = entryOf(moment, identity);
  const current = await book.entry(journalId, moment.dayKey);
  if (current && !moment.replace) throw dayFilled(moment.dayKey);
  if (origin === "manual") entry.promptId = await promptOfDay(context, moment.dayKey);

  return withDrafts(context, async (drafts) => {
    const copy = await whenFree(() => draftCopy(context, drafts, moment.asset, entry));
    if (current && undoId) await setAside(context, undoId, id, current);
    return book.put(owning(book, { ...entry, ...copy }, drafts), { over: current, drafts });
  });
}

const timestamp = (clock) => new Date(clock.now()).toISOString();

/** Saves the moment that the user picked by hand, and resolves to its entry. */
export async function saveMoment(context, { journalId, moment }) {
  const identity = { id: context.newId(), journalId, updatedAt: timestamp(context.clock) };
  return (await commitOne(context, moment, { ...identity, origin: "manual" })).after;
}

/**
 * Saves many moments. Each day is saved whole or not at all, and one that fails costs only itself.
 * A moment with `replace: true` may replace; any other is skipped if its day has been filled.
 * Pass the `undoId` of an interrupted commit to go on with it.
 */
export async function commitMoments(context, options) {
  const { journalId, origin, moments, signal, onProgress } = options;
  const updatedAt = timestamp(context.clock);
  const breathe = createBreather();
  const days = [];
  for (const { dayKey } of moments) {
    days.push({ dayKey, id: context.newId(), updatedAt });
    await breathe();
  }
  let undoId = options.undoId ?? null;
  if (moments.length > 0) {
    await requireSpace(context, sum(moments.map((moment) => moment.bytes ?? 0)));
    if (UNDOABLE.includes(origin)) {
      undoId = await recordUndo(context, { undoId, journalId, origin, days });
    }
  }

  const inSlot = createPool(SOURCES_AT_ONCE);
  const whenFree = (work) =>
    inSlot(async () => {
      await breathe();
      stopIfCancelled(signal);
      return work();
    });
  let done = 0;
  let halt = null;
  const outcomes = await mapLimited(moments, DAYS_AT_ONCE, async (moment, index) => {
    if (signal?.aborted) return { cancelled: true };
    if (halt) return halt;
    const identity = { id: days[index].id, journalId, origin, updatedAt, undoId };
    const outcome = await commitOne(context, moment, identity, whenFree).catch((error) =>
      isCancellation(error) ? { cancelled: true } : { error },
    );
    // The days after this one would only end in the same way, slowly.
    if (outcome.cancelled || outcome.error?.code === "diskFull") halt = outcome;
    onProgress?.({ done: ++done, total: moments.length });
    await breathe();
    return outcome;
  });

  const result = { saved: [], replaced: [], skipped: [], failed: [], cancelled: false, undoId };
  outcomes.forEach(({ before, after, error, cancelled }, index) => {
    if (before) result.replaced.push(before.dayKey);
    if (after) result.saved.push(after);
    else if (cancelled) result.cancelled = true;
    else if (error.code === "dayFilled") result.skipped.push(moments[index]);
    else result.failed.push({ moment: moments[index], error });
  });
  return result;
}
