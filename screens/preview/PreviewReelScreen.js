import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AccessNotice from "../../components/AccessNotice.js";
import AppText from "../../components/AppText.js";
import CountBadge from "../../components/CountBadge.js";
import EmptyState from "../../components/EmptyState.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import DayStrip from "../../components/reel/DayStrip.js";
import ReelStage from "../../components/reel/ReelStage.js";
import { useReel } from "../../components/reel/useReel.js";
import FileProblems from "../../components/review/FileProblems.js";
import RunNotices from "../../components/review/RunNotices.js";
import RunFailure from "../../components/review/RunFailure.js";
import { previewDays } from "../../diary/filling/emptyDays.js";
import { pendingDays, tickedMoments, unsavedFiles, unusedFiles } from "../../diary/review.js";
import { useFillRun } from "../../hooks/useFillRun.js";
import { useStayAwake } from "../../hooks/useStayAwake.js";
import { usePreviewRun } from "../../stores/preview.js";
import { GUTTER, radii } from "../../theme/scales.js";
import PreviewChoice from "./PreviewChoice.js";

const FEW_DAYS = 5;

/** The height of the title, the strip and the buttons. The stage gets most of the rest. */
const AROUND_STAGE = 250;

export default function PreviewReelScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const room = useWindowDimensions().height - insets.top - insets.bottom - AROUND_STAGE;
  const run = useFillRun(usePreviewRun, previewDays);
  const reel = useReel(run);
  const { review, phase } = run;
  const scanning = phase === "scanning";
  useStayAwake(scanning);

  const count = tickedMoments(review).length;
  const { inCloud, unreadable } = unusedFiles(review);
  const unsaved = unsavedFiles(run.outcome);
  const complete = phase === "reviewing" && pendingDays(review).length + inCloud.length === 0;
  const hasDays = reel.day !== null || scanning || (phase === "idle" && run.canRead);
  const job = run.downloading ? "review.downloading" : "review.scanning";

  const footer = (
    <>
      <RunFailure run={run} />
      <PreviewChoice run={run} hasDays={hasDays} />
    </>
  );
  return (
    <Page footer={footer} contentStyle={styles.content}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText role="heading" variant="header" maxFontSizeMultiplier={1.4}>
            {t("preview.title")}
          </AppText>
          {hasDays && (
            <AppText
              variant="caption"
              tone="supporting"
              aria-live="polite"
              maxFontSizeMultiplier={1.4}
            >
              {t(scanning ? job : "preview.hint")}
            </AppText>
          )}
        </View>
        {count > 0 && <CountBadge text={t("common.days", { count })} />}
      </View>
      <FileProblems title={t("review.notSaved")} files={unsaved} />
      {hasDays ? (
        <>
          <ReelStage
            reel={reel}
            review={review}
            locked={phase === "saving" || phase === "saved"}
            style={[styles.stage, { minHeight: Math.max(220, room * 0.8) }]}
          />
          <View style={styles.strip}>
            <DayStrip review={review} reel={reel} />
          </View>
        </>
      ) : (
        <EmptyState
          icon="videocam-outline"
          title={t("preview.nothingTitle")}
          hint={complete ? t("preview.nothingHint") : undefined}
        />
      )}
      <AccessNotice />
      <RunNotices run={run} />
      {complete && count > 0 && count <= FEW_DAYS && <Notice icon="leaf" text={t("preview.few")} />}
      <FileProblems title={t("review.unreadable")} files={unreadable} />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 12, paddingBottom: 2, gap: 10 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  titles: { flex: 1, gap: 2 },
  stage: { flexGrow: 1, marginHorizontal: -GUTTER / 2, borderRadius: radii.sheet },
  strip: { marginHorizontal: -GUTTER },
});
