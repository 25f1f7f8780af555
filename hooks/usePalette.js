import { usePreferences } from "../stores/preferences.js";
import { palettes } from "../theme/palettes.js";

export const usePalette = () => usePreferences((state) => palettes[state.theme]);

/** The fill and outline of a card. */
export function usePanelStyle() {
  const { panel, outline } = usePalette();
  return { backgroundColor: panel, borderColor: outline, borderWidth: 1 };
}
