// The emulators, and the operator's view of what they hold.
import { createRequire } from "node:module";
import { after } from "node:test";
import { emulatorsForTests, PROJECT_ID } from "../../../tools/emulators.js";
import { inProject } from "../../../tools/project.js";

const emulators = await emulatorsForTests();
export const { address } = emulators;

// With these the Admin SDK, here and in any script that a test runs, talks only to the emulators.
Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
  FIRESTORE_EMULATOR_HOST: `${address.host}:${address.firestorePort}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${address.host}:${address.authPort}`,
  METADATA_SERVER_DETECTION: "none",
});

/** The functions as they are when deployed: in this process, outside the Functions emulator. */
export const deployed = await import("../../../functions/index.js");

const requireOnServer = createRequire(inProject("functions", "index.js"));
export const database = requireOnServer("firebase-admin/firestore").getFirestore();
export const users = requireOnServer("firebase-admin/auth").getAuth();

after(async () => {
  await database.terminate();
  await emulators.stop();
});

/** Writes `[path, fields]` pairs, past the rules. */
export async function seed(documents) {
  for (let first = 0; first < documents.length; first += 500) {
    const batch = database.batch();
    for (const [path, fields] of documents.slice(first, first + 500)) {
      batch.set(database.doc(path), fields);
    }
    await batch.commit();
  }
}

export async function recordsOf(userId, kind) {
  const { docs } = await database.collection(`users/${userId}/${kind}`).get();
  return Object.fromEntries(docs.map((one) => [one.id, one.data()]));
}

/** What the server holds of a user. */
export async function tracesOf(userId) {
  const user = database.doc(`users/${userId}`);
  const hasAccount = (await users.getUsers([{ uid: userId }])).users.length > 0;
  const collections = (await user.listCollections()).map(({ id }) => id);
  return [hasAccount && "account", (await user.get()).exists && "user", ...collections].filter(
    Boolean,
  );
}
