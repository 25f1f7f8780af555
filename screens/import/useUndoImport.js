import { useState } from "react";
import { useTranslation } from "react-i18next";
import { undoImport } from "../../diary/importing/run.js";
import { diaryContext } from "../../stores/diary.js";
import { ask, notify } from "../../stores/feedback.js";
import { afterImports } from "../../stores/importJob.js";

/** `undo(job)` asks, takes that import back, says how it went, and then calls `onUndone`. */
export function useUndoImport(onUndone) {
  const { t } = useTranslation();
  const [isUndoing, setIsUndoing] = useState(false);

  async function undo(job) {
    const isWanted = await ask({
      icon: "arrow-undo",
      title: t("import.undo.question"),
      text: t("import.undo.effect"),
      cancel: t("common.keep"),
      confirm: t("import.undo.confirm"),
      danger: true,
    });
    if (!isWanted) return;
    setIsUndoing(true);
    try {
      const { spared } = await afterImports(() => undoImport(diaryContext(), job));
      notify.success(
        spared > 0 ? t("import.undo.spared", { count: spared }) : t("import.undo.done"),
      );
      onUndone();
    } catch (error) {
      notify.error(error);
    } finally {
      setIsUndoing(false);
    }
  }

  return { undo, isUndoing };
}
