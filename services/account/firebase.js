import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth } from "firebase/auth";
import { withDeadline } from "../../utils/deadline.js";
import { failure } from "../../utils/errors.js";

/** Firebase's own timeouts are 30 to 70 s, which is longer than anyone watches a spinner. */
const PATIENCE_MS = 15_000;

const OUR_CODES = {
  "auth/network-request-failed": "noAnswer",
  "auth/timeout": "noAnswer",
  "auth/internal-error": "noAnswer",
  "auth/invalid-email": "badEmail",
  "auth/invalid-action-code": "badCode",
  "auth/expired-action-code": "badCode",
  "auth/too-many-requests": "tooManyTries",
  "auth/quota-exceeded": "tooManyTries",
  "auth/user-mismatch": "otherAccount",
  "auth/user-disabled": "signInRefused",
  "auth/invalid-credential": "signInRefused",
  "auth/operation-not-allowed": "signInRefused",
  // The Functions SDK reports a request that never arrived as "internal".
  "functions/internal": "noAnswer",
  "functions/unavailable": "noAnswer",
  "functions/deadline-exceeded": "noAnswer",
  "functions/unauthenticated": "signInAgain",
};

export const authEmulatorUrl = ({ host, authPort }) => `http://${host}:${authPort}`;

/** Starts the two parts of Firebase that start-up needs. `name` tells several apps apart. */
export function startFirebase({ settings, persistence, name }) {
  const app = initializeApp(settings.firebase, name);
  const firebaseAuth = initializeAuth(app, { persistence });
  if (settings.emulator) {
    connectAuthEmulator(firebaseAuth, authEmulatorUrl(settings.emulator), {
      disableWarnings: true,
    });
  }
  return { app, firebaseAuth };
}

/** Awaits a request, and turns a refusal or a long silence into a failure that we can explain. */
export async function answerTo(request, patienceMs = PATIENCE_MS) {
  try {
    return await withDeadline(request, patienceMs);
  } catch (error) {
    const code = error.details?.refusal ?? OUR_CODES[error.code];
    throw code ? failure(code, error.message) : error;
  }
}
