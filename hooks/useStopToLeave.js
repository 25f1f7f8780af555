import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ask } from "../stores/feedback.js";

/** While a job that can be stopped by `cancel` is under way, leaving the screen asks first. */
export function useStopToLeave(cancel) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(Boolean(cancel), async ({ data }) => {
    const question = {
      icon: "stop-circle",
      title: t("leaveJob.title"),
      confirm: t("leaveJob.stop"),
      cancel: t("leaveJob.stay"),
    };
    if (!(await ask(question))) return;
    cancel();
    navigation.dispatch(data.action);
  });
}
