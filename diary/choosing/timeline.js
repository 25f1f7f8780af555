// A timeline is a clip under search, with the samples taken of it so far, in time order.
//
// A sample is `{ atMs, still, look, step, faceChance }`. `step` leads to it from the one before.
// Where the picture could not be decoded, `still` is null and there is no look or step.
import { stopIfCancelled } from "../../utils/async.js";
import { clamp } from "../../utils/numbers.js";
import { fixedWindow, windowLengthFor } from "../window.js";

/** The long side of a still, in pixels. The limits in terms.js are for this size. */
const STILL_SIDE = 320;

/** What can be wrong with a file whose headers were good. Any other failure would meet every file. */
const FILE_PROBLEMS = ["damagedFile", "emptyFile", "inCloud", "missingSource", "stillPhoto"];

export function createTimeline(clip, mode) {
  const frameMs = 1000 / clamp(clip.facts.fps || 30, 10, 30);
  const fixed = fixedWindow(clip, mode);
  return {
    clip,
    fixed,
    windowMs: fixed?.durationMs ?? windowLengthFor(clip, mode),
    frameMs,
    lastFrameMs: Math.max(0, Math.floor(clip.facts.durationMs - frameMs)),
    samples: [],
    media: null,
    /** The code of the error that ended its search. */
    problem: null,
  };
}

/** Runs `read(media)`. A file's failure is noted on its timeline, gives null, and stops no other. */
export async function readFrom({ library }, timeline, { download, signal }, read) {
  stopIfCancelled(signal);
  if (timeline.problem) return null;
  try {
    timeline.media ??= await library.open(timeline.clip.asset, { download });
    return await read(timeline.media);
  } catch (error) {
    stopIfCancelled(signal);
    if (error.expected && !FILE_PROBLEMS.includes(error.code)) throw error;
    timeline.problem = error.expected ? error.code : "damagedFile";
    return null;
  }
}

/** The runs of samples that the page must see: each new one, between its two neighbours. */
function runsToMeasure(samples) {
  const isNew = (sample) => Boolean(sample?.still) && !sample.look;
  const runs = [];
  samples.forEach((sample, index) => {
    const before = samples[index - 1];
    if (!sample.still) return;
    if (before?.still && (isNew(before) || isNew(sample))) runs.at(-1).push(sample);
    else if (isNew(sample) || isNew(samples[index + 1])) runs.push([sample]);
  });
  return runs;
}

/** Takes and measures stills at `timesMs`, which the timeline does not have yet. */
export async function sampleAt(context, timeline, timesMs, options) {
  if (timesMs.length === 0) return;
  const { video } = context;
  const { signal } = options;
  const times = [...new Set(timesMs)].sort((a, b) => a - b);
  const stills = await readFrom(context, timeline, options, (media) =>
    video.stills(media, times, { maxSide: STILL_SIDE, signal }),
  );
  if (!stills) return;
  const { samples } = timeline;
  samples.push(...times.map((atMs, index) => ({ atMs, still: stills[index] })));
  samples.sort((a, b) => a.atMs - b.atMs);

  const runs = runsToMeasure(samples);
  const stillsOf = (run) => run.map((sample) => sample.still);
  const measured = runs.length > 0 ? await video.measureStills(runs.map(stillsOf), { signal }) : [];
  runs.flat().forEach((sample, index, all) => {
    const { look, step } = measured[index];
    sample.look = look;
    if (step) sample.step = { ...step, gapMs: sample.atMs - all[index - 1].atMs };
  });
}
