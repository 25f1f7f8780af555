// Plays one moment after another with no gap. The next moment waits on its first frame in a player
// of its own, and a picture leaves only once its successor is drawn: at most three players at once.
import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { placePicture } from "../../diary/framing.js";
import { momentKey } from "../../diary/review.js";
import { useBoxSize } from "../../hooks/useBoxSize.js";
import { useInForeground } from "../../hooks/useInForeground.js";
import CannotPlay from "../CannotPlay.js";
import MomentStill from "./MomentStill.js";
import MomentVideo from "./MomentVideo.js";

/** A player that has drawn nothing after this many ms is passed over. */
const PATIENCE_MS = 10_000;

/** A picture that covers this much of the stage when whole is enlarged to fill it. */
const NEARLY_FULL = 0.7;

function fitOf(moment, box) {
  const { width, height } = placePicture(moment, box, "contain").kept;
  return (width * height) / (box.width * box.height) >= NEARLY_FULL ? "cover" : "contain";
}

function Layer({ moment, fit, wanted, visible, playing, onShow, ...playback }) {
  const [status, setStatus] = useState("loading");
  const due = useInForeground() && wanted;

  useLayoutEffect(() => {
    if (wanted && status !== "loading") onShow(moment);
  }, [wanted, status, moment, onShow]);

  const giveUp = useEffectEvent(() =>
    status === "failed" ? playback.onEnd() : setStatus("failed"),
  );
  const waitMs = { loading: PATIENCE_MS, failed: playing && moment.durationMs }[status];
  useEffect(() => {
    if (!due || !waitMs) return undefined;
    const timer = setInterval(() => giveUp(), waitMs);
    return () => clearInterval(timer);
  }, [due, waitMs]);

  return (
    <View
      collapsable={false}
      aria-hidden={!visible}
      testID={visible ? `reel-${moment.dayKey}` : undefined}
      style={[styles.layer, !visible && styles.waiting]}
    >
      {fit === "contain" && (
        <View style={styles.blur}>
          <MomentStill moment={moment} blurRadius={24} />
        </View>
      )}
      {status === "failed" ? (
        <CannotPlay />
      ) : (
        <MomentVideo
          {...playback}
          moment={moment}
          fit={fit}
          playing={wanted && playing}
          waiting={!wanted && !visible}
          onReady={() => setStatus((last) => (last === "loading" ? "ready" : last))}
          onError={() => setStatus("failed")}
        />
      )}
    </View>
  );
}

/** Fills its parent. `playback` is `playing`, `muted`, `loop` and `onEnd`, for `moment`. */
export default function ReelPlayer({ moment, next, ...playback }) {
  const [box, onLayout] = useBoxSize();
  const [shown, setShown] = useState(null);
  const layers = new Map([shown, next, moment].filter(Boolean).map((one) => [momentKey(one), one]));
  // A steady order: Android drops the picture of a video view that is moved among its siblings.
  const keys = box ? [...layers.keys()].sort() : [];
  return (
    <View onLayout={onLayout} style={styles.layer}>
      {keys.map((key) => (
        <Layer
          key={key}
          {...playback}
          moment={layers.get(key)}
          fit={fitOf(layers.get(key), box)}
          wanted={key === momentKey(moment)}
          visible={shown !== null && key === momentKey(shown)}
          onShow={setShown}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
  },
  // Not zero: a video that is wholly invisible is not drawn, and would come up black for a frame.
  waiting: { opacity: 0.01 },
  blur: { position: "absolute", inset: -48, opacity: 0.55 },
});
