// Where a signed-in user starts: the preview reel is offered until they choose, and never after.
import { canReadLibrary } from "./access.js";

const NOTE = "firstStart";

/** The user kept the preview or started fresh. */
export const finishFirstStart = ({ book }) => book.notes.set(NOTE, "done");

/** The user went on without access. They are not asked again, but the reel stays on offer. */
export const postponeFirstStart = ({ book }) => book.notes.set(NOTE, "postponed");

export async function firstRoute(context) {
  const { book, library } = context;
  const stage = await book.notes.get(NOTE);
  if (stage === "done") return "Calendar";
  const journals = [...book.journals(), ...book.deletedJournals()];
  if (journals.some((journal) => book.filledDays(journal.id).size > 0)) {
    // A full disk must not keep anyone from their diary: the next start comes here again.
    await finishFirstStart(context).catch(() => {});
    return "Calendar";
  }
  if (canReadLibrary(await library.permission())) return "PreviewReel";
  return stage === "postponed" ? "Calendar" : "PhotoPermission";
}
