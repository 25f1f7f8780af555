import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import { useLabels } from "../../hooks/useLocale.js";
import { usePalette, usePanelStyle } from "../../hooks/usePalette.js";
import { withOpacity } from "../../theme/palettes.js";
import { radii } from "../../theme/scales.js";

const DAY_HEIGHT = 5;

/** A year's filled days by month. It scrolls sideways where the months' names need the room. */
export default function MonthBars({ months }) {
  const { t } = useTranslation();
  const { accent, brandText } = usePalette();
  const panel = usePanelStyle();
  const labels = useLabels();
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={[styles.panel, panel]}
      contentContainerStyle={styles.chart}
    >
      {months.map(({ monthKey, filled }) => (
        <View
          key={monthKey}
          accessible
          role="img"
          aria-label={t("stats.month", { month: labels.month(monthKey), count: filled })}
          style={styles.month}
        >
          <AppText variant="badge" tone={filled > 0 ? "text" : "hint"} center>
            {labels.number(filled)}
          </AppText>
          <View style={[styles.track, { backgroundColor: withOpacity(accent, 0.14) }]}>
            <View
              style={[styles.bar, { height: filled * DAY_HEIGHT, backgroundColor: brandText }]}
            />
          </View>
          <AppText variant="badge" tone="hint" center style={styles.name}>
            {labels.shortMonth(monthKey)}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, borderRadius: radii.group },
  chart: { flexGrow: 1, paddingHorizontal: 4, paddingVertical: 14 },
  month: { flexGrow: 1, alignItems: "center", gap: 6, minWidth: 22, paddingHorizontal: 2 },
  track: { width: 14, height: 31 * DAY_HEIGHT, justifyContent: "flex-end", borderRadius: 4 },
  bar: { borderRadius: 4 },
  name: { fontWeight: "500" },
});
