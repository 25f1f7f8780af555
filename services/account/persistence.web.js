// A browser has no keychain.
export { browserLocalPersistence as persistence } from "firebase/auth";
