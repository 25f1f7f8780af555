// Local notifications. A repeating one can neither skip a day nor change its text, so each day has
// its own.
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL = "reminders";

// Otherwise a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function triggerAt(dayKey, time) {
  const [year, month, day] = dayKey.split("-").map(Number);
  const [hour, minute] = time.split(":").map(Number);
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  // On iOS a date becomes a countdown, which a change of zone would put off. A calendar trigger
  // follows the wall clock, and is Gregorian whatever the phone's calendar. Android has none.
  return Platform.OS === "ios"
    ? { type: CALENDAR, year, month, day, hour, minute }
    : { type: DATE, date: new Date(year, month - 1, day, hour, minute), channelId: CHANNEL };
}

export const reminders = {
  /** "granted", "denied" or "undetermined". With `ask`, the system's question is shown if it can be. */
  async permission({ ask = false } = {}) {
    const { granted, canAskAgain } = await (ask
      ? Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      : Notifications.getPermissionsAsync());
    if (granted) return "granted";
    // Android says "denied" before it has ever asked.
    return canAskAgain && !ask ? "undetermined" : "denied";
  },

  /** Replaces the schedule. `time` is "hh:mm"; `days` are `{ dayKey, title, text, prompt }`. */
  async schedule(time, withPrompt, { channelName, days }) {
    await reminders.cancel();
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    for (const { dayKey, title, text, prompt } of days) {
      await Notifications.scheduleNotificationAsync({
        identifier: dayKey,
        content: { title, body: withPrompt ? prompt : text, sound: true },
        trigger: triggerAt(dayKey, time),
      });
    }
  },

  /** Also takes down those already shown, which would go on asking for a day that is captured. */
  async cancel() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Tells of the tap that started the app, and of each while it runs. Returns the way to stop. */
  onTap(listener) {
    function tapped() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) tapped();
    const subscription = Notifications.addNotificationResponseReceivedListener(tapped);
    return () => subscription.remove();
  },
};
