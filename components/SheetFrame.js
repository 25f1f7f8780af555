import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../hooks/usePalette.js";
import { GUTTER, radii, WIDEST_PAGE } from "../theme/scales.js";
import AppText from "./AppText.js";
import Backdrop from "./Backdrop.js";
import RoundButton from "./RoundButton.js";

const SPRING = { mass: 0.9, damping: 22, stiffness: 180, overshootClamping: true };
const RISE = 420;

/** The options of a route whose screen is a SheetFrame. */
export const SHEET_ROUTE = {
  presentation: "containedTransparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
};

/** A sheet that springs up over a backdrop. `tall` fixes its height, for a list inside. */
export default function SheetFrame({ title, subtitle, tall, footer, onClose, children }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  const risen = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withSpring(0, SPRING)), [drop]);

  const ground = { backgroundColor: palette.page, paddingBottom: insets.bottom };
  return (
    <Backdrop onClose={onClose} style={[styles.bottom, { paddingTop: insets.top + GUTTER }]}>
      <Animated.View style={[styles.sheet, tall && styles.tall, ground, risen]}>
        {tall && <View style={[styles.rim, { backgroundColor: palette.accent }]} />}
        <View style={[styles.handle, { backgroundColor: palette.outline }]} />
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="header" maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="caption" tone="hint" maxFontSizeMultiplier={1.4}>
                {subtitle}
              </AppText>
            )}
          </View>
          <RoundButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: "flex-end", overflow: "hidden" },
  sheet: {
    width: "100%",
    maxWidth: WIDEST_PAGE,
    flexShrink: 1,
    overflow: "hidden",
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
  },
  tall: { height: 760, borderTopStartRadius: radii.tallSheet, borderTopEndRadius: radii.tallSheet },
  rim: { position: "absolute", top: 0, start: "15%", width: "70%", height: 1.5 },
  handle: { width: 36, height: 4, borderRadius: 2, marginTop: 10, alignSelf: "center" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  titles: { flex: 1, gap: 2 },
  footer: { padding: GUTTER, paddingTop: 10, gap: 10 },
});
