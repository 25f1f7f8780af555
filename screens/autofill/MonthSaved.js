import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import ActionButton from "../../components/ActionButton.js";
import ButtonRow from "../../components/ButtonRow.js";
import FileProblems from "../../components/review/FileProblems.js";
import SavedDays from "../../components/review/SavedDays.js";
import { unsavedFiles } from "../../diary/review.js";
import { useLabels } from "../../hooks/useLocale.js";
import { GUTTER } from "../../theme/scales.js";
import SheetFooter from "./SheetFooter.js";

/** What Confirm saved and what it could not, with Undo and the way on. */
export default function MonthSaved({
  monthKey,
  outcome,
  nextButton,
  undoing,
  onUndo,
  onRetry,
  onClose,
}) {
  const { t } = useTranslation();
  const labels = useLabels();
  const count = outcome.saved.length;
  const failed = unsavedFiles(outcome);
  const filled = outcome.skipped.map((moment) => ({ ...moment, error: { code: "dayFilled" } }));
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View role="status" style={styles.summary}>
          <SavedDays
            entries={outcome.saved}
            isClean={failed.length === 0}
            title={t("review.saved", { count })}
            hint={labels.month(monthKey)}
          />
        </View>
        <FileProblems title={t("review.notSaved")} files={[...failed, ...filled]} />
        {(failed.length > 0 || outcome.cancelled) && (
          <ActionButton
            kind="quiet"
            label={t(failed.length > 0 ? "common.retry" : "review.resume")}
            onPress={onRetry}
          />
        )}
      </ScrollView>
      <SheetFooter>
        {nextButton}
        <ButtonRow>
          {count > 0 && (
            <ActionButton
              kind="secondary"
              icon="arrow-undo"
              label={t("common.undo")}
              busy={undoing}
              onPress={onUndo}
            />
          )}
          <ActionButton kind="secondary" label={t("common.done")} onPress={onClose} />
        </ButtonRow>
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  summary: { flexGrow: 1 },
});
