import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import Icon from "../../components/Icon.js";
import Touch from "../../components/Touch.js";
import { useLabels } from "../../hooks/useLocale.js";
import { usePalette } from "../../hooks/usePalette.js";
import { signals, withOpacity } from "../../theme/palettes.js";
import { radii } from "../../theme/scales.js";
import { DayPicture } from "./MonthPictures.js";

const SHADE = withOpacity(signals.black, 0.6);

function DayNumber({ dayKey, tone, ground }) {
  const labels = useLabels();
  return (
    <AppText
      variant="badge"
      tone={tone}
      center
      maxFontSizeMultiplier={1.4}
      style={[styles.number, { backgroundColor: ground }]}
    >
      {labels.dayOfMonth(dayKey)}
    </AppText>
  );
}

function DayCell({ dayKey, today, isFilled, onOpen }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isToday = dayKey === today;

  // After a flight west a saved day can lie ahead. It stays open.
  if (dayKey > today && !isFilled) {
    return (
      <View aria-hidden style={styles.toCome}>
        <DayNumber dayKey={dayKey} tone="hint" />
      </View>
    );
  }

  const tone = isToday ? "white" : "hint";
  return (
    <Touch
      label={t(isFilled ? "calendar.filledDay" : "calendar.emptyDay", { dayKey })}
      aria-current={isToday ? "date" : undefined}
      testID={`day-${dayKey}`}
      onPress={() => onOpen(dayKey, isFilled)}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          { backgroundColor: isToday && !isFilled ? palette.brand : palette.page },
        ]}
      >
        {isFilled ? (
          <>
            <DayPicture dayKey={dayKey} />
            {isToday && <View style={[styles.ring, { borderColor: palette.brand }]} />}
            <DayNumber dayKey={dayKey} tone="white" ground={isToday ? palette.brand : SHADE} />
          </>
        ) : (
          <>
            <DayNumber dayKey={dayKey} tone={tone} />
            <Icon name="add" size={18} tone={tone} style={styles.plus} />
          </>
        )}
      </View>
    </Touch>
  );
}

export default memo(DayCell);

const styles = StyleSheet.create({
  cell: { aspectRatio: 1 / 1.24, padding: 2 },
  toCome: { padding: 2, paddingBottom: 10 },
  tile: { flex: 1, borderRadius: radii.field, overflow: "hidden" },
  ring: { position: "absolute", inset: 0, borderRadius: radii.field, borderWidth: 2 },
  number: {
    position: "relative",
    alignSelf: "flex-start",
    minWidth: 20,
    paddingHorizontal: 5,
    paddingTop: 4,
    paddingBottom: 2,
    borderBottomEndRadius: 8,
  },
  plus: { position: "absolute", top: "42%", alignSelf: "center" },
});
