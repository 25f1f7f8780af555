import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ActionButton from "../../components/ActionButton.js";
import AppText from "../../components/AppText.js";
import Icon from "../../components/Icon.js";
import Page from "../../components/Page.js";
import { prepareToPropose } from "../../diary/filling/propose.js";
import { canReadLibrary, useAccess } from "../../stores/access.js";
import { diaryContext } from "../../stores/diary.js";
import { notify } from "../../stores/feedback.js";
import { postponeFirstStart } from "../../stores/onboarding.js";
import FourWeeksArt from "./FourWeeksArt.js";

const PROMISES = [
  { icon: "lock-closed", text: "permission.onDevice" },
  { icon: "shield-checkmark", text: "permission.untouched" },
];

export default function PhotoPermissionScreen({ navigation }) {
  const { t } = useTranslation();
  const { access, request, openSettings } = useAccess();
  const denied = access === "denied";

  useEffect(() => {
    prepareToPropose(diaryContext());
  }, []);

  // Also true after a visit to Settings.
  useEffect(() => {
    if (canReadLibrary(access)) navigation.replace("PreviewReel");
  }, [access, navigation]);

  function goOnWithout() {
    postponeFirstStart(diaryContext()).catch(notify.error);
    navigation.replace("Calendar");
  }

  const footer = (
    <>
      <ActionButton
        label={t(denied ? "common.openSettings" : "access.allow")}
        onPress={() => (denied ? openSettings() : request()).catch(notify.error)}
      />
      <ActionButton kind="quiet" compact label={t("permission.notNow")} onPress={goOnWithout} />
    </>
  );
  return (
    <Page footer={footer} contentStyle={styles.column}>
      <FourWeeksArt locked={denied} />
      <View aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant="heading" center>
          {t(denied ? "permission.deniedTitle" : "permission.title")}
        </AppText>
        <AppText tone="supporting" center>
          {t(denied ? "permission.deniedText" : "permission.text")}
        </AppText>
      </View>
      <View style={styles.promises}>
        {PROMISES.map(({ icon, text }) => (
          <View key={text} style={styles.promise}>
            <Icon name={icon} size={16} tone="brand" />
            <AppText variant="row" tone="hint" style={styles.promiseText}>
              {t(text)}
            </AppText>
          </View>
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: "center", gap: 22, paddingTop: 16 },
  texts: { gap: 10, maxWidth: 340, alignSelf: "center" },
  promises: { gap: 10, alignSelf: "center", maxWidth: "100%" },
  promise: { flexDirection: "row", alignItems: "center", gap: 10 },
  promiseText: { flexShrink: 1 },
});
