// Five themes of one shape. `accent` is the brand colour at full strength, for washes, tints and
// outlines; `brand` is a fill that carries a white label; every `…Text` role reads on page and panel.

const ON_DARK = { isDark: true, successText: "#64FF64", warningText: "#FF7C25" };
const ON_LIGHT = { isDark: false, successText: "#0A520A", warningText: "#773100" };

export const palettes = {
  charcoal: {
    ...ON_DARK,
    page: "#1E1E1E",
    panel: "#2C2C2C",
    well: "#282828",
    outline: "#3F3F3F",
    text: "#FFFFFF",
    supportingText: "#DDDDDD",
    hintText: "#A6A6A6",
    accent: "#2196F3",
    brand: "#0B78CF",
    brandText: "#42A6F5",
    dangerText: "#FF5A5A",
  },
  ink: {
    ...ON_DARK,
    page: "#000000",
    panel: "#141414",
    well: "#1F1F1F",
    outline: "#232323",
    text: "#FFFFFF",
    supportingText: "#D3D3D3",
    hintText: "#8C8C8C",
    accent: "#087BF7",
    brand: "#0551A3",
    brandText: "#2489F8",
    dangerText: "#FF3C3C",
  },
  fog: {
    ...ON_LIGHT,
    page: "#E8E8E8",
    panel: "#D6D6D6",
    well: "#C4C4C4",
    outline: "#B0B0B0",
    text: "#444444",
    supportingText: "#505050",
    hintText: "#505050",
    accent: "#38A6F0",
    brand: "#0F7AC3",
    brandText: "#0A5385",
    dangerText: "#A60000",
  },
  dusk: {
    ...ON_DARK,
    page: "#141C33",
    panel: "#23324B",
    well: "#1B273F",
    outline: "#2B4C84",
    text: "#EFF5FA",
    supportingText: "#8BAFD0",
    hintText: "#8BAFD0",
    accent: "#5374AC",
    brand: "#2B4C84",
    brandText: "#8CA9DA",
    dangerText: "#FF6868",
  },
  sage: {
    ...ON_LIGHT,
    page: "#BDD1CF",
    panel: "#A9BDBB",
    well: "#B3C7C5",
    outline: "#76A7AB",
    text: "#1C4F4E",
    supportingText: "#1D5150",
    hintText: "#1C4F4E",
    accent: "#62BEB4",
    brand: "#368179",
    brandText: "#1A423E",
    dangerText: "#980000",
  },
};

/** The same in every theme. */
export const signals = {
  success: "#64FF64",
  danger: "#FF3232",
  /** Danger under a white label. */
  dangerFill: "#ED0000",
  warning: "#FF7C25",
  info: "#138DF0",
  plum: "#A100A1",
  gold: "#FFEB3B",
  white: "#FFFFFF",
  black: "#000000",
};

/** `color` is "#RRGGBB"; `opacity` runs from 0 to 1. */
export const withOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");
