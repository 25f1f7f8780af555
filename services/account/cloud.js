import { failure } from "../../utils/errors.js";
import { answerTo } from "./firebase.js";

/** A function that has been idle has to start first. */
const CALL_PATIENCE_MS = 30_000;

/** Reading ten years of records takes several requests. */
const LIST_PATIENCE_MS = 120_000;

/** The server: its functions, and the user's documents. Their SDKs load on first use. */
export function createCloud({ app, firebaseAuth, settings, network }) {
  const isOn = !settings.emulator?.authOnly;
  let client;

  async function connect() {
    const { connectCloud } = await import("./cloudClient.js");
    await firebaseAuth.authStateReady();
    return (client ??= connectCloud(app, settings.emulator));
  }

  async function checkReachable() {
    if (!isOn) throw failure("serverOff", "Only the Auth emulator is running.");
    if (!(await network.isOnline())) throw failure("offline", "There is no connection.");
  }

  async function ask(request, patienceMs) {
    await checkReachable();
    return answerTo(connect().then(request), patienceMs);
  }

  // `kind` is "journals" or "entries".
  return {
    /** False when only the Auth emulator runs. Every request then fails with `serverOff`. */
    isOn,
    checkReachable,
    call: (name, data, patienceMs = CALL_PATIENCE_MS) =>
      ask((server) => server.call(name, data), patienceMs),
    saveProfile: (userId, profile) => ask((server) => server.saveProfile(userId, profile)),
    putRecord: (userId, kind, record) => ask((server) => server.putRecord(userId, kind, record)),
    /** Sets or clears `deletedAt`. Resolves to false if there is no such record. */
    markDeleted: (userId, kind, id, isDeleted) =>
      ask((server) => server.markDeleted(userId, kind, id, isDeleted)),
    listRecords: (userId, kind) =>
      ask((server) => server.listRecords(userId, kind), LIST_PATIENCE_MS),
  };
}
