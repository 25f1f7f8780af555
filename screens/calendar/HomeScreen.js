import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import Chip from "../../components/Chip.js";
import Confetti from "../../components/Confetti.js";
import FloatingBar from "../../components/FloatingBar.js";
import JournalChips from "../../components/JournalChips.js";
import Page from "../../components/Page.js";
import RoundButton from "../../components/RoundButton.js";
import { monthKeyOf } from "../../diary/days.js";
import { useFilledDays } from "../../hooks/useFilledDays.js";
import { useLabels } from "../../hooks/useLocale.js";
import { useDiary } from "../../stores/diary.js";
import { useToday } from "../../stores/today.js";
import { GUTTER } from "../../theme/scales.js";
import MonthList from "./MonthList.js";
import StreakBadge from "./StreakBadge.js";
import YearSheet from "./YearSheet.js";

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const today = useToday();
  const journalId = useDiary((state) => state.journalId);
  const selectJournal = useDiary((state) => state.selectJournal);
  const filledDays = useFilledDays(journalId);
  const months = useRef(null);
  const [isChoosingYear, setChoosingYear] = useState(false);

  const menu = [
    ["sparkles", t("calendar.autofill"), "Autofill", { monthKey: monthKeyOf(today) }],
    ["albums-outline", t("calendar.import"), "AlbumImport"],
    ["film-outline", t("calendar.recap"), "RecapBuilder"],
    ["stats-chart-outline", t("calendar.stats"), "Stats"],
    ["person-circle-outline", t("calendar.account"), "Account"],
  ].map(([icon, label, ...route]) => ({
    icon,
    label,
    onPress: () => navigation.navigate(...route),
  }));

  function showMonth(monthKey) {
    setChoosingYear(false);
    months.current.show(monthKey);
  }

  return (
    <Page scroll={false}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="overline" tone="supporting" maxFontSizeMultiplier={1.4}>
            {labels.weekday(today)}
          </AppText>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
            {labels.shortDay(today)}
          </AppText>
        </View>
        <StreakBadge filledDays={filledDays} today={today} />
        <RoundButton
          icon="calendar-outline"
          label={t("calendar.years")}
          onPress={() => setChoosingYear(true)}
        />
      </View>
      <JournalChips value={journalId} onChange={selectJournal}>
        <Chip
          icon="library-outline"
          label={t("calendar.journals")}
          onPress={() => navigation.navigate("Journals")}
        />
      </JournalChips>
      <MonthList ref={months} journalId={journalId} today={today} />
      <FloatingBar actions={menu} />
      <Confetti />
      {isChoosingYear && (
        <YearSheet
          filledDays={filledDays}
          today={today}
          onChoose={showMonth}
          onClose={() => setChoosingYear(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 4,
  },
  titles: { flex: 1 },
});
