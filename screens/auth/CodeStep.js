import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import AppText from "../../components/AppText.js";
import ButtonRow from "../../components/ButtonRow.js";
import Field from "../../components/Field.js";
import { notify } from "../../stores/feedback.js";
import {
  offersEmulatorLink,
  openEmulatorLink,
  sendLink,
  signInWithPasted,
  useSignIn,
} from "../../stores/signIn.js";
import SignInProblem, { useFieldError } from "./SignInProblem.js";

/** Waits for the emailed link to open the app, and takes it pasted where it does not. */
export default function CodeStep({ children }) {
  const { t, i18n } = useTranslation();
  const { busy, sentTo } = useSignIn();
  const error = useFieldError("badCode");
  const [pasted, setPasted] = useState("");
  const isEmulated = offersEmulatorLink();
  const submit = () => signInWithPasted(pasted);

  async function sendAgain() {
    if (await sendLink(sentTo, i18n.language)) notify.success(t("welcome.sentAgain"));
  }

  return (
    <>
      {isEmulated && (
        <>
          <ActionButton
            label={t("welcome.openLink")}
            icon="mail-open-outline"
            busy={busy === "emulator"}
            onPress={openEmulatorLink}
          />
          <AppText variant="caption" tone="hint" center>
            {t("welcome.noMail")}
          </AppText>
        </>
      )}
      <Field
        label={t("welcome.paste")}
        icon="key-outline"
        value={pasted}
        error={error}
        onChangeText={setPasted}
        onSubmitEditing={submit}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <SignInProblem except="badCode" />
      <ActionButton
        kind={isEmulated ? "secondary" : "primary"}
        label={t("welcome.signIn")}
        busy={busy === "code"}
        onPress={submit}
      />
      <ButtonRow>
        <ActionButton
          kind="quiet"
          compact
          label={t("welcome.sendAgain")}
          busy={busy === "send"}
          onPress={sendAgain}
        />
        {children}
      </ButtonRow>
    </>
  );
}
