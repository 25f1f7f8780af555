import Constants from "expo-constants";

const built = Constants.expoConfig.extra;

/**
 * What `config/settings.cjs` read at build time: `{ firebase, emulator: { host, authPort,
 * firestorePort, functionsPort, authOnly } | false, appLink, appId, scheme, bugsnag: { apiKey,
 * endpoint } }`. A text that is not set is "". In emulator mode a test may replace any of them, so
 * that one build serves emulators on any port.
 */
export const settings = built.emulator ? { ...built, ...globalThis.diarySettings } : built;
