import { StyleSheet } from "react-native";
import { usePanelStyle } from "../hooks/usePalette.js";
import { radii, TARGET } from "../theme/scales.js";
import Frost from "./Frost.js";
import Icon from "./Icon.js";
import Touch from "./Touch.js";

/** An icon button. `frosted` is for use over a picture. */
export default function RoundButton({ icon, frosted, style, ...props }) {
  const panel = usePanelStyle();
  return (
    <Touch {...props} style={[styles.button, frosted ? styles.frosted : panel, style]}>
      {frosted && <Frost />}
      <Icon name={icon} size={20} tone={frosted ? "white" : "text"} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  frosted: { borderRadius: radii.tile },
});
