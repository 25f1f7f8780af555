import fs from "node:fs";
import path from "node:path";
import { readSettings } from "./config/settings.cjs";

const GROUND = "#1E1E1E";
const BRAND = "#2196F3";
const WIDGET = "Today";

export default function appConfig({ projectRoot, config }) {
  const readJson = (file) => JSON.parse(fs.readFileSync(path.join(projectRoot, file), "utf8"));
  const settings = readSettings(process.env);
  const { appId, firebase } = settings;
  const buildNumber = Number(process.env.DIARY_BUILD_NUMBER || 1);
  const texts = Object.fromEntries(
    readJson("config/languages.json").map(({ code, systemCode = code }) => [
      systemCode,
      readJson(`translations/${code}.json`),
    ]),
  );
  const { common, system, widget } = texts.en;

  /** What the system shows on the app's behalf, in one language. */
  const systemTexts = (language) => ({
    ios: {
      NSPhotoLibraryUsageDescription: language.system.readPhotos,
      NSPhotoLibraryAddUsageDescription: language.system.addPhotos,
    },
    android: { widget_today_description: language.widget.description },
  });

  return {
    name: common.appName,
    slug: "daily-video-diary",
    version: config.version,
    scheme: settings.scheme,
    platforms: ["ios", "android", "web"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    backgroundColor: GROUND,
    icon: "./assets/icon.png",
    locales: Object.fromEntries(
      Object.entries(texts).map(([code, language]) => [code, systemTexts(language)]),
    ),
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      appleTeamId: process.env.DIARY_APPLE_TEAM_ID,
      appStoreUrl: process.env.DIARY_APP_STORE_URL,
      deploymentTarget: "18.0",
      usesAppleSignIn: true,
      associatedDomains: [`applinks:${firebase.authDomain}`],
      config: { usesNonExemptEncryption: false },
      // The user's own iPhone backup holds the index together with the clips.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: appId,
      versionCode: buildNumber,
      playStoreUrl: process.env.DIARY_PLAY_STORE_URL,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/mark.png",
        monochromeImage: "./assets/mark.png",
        backgroundColor: "#10195E",
      },
      // The template and the libraries ask for these, for features that the app does not use.
      blockedPermissions: [
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
        "com.google.android.c2dm.permission.RECEIVE",
        "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
      ],
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: [{ scheme: "https", host: firebase.authDomain, pathPrefix: "/__/auth/links" }],
        },
      ],
    },
    web: { output: "single", favicon: "./assets/favicon.png" },
    plugins: [
      // Plugins change the native files in reverse order, so this one has the last word.
      "./config/withPhoneTweaks.cjs",
      "./config/withPrivateWidget.cjs",
      [
        "expo-build-properties",
        // Built with Xcode 27, an app without scenes stops at launch.
        { android: { minSdkVersion: 29 }, ios: { enableSceneSupport: true } },
      ],
      [
        "expo-splash-screen",
        { image: "./assets/mark.png", imageWidth: 240, backgroundColor: GROUND },
      ],
      ["expo-localization", { supportsRTL: true, supportedLocales: Object.keys(texts) }],
      [
        "expo-media-library",
        {
          photosPermission: system.readPhotos,
          savePhotosPermission: system.addPhotos,
          granularPermissions: ["photo", "video"],
          preventAutomaticLimitedAccessAlert: true,
        },
      ],
      ["expo-notifications", { icon: "./assets/notification.png", color: BRAND }],
      "expo-apple-authentication",
      [
        "./config/withWidgetTexts.cjs",
        Object.fromEntries(Object.entries(texts).map(([code, each]) => [code, each.widget])),
      ],
      [
        "expo-widgets",
        {
          bundleIdentifier: `${appId}.widget`,
          groupIdentifier: `group.${appId}`,
          widgets: [
            {
              name: WIDGET,
              displayName: widget.today,
              description: widget.description,
              ios: { supportedFamilies: ["systemSmall"] },
            },
          ],
        },
      ],
      [
        "react-native-android-widget",
        {
          widgets: [
            {
              name: WIDGET,
              label: common.appName,
              description: widget.description,
              minWidth: "110dp",
              minHeight: "110dp",
              targetCellWidth: 2,
              targetCellHeight: 2,
              // The shortest that Android allows. It turns the widget over after midnight.
              updatePeriodMillis: 30 * 60 * 1000,
            },
          ],
        },
      ],
    ],
    extra: settings,
  };
}
