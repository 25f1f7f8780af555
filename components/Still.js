import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import Icon from "./Icon.js";

/** Fills its parent with a picture. With `missing`, a film icon says that there will be none. */
export default function Still({ uri, missing, fit = "cover", blurRadius }) {
  return (
    <View aria-hidden style={styles.layer}>
      {uri && (
        <Image
          source={{ uri }}
          // A list reuses its views, which would show the last picture until the next has loaded.
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit={fit}
          blurRadius={blurRadius}
          // The disk cache would keep a second copy, which outlives a deleted day.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {missing && !blurRadius && <Icon name="film-outline" tone="hint" />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
