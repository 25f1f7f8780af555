/** "free", "paid" or "lapsed", from a status of `Billing`. */
export function tierOf({ isPro, proExpiresAt }) {
  if (isPro) return "paid";
  return proExpiresAt ? "lapsed" : "free";
}

export const tierNow = async ({ billing }) => tierOf(await billing.getStatus());

export const isPaidNow = async (context) => (await tierNow(context)) === "paid";
