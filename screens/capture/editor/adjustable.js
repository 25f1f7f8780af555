import { Platform } from "react-native";

/**
 * Props that make a view a slider for screen readers and keyboards, in place of its gesture.
 * `onStep` takes 1 or -1. Each of `extras` is `{ name, label, act }`, named after its key.
 */
export function adjustable({ label, now, min = 0, max, text, onStep, extras = [] }) {
  const [up, down] = [() => onStep(1), () => onStep(-1)];
  const acts = {
    ...{ increment: up, ArrowRight: up, ArrowUp: up },
    ...{ decrement: down, ArrowLeft: down, ArrowDown: down },
    ...Object.fromEntries(extras.map(({ name, act }) => [name, act])),
  };
  const input = Platform.select({
    web: { role: "slider", tabIndex: 0, onKeyDown: ({ key }) => acts[key]?.() },
    default: {
      accessible: true,
      // Only this older name makes VoiceOver offer its swipes up and down.
      accessibilityRole: "adjustable",
      accessibilityActions: [
        { name: "increment" },
        { name: "decrement" },
        ...extras.map(({ act, ...action }) => action),
      ],
      onAccessibilityAction: ({ nativeEvent }) => acts[nativeEvent.actionName](),
    },
  });
  return {
    ...input,
    "aria-label": label,
    // Phones take only whole numbers here.
    "aria-valuemin": Math.round(min),
    "aria-valuemax": Math.round(max),
    "aria-valuenow": Math.round(now),
    "aria-valuetext": text,
  };
}
