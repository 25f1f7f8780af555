// Jest runs only what needs React Native: the phone adapters and the mounted app, once as iOS and
// once as Android. Everything else runs on Node's own test runner.
const NEEDS_BABEL = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@shopify",
  "@?firebase",
  "@bugsnag",
  "mediabunny",
  "standard-navigation",
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ["<rootDir>/tests/phone"],
  testMatch: ["**/*.test.js"],
  setupFiles: ["<rootDir>/tests/phone/support/hermes.js", "<rootDir>/tests/phone/setup.js"],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
        plugins: ["./tests/phone/support/importAsRequire.cjs"],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${NEEDS_BABEL.join("|")})`],
});

export default {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/tests/phone/support/buildPage.js",
  testTimeout: 120_000,
};
