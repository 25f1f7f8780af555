import { StyleSheet } from "react-native";
import AppText from "./AppText.js";

/** The small capitals over a group of settings. */
export default function GroupLabel({ title }) {
  return (
    <AppText role="heading" aria-level={2} variant="overline" tone="hint" style={styles.label}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 10, marginBottom: -2, marginHorizontal: 4 },
});
