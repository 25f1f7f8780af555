// A window is the part of a clip that a day keeps: `{ startMs, durationMs }` in the clip's time.
import { clamp } from "../utils/numbers.js";

export const SHORTEST_WINDOW_MS = 1000;
export const LONGEST_WINDOW_MS = 2000;
const MIDDLE_WINDOW_MS = 1500;

/**
 * Brings a window inside a clip of `clipMs`. At an edge it slides, and it shrinks only if the clip
 * is shorter. It never goes under a second: a recap holds a shorter clip's last frame.
 */
export function fitWindow({ startMs, durationMs }, clipMs) {
  const wholeMs = Math.floor(clipMs);
  const wanted = Math.min(Math.round(durationMs), wholeMs);
  const fitted = clamp(wanted, SHORTEST_WINDOW_MS, LONGEST_WINDOW_MS);
  const latestStart = Math.max(0, wholeMs - fitted);
  return { startMs: clamp(Math.round(startMs), 0, latestStart), durationMs: fitted };
}

export const centredWindow = (centreMs, durationMs, clipMs) =>
  fitWindow({ startMs: centreMs - durationMs / 2, durationMs }, clipMs);

/** When a Live Photo's picture was taken, in its video's time. The middle if it does not say. */
export const keyTimeOf = ({ keyPhotoMs, durationMs }) =>
  clamp(keyPhotoMs ?? durationMs / 2, 0, durationMs);

/** The length that `mode` ("preview", "autofill" or "import") wants of a clip, before fitting. */
export function windowLengthFor(clip, mode) {
  if (mode === "preview") return SHORTEST_WINDOW_MS;
  if (clip.sourceType === "livePhoto") return MIDDLE_WINDOW_MS;
  if (mode === "autofill") return SHORTEST_WINDOW_MS;
  return clip.facts.durationMs <= LONGEST_WINDOW_MS ? LONGEST_WINDOW_MS : MIDDLE_WINDOW_MS;
}

/** The window that the rules leave no choice about, or null if the clip has to be searched. */
export function fixedWindow(clip, mode) {
  const clipMs = clip.facts.durationMs;
  const durationMs = windowLengthFor(clip, mode);
  if (clip.sourceType === "livePhoto") {
    return centredWindow(keyTimeOf(clip.facts), durationMs, clipMs);
  }
  return clipMs <= durationMs ? fitWindow({ startMs: 0, durationMs }, clipMs) : null;
}

/** The window that the editor opens with. */
export const defaultWindow = (clip) =>
  fixedWindow(clip, "autofill") ?? { startMs: 0, durationMs: SHORTEST_WINDOW_MS };

/** The time between two windows of one clip, in ms. Negative where they overlap. */
export const gapBetween = (one, other) =>
  Math.max(one.startMs, other.startMs) -
  Math.min(one.startMs + one.durationMs, other.startMs + other.durationMs);
