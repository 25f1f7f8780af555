// What the user has made of the proposed days, before anything is saved.
//
// A review is a list of days in date order. Each is a Proposal plus `choice` (the index of the
// moment on show), `pending` (a scan has yet to reach it) and `seen` (the moments that were on
// show when the user changed the day). A change keeps every other day's identity, so that a list
// redraws one tile.

const blankDay = (dayKey) => ({
  dayKey,
  moments: [],
  choice: 0,
  ticked: false,
  pending: true,
  seen: [],
  emptyReason: null,
  problems: [],
});

/** Names a window of a source. Turning or framing the picture leaves it the same. */
export const momentKey = ({ dayKey, fingerprint, startMs, durationMs }) =>
  `${dayKey}/${fingerprint}/${startMs}/${durationMs}`;

export const shownMoment = (day) => day?.moments[day.choice] ?? null;

export const dayOf = (review, dayKey) => review.find((day) => day.dayKey === dayKey) ?? null;

function merge(review, arrivals, combine) {
  const days = new Map(review.map((day) => [day.dayKey, day]));
  for (const arrival of arrivals) {
    const { dayKey } = arrival;
    days.set(dayKey, combine(days.get(dayKey) ?? blankDay(dayKey), arrival));
  }
  const merged = [...days.values()];
  if (merged.length > review.length) merged.sort((a, b) => (a.dayKey < b.dayKey ? -1 : 1));
  return merged;
}

/** Marks days as waiting for a scan. One that was scanned before keeps its moments meanwhile. */
export const expectDays = (review, dayKeys) =>
  merge(
    review,
    dayKeys.map((dayKey) => ({ dayKey })),
    (day) => ({ ...day, pending: true }),
  );

/** A fresh proposal replaces a day's, but never the moment or the tick that the user chose. */
export const withProposals = (review, proposals) =>
  merge(review, proposals, (day, proposal) => {
    const fresh = { ...day, ...proposal, choice: 0, pending: false };
    if (day.seen.length === 0) return fresh;
    const chosen = shownMoment(day);
    const others = proposal.moments.filter((moment) => momentKey(moment) !== momentKey(chosen));
    return { ...fresh, moments: [chosen, ...others], ticked: day.ticked };
  });

export function withoutDays(review, dayKeys) {
  const gone = new Set(dayKeys);
  return review.filter((day) => !gone.has(day.dayKey));
}

function changed(day, change) {
  const moment = shownMoment(day);
  if (!moment) return day;
  const seen = day.seen.includes(moment) ? day.seen : [...day.seen, moment];
  return { ...day, ...change, seen };
}

const changeDay = (review, dayKey, change) =>
  review.map((day) => (day.dayKey === dayKey ? changed(day, change(day)) : day));

export const toggleDay = (review, dayKey) =>
  changeDay(review, dayKey, (day) => ({ ticked: !day.ticked }));

export const tickAll = (review, ticked) =>
  review.map((day) => (day.ticked === ticked ? day : changed(day, { ticked })));

/** Shows and ticks the next-best moment; after the last comes the best again. */
export const swapDay = (review, dayKey) =>
  changeDay(review, dayKey, (day) => ({
    choice: (day.choice + 1) % day.moments.length,
    ticked: true,
  }));

/** Puts the editor's result in place of the moment on show, and ticks it. */
export const adjustDay = (review, dayKey, moment) =>
  changeDay(review, dayKey, (day) => ({
    moments: day.moments.map((old, index) => (index === day.choice ? moment : old)),
    ticked: true,
  }));

/** What a commit saves. */
export const tickedMoments = (review) => review.filter((day) => day.ticked).map(shownMoment);

/** Every moment that the user looked at on a day which they then left unticked. */
export const declinedMoments = (review) =>
  review
    .filter((day) => !day.ticked && day.seen.length > 0)
    .flatMap((day) => [...new Set([...day.seen, shownMoment(day)])]);

/** Whether leaving would lose a moment that the user swapped in, adjusted or ticked. */
export const hasOwnChoices = (review) =>
  review.some(
    (day) =>
      day.ticked &&
      day.seen.length > 0 &&
      (day.seen[0] !== shownMoment(day) || day.emptyReason !== null),
  );

export const pendingDays = (review) => review.filter((day) => day.pending).map((day) => day.dayKey);

/** The scanned days with nothing to offer, as `[{ reason, dayKeys }]`. */
export function emptyDaysByReason(review) {
  const groups = new Map();
  for (const { dayKey, moments, emptyReason: reason } of review) {
    if (moments.length > 0 || !reason) continue;
    if (!groups.has(reason)) groups.set(reason, { reason, dayKeys: [] });
    groups.get(reason).dayKeys.push(dayKey);
  }
  return [...groups.values()];
}

/** The files that a scan could not use: `{ inCloud, unreadable }`, of `{ dayKey, asset, error }`. */
export function unusedFiles(review) {
  const files = review.flatMap(({ dayKey, problems }) =>
    problems.map(({ asset, problem }) => ({ dayKey, asset, error: { code: problem } })),
  );
  return {
    inCloud: files.filter(({ error }) => error.code === "inCloud"),
    unreadable: files.filter(({ error }) => error.code !== "inCloud"),
  };
}

/** The files that a commit could not save, in the same form. */
export const unsavedFiles = (outcome) =>
  (outcome?.failed ?? []).map(({ moment: { dayKey, asset }, error }) => ({ dayKey, asset, error }));

/**
 * The ticked day that a reel plays after (`step` 1) or before (`step` -1) `dayKey`, or null if
 * there is no other. Past an end it goes round, if `wrap` is set.
 */
export function neighbourOf(review, dayKey, { step, wrap }) {
  const others = review.filter((day) => day.ticked && day.dayKey !== dayKey);
  if (step < 0) others.reverse();
  const beyond = others.find((day) => (step < 0 ? day.dayKey < dayKey : day.dayKey > dayKey));
  return beyond ?? (wrap ? others[0] : null) ?? null;
}
