import { useCallback, useState } from "react";
import { dayOf, neighbourOf } from "../../diary/review.js";
import { usePrefersStillness } from "../../hooks/usePrefersStillness.js";

const hasMoments = (day) => day?.moments.length > 0;

/**
 * Which day of a fill run is on screen, and what its controls do. `pace` is "running" (day after
 * day), "once" (this day, then a pause) or "paused".
 */
export function useReel({ review, phase, swap, toggle }) {
  const stillness = usePrefersStillness();
  const [cursor, setCursor] = useState({ dayKey: null, pace: null });
  const pace = cursor.pace ?? (stillness ? "paused" : "running");
  const running = pace === "running";

  const atCursor = dayOf(review, cursor.dayKey);
  const day = hasMoments(atCursor)
    ? atCursor
    : (review.find((each) => each.ticked) ?? review.find(hasMoments) ?? null);
  const neighbour = (step, wrap) => day && neighbourOf(review, day.dayKey, { step, wrap });
  // A reel that has caught up with the scan repeats its last day, and does not start over.
  const next = neighbour(1, phase !== "scanning");
  const show = ({ dayKey }, newPace) => setCursor({ dayKey, pace: newPace });

  return {
    day,
    next,
    pace,
    movesOn: running && next !== null,
    onEnd: () => (running ? next && show(next, "running") : show(day, "paused")),
    skip: (step) => show(neighbour(step, true) ?? day, running ? "running" : "once"),
    playOrPause: () => show(day, running ? "paused" : "running"),
    visit: useCallback((dayKey) => setCursor({ dayKey, pace: "once" }), []),
    swap() {
      swap(day.dayKey);
      show(day, "once");
    },
    dropOrRestore() {
      toggle(day.dayKey);
      if (day.ticked && running && next) show(next, "running");
      else show(day, day.ticked ? "paused" : "once");
    },
  };
}
