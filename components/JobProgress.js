import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLabels } from "../hooks/useLocale.js";
import { useStayAwake } from "../hooks/useStayAwake.js";
import ActionButton from "./ActionButton.js";
import AppText from "./AppText.js";
import ProgressBar from "./ProgressBar.js";

/** An estimate from less than this much work would only jump about. */
const SETTLE_MS = 2000;

function useSecondsLeft(progress) {
  const start = useRef(null);
  const [seconds, setSeconds] = useState(null);
  useEffect(() => {
    const now = performance.now();
    if (!start.current || progress <= start.current.progress) start.current = { now, progress };
    const spentMs = now - start.current.now;
    const leftMs = (spentMs * (1 - progress)) / (progress - start.current.progress);
    setSeconds(spentMs < SETTLE_MS ? null : Math.ceil(leftMs / 1000));
  }, [progress]);
  return seconds;
}

/** A long job: its `label`, bar, time left and Cancel. The screen stays awake while it shows. */
export default function JobProgress({ label, progress, onCancel }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const seconds = useSecondsLeft(progress || 0);
  useStayAwake();

  let status = labels.percent(progress || 0);
  if (seconds >= 60) status = t("common.minutesLeft", { amount: Math.round(seconds / 60) });
  else if (seconds > 0) status = t("common.secondsLeft", { amount: seconds });
  return (
    <View style={styles.job}>
      <View style={styles.meter}>
        <View style={styles.texts}>
          <AppText variant="chip" maxFontSizeMultiplier={1.5} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="caption" tone="hint" maxFontSizeMultiplier={1.5}>
            {status}
          </AppText>
        </View>
        <ProgressBar label={label} progress={progress} />
      </View>
      {onCancel && (
        <ActionButton
          kind="secondary"
          compact
          shrinksTo="close"
          label={t("common.cancel")}
          onPress={onCancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  job: { flexDirection: "row", alignItems: "center", gap: 12 },
  meter: { flex: 1, gap: 8 },
  texts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
  label: { flexShrink: 1 },
});
