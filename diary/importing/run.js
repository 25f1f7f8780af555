// Carries out an import's plan. The plan is on disk until every day of it has been tried, so that
// an import which was stopped, or whose app was killed, can go on.
import { createBreather } from "../../utils/async.js";
import { isSameVersion } from "../book/entryShelf.js";
import { decode, encode } from "../book/format.js";
import { commitMoments } from "../saving/commit.js";
import { undoCommit } from "../saving/undo.js";
import { requireSpace } from "../storageCheck.js";
import { rememberChosenDays } from "./settledDays.js";
import { failedFate, fateOf, holdsClip, summaryOf } from "./plan.js";

/** Failures that are not the file's fault, so that its day is still to be done. */
const PASSING = ["diskFull", "noAccess"];

const folderOf = (book, journalId) => `${book.journalFolder(journalId)}/importing`;
const pathOf = (book, { journalId, undoId }) => `${folderOf(book, journalId)}/${undoId}.json`;

/** Gives a plan what it needs to be run, and run again: one Undo covers all of its runs. */
export const importJob = (context, { plan, journalId, albumTitle }) => ({
  ...plan,
  journalId,
  albumTitle,
  undoId: context.newId(),
});

/** The job's moments that no run has saved. One replaces only the entry that the user was shown. */
async function stillToSave({ book }, { journalId, moments }) {
  const breathe = createBreather();
  const remaining = [];
  for (const moment of moments) {
    const entry = await book.entry(journalId, moment.dayKey);
    const replace = Boolean(moment.replaces) && isSameVersion(entry, moment.replaces);
    if (!holdsClip(entry, moment)) remaining.push({ ...moment, replace });
    await breathe();
  }
  return remaining;
}

/** A moment that was not `tried` was saved by an earlier run. */
function fatesAfter(job, tried, { saved, replaced, skipped, failed }) {
  const groups = new Map();
  for (const { dayKey } of tried) groups.set(dayKey, ["skipped", "stopped"]);
  for (const { dayKey } of skipped) groups.set(dayKey, ["skipped", "dayFilled"]);
  for (const { dayKey } of saved) groups.set(dayKey, ["added"]);
  for (const dayKey of replaced) groups.set(dayKey, ["replaced"]);
  const failures = new Map(failed.map((each) => [each.moment.dayKey, failedFate(each)]));
  const fateOfMoment = (moment) =>
    failures.get(moment.dayKey) ??
    fateOf(moment, ...(groups.get(moment.dayKey) ?? [moment.replaces ? "replaced" : "added"]));
  return [...job.moments.map(fateOfMoment), ...job.left];
}

export const forgetImport = ({ book, files }, job) => files.remove(pathOf(book, job));

/**
 * Starts or resumes a job. Resolves to the `fates` of all of the album's items, the entries that
 * this run `saved`, and whether the job is `unfinished`.
 */
export async function runImport(context, job, { signal, onProgress } = {}) {
  const { journalId, undoId } = job;
  const moments = await stillToSave(context, job);
  if (moments.length > 0) {
    await requireSpace(context, summaryOf({ moments }).bytes);
    await rememberChosenDays(context, job.chosenDays);
    await context.files.writeText(pathOf(context.book, job), encode({ job }));
  }
  const options = { journalId, origin: "import", moments, undoId, signal, onProgress };
  const outcome = await commitMoments(context, options);
  const surprise = outcome.failed.find(({ error }) => !error.expected);
  if (surprise) context.crashes.report(surprise.error, { journalId });

  const unfinished =
    outcome.cancelled || outcome.failed.some(({ error }) => PASSING.includes(error.code));
  if (!unfinished) await forgetImport(context, job);
  return { fates: fatesAfter(job, moments, outcome), saved: outcome.saved, unfinished };
}

/** How many of a job's days a run would still fill or replace. */
async function daysLeftOf(context, job) {
  const filled = context.book.filledDays(job.journalId);
  const moments = await stillToSave(context, job);
  return moments.filter(({ dayKey, replace }) => replace || !filled.has(dayKey)).length;
}

/** A journal's imports that were cut short, as `{ job, daysLeft }`. One with none left is dropped. */
export async function unfinishedImports(context, journalId) {
  const { book, files } = context;
  const found = [];
  for (const { name } of await files.list(folderOf(book, journalId))) {
    const job = decode(await files.readText(`${folderOf(book, journalId)}/${name}`))?.job;
    if (!job) continue;
    const daysLeft = await daysLeftOf(context, job);
    if (daysLeft > 0) found.push({ job, daysLeft });
    else await forgetImport(context, job);
  }
  return found;
}

/** Takes an import back, with whatever it had still to do. Resolves to `undoCommit`'s counts. */
export async function undoImport(context, { journalId, undoId }) {
  await forgetImport(context, { journalId, undoId });
  return undoCommit(context, undoId);
}
