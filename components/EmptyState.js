import { StyleSheet, View } from "react-native";
import { useIsCramped } from "../hooks/useIsCramped.js";
import AppText from "./AppText.js";
import IconSquare from "./IconSquare.js";

/** Nothing to show, and what to do next. `art` replaces the icon. Its children are the buttons. */
export default function EmptyState({ icon, tone, art, title, hint, children }) {
  return (
    <View style={[styles.empty, useIsCramped() && styles.wide]}>
      {art || <IconSquare name={icon} size={72} tone={tone} round />}
      <AppText variant="section" center>
        {title}
      </AppText>
      {hint && (
        <AppText tone="hint" center>
          {hint}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 24, gap: 10 },
  wide: { paddingHorizontal: 4 },
  actions: { alignSelf: "stretch", gap: 10, marginTop: 8 },
});
