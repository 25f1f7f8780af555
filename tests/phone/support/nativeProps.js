// What a browser lets pass and a native view does not.
import styleAttributes from "react-native/Libraries/Components/View/ReactNativeStyleAttributes";

const CSS_LENGTH = /^-?[\d.]+(px|r?em|vh|vw)$/;
const RANGE = ["aria-valuemin", "aria-valuemax", "aria-valuenow"];
const checked = new WeakSet();

const isUnfit = (value) => Number.isNaN(value) || value === Infinity || CSS_LENGTH.test(value);

function styleFaults(style) {
  if (!style || checked.has(style)) return [];
  checked.add(style);
  if (Array.isArray(style)) return style.flatMap(styleFaults);
  const valuesOf = (name) =>
    name === "transform" ? style[name].flatMap(Object.values) : [style[name]];
  return Object.keys(style)
    .filter((name) => !(name in styleAttributes) || valuesOf(name).some(isUnfit))
    .map((name) => `the style ${name}: ${valuesOf(name)}`);
}

export function nativeFaults({ type, props, children }) {
  const faults = styleFaults(props.style);
  const bareText = type !== "Text" && children?.find((child) => typeof child === "string");
  if (bareText) faults.push(`the bare text "${bareText}"`);
  if (RANGE.some((name) => !Number.isInteger(props[name] ?? 0)))
    faults.push("a range that is not whole");
  return faults.map((fault) => `A ${type} has ${fault}.`);
}
