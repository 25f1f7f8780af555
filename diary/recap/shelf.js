// The recaps that a user has made or tried to make, and the renders that are under way.
import { oneAtATime } from "../../utils/async.js";

const NOTE = "recaps";
const UNFINISHED = ["queued", "rendering"];

const shelves = new WeakMap();

/** `renders` maps the id of each render under way to its `{ stop(code) }`, which awaits its end. */
export function shelfOf(book) {
  if (!shelves.has(book)) shelves.set(book, { inTurn: oneAtATime(), renders: new Map() });
  return shelves.get(book);
}

const readRecaps = async (book) => (await book.notes.get(NOTE)) ?? [];

const changeRecaps = (book, change) =>
  shelfOf(book).inTurn(async () => book.notes.set(NOTE, change(await readRecaps(book))));

/** Each film has a folder of its own, so that its file can have a name fit to share. */
export const recapFolder = (book, recapId) => `${book.folder}/recaps/${recapId}`;

/** Newest first. */
export const listRecaps = ({ book }) => shelfOf(book).inTurn(() => readRecaps(book));

export async function storeRecap({ book }, recap) {
  await changeRecaps(book, (recaps) => [recap, ...recaps.filter(({ id }) => id !== recap.id)]);
  return recap;
}

export async function deleteRecap({ book, files }, recapId) {
  await shelfOf(book).renders.get(recapId)?.stop("cancelled");
  await files.remove(recapFolder(book, recapId));
  await changeRecaps(book, (recaps) => recaps.filter(({ id }) => id !== recapId));
}

/**
 * Marks every unfinished recap as failed, stopping its render if one is under way. It is for when
 * the app goes to the background, and for start-up after the app was killed.
 */
export async function failInterrupted(context) {
  const { book, files } = context;
  const { renders } = shelfOf(book);
  await Promise.all([...renders.values()].map((render) => render.stop("interrupted")));
  for (const recap of await listRecaps(context)) {
    if (!UNFINISHED.includes(recap.state) || renders.has(recap.id)) continue;
    await files.remove(recapFolder(book, recap.id));
    const error = { code: "interrupted", details: {} };
    await storeRecap(context, { ...recap, state: "failed", error });
  }
}
