import { useState } from "react";
import { useWindowPlayer } from "../hooks/useWindowPlayer.js";
import CannotPlay from "./CannotPlay.js";
import FramedVideo from "./FramedVideo.js";

function Loop({ uri, startMs, durationMs, muted, ...framing }) {
  const [hasFailed, setFailed] = useState(false);
  const { player, onFirstFrameRender } = useWindowPlayer({
    uri,
    startMs,
    durationMs,
    muted,
    playing: !hasFailed,
    onError: () => setFailed(true),
  });
  return (
    <>
      <FramedVideo player={player} onFirstFrameRender={onFirstFrameRender} {...framing} />
      {hasFailed && <CannotPlay />}
    </>
  );
}

/**
 * Fills its parent with one window of a video, over and over. It draws nothing until it has a
 * `uri` and a picture, so a still behind it shows meanwhile. Other props are FramedVideo's.
 */
export default function HighlightPlayer(props) {
  return props.uri ? <Loop key={props.uri} {...props} /> : null;
}
