import { VideoView } from "expo-video";
import { StyleSheet, View } from "react-native";
import { placePicture } from "../diary/framing.js";
import { useBoxSize } from "../hooks/useBoxSize.js";

/** The video mounts before the first layout, since a browser's player works only with a view. */
const UNMEASURED = { width: 1, height: 1 };

/**
 * Fills its parent with a player's picture, turned and cropped. `width` and `height` are the upright
 * video's: the player applies the file's own rotation, and `rotation` is only what the user added.
 * With `spill`, what `cropRect` leaves out is drawn too, beyond the parent's edges.
 */
export default function FramedVideo({
  player,
  fit = "contain",
  spill = false,
  onFirstFrameRender,
  ...framing
}) {
  const [box, onLayout] = useBoxSize();
  const { kept, picture, shift, scale } = placePicture(framing, box ?? UNMEASURED, fit);
  const clip = !spill && styles.clipped;
  const transform = [
    { translateX: shift.x },
    { translateY: shift.y },
    { scale },
    { rotate: `${framing.rotation ?? 0}deg` },
  ];
  return (
    <View onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.centred, clip]}>
      <View style={[styles.centred, kept, clip]}>
        <View style={[styles.centred, picture, { transform }]}>
          <VideoView
            player={player}
            style={styles.video}
            contentFit="contain"
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            playsInline
            // Android's default surface can be neither turned nor clipped.
            surfaceType="textureView"
            onFirstFrameRender={onFirstFrameRender}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  clipped: { overflow: "hidden" },
  video: { width: "100%", height: "100%" },
});
