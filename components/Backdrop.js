import { KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import Direction from "./Direction.js";
import Frost from "./Frost.js";

/** The frosted ground of a dialog or sheet. A tap on it closes them. */
export default function Backdrop({ onClose, style, children }) {
  return (
    <Direction collapsable={false} style={styles.fill} onAccessibilityEscape={onClose}>
      <Animated.View entering={FadeIn.duration(280)} style={StyleSheet.absoluteFill}>
        <Frost intensity={30} />
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.front, style]}>
        {children}
      </KeyboardAvoidingView>
    </Direction>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  front: { alignItems: "center", pointerEvents: "box-none" },
});
