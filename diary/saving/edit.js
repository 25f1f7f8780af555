import { failure } from "../../utils/errors.js";
import { fingerprintOf } from "../dating/fingerprint.js";
import { rememberDeclined } from "../declined.js";
import { checkedCut } from "./checks.js";
import { draftCopy, owning, withDrafts } from "./drafts.js";
import { draftThumbnailOf } from "./thumbnails.js";

/** The asset that an entry was cut from. Null if it is gone, hidden, or its id names other media. */
export async function sourceOf({ library }, entry) {
  if (!entry.sourceAssetId) return null;
  const asset = await library.asset(entry.sourceAssetId).catch((error) => {
    if (error.code === "noAccess") return null;
    throw error;
  });
  return asset && fingerprintOf(asset) === entry.fingerprint ? asset : null;
}

function copyHolds(entry, { startMs, durationMs }) {
  // The window of a clip under a second is longer than its copy.
  const endMs = Math.max(entry.clipStartMs + entry.clipLengthMs, entry.startMs + entry.durationMs);
  return startMs >= entry.clipStartMs && startMs + durationMs <= endMs;
}

/** Changes any of `startMs`, `durationMs`, `rotation` and `cropRect`, and resolves to the entry. */
export async function editEntry(context, entry, changes) {
  const { book, clock } = context;
  const cut = checkedCut({ ...entry, ...changes });
  // Undo and backup know an edit by a later time, even if the phone's clock was set back.
  const updatedAt = new Date(Math.max(clock.now(), Date.parse(entry.updatedAt) + 1)).toISOString();
  const edited = { ...entry, ...cut, backupState: "none", updatedAt };

  return withDrafts(context, async (drafts) => {
    if (copyHolds(entry, cut)) {
      await draftThumbnailOf(context, drafts, edited);
    } else {
      const asset = await sourceOf(context, entry);
      if (!asset) {
        throw failure("sourceGone", "The original is gone, so the window must stay in the clip.");
      }
      Object.assign(edited, await draftCopy(context, drafts, asset, cut));
    }
    return (await book.put(owning(book, edited, drafts), { over: entry, drafts })).after;
  });
}

export async function deleteEntry(context, entry) {
  await rememberDeclined(context, entry.journalId, [entry]);
  await context.book.remove(entry.journalId, entry.dayKey);
}
