import { Children } from "react";
import { StyleSheet, View } from "react-native";

/** Buttons side by side, which stack when their labels need the room. */
export default function ButtonRow({ children, style }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 10, alignSelf: "stretch" },
  share: { flexGrow: 1, minWidth: "30%", maxWidth: "100%" },
});
