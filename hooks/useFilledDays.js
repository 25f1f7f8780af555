import { useDiary } from "../stores/diary.js";

const NO_DAYS = new Set();

/** A journal's filled days, in date order. A change gives a new Set. */
export const useFilledDays = (journalId) =>
  useDiary(({ context }) => context?.book.filledDays(journalId) ?? NO_DAYS);
