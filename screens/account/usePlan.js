import { useTranslation } from "react-i18next";
import { dayKeyOf } from "../../diary/days.js";
import { notify } from "../../stores/feedback.js";
import { restorePurchase, useTier } from "../../stores/tier.js";
import { useTask } from "./useTask.js";

/** The user's tier in words, with the day on which it ends or ended. */
export function usePlanText() {
  const { t } = useTranslation();
  const { isPaid, proExpiresAt } = useTier();
  if (!proExpiresAt) return isPaid ? t("paywall.active") : t("account.free");
  const dayKey = dayKeyOf(Date.parse(proExpiresAt));
  return isPaid ? t("account.paidUntil", { dayKey }) : t("account.lapsed", { dayKey });
}

export function useRestorePurchase() {
  const { t } = useTranslation();
  return useTask(async () => {
    const { isPro } = await restorePurchase();
    if (isPro) notify.success(t("paywall.active"));
    else notify.warning(t("account.nothingToRestore"));
  });
}
