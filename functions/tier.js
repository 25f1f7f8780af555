import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { refusal } from "./refusal.js";

const PLANS = [
  { id: "monthly", months: 1 },
  { id: "yearly", months: 12 },
];

/** There is no vendor to verify a receipt, so only the emulator sells, and it charges nothing. */
const isSelling = () => process.env.FUNCTIONS_EMULATOR === "true";

const userDocument = (userId) => getFirestore().collection("users").doc(userId);

export const plansOnOffer = () => PLANS.map((plan) => ({ ...plan, forSale: isSelling() }));

export async function tierOfUser(userId) {
  const user = await userDocument(userId).get();
  return {
    isPro: user.get("isPro") === true,
    proExpiresAt: user.get("proExpiresAt")?.toDate().toISOString() ?? null,
  };
}

/** Makes the user paid until `end`, a Date. One that has come already leaves them lapsed. */
export async function setPaidUntil(userId, end) {
  // Fails for a deleted account, whose token stays valid for up to an hour.
  await getAuth().getUser(userId);
  await userDocument(userId).set({ isPro: end > Date.now(), proExpiresAt: end }, { merge: true });
  return tierOfUser(userId);
}

/** The same day of a later month, or that month's last day if it is shorter. */
export function monthsAfter(start, months) {
  const end = new Date(start);
  end.setUTCMonth(end.getUTCMonth() + months);
  if (end.getUTCDate() !== start.getUTCDate()) end.setUTCDate(0);
  return end;
}

export async function buyPlan(userId, planId) {
  const plan = PLANS.find(({ id }) => id === planId);
  if (!plan) throw new HttpsError("invalid-argument", "planId must be monthly or yearly.");
  if (!isSelling()) throw refusal("purchaseRefused", "This server takes no purchases.");

  // Counted from now, so a repeated request buys nothing twice. It never shortens the tier.
  const end = monthsAfter(new Date(), plan.months);
  const tier = await tierOfUser(userId);
  const lastsLonger = tier.isPro && (!tier.proExpiresAt || new Date(tier.proExpiresAt) > end);
  return lastsLonger ? tier : setPaidUntil(userId, end);
}
