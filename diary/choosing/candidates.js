// The windows of a timeline that are worth a thought, each with its score so far.
import { fitWindow } from "../window.js";
import { appraise, fumbleCost, scoreStretch } from "./score.js";

/** A sample this near (ms) to a window's first or last frame stands for it. */
const NEAR_MS = 50;
/** A close look leaves no gap between stills longer than this share of the window. */
const WIDEST_GAP = 0.36;
/** Gaps are split off-centre, as even spacing is blind to a shake of the same rhythm. */
const SPLIT = 0.42;
/** Tie-breakers. A window that starts at a sample, mostly a key frame, is the cheapest to see. */
const EDGES = { favourite: 0.03, cheap: 0.02 };
/** A flaw can begin between two stills, so a window loses up to `most` for worse surroundings. */
const SURROUNDINGS = { reachMs: 300, most: 0.2, halfAt: 0.25 };

function splitGap(fromMs, toMs, widestMs) {
  if (toMs - fromMs <= widestMs) return [];
  const atMs = Math.round(fromMs + SPLIT * (toMs - fromMs));
  return [...splitGap(fromMs, atMs, widestMs), atMs, ...splitGap(atMs, toMs, widestMs)];
}

/** The stills that a close look at a stretch still needs. */
function missingTimes(points, fromMs, toMs, widestMs) {
  const taken = points
    .map((point) => point.atMs)
    .filter((atMs) => atMs >= fromMs - NEAR_MS && atMs <= toMs + NEAR_MS);
  const ends = [...new Set([fromMs, toMs])].filter(
    (endMs) => !taken.some((atMs) => Math.abs(atMs - endMs) <= NEAR_MS),
  );
  const times = [...taken, ...ends].sort((a, b) => a - b);
  const between = times.slice(1).flatMap((atMs, index) => splitGap(times[index], atMs, widestMs));
  return [...ends, ...between];
}

/** The points within a stretch, and the nearest beyond an end that has none of its own. */
function pointsSpanning(points, fromMs, toMs) {
  let first = 0;
  while (points[first + 1]?.atMs <= fromMs + NEAR_MS) first++;
  let last = first;
  while (last < points.length - 1 && points[last].atMs < toMs - NEAR_MS) last++;
  return points.slice(first, last + 1);
}

/** Those that start at, are centred on, or end at a sample. */
function windowsOf({ clip, fixed, windowMs, frameMs, samples }) {
  if (fixed) return [fixed];
  const windows = new Map();
  for (const { atMs } of samples) {
    for (const leadMs of [0, windowMs / 2, windowMs - frameMs]) {
      const wanted = { startMs: atMs - leadMs, durationMs: windowMs };
      const fitted = fitWindow(wanted, clip.facts.durationMs);
      windows.set(fitted.startMs, fitted);
    }
  }
  return [...windows.values()];
}

function candidatesOf(timeline) {
  const { clip, fixed, frameMs, lastFrameMs } = timeline;
  const points = appraise(timeline);
  return windowsOf(timeline).map((wanted) => {
    const { startMs, durationMs } = wanted;
    const toMs = Math.min(lastFrameMs, Math.ceil(startMs + durationMs - frameMs));
    const spanning = pointsSpanning(points, startMs, toMs);
    const missing = missingTimes(spanning, startMs, toMs, WIDEST_GAP * durationMs);
    const rating = scoreStretch(spanning, startMs, toMs);
    const wider = [startMs - SURROUNDINGS.reachMs, toMs + SURROUNDINGS.reachMs];
    const around = scoreStretch(pointsSpanning(points, ...wider), ...wider);
    const lack = Math.max(0, rating.score - around.score);
    let score = rating.score - (SURROUNDINGS.most * lack) / (lack + SURROUNDINGS.halfAt);
    if (clip.sourceType === "video") score -= fumbleCost(wanted, clip.facts.durationMs);
    if (clip.asset.favourite) score += EDGES.favourite;
    if (fixed || spanning[0].atMs === startMs) score += EDGES.cheap;
    return { ...rating, score, timeline, startMs, durationMs, missing };
  });
}

export const isReadable = ({ problem, samples }) => !problem && samples.some(({ look }) => look);

/**
 * Best first; equal scores keep the order of clips and times. A candidate with no `missing` times
 * has had its close look, and any other's score is an estimate.
 */
export const rankCandidates = (timelines) =>
  timelines
    .filter(isReadable)
    .flatMap(candidatesOf)
    .sort((a, b) => b.score - a.score);

export const isSeen = (candidate) => candidate.missing.length === 0;

/** The decoded sample nearest a candidate's middle. */
export function middleSampleOf({ timeline, startMs, durationMs }) {
  const offBy = (sample) => Math.abs(sample.atMs - startMs - durationMs / 2);
  return timeline.samples
    .filter((sample) => sample.look)
    .reduce((best, sample) => (offBy(sample) < offBy(best) ? sample : best));
}
