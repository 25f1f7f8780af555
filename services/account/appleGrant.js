// Firebase's JavaScript SDK revokes only Apple's access tokens, and Apple's sheet gives a code. So
// this is the documented REST call, sent as Firebase's own iOS SDK sends it.
import { authEmulatorUrl } from "./firebase.js";

const ENDPOINT = "identitytoolkit.googleapis.com/v2/accounts:revokeToken";

/** `code` is from Apple's sheet, and `idToken` is Firebase's for the same user. */
export async function revokeAppleGrant({ emulator, firebase, appId }, { code, idToken }) {
  const base = emulator ? `${authEmulatorUrl(emulator)}/` : "https://";
  const { ok, status } = await fetch(`${base}${ENDPOINT}?key=${firebase.apiKey}`, {
    method: "POST",
    headers: { "Content-Type": "application/json", "X-Ios-Bundle-Identifier": appId },
    body: JSON.stringify({ providerId: "apple.com", tokenType: "CODE", token: code, idToken }),
  });
  if (ok) return;
  throw Object.assign(new Error("Apple's grant stands."), { code: `auth/revoke-${status}` });
}
