// An Undo record is a folder: `undo.json` names the entries that a commit is about to write, and
// beside it lies a copy of each entry that the commit replaced. Both are written before the day is.
import { createBreather, mapLimited } from "../../utils/async.js";
import { failure } from "../../utils/errors.js";
import { isSameVersion } from "../book/entryShelf.js";
import { decode, encode } from "../book/format.js";
import { DAY_MS } from "../days.js";
import { DAYS_AT_ONCE, withDrafts } from "./drafts.js";

const KEPT_MS = 7 * DAY_MS;
const EXTENSIONS = { localClipPath: "mov", thumbnailPath: "jpg" };

const shelfOf = (book) => `${book.folder}/undo`;
const folderOf = (book, undoId) => `${shelfOf(book)}/${undoId}`;

async function readUndo({ book, files, clock }, undoId) {
  const undo = decode(await files.readText(`${folderOf(book, undoId)}/undo.json`))?.undo;
  return undo && clock.now() - Date.parse(undo.createdAt) < KEPT_MS ? undo : null;
}

/** Starts a record, or adds to the one named. `days` are `{ dayKey, id, updatedAt }`. */
export async function recordUndo(context, { undoId, journalId, origin, days }) {
  const id = undoId ?? context.newId();
  const earlier = (await readUndo(context, id))?.days ?? [];
  const createdAt = new Date(context.clock.now()).toISOString();
  const undo = { id, journalId, origin, createdAt, days: [...earlier, ...days] };
  await context.files.writeText(`${folderOf(context.book, id)}/undo.json`, encode({ undo }));
  return id;
}

/** Keeps a copy of `entry`, which the entry with `successorId` is about to replace. */
export async function setAside({ book, files }, undoId, successorId, entry) {
  const stem = `${folderOf(book, undoId)}/${successorId}`;
  for (const [field, extension] of Object.entries(EXTENSIONS)) {
    const present = entry[field] && (await files.size(entry[field])) !== null;
    if (present) await files.copy(entry[field], `${stem}.${extension}`);
  }
  await files.writeText(`${stem}.json`, encode({ entry }));
}

/** Puts back what `current` replaced. False if it replaced nothing. */
async function putBack(context, undoId, current) {
  const { book, files } = context;
  const stem = `${folderOf(book, undoId)}/${current.id}`;
  const entry = decode(await files.readText(`${stem}.json`))?.entry;
  if (!entry) return false;
  await withDrafts(context, async (drafts) => {
    for (const [field, extension] of Object.entries(EXTENSIONS)) {
      if ((await files.size(`${stem}.${extension}`)) === null) continue;
      drafts[field] = files.temporary(extension);
      await files.copy(`${stem}.${extension}`, drafts[field]);
    }
    const thumbnailPath = drafts.thumbnailPath ? entry.thumbnailPath : null;
    // Its backup went when it was replaced.
    const restored = { ...entry, thumbnailPath, backupState: "none", remotePath: null };
    return book.put(restored, { over: current, drafts });
  });
  return true;
}

/** Takes back what a commit and its resumptions wrote to one day, latest first. Returns its fate. */
async function undoDay(context, { id, journalId }, writes) {
  let fate = null;
  for (const written of writes) {
    const current = await context.book.entry(journalId, written.dayKey);
    if (!isSameVersion(current, written)) {
      if (current?.updatedAt >= written.updatedAt) fate ??= "spared";
    } else if (await putBack(context, id, current)) {
      fate = "restored";
    } else {
      await context.book.remove(journalId, written.dayKey, { only: current });
      fate = "removed";
    }
  }
  return fate;
}

/**
 * Takes back a commit, and resolves to counts of days: `removed` (empty again), `restored` (hold
 * their earlier entry again) and `spared` (edited or replaced since). Safe to run again if cut short.
 */
export async function undoCommit(context, undoId) {
  const { book, files } = context;
  const undo = await readUndo(context, undoId);
  if (!undo) throw failure("undoGone", "That can no longer be undone.");
  const breathe = createBreather();
  const writesByDay = {};
  for (const written of undo.days) (writesByDay[written.dayKey] ??= []).unshift(written);
  const counts = { removed: 0, restored: 0, spared: 0 };
  await mapLimited(Object.values(writesByDay), DAYS_AT_ONCE, async (writes) => {
    await breathe();
    const fate = await undoDay(context, undo, writes);
    if (fate) counts[fate] += 1;
  });
  await files.remove(folderOf(book, undoId));
  return counts;
}

/** What can be undone, newest first: `{ id, journalId, origin, createdAt, count, from, to }`. */
export async function listUndos(context) {
  const breathe = createBreather();
  const found = [];
  for (const { name } of await context.files.list(shelfOf(context.book))) {
    const { days = [], ...undo } = (await readUndo(context, name)) ?? {};
    const open = [];
    for (const written of days) {
      const current = await context.book.entry(undo.journalId, written.dayKey);
      if (isSameVersion(current, written)) open.push(written.dayKey);
      await breathe();
    }
    open.sort();
    if (open.length > 0)
      found.push({ ...undo, count: open.length, from: open[0], to: open.at(-1) });
  }
  return found.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export async function purgeExpiredUndos(context) {
  const { book, files } = context;
  for (const { name } of await files.list(shelfOf(book))) {
    if (!(await readUndo(context, name))) await files.remove(folderOf(book, name));
  }
}
