import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import CrashBoundary from "./components/CrashBoundary.js";
import DialogHost from "./components/DialogHost.js";
import Direction from "./components/Direction.js";
import ToastHost from "./components/ToastHost.js";
import { usePalette } from "./hooks/usePalette.js";
import Navigator from "./screens/Navigator.js";
import { PageHost } from "./services/page";
import { startApp } from "./stores/startup.js";
import { WIDEST_PAGE } from "./theme/scales.js";

preventAutoHideAsync();

export default function App() {
  const { page, isDark } = usePalette();
  useEffect(() => startApp(), []);
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: page }]}>
      <SafeAreaProvider>
        <StatusBar style={isDark ? "light" : "dark"} />
        <PageHost />
        <Direction style={styles.column}>
          <CrashBoundary>
            <Navigator />
          </CrashBoundary>
          <DialogHost />
          <ToastHost />
        </Direction>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: WIDEST_PAGE,
    alignSelf: "center",
    overflow: "hidden",
  },
});
