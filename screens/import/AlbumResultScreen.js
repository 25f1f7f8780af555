import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import ButtonRow from "../../components/ButtonRow.js";
import EmptyState from "../../components/EmptyState.js";
import JobProgress from "../../components/JobProgress.js";
import Page from "../../components/Page.js";
import PictureFan from "../../components/PictureFan.js";
import MomentStill from "../../components/reel/MomentStill.js";
import SavedDays from "../../components/review/SavedDays.js";
import { isImported } from "../../diary/importing/plan.js";
import { useStopToLeave } from "../../hooks/useStopToLeave.js";
import { errorText } from "../../stores/feedback.js";
import { useImportJob } from "../../stores/importJob.js";
import FateRow, { useFateRows } from "./FateRow.js";
import PaddedList from "./PaddedList.js";
import { useUndoImport } from "./useUndoImport.js";

function Result({ navigation, job, result: { fates, saved, unfinished }, onResume }) {
  const { t } = useTranslation();
  const { undo, isUndoing } = useUndoImport(navigation.goBack);
  const rows = useFateRows(fates);
  const count = fates.filter(isImported).length;
  const isClean = !unfinished && !fates.some((fate) => fate.group === "failed");

  const footer = (
    <ButtonRow>
      {count > 0 && (
        <ActionButton
          kind="secondary"
          label={t("common.undo")}
          busy={isUndoing}
          onPress={() => undo(job)}
        />
      )}
      <ActionButton
        label={t(unfinished ? "import.resume" : "common.done")}
        disabled={isUndoing}
        onPress={unfinished ? onResume : () => navigation.popTo("Calendar")}
      />
    </ButtonRow>
  );

  return (
    <Page
      title={t(unfinished ? "import.result.stopped" : "import.result.finished")}
      subtitle={job.albumTitle || undefined}
      scroll={false}
      footer={footer}
    >
      <PaddedList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <FateRow row={item} />}
        ListHeaderComponent={
          <SavedDays
            entries={saved}
            isClean={isClean}
            title={t("import.result.imported", { count })}
            hint={t("import.result.total", { count: fates.length })}
          />
        }
      />
    </Page>
  );
}

export default function AlbumResultScreen({ navigation }) {
  const { t } = useTranslation();
  const { job, isRunning, progress, result, error, run, cancel, close } = useImportJob();
  useStopToLeave(isRunning ? cancel : null);
  // Leaving stops the import. The album list offers to resume it.
  useEffect(() => close, [close]);

  if (!job) return <Page />;
  if (result) {
    return <Result navigation={navigation} job={job} result={result} onResume={() => run(job)} />;
  }
  const covers = job.moments
    .slice(0, 3)
    .map((moment) => <MomentStill key={moment.dayKey} moment={moment} />);
  const bar = (
    <JobProgress label={t("import.result.running")} progress={progress} onCancel={cancel} />
  );
  return (
    <Page title={t("import.title")} subtitle={job.albumTitle || undefined} footer={!error && bar}>
      {error ? (
        <EmptyState icon="alert-circle" tone="danger" title={errorText(error)}>
          <ActionButton label={t("common.retry")} onPress={() => run(job)} />
        </EmptyState>
      ) : (
        <EmptyState
          art={<PictureFan pictures={covers} width={240} />}
          title={t("common.days", { count: job.moments.length })}
          hint={t("import.result.canResume")}
        />
      )}
    </Page>
  );
}
