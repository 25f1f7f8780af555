import { useIsFocused } from "@react-navigation/native";
import { useVideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { showsPicture, startPlaying, unloadVideo } from "./playback";
import { useInForeground } from "./useInForeground.js";

/** Within this many ms of the window's end, its last frame is already on screen. */
const END_SLACK_MS = 15;
/** Seconds. Android otherwise reads 20 s of the source into memory for each player. */
const READ_AHEAD = 3;

/** Frame times are rounded to whole ms, so an exact seek could show the frame before. */
function seek(player, frameMs) {
  const timeMs = frameMs + 1;
  if (Math.abs(player.currentTime * 1000 - timeMs) > 1) player.currentTime = timeMs / 1000;
}

/**
 * A player for one window of a video. It waits on the window's first frame until `playing` is set,
 * and rests while its screen or the app is out of sight. At the window's end it calls `onEnd`,
 * and starts again if `loop` is set.
 *
 * Pass `player` and `onFirstFrameRender` to the view. `ready` is true once that shows a picture.
 * Do not call it in a `memo` component, where React 19.2 leaves effect events stale.
 */
export function useWindowPlayer({
  uri,
  startMs,
  durationMs,
  playing = true,
  muted = false,
  loop = true,
  onEnd,
  onError,
}) {
  const player = useVideoPlayer(uri, (created) => {
    created.muted = muted;
    // The iOS default stops the user's music even for a muted clip.
    created.audioMixingMode = "auto";
    created.bufferOptions = { preferredForwardBufferDuration: READ_AHEAD };
    seek(created, startMs);
  });
  const [drawn, setDrawn] = useState(null);
  const ready = drawn === player;
  const focused = useIsFocused();
  const inForeground = useInForeground();
  const running = playing && ready && focused && inForeground;

  const rewind = () => seek(player, startMs);
  const cue = useEffectEvent(rewind);
  const fail = useEffectEvent((error) => onError?.(error));
  const end = useEffectEvent(() => {
    if (loop) {
      rewind();
      startPlaying(player);
    } else {
      player.pause();
    }
    onEnd?.();
    return loop;
  });

  // Only when the view goes: after a change of `uri` the old player still holds the same element.
  const unload = useEffectEvent(() => unloadVideo(player));
  useLayoutEffect(() => () => unload(), []);

  useEffect(() => {
    const listeners = [
      // In a browser a position is lost unless the player's view is already loading.
      player.addListener("sourceChange", () => cue()),
      player.addListener("statusChange", ({ status, error }) => {
        if (status === "error" || (status === "readyToPlay" && !showsPicture(player))) fail(error);
      }),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [player]);

  useEffect(() => seek(player, startMs), [player, startMs]);

  useEffect(() => {
    Object.assign(player, { muted });
  }, [player, muted]);

  useEffect(() => {
    if (!running) {
      player.pause();
      return undefined;
    }
    let timer = setTimeout(check, 0);
    function finish() {
      clearTimeout(timer);
      if (end()) timer = setTimeout(check, durationMs / 2);
    }
    // Time events are too coarse for a one-second window, so sleep by the player's own clock.
    function check() {
      const leftMs = startMs + durationMs - player.currentTime * 1000;
      if (leftMs > END_SLACK_MS) timer = setTimeout(check, Math.min(leftMs, durationMs));
      else finish();
    }
    const listener = player.addListener("playToEnd", finish);
    startPlaying(player);
    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, [player, running, startMs, durationMs]);

  return { player, ready, rewind, onFirstFrameRender: () => setDrawn(player) };
}
