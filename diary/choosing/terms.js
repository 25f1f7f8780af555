// What the page's measures are worth. Every term runs from 0 to 1.
import { clamp, percentile } from "../../utils/numbers.js";

/** 0 at `from`, 1 at `to`, and straight between them. */
export const ramp = (value, from, to) => clamp((value - from) / (to - from), 0, 1);

const logRamp = (value, from, to) => ramp(Math.log(value), Math.log(from), Math.log(to));

/** Someone moving upsets a few tiles, and the camera upsets them all: so ask the calmer ones. */
function ofCamera(axes) {
  const sizesOf = (tiles) => tiles.filter((length) => length !== null).map(Math.abs);
  return Math.hypot(...axes.map((tiles) => percentile(sizesOf(tiles), 0.4)));
}

/** Too little light, or too much: blown out, or washed out until no shadow is left. */
export function darknessOf({ light, highlight, shadow, blown }) {
  const dim = (logRamp(light, 90, 12) + logRamp(highlight, 170, 35)) / 2;
  return Math.max(dim, ramp(blown, 0.08, 0.6), ramp(shadow, 70, 190));
}

/** Detail, never noise: narrow edges, enough of them to be a picture, and clean between them. */
export function sharpnessOf({ acuity, contrast, grain, noise }) {
  const focus = logRamp(acuity, 0.2, 1);
  const detail = logRamp(contrast, 1, 14);
  const clean = (1 - 0.9 * logRamp(noise, 1.5, 10)) * (1 - 0.2 * logRamp(grain, 0.5, 3));
  return focus * detail * clean;
}

/** How far the camera moved in a step, as a share of the picture's long side. */
export const travelOf = ({ shifts }) => ofCamera(shifts);

/**
 * How far the still between two steps lies off the straight path from the one before to the one
 * after, as a share of the long side. A steady pan has none.
 */
export function joltBetween(first, second, frameMs) {
  const spanMs = first.gapMs + second.gapMs;
  // A pan may gather speed, and a still is up to a frame older than the time asked for.
  const slack = 0.08 + frameMs / spanMs / 2;
  function joltOf(there, onward) {
    if (there === null || onward === null) return null;
    const whole = there + onward;
    return Math.max(0, Math.abs(there - (whole * first.gapMs) / spanMs) - slack * Math.abs(whole));
  }
  const along = (tiles, axis) =>
    tiles.map((there, tile) => joltOf(there, second.shifts[axis][tile]));
  return ofCamera(first.shifts.map(along));
}

export const shakeOf = (jolt) => ramp(jolt, 0.002, 0.013);

/** Shifts say less about the camera where much of the picture changes, as under flashing lights. */
export const trustIn = (first, second) =>
  1 - 0.6 * ramp(Math.min(first.replaced, second.replaced), 0.15, 0.45);

export const frozenOf = ({ change }) => logRamp(change, 2.5, 0.4);

/** Things moving, or a pan. Over a longer gap more of the picture changes, so it counts less. */
export function livelinessOf(step) {
  const seconds = step.gapMs / 1000;
  const moving = Math.sqrt(ramp(step.moving / Math.sqrt(Math.max(seconds, 0.25)), 0, 0.3));
  const speed = travelOf(step) / seconds;
  const pan = Math.min(ramp(speed, 0.02, 0.1), ramp(speed, 0.6, 0.3));
  return Math.max(moving, 0.7 * pan);
}
