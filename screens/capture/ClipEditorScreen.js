import { useCallback, useEffect } from "react";
import EmptyState from "../../components/EmptyState.js";
import Loading from "../../components/Loading.js";
import Page from "../../components/Page.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import { useLabels } from "../../hooks/useLocale.js";
import { diaryContext } from "../../stores/diary.js";
import { errorText } from "../../stores/feedback.js";
import { answerAdjustment } from "../../stores/adjustMoment.js";
import { closeFootage, openFootage } from "./editor/footage.js";
import Workbench from "./editor/Workbench.js";

/**
 * Its params are `{ mode, dayKey }` and what it works on: a `moment` to save ("new") or to hand
 * back to a review ("adjust"), or a saved `entry` ("edit").
 */
export default function ClipEditorScreen({ route: { params } }) {
  const labels = useLabels();
  const open = useCallback(() => openFootage(diaryContext(), params), [params]);
  const { value: footage, error } = useLoaded(open, { release: closeFootage });
  const title = labels.mediumDay(params.dayKey);

  useEffect(() => () => answerAdjustment(params.moment, null), [params.moment]);

  if (footage) return <Workbench title={title} task={params} footage={footage} />;
  return (
    <Page title={title}>
      {error ? (
        <EmptyState icon="alert-circle-outline" tone="warning" title={errorText(error)} />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
