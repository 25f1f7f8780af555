import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import ButtonRow from "../../components/ButtonRow.js";
import RunProgress from "../../components/review/RunProgress.js";
import { diaryContext } from "../../stores/diary.js";
import { notify } from "../../stores/feedback.js";
import { finishFirstStart } from "../../stores/onboarding.js";
import { startFresh } from "../../stores/preview.js";

/** Keep these days or Start fresh. Both end the first start and lead to the Calendar. */
export default function PreviewChoice({ run, hasDays }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [keeping, setKeeping] = useState(false);
  const failed = run.outcome?.failed.length > 0;
  const savedCount = failed ? run.outcome.saved.length : 0;

  function leave(count) {
    if (count > 0) notify.success(t("review.saved", { count }));
    (count > 0 ? finishFirstStart(diaryContext()) : startFresh()).catch(notify.error);
    navigation.reset({ routes: [{ name: "Calendar" }] });
  }

  async function keep() {
    setKeeping(true);
    const outcome = await run.commit();
    setKeeping(false);
    if (outcome?.failed.length === 0) leave(outcome.saved.length);
  }

  const scanning = run.phase === "scanning";
  if (keeping && (scanning || run.phase === "saving")) {
    return <RunProgress run={run} onCancel={scanning ? run.cancel : undefined} />;
  }
  return (
    <ButtonRow>
      <ActionButton
        kind={hasDays ? "secondary" : "primary"}
        label={t(savedCount > 0 ? "common.done" : "preview.startFresh")}
        onPress={() => leave(savedCount)}
      />
      {hasDays && (
        <ActionButton
          label={t(failed ? "common.retry" : "preview.keep")}
          disabled={!scanning && !run.review.some((day) => day.ticked)}
          onPress={keep}
        />
      )}
    </ButtonRow>
  );
}
