// An album's clips by day, and the user's corrections to those days.
import { failure } from "../../utils/errors.js";
import { inFilmingOrder } from "../dating/clips.js";
import { isDayKey, shiftDay } from "../days.js";
import { shownMoment } from "../review.js";
import { onChosenDay } from "./settledDays.js";

/** A day with this many clips is pointed out; so is one with a third as many that are half the album. */
const CROWD = 30;

export const isUsable = (clip) => clip.problem === null;

const isUndated = (clip) => isUsable(clip) && clip.dayKey === null;

/** `[{ dayKey, clips }]` in date order. The undated come first, under the key "". */
function byDay(clips) {
  const days = new Map();
  for (const clip of clips) {
    const dayKey = clip.dayKey ?? "";
    if (!days.has(dayKey)) days.set(dayKey, []);
    days.get(dayKey).push(clip);
  }
  return [...days.keys()].sort().map((dayKey) => ({ dayKey, clips: days.get(dayKey) }));
}

/** The days of the clips that can be imported. */
export const groupByDay = (clips) => byDay(clips.filter((clip) => isUsable(clip) && clip.dayKey));

export const inDateOrder = (clips) => byDay(clips).flatMap((day) => day.clips.sort(inFilmingOrder));

/**
 * The busiest day, `{ dayKey, count }`, if suspiciously many clips share it: copied files often
 * carry the day of the copy. Clips that the user dated are not suspect.
 */
function crowdedDay(clips) {
  let busiest = { count: 0 };
  for (const { dayKey, clips: ofDay } of groupByDay(clips)) {
    const count = ofDay.filter((clip) => clip.dateSource !== "chosen").length;
    if (count > busiest.count) busiest = { dayKey, count };
  }
  const isHalf = busiest.count * 2 >= clips.filter(isUsable).length;
  return busiest.count >= (isHalf ? CROWD / 3 : CROWD) ? busiest : null;
}

/** What the user should know before importing: three counts of clips, and the `crowded` day. */
export function albumConcerns(clips) {
  const problems = clips
    .map((clip) => clip.problem)
    .filter((code) => code && code !== "stillPhoto");
  const inCloud = problems.filter((code) => code === "inCloud").length;
  return {
    undated: clips.filter(isUndated).length,
    inCloud,
    unreadable: problems.length - inCloud,
    crowded: crowdedDay(clips),
  };
}

/**
 * Moves the clips whose asset ids are in the set `ids`, each to `dayFor(clip)`; null leaves one
 * where it is. Returns the `clips` and the `days` that gained or lost one. If any would land after
 * `today`, none moves.
 */
export function redate(clips, ids, dayFor, today) {
  const days = new Set();
  const moved = clips.map((clip) => {
    const dayKey = ids.has(clip.asset.id) ? dayFor(clip) : null;
    if (dayKey === null) return clip;
    if (!isDayKey(dayKey) || dayKey > today) {
      throw failure("futureDay", `${dayKey} has not come yet.`);
    }
    if (clip.dayKey) days.add(clip.dayKey);
    days.add(dayKey);
    return onChosenDay(clip, dayKey);
  });
  return { clips: moved, days: [...days] };
}

/** A review that no longer offers the clips in the set `ids`. A day that showed one is dropped. */
export function withoutClips(review, ids) {
  const stays = (moment) => !ids.has(moment.asset.id);
  return review.flatMap((day) => {
    if (day.moments.every(stays)) return day;
    const moments = day.moments.filter(stays);
    const choice = moments.indexOf(shownMoment(day));
    return choice < 0 ? [] : { ...day, moments, choice };
  });
}

/** A `dayFor` that keeps the gaps between clips, for a camera whose calendar was off. */
export const shiftedBy = (days) => (clip) => clip.dayKey && shiftDay(clip.dayKey, days);
