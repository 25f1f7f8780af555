import { useTranslation } from "react-i18next";
import ActionButton from "../components/ActionButton.js";
import EmptyState from "../components/EmptyState.js";
import Page from "../components/Page.js";
import { useDiary } from "../stores/diary.js";
import { errorText, notify } from "../stores/feedback.js";
import { signOut } from "../stores/session.js";
import { openOwnDiary } from "../stores/startup.js";

export default function DiaryNotOpened() {
  const { t } = useTranslation();
  const error = useDiary((state) => state.error);
  return (
    <Page>
      <EmptyState
        icon="warning"
        tone="warning"
        title={t("common.notOpened")}
        hint={errorText(error)}
      >
        <ActionButton label={t("common.retry")} onPress={openOwnDiary} />
        <ActionButton
          kind="quiet"
          label={t("account.signOut")}
          onPress={() => signOut().catch(notify.error)}
        />
      </EmptyState>
    </Page>
  );
}
