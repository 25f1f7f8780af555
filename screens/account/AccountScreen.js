import Constants from "expo-constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import GroupLabel from "../../components/GroupLabel.js";
import LanguageSheet, { useLanguageName } from "../../components/LanguageSheet.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import ThemeChooser from "../../components/ThemeChooser.js";
import { ask, notify } from "../../stores/feedback.js";
import { hasServer, rateApp, signOut, useSession } from "../../stores/session.js";
import { useTier } from "../../stores/tier.js";
import SelfTestRows from "../recap/SelfTestRows.js";
import BackupRows from "./BackupRows.js";
import IdentityCard from "./IdentityCard.js";
import { usePlanText, useRestorePurchase } from "./usePlan.js";
import { useTask } from "./useTask.js";

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const email = useSession((state) => state.user?.email);
  const isPaid = useTier((state) => state.isPaid);
  const plan = usePlanText();
  const language = useLanguageName();
  const restoring = useRestorePurchase();
  const rating = useTask(rateApp);
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);
  const open = (route) => () => navigation.navigate(route);

  async function askToSignOut() {
    const title = t("account.signOut");
    const question = { icon: "log-out", title, text: t("account.signOutText"), confirm: title };
    if (await ask(question)) signOut().catch(notify.error);
  }

  return (
    <Page title={t("account.title")} wallpaper>
      <IdentityCard icon={isPaid ? "sparkles" : "person"} name={email} fact={plan} />
      {!hasServer() && <Notice text={t("errors.serverOff")} />}
      <RowGroup>
        {!isPaid && <Row icon="sparkles" title={t("account.upgrade")} onPress={open("Paywall")} />}
        <Row icon="receipt" title={t("account.restore")} {...restoring} />
      </RowGroup>

      <BackupRows />

      <RowGroup title={t("account.diary")}>
        <Row icon="albums" title={t("account.journals")} onPress={open("Journals")} />
        <Row icon="notifications" title={t("account.reminders")} onPress={open("Reminders")} />
        <Row icon="images" title={t("account.saveAll")} onPress={open("SaveAll")} />
        <Row
          icon="language"
          title={t("language.title")}
          value={language}
          onPress={() => setChoosingLanguage(true)}
        />
      </RowGroup>

      <GroupLabel title={t("theme.title")} />
      <ThemeChooser />

      <RowGroup title={t("account.about")}>
        <Row icon="star" title={t("account.rate")} {...rating} />
        <Row icon="document-text" title={t("account.licences")} onPress={open("Licences")} />
      </RowGroup>

      <RowGroup>
        <Row icon="log-out" title={t("account.signOut")} onPress={askToSignOut} />
        <Row
          icon="trash"
          tone="danger"
          title={t("deleteAccount.title")}
          onPress={open("DeleteAccount")}
        />
      </RowGroup>

      <SelfTestRows />
      <IdentityCard icon="film" name={t("common.appName")} fact={Constants.expoConfig.version} />
      {isChoosingLanguage && <LanguageSheet onClose={() => setChoosingLanguage(false)} />}
    </Page>
  );
}
