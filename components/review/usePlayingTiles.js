import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { usePrefersStillness } from "../../hooks/usePrefersStillness.js";

/** Long enough to load a second and see it twice, in ms. */
const TURN_MS = 3000;

/** No player starts until the same tiles have been in sight for this many ms. */
const REST_MS = 300;

/** The tiles that were in sight when the list last stood still. */
function useAtRest(visible) {
  const [atRest, setAtRest] = useState([]);
  const rest = useEffectEvent(() => setAtRest(visible));
  const sight = visible.join();
  useEffect(() => {
    const timer = setTimeout(() => rest(), REST_MS);
    return () => clearTimeout(timer);
  }, [sight]);
  return atRest;
}

/**
 * Shares `size` players among the tiles in `visible` (day keys), which take turns. `spotlight` gives
 * one to a tile at once; where nothing should play unasked, that is the only way to get one.
 */
export function usePlayingTiles(visible, size) {
  const stillness = usePrefersStillness();
  const [turn, setTurn] = useState({ first: null, asked: null });

  const atRest = useAtRest(visible);
  const start = Math.max(0, atRest.indexOf(turn.first));
  const inTurn = stillness ? [] : atRest.slice(start, start + size);
  const playing = [...new Set([turn.asked, ...inTurn])]
    .filter((dayKey) => visible.includes(dayKey))
    .slice(0, size);

  const moveOn = useEffectEvent(() => setTurn({ first: atRest[start + size], asked: null }));
  const takesTurns = !stillness && size > 0 && atRest.length > size;
  useEffect(() => {
    if (!takesTurns) return undefined;
    const timer = setTimeout(() => moveOn(), TURN_MS);
    return () => clearTimeout(timer);
  }, [takesTurns, turn]);

  const spotlight = useCallback((dayKey) => setTurn((last) => ({ ...last, asked: dayKey })), []);
  return { playing, spotlight };
}
