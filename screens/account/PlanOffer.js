import { useReducer, useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import AppText from "../../components/AppText.js";
import Notice from "../../components/Notice.js";
import OptionTiles from "../../components/OptionTiles.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import { ask, errorText, notify } from "../../stores/feedback.js";
import { hasServer } from "../../stores/session.js";
import { listPlans, purchasePlan } from "../../stores/tier.js";
import { useTask } from "./useTask.js";

/** The two plans and Subscribe. If the server will not sell, it says so before any tap. */
export default function PlanOffer() {
  const { t } = useTranslation();
  // Each retry makes a new function, which is what loads it again.
  const [request, retry] = useReducer(() => () => listPlans(), listPlans);
  const { value: plans, error } = useLoaded(request);
  const [planId, setPlanId] = useState("yearly");
  const isForSale = plans?.some(({ id, forSale }) => id === planId && forSale);
  const options = [
    { value: "monthly", label: t("paywall.monthly"), icon: "today" },
    { value: "yearly", label: t("paywall.yearly"), icon: "calendar" },
  ];

  const buying = useTask(async () => {
    const { label } = options.find(({ value }) => value === planId);
    const confirm = t("paywall.subscribe");
    if (await ask({ icon: "sparkles", title: label, text: t("paywall.test"), confirm })) {
      await purchasePlan(planId);
      notify.success(t("paywall.active"));
    } else {
      notify.warning(t("paywall.cancelled"));
    }
  });

  return (
    <>
      {error && (
        <Notice
          icon="warning"
          tone="warning"
          text={errorText(error)}
          action={hasServer() && { label: t("common.retry"), onPress: retry }}
        />
      )}
      {isForSale === false && (
        <Notice icon="warning" tone="warning" text={t("errors.purchaseRefused")} />
      )}
      <OptionTiles
        label={t("paywall.plan")}
        options={options}
        value={planId}
        onChange={setPlanId}
      />
      <ActionButton
        label={t("paywall.subscribe")}
        disabled={!isForSale}
        busy={buying.busy || (!plans && !error)}
        onPress={buying.onPress}
      />
      {isForSale && (
        <AppText variant="caption" tone="hint" center>
          {t("paywall.test")}
        </AppText>
      )}
    </>
  );
}
