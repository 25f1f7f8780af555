import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import SheetFrame from "../../components/SheetFrame.js";
import { monthKeyOf } from "../../diary/days.js";
import { prepareToPropose } from "../../diary/filling/propose.js";
import { hasOwnChoices } from "../../diary/review.js";
import { useAutofillRun } from "../../stores/autofill.js";
import { diaryContext, useDiary } from "../../stores/diary.js";
import { ask } from "../../stores/feedback.js";
import { useToday } from "../../stores/today.js";
import MonthFill from "./MonthFill.js";

export default function AutofillSheet({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const monthKey = route.params?.monthKey ?? monthKeyOf(today);
  const journalName = useDiary(({ journals, journalId }) =>
    journals.length > 1 ? journals.find(({ id }) => id === journalId).name : undefined,
  );
  // An Undo starts the month over.
  const [round, setRound] = useState(0);
  const saving = useAutofillRun(({ phase }) => phase === "saving");
  const edited = useAutofillRun(({ phase, review }) => phase !== "saved" && hasOwnChoices(review));

  useEffect(() => {
    prepareToPropose(diaryContext());
  }, []);

  async function mayLeave() {
    if (saving) return false;
    return (
      !edited ||
      ask({ title: t("autofill.discardTitle"), confirm: t("autofill.discard"), danger: true })
    );
  }

  usePreventRemove(saving || edited, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });

  async function openMonth(next) {
    if (await mayLeave()) navigation.setParams({ monthKey: next });
  }

  const close = () => navigation.goBack();
  return (
    <SheetFrame tall title={t("autofill.title")} subtitle={journalName} onClose={close}>
      <MonthFill
        key={`${monthKey}/${round}`}
        monthKey={monthKey}
        onMonth={openMonth}
        onUndone={() => setRound(round + 1)}
        onClose={close}
      />
    </SheetFrame>
  );
}
