import { useEffect, useState } from "react";

const TICK_MS = 50;

/** Where the player is, in ms, while `isWatching`; otherwise null. */
export function usePlayhead(player, isWatching) {
  const [timeMs, setTimeMs] = useState(null);
  useEffect(() => {
    if (!isWatching) return undefined;
    const timer = setInterval(() => setTimeMs(player.currentTime * 1000), TICK_MS);
    return () => {
      clearInterval(timer);
      setTimeMs(null);
    };
  }, [player, isWatching]);
  return timeMs;
}
