import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import { useAssetMedia } from "../../hooks/useAssetMedia.js";
import { useWindowPlayer } from "../../hooks/useWindowPlayer.js";
import FramedVideo from "../FramedVideo.js";

function OpenVideo({ uri, moment, fit, waiting, onReady, ...playback }) {
  const { startMs, durationMs, width, height, rotation, cropRect } = moment;
  const { ready, rewind, ...view } = useWindowPlayer({ uri, startMs, durationMs, ...playback });

  const announce = useEffectEvent(() => onReady?.());
  useLayoutEffect(() => {
    if (ready) announce();
  }, [ready]);

  const goBack = useEffectEvent(rewind);
  useEffect(() => {
    if (waiting) goBack();
  }, [waiting]);

  return <FramedVideo {...view} {...{ width, height, rotation, cropRect }} fit={fit} />;
}

/**
 * Plays a moment straight from its source, filling its parent. While `waiting` it goes back to the
 * moment's first frame. The other options are `useWindowPlayer`'s.
 */
export default function MomentVideo(props) {
  const { media, error } = useAssetMedia(props.moment.asset);
  const fail = useEffectEvent(() => props.onError?.(error));
  useEffect(() => {
    if (error) fail();
  }, [error]);
  return media && <OpenVideo uri={media.uri} {...props} />;
}
