// Starts the app, and opens and closes the diary as its user signs in and out.
import { AppState } from "react-native";
import { create } from "zustand";
import { services } from "../services/index.js";
import { settings } from "../services/settings.js";
import { i18next } from "../translations/index.js";
import { watchAccess } from "./access.js";
import { BACKGROUND_WORK } from "./background.js";
import { closeDiary, diaryContext, openDiary, useDiary } from "./diary.js";
import { notify, useQuestion } from "./feedback.js";
import { clearNudges } from "./nudges.js";
import { firstRoute } from "./onboarding.js";
import { followDeviceLocale, loadPreferences } from "./preferences.js";
import { startSession, useSession } from "./session.js";
import { watchToday } from "./today.js";
import { watchTodayLink } from "./todayLink.js";

/** `firstScreen` is null until the signed-in user's diary is open. */
export const useStartup = create(() => ({ firstScreen: null }));

const stopAll = (stops) => stops.splice(0).forEach((stop) => stop());

const dismissQuestion = () => useQuestion.getState().question?.answer(null);

export const openOwnDiary = () =>
  openDiary(useSession.getState().user.id, { firstJournalName: i18next.t("common.firstJournal") });

function followSession(preferencesLoaded) {
  return useSession.subscribe(async ({ status, user }, before) => {
    if (status === before.status && user?.id === before.user?.id) return;
    dismissQuestion();
    closeDiary();
    // The first journal's name and the widget's words are in the user's language.
    await preferencesLoaded;
    if (!user) clearNudges();
    else if (user.id === useSession.getState().user?.id) openOwnDiary();
  });
}

function followDiary() {
  const stops = [];
  const unsubscribe = useDiary.subscribe(async ({ context }, before) => {
    if (context === before.context) return;
    stopAll(stops);
    useStartup.setState({ firstScreen: null });
    if (!context) return;
    const firstScreen = await firstRoute(context).catch((error) => {
      notify.error(error);
      return "Calendar";
    });
    if (context !== useDiary.getState().context) return;
    useStartup.setState({ firstScreen });
    stops.push(...BACKGROUND_WORK.map((start) => start(context)));
  });
  return () => stopAll([closeDiary, unsubscribe]);
}

let running = [];

/**
 * Returns the way to stop everything that it started. Android mounts the app anew in the same
 * JavaScript when the text size changes, or after a swipe from Recents, and may unmount the old one
 * only afterwards.
 */
export function startApp() {
  stopAll(running);
  // Browser tests read what was stored, and make a service fail as only a phone's would.
  if (settings.emulator) Object.assign(globalThis, { diaryServices: services, diaryContext });
  const appState = AppState.addEventListener("change", followDeviceLocale);
  const stops = [
    followDiary(),
    followSession(loadPreferences().catch(notify.error)),
    startSession(),
    watchAccess(),
    watchToday(),
    watchTodayLink(),
    () => appState.remove(),
    dismissQuestion,
  ];
  running = stops;
  return () => stopAll(stops);
}
