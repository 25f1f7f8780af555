// Every double at once, for tests that mount the whole app. Import this first.
import "./expo-media-library.js";
import "./firebaseServer.js";
import "./react-native-webview.js";
import "./system.js";
import "react-native-gesture-handler/jestSetup";
import { NativeModules } from "react-native";

jest.doMock("@react-native-community/netinfo", () => require("./netinfo.js"));
for (const name of [
  "expo-crypto",
  "expo-file-system",
  "expo-image-manipulator",
  "expo-notifications",
  "expo-video",
  "expo-widgets",
  "react-native-android-widget",
  "react-native-keychain",
]) {
  jest.doMock(name, () => jest.requireActual(`./${name}.js`));
}

// These libraries bring their own.
jest.doMock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.doMock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

/** Jest lays nothing out, so FlashList is told these sizes. */
jest.doMock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(400),
  };
});

export const wakeLocks = new Set();

/** The native side of the libraries that only pass a request on. */
export const native = {
  ExpoAppleAuthentication: { isAvailableAsync: jest.fn(async () => process.env.EXPO_OS === "ios") },
  ExpoHaptics: { notificationAsync: jest.fn(async () => {}) },
  ExpoKeepAwake: {
    activate: async (tag) => wakeLocks.add(tag),
    deactivate: async (tag) => wakeLocks.delete(tag),
  },
  ExpoSharing: { shareAsync: jest.fn(async () => {}) },
  ExpoSplashScreen: { preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() },
  ExpoStoreReview: { isAvailableAsync: async () => true, requestReview: jest.fn(async () => {}) },
};
Object.assign(globalThis.expo.modules, native);

/** Android's date and time dialogs. A test says what the user picks, through `open`. */
export const androidPicker = { open: jest.fn() };
for (const name of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  Object.defineProperty(NativeModules, `RNC${name}Picker`, { value: androidPicker });
}
