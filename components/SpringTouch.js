import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import Touch from "./Touch.js";

const SPRING = { mass: 0.5, damping: 12, stiffness: 220 };

/** A Touch for pictures and cards, which spring inwards under the finger. */
export default function SpringTouch({ style, children, ...props }) {
  const scale = useSharedValue(1);
  const sprung = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Touch
      {...props}
      onPressIn={() => scale.set(withSpring(0.95, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
    >
      <Animated.View style={[style, sprung]}>{children}</Animated.View>
    </Touch>
  );
}
