import { emptyDaysOf } from "../../../diary/filling/emptyDays.js";
import { FILL_OPTIONS, fillDays } from "../fill.js";
import { monthOption } from "../options.js";

export const options = { ...FILL_OPTIONS, month: { type: "string" } };

export function run(context, values, { progress }) {
  const days = emptyDaysOf(context, context.journalId, monthOption(values, "month"));
  return fillDays(context, { mode: "autofill", days, dryRun: values["dry-run"], progress });
}
