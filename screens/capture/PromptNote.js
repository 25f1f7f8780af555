import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Notice from "../../components/Notice.js";

export default function PromptNote({ promptId, style }) {
  const { t } = useTranslation();
  if (!promptId) return null;
  return (
    <View testID="prompt" style={style}>
      <Notice icon="bulb" text={t(`prompts.${promptId}`)} />
    </View>
  );
}
