import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.js";
import Chip from "../../../components/Chip.js";
import Icon from "../../../components/Icon.js";
import RoundButton from "../../../components/RoundButton.js";
import Touch from "../../../components/Touch.js";
import { nextLength, stepFrame } from "../../../diary/trimming.js";
import { useLabels } from "../../../hooks/useLocale.js";
import { usePanelStyle } from "../../../hooks/usePalette.js";
import { diaryContext } from "../../../stores/diary.js";
import { notify } from "../../../stores/feedback.js";
import { TARGET } from "../../../theme/scales.js";

/** How far either side of the start a nudge looks for frames, in ms. */
const FRAME_REACH_MS = 500;

/** Play and pause, the highlight's start to the frame, and its length. */
export default function Transport({ footage: { media, facts }, cut, preview, onChange }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const panel = usePanelStyle();
  const length = t("editor.seconds", { amount: cut.durationMs / 1000 });

  function nudge(direction) {
    preview.setPaused(true);
    const around = { fromMs: cut.startMs - FRAME_REACH_MS, toMs: cut.startMs + FRAME_REACH_MS };
    const step = (times) =>
      onChange((last) => ({ startMs: stepFrame(times, last.startMs, direction) }));
    diaryContext().video.frameTimes(media, around).then(step, notify.error);
  }

  return (
    <View style={styles.row}>
      <RoundButton
        icon={preview.isPaused ? "play" : "pause"}
        label={t(preview.isPaused ? "editor.play" : "editor.pause")}
        disabled={preview.hasFailed}
        onPress={() => preview.setPaused(!preview.isPaused)}
      />
      <View style={[styles.stepper, panel]}>
        <Touch label={t("editor.frameBack")} onPress={() => nudge(-1)} style={styles.nudge}>
          <Icon name="caret-back" size={16} />
        </Touch>
        <AppText variant="chip" style={styles.time}>
          {labels.position(cut.startMs)}
        </AppText>
        <Touch label={t("editor.frameOn")} onPress={() => nudge(1)} style={styles.nudge}>
          <Icon name="caret-forward" size={16} />
        </Touch>
      </View>
      <Chip
        icon="timer-outline"
        label={length}
        aria-label={t("editor.length", { length })}
        onPress={() => onChange((last) => ({ durationMs: nextLength(last, facts.durationMs) }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 6,
  },
  stepper: { flexDirection: "row", alignItems: "center", borderRadius: TARGET },
  nudge: { width: TARGET, height: TARGET, alignItems: "center", justifyContent: "center" },
  time: { fontVariant: ["tabular-nums"] },
});
