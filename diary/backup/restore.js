import { createBreather, stopIfCancelled } from "../../utils/async.js";
import { owning, withMedia } from "../saving/drafts.js";
import { requireSpace } from "../storageCheck.js";

const UNREADABLE = ["emptyFile", "damagedFile", "unsupportedCodec", "noVideo"];
const CHANGED_MEANWHILE = ["dayFilled", "entryChanged", "journalGone"];

/** A backup names no source, so a restored day plays and exports from its copy alone. */
const NO_SOURCE = { sourceAssetId: null, sourceName: null, fingerprint: null, dateSource: null };

const timeOf = ({ updatedAt }) => Date.parse(updatedAt);

/** Adds the journals that this phone lacks. One that is deleted here or there stays deleted. */
async function restoreJournals({ book, cloud, userId }, isDeletionQueued) {
  const records = await cloud.listRecords(userId, "journals");
  const known = [...book.journals(), ...book.deletedJournals()].map(({ id }) => id);
  for (const record of records) {
    const isDeleted = record.deletedAt || isDeletionQueued(record.id);
    if (!isDeleted && !known.includes(record.id)) await book.putJournal(record);
  }
}

/** A record is wanted for an empty day, over an older entry, or for an entry that lost its clip. */
async function isWanted({ files }, record, held) {
  if (!held || timeOf(held) < timeOf(record)) return true;
  const isSame = held.id === record.id && timeOf(held) === timeOf(record);
  return isSame && !(await files.size(held.localClipPath));
}

/** Resolves to "restored", "missing" (no usable file) or "kept" (the day changed meanwhile). */
async function restoreEntry(context, { deletedAt, ...record }, { held, onAdding }) {
  const { book, backupStore, files, video } = context;
  const clip = await backupStore.get(record.id);
  if (!clip) return "missing";
  try {
    const { width, height } = await withMedia(files.open(clip), video.probe);
    const source = held?.id === record.id ? held : NO_SOURCE;
    const fields = { ...source, ...record, width, height, backupState: "uploaded" };
    // It has no thumbnail yet: the calendar makes one when it shows the month.
    const drafts = { localClipPath: clip };
    const entry = owning(book, fields, drafts);
    onAdding(entry);
    await book.put(entry, { over: held, drafts });
    return "restored";
  } catch (error) {
    await files.remove(clip);
    if (UNREADABLE.includes(error.code)) return "missing";
    if (CHANGED_MEANWHILE.includes(error.code)) return "kept";
    throw error;
  }
}

/**
 * Brings back what the backup holds and this phone lacks, on any tier. Resolves to counts of days:
 * `restored`, `missing` (a record with no usable file) and `kept` (the phone's is as new or newer).
 */
export async function restoreBackup(context, { signal, onProgress, isDeletionQueued, onAdding }) {
  const { book, backupStore, cloud, userId } = context;
  await requireSpace(context, 0);
  await restoreJournals(context, isDeletionQueued);

  const live = book.journals().map(({ id }) => id);
  const records = (await cloud.listRecords(userId, "entries"))
    .filter((record) => !record.deletedAt && live.includes(record.journalId))
    .sort((a, b) => timeOf(b) - timeOf(a));
  const copies = new Map((await backupStore.list()).map((one) => [one.entryId, one.remotePath]));

  const counts = { restored: 0, missing: 0, kept: 0 };
  const breathe = createBreather();
  for (const [done, record] of records.entries()) {
    await breathe();
    stopIfCancelled(signal);
    if (isDeletionQueued(record.id)) continue;
    const held = await book.entry(record.journalId, record.dayKey);
    if (await isWanted(context, record, held)) {
      onProgress?.({ done, total: records.length });
      const stored = { ...record, remotePath: copies.get(record.id) };
      counts[await restoreEntry(context, stored, { held, onAdding })] += 1;
    } else {
      counts.kept += 1;
    }
  }
  return counts;
}
