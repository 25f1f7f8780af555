// Finds a day's best windows, coarse to fine, on a budget that no day can exceed.
import { createBreather, mapLimited } from "../../utils/async.js";
import { sum } from "../../utils/numbers.js";
import { gapBetween, keyTimeOf } from "../window.js";
import { isReadable, isSeen, middleSampleOf, rankCandidates } from "./candidates.js";
import { pickFaceChecks } from "./faces.js";
import { distinctPicks } from "./picks.js";
import { appraise } from "./score.js";
import { freshTimes, shareStills, shortlistClips, surveyTimes } from "./survey.js";
import { ramp } from "./terms.js";
import { createTimeline, readFrom, sampleAt } from "./timeline.js";

/** The most that one day may cost, however many clips it has and however long they are. */
export const DAY_BUDGET = { clips: 20, stills: 72, faceChecks: 10 };
/** `faceChecks` is the day's total so far. With a `fineness` over 1, stills fall between the others. */
const ROUGH_SURVEY = { stills: 15, fineness: 1, faceChecks: 4 };
const FINE_SURVEY = { stills: 30, fineness: 1.5, faceChecks: 7 };
/** A day that scores less than this may have its good part elsewhere, and gets the fine survey. */
const FAIR = 0.5;
/** How many windows each round looks at closely. Most days need only the first. */
const ROUNDS = [1, 2, 2, 3, 3, 3];
const CLIPS_AT_ONCE = 3;

const countSamples = (timelines, test) =>
  sum(timelines.map(({ samples }) => samples.filter(test).length));

const promiseOf = ({ score, hope }) => score + hope / 2;

/** The better the best window seen, the further another must promise to lead to be worth a look. */
const leadOver = ({ score }) => 0.05 + 0.2 * ramp(score, 0.4, 0.8);

/** A window that lacks only a still or two is cheap to see, so it needs less of a lead. */
const isWorthALook = (candidate, best) =>
  !best ||
  promiseOf(candidate) > best.score + leadOver(best) * ramp(candidate.missing.length, 0, 4) ** 2;

function sampleAll(context, timelines, { stills, fineness }, options) {
  const lengthsMs = timelines.map(({ fixed, clip }) => (fixed ? 0 : clip.facts.durationMs));
  const counts = shareStills(lengthsMs, stills);
  return mapLimited(timelines, CLIPS_AT_ONCE, async (timeline, index) => {
    const { clip, fixed, lastFrameMs, samples } = timeline;
    const times = await readFrom(context, timeline, options, async (media) =>
      fixed
        ? [Math.min(lastFrameMs, Math.ceil(keyTimeOf(clip.facts)))]
        : surveyTimes(
            await context.video.keyFrames(media),
            lastFrameMs,
            Math.round(fineness * counts[index]),
          ),
    );
    await sampleAt(context, timeline, freshTimes(times ?? [], samples, counts[index]), options);
  });
}

async function checkFaces({ video }, timelines, choices, { most, signal }) {
  const spent = countSamples(timelines, (sample) => sample.faceChance !== undefined);
  const samples = pickFaceChecks(choices, most - spent);
  if (samples.length === 0) return;
  const stills = samples.map((sample) => sample.still);
  const chances = await video.findFaces(stills, { signal });
  samples.forEach((sample, index) => (sample.faceChance = chances[index]));
}

const surveyedStills = (timeline) =>
  appraise(timeline).map(({ sharpness, darkness }, index) => ({
    timeline,
    sample: timeline.samples[index],
    worth: sharpness - darkness,
  }));

async function survey(context, timelines, kind, options) {
  await sampleAll(context, timelines, kind, options);
  const surveyed = timelines.filter(isReadable).flatMap(surveyedStills);
  await checkFaces(context, timelines, surveyed, { ...options, most: kind.faceChecks });
  return rankCandidates(timelines);
}

/** The unseen windows, apart from each other, that could beat the best one seen. */
function finalistsAmong(candidates, count, stillsLeft) {
  const best = candidates.find(isSeen);
  const hopefuls = candidates
    .filter((candidate) => !isSeen(candidate) && isWorthALook(candidate, best))
    .sort((a, b) => promiseOf(b) - promiseOf(a));
  const finalists = [];
  for (const candidate of hopefuls) {
    if (finalists.length === count) break;
    const overlaps = (other) =>
      other.timeline === candidate.timeline && gapBetween(other, candidate) < 0;
    if (candidate.missing.length > stillsLeft || finalists.some(overlaps)) continue;
    finalists.push(candidate);
    stillsLeft -= candidate.missing.length;
  }
  return finalists;
}

async function lookClosely(context, timelines, finalists, options) {
  await mapLimited(timelines, CLIPS_AT_ONCE, async (timeline) => {
    const own = finalists.filter((finalist) => finalist.timeline === timeline);
    const times = own.flatMap((finalist) => finalist.missing);
    await sampleAt(context, timeline, times, options);
  });
  const middles = finalists.map((finalist) => ({
    timeline: finalist.timeline,
    sample: middleSampleOf(finalist),
    worth: 1,
  }));
  await checkFaces(context, timelines, middles, { ...options, most: DAY_BUDGET.faceChecks });
}

/** A kept copy starts on a frame. So does the pick, so that what is saved is what was shown. */
async function startOnFrame(context, { timeline, ...pick }, options) {
  const times = await readFrom(context, timeline, options, (media) =>
    context.video.frameTimes(media, { fromMs: pick.startMs, toMs: pick.startMs }),
  );
  const isNear = pick.startMs - times?.[0] <= timeline.frameMs;
  return { ...pick, clip: timeline.clip, startMs: isNear ? times[0] : pick.startMs };
}

async function search(context, timelines, options) {
  const breathe = createBreather();
  let candidates = await survey(context, timelines, ROUGH_SURVEY, options);
  let isRough = true;
  for (const count of ROUNDS) {
    await breathe();
    const stillsLeft = () => DAY_BUDGET.stills - countSamples(timelines, Boolean);
    const best = candidates.find(isSeen) ?? candidates[0];
    if (isRough && best?.score < FAIR && stillsLeft() > FINE_SURVEY.stills) {
      candidates = await survey(context, timelines, FINE_SURVEY, options);
      isRough = false;
    }
    const finalists = finalistsAmong(candidates, count, stillsLeft());
    if (finalists.length === 0) break;
    await lookClosely(context, timelines, finalists, options);
    candidates = rankCandidates(timelines);
  }
  await breathe();
  return mapLimited(distinctPicks(candidates), 1, (pick) => startOnFrame(context, pick, options));
}

/**
 * Resolves to `{ picks, failures }`: `{ clip, startMs, durationMs, reason }`, best first, and
 * `{ clip, problem }`. `options` are `{ mode, download, signal }`.
 */
export async function searchClips(context, clips, options) {
  // The page and the face model load while the first stills are taken.
  context.video.warmScoring();
  const shortlist = shortlistClips(clips, DAY_BUDGET.clips);
  const timelines = shortlist.map((clip) => createTimeline(clip, options.mode));
  try {
    const picks = await search(context, timelines, options);
    const failures = timelines
      .filter((timeline) => !isReadable(timeline))
      .map(({ clip, problem }) => ({ clip, problem: problem ?? "noStill" }));
    return { picks, failures };
  } finally {
    await Promise.allSettled(timelines.map(async ({ media }) => media?.close()));
  }
}
