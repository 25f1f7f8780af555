import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { useIsRtl } from "../hooks/useLocale.js";
import { usePalette } from "../hooks/usePalette.js";
import { signals } from "../theme/palettes.js";
import Icon from "./Icon.js";
import Row from "./Row.js";

const SPRING = { mass: 0.5, damping: 12, stiffness: 150 };
const TRAVEL = 20;

/** A row that is one switch from end to end. */
export default function SwitchRow({ value, onChange, ...row }) {
  const { brand, well, hintText } = usePalette();
  const travel = useIsRtl() ? -TRAVEL : TRAVEL;
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? travel : 0, SPRING) }],
  }));
  const track = { backgroundColor: value ? brand : well, borderColor: value ? brand : hintText };
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track]}>
          <Animated.View style={[styles.knob, value && styles.on, slid]}>
            <Icon
              name={value ? "checkmark" : "ellipse"}
              size={18}
              color={value ? brand : hintText}
            />
          </Animated.View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 32 + TRAVEL, height: 32, borderRadius: 16, borderWidth: 2 },
  knob: { width: 28, height: 28, borderRadius: 14, alignItems: "center", justifyContent: "center" },
  on: { backgroundColor: signals.white },
});
