import { createHash } from "node:crypto";
import { waitFor } from "@testing-library/react-native";
import { serveFirebase } from "./doubles/firebaseServer.js";
import { keychain } from "./doubles/react-native-keychain.js";

const mockStorage = require("@react-native-async-storage/async-storage");
const mockSignInWithApple = jest.fn();

jest.mock("react-native-keychain", () => require("./doubles/react-native-keychain.js"));
jest.mock("@react-native-community/netinfo", () => require("./doubles/netinfo.js"));
jest.mock("expo-crypto", () => require("./doubles/expo-crypto.js"));
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  isAvailableAsync: async () => true,
  signInAsync: mockSignInWithApple,
}));
jest.mock("../../services/files", () => ({}));
jest.mock("../../stores/feedback.js", () => ({}));
jest.mock("../../services/index.js", () => {
  const { accountServices } = require("../../services/account/index.js");
  return { services: { ...accountServices, storage: mockStorage, clock: Date } };
});

const EMAIL = "maria@example.com";
const ACTION = "https://demo-diary.firebaseapp.com/__/auth/action?apiKey=k&mode=signIn&oobCode=a-1";
const LINK = `https://demo-diary.firebaseapp.com/__/auth/links?link=${encodeURIComponent(ACTION)}`;

const eventually = (check) => waitFor(check, { timeout: 30_000 });

let server;
let stop;

/** Starts the app afresh, opened by `link`. Storage and the keychain stay as they were. */
async function launch(link = null) {
  const { fetch } = globalThis;
  stop?.();
  jest.resetModules();
  jest.doMock("@react-native-async-storage/async-storage", () => mockStorage);
  const { Linking } = require("react-native");
  const app = {};
  Linking.getInitialURL = async () => link;
  Linking.addEventListener = (_, listener) => {
    app.open = (url) => listener({ url });
    return { remove() {} };
  };
  Object.assign(app, require("../../stores/session.js"), require("../../stores/signIn.js"));
  // Loading Expo anew has put its own fetch back.
  globalThis.fetch = fetch;
  app.becomes = (status) => eventually(() => expect(app.useSession.getState().status).toBe(status));
  stop = app.startSession();
  await eventually(() => expect(app.useSession.getState().status).not.toBe("restoring"));
  return app;
}

async function signedIn() {
  const app = await launch();
  await app.sendLink(EMAIL, "de");
  await app.open(LINK);
  expect(app.useSignIn.getState().problem).toBe(null);
  return app;
}

beforeEach(() => {
  globalThis.diarySettings = { emulator: { host: "127.0.0.1", authPort: 9099, authOnly: true } };
  server = serveFirebase();
  keychain.clear();
  return mockStorage.clear();
});

afterAll(() => stop());

test("the emailed link signs in a running app, and only the keychain holds the tokens", async () => {
  const app = await signedIn();
  expect(app.useSession.getState().user).toEqual({ id: "maria-example-com", email: EMAIL });
  expect(server.received.sendOobCode).toMatchObject({
    canHandleCodeInApp: true,
    iOSBundleId: "com.example.dailyvideodiary",
    androidPackageName: "com.example.dailyvideodiary",
  });
  expect(server.received.signInWithEmailLink).toMatchObject({ email: EMAIL, oobCode: "a-1" });
  expect([...keychain.values()]).toMatchObject([
    {
      password: expect.stringContaining("secret-token"),
      accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
    },
  ]);
  const stored = await mockStorage.multiGet(await mockStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain("secret-token");

  await app.signOut();
  await eventually(() => expect(keychain.size).toBe(0));
});

test("the link signs in an app that it has to start", async () => {
  await (await launch()).sendLink(EMAIL);
  await (await launch(LINK)).becomes("signedIn");
});

test("a session is restored before the server answers, and ends if the user is gone", async () => {
  await signedIn();
  let answer;
  server.delay = new Promise((resolve) => (answer = resolve));
  const app = await launch();
  await app.becomes("signedIn");
  server.refusal = "USER_NOT_FOUND";
  answer();
  await app.becomes("signedOut");
});

test("a keychain that outlived an uninstall signs nobody in", async () => {
  await signedIn();
  await mockStorage.clear();
  const app = await launch();
  await eventually(() => expect(keychain.size).toBe(0));
  await app.becomes("signedOut");
});

test("a slow network gives the retry message after 15 seconds", async () => {
  const app = await launch();
  server.delay = new Promise(() => {});
  jest.useFakeTimers();
  const sending = app.sendLink(EMAIL);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(app.useSignIn.getState().busy).toBe("send");
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();
  expect(await sending).toBe(false);
  expect(app.useSignIn.getState()).toMatchObject({ sentTo: null, problem: { code: "noAnswer" } });
});

test("Apple gets the hash of a fresh nonce, and Firebase the nonce; cancelling is silent", async () => {
  const app = await launch();
  mockSignInWithApple.mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" });
  expect(await app.signInWithApple()).toBe(false);
  expect(app.useSignIn.getState().problem).toBe(null);

  mockSignInWithApple.mockResolvedValueOnce({ identityToken: "apple-token" });
  await app.signInWithApple();
  await app.becomes("signedIn");
  const [[first], [second]] = mockSignInWithApple.mock.calls;
  const sent = new URLSearchParams(server.received.signInWithIdp.postBody);
  expect([sent.get("providerId"), sent.get("id_token")]).toEqual(["apple.com", "apple-token"]);
  expect(second.nonce).toBe(createHash("sha256").update(sent.get("nonce")).digest("hex"));
  expect(second.nonce).not.toBe(first.nonce);
});

test("Apple's grant is revoked with a fresh code, and only for someone who gave one", async () => {
  const app = await signedIn();
  const { auth } = require("../../services/index.js").services;
  await auth.leaveApple();
  expect(server.received.revokeToken).toBeUndefined();
  await app.signOut();

  for (const authorizationCode of ["spent", "fresh"]) {
    mockSignInWithApple.mockResolvedValueOnce({ identityToken: "apple-token", authorizationCode });
  }
  await app.signInWithApple();
  await auth.leaveApple();
  expect(server.received.revokeToken).toEqual({
    providerId: "apple.com",
    tokenType: "CODE",
    token: "fresh",
    idToken: server.received.lookup.idToken,
  });
});
