import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import AppText from "../../../components/AppText.js";
import Chip from "../../../components/Chip.js";
import { useBoxSize } from "../../../hooks/useBoxSize.js";
import { useLabels } from "../../../hooks/useLocale.js";
import { usePalette } from "../../../hooks/usePalette.js";
import { TARGET } from "../../../theme/scales.js";
import { clamp } from "../../../utils/numbers.js";
import { adjustable } from "./adjustable.js";
import { usePlayhead } from "./usePlayhead.js";
import { useSlide } from "./useSlide.js";

const KNOB = 16;
/** A screen reader crosses a long video in this many steps. */
const STEPS = 50;

/** The whole video as one line: drag along it, or play it all and pick a moment on the way. */
export default function Overview({ footage: { facts }, cut, preview, onChange }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const palette = usePalette();
  const [box, onLayout] = useBoxSize();
  const { player, isBrowsing } = preview;
  const playheadMs = usePlayhead(player, isBrowsing);

  const latestMs = Math.max(1, facts.durationMs - cut.durationMs);
  const atMs = Math.min(playheadMs ?? cut.startMs, latestMs);
  const travel = Math.max(1, (box?.width ?? 0) - KNOB);
  const knobX = (atMs / latestMs) * travel;

  function goTo(timeMs) {
    const startMs = Math.round(clamp(timeMs, 0, latestMs));
    if (isBrowsing) preview.browse(startMs);
    else onChange(() => ({ startMs }));
    return startMs;
  }

  const slide = useSlide({
    onGrab(x) {
      const touchedX = x - KNOB / 2;
      const fromX = Math.abs(touchedX - knobX) < TARGET / 2 ? knobX : touchedX;
      return (distance) => preview.hold(goTo(((fromX + distance) / travel) * latestMs));
    },
    onRelease: () => preview.hold(null),
  });

  function playAll() {
    preview.browse(0);
    preview.setPaused(false);
  }

  /** The user reacts to what has just happened, so the highlight is centred, not started, here. */
  function pickHere() {
    const nowMs = player.currentTime * 1000;
    onChange(({ durationMs }) => ({ startMs: nowMs - durationMs / 2 }));
  }

  const alternative = adjustable({
    label: t("editor.position"),
    max: latestMs,
    now: atMs,
    text: labels.length(atMs),
    onStep: (direction) => goTo(atMs + direction * Math.max(1000, latestMs / STEPS)),
  });

  return (
    <View style={styles.row}>
      <Chip
        icon={isBrowsing ? "checkmark" : "play"}
        label={t(isBrowsing ? "editor.pickHere" : "editor.playAll")}
        disabled={preview.hasFailed}
        onPress={isBrowsing ? pickHere : playAll}
      />
      <GestureDetector gesture={slide}>
        <View {...alternative} onLayout={onLayout} style={styles.slider}>
          <View style={[styles.track, { backgroundColor: palette.outline }]} />
          <View
            style={[
              styles.knob,
              { backgroundColor: isBrowsing ? palette.text : palette.brandText },
              { transform: [{ translateX: knobX }] },
            ]}
          />
        </View>
      </GestureDetector>
      <AppText variant="caption" tone="hint">
        {labels.length(facts.durationMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 10 },
  slider: { flexGrow: 1, minWidth: 80, height: TARGET, justifyContent: "center" },
  track: { height: 4, borderRadius: 2 },
  knob: { position: "absolute", width: KNOB, height: KNOB, borderRadius: KNOB / 2 },
});
