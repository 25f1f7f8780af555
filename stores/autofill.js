import { monthKeyOf, shiftMonth } from "../diary/days.js";
import { emptyDaysOf } from "../diary/filling/emptyDays.js";
import { listUndos } from "../diary/saving/undo.js";
import { createFillRun } from "./fillRun.js";

export const useAutofillRun = createFillRun("autofill");

/** The nearest earlier month that has an empty day. */
export function monthToFillNext(context, journalId, monthKey) {
  let earlier = shiftMonth(monthKey, -1);
  while (emptyDaysOf(context, journalId, earlier).length === 0) earlier = shiftMonth(earlier, -1);
  return earlier;
}

/** The month's latest autofill that can still be undone, if any. */
export async function undoableAutofill(context, journalId, monthKey) {
  return (await listUndos(context)).find(
    (undo) =>
      undo.origin === "autofill" &&
      undo.journalId === journalId &&
      monthKeyOf(undo.from) === monthKey,
  );
}
