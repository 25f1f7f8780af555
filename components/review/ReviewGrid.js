import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shownMoment } from "../../diary/review.js";
import { useLabels } from "../../hooks/useLocale.js";
import { usePageWidth } from "../../hooks/usePageWidth.js";
import { useTextScale } from "../../hooks/useTextScale";
import { adjustMoment } from "../../stores/adjustMoment.js";
import { GUTTER, radii, TARGET } from "../../theme/scales.js";
import LongList from "../LongList.js";
import PulseBlock from "../PulseBlock.js";
import ReviewTile from "./ReviewTile.js";
import { usePlayingTiles } from "./usePlayingTiles.js";

/** Phones have few decoders, and a scan needs most of them. */
const PLAYERS = 3;
const PLAYERS_DURING_SCAN = 1;

const GAP = 8;
const TILE_SHAPE = 1.3;
const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 150 };

const keyOf = (day) => day.dayKey;
const typeOf = (day) => (day.moments.length > 0 ? "tile" : "awaited");

/** The days that offer a moment, then stand-ins for the first `awaited` that are being scanned. */
function daysToShow(review, awaited) {
  const waiting = review.filter((day) => day.pending && typeOf(day) === "awaited");
  return [...review.filter((day) => typeOf(day) === "tile"), ...waiting.slice(0, awaited)];
}

/**
 * A review as a scrolling grid. `captionOf(moment, day)` stands in for the chooser's reason,
 * `extraAction` (`{ icon, label, onPress(day) }`) adds a button to each tile, `withinMonth`
 * leaves the year out of the dates, and `paused` frees every player.
 */
export default function ReviewGrid({
  review,
  onToggle,
  onSwap,
  onAdjust,
  scanning,
  paused,
  withinMonth,
  captionOf,
  extraAction,
  header,
  footer,
  bottomInset = 0,
}) {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useNavigation();
  const resting = !useIsFocused() || paused;
  const [visibleIndexes, setVisibleIndexes] = useState([]);

  const room = usePageWidth() - 2 * GUTTER + GAP;
  const textScale = useTextScale();
  const leastWidth = Math.max(TARGET * (extraAction ? 3 : 2) + 2, 2 * TARGET * textScale);
  const columns = room / 3 - GAP >= leastWidth ? 3 : 2;
  const height = Math.round((room / columns - GAP) * TILE_SHAPE);

  const days = useMemo(
    () => daysToShow(review, scanning ? columns : 0),
    [review, scanning, columns],
  );
  const visible = visibleIndexes
    .map((index) => days[index])
    .filter(shownMoment)
    .map(keyOf);
  const players = scanning ? PLAYERS_DURING_SCAN : PLAYERS;
  const { playing, spotlight } = usePlayingTiles(visible, resting ? 0 : players);

  const dateOf = withinMonth ? labels.shortDay : labels.mediumDay;
  const reasonOf = (moment, day) =>
    t(day.emptyReason && !day.ticked ? `emptyDay.${day.emptyReason}` : `reasons.${moment.reason}`);

  const extra = extraAction?.onPress;
  const actions = useMemo(
    () => ({
      extra,
      play: ({ dayKey }) => spotlight(dayKey),
      toggle: ({ dayKey }) => onToggle(dayKey),
      swap({ dayKey }) {
        onSwap(dayKey);
        spotlight(dayKey);
      },
      async adjust(day) {
        const moment = await adjustMoment(navigation, shownMoment(day));
        if (moment) onAdjust(day.dayKey, { ...moment, reason: "adjusted" });
        spotlight(day.dayKey);
      },
    }),
    [extra, navigation, onAdjust, onSwap, onToggle, spotlight],
  );

  const noteVisible = useCallback(({ viewableItems }) => {
    setVisibleIndexes(viewableItems.map(({ index }) => index).sort((a, b) => a - b));
  }, []);

  const renderDay = ({ item: day }) =>
    typeOf(day) === "awaited" ? (
      <PulseBlock style={[styles.awaited, { height: height + TARGET + 2 }]} />
    ) : (
      <ReviewTile
        day={day}
        date={dateOf(day.dayKey)}
        caption={(captionOf ?? reasonOf)(shownMoment(day), day)}
        height={height}
        playing={playing.includes(day.dayKey)}
        actions={actions}
        extraIcon={extraAction?.icon}
        extraLabel={extraAction?.label}
      />
    );

  return (
    <LongList
      data={days}
      numColumns={columns}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderDay}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={noteVisible}
      ListHeaderComponent={header && <View style={styles.margins}>{header}</View>}
      ListFooterComponent={footer && <View style={styles.margins}>{footer}</View>}
      contentContainerStyle={{
        paddingHorizontal: GUTTER - GAP / 2,
        paddingBottom: bottomInset + GAP,
      }}
    />
  );
}

const styles = StyleSheet.create({
  awaited: { margin: GAP / 2, borderRadius: radii.tile },
  margins: { padding: GAP / 2, gap: 10 },
});
