import * as StoreReview from "expo-store-review";
import { Linking } from "react-native";
import { failure } from "../../utils/errors.js";

export const rating = {
  /** Prefers the store's page: the system rations its in-app prompt, and may show nothing. */
  async ask() {
    const page = StoreReview.storeUrl();
    if (page) return Linking.openURL(page);
    if (await StoreReview.isAvailableAsync()) return StoreReview.requestReview();
    throw failure("noStore", "This copy of the app did not come from a store.");
  },
};
