import { failure } from "../../utils/errors.js";
import { isDayKey, todayKey } from "../days.js";
import { LONGEST_WINDOW_MS, SHORTEST_WINDOW_MS } from "../window.js";

export const ROTATIONS = [0, 90, 180, 270];

/** Pinching gives sums such as 1.0000000000000002. */
const ROUNDING = 1e-6;

function need(condition, message) {
  if (!condition) throw failure("badMoment", message);
}

const liesWithin = (start, length) =>
  start >= -ROUNDING && length > 0 && start + length <= 1 + ROUNDING;

export const isInsidePicture = ({ x, y, w, h }) => liesWithin(x, w) && liesWithin(y, h);

/** Returns only the fields that the editor sets, once they have been checked. */
export function checkedCut({ startMs, durationMs, rotation, cropRect }) {
  const { x, y, w, h } = cropRect ?? {};
  need(Number.isInteger(startMs) && startMs >= 0, "startMs must be a whole number, 0 or more.");
  need(
    Number.isInteger(durationMs) &&
      durationMs >= SHORTEST_WINDOW_MS &&
      durationMs <= LONGEST_WINDOW_MS,
    `durationMs must be a whole number from ${SHORTEST_WINDOW_MS} to ${LONGEST_WINDOW_MS}.`,
  );
  need(ROTATIONS.includes(rotation), `rotation must be one of ${ROTATIONS.join(", ")}.`);
  need(
    isInsidePicture({ x, y, w, h }),
    "cropRect must lie inside the picture: x, y, w and h are fractions from 0 to 1.",
  );
  return { startMs, durationMs, rotation, cropRect: { x, y, w, h } };
}

/** A day that is already saved stays open, as flying west can make it tomorrow. */
export function checkDay({ book, clock }, journalId, dayKey) {
  need(isDayKey(dayKey), `dayKey must be a real day, as YYYY-MM-DD, not ${dayKey}.`);
  if (dayKey > todayKey(clock) && !book.filledDays(journalId).has(dayKey)) {
    throw failure("futureDay", `${dayKey} has not come yet.`);
  }
}
