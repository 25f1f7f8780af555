import { useCallback, useImperativeHandle, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AccessNotice from "../../components/AccessNotice.js";
import ActionButton from "../../components/ActionButton.js";
import { BAR_ROOM } from "../../components/FloatingBar.js";
import LongList from "../../components/LongList.js";
import { monthKeyOf, shiftMonth } from "../../diary/days.js";
import { useAccess } from "../../stores/access.js";
import { GUTTER, TARGET } from "../../theme/scales.js";
import MonthCard from "./MonthCard.js";

/** The list grows by a century at a time. Only the months in sight are drawn or read. */
const MONTHS_AT_ONCE = 1200;
/** In points: about two months. Past it, a button leads back to today. */
const FAR_FROM_TODAY = 800;

function monthNumber(monthKey) {
  const [year, month] = monthKey.split("-").map(Number);
  return year * 12 + month;
}

/** This month, then each before it without end. Its ref has `show(monthKey)`. */
export default function MonthList({ journalId, today, ref }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isDenied = useAccess((state) => state.access === "denied");
  const list = useRef(null);
  const [count, setCount] = useState(MONTHS_AT_ONCE);
  const [isFar, setFar] = useState(false);
  const thisMonth = monthKeyOf(today);
  const monthsAgo = useMemo(() => Array.from({ length: count }, (_, index) => index), [count]);
  const bottom = BAR_ROOM + insets.bottom;

  function show(monthKey) {
    const index = monthNumber(thisMonth) - monthNumber(monthKey);
    if (index > 0) list.current.scrollToIndex({ index, animated: false });
    else list.current.scrollToOffset({ offset: 0, animated: false });
  }
  useImperativeHandle(ref, () => ({ show }));

  const renderMonth = useCallback(
    ({ item }) => (
      <MonthCard journalId={journalId} monthKey={shiftMonth(thisMonth, -item)} today={today} />
    ),
    [journalId, thisMonth, today],
  );

  return (
    <View style={styles.fill}>
      <LongList
        ref={list}
        data={monthsAgo}
        renderItem={renderMonth}
        keyExtractor={String}
        // A spare month would stay mounted, and be drawn again at each change.
        maxItemsInRecyclePool={0}
        ListHeaderComponent={isDenied ? <AccessNotice style={styles.notice} /> : null}
        onEndReached={() => setCount(count + MONTHS_AT_ONCE)}
        onScroll={({ nativeEvent }) => setFar(nativeEvent.contentOffset.y > FAR_FROM_TODAY)}
        showsVerticalScrollIndicator={false}
      />
      {isFar && (
        <ActionButton
          compact
          icon="arrow-up"
          label={t("calendar.today")}
          onPress={() => show(thisMonth)}
          style={[styles.today, { bottom }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, marginTop: 2 },
  notice: { marginHorizontal: GUTTER, marginVertical: 6 },
  today: { position: "absolute", end: GUTTER, paddingHorizontal: 16, borderRadius: TARGET / 2 },
});
