import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { dragWindow } from "../../../diary/trimming.js";
import { centredWindow } from "../../../diary/window.js";
import { useLabels } from "../../../hooks/useLocale.js";
import { usePageWidth } from "../../../hooks/usePageWidth.js";
import { GUTTER, TARGET } from "../../../theme/scales.js";
import { clamp } from "../../../utils/numbers.js";
import { adjustable } from "./adjustable.js";
import FilmFrames from "./FilmFrames.js";
import { useSlide } from "./useSlide.js";
import WindowBracket, { HANDLE } from "./WindowBracket.js";

/** Points a ms. At this scale one second is still wide enough to drag. */
const LEAST_SCALE = 0.06;
/** How far a handle's target reaches into the window, in points. The rest of it lies outside. */
const HANDLE_INSIDE = 8;
const STEP_MS = 100;
const INSET = GUTTER + HANDLE;

/** What a touch at `x` takes hold of, given where the window's edges are. */
function partAt(x, startX, endX) {
  const [first, last] = [startX + HANDLE_INSIDE, endX - HANDLE_INSIDE];
  if (x < first - TARGET || x > last + TARGET) return null;
  if (x < first) return "start";
  return x > last ? "end" : "whole";
}

/** The seconds around the highlight, under its window. A longer video slides along behind it. */
export default function Filmstrip({ footage: { media, facts }, cut, preview, onChange }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const clipMs = facts.durationMs;
  const width = usePageWidth() - 2 * INSET;
  const scale = Math.max(LEAST_SCALE, width / clipMs);
  const startX = cut.startMs * scale;
  const endX = Math.min(cut.startMs + cut.durationMs, clipMs) * scale;

  // The film holds still under a finger, and centres the window again once that lifts.
  const [heldX, setHeldX] = useState(null);
  const wantedX = heldX === null ? (startX + endX - width) / 2 : clamp(heldX, endX - width, startX);
  const scrollX = clamp(wantedX, 0, clipMs * scale - width);
  const scrolled = useSharedValue(scrollX);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: INSET - scrolled.get() }] }));
  useEffect(() => {
    scrolled.set(preview.isHeld ? scrollX : withTiming(scrollX));
  }, [scrolled, scrollX, preview.isHeld]);

  const slide = useSlide({
    onGrab(touchX) {
      const x = touchX - INSET + scrollX;
      const part = partAt(x, startX, endX);
      const grabbed = part ? cut : centredWindow(x / scale, cut.durationMs, clipMs);
      setHeldX(scrollX);
      return (distance) => {
        const moved = dragWindow(grabbed, part ?? "whole", distance / scale, clipMs);
        const lastMs = Math.min(moved.startMs + moved.durationMs, clipMs) - 1000 / facts.fps;
        preview.hold(part === "end" ? lastMs : moved.startMs);
        onChange(() => moved);
      };
    },
    onRelease() {
      setHeldX(null);
      preview.hold(null);
    },
  });

  const alternative = adjustable({
    label: t("editor.start"),
    max: Math.max(0, clipMs - cut.durationMs),
    now: cut.startMs,
    text: labels.position(cut.startMs),
    onStep: (direction) => onChange((last) => ({ startMs: last.startMs + direction * STEP_MS })),
  });

  return (
    <GestureDetector gesture={slide}>
      <View {...alternative} style={styles.strip}>
        <Animated.View style={[styles.film, { width: clipMs * scale }, sliding]}>
          <FilmFrames
            media={media}
            scale={scale}
            rotation={cut.rotation}
            fromX={Math.max(0, scrollX - width / 2)}
            toX={Math.min(clipMs * scale, scrollX + width * 1.5)}
          />
          <WindowBracket {...{ startX, endX, scale, preview }} keyPhotoMs={facts.keyPhotoMs} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { height: 60, marginHorizontal: -GUTTER, overflow: "hidden" },
  film: { height: "100%", pointerEvents: "none" },
});
