import { createBreather } from "../../utils/async.js";
import { failure } from "../../utils/errors.js";
import { isDayKey } from "../days.js";
import { journalGone } from "./journalShelf.js";

/** True if both are the same entry, with no edit between them. */
export const isSameVersion = (a, b) => Boolean(a && a.id === b.id && a.updatedAt === b.updatedAt);

export const dayFilled = (dayKey) =>
  failure("dayFilled", `${dayKey} already has a clip.`, { dayKey });

/** The book's methods for days. What they return is shared: never change it in place. */
export function createEntryShelf({ newId, layout, catalogue, changes }) {
  async function entries(journalId, { from, to } = {}) {
    const within = (key) =>
      (!from || key >= from.slice(0, key.length)) && (!to || key <= to.slice(0, key.length));
    const breathe = createBreather();
    const found = [];
    for (const monthKey of catalogue.monthKeys(journalId).filter(within)) {
      const month = await catalogue.month(journalId, monthKey);
      found.push(...Object.values(month).filter(({ dayKey }) => within(dayKey)));
      await breathe();
    }
    return found;
  }

  /**
   * Stores an entry, and resolves to `{ before, after }`. A filled day needs `replace`; with `over`,
   * the day must still hold just that entry. `drafts` gives the temporary files that become its
   * `localClipPath` and `thumbnailPath`, so that a kill leaves no file without an owner.
   */
  async function put(next, { replace = false, over, drafts } = {}) {
    if (!isDayKey(next.dayKey)) throw new TypeError(`dayKey is not a day: ${next.dayKey}`);
    const decide = (current) => {
      if (!catalogue.journals()[next.journalId]) throw journalGone();
      if (over && !isSameVersion(current, over)) {
        throw failure("entryChanged", `${next.dayKey} has changed in the meantime.`);
      }
      if (current && !replace && !over) throw dayFilled(next.dayKey);
      return next;
    };
    return changes.changeDay(next, decide, drafts);
  }

  return {
    month: catalogue.month,
    peekMonth: catalogue.peekMonth,
    /** In date order. */
    filledDays: catalogue.filledDays,
    entry: catalogue.entry,
    entries,
    put,

    /** Paths for an entry's next files. They never repeat, as players and images cache by path. */
    pathsFor(owner) {
      const stem = layout.mediaStem(owner) + (owner.localClipPath ? `-${newId().slice(-8)}` : "");
      return { localClipPath: `${stem}.mov`, thumbnailPath: `${stem}.jpg` };
    },

    /** Sets bookkeeping fields and leaves `updatedAt`. False if the entry has changed since. */
    async annotate(known, fields, { drafts } = {}) {
      const decide = (current) =>
        isSameVersion(current, known) ? { ...current, ...fields } : current;
      const { before, after } = await changes.changeDay(known, decide, drafts);
      return after !== before;
    },

    /** Empties a day (with `only`: if it still holds just that entry). Resolves to what went. */
    async remove(journalId, dayKey, { only } = {}) {
      const decide = (current) => (only && !isSameVersion(current, only) ? current : null);
      const { before, after } = await changes.changeDay({ journalId, dayKey }, decide);
      return after ? null : before;
    },
  };
}
