import { HttpsError } from "firebase-functions/https";

/** A refusal that the app can explain: `code` is one of its own error codes. */
export const refusal = (code, message) =>
  new HttpsError("failed-precondition", message, { refusal: code });
