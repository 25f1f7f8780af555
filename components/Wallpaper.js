import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { signals } from "../theme/palettes.js";
import Icon from "./Icon.js";

const GLYPHS = "videocam sunny heart leaf film cafe airplane paw balloon moon bicycle".split(" ");
const INKS = [signals.info, signals.warning, signals.success, signals.gold, signals.danger];
const COLUMNS = 4;
const ROWS = 7;

/** From 0 to 1, scattered but the same on every start. */
const scatter = (index, stride) => ((index * stride) % 17) / 17;

/** Faint everyday glyphs behind a page. */
export default memo(function Wallpaper() {
  return (
    <View style={styles.paper}>
      {Array.from({ length: COLUMNS * ROWS }, (_, index) => (
        <Icon
          key={index}
          name={GLYPHS[index % GLYPHS.length]}
          color={INKS[(index * 3) % INKS.length]}
          size={25 + 15 * scatter(index, 5)}
          style={{
            position: "absolute",
            start: `${(((index % COLUMNS) + 0.7 * scatter(index, 7)) * 100) / COLUMNS}%`,
            top: `${((Math.floor(index / COLUMNS) + 0.7 * scatter(index, 11)) * 100) / ROWS}%`,
            transform: [{ rotate: `${50 * scatter(index, 3) - 25}deg` }],
          }}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  paper: {
    position: "absolute",
    inset: 0,
    opacity: 0.07,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
