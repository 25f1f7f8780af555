import { getReactNativePersistence } from "firebase/auth";
import * as Keychain from "react-native-keychain";

// Readable in the background once the phone has been unlocked, and never copied to another phone.
const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

/** Where Firebase keeps the session: one keychain item for each of its keys. */
export const persistence = getReactNativePersistence({
  async getItem(service) {
    const item = await Keychain.getGenericPassword({ service });
    return item ? item.password : null;
  },
  setItem: (service, value) =>
    Keychain.setGenericPassword("session", value, { service, accessible }),
  removeItem: (service) => Keychain.resetGenericPassword({ service }),
});
