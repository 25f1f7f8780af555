// The system's notification centre, as expo-notifications' Swift and Kotlin present it.
import { Platform } from "react-native";

const IOS_PENDING_LIMIT = 64;
const tapListeners = new Set();
let lastResponse = null;
let handler = null;

/** `answer` is what the user says when asked. `pending` holds the requests by identifier. */
export const notificationCentre = {
  status: "undetermined",
  answer: "granted",
  pending: new Map(),
  channels: new Map(),
  shown: [],
  /** A request falls due with the app open. With no handler to allow it, nothing is shown. */
  async fire(identifier) {
    notificationCentre.pending.delete(identifier);
    const behaviour = await handler?.handleNotification({ request: { identifier } });
    if (behaviour?.shouldShowList) notificationCentre.shown.push(identifier);
  },
  tap() {
    lastResponse = { actionIdentifier: "expo.modules.notifications.actions.DEFAULT" };
    for (const listener of tapListeners) listener(lastResponse);
  },
};

export const { SchedulableTriggerInputTypes } = jest.requireActual(
  "expo-notifications/build/Notifications.types",
);
export const { AndroidImportance } = jest.requireActual(
  "expo-notifications/build/NotificationChannelManager.types",
);
const { parseTrigger } = jest.requireActual("expo-notifications/build/scheduleNotificationAsync");

export async function getPermissionsAsync() {
  const { status } = notificationCentre;
  return {
    status: Platform.OS === "android" && status === "undetermined" ? "denied" : status,
    granted: status === "granted",
    canAskAgain: status !== "denied",
  };
}

export function requestPermissionsAsync() {
  if (notificationCentre.status === "undetermined")
    notificationCentre.status = notificationCentre.answer;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id, channel) {
  notificationCentre.channels.set(id, channel);
}

export async function scheduleNotificationAsync({ identifier, content, trigger: given }) {
  const trigger = parseTrigger(given);
  if (Platform.OS === "android" && trigger.type === "calendar") {
    throw new Error("Trigger of type: calendar is not supported on Android.");
  }
  if (Platform.OS === "android" || notificationCentre.pending.size < IOS_PENDING_LIMIT) {
    notificationCentre.pending.set(identifier, { content, trigger });
  }
  return identifier;
}

export const cancelAllScheduledNotificationsAsync = async () => notificationCentre.pending.clear();

export const dismissAllNotificationsAsync = async () => void notificationCentre.shown.splice(0);

export function setNotificationHandler(given) {
  handler = given;
}

export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
