import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { instantOn } from "../../diary/days.js";
import { promptIdOf } from "../../diary/prompts.js";
import { entryOf } from "../../diary/saving/commit.js";
import { momentOf } from "../../diary/moment.js";
import { closeDiary, diaryContext, openDiary } from "../../stores/diary.js";
import { changeReminders, clearNudges, runNudges, useReminders } from "../../stores/nudges.js";
import { chooseLanguage } from "../../stores/preferences.js";
import { useTodayLink, watchTodayLink } from "../../stores/todayLink.js";
import german from "../../translations/de.json";
import { i18next } from "../../translations/index.js";
import { notificationCentre } from "./doubles/expo-notifications.js";
import { removePhoneDisk } from "./doubles/expo-file-system.js";
import { iosWidgetAt } from "./doubles/expo-widgets.js";
import { androidWidget, wakeAndroidWidget } from "./doubles/react-native-android-widget.js";
import { system } from "./doubles/system.js";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-file-system", () => require("./doubles/expo-file-system.js"));
jest.mock("expo-notifications", () => require("./doubles/expo-notifications.js"));
jest.mock("expo-widgets", () => require("./doubles/expo-widgets.js"));
jest.mock("react-native-android-widget", () => require("./doubles/react-native-android-widget.js"));
jest.mock("../../services/index.js", () => ({
  services: {
    clock: { now: () => Date.now() },
    newId: require("expo-crypto").randomUUID,
    storage: require("@react-native-async-storage/async-storage"),
    files: require("../../services/files").files,
    reminders: require("../../services/reminders").reminders,
    widget: require("../../services/widget").widget,
    crashes: { report: jest.fn() },
  },
}));

const TODAY = "2025-03-14";
const TOMORROW = "2025-03-15";
const setClock = (dayKey, time) => jest.spyOn(Date, "now").mockReturnValue(instantOn(dayKey, time));
const homeScreen = () =>
  JSON.stringify(Platform.OS === "ios" ? iosWidgetAt(Date.now()) : androidWidget());
const soon = (check) => waitFor(check, { timeout: 20_000 });
const widgetSays = (text) => soon(() => expect(homeScreen()).toContain(text));
let users = 0;
let stop;

async function captureToday() {
  const { book, files, newId } = diaryContext();
  const clip = {
    asset: { id: "a", name: "a.mp4" },
    sourceType: "video",
    facts: { durationMs: 2000 },
  };
  const moment = momentOf(clip, { dayKey: TODAY, startMs: 0, durationMs: 1000 });
  const naming = { id: newId(), journalId: book.journals()[0].id, origin: "manual" };
  const entry = entryOf(moment, { ...naming, updatedAt: new Date(Date.now()).toISOString() });
  const paths = book.pathsFor(entry);
  for (const path of Object.values(paths)) await files.writeText(path, `content of ${path}`);
  return (await book.put({ ...entry, ...paths })).after;
}

beforeEach(async () => {
  setClock(TODAY, "09:00");
  Object.assign(notificationCentre, { status: "undetermined", answer: "granted" });
  await openDiary(`user-${users++}`, { firstJournalName: "Days" });
  stop = runNudges(diaryContext());
});

afterEach(async () => {
  expect(diaryContext().crashes.report).not.toHaveBeenCalled();
  stop();
  await closeDiary();
});

afterAll(removePhoneDisk);

test("acceptance 12: the widget changes from Not yet to Captured, with the thumbnail", async () => {
  await widgetSays("Not yet");
  expect(homeScreen()).toContain("dailyvideodiary://today");

  const entry = await captureToday();
  await widgetSays("Captured");
  const picture = fileURLToPath(homeScreen().match(/file:[^"]+/)[0]);
  expect(fs.readFileSync(picture, "utf8")).toBe(`content of ${entry.thumbnailPath}`);

  await diaryContext().book.remove(entry.journalId, TODAY);
  await widgetSays("Not yet");
  expect(fs.existsSync(picture)).toBe(false);
});

test("the widget turns over after midnight with the app shut", async () => {
  await captureToday();
  await widgetSays("Captured");
  stop();
  setClock(TOMORROW, "00:10");
  if (Platform.OS === "android") await wakeAndroidWidget();
  expect(homeScreen()).toContain("Not yet");
  expect(homeScreen()).not.toContain("file:");
});

test("the widget has a ground before the app has told it of any day", async () => {
  await widgetSays("Not yet");
  setClock("2025-03-01", "09:00");
  await diaryContext().storage.removeItem("widget");
  if (Platform.OS === "android") await wakeAndroidWidget();
  expect(homeScreen()).not.toContain("Not yet");
  expect(homeScreen()).toMatch(/containerBackground|backgroundColor/);
});

test("today's reminder goes with a capture and returns with its deletion", async () => {
  await changeReminders({ enabled: true, timeLocal: "21:30", withPrompt: true });
  const { pending, channels } = notificationCentre;
  expect(pending.size).toBe(60);
  const { content, trigger } = pending.get(TODAY);
  expect(content.body).toBe(i18next.t(`prompts.${promptIdOf(TODAY)}`));
  expect(trigger).toMatchObject(
    Platform.OS === "ios"
      ? { type: "calendar", year: 2025, month: 3, day: 14, hour: 21, minute: 30, repeats: false }
      : { type: "date", timestamp: instantOn(TODAY, "21:30"), channelId: [...channels.keys()][0] },
  );

  const entry = await captureToday();
  await soon(() => expect([pending.size, pending.has(TODAY)]).toEqual([59, false]));
  await diaryContext().book.remove(entry.journalId, TODAY);
  await soon(() => expect([pending.size, pending.has(TODAY)]).toEqual([60, true]));
});

test("a reminder shows while the app is open, and a capture takes it down", async () => {
  await changeReminders({ enabled: true, timeLocal: "21:30" });
  await notificationCentre.fire(TODAY);
  expect(notificationCentre.shown).toEqual([TODAY]);
  await captureToday();
  await soon(() => expect(notificationCentre.shown).toEqual([]));
});

test("the widget and the reminders follow a change of language", async () => {
  await changeReminders({ enabled: true, timeLocal: "21:30", withPrompt: false });
  await chooseLanguage("de");
  await widgetSays(german.widget.notYet);
  const { notificationTitle: title, notificationText: body } = german.reminders;
  await soon(() =>
    expect(notificationCentre.pending.get(TOMORROW).content).toMatchObject({ title, body }),
  );
  await chooseLanguage(null);
  await widgetSays("Not yet");
});

test("reminders stop and start again with the permission in Settings", async () => {
  await changeReminders({ enabled: true, timeLocal: "21:30" });
  for (const [status, count] of Object.entries({ denied: 0, granted: 60 })) {
    notificationCentre.status = status;
    system.setAppState("active");
    await soon(() => expect(notificationCentre.pending.size).toBe(count));
  }
});

test("a refused permission leaves the reminder off", async () => {
  await soon(() => expect(useReminders.getState().permission).toBe("undetermined"));
  notificationCentre.answer = "denied";
  await changeReminders({ enabled: true });
  expect(useReminders.getState()).toMatchObject({
    permission: "denied",
    settings: { enabled: false },
  });
  await soon(() => expect(notificationCentre.pending.size).toBe(0));
});

test("signing out clears the widget and the reminders", async () => {
  await changeReminders({ enabled: true });
  await captureToday();
  await widgetSays("Captured");
  stop();
  clearNudges();
  await widgetSays("Not yet");
  await soon(() => expect(notificationCentre.pending.size).toBe(0));
});

test("a tap on a reminder that started the app asks for today's picker, once", () => {
  notificationCentre.tap();
  watchTodayLink()();
  expect(useTodayLink.getState().isWaiting).toBe(true);
  useTodayLink.setState({ isWaiting: false });
  watchTodayLink()();
  expect(useTodayLink.getState().isWaiting).toBe(false);
});

test("a tap on the widget that started the app asks for today's picker", async () => {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValueOnce("dailyvideodiary://today");
  watchTodayLink()();
  await soon(() => expect(useTodayLink.getState().isWaiting).toBe(true));
});
