import { Platform, View } from "react-native";
import { usePreferences } from "../stores/preferences.js";

/**
 * Lays its content out in the direction of the app's language, with no restart after a change.
 * `ltr` is for timelines and transport buttons, which never mirror.
 */
export default function Direction({ ltr, style, ...props }) {
  const direction = usePreferences((state) => (state.rtl && !ltr ? "rtl" : "ltr"));
  // react-native-web takes start and end from `lang` before `dir`.
  const language = usePreferences((state) => (ltr ? undefined : state.language));
  return Platform.OS === "web" ? (
    <View dir={direction} lang={language} {...props} style={style} />
  ) : (
    <View {...props} style={[style, { direction }]} />
  );
}
