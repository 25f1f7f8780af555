jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const extra = require("../../config/settings.cjs").readSettings({});
  const expoConfig = { name: "Daily Video Diary", version: "1.0.0", scheme: extra.scheme, extra };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const { Platform } = require("react-native");

Object.defineProperty(Platform, "Version", { get: () => (Platform.OS === "ios" ? "18.0" : 35) });
