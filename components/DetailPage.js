import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePageWidth } from "../hooks/usePageWidth.js";
import { usePalette } from "../hooks/usePalette.js";
import { signals } from "../theme/palettes.js";
import { GUTTER, radii } from "../theme/scales.js";
import { clamp } from "../utils/numbers.js";
import AppText from "./AppText.js";
import BackButton from "./BackButton.js";

/**
 * `media` on a black stage (of width ÷ height `aspect`) under a frosted back button and any
 * `controls`; then the title block, with an optional `trailing` view, and the content.
 */
export default function DetailPage({
  media,
  aspect,
  controls,
  overline,
  title,
  trailing,
  children,
}) {
  const { page } = usePalette();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const stageHeight = clamp(usePageWidth() / aspect, height * 0.34, height * 0.54);
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {useIsFocused() && <StatusBar style="light" />}
      <ScrollView
        style={{ backgroundColor: page }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={[styles.stage, { height: stageHeight }]}>
          {media}
          <View style={styles.controls}>
            <BackButton frosted />
            {controls}
          </View>
        </View>
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <AppText variant="overline" tone="brand">
                {overline}
              </AppText>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            </View>
            {trailing}
          </View>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: signals.black },
  stage: {
    backgroundColor: signals.black,
    overflow: "hidden",
    borderBottomStartRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
  },
  controls: {
    position: "absolute",
    top: 10,
    start: GUTTER,
    end: GUTTER,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  content: { padding: GUTTER, gap: 12 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
