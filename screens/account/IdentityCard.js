import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import IconSquare from "../../components/IconSquare.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { usePanelStyle } from "../../hooks/usePalette.js";
import { radii } from "../../theme/scales.js";

/** A name and one fact about it, beside a large icon: the user, or the app. */
export default function IdentityCard({ icon, name, fact }) {
  const panel = usePanelStyle();
  return (
    <View style={[styles.card, panel]}>
      {!useIsCramped() && <IconSquare name={icon} size={48} />}
      <View style={styles.texts}>
        <AppText variant="strong" selectable>
          {name}
        </AppText>
        <AppText variant="caption" tone="hint">
          {fact}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 16,
    borderRadius: radii.group,
  },
  texts: { flex: 1, gap: 2 },
});
