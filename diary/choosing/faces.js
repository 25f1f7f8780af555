// The face model is the dearest step, so it sees few stills and the others borrow its answers.
import { percentile } from "../../utils/numbers.js";

/** The model's chance from which a still counts as showing a face. */
const FACE_CHANCE = 0.7;
/** Palettes this close (in levels) show the same scene, with the same people in it. */
const ALIKE = 5;
/** Past this, two palettes say nothing about each other. */
export const UNRELATED = 40;

/** How unlike two stills are: the root mean square difference of their palettes, in levels. */
export function unlikeness({ palette: one }, { palette: other }) {
  let total = 0;
  for (let index = 0; index < one.length; index++) total += (one[index] - other[index]) ** 2;
  return Math.sqrt(total / one.length);
}

const isChecked = (sample) => sample.faceChance !== undefined;

/** For each sample of one clip, 1 if the checked still that it is most like has a face, else 0. */
export function facePresence(samples) {
  const checked = samples.filter(isChecked);
  if (!checked.some(({ faceChance }) => faceChance >= FACE_CHANCE)) return samples.map(() => 0);
  return samples.map(({ look }) => {
    if (!look) return 0;
    const distances = checked.map((other) => unlikeness(look, other.look));
    const least = Math.min(...distances);
    return Number(least < UNRELATED && checked[distances.indexOf(least)].faceChance >= FACE_CHANCE);
  });
}

/** Skin colour makes a face likelier, above all where there is more than is usual for the clip. */
function skinFactor({ look }, samples) {
  const shares = samples.flatMap((sample) => sample.look?.skin ?? []);
  const extra = Math.max(0, look.skin - percentile(shares, 0.5));
  return 1 + 5 * Math.min(look.skin, 0.2) + 20 * Math.min(extra, 0.1);
}

/**
 * Up to `count` samples to check, from `options` (each `{ sample, timeline, worth }`). Next is
 * always the one least like any checked so far in its clip, weighed by its worth and its skin
 * colour. It stops early once every option has a checked look-alike.
 */
export function pickFaceChecks(options, count) {
  const open = options
    .filter(({ sample }) => sample.look && !isChecked(sample))
    .map(({ sample, timeline, worth }) => {
      const checked = timeline.samples.filter(isChecked);
      const distances = checked.map((other) => unlikeness(sample.look, other.look));
      const weight = worth * skinFactor(sample, timeline.samples);
      return { sample, timeline, weight, novelty: Math.min(UNRELATED, ...distances) };
    });
  const promiseOf = ({ novelty, weight }) => (novelty < ALIKE ? 0 : novelty * weight);
  const picked = [];
  while (picked.length < count && open.length > 0) {
    const next = open.reduce((best, one) => (promiseOf(one) > promiseOf(best) ? one : best));
    if (promiseOf(next) <= 0) break;
    picked.push(next.sample);
    for (const option of open.filter(({ timeline }) => timeline === next.timeline)) {
      option.novelty = Math.min(option.novelty, unlikeness(option.sample.look, next.sample.look));
    }
  }
  return picked;
}
