import { Linking } from "react-native";
import { settings } from "../settings.js";

export const links = {
  /** Firebase's settings for an emailed link that opens this app. */
  destination: () => ({
    url: `https://${settings.firebase.authDomain}`,
    handleCodeInApp: true,
    iOS: { bundleId: settings.appId },
    android: { packageName: settings.appId },
  }),

  /** Gives the link that started the app, and each that arrives while it runs. */
  watch(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
