import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { undoCommit } from "../../diary/saving/undo.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import { undoableAutofill } from "../../stores/autofill.js";
import { diaryContext, useDiary } from "../../stores/diary.js";
import { ask, notify } from "../../stores/feedback.js";

/**
 * Undo for a month. `earlier` is an autofill from before the sheet opened, perhaps before a
 * restart; taking that one back asks first.
 */
export function useMonthUndo(monthKey, onUndone) {
  const { t } = useTranslation();
  const journalId = useDiary((diary) => diary.journalId);
  const [undoing, setUndoing] = useState(false);
  const find = useCallback(
    () => undoableAutofill(diaryContext(), journalId, monthKey),
    [journalId, monthKey],
  );
  const { value: earlier } = useLoaded(find);

  async function undo(undoId) {
    setUndoing(true);
    try {
      const { removed } = await undoCommit(diaryContext(), undoId);
      notify.success(t("autofill.undone", { count: removed }));
      onUndone();
    } catch (error) {
      notify.error(error);
      setUndoing(false);
    }
  }

  async function undoEarlier() {
    const question = {
      icon: "arrow-undo",
      title: t("autofill.undoTitle"),
      text: t("autofill.undoText"),
      cancel: t("common.keep"),
      confirm: t("common.undo"),
      danger: true,
    };
    if (await ask(question)) await undo(earlier.id);
  }

  return { earlier, undoing, undo, undoEarlier };
}
