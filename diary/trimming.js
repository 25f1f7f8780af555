// How the editor's controls change a window (see `window.js`) in a clip of `clipMs`.
import { clamp } from "../utils/numbers.js";
import { LONGEST_WINDOW_MS, SHORTEST_WINDOW_MS, fitWindow } from "./window.js";

/** A dragged length moves in tenths of a second, as that is how it is shown. */
const LENGTH_STEP_MS = 100;
const PRESET_STEP_MS = 500;
/** A nudge's size, in ms, where a still screen recording has no frame nearby. */
const BLIND_NUDGE_MS = 100;

function lengthWithin(wantedMs, roomMs) {
  const stepped = Math.round(wantedMs / LENGTH_STEP_MS) * LENGTH_STEP_MS;
  return clamp(Math.min(stepped, roomMs), SHORTEST_WINDOW_MS, LONGEST_WINDOW_MS);
}

/** Drags the window's "start", its "end" or the "whole" of it. The other edge stays where it is. */
export function dragWindow({ startMs, durationMs }, part, byMs, clipMs) {
  if (byMs === 0) return { startMs, durationMs };
  if (part === "whole") return fitWindow({ startMs: startMs + byMs, durationMs }, clipMs);
  if (part === "end") {
    const length = lengthWithin(durationMs + byMs, Math.floor(clipMs) - startMs);
    return fitWindow({ startMs, durationMs: length }, clipMs);
  }
  const endMs = startMs + durationMs;
  const length = lengthWithin(durationMs - byMs, endMs);
  return fitWindow({ startMs: endMs - length, durationMs: length }, clipMs);
}

/** Goes round 1, 1.5 and 2 seconds, as far as the clip allows. */
export function nextLength({ durationMs }, clipMs) {
  const longest = Math.min(LONGEST_WINDOW_MS, Math.floor(clipMs));
  if (durationMs >= longest) return SHORTEST_WINDOW_MS;
  return Math.min(longest, (Math.floor(durationMs / PRESET_STEP_MS) + 1) * PRESET_STEP_MS);
}

/** The start of the frame after (1) or before (-1) the one on screen at `atMs`. */
export function stepFrame(frameTimes, atMs, direction) {
  const shown = frameTimes.findLastIndex((timeMs) => timeMs <= atMs);
  return frameTimes[shown + direction] ?? atMs + direction * BLIND_NUDGE_MS;
}
