import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import AppText from "../../components/AppText.js";
import EmptyState from "../../components/EmptyState.js";
import JobProgress from "../../components/JobProgress.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import { planRecap, presetRange, requireRenderable } from "../../diary/recap/plan.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import { useLabels } from "../../hooks/useLocale.js";
import { useStopToLeave } from "../../hooks/useStopToLeave.js";
import { diaryContext, useDiary } from "../../stores/diary.js";
import { errorText } from "../../stores/feedback.js";
import { forgetRefusal, makeRecap, useRecaps } from "../../stores/recaps.js";
import EarlierRecaps from "./EarlierRecaps.js";
import FailedRecap from "./FailedRecap.js";
import PictureOptions from "./PictureOptions.js";
import RangeOptions from "./RangeOptions.js";
import { rangeName } from "./recapLabels.js";

const DEFAULTS = { preset: "thisYear", orientation: "portrait", resolution: 1080, showDate: true };

/** A preset's dates follow the journal. Custom dates start from those last shown. */
function withRange(options) {
  const { journalId, preset } = options;
  if (preset === "custom") return options;
  return { ...options, ...presetRange(diaryContext(), journalId, preset) };
}

function PlanFooter({ options, onRender }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const refusal = useRecaps((state) => state.refusal);
  const load = useCallback(async () => {
    const plan = await planRecap(diaryContext(), options);
    requireRenderable(plan);
    return plan;
  }, [options]);
  const { value: plan, error } = useLoaded(load, { keepLast: true });
  const problem = error ?? refusal;
  return (
    <>
      {problem && <Notice icon="alert-circle" tone="warning" text={errorText(problem)} />}
      {plan && !problem && (
        <AppText variant="chip" tone="supporting" center aria-live="polite">
          {t("recap.summary", {
            count: plan.clipCount,
            length: labels.length(plan.lengthMs),
            size: plan.estimatedBytes,
          })}
        </AppText>
      )}
      <ActionButton icon="film" label={t("recap.render")} disabled={!plan} onPress={onRender} />
    </>
  );
}

export default function RecapBuilderScreen({ navigation }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const { recaps, job } = useRecaps();
  const journalId = useDiary((state) => state.journalId);
  const [options, setOptions] = useState(() => withRange({ ...DEFAULTS, journalId }));
  useStopToLeave(job?.cancel);
  useEffect(() => forgetRefusal, [options]);

  const change = (changes) => setOptions((before) => withRange({ ...before, ...changes }));
  const open = (recap) => navigation.navigate("RecapResult", { recapId: recap.id });
  const inState = (wanted) => recaps.filter(({ state }) => state === wanted);

  async function render(order) {
    const recap = await makeRecap(order);
    if (recap && navigation.isFocused()) open(recap);
  }

  if (job) {
    const progress = (
      <JobProgress label={t("recap.rendering")} progress={job.progress} onCancel={job.cancel} />
    );
    return (
      <Page key="job" title={t("recap.title")} footer={progress}>
        <EmptyState icon="film" title={rangeName(labels, job)} hint={t("recap.keepOpen")} />
      </Page>
    );
  }

  return (
    <Page
      title={t("recap.title")}
      footer={<PlanFooter options={options} onRender={() => render(options)} />}
    >
      {inState("failed").map((recap) => (
        <FailedRecap key={recap.id} recap={recap} onRender={render} />
      ))}
      <RangeOptions options={options} onChange={change} />
      <PictureOptions options={options} onChange={change} />
      <EarlierRecaps recaps={inState("done")} onOpen={open} />
    </Page>
  );
}
