import { failedFate, isImported } from "../../../diary/importing/plan.js";
import { runImport } from "../../../diary/importing/run.js";
import { jobAsProposed } from "../../../diary/importing/unattended.js";
import { pretendToCommit } from "../dryRun.js";
import { FILL_OPTIONS } from "../fill.js";

export const options = { ...FILL_OPTIONS, replace: { type: "boolean" } };

const leftAmong = (fates) =>
  fates
    .filter((fate) => !isImported(fate))
    .map(({ sourceName, reason }) => ({ sourceName, reason }));

async function pretendToImport(context, job) {
  const { saved, failed } = await pretendToCommit(context, { ...job, origin: "import" });
  return { saved, fates: [...failed.map(failedFate), ...job.left] };
}

export async function run(context, { replace, "dry-run": isDryRun }, { progress }) {
  const { journalId } = context;
  const counting =
    (verb) =>
    ({ done, total }) =>
      (done % 50 === 0 || done === total) && progress(`${verb} ${done} of ${total}`);

  const job = await jobAsProposed(context, { journalId, replace, onProgress: counting("Read") });
  const carryOut = isDryRun ? pretendToImport : runImport;
  const { saved, fates } = await carryOut(context, job, { onProgress: counting("Saved") });
  return { entries: saved, left: leftAmong(fates) };
}
