import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { usePanelStyle } from "../hooks/usePalette.js";
import { useQuestion } from "../stores/feedback.js";
import { radii } from "../theme/scales.js";
import ActionButton from "./ActionButton.js";
import AppText from "./AppText.js";
import Backdrop from "./Backdrop.js";
import ButtonRow from "./ButtonRow.js";
import IconSquare from "./IconSquare.js";
import TopLayer from "./TopLayer";

/** Shows the question that `ask` put. */
export default function DialogHost() {
  const { t } = useTranslation();
  const panel = usePanelStyle();
  const isCramped = useIsCramped();
  const question = useQuestion((state) => state.question);
  if (!question) return null;

  const { danger, icon = danger ? "trash" : "help-circle", title, text, answer } = question;
  const dismiss = () => answer(null);
  return (
    <TopLayer label={title} onClose={dismiss}>
      <Backdrop onClose={dismiss} style={styles.middle}>
        <View style={[styles.dialog, isCramped && styles.wide, panel]}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {!isCramped && <IconSquare name={icon} size={52} tone={danger ? "danger" : "brand"} />}
            <AppText role="heading" variant="section" center>
              {title}
            </AppText>
            {text && (
              <AppText tone="supporting" center>
                {text}
              </AppText>
            )}
          </ScrollView>
          <ButtonRow>
            <ActionButton
              kind="secondary"
              label={question.cancel ?? t("common.cancel")}
              onPress={() => answer(false)}
            />
            <ActionButton
              kind={danger ? "danger" : "primary"}
              label={question.confirm}
              onPress={() => answer(true)}
            />
          </ButtonRow>
        </View>
      </Backdrop>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: "center" },
  dialog: {
    width: "85%",
    maxWidth: 400,
    maxHeight: "85%",
    padding: 24,
    gap: 20,
    borderRadius: radii.dialog,
  },
  wide: { width: "94%", padding: 16 },
  content: { gap: 12, alignItems: "center" },
});
