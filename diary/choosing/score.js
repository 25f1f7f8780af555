// Score = sharpness + motion + face presence − darkness, for any window of a sampled clip.
import { mean } from "../../utils/numbers.js";
import { facePresence } from "./faces.js";
import * as terms from "./terms.js";

const { ramp } = terms;

/** What each thing adds or costs at most, where sharpness and darkness are 1. */
const WEIGHTS = { face: 0.8, lively: 0.3, fumble: 0.2 };
/** How bad each is, where shake and a cut are 1. */
const FLAWS = { frozen: 0.75, turmoil: 0.5 };
/** Stills far apart only hint at shake or a cut, so what they show counts this much. */
const HINT = 0.3;
/** Stills up to this far apart (ms) show how the camera really moved between them. */
const CLOSE_MS = 720;
/** Pressing the button jogs the phone for about this long (ms) at each end of a clip. */
const FUMBLE_MS = 700;
const UNREADABLE = { sharpness: 0, darkness: 1, face: 0 };
const PROBES = [0, 0.25, 0.5, 0.75, 1];

/** Adds to each sample its terms: those of its picture, and those of the step that led to it. */
export function appraise({ samples, frameMs }) {
  const faces = facePresence(samples);
  const jolts = samples.map(({ step }, index) => {
    const onward = samples[index + 1]?.step;
    return step && onward ? terms.joltBetween(step, onward, frameMs) : null;
  });
  return samples.map(({ atMs, look, step }, index) => {
    if (!look) return { atMs, ...UNREADABLE };
    const onward = samples[index + 1]?.step;
    const sharpness = terms.sharpnessOf(look);
    const darkness = terms.darknessOf(look);
    const isClose = step?.gapMs <= CLOSE_MS && onward?.gapMs <= CLOSE_MS;
    return {
      atMs,
      sharpness,
      darkness,
      face: faces[index],
      shake: isClose ? terms.shakeOf(jolts[index]) * terms.trustIn(step, onward) : null,
      step: step && appraiseStep(step, [jolts[index - 1], jolts[index]]),
    };
  });
}

function appraiseStep(step, joltsAtEnds) {
  const drift = Math.min(terms.travelOf(step) / 2, ...joltsAtEnds.filter((jolt) => jolt !== null));
  return {
    isClose: step.gapMs <= CLOSE_MS,
    lively: terms.livelinessOf(step),
    frozen: terms.frozenOf(step),
    replaced: step.replaced,
    doubt: Math.max(terms.shakeOf(drift), ramp(step.replaced, 0.3, 0.7)),
  };
}

function termAt(points, term, atMs) {
  const index = points.findIndex((point) => point.atMs >= atMs);
  if (index <= 0) return points.at(index)[term];
  const [before, after] = [points[index - 1], points[index]];
  return before[term] + (after[term] - before[term]) * ramp(atMs, before.atMs, after.atMs);
}

/** A cut replaces far more of the picture than the other steps do. If they all do, it is turmoil. */
function cutAmong(steps) {
  const [most = 0, next = most] = steps.map((step) => step.replaced).sort((a, b) => b - a);
  return Math.max(ramp(most - 1.5 * next, 0.1, 0.35), FLAWS.turmoil * ramp(next, 0.45, 0.8));
}

/** One bad instant spoils a second, so the worst counts for more than the mean. */
const badly = (values) => (mean(values) + 2 * Math.max(0, ...values)) / 3;

function motionOver(points) {
  const steps = points.slice(1).flatMap((point) => point.step ?? []);
  const shakes = points.slice(1, -1).flatMap((point) => point.shake ?? []);
  // One jolt, as when a pan turns back, is not yet a shaking hand.
  const shake = (2 * mean(shakes) + Math.max(0, ...shakes)) / 3;
  const cut = cutAmong(steps.filter((step) => step.isClose));
  const doubt = mean(steps.map((step) => (step.isClose ? 0 : step.doubt)));
  return {
    upset: Math.max(shake, cut, HINT * doubt),
    frozen: mean(steps.map((step) => step.frozen)),
    lively: mean(steps.map((step) => step.lively)),
  };
}

/**
 * The score and its terms for the stretch from `fromMs` to `toMs`. `points` are the appraised
 * samples that span it. Where they are far apart the result is an estimate, and `hope` is how much
 * higher it would be if all of the stretch were like its best instant.
 */
export function scoreStretch(points, fromMs, toMs) {
  const across = (term) =>
    PROBES.map((share) => termAt(points, term, fromMs + share * (toMs - fromMs)));
  const [sharps, darks] = [across("sharpness"), across("darkness")];
  const sharpness = 1 - badly(sharps.map((value) => 1 - value));
  const darkness = badly(darks);
  const { upset, frozen, lively } = motionOver(points);
  // Movement or a face makes up for a plain picture, but not for a spoiled one.
  const clarity = ramp(sharpness, 0.15, 0.55) * ramp(darkness, 0.75, 0.25);
  const watchable = clarity * (1 - upset) * ramp(frozen, 0.8, 0.2);
  // Bad motion takes most of a clear picture's worth, but leaves it ahead of no picture at all.
  const atStake = 0.3 + 0.45 * sharpness;
  const motion = WEIGHTS.lively * lively * watchable - atStake * (upset + FLAWS.frozen * frozen);
  const face = mean(across("face")) * watchable;
  const score = sharpness + motion + WEIGHTS.face * face - darkness;
  const hope = Math.max(...sharps) - sharpness + darkness - Math.min(...darks);
  return { score, hope, sharpness, motion, face, darkness };
}

/** What a window loses for lying at either end of its clip. */
export function fumbleCost({ startMs, durationMs }, clipMs) {
  const fromEndMs = Math.min(startMs, clipMs - startMs - durationMs);
  return WEIGHTS.fumble * ramp(fromEndMs, FUMBLE_MS, 0);
}
