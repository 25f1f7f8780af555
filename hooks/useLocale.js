import { usePreferences } from "../stores/preferences.js";

/** See `utils/labels.js`. */
export const useLabels = () => usePreferences((state) => state.labels);

/** The app's own direction. `I18nManager` knows only the phone's language, not the user's choice. */
export const useIsRtl = () => usePreferences((state) => state.rtl);

/** 0 is Sunday. */
export const useFirstWeekday = () => usePreferences((state) => state.firstWeekday);
