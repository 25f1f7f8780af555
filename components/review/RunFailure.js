import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { errorText } from "../../stores/feedback.js";
import Notice from "../Notice.js";

/** What stopped a fill run's scan, or kept its commit from starting. It belongs above the buttons. */
export default function RunFailure({ run: { error, failedPhase, resume } }) {
  const { t } = useTranslation();
  if (!error) return null;
  const retry = failedPhase === "scanning" && { label: t("common.retry"), onPress: resume };
  return (
    <View role="alert">
      <Notice icon="alert-circle" tone="danger" text={errorText(error)} action={retry} />
    </View>
  );
}
