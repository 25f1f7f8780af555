// Which jobs a change to the diary calls for.
import { createBreather } from "../../utils/async.js";
import { isSameVersion } from "../book/entryShelf.js";
import { tierNow } from "../tier.js";

export async function markEntry({ book }, entry, backupState) {
  if (entry.backupState !== backupState) await book.annotate(entry, { backupState });
}

/** The entry that an upload is for, or null if it has gone. */
export async function entryOfJob({ book }, { id, journalId, dayKey }) {
  const entry = await book.entry(journalId, dayKey);
  return entry?.id === id ? entry : null;
}

async function queueUpload(context, jobs, entry) {
  const { id, journalId, dayKey } = entry;
  // Marked first: once queued, the upload could end before the mark was made.
  await markEntry(context, entry, "pending");
  // An entry that has gone meanwhile has a removal queued, which must stand.
  if (await entryOfJob(context, entry)) await jobs.put({ kind: "upload", id, journalId, dayKey });
}

/**
 * Queues the entries of a journal that the backup lacks; with `all`, every one. `onLeft(count)`
 * follows how many are still to be queued.
 */
export async function queueJournal(context, jobs, journalId, { all = false, onLeft } = {}) {
  const isWanted = (entry) =>
    entry && (all || entry.backupState !== "uploaded") && jobs.get(entry.id)?.kind !== "upload";
  const breathe = createBreather();
  const wanted = (await context.book.entries(journalId)).filter(isWanted);
  onLeft?.(wanted.length);
  for (const [index, listed] of wanted.entries()) {
    const entry = await entryOfJob(context, listed);
    if (isWanted(entry)) await queueUpload(context, jobs, entry);
    onLeft?.(wanted.length - index - 1);
    await breathe();
  }
}

async function planEntry(context, jobs, { before, after }) {
  if (after && isSameVersion(before, after)) return;
  const tier = await tierNow(context);
  const mayBeBackedUp = before && (tier !== "free" || before.backupState !== "none");
  if (mayBeBackedUp && before.id !== after?.id) await jobs.put({ kind: "removal", id: before.id });
  if (!after) return;
  if (tier === "paid") return queueUpload(context, jobs, after);
  await jobs.drop(after.id);
  await markEntry(context, after, "none");
}

async function planJournal(context, jobs, { before, after, entryIds = [] }) {
  // A new journal goes up with its first day.
  if (!before || (await tierNow(context)) === "free") return;
  await jobs.put({ kind: "journal", id: before.id });
  if (!after) for (const id of entryIds) await jobs.put({ kind: "removal", id });
}

export const planChange = (context, jobs, event) =>
  (event.type === "entry" ? planEntry : planJournal)(context, jobs, event);
