import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AccessNotice from "../../components/AccessNotice.js";
import ActionButton from "../../components/ActionButton.js";
import EmptyState from "../../components/EmptyState.js";
import Notice from "../../components/Notice.js";
import FileProblems from "../../components/review/FileProblems.js";
import ReviewGrid from "../../components/review/ReviewGrid.js";
import RunNotices from "../../components/review/RunNotices.js";
import RunProgress from "../../components/review/RunProgress.js";
import RunFailure from "../../components/review/RunFailure.js";
import RoundButton from "../../components/RoundButton.js";
import { emptyDaysOf } from "../../diary/filling/emptyDays.js";
import { tickedMoments, unusedFiles } from "../../diary/review.js";
import { useFillRun } from "../../hooks/useFillRun.js";
import { useLabels } from "../../hooks/useLocale.js";
import { monthToFillNext, useAutofillRun } from "../../stores/autofill.js";
import { useDiary } from "../../stores/diary.js";
import { radii } from "../../theme/scales.js";
import EmptyDays from "./EmptyDays.js";
import MonthReel from "./MonthReel.js";
import MonthSaved from "./MonthSaved.js";
import MonthStepper from "./MonthStepper.js";
import SheetFooter from "./SheetFooter.js";
import { useMonthUndo } from "./useMonthUndo.js";

/** One month's scan, review and Confirm. */
export default function MonthFill({ monthKey, onMonth, onUndone, onClose }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const emptyDays = (context, journalId) => emptyDaysOf(context, journalId, monthKey);
  const run = useFillRun(useAutofillRun, emptyDays);
  const { earlier, undoing, undo, undoEarlier } = useMonthUndo(monthKey, onUndone);
  const [asReel, setAsReel] = useState(false);
  const { context, journalId } = useDiary();
  if (!context) return null;

  const { phase, review } = run;
  const emptyCount = emptyDays(context, journalId).length;
  const count = tickedMoments(review).length;
  const nextMonth = monthToFillNext(context, journalId, monthKey);
  const nextButton = (
    <ActionButton
      label={t("autofill.next", { month: labels.month(nextMonth) })}
      disabled={undoing}
      onPress={() => onMonth(nextMonth)}
    />
  );

  if (phase === "saved") {
    return (
      <MonthSaved
        {...{ monthKey, nextButton, undoing, onClose }}
        outcome={run.outcome}
        onUndo={() => undo(run.outcome.undoId)}
        onRetry={() => run.commit()}
      />
    );
  }

  const header = (
    <>
      <MonthStepper monthKey={monthKey} emptyCount={emptyCount} onMonth={onMonth} />
      {earlier && (
        <Notice
          icon="sparkles"
          text={t("autofill.added", { count: earlier.count })}
          action={{
            label: t("common.undo"),
            busy: undoing,
            disabled: phase === "saving",
            onPress: undoEarlier,
          }}
        />
      )}
      {emptyCount > 0 ? (
        <AccessNotice alone={!run.canRead} />
      ) : (
        phase !== "saving" && (
          <EmptyState icon="checkmark" tone="success" title={t("autofill.full")} />
        )
      )}
    </>
  );
  const reasons = (
    <>
      <RunNotices run={run} />
      <EmptyDays review={review} />
      <FileProblems title={t("review.unreadable")} files={unusedFiles(review).unreadable} />
    </>
  );

  let action = nextButton;
  if (phase === "scanning" || phase === "saving") {
    action = <RunProgress run={run} onCancel={run.cancel} />;
  } else if (count > 0) {
    action = <ActionButton label={t("autofill.confirm", { count })} onPress={() => run.commit()} />;
  }

  return (
    <>
      <View style={styles.fill}>
        {asReel ? (
          <MonthReel run={run} />
        ) : (
          <ReviewGrid
            withinMonth
            review={review}
            scanning={phase === "scanning"}
            paused={phase === "saving"}
            onToggle={run.toggle}
            onSwap={run.swap}
            onAdjust={run.adjust}
            header={header}
            footer={reasons}
          />
        )}
      </View>
      <SheetFooter>
        <RunFailure run={run} />
        <View style={styles.actions}>
          {(asReel || (count > 0 && phase === "reviewing")) && (
            <RoundButton
              icon={asReel ? "grid" : "play"}
              label={t(asReel ? "autofill.showGrid" : "autofill.playMonth")}
              onPress={() => setAsReel(!asReel)}
              style={styles.viewSwitch}
            />
          )}
          <View style={styles.fill}>{action}</View>
        </View>
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: 10 },
  viewSwitch: { width: 50, height: 50, borderRadius: radii.tile },
});
