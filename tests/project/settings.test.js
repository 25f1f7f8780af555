import assert from "node:assert/strict";
import { test } from "node:test";
import { readSettings } from "../../config/settings.cjs";
import { expo } from "../../tools/project.js";
import { scratchFolder } from "../support/videos.js";

const RELEASE = {
  NODE_ENV: "production",
  FIREBASE_PROJECT_ID: "our-diary",
  FIREBASE_API_KEY: "key",
  DIARY_APP_LINK: "https://diary.test",
};

test("with no settings, the app uses a demo project on loopback", () => {
  const { firebase, emulator } = readSettings({});
  assert.equal(firebase.projectId, "demo-diary");
  assert.equal(emulator.host, "127.0.0.1");
});

test("a release needs a real project and a real link, and never has emulators", () => {
  assert.equal(readSettings({ ...RELEASE, DIARY_EMULATORS: '{"authPort":1}' }).emulator, false);
  assert.throws(() => readSettings({ ...RELEASE, FIREBASE_PROJECT_ID: "demo-x" }), /PROJECT_ID/);
  assert.throws(() => readSettings({ ...RELEASE, DIARY_APP_LINK: "" }), /DIARY_APP_LINK/);
});

test("Xcode's debug build may bundle the widget with the emulators' settings", () => {
  assert.ok(readSettings({ NODE_ENV: "production", CONFIGURATION: "Debug" }).emulator);
});

test("Expo refuses to bundle a release without them", async () => {
  const env = { EXPO_NO_DOTENV: "1", FIREBASE_PROJECT_ID: "", DIARY_TEST_BUILD: "" };
  await assert.rejects(
    expo(["export", "-p", "ios", "--output-dir", scratchFolder()], { quiet: true, env }),
    /A release build cannot use the emulators/,
  );
});
