import { StyleSheet, useWindowDimensions, View } from "react-native";
import { shiftDay } from "../diary/days.js";
import { useLabels } from "../hooks/useLocale.js";
import { usePageWidth } from "../hooks/usePageWidth.js";
import { useToday } from "../stores/today.js";
import { scenes } from "../theme/scenes.js";
import DayFanCard from "./DayFanCard.js";

/** The last five days as a fan of pictures, sized to leave room below on a small phone. */
export default function DayFan() {
  const labels = useLabels();
  const today = useToday();
  const width = Math.round(Math.min(usePageWidth() * 0.28, useWindowDimensions().height * 0.135));

  return (
    <View aria-hidden style={[styles.fan, { height: width * 1.65 }]}>
      {scenes.map((scene, index) => (
        <DayFanCard
          key={scene.name}
          scene={scene}
          label={labels.dayOfMonth(shiftDay(today, index - 4))}
          place={index - 2}
          width={width}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: "center" },
});
