import { previewDays } from "../../../diary/filling/emptyDays.js";
import { FILL_OPTIONS, fillDays } from "../fill.js";

export const options = FILL_OPTIONS;

export function run(context, values, { progress }) {
  const days = previewDays(context, context.journalId);
  return fillDays(context, { mode: "preview", days, dryRun: values["dry-run"], progress });
}
