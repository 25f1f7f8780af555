import { useEffect, useState } from "react";
import { useWindowPlayer } from "../../../hooks/useWindowPlayer.js";

/**
 * The editor's player. It loops the highlight, or with `browse(fromMs)` plays on through the whole
 * clip, and `hold(ms)` shows one frame while a finger is on the timeline. Null ends either.
 */
export function usePreview({ media, facts }, highlight, isResting) {
  const [isPaused, setPaused] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const [browsedFromMs, browse] = useState(null);
  const [heldMs, hold] = useState(null);
  const isBrowsing = browsedFromMs !== null;
  const isHeld = heldMs !== null;
  const isPlaying = !isPaused && !isResting && !hasFailed && !isHeld;

  const { player, onFirstFrameRender } = useWindowPlayer({
    uri: media.uri,
    startMs: heldMs ?? browsedFromMs ?? highlight.startMs,
    durationMs: isBrowsing ? facts.durationMs - browsedFromMs : highlight.durationMs,
    playing: isPlaying,
    onEnd: () => browse(null),
    onError: () => setFailed(true),
  });

  // Outside this mode each seek cancels the one before, so a phone shows nothing during a drag.
  useEffect(() => {
    Object.assign(player, { scrubbingModeOptions: { scrubbingModeEnabled: isHeld } });
  }, [player, isHeld]);

  return {
    player,
    onFirstFrameRender,
    hasFailed,
    isPlaying,
    isPaused,
    isBrowsing,
    isHeld,
    setPaused,
    browse,
    hold,
  };
}
