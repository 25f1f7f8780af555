import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import IconSquare from "../../components/IconSquare.js";
import { useLabels } from "../../hooks/useLocale.js";
import { usePalette } from "../../hooks/usePalette.js";
import { withOpacity } from "../../theme/palettes.js";
import { radii } from "../../theme/scales.js";

const SHEEN = [0.3, 0, 0.3];

function Figure({ value, label, large, children }) {
  const labels = useLabels();
  const { panel } = usePalette();
  return (
    <View accessible style={[styles.tile, { backgroundColor: panel }]}>
      {children}
      <AppText variant={large ? "title" : "figure"} center>
        {labels.number(value)}
      </AppText>
      <AppText variant="caption" tone="hint" center style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export default function FigureTray({ currentStreak, longestStreak, totalDays }) {
  const { t } = useTranslation();
  const { accent, outline } = usePalette();
  return (
    <LinearGradient
      colors={SHEEN.map((opacity) => withOpacity(accent, opacity))}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.tray, { backgroundColor: outline }]}
    >
      <View style={styles.column}>
        <Figure large value={currentStreak} label={t("stats.currentStreak")}>
          <IconSquare name="flame" size={44} tone={currentStreak > 0 ? "warning" : "hint"} round />
        </Figure>
      </View>
      <View style={styles.column}>
        <Figure value={longestStreak} label={t("stats.longestStreak")} />
        <Figure value={totalDays} label={t("stats.totalDays")} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: "row", gap: 5, padding: 7, borderRadius: radii.group },
  column: { flex: 1, gap: 5 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 14,
    borderRadius: radii.field,
  },
  label: { alignSelf: "stretch" },
});
