import { failure } from "../../utils/errors.js";
import { daysLeftToRestore, freshColor, tidyJournalName } from "../journals.js";

export const journalGone = () => failure("journalGone", "That journal has been deleted.");

export const blankJournal = ({ userId, clock }, { id, name, color }, others = []) => ({
  id,
  userId,
  name: tidyJournalName(name),
  color: color ?? freshColor(others.filter((journal) => !journal.deletedAt)),
  sortIndex: Math.max(-1, ...others.map((journal) => journal.sortIndex)) + 1,
  createdAt: new Date(clock.now()).toISOString(),
  deletedAt: null,
});

/** The book's methods for journals. Each change resolves to the journal as it is afterwards. */
export function createJournalShelf({ clock, newId, userId, catalogue, changes, entries }) {
  const all = () =>
    Object.values(catalogue.journals()).sort(
      (a, b) => a.sortIndex - b.sortIndex || Date.parse(a.createdAt) - Date.parse(b.createdAt),
    );
  const journals = () => all().filter((journal) => !journal.deletedAt);
  const isExpired = (journal) => journal?.deletedAt && daysLeftToRestore(journal, clock) === 0;

  const change = changes.changeJournal;
  const amend = (id, fieldsOf) =>
    change(id, (journal) => {
      if (!journal || isExpired(journal)) throw journalGone();
      return { ...journal, ...fieldsOf(journal) };
    });

  return {
    journals,
    /** Those that can still be brought back. */
    deletedJournals: () => all().filter((journal) => journal.deletedAt && !isExpired(journal)),

    createJournal({ name, color }) {
      const id = newId();
      return change(id, () => blankJournal({ userId, clock }, { id, name, color }, all()));
    },
    updateJournal: (id, { name, color }) =>
      amend(id, (journal) => ({
        name: tidyJournalName(name ?? journal.name),
        color: color ?? journal.color,
      })),
    deleteJournal: (id) =>
      amend(id, (journal) => {
        if (journals().every((other) => other.id === id)) {
          throw failure("lastJournal", "The last journal cannot be deleted.");
        }
        return { deletedAt: journal.deletedAt ?? new Date(clock.now()).toISOString() };
      }),
    restoreJournal: (id) => amend(id, () => ({ deletedAt: null })),
    /** Stores a whole record, as a backup gives it. */
    putJournal: (journal) => change(journal.id, () => ({ deletedAt: null, ...journal, userId })),

    async purgeExpired() {
      for (const journal of all().filter(isExpired)) {
        const entryIds = (await entries(journal.id)).map(({ id }) => id);
        await changes.purgeJournal(journal, entryIds);
      }
    },
  };
}
