// What `preview` and `autofill` share: a scan, and a review that accepts every ticked day.
import { proposeDays } from "../../diary/filling/propose.js";
import { commitMoments, entryOf } from "../../diary/saving/commit.js";

export const FILL_OPTIONS = { library: { type: "string" }, "dry-run": { type: "boolean" } };

export function pretendToCommit({ clock, newId }, { journalId, origin, moments }) {
  const updatedAt = new Date(clock.now()).toISOString();
  const toEntry = (moment) => entryOf(moment, { id: newId(), journalId, origin, updatedAt });
  return { saved: moments.map(toEntry), failed: [] };
}

export async function fillDays(context, { mode, days, dryRun, progress = () => {} }) {
  const { journalId } = context;
  const moments = [];
  const left = [];
  for await (const proposal of proposeDays(context, { journalId, days, mode })) {
    const { dayKey, ticked, emptyReason, problems } = proposal;
    const [best] = proposal.moments;
    if (ticked) moments.push(best);
    else left.push({ dayKey, reason: emptyReason });
    const outcome = ticked
      ? `${best.asset.name} at ${best.startMs} ms (${best.reason})`
      : emptyReason;
    progress(`${dayKey}: ${outcome}`);
    for (const { asset, problem } of problems) progress(`${dayKey}: ${asset.name}: ${problem}`);
  }

  const commit = dryRun ? pretendToCommit : commitMoments;
  const { saved, failed } = await commit(context, { journalId, origin: mode, moments });
  for (const { moment, error } of failed) {
    progress(`${moment.dayKey}: ${error.message}`);
    left.push({ dayKey: moment.dayKey, reason: error.expected ? error.code : "unexpected" });
  }
  return { entries: saved, left: left.sort((a, b) => a.dayKey.localeCompare(b.dayKey)) };
}
