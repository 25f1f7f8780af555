// An import in which nobody changes the review, and the filled days are all skipped or all replaced.
import { proposeDays } from "../filling/propose.js";
import { withProposals } from "../review.js";
import { groupByDay } from "./albumDays.js";
import { entriesByDay, planImport } from "./plan.js";
import { readAlbum } from "./readAlbum.js";
import { importJob } from "./run.js";

export async function jobForClips(context, { journalId, clips, replace = false }) {
  const groups = groupByDay(clips);
  const proposals = [];
  for await (const proposal of proposeDays(context, { journalId, groups, mode: "import" })) {
    proposals.push(proposal);
  }
  const existing = await entriesByDay(context, journalId);
  const replacing = new Set(replace ? existing.keys() : []);
  const plan = planImport({ clips, review: withProposals([], proposals), existing, replacing });
  return importJob(context, { plan, journalId, albumTitle: "" });
}

export async function jobAsProposed(context, options) {
  return jobForClips(context, { ...options, clips: await readAlbum(context, options) });
}
