import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../hooks/usePalette.js";
import { notify } from "../stores/feedback.js";
import { chooseTheme, usePreferences } from "../stores/preferences.js";
import { palettes } from "../theme/palettes.js";
import { GUTTER, radii } from "../theme/scales.js";
import AppText from "./AppText.js";
import ChipRow from "./ChipRow.js";
import Icon from "./Icon.js";
import SpringTouch from "./SpringTouch.js";

const FILLED_CELLS = [true, true, false, true, false, true, true, true, true, false, true, false];

/** A row of miniature calendars, one for each theme. It reaches past a page's gutters. */
export default function ThemeChooser() {
  const { t } = useTranslation();
  const { brandText, outline } = usePalette();
  const current = usePreferences((state) => state.theme);
  return (
    <View role="radiogroup" aria-label={t("theme.title")} style={styles.bleed}>
      <ChipRow>
        {Object.entries(palettes).map(([name, palette]) => (
          <SpringTouch
            key={name}
            role="radio"
            aria-checked={name === current}
            label={t(`theme.${name}`)}
            onPress={() => chooseTheme(name).catch(notify.error)}
            style={[
              styles.miniature,
              {
                backgroundColor: palette.page,
                borderColor: name === current ? brandText : outline,
              },
            ]}
          >
            <View style={styles.top}>
              <View style={[styles.title, { backgroundColor: palette.text }]} />
              {name === current && <Icon name="checkmark-circle" color={palette.brandText} />}
            </View>
            <View style={[styles.month, { backgroundColor: palette.panel }]}>
              {FILLED_CELLS.map((isFilled, index) => (
                <View
                  key={index}
                  style={[
                    styles.cell,
                    { backgroundColor: isFilled ? palette.accent : palette.outline },
                  ]}
                />
              ))}
            </View>
            <AppText variant="chip" center style={{ color: palette.text }}>
              {t(`theme.${name}`)}
            </AppText>
          </SpringTouch>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -GUTTER },
  miniature: { padding: 8, gap: 8, borderRadius: radii.tile, borderWidth: 2.5 },
  top: { height: 20, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  title: { width: 36, height: 5, borderRadius: 3 },
  month: {
    width: 80,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 6,
    gap: 4,
    borderRadius: 8,
  },
  cell: { width: 14, height: 16, borderRadius: 4 },
});
