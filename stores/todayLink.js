import { Linking } from "react-native";
import { create } from "zustand";
import { services } from "../services/index.js";
import { TODAY_LINK } from "../services/widget/common.js";

/** A tap on the widget or a reminder waits here until the screens can open today's Clip Picker. */
export const useTodayLink = create(() => ({ isWaiting: false }));

export const settleTodayLink = () => useTodayLink.setState({ isWaiting: false });

export function watchTodayLink() {
  const tapped = () => useTodayLink.setState({ isWaiting: true });
  const opened = (url) => url === TODAY_LINK && tapped();
  Linking.getInitialURL().then(opened);
  const subscription = Linking.addEventListener("url", ({ url }) => opened(url));
  const stopTaps = services.reminders.onTap(tapped);
  return () => {
    subscription.remove();
    stopTaps();
  };
}
