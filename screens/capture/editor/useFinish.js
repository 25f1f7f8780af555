import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { estimateBytes } from "../../../diary/moment.js";
import { saveMoment } from "../../../diary/saving/commit.js";
import { editEntry } from "../../../diary/saving/edit.js";
import { celebrateCapture } from "../../../stores/celebration.js";
import { diaryContext, useDiary } from "../../../stores/diary.js";
import { ask, notify } from "../../../stores/feedback.js";
import { answerAdjustment } from "../../../stores/adjustMoment.js";

/**
 * The ways out of the editor: `finish()` saves `cut` (in the source's time) and closes it, and
 * leaving with changes asks first. After a failed save the editor stays as it was.
 */
export function useFinish({ task: { mode, dayKey, moment, entry }, facts, cut, isChanged }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const journalId = useDiary((state) => state.journalId);
  const [stage, setStage] = useState("editing");

  usePreventRemove(stage === "saving" || (stage === "editing" && isChanged), async ({ data }) => {
    if (stage === "saving") return;
    const isSure = await ask({
      icon: "arrow-undo",
      title: t("editor.discardTitle"),
      confirm: t("editor.discard"),
      cancel: t("editor.keepEditing"),
      danger: true,
    });
    if (isSure) navigation.dispatch(data.action);
  });

  useEffect(() => {
    // A new clip came through the picker, which closes too.
    if (stage === "done") navigation.pop(mode === "new" ? 2 : 1);
  }, [stage, mode, navigation]);

  const mayReplace = () =>
    ask({
      icon: "swap-horizontal",
      title: t("editor.replaceTitle"),
      text: t("editor.replaceText", { dayKey }),
      confirm: t("common.replace"),
      danger: true,
    });

  async function save(context, replace) {
    if (mode === "edit") return isChanged && editEntry(context, entry, cut);
    const chosen = { ...moment, ...cut, bytes: estimateBytes(facts, cut.durationMs) };
    if (mode === "adjust") return answerAdjustment(moment, chosen);
    await saveMoment(context, { journalId, moment: { ...chosen, replace } });
    celebrateCapture();
    AccessibilityInfo.announceForAccessibility(t("calendar.filledDay", { dayKey }));
  }

  async function finish() {
    const context = diaryContext();
    const replace = mode === "new" && context.book.filledDays(journalId).has(dayKey);
    if (replace && !(await mayReplace())) return;
    setStage("saving");
    try {
      await save(context, replace);
      setStage("done");
    } catch (error) {
      setStage("editing");
      notify.error(error);
    }
  }

  return { finish, isSaving: stage !== "editing" };
}
