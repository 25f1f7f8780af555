import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { usePrefersStillness } from "../../hooks/usePrefersStillness.js";

/** Long enough to load a second and see it twice, in ms. */
const TURN_MS = 3000;

/**
 * Shares `size` players among the tiles in `visible` (day keys), which take turns. `spotlight` gives
 * one to a tile at once; where nothing should play unasked, that is the only way to get one.
 */
export function usePlayingTiles(visible, size) {
  const stillness = usePrefersStillness();
  const [turn, setTurn] = useState({ first: null, asked: null });

  const start = Math.max(0, visible.indexOf(turn.first));
  const inTurn = stillness ? [] : visible.slice(start, start + size);
  const asked = visible.includes(turn.asked) ? [turn.asked] : [];
  const playing = [...new Set([...asked, ...inTurn])].slice(0, size);

  const moveOn = useEffectEvent(() => setTurn({ first: visible[start + size], asked: null }));
  const takesTurns = !stillness && size > 0 && visible.length > size;
  useEffect(() => {
    if (!takesTurns) return undefined;
    const timer = setTimeout(() => moveOn(), TURN_MS);
    return () => clearTimeout(timer);
  }, [takesTurns, turn]);

  const spotlight = useCallback((dayKey) => setTurn((last) => ({ ...last, asked: dayKey })), []);
  return { playing, spotlight };
}
