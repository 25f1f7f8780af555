import { initializeApp } from "firebase-admin/app";
import { HttpsError, onCall } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { deleteOwnAccount, finishBegunDeletions, isUserGone } from "./deletion.js";
import { purgeDeleted } from "./purge.js";
import { buyPlan, plansOnOffer, tierOfUser } from "./tier.js";

initializeApp();

const LONG_JOB = { timeoutSeconds: 540 };

/** A function that acts on its caller. The id comes from the token, never from the request. */
const forCaller = (act, options = {}) =>
  onCall(options, ({ auth, data }) => {
    if (!auth) throw new HttpsError("unauthenticated", "Sign in first.");
    return act(auth, data);
  });

export const listPlans = forCaller(plansOnOffer);

export const readTier = forCaller(({ uid }) => tierOfUser(uid));

export const purchase = forCaller(({ uid }, data) => buyPlan(uid, data?.planId));

export const deleteAccount = forCaller(deleteOwnAccount, LONG_JOB);

/**
 * Lets a phone that missed the reply to `deleteAccount` learn that it worked. That phone can no
 * longer sign in, so this takes no token. It changes nothing, and an id cannot be guessed.
 */
export const isAccountGone = onCall(({ data }) => isUserGone(data?.userId));

export const purge = onSchedule({ ...LONG_JOB, schedule: "every day 03:00" }, async () => {
  await finishBegunDeletions();
  await purgeDeleted(Date.now());
});
