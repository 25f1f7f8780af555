import { Pressable, StyleSheet } from "react-native";

/** Anything that can be tapped. It dims when pressed; `label` is what a screen reader says. */
export default function Touch({ label, role = "button", disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
