// Turns ranked candidates into a day's pick and its runners-up, each with its reason.
import { gapBetween } from "../window.js";
import { isSeen, middleSampleOf } from "./candidates.js";
import { UNRELATED, unlikeness } from "./faces.js";
import { ramp } from "./terms.js";

/** A day's pick and its runners-up. */
export const PICK_COUNT = 4;
/** Two picks from one clip are at least this far apart, in ms. */
const APART_MS = 1000;
/** What a runner-up loses for looking just like an earlier pick. */
const SAMENESS_COST = 0.3;
/** A clip gives a second pick only if that is within this of its first. */
const FAR_BEHIND = 0.9;

/** The reason that needs no score, if there is one. */
export function reasonByKind(clip, isWhole) {
  if (clip.sourceType === "livePhoto") return "livePhoto";
  return isWhole ? "wholeClip" : null;
}

function reasonFor({ timeline: { clip, fixed }, sharpness, motion, face, darkness }, rank) {
  const byKind = reasonByKind(clip, Boolean(fixed));
  if (byKind) return byKind;
  if (face >= 0.5) return "face";
  if (clip.asset.favourite) return "favourite";
  if (motion >= 0.15) return "motion";
  if (sharpness >= 0.6 && darkness <= 0.3 && motion >= -0.1) return "sharp";
  return rank === 0 ? "clearest" : "another";
}

/** `PICK_COUNT` clearly different picks, best first, and then the best of each clip left over. */
export function distinctPicks(candidates) {
  if (candidates.length === 0) return [];
  let open = candidates.map((one) => ({ ...one, look: middleSampleOf(one).look, sameness: 0 }));
  const worthOf = ({ score, sameness }) => score - SAMENESS_COST * sameness;
  const picks = [];
  let pick = open.find(isSeen) ?? open[0];
  while (pick) {
    picks.push(pick);
    open = picks.length < PICK_COUNT ? apartFrom(pick, open) : ofOtherClips(picks, open);
    pick = open.reduce((best, one) => (worthOf(one) > worthOf(best) ? one : best), open[0]);
  }
  return picks.map((one, rank) => ({
    timeline: one.timeline,
    startMs: one.startMs,
    durationMs: one.durationMs,
    reason: reasonFor(one, rank),
  }));
}

function apartFrom(pick, open) {
  const isOwnMoment = (one) =>
    gapBetween(one, pick) >= APART_MS && one.score > pick.score - FAR_BEHIND;
  const rest = open.filter((one) => one.timeline !== pick.timeline || isOwnMoment(one));
  const looks = [...new Set(rest.map((one) => one.look))];
  const sameness = new Map(
    looks.map((look) => [look, ramp(unlikeness(look, pick.look), UNRELATED, 0)]),
  );
  for (const one of rest) one.sameness = Math.max(one.sameness, sameness.get(one.look));
  return rest;
}

const ofOtherClips = (picks, open) =>
  open.filter((one) => picks.every((pick) => pick.timeline !== one.timeline));
