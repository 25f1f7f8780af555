// Keeps the reminders and the widget in step with the diary, the day and the language.
import { AppState } from "react-native";
import { create } from "zustand";
import { todayKey } from "../diary/days.js";
import { syncReminders, syncWidget } from "../diary/nudges.js";
import { readReminderSettings, writeReminderSettings } from "../diary/reminderSettings.js";
import { services } from "../services/index.js";
import { i18next } from "../translations/index.js";
import { oneAtATime } from "../utils/async.js";
import { diaryContext } from "./diary.js";
import { usePreferences } from "./preferences.js";
import { useClock } from "./today.js";

/** `settings` is null until read. */
export const useReminders = create(() => ({ settings: null, permission: null }));

const inTurn = oneAtATime();
const report = (error) => services.crashes.report(error, {});
const t = (key) => i18next.t(key);

const updateWidget = (context) =>
  inTurn(() =>
    syncWidget(context, {
      today: t("widget.today"),
      captured: t("widget.captured"),
      notYet: t("widget.notYet"),
    }),
  );

const updateReminders = (context) =>
  inTurn(() =>
    syncReminders(context, {
      channelName: t("reminders.title"),
      title: t("reminders.notificationTitle"),
      text: t("reminders.notificationText"),
      prompt: (promptId) => t(`prompts.${promptId}`),
    }),
  );

export function runNudges(context) {
  function update() {
    if (diaryContext() !== context) return;
    updateWidget(context).catch(report);
    updateReminders(context).catch(report);
  }
  /** The permission can be changed in Settings while the app is away. */
  async function readState() {
    const settings = await readReminderSettings(context);
    const permission = await context.reminders.permission();
    if (diaryContext() !== context || permission === useReminders.getState().permission) return;
    useReminders.setState({ settings, permission });
    update();
  }
  const refresh = () => readState().catch(report);
  refresh();
  const appState = AppState.addEventListener("change", refresh);
  const stops = [
    () => appState.remove(),
    () => useReminders.setState(useReminders.getInitialState()),
    useClock.subscribe(update),
    usePreferences.subscribe((now, before) => now.language !== before.language && update()),
    context.book.subscribe(({ type, before, after }) => {
      if (type === "journal" || (after ?? before).dayKey >= todayKey(context.clock)) update();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Takes a signed-out user's picture off the home screen, and ends their reminders. */
export function clearNudges() {
  updateWidget(services).catch(report);
  inTurn(() => services.reminders.cancel()).catch(report);
}

/** Switching the reminder on asks for permission, and leaves it off if that is refused. */
export async function changeReminders(change) {
  const context = diaryContext();
  if (change.enabled) {
    const permission = await context.reminders.permission({ ask: true });
    useReminders.setState({ permission });
    if (permission !== "granted") return;
  }
  await inTurn(async () => {
    const settings = { ...(await readReminderSettings(context)), ...change };
    await writeReminderSettings(context, settings);
    useReminders.setState({ settings });
  });
  await updateReminders(context);
}
