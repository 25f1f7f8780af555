import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { before, test } from "node:test";
import plugins from "expo/config-plugins.js";
import { expo, inProject } from "../../tools/project.js";
import { scratchFolder } from "../support/videos.js";

// Prebuild writes into its project, so it is given a copy.
const copy = scratchFolder();
const read = (file) => fs.readFileSync(path.join(copy, file), "utf8");
const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();
const IOS = "ios/DailyVideoDiary";
const ANDROID = "android/app/src/main";

before(async () => {
  for (const name of ["package.json", "app.config.js", "config", "assets", "translations"]) {
    fs.cpSync(inProject(name), path.join(copy, name), { recursive: true });
  }
  fs.symlinkSync(inProject("node_modules"), path.join(copy, "node_modules"));
  await expo(["prebuild", "--no-install"], { cwd: copy, quiet: true, env: { CI: "1" } });
});

test("iOS gets Apple sign-in, the sign-in link and the widget's group, but no push", () => {
  assert.deepEqual(matches(read(`${IOS}/DailyVideoDiary.entitlements`), /<key>(.*)<\/key>/g), [
    "com.apple.developer.applesignin",
    "com.apple.developer.associated-domains",
    "com.apple.security.application-groups",
  ]);
});

test("iOS asks for the photo library in our own words, and backs up the index", () => {
  const info = read(`${IOS}/Info.plist`);
  // The development client adds the local network's text, and takes it out of a release.
  assert.deepEqual(matches(info, /<key>NS(\w+)UsageDescription/g), [
    "LocalNetwork",
    "PhotoLibrary",
    "PhotoLibraryAdd",
  ]);
  assert.match(info, /are read on this phone/);
  assert.doesNotMatch(info, /NSSupportsLiveActivities<|UIBackgroundModes/);
  assert.match(info, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
});

test("Android asks only for what the app uses, and stays out of Google's backup", () => {
  const manifest = read(`${ANDROID}/AndroidManifest.xml`);
  // The build merges in each library's own manifest.
  const libraries = Object.keys(JSON.parse(read("package.json")).dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => fs.existsSync(path.join(copy, file)));
  const named = /<uses-permission\s+android:name="android\.permission\.(\w+)"/g;
  const asked = new Set(matches(manifest + libraries.map(read).join(""), named));
  for (const blocked of matches(manifest, /(\w+)" tools:node="remove"/g)) asked.delete(blocked);
  assert.deepEqual(
    [...asked],
    [
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VIDEO",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ],
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /autoVerify="true"[^]*?\/__\/auth\/links/);
  assert.match(manifest, /android:scheme="dailyvideodiary"/);
});

test("the floors are iOS 18 and Android 10", () => {
  assert.equal(JSON.parse(read("ios/Podfile.properties.json"))["ios.deploymentTarget"], "18.0");
  assert.match(read("android/gradle.properties"), /^android\.minSdkVersion=29$/m);
  assert.match(read("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=64$/m);
});

test("iOS starts the app from a scene, as the iOS 27 SDK demands", () => {
  assert.match(read(`${IOS}/Info.plist`), /UISceneDelegateClassName<\/key>\s*<string>EXExpo/);
  const delegate = read(`${IOS}/AppDelegate.swift`);
  assert.match(delegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/);
});

test("both widget targets are written", () => {
  assert.match(read("ios/ExpoWidgetsTarget/Today.swift"), /struct Today: Widget/);
  assert.match(read(`${ANDROID}/AndroidManifest.xml`), /<receiver android:name="\.widget\.Today"/);
  assert.match(read(`${ANDROID}/res/xml/widgetprovider_today.xml`), /updatePeriodMillis="1800000"/);
});

test("only a widget host may read the Android widget's picture", () => {
  const library = read(
    "node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml",
  );
  const [, name, authority] = /<provider\s+android:name="(.+)"\s+(android:authorities=".+")/.exec(
    library,
  );
  const [provider] = /<provider .*>/.exec(read(`${ANDROID}/AndroidManifest.xml`));
  assert.ok(provider.includes(`android:name="com.reactnativeandroidwidget${name}" ${authority}`));
  assert.match(provider, /android:readPermission="android.permission.BIND_APPWIDGET"/);
});

test("each file that Xcode builds lies where the project says", () => {
  const project = plugins.IOSConfig.XcodeUtils.getPbxproj(copy);
  const { objects } = project.hash.project;
  const places = new Map();
  (function place(id, folder) {
    const item = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
    places.set(id, path.join(folder, item?.path?.replaceAll('"', "") ?? ""));
    item?.children?.forEach(({ value }) => place(value, places.get(id)));
  })(project.getFirstProject().firstProject.mainGroup, path.join(copy, "ios"));

  const built = [objects.PBXSourcesBuildPhase, objects.PBXResourcesBuildPhase]
    .flatMap(Object.values)
    .flatMap((phase) => phase.files ?? []);
  const isThere = ({ value }) => fs.existsSync(places.get(objects.PBXBuildFile[value].fileRef));
  assert.deepEqual(
    built.filter((file) => !isThere(file)),
    [],
  );
  const { files } = project.pbxResourcesBuildPhaseObj(project.findTargetKey("ExpoWidgetsTarget"));
  assert.deepEqual(
    files.map(({ comment }) => comment),
    ["Localizable.xcstrings in Resources"],
  );
});

test("the system has the permission and widget texts in each language", () => {
  const textsOf = (code) => JSON.parse(read(`translations/${code}.json`));
  const gallery = JSON.parse(read("ios/ExpoWidgetsTarget/Localizable.xcstrings")).strings;
  const swift = read("ios/ExpoWidgetsTarget/Today.swift");
  const [name] = matches(swift, /\.configurationDisplayName\("(.*)"\)/g);
  const [description] = matches(swift, /\.description\("(.*)"\)/g);

  for (const { code, systemCode = code } of JSON.parse(read("config/languages.json"))) {
    const { system, widget } = textsOf(code);
    assert.deepEqual(
      matches(read(`${IOS}/Supporting/${systemCode}.lproj/InfoPlist.strings`), /= "([^"]*)";/g),
      [system.readPhotos, system.addPhotos].sort(),
    );
    assert.deepEqual(
      [name, description].map((key) => gallery[key].localizations[systemCode].stringUnit.value),
      [widget.today, widget.description],
    );
    const strings = read(`${ANDROID}/res/values-b+${systemCode.replace("-", "+")}/strings.xml`);
    assert.deepEqual(matches(strings, /"widget_today_description">"(.*)"</g), [widget.description]);
  }
  assert.match(read(`${ANDROID}/res/xml/widgetprovider_today.xml`), /widget_today_description/);
});
