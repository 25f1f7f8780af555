import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../hooks/usePalette.js";
import { GUTTER } from "../theme/scales.js";
import PageHeader from "./PageHeader.js";
import Wallpaper from "./Wallpaper.js";
import Wash from "./Wash.js";

/**
 * A screen's frame, clear of the system's bars and the keyboard. With a `title` it has the header.
 * Its content scrolls inside the gutters; with `scroll={false}` it fills the room from edge to edge,
 * for a list that scrolls by itself and leaves its own room for the home bar. `footer` stays put.
 */
export default function Page({
  title,
  subtitle,
  trailing,
  wallpaper,
  scroll = true,
  footer,
  contentStyle,
  children,
}) {
  const { page } = usePalette();
  const insets = useSafeAreaInsets();
  const clearOfHomeBar = { paddingBottom: insets.bottom + GUTTER };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: page, paddingTop: insets.top }]}
    >
      <Wash />
      {wallpaper && <Wallpaper />}
      {title && <PageHeader title={title} subtitle={subtitle} trailing={trailing} />}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && clearOfHomeBar, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && <View style={[styles.footer, clearOfHomeBar]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: GUTTER, paddingTop: 6, gap: 12 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 10, gap: 10 },
});
