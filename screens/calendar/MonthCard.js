import { useNavigation } from "@react-navigation/native";
import { createContext, memo, use, useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";
import { useFilledDays } from "../../hooks/useFilledDays.js";
import { useFirstWeekday } from "../../hooks/useLocale.js";
import { usePageWidth } from "../../hooks/usePageWidth.js";
import { usePanelStyle } from "../../hooks/usePalette.js";
import { GUTTER, TARGET, radii } from "../../theme/scales.js";
import { clamp } from "../../utils/numbers.js";
import DayCell from "./DayCell.js";
import MonthHeading from "./MonthHeading.js";
import { MonthPictures } from "./MonthPictures.js";

const INNER_PADDING = 8;
const GRID_THEME = {
  calendarBackground: "transparent",
  weekVerticalMargin: 0,
  "stylesheet.calendar.main": { container: {}, dayContainer: { flex: 1 } },
};

/** The grid hands its days nothing but their date, so the rest reaches them this way. */
const MonthFacts = createContext(null);

function GridDay({ date: { dateString: dayKey } }) {
  const { filledDays, ...shared } = use(MonthFacts);
  return <DayCell dayKey={dayKey} isFilled={filledDays.has(dayKey)} {...shared} />;
}

const NoHeader = () => null;
const Grid = memo(Calendar);

export default function MonthCard({ journalId, monthKey, today }) {
  const navigation = useNavigation();
  const panel = usePanelStyle();
  const firstWeekday = useFirstWeekday();
  const filledDays = useFilledDays(journalId);

  // On a narrow phone the margins give way, so that each day stays a full target.
  const spare = (usePageWidth() - 7 * TARGET) / 2 - panel.borderWidth;
  const marginHorizontal = clamp(Math.floor(spare * 0.66), 0, GUTTER);
  const paddingHorizontal = clamp(spare - marginHorizontal, 0, INNER_PADDING);

  const onOpen = useCallback(
    (dayKey, isFilled) => navigation.navigate(isFilled ? "DayViewer" : "ClipPicker", { dayKey }),
    [navigation],
  );
  const facts = useMemo(() => ({ filledDays, today, onOpen }), [filledDays, today, onOpen]);

  return (
    <View style={[styles.card, panel, { marginHorizontal, paddingHorizontal }]}>
      <MonthHeading monthKey={monthKey} today={today} filledDays={filledDays} />
      <MonthFacts value={facts}>
        <MonthPictures journalId={journalId} monthKey={monthKey}>
          {/* Keyed, as a grid that changes month draws the old one first and announces the new in English. */}
          <Grid
            key={monthKey}
            current={`${monthKey}-15`}
            firstDay={firstWeekday}
            hideExtraDays
            customHeader={NoHeader}
            dayComponent={GridDay}
            theme={GRID_THEME}
          />
        </MonthPictures>
      </MonthFacts>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 6, paddingBottom: INNER_PADDING, borderRadius: radii.card },
});
