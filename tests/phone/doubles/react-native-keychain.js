// react-native-keychain's generic passwords, as its Objective-C and Kotlin treat them.

export const { ACCESSIBLE } = jest.requireActual("react-native-keychain/src/enums");

/** Items by service. A global, as a keychain outlives a restart of the app, and even an uninstall. */
export const keychain = (globalThis.keychain ??= new Map());

export async function setGenericPassword(username, password, { service, accessible }) {
  if (!username || !password) throw new Error("you passed empty or null username/password");
  keychain.set(service, { username, password, accessible });
  return { service, storage: "keychain" };
}

export async function getGenericPassword({ service }) {
  if (!keychain.has(service)) return false;
  const { username, password } = keychain.get(service);
  return { service, username, password, storage: "keychain" };
}

export async function resetGenericPassword({ service }) {
  keychain.delete(service);
  return true;
}
