import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import DateRow from "../../components/DateRow";
import Loading from "../../components/Loading.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import SwitchRow from "../../components/SwitchRow.js";
import { promptIdOf } from "../../diary/prompts.js";
import { useAccess } from "../../stores/access.js";
import { notify } from "../../stores/feedback.js";
import { changeReminders, useReminders } from "../../stores/nudges.js";
import { useToday } from "../../stores/today.js";

const changing = (field) => (value) => changeReminders({ [field]: value }).catch(notify.error);

export default function RemindersScreen() {
  const { t } = useTranslation();
  const { settings, permission } = useReminders();
  const openSettings = useAccess((state) => state.openSettings);
  const today = useToday();
  return (
    <Page title={t("reminders.title")} wallpaper>
      {permission === "denied" && (
        <Notice
          icon="notifications-off"
          tone="warning"
          text={t("reminders.denied")}
          action={{ label: t("common.openSettings"), onPress: openSettings }}
        />
      )}
      {settings ? (
        <RowGroup>
          <SwitchRow
            icon="notifications"
            title={t("reminders.daily")}
            hint={t("reminders.dailyHint")}
            value={settings.enabled && permission === "granted"}
            onChange={changing("enabled")}
          />
          <DateRow
            mode="time"
            icon="time"
            title={t("reminders.time")}
            value={settings.timeLocal}
            onChange={changing("timeLocal")}
          />
          <SwitchRow
            icon="bulb"
            title={t("reminders.prompt")}
            hint={t("reminders.promptHint", { prompt: t(`prompts.${promptIdOf(today)}`) })}
            value={settings.withPrompt}
            onChange={changing("withPrompt")}
          />
        </RowGroup>
      ) : (
        <Loading />
      )}
      {Platform.OS === "web" && <Notice text={t("reminders.phoneOnly")} />}
    </Page>
  );
}
