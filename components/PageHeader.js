import { StyleSheet, View } from "react-native";
import { GUTTER, TARGET } from "../theme/scales.js";
import AppText from "./AppText.js";
import BackButton from "./BackButton.js";

/** A centred title between the back button and an optional `trailing` one. */
export default function PageHeader({ title, subtitle, trailing }) {
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.titles}>
        <AppText role="heading" variant="header" center maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" tone="supporting" center maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
  trailing: { minWidth: TARGET },
});
