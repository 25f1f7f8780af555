import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import RoundButton from "../../components/RoundButton.js";
import { monthKeyOf, shiftMonth } from "../../diary/days.js";
import { useLabels } from "../../hooks/useLocale.js";
import { usePanelStyle } from "../../hooks/usePalette.js";
import { useToday } from "../../stores/today.js";
import { radii } from "../../theme/scales.js";

/** The month and its count of empty days, between buttons for the months beside it. */
export default function MonthStepper({ monthKey, emptyCount, onMonth }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const isLatest = monthKey >= monthKeyOf(useToday());
  return (
    <View style={[styles.stepper, usePanelStyle()]}>
      <RoundButton
        icon="chevron-back"
        label={t("autofill.earlier")}
        onPress={() => onMonth(shiftMonth(monthKey, -1))}
        style={styles.step}
      />
      <View accessible aria-live="polite" style={styles.titles}>
        <AppText variant="section" center>
          {labels.month(monthKey)}
        </AppText>
        <AppText variant="caption" tone="supporting" center>
          {t("autofill.emptyDays", { count: emptyCount })}
        </AppText>
      </View>
      <RoundButton
        icon="chevron-forward"
        label={t("autofill.later")}
        disabled={isLatest}
        onPress={() => onMonth(shiftMonth(monthKey, 1))}
        style={styles.step}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", padding: 4, borderRadius: radii.group },
  titles: { flex: 1 },
  step: { borderWidth: 0 },
});
