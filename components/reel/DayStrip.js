import { memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { shownMoment } from "../../diary/review.js";
import { useIsRtl, useLabels } from "../../hooks/useLocale.js";
import { usePageWidth } from "../../hooks/usePageWidth.js";
import { usePalette } from "../../hooks/usePalette.js";
import { GUTTER, radii } from "../../theme/scales.js";
import AppText from "../AppText.js";
import Direction from "../Direction.js";
import Icon from "../Icon.js";
import { EMPTY_DAY_ICONS } from "../review/emptyDayIcons.js";
import Touch from "../Touch.js";
import MomentStill from "./MomentStill.js";

const CELL = 52;

/** After the user moves the strip, it stops following the reel for this many ms. */
const LEAVE_ALONE_MS = 3000;

const DayCell = memo(function DayCell({ day, current, onPress }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const palette = usePalette();
  const moment = shownMoment(day);
  const date = labels.shortDay(day.dayKey);
  const reason = day.emptyReason ? `emptyDay.${day.emptyReason}` : "common.loading";
  const state = t(moment ? "reel.leftOut" : reason);
  return (
    <Touch
      label={day.ticked ? date : t("review.dayState", { date, state })}
      aria-current={current}
      disabled={!moment}
      onPress={() => onPress(day.dayKey)}
      style={styles.cell}
    >
      <View style={[styles.ring, current && { borderColor: palette.brandText }]}>
        <View style={[styles.picture, { backgroundColor: palette[moment ? "panel" : "outline"] }]}>
          {moment && (
            <View style={[StyleSheet.absoluteFill, !day.ticked && styles.dropped]}>
              <MomentStill moment={moment} />
            </View>
          )}
          {!day.ticked && (moment || day.emptyReason) && (
            <Icon name={moment ? "eye-off" : EMPTY_DAY_ICONS[day.emptyReason]} size={16} />
          )}
        </View>
      </View>
      <AppText
        variant="badge"
        tone={current ? "brand" : "supporting"}
        center
        maxFontSizeMultiplier={1.4}
      >
        {labels.dayOfMonth(day.dayKey)}
      </AppText>
    </Touch>
  );
});

/** Every day of a review in a row, filling in as the scan goes. It follows the day on screen. */
export default function DayStrip({ review, reel }) {
  const scroller = useRef(null);
  const touchedAt = useRef(-Infinity);
  const width = usePageWidth();
  const animated = !useReducedMotion();
  // Scroll offsets mean three different things in right-to-left layouts, so the days turn instead.
  const days = useIsRtl() ? [...review].reverse() : review;
  const index = days.indexOf(reel.day ?? review[0]);

  useEffect(() => {
    if (index < 0 || performance.now() - touchedAt.current < LEAVE_ALONE_MS) return;
    const x = Math.max(0, GUTTER + (index + 0.5) * CELL - width / 2);
    scroller.current.scrollTo({ x, animated });
  }, [index, width, animated]);

  const noteTouch = () => {
    touchedAt.current = performance.now();
  };
  return (
    <Direction ltr>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        onTouchMove={noteTouch}
        onScrollEndDrag={noteTouch}
        contentContainerStyle={styles.strip}
      >
        {days.map((day) => (
          <DayCell key={day.dayKey} day={day} current={day === reel.day} onPress={reel.visit} />
        ))}
      </ScrollView>
    </Direction>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: GUTTER - 4 },
  cell: { width: CELL, gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: radii.tile },
  picture: {
    height: 56,
    borderRadius: radii.field,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
  dropped: { opacity: 0.25 },
});
