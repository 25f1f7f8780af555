import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ActionButton from "../../components/ActionButton.js";
import AppText from "../../components/AppText.js";
import IconSquare from "../../components/IconSquare.js";
import { daysOfMonth } from "../../diary/days.js";
import { useFirstWeekday, useLabels } from "../../hooks/useLocale.js";
import { TARGET } from "../../theme/scales.js";

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];

export default function MonthHeading({ monthKey, today, filledDays }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const firstWeekday = useFirstWeekday();
  const navigation = useNavigation();

  const month = labels.month(monthKey);
  const days = daysOfMonth(monthKey).filter((dayKey) => dayKey <= today || filledDays.has(dayKey));
  const filled = days.filter((dayKey) => filledDays.has(dayKey)).length;

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="section">
            {month}
          </AppText>
          {filled > 0 && (
            <AppText variant="caption" tone="hint">
              {t("calendar.monthCount", { filled, total: days.length })}
            </AppText>
          )}
        </View>
        {filled < days.length ? (
          <ActionButton
            kind="quiet"
            compact
            icon="sparkles"
            shrinksTo="sparkles"
            label={t("calendar.autofill")}
            aria-label={t("calendar.autofillMonth", { month })}
            onPress={() => navigation.navigate("Autofill", { monthKey })}
            style={styles.autofill}
          />
        ) : (
          <IconSquare name="checkmark" tone="success" size={28} round />
        )}
      </View>
      <View aria-hidden style={styles.weekdays}>
        {COLUMNS.map((column) => (
          <AppText
            key={column}
            variant="badge"
            tone="hint"
            center
            maxFontSizeMultiplier={1.4}
            style={styles.weekday}
          >
            {labels.weekdayLetter((firstWeekday + column) % 7)}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", marginHorizontal: 8, marginTop: 8 },
  titles: { flex: 1, minHeight: TARGET, justifyContent: "center" },
  autofill: { marginEnd: -10, maxWidth: "50%" },
  weekdays: { flexDirection: "row", paddingVertical: 4 },
  weekday: { flex: 1 },
});
