// A book is one user's diary on this phone: journals, days and small notes.
import { createCatalogue } from "./catalogue.js";
import { createChanges } from "./changes.js";
import { createEntryShelf } from "./entryShelf.js";
import { decode, encode } from "./format.js";
import { blankJournal, createJournalShelf } from "./journalShelf.js";
import { layoutOf } from "./layout.js";
import { inheritBooks } from "./ownership.js";
import { createRecords } from "./records.js";

export { bequeathBook, eraseBook } from "./ownership.js";

const createNotes = ({ storage, layout }) => ({
  get: async (key) => decode(await storage.getItem(layout.noteKey(key)))?.value ?? null,
  set: (key, value) => storage.setItem(layout.noteKey(key), encode({ value })),
  remove: (key) => storage.removeItem(layout.noteKey(key)),
});

/**
 * `options` are `{ storage, files, clock, newId, userId, firstJournalName }`, and `crashes` if a
 * listener's failure is to be reported. A book always has a journal: a new one gets its first here.
 */
export async function openBook({ firstJournalName: name = "My diary", ...options }) {
  const layout = layoutOf(options.userId);
  const records = createRecords({ ...options, layout });
  const standInJournal = (id) => blankJournal(options, { id, name });
  const catalogue = createCatalogue({ ...options, layout, records, standInJournal });
  const changes = createChanges({ ...options, layout, records, catalogue });
  const parts = { ...options, layout, catalogue, changes };
  const entryShelf = createEntryShelf(parts);

  const book = {
    folder: layout.folder,
    cacheFolder: layout.cacheFolder,
    /** What is kept in here is purged with the journal. */
    journalFolder: layout.journalFolder,
    notes: createNotes(parts),
    ...createJournalShelf({ ...parts, entries: entryShelf.entries }),
    ...entryShelf,
    subscribe: changes.subscribe,
    close: changes.close,
  };

  await inheritBooks(options, options.userId);
  await changes.catchUp();
  if (book.journals().length === 0) await book.createJournal({ name });
  return book;
}
