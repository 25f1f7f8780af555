import { StyleSheet, View } from "react-native";
// The default export is always animated, which makes React warn in a browser.
import { ProgressCircle } from "react-native-progress/Circle";
import AppText from "../../components/AppText.js";
import Touch from "../../components/Touch.js";
import { useLabels } from "../../hooks/useLocale.js";
import { usePalette, usePanelStyle } from "../../hooks/usePalette.js";
import { withOpacity } from "../../theme/palettes.js";
import { radii } from "../../theme/scales.js";
import { clamp } from "../../utils/numbers.js";

/** Only an empty year reads 0%, and only a full one 100%. */
const shownRate = (rate) => (Number.isInteger(rate) ? rate : clamp(rate, 0.01, 0.99));

export default function YearRing({ year, fillRate, selected, onSelect }) {
  const { accent, brandText } = usePalette();
  const panel = usePanelStyle();
  const labels = useLabels();
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      onPress={() => onSelect(year)}
      style={[styles.card, panel, selected && { borderColor: brandText }]}
    >
      <AppText variant="strong" tone={selected ? "brand" : "text"} center>
        {labels.year(year)}
      </AppText>
      <View>
        <ProgressCircle
          animated={false}
          size={76}
          thickness={8}
          borderWidth={0}
          progress={fillRate}
          color={brandText}
          unfilledColor={withOpacity(accent, 0.2)}
        />
        <View style={[StyleSheet.absoluteFill, styles.centre]}>
          <AppText variant="chip" maxFontSizeMultiplier={1.4} center>
            {labels.percent(shownRate(fillRate))}
          </AppText>
        </View>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 8, padding: 12, borderRadius: radii.group },
  centre: { alignItems: "center", justifyContent: "center" },
});
