// The coarse pass: which clips of a day are looked at, and when their first stills are taken.

/** Stills closer than this (ms) are left to the close look. */
const SPACING_MS = 1000;

/** Up to `count` of `items`, evenly spread. */
function spread(items, count) {
  if (items.length <= count) return items;
  const stride = items.length / count;
  return Array.from({ length: count }, (_, index) => items[Math.floor((index + 0.5) * stride)]);
}

/** Up to `count` of a day's clips, in their order: its favourites, and others from all day long. */
export function shortlistClips(clips, count) {
  const withFlag = (flag) => clips.filter(({ asset }) => Boolean(asset.favourite) === flag);
  const favourites = spread(withFlag(true), count);
  const chosen = new Set([...favourites, ...spread(withFlag(false), count - favourites.length)]);
  return clips.filter((clip) => chosen.has(clip));
}

/**
 * Shares `budget` stills among stretches of `lengthsMs`, at least one each. Shares go by the
 * square root of the length, so that an hour's video cannot crowd out a ten-second one.
 */
export function shareStills(lengthsMs, budget) {
  const counts = lengthsMs.map(() => 1);
  const needOf = (lengthMs, index) =>
    counts[index] < Math.round(lengthMs / SPACING_MS) ? Math.sqrt(lengthMs) / counts[index] : 0;
  for (let left = budget - counts.length; left > 0; left--) {
    const needs = lengthsMs.map(needOf);
    const greatest = Math.max(0, ...needs);
    if (greatest === 0) break;
    counts[needs.indexOf(greatest)]++;
  }
  return counts;
}

/**
 * `count` rising times over a clip, one in each equal part of it. A still at a key frame costs one
 * decode, so a part that has key frames gives the one nearest its middle.
 */
export function surveyTimes(keyFramesMs, lastFrameMs, count) {
  const partMs = (lastFrameMs + 1) / count;
  const middleOf = (part) => (part + 0.5) * partMs;
  const keys = new Array(count).fill(null);
  for (const keyMs of keyFramesMs) {
    const part = Math.floor(keyMs / partMs);
    // The first frame is often a fumble, so it must not stand for much of its clip.
    if (keyMs < 0 || part >= count || (keyMs < 100 && count < 4)) continue;
    const offBy = (atMs) => Math.abs(atMs - middleOf(part));
    if (keys[part] === null || offBy(keyMs) < offBy(keys[part])) keys[part] = keyMs;
  }
  const timeOf = (part) => keys[part] ?? middleOf(part);
  return keys.map((keyMs, part) =>
    Math.min(lastFrameMs, Math.ceil(keyMs ?? (timeOf(part - 1) + timeOf(part + 1)) / 2)),
  );
}

/** Up to `count` of `timesMs`, leaving out any that one of `samples` already stands for. */
export function freshTimes(timesMs, samples, count) {
  const isFresh = (timeMs) => samples.every(({ atMs }) => Math.abs(atMs - timeMs) > SPACING_MS / 2);
  return spread(timesMs.filter(isFresh), count);
}
