import { AppState } from "react-native";
import { create } from "zustand";
import { DAY_MS } from "../diary/days.js";
import { tierOf } from "../diary/tier.js";
import { services } from "../services/index.js";

const FREE = { tier: "free", isPaid: false, proExpiresAt: null };

/** `tier` is "free", "paid" or "lapsed". */
export const useTier = create(() => FREE);

/** Follows the signed-in user's tier: the stored one at once, the server's whenever it answers. */
export function watchTier() {
  const { billing, clock, crashes, network } = services;
  let isWatching = true;
  let lapse;

  async function read() {
    const status = await billing.getStatus();
    if (!isWatching) return;
    const { isPro, proExpiresAt } = status;
    useTier.setState({ tier: tierOf(status), isPaid: isPro, proExpiresAt });
    clearTimeout(lapse);
    if (isPro && proExpiresAt) {
      // A timer of over 24 days overflows and fires at once.
      lapse = setTimeout(read, Math.min(Date.parse(proExpiresAt) - clock.now(), DAY_MS));
    }
  }

  function refresh() {
    read();
    billing.restore().catch((error) => error.expected || crashes.report(error));
  }

  read();
  const foreground = AppState.addEventListener("change", (now) => now === "active" && refresh());
  const stops = [billing.onChange(read), network.watch((isOnline) => isOnline && refresh())];
  return () => {
    isWatching = false;
    clearTimeout(lapse);
    foreground.remove();
    stops.forEach((stop) => stop());
    useTier.setState(FREE);
  };
}

export const listPlans = () => services.billing.getPlans();

export const purchasePlan = (planId) => services.billing.purchase(planId);

export const restorePurchase = () => services.billing.restore();
