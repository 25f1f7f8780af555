import { proposeDays } from "../../diary/filling/propose.js";

export const inJune = (day) => `2025-06-${String(day).padStart(2, "0")}`;

/** A camera's name for a file of that day in June 2025. */
export const nameOn = (day, tail = "a.mp4") => `${inJune(day).replaceAll("-", "")}_090000_${tail}`;

/** The proposals for some days of June 2025, as an autofill unless `options` say otherwise. */
export async function proposalsFor(context, days, options) {
  const scan = { journalId: context.journalId, days: days.map(inJune), mode: "autofill" };
  const proposals = [];
  for await (const proposal of proposeDays(context, { ...scan, ...options })) {
    proposals.push(proposal);
  }
  return proposals;
}
