// One user's first day with the whole app. Each test goes on from where the last one ended.
import { androidPicker, native, wakeLocks } from "./doubles/wholePhone.js";
import { fireEvent, screen } from "@testing-library/react-native/pure";
import Constants from "expo-constants";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { Linking, Platform } from "react-native";
import { instantOn } from "../../diary/days.js";
import { makeLivePhoto, makeMotionPhoto } from "../support/photos.js";
import { ffmpeg, ffprobe, makeVideo } from "../support/videos.js";
import { phoneDisk, removePhoneDisk } from "./doubles/expo-file-system.js";
import { phoneLibrary } from "./doubles/expo-media-library.js";
import { notificationCentre } from "./doubles/expo-notifications.js";
import { iosWidgetAt } from "./doubles/expo-widgets.js";
import { serveFirebase } from "./doubles/firebaseServer.js";
import { liveObjects } from "./doubles/nativeObjects.js";
import { androidWidget } from "./doubles/react-native-android-widget.js";
import { keychain } from "./doubles/react-native-keychain.js";
import { webEngine } from "./doubles/react-native-webview.js";
import { system } from "./doubles/system.js";
import * as app from "./support/app.js";

const { control, eventually, fill, labelled, marked, playing, press, pressDay, see } = app;

const isIos = Platform.OS === "ios";
const TODAY = "2025-03-14";
const STORE_PAGE = "https://store.example/diary";
const SIGN_IN_LINK = `https://demo-diary.firebaseapp.com/__/auth/links?link=${encodeURIComponent(
  "https://demo-diary.firebaseapp.com/__/auth/action?mode=signIn&oobCode=a-1",
)}`;

let server;

async function film(dayKey, fields) {
  const file = await makeVideo({ seconds: 2, fps: 10, keyEvery: 10 });
  const takenAt = instantOn(dayKey, "10:00");
  const name = `IMG_${phoneLibrary.items.length}.MOV`;
  return phoneLibrary.add({ file, name, seconds: 2, takenAt, ...fields });
}

async function takeMovingPhoto(dayKey) {
  const [taken, takenAt] = [`${dayKey}T12:00:00+00:00`, instantOn(dayKey, "12:00")];
  if (isIos) {
    const { movie } = await makeLivePhoto({ taken, keyPhotoMs: 1200 });
    return phoneLibrary.add({ name: "IMG_LIVE.HEIC", paired: onDisk("live.mov", movie), takenAt });
  }
  const file = onDisk("PXL_MOTION.jpg", await makeMotionPhoto({ taken }));
  return phoneLibrary.add({ type: "photo", file, takenAt });
}

function onDisk(name, bytes) {
  const file = path.join(phoneDisk.root, name);
  fs.writeFileSync(file, bytes);
  return file;
}

function entries() {
  const { book } = globalThis.diaryContext();
  return book.entries(book.journals()[0].id);
}

const daysOf = async (origin) =>
  (await entries()).filter((entry) => entry.origin === origin).map(({ dayKey }) => dayKey);

const widgetSays = (text) =>
  eventually(() =>
    expect(JSON.stringify(isIos ? iosWidgetAt(Date.now()) : androidWidget())).toContain(text),
  );

/** Answers the system's date or time picker of a row. */
async function pick(title, timestamp) {
  if (isIos) return fireEvent(await labelled(title), "change", { nativeEvent: { timestamp } });
  androidPicker.open.mockResolvedValueOnce({ action: "dateSetAction", timestamp });
  return press(new RegExp(`^.?${title}`, "u"));
}

beforeAll(async () => {
  system.setClock(instantOn(TODAY, "12:00"));
  server = serveFirebase();
  phoneLibrary.access = "undetermined";
  await film("2025-03-13");
  await takeMovingPhoto("2025-03-10");
  app.launchApp();
});

afterEach(() => {
  const heard = [...app.complaints];
  app.complaints.clear();
  expect(heard).toEqual([]);
});

afterAll(async () => {
  await app.quitApp();
  await require("../../services/page").page.close();
  await webEngine.stop();
  removePhoneDisk();
});

test("the emailed link signs in", async () => {
  await fill("Email", "maria@example.com");
  expect(native.ExpoSplashScreen.hide).toHaveBeenCalled();
  expect(screen.UNSAFE_queryAllByProps({ buttonType: 1 }).length > 0).toBe(isIos);
  await press("Send sign-in link");
  await see("Check your email");
  system.openLink(SIGN_IN_LINK);
  await control("Allow access");
});

test("the preview reel plays a video and a moving photo, and Keep saves them", async () => {
  await press("Allow access");
  await see("Tap to skip, hold to pause");
  await marked("reel-2025-03-13");
  await press("Keep these days");
  await control("Streak: 1");
  expect(await entries()).toMatchObject([
    { dayKey: "2025-03-10", origin: "preview", sourceType: "livePhoto" },
    { dayKey: "2025-03-13", origin: "preview", sourceType: "video" },
  ]);
});

test("the widget opens today's picker, and a clip is cut, turned and saved", async () => {
  await widgetSays("Not yet");
  const { name } = await film(TODAY);
  system.openLink("dailyvideodiary://today");
  await press(new RegExp(name));
  await playing();
  await press("Rotate");
  await app.drag("Highlight start", { x: 100, dx: 400 });
  await press("Save");
  await control("Streak: 2");
  await widgetSays("Captured");
  expect((await entries()).at(-1)).toMatchObject({ dayKey: TODAY, startMs: 1000, rotation: 90 });
  expect(native.ExpoHaptics.notificationAsync).toHaveBeenLastCalledWith("success");
});

test("Day Viewer plays the diary's own copy, and saves it to Photos as it was turned", async () => {
  await pressDay(TODAY);
  expect((await playing()).uri).toContain("/Documents/");
  await press(/Save to Photos/);
  await see("Saved to Photos");
  const { video } = await ffprobe(onDisk("saved.mp4", phoneLibrary.items.pop().bytes));
  expect(video.height).toBeGreaterThan(video.width);
  await press("Back");
});

test("autofill fills the month's day that has a clip, as it was adjusted", async () => {
  await film("2025-03-02");
  await press("Autofill");
  await press(/Adjust/);
  await press("Rotate");
  // As a plain modal, which is the default over a sheet, iOS would let a drag pull it down.
  const covers = screen.UNSAFE_queryAllByProps({ stackPresentation: "containedModal" });
  expect(covers.length).toBeGreaterThan(0);
  await press("Done");
  await press("Confirm 1 day");
  await see("1 day saved");
  expect(await daysOf("autofill")).toEqual(["2025-03-02"]);
  expect((await entries())[0].rotation).toBe(90);
  await press("Close");
});

test("an album is imported, but not over a filled day", async () => {
  for (const dayKey of ["2024-12-31", "2025-03-13"]) await film(dayKey, { album: "Trip" });
  await press("Import");
  await press(/Trip/);
  await press("Continue");
  await press("Import 1 day");
  await see("Import finished");
  expect(await daysOf("import")).toEqual(["2024-12-31"]);
  await press("Done");
});

test("a recap fails when the app is left, and after Retry is played and shared", async () => {
  await press("Recap");
  await press("Custom", "radio");
  await pick("From", instantOn("2025-03-13", "12:00"));
  await press("720p", "radio");
  await see("2 clips");
  const [view] = webEngine.views;
  const sent = jest.spyOn(view, "postMessage").mockImplementation(() => {});
  await press("Render");
  await eventually(() => expect(sent).toHaveBeenCalled());
  system.setAppState("background");
  await see("Rendering stopped when you left the app.");
  view.kill();
  system.setAppState("active");
  await press("Retry");
  await press("Share");
  await playing();

  await eventually(() => expect(native.ExpoSharing.shareAsync).toHaveBeenCalled());
  const file = fileURLToPath(native.ExpoSharing.shareAsync.mock.lastCall[0]);
  const { video, sound } = await ffprobe(file);
  expect([video.width, video.height, sound.codec_name]).toEqual([720, 1280, "aac"]);
  expect(String((await ffmpeg(["-i", file, "-f", "null", "-"])).stderr)).toBe("");
  await press("Back");
  await press("Back");
});

test("Stats counts the days, and a journal is made", async () => {
  await press("Stats");
  await labelled("March 2025: 4 days");
  await press("Back");
  await press("Journals");
  await fill("New journal", "رحلة 👨‍👩‍👧");
  await press("Create");
  await press(/رحلة/);
  await press("Close");
  await press("Back");
});

test("a reminder is set with the system's picker, and skips today", async () => {
  await press("Account");
  await press(/Reminders/);
  await pick("Time", instantOn(TODAY, "21:30"));
  await press(/Daily reminder/, "switch");
  await eventually(() => expect(notificationCentre.pending.size).toBe(59));
  expect(notificationCentre.pending.get("2025-03-15").trigger).toMatchObject(
    isIos ? { hour: 21, minute: 30 } : { timestamp: instantOn("2025-03-15", "21:30") },
  );
  await press("Back");
});

// Android does this when the text size changes, or the app is swiped away and its process lives on.
test("torn down and mounted again, the app follows a reminder's tap and keeps the widget true", async () => {
  await app.quitApp();
  notificationCentre.tap();
  app.launchApp();
  await control("All media", "radio");
  expect(webEngine.views).toHaveLength(0);
  await press("Back");
  // The old one may also go only after the new one has come.
  const { unmount } = screen;
  app.launchApp();
  unmount();
  await pressDay(TODAY);
  await press(/Delete/);
  await control("Cancel");
  await press("Delete");
  await widgetSays("Not yet");
  await eventually(() => expect(notificationCentre.pending.has(TODAY)).toBe(true));
});

test("Account rates the app, and an upgrade backs the diary up", async () => {
  await press("Account");
  await press(/Rate the app/);
  await eventually(() => expect(native.ExpoStoreReview.requestReview).toHaveBeenCalled());
  const stores = { ios: { appStoreUrl: STORE_PAGE }, android: { playStoreUrl: STORE_PAGE } };
  Object.assign(Constants.expoConfig, stores);
  await press(/Rate the app/);
  await eventually(() => expect(Linking.openURL).toHaveBeenCalledWith(STORE_PAGE));
  await press(/Restore purchase/);
  await see("This account has no active subscription.");
  await press(/Upgrade to Pro/);
  await press("Subscribe");
  await control("Cancel");
  await press("Subscribe");
  await press("Done");
  await see("Backup is up to date");
  expect((await entries()).map((entry) => entry.backupState)).toEqual(Array(4).fill("uploaded"));
});

test("deleting the account leaves nothing on the phone, and nothing open", async () => {
  await press(/Delete account/);
  await see("It cannot be undone");
  await press(/Delete account/);
  await press("Delete");
  await press("Erase");
  await see("Your account has been deleted");
  await labelled("Email");
  await widgetSays("Not yet");
  expect(server.received).toHaveProperty("deleteAccount");
  const left = ["Documents", "Caches", "AppGroup"].flatMap((folder) =>
    fs.readdirSync(path.join(phoneDisk.root, folder), { recursive: true }),
  );
  expect(left.filter((name) => name.includes("."))).toEqual([]);
  expect([keychain.size, notificationCentre.pending.size]).toEqual([0, 0]);
  expect([liveObjects.size, phoneDisk.openHandles]).toEqual([0, 0]);
  // Expo itself keeps a development build awake.
  expect([...wakeLocks].filter((tag) => tag !== "ExpoKeepAwakeDefaultTag")).toEqual([]);
});
