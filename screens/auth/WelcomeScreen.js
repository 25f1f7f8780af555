import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ActionButton from "../../components/ActionButton.js";
import AppText from "../../components/AppText.js";
import Chip from "../../components/Chip.js";
import DayFan from "../../components/DayFan.js";
import LanguageSheet, { useLanguageName } from "../../components/LanguageSheet.js";
import Page from "../../components/Page.js";
import { abandonSignIn, useSignIn } from "../../stores/signIn.js";
import CodeStep from "./CodeStep.js";
import EmailStep from "./EmailStep.js";

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const { sentTo, heldCode } = useSignIn();
  const language = useLanguageName();
  const [email, setEmail] = useState("");
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);

  let explanation = t("welcome.tagline");
  if (sentTo) explanation = t("welcome.sent", { email: sentTo });
  else if (heldCode) explanation = t("welcome.confirmEmail");

  return (
    <Page>
      <View style={styles.corner}>
        <Chip icon="language" label={language} onPress={() => setChoosingLanguage(true)} />
      </View>
      <View style={styles.column}>
        <DayFan />
        <View style={styles.words}>
          <AppText role="heading" variant="title" center maxFontSizeMultiplier={1.4}>
            {sentTo ? t("welcome.checkMail") : t("common.appName")}
          </AppText>
          <AppText tone="supporting" center aria-live="polite">
            {explanation}
          </AppText>
        </View>
        {sentTo ? (
          <CodeStep>
            <ActionButton
              kind="quiet"
              compact
              label={t("welcome.otherEmail")}
              onPress={abandonSignIn}
            />
          </CodeStep>
        ) : (
          <EmailStep email={email} onChange={setEmail} />
        )}
      </View>
      <AppText variant="caption" tone="hint" center>
        {t("welcome.private")}
      </AppText>
      {isChoosingLanguage && <LanguageSheet onClose={() => setChoosingLanguage(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  corner: { alignSelf: "flex-end" },
  column: { flexGrow: 1, justifyContent: "center", gap: 12, paddingHorizontal: 4 },
  words: { gap: 6, marginBottom: 6 },
});
