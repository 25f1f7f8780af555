import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import Sheet from "../../components/Sheet.js";
import Touch from "../../components/Touch.js";
import { monthKeyOf } from "../../diary/days.js";
import { useLabels } from "../../hooks/useLocale.js";
import { usePanelStyle } from "../../hooks/usePalette.js";
import { radii } from "../../theme/scales.js";

/** Offered even while they are empty, for filling in the past. */
const LEAST_YEARS = 30;

const yearOf = (dayKey) => Number(dayKey.slice(0, 4));

/** Newest first, each with its count of days and the month to open: its last that has any. */
function listYears(filledDays, today) {
  const filled = new Map();
  for (const dayKey of filledDays) {
    const year = yearOf(dayKey);
    filled.set(year, { count: (filled.get(year)?.count ?? 0) + 1, lastDay: dayKey });
  }
  const thisYear = yearOf(today);
  const length = Math.max(LEAST_YEARS, thisYear - Math.min(...filled.keys()) + 1);
  return Array.from({ length }, (_, index) => {
    const year = thisYear - index;
    const { count = 0, lastDay = `${year}-12-31` } = filled.get(year) ?? {};
    return { year, count, monthKey: monthKeyOf(index === 0 ? today : lastDay) };
  });
}

export default function YearSheet({ filledDays, today, onChoose, onClose }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const panel = usePanelStyle();
  return (
    <Sheet title={t("calendar.years")} onClose={onClose}>
      <View style={styles.grid}>
        {listYears(filledDays, today).map(({ year, count, monthKey }) => (
          <Touch key={year} onPress={() => onChoose(monthKey)} style={[styles.year, panel]}>
            <AppText variant="section" tone={count > 0 ? "text" : "hint"} center>
              {labels.year(year)}
            </AppText>
            {count > 0 && (
              <AppText variant="caption" tone="brand" center>
                {t("common.days", { count })}
              </AppText>
            )}
          </Touch>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  year: {
    flexGrow: 1,
    minWidth: "30%",
    maxWidth: "100%",
    minHeight: 60,
    justifyContent: "center",
    padding: 8,
    borderRadius: radii.tile,
  },
});
