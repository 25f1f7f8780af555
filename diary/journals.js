import { countGraphemes } from "unicode-segmenter/grapheme";
import { failure } from "../utils/errors.js";
import { DAY_MS } from "./days.js";

/** A journal stores its colour, so these are data and stay the same in every theme. */
export const JOURNAL_COLORS = {
  blue: "#4FC3F7",
  violet: "#A78BFA",
  red: "#F87171",
  green: "#34D399",
  yellow: "#FBBF24",
};

const LONGEST_NAME = 40;
/** In UTF-16 units. One character can stack any number of accents; 40 real ones stay under this. */
const LONGEST_STORED = 1000;
const RESTORABLE_DAYS = 30;

/** The name as it is stored. Characters count as a person sees them: a family emoji is one. */
export function tidyJournalName(text) {
  const name = text.replace(/\s+/g, " ").trim();
  const invisible = /^[\s\u200b-\u200f\u2060]*$/.test(name);
  if (invisible || name.length > LONGEST_STORED || countGraphemes(name) > LONGEST_NAME) {
    throw failure("journalName", `A journal's name needs 1 to ${LONGEST_NAME} characters.`);
  }
  return name;
}

/** The first of the colours that `journals` use least. */
export function freshColor(journals) {
  const uses = (color) => journals.filter((journal) => journal.color === color).length;
  return Object.values(JOURNAL_COLORS).reduce((best, color) =>
    uses(color) < uses(best) ? color : best,
  );
}

/** Days, rounded up, in which a deleted journal can still be brought back; 0 once it is due to go. */
export function daysLeftToRestore(journal, clock) {
  const daysGone = (clock.now() - Date.parse(journal.deletedAt)) / DAY_MS;
  return Math.max(0, Math.ceil(RESTORABLE_DAYS - daysGone));
}
