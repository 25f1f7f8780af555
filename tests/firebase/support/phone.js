// A phone in Node: the app's own services and a real diary, signed in to the emulators.
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { inMemoryPersistence } from "firebase/auth";
import { readSettings } from "../../../config/settings.cjs";
import { saveMoment } from "../../../diary/saving/commit.js";
import { createAuth } from "../../../services/account/auth.js";
import { createLocalBilling } from "../../../services/account/billing.js";
import { createCloud } from "../../../services/account/cloud.js";
import { startFirebase } from "../../../services/account/firebase.js";
import { createNodeFiles } from "../../../tools/driver/files.js";
import { createFileStorage } from "../../../tools/driver/storage.js";
import { newPlace, openFaulty, pick } from "../../support/faultyDiary.js";
import { scratchFolder } from "../../support/videos.js";
import { address } from "./server.js";

const settings = { ...readSettings({}), emulator: address };
const links = { destination: () => ({ url: "http://127.0.0.1/", handleCodeInApp: true }) };

function createNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    watch(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(now) {
      isOnline = now;
      listeners.forEach((listener) => listener(now));
    },
  };
}

/** The account services of a fresh install. `apple` stands in for Apple's sheet. */
export async function newInstall(apple) {
  const firebase = startFirebase({
    settings,
    persistence: inMemoryPersistence,
    name: randomUUID(),
  });
  const storage = createFileStorage(createNodeFiles(scratchFolder()));
  const auth = createAuth({ ...firebase, storage, settings, links, apple });
  const network = createNetwork();
  await auth.restore();
  return { auth, network, cloud: createCloud({ ...firebase, settings, network }) };
}

/** Apple's sheet, on a phone whose Apple ID is `sub`. The emulator takes JSON for a signed token. */
export const newAppleSheet = () => ({
  sub: randomUUID(),
  isAvailable: async () => true,
  async authorise() {
    const idToken = JSON.stringify({ sub: this.sub, email: `${this.sub}@example.com` });
    return { idToken, rawNonce: "n", code: "c" };
  },
});

async function signInByLink(auth) {
  const email = `${randomUUID()}@example.com`;
  await auth.sendLink(email);
  await auth.signInWithCode(email, await auth.emulatorCode(email));
}

/** A new user, signed in by an emailed link, or through `apple` if it is given. */
export async function newAccount(apple) {
  const { auth, ...rest } = await newInstall(apple);
  await (apple ? auth.signInWithApple() : signInByLink(auth));
  return { ...rest, auth, email: auth.user().email, userId: auth.user().id };
}

/** A use case's context for a new user, on a new phone or at the `place` of an earlier one. */
export async function newPhone(place, apple) {
  place ??= await newPlace();
  const account = await newAccount(apple);
  const crashes = { reported: [], report: (error) => crashes.reported.push(error) };
  const context = await openFaulty(
    { ...place, userId: account.userId, today: null },
    (services) => {
      const billing = createLocalBilling({ ...services, ...account, whose: () => account.userId });
      Object.assign(services, account, { billing, crashes });
    },
  );
  const save = async (name, dayKey, { journalId = context.journalId, ...fields } = {}) =>
    saveMoment(context, { journalId, moment: await pick(context, name, dayKey, fields) });
  return { ...context, place, save };
}

/** Runs `check` until it no longer throws. */
export async function eventually(check) {
  for (const deadline = Date.now() + 60_000; ; await sleep(20)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}
