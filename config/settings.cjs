// The app's settings, read from the environment (or a `.env` file) at build time.
const PLACEHOLDER_LINK = "https://example.com/diary";
const PLACEHOLDER_ID = "com.example.dailyvideodiary";
const STANDARD_EMULATORS = {
  host: "127.0.0.1",
  authPort: 9099,
  firestorePort: 8080,
  functionsPort: 5001,
  authOnly: false,
};

/**
 * Expo's tools set NODE_ENV to "production" whenever they bundle for a release, and also for the
 * widget's runtime inside an Xcode debug build.
 */
function refuseUnfitRelease(settings, env) {
  if (env.NODE_ENV !== "production" || env.CONFIGURATION === "Debug" || env.DIARY_TEST_BUILD)
    return;
  const unset = [
    settings.emulator && "FIREBASE_PROJECT_ID (to a project that is not a demo- one)",
    !env.FIREBASE_API_KEY && "FIREBASE_API_KEY",
    settings.appLink === PLACEHOLDER_LINK && "DIARY_APP_LINK",
  ].filter(Boolean);
  if (unset.length === 0) return;
  throw new Error(
    `A release build cannot use the emulators or the placeholder link. Set ${unset.join(", ")}.`,
  );
}

function readSettings(env) {
  const projectId = env.FIREBASE_PROJECT_ID || "demo-diary";
  const settings = {
    firebase: {
      projectId,
      apiKey: env.FIREBASE_API_KEY || "demo-key",
      appId: env.FIREBASE_APP_ID || "",
      authDomain: `${projectId}.firebaseapp.com`,
    },
    emulator: projectId.startsWith("demo-") && {
      ...STANDARD_EMULATORS,
      ...JSON.parse(env.DIARY_EMULATORS || "{}"),
    },
    appLink: env.DIARY_APP_LINK || PLACEHOLDER_LINK,
    appId: env.DIARY_APP_ID || PLACEHOLDER_ID,
    scheme: "dailyvideodiary",
    bugsnag: { apiKey: env.BUGSNAG_API_KEY || "", endpoint: env.BUGSNAG_ENDPOINT || "" },
  };
  refuseUnfitRelease(settings, env);
  return settings;
}

module.exports = { readSettings };
