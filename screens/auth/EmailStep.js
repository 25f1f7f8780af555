import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import Field from "../../components/Field.js";
import { sendLink, signInWithHeldCode, useSignIn } from "../../stores/signIn.js";
import AppleButton from "./AppleButton.js";
import SignInProblem, { useFieldError } from "./SignInProblem.js";

/** Asks for the address: to send it a link, or to go with a link that is already here. */
export default function EmailStep({ email, onChange }) {
  const { t, i18n } = useTranslation();
  const { busy, heldCode } = useSignIn();
  const error = useFieldError("badEmail");
  const submit = () => (heldCode ? signInWithHeldCode(email) : sendLink(email, i18n.language));

  return (
    <>
      <Field
        label={t("welcome.email")}
        icon="mail-outline"
        value={email}
        error={error}
        onChangeText={onChange}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <SignInProblem except="badEmail" />
      <ActionButton
        label={heldCode ? t("welcome.signIn") : t("welcome.send")}
        busy={Boolean(busy)}
        onPress={submit}
      />
      <AppleButton />
    </>
  );
}
