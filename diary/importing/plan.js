// What an import will do with each item of an album. It changes nothing.
import { sum } from "../../utils/numbers.js";
import { shownMoment, tickedMoments } from "../review.js";
import { inDateOrder } from "./albumDays.js";
import { chosenDaysOf } from "./settledDays.js";

/** Every item of an album ends in exactly one of these. */
const GROUPS = ["added", "replaced", "failed", "undated", "skipped", "sameDay", "stillPhoto"];

/** One item's fate. `reason` is the group's name, a skip's cause or a failure's error code. */
export const fateOf = ({ asset, dayKey }, group, reason = group, details = null) => ({
  id: asset.id,
  sourceName: asset.name,
  dayKey,
  group,
  reason,
  details,
});

/** The fate of one of a commit's `failed`. */
export const failedFate = ({ moment, error }) =>
  fateOf(moment, "failed", error.expected ? error.code : "unexpected", error.details);

export const isImported = ({ group }) => group === "added" || group === "replaced";

export const holdsClip = (entry, { fingerprint }) => entry?.fingerprint === fingerprint;

/** A journal's entries by day. */
export async function entriesByDay({ book }, journalId) {
  return new Map((await book.entries(journalId)).map((entry) => [entry.dayKey, entry]));
}

/** The ticked days that already hold another clip, as `{ entry, moment }`. */
export const conflictsOf = (review, existing) =>
  tickedMoments(review)
    .map((moment) => ({ entry: existing.get(moment.dayKey), moment }))
    .filter(({ entry, moment }) => entry && !holdsClip(entry, moment));

function whyLeftOut(clip, day, entry) {
  const problem = clip.problem ?? day?.problems.find((p) => p.asset.id === clip.asset.id)?.problem;
  if (problem === "stillPhoto") return fateOf(clip, "stillPhoto");
  if (problem) return fateOf(clip, "failed", problem, clip.problemDetails);
  if (clip.dayKey === null) return fateOf(clip, "undated");

  const shown = shownMoment(day);
  if (holdsClip(entry, clip)) return fateOf(clip, "skipped", "alreadyImported");
  if (!shown) return fateOf(clip, "skipped", "stopped");
  const isShown = shown.asset.id === clip.asset.id;
  if (isShown && day.ticked) return fateOf(clip, "skipped", "dayFilled");
  if (clip.unwanted === "film") return fateOf(clip, "skipped", "film");
  return isShown ? fateOf(clip, "skipped", "unticked") : fateOf(clip, "sameDay");
}

/**
 * Splits an album's `clips` into the `moments` to save and the fates of those `left` out.
 * `existing` is from `entriesByDay`; a filled day is skipped unless it is in the set `replacing`.
 */
export function planImport({ clips, review, existing, replacing }) {
  const moments = tickedMoments(review).flatMap((moment) => {
    const entry = existing.get(moment.dayKey);
    if (!entry) return moment;
    if (holdsClip(entry, moment) || !replacing.has(moment.dayKey)) return [];
    return { ...moment, replaces: { id: entry.id, updatedAt: entry.updatedAt } };
  });
  const saving = new Set(moments.map((moment) => moment.asset.id));
  const days = new Map(review.map((day) => [day.dayKey, day]));
  const left = inDateOrder(clips.filter((clip) => !saving.has(clip.asset.id))).map((clip) =>
    whyLeftOut(clip, days.get(clip.dayKey), existing.get(clip.dayKey)),
  );
  return { moments, left, chosenDays: chosenDaysOf(clips) };
}

export const summaryOf = ({ moments }) => ({
  dayCount: moments.length,
  from: moments[0]?.dayKey ?? null,
  to: moments.at(-1)?.dayKey ?? null,
  bytes: sum(moments.map((moment) => moment.bytes)),
});

/** `[{ group, fates }]`, for the groups that have any. */
export const groupFates = (fates) =>
  GROUPS.map((group) => ({ group, fates: fates.filter((fate) => fate.group === group) })).filter(
    (each) => each.fates.length > 0,
  );
