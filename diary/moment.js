// A moment is a window of a library clip, proposed or picked for a day. It is plain JSON, and it is
// what a commit turns into a day's entry.
import { fitWindow } from "./window.js";

/** A copy starts at the key frame before its window: on phones, up to about a second earlier. */
const LEAD_IN_MS = 1000;

/** About how many bytes a kept copy of `durationMs` takes, given its source's probe. */
export function estimateBytes(facts, durationMs) {
  return Math.ceil(facts.bytes * Math.min(1, (durationMs + LEAD_IN_MS) / facts.durationMs));
}

/** `reason` selects the text `reasons.<reason>`; a moment that the user picked has none. */
export function momentOf(clip, { dayKey, startMs, durationMs, reason = null }) {
  const { asset, fingerprint, sourceType, dateSource, facts } = clip;
  const window = fitWindow({ startMs, durationMs }, facts.durationMs);
  return {
    dayKey,
    asset,
    fingerprint,
    sourceType,
    dateSource,
    ...window,
    rotation: 0,
    cropRect: { x: 0, y: 0, w: 1, h: 1 },
    width: facts.width,
    height: facts.height,
    bytes: estimateBytes(facts, window.durationMs),
    reason,
  };
}
