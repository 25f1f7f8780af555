import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../theme/scales.js";

export default function SheetFooter({ children }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  // As high as a button, so that the grid stays put when the progress bar gives way to one.
  footer: { minHeight: 76, justifyContent: "center", padding: GUTTER, paddingTop: 10, gap: 10 },
});
