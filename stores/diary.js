import { create } from "zustand";
import { openBook } from "../diary/book/index.js";
import { mendThumbnail } from "../diary/saving/thumbnails.js";
import { purgeExpiredUndos } from "../diary/saving/undo.js";
import { services } from "../services/index.js";
import { oneAtATime } from "../utils/async.js";

const SELECTED_NOTE = "selectedJournal";

/** An import changes many days a second. Screens redraw for them at most this often, in ms. */
const REDRAW_MS = 200;

/** Purging waits until the calendar is drawn and the backup is listening, in ms. */
const PURGE_AFTER_MS = 3000;

const CLOSED = { status: "closed", context: null, journals: [], journalId: null, error: null };

/** `status` is "closed", "opening", "open" or "failed". `version` rises when the book changes. */
export const useDiary = create((set, get) => ({
  ...CLOSED,
  version: 0,
  selectJournal(journalId) {
    set({ journalId });
    get().context.book.notes.set(SELECTED_NOTE, journalId).catch(reportUnexpected);
  },
}));

/** What every use case in diary/ takes first. Null while no diary is open. */
export const diaryContext = () => useDiary.getState().context;

const inTurn = oneAtATime();
let opening = null;
let swept = null;
let redrawTimer = null;
let redrawIsDue = false;
let purgeTimer = null;

function reportUnexpected(error) {
  if (!error.expected) services.crashes.report(error, {});
}

function redraw() {
  redrawIsDue = redrawTimer !== null;
  if (redrawIsDue) return;
  useDiary.setState(({ version }) => ({ version: version + 1 }));
  redrawTimer = setTimeout(() => {
    redrawTimer = null;
    if (redrawIsDue) redraw();
  }, REDRAW_MS);
}

function journalsOf(book, wantedId) {
  const journals = book.journals();
  return { journals, journalId: (journals.find(({ id }) => id === wantedId) ?? journals[0]).id };
}

async function load(userId, firstJournalName) {
  swept ??= services.files.sweep().catch(reportUnexpected);
  await swept;
  const book = await openBook({ ...services, userId, firstJournalName });
  const selectedId = await book.notes.get(SELECTED_NOTE);
  return {
    status: "open",
    context: { ...services, userId, book },
    ...journalsOf(book, selectedId),
  };
}

function watch(context) {
  const { book } = context;
  book.subscribe(({ type }) => {
    if (diaryContext() !== context) return;
    if (type === "journal") useDiary.setState(({ journalId }) => journalsOf(book, journalId));
    redraw();
  });
  purgeTimer = setTimeout(
    () => Promise.all([book.purgeExpired(), purgeExpiredUndos(context)]).catch(reportUnexpected),
    PURGE_AFTER_MS,
  );
}

/** Never rejects: a diary that will not open is "failed", with `error`. Call it again to retry. */
export async function openDiary(userId, { firstJournalName }) {
  closeDiary();
  useDiary.setState({ status: "opening" });
  const attempt = inTurn(() => load(userId, firstJournalName));
  opening = attempt;
  const state = await attempt.catch((error) => ({ status: "failed", error }));
  if (opening !== attempt) return;
  if (state.error) reportUnexpected(state.error);
  else watch(state.context);
  useDiary.setState(state);
}

/** Hides the diary at once, and resolves when nothing more will be written to it. */
export function closeDiary() {
  const closing = diaryContext()?.book.close();
  opening = null;
  clearTimeout(purgeTimer);
  useDiary.setState(CLOSED);
  return inTurn(() => closing);
}

const mendInTurn = oneAtATime();
const mendingTried = new Set();

/** Makes the thumbnails that these entries were saved without. Each is tried once a launch. */
export function mendThumbnails(entries) {
  const context = diaryContext();
  for (const entry of entries) {
    const version = entry.id + entry.updatedAt;
    if (entry.thumbnailPath || mendingTried.has(version)) continue;
    mendingTried.add(version);
    mendInTurn(() => mendThumbnail(context, entry)).catch(reportUnexpected);
  }
}
