import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import AppText from "../../components/AppText.js";
import Sheet from "../../components/Sheet.js";
import { abandonSignIn, sendLink, useSignIn } from "../../stores/signIn.js";
import AppleButton from "./AppleButton.js";
import CodeStep from "./CodeStep.js";
import SignInProblem from "./SignInProblem.js";

/** Has a signed-in user prove that the account is theirs. `onAnswer` takes whether they did. */
export default function SignInAgainSheet({ email, onAnswer }) {
  const { t, i18n } = useTranslation();
  const { busy, sentTo } = useSignIn();
  useEffect(
    () => useSignIn.subscribe((now, before) => now.successes > before.successes && onAnswer(true)),
    [onAnswer],
  );

  function close() {
    abandonSignIn();
    onAnswer(false);
  }

  return (
    <Sheet title={sentTo ? t("welcome.checkMail") : t("welcome.signIn")} onClose={close}>
      <AppText tone="supporting">
        {sentTo ? t("welcome.sent", { email }) : t("errors.signInAgain")}
      </AppText>
      {sentTo ? (
        <CodeStep />
      ) : (
        <>
          <SignInProblem />
          <ActionButton
            label={t("welcome.send")}
            busy={Boolean(busy)}
            onPress={() => sendLink(email, i18n.language)}
          />
          <AppleButton />
        </>
      )}
    </Sheet>
  );
}
