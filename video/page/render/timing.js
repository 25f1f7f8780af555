import { FRAME_RATE } from "../../filmFormat.js";

const FRAME_MS = 1000 / FRAME_RATE;

/**
 * Which source frames fill `frameCount` frames of film from `startMs` on, as `{ timeMs, repeats }`.
 * `timesMs` are the starts of the source's frames inside the window; the last of them is held.
 *
 * A frame that is only just late counts as on time, or a camera's jitter would drop one frame and
 * double the next.
 */
export function scheduleFrames(timesMs, { startMs, frameCount }) {
  const dueMs = (index) =>
    timesMs[index] - Math.min(timesMs[index] - timesMs[index - 1], FRAME_MS) / 2;
  const schedule = [];
  let index = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    while (index + 1 < timesMs.length && dueMs(index + 1) < startMs + frame * FRAME_MS) index++;
    if (schedule.at(-1)?.timeMs === timesMs[index]) schedule.at(-1).repeats++;
    else schedule.push({ timeMs: timesMs[index], repeats: 1 });
  }
  return schedule;
}
