import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { deleteMyAccount } from "../../stores/deletion.js";
import { useDiary } from "../../stores/diary.js";
import { ask } from "../../stores/feedback.js";
import { hasServer, useSession } from "../../stores/session.js";
import { sum } from "../../utils/numbers.js";
import SignInAgainSheet from "../auth/SignInAgainSheet.js";
import IdentityCard from "./IdentityCard.js";
import { usePlanText } from "./usePlan.js";
import { useTask } from "./useTask.js";

const countDays = ({ context, journals }) =>
  sum(journals.map(({ id }) => context.book.filledDays(id).size));

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const email = useSession((state) => state.user?.email);
  const plan = usePlanText();
  const count = useDiary(countDays);
  // While the sheet shows, `{ answer }` takes whether the user signed in again.
  const [proof, setProof] = useState(null);
  const title = t("deleteAccount.title");
  const warning = t("deleteAccount.text");

  /** True to erase the diary, false to keep it, and null to delete nothing. */
  async function askBothQuestions() {
    if (!(await ask({ title, text: warning, confirm: t("common.delete"), danger: true })))
      return null;
    // With no days to ask about, a deleted journal that can still be brought back is kept.
    if (count === 0) return useDiary.getState().context.book.deletedJournals().length === 0;
    return ask({
      icon: "albums",
      title: t("deleteAccount.diaryTitle"),
      text: t("deleteAccount.diaryText", { count }),
      confirm: t("deleteAccount.erase"),
      cancel: t("common.keep"),
      danger: true,
    });
  }

  const deleting = useTask(async () => {
    const erase = await askBothQuestions();
    if (erase === null) return;
    try {
      await deleteMyAccount({ keepDiary: !erase });
    } catch (error) {
      if (error.code !== "signInAgain") throw error;
      const isProven = await new Promise((answer) => setProof({ answer }));
      setProof(null);
      if (isProven) await deleteMyAccount({ keepDiary: !erase });
    }
  });

  return (
    <Page
      title={title}
      footer={<ActionButton kind="danger" label={title} disabled={!hasServer()} {...deleting} />}
    >
      <IdentityCard icon="person" name={email} fact={plan} />
      <Notice icon="warning" tone="danger" text={warning} />
      {!hasServer() && <Notice text={t("errors.serverOff")} />}
      {count > 0 && (
        <RowGroup title={t("deleteAccount.first")}>
          <Row
            icon="images"
            title={t("account.saveAll")}
            hint={t("common.days", { count })}
            onPress={() => navigation.navigate("SaveAll")}
          />
        </RowGroup>
      )}
      {proof && <SignInAgainSheet email={email} onAnswer={proof.answer} />}
    </Page>
  );
}
