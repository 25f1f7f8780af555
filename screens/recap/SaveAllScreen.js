import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import EmptyState from "../../components/EmptyState.js";
import FigureStrip from "../../components/FigureStrip.js";
import JobProgress from "../../components/JobProgress.js";
import JournalChips from "../../components/JournalChips.js";
import Loading from "../../components/Loading.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import { saveAllHighlights, unsavedHighlights } from "../../diary/recap/saveAll.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import { useLabels } from "../../hooks/useLocale.js";
import { useStopToLeave } from "../../hooks/useStopToLeave.js";
import { diaryContext, useDiary } from "../../stores/diary.js";
import { errorText, notify } from "../../stores/feedback.js";

/** Counts afresh each time that it is shown, so also after a run. */
function Standing({ journalId, album, onSave }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const { value, error } = useLoaded(
    useCallback(() => unsavedHighlights(diaryContext(), journalId), [journalId]),
  );
  if (error) return <EmptyState icon="alert-circle" tone="warning" title={errorText(error)} />;
  if (!value) return <Loading />;

  const { total, unsaved } = value;
  if (total === 0) {
    return <EmptyState icon="images" title={t("saveAll.none")} hint={t("saveAll.noneHint")} />;
  }
  const isDone = unsaved.length === 0;
  const figures = [
    { value: labels.number(total - unsaved.length), label: t("saveAll.saved") },
    { value: labels.number(unsaved.length), label: t("saveAll.unsaved") },
  ];
  return (
    <>
      <EmptyState
        icon={isDone ? "checkmark-circle" : "images"}
        tone={isDone ? "success" : "brand"}
        title={t(isDone ? "saveAll.done" : "saveAll.offer")}
        hint={t("saveAll.hint", { album })}
      />
      <FigureStrip figures={figures} />
      {!isDone && (
        <ActionButton
          icon="download"
          label={t("saveAll.save", { count: unsaved.length })}
          onPress={onSave}
        />
      )}
    </>
  );
}

export default function SaveAllScreen({ route }) {
  const { t } = useTranslation();
  const { journals, journalId: openJournalId } = useDiary();
  const [journalId, setJournalId] = useState(route.params?.journalId ?? openJournalId);
  const [job, setJob] = useState(null);
  const [failures, setFailures] = useState({});
  const journal = journals.find(({ id }) => id === journalId)?.name;
  // The app's name keeps it apart from an album of the user's own, such as "Family".
  const album = `${journal} – ${t("common.appName")}`;
  useStopToLeave(job?.cancel);

  async function save() {
    const controller = new AbortController();
    const cancel = () => controller.abort();
    const onProgress = (progress) => setJob({ progress, cancel });
    onProgress(0);
    try {
      const order = { journalId, album, signal: controller.signal, onProgress };
      const { failed } = await saveAllHighlights(diaryContext(), order);
      setFailures({ [journalId]: failed });
      if (failed.length === 0) notify.success(t("common.savedToPhotos"));
    } catch (error) {
      notify.error(error);
    }
    setJob(null);
  }

  if (job) {
    const progress = (
      <JobProgress label={t("saveAll.saving")} progress={job.progress} onCancel={job.cancel} />
    );
    return (
      <Page title={t("common.saveToPhotos")} footer={progress}>
        <EmptyState icon="images" title={album} hint={t("recap.keepOpen")} />
      </Page>
    );
  }

  return (
    <Page title={t("common.saveToPhotos")}>
      <JournalChips wrap value={journalId} onChange={setJournalId} />
      <Standing journalId={journalId} album={album} onSave={save} />
      {failures[journalId]?.map(({ dayKey, error }) => (
        <Notice key={dayKey} icon="alert-circle" tone="warning" text={errorText(error)} />
      ))}
    </Page>
  );
}
