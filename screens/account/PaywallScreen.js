import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import ActionButton from "../../components/ActionButton.js";
import DayFan from "../../components/DayFan.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { useAbilities } from "../../stores/abilities.js";
import { useTier } from "../../stores/tier.js";
import PlanOffer from "./PlanOffer.js";
import { usePlanText, useRestorePurchase } from "./usePlan.js";

/** On a shorter screen, in points, the picture would push Subscribe out of view. */
const ROOM_FOR_PICTURE = 760;

export default function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const isPaid = useTier((state) => state.isPaid);
  const { height } = useWindowDimensions();
  const plan = usePlanText();
  const restoring = useRestorePurchase();
  // 4K is promised only once this phone has passed the self-test for it.
  const makes4k = useAbilities().abilities?.resolutions.includes(2160);

  return (
    <Page title={t("account.upgrade")}>
      {height >= ROOM_FOR_PICTURE && <DayFan />}
      <RowGroup>
        <Row icon="water" title={t("paywall.noWatermark")} />
        <Row icon="copy" title={t("paywall.backup")} hint={t("backup.onThisPhone")} />
        {makes4k && <Row icon="tv" title={t("paywall.sharp")} />}
      </RowGroup>
      {makes4k === false && <Notice text={t("paywall.noSharp")} />}
      {isPaid ? (
        <>
          <Notice icon="checkmark-circle" tone="success" text={plan} />
          <ActionButton label={t("common.done")} onPress={navigation.goBack} />
        </>
      ) : (
        <>
          <PlanOffer />
          <ActionButton kind="quiet" compact label={t("account.restore")} {...restoring} />
        </>
      )}
    </Page>
  );
}
