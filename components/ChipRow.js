import { ScrollView, StyleSheet, View } from "react-native";
import { GUTTER } from "../theme/scales.js";

/** Chips in a row that scrolls from edge to edge, or with `wrap`, in as many rows as they need. */
export default function ChipRow({ wrap, children }) {
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: GUTTER, gap: 8 },
});
