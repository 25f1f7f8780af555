import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { deleteMatches } from "./paging.js";
import { refusal } from "./refusal.js";

/** Firebase's own limit for deleting a user from a client, in seconds. */
const RECENT_SIGN_IN_S = 5 * 60;

const isUnknownUser = (error) => error.code === "auth/user-not-found";

/** Safe to repeat. The marked user document goes last, so a run that dies can be found again. */
async function removeEverything(user) {
  for (const records of await user.listCollections()) await deleteMatches(records);
  try {
    await getAuth().deleteUser(user.id);
  } catch (error) {
    if (!isUnknownUser(error)) throw error;
  }
  await getFirestore().recursiveDelete(user);
}

export async function deleteOwnAccount({ uid, token }) {
  const user = getFirestore().collection("users").doc(uid);
  const isRecent = Date.now() / 1000 - token.auth_time <= RECENT_SIGN_IN_S;
  if (!isRecent && !(await user.get()).get("isBeingDeleted")) {
    throw refusal("signInAgain", "Sign in again to delete this account.");
  }
  // Replacing the document ends the tier, so the rules refuse any upload that is still on its way.
  await user.set({ isBeingDeleted: true });
  await removeEverything(user);
}

export async function finishBegunDeletions() {
  const begun = await getFirestore().collection("users").where("isBeingDeleted", "==", true).get();
  for (const user of begun.docs) await removeEverything(user.ref);
}

export async function isUserGone(userId) {
  try {
    await getAuth().getUser(userId);
    return false;
  } catch (error) {
    if (isUnknownUser(error)) return true;
    if (error.code !== "auth/invalid-uid") throw error;
    throw new HttpsError("invalid-argument", "userId must be a user's id.");
  }
}
