import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import ChipRow from "../../components/ChipRow.js";
import EmptyState from "../../components/EmptyState.js";
import Page from "../../components/Page.js";
import SectionHeading from "../../components/SectionHeading.js";
import { streaksOf, yearsOf } from "../../diary/stats.js";
import { useFilledDays } from "../../hooks/useFilledDays.js";
import { useLabels } from "../../hooks/useLocale.js";
import { useDiary } from "../../stores/diary.js";
import { useToday } from "../../stores/today.js";
import { GUTTER } from "../../theme/scales.js";
import FigureTray from "./FigureTray.js";
import MonthBars from "./MonthBars.js";
import YearRing from "./YearRing.js";

export default function StatsScreen() {
  const { t } = useTranslation();
  const labels = useLabels();
  const today = useToday();
  const journal = useDiary(({ journals, journalId }) =>
    journals.find(({ id }) => id === journalId),
  );
  const filledDays = useFilledDays(journal?.id);
  const [chosenYear, setChosenYear] = useState(null);

  const streaks = useMemo(() => streaksOf(filledDays, today), [filledDays, today]);
  const years = useMemo(() => yearsOf(filledDays, today), [filledDays, today]);
  const shown = years.find(({ year }) => year === chosenYear) ?? years[0];

  return (
    <Page title={t("stats.title")} subtitle={journal?.name}>
      <FigureTray {...streaks} totalDays={filledDays.size} />
      {filledDays.size === 0 ? (
        <EmptyState icon="stats-chart-outline" title={t("stats.empty")} />
      ) : (
        <>
          <SectionHeading title={t("stats.byYear")} />
          <View style={styles.edgeToEdge}>
            <ChipRow>
              {years.map((each) => (
                <YearRing
                  key={each.year}
                  {...each}
                  selected={each === shown}
                  onSelect={setChosenYear}
                />
              ))}
            </ChipRow>
          </View>
          <SectionHeading
            title={t("stats.byMonth")}
            trailing={
              <AppText variant="chip" tone="hint">
                {labels.year(shown.year)}
              </AppText>
            }
          />
          <MonthBars months={shown.months} />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -GUTTER },
});
