import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { signals } from "../theme/palettes.js";
import { GUTTER } from "../theme/scales.js";
import AppText from "./AppText.js";
import TopLayer from "./TopLayer";

function Banner({ type, text1, isVisible }) {
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  // iOS stacks top layers in the order they mount, so this one mounts with its toast.
  return (
    <TopLayer>
      <View
        role="alert"
        style={[styles.banner, { backgroundColor: signals[type], paddingTop: insets.top + 14 }]}
      >
        <AppText variant="strong" center style={{ color: signals.black }}>
          {text1}
        </AppText>
      </View>
    </TopLayer>
  );
}

const banner = (props) => <Banner {...props} />;
const KINDS = { success: banner, warning: banner, danger: banner };

/** Shows what `notify` says. The banner covers the header, so touches pass through it. */
export default function ToastHost() {
  return (
    <View style={styles.layer}>
      <Toast config={KINDS} topOffset={0} visibilityTime={4000} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  banner: { alignSelf: "stretch", padding: GUTTER, paddingBottom: 14, pointerEvents: "none" },
});
