import { StyleSheet, View } from "react-native";
import { usePalette } from "../hooks/usePalette.js";
import AppText from "./AppText.js";

/** A title behind a brand tick, with an optional `trailing` badge or link. */
export default function SectionHeading({ title, trailing }) {
  const { brandText } = usePalette();
  return (
    <View style={styles.heading}>
      <View style={[styles.tick, { backgroundColor: brandText }]} />
      <AppText role="heading" aria-level={2} variant="section" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 10, marginTop: 10 },
  tick: { width: 3, height: 18, borderRadius: 2 },
  title: { flex: 1 },
});
