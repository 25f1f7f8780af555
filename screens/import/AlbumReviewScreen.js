import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import Chip from "../../components/Chip.js";
import ChipRow from "../../components/ChipRow.js";
import EmptyState from "../../components/EmptyState.js";
import JobProgress from "../../components/JobProgress.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import ReviewGrid from "../../components/review/ReviewGrid.js";
import RunProgress from "../../components/review/RunProgress.js";
import { isUsable } from "../../diary/importing/albumDays.js";
import { shownMoment } from "../../diary/review.js";
import { useAlbumImport, useAlbumReview } from "../../stores/albumImport.js";
import { ask, errorText } from "../../stores/feedback.js";
import AlbumNotices from "./AlbumNotices.js";
import ChangeDateSheet from "./ChangeDateSheet.js";

const hasWork = () =>
  useAlbumImport.getState().hasCorrections ||
  useAlbumReview.getState().review.some((day) => day.seen.length > 0);

/** Closes the album when the screen goes, and asks first if that would lose the user's changes. */
function useCloseOnLeave(navigation) {
  const { t } = useTranslation();
  useEffect(() => useAlbumImport.getState().close, []);
  usePreventRemove(hasWork(), async ({ data }) => {
    const question = {
      icon: "trash",
      title: t("import.review.discardQuestion"),
      confirm: t("import.review.discard"),
      danger: true,
    };
    if (!hasWork() || (await ask(question))) navigation.dispatch(data.action);
  });
}

/** Where the day's date came from, over how many clips it has to choose among. */
function tileCaption(t, moment, day) {
  if (day.emptyReason && !day.ticked) return t("import.reason.film");
  const source = t(`dateSource.${moment.dateSource}`);
  const count = new Set(day.moments.map(({ asset }) => asset.id)).size;
  return count > 1 ? `${source}\n${t("import.clips", { count })}` : source;
}

function NextStep({ navigation }) {
  const { t } = useTranslation();
  const album = useAlbumImport();
  const run = useAlbumReview();
  if (album.task) {
    return (
      <JobProgress
        label={t(album.task === "reading" ? "import.review.reading" : "review.downloading")}
        progress={album.progress}
        onCancel={album.clips ? album.cancel : navigation.goBack}
      />
    );
  }
  if (!album.clips) {
    return <ActionButton label={t("common.retry")} onPress={() => album.open(album.album)} />;
  }
  if (album.clips.every((clip) => clip.problem === "stillPhoto")) return null;
  if (run.phase === "scanning") return <RunProgress run={run} onCancel={run.cancel} />;
  return (
    <>
      {run.review.some((day) => day.pending) && (
        <Notice
          tone="warning"
          text={run.error ? errorText(run.error) : t("review.stopped")}
          action={{ label: t("common.retry"), onPress: run.resume }}
        />
      )}
      <ActionButton
        label={t("import.review.continue")}
        onPress={() => navigation.navigate("AlbumSummary")}
      />
    </>
  );
}

export default function AlbumReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { album, clips, error } = useAlbumImport();
  const { phase, review, toggle, swap, adjust, tickAll } = useAlbumReview();
  const [redatingId, setRedatingId] = useState(null);
  useCloseOnLeave(navigation);

  const usable = useMemo(() => clips?.filter(isUsable) ?? [], [clips]);
  const captionOf = useCallback((moment, day) => tileCaption(t, moment, day), [t]);
  const changeDate = useMemo(
    () => ({
      icon: "calendar",
      label: t("import.dates.change"),
      onPress: (day) => setRedatingId(shownMoment(day).asset.id),
    }),
    [t],
  );
  const hasTicks = review.some((day) => day.ticked);

  const header = clips && (
    <>
      <AlbumNotices clips={clips} />
      {usable.length === 0 ? (
        <EmptyState
          icon="film"
          title={t("import.review.noClips")}
          hint={t("import.review.noClipsHint")}
        />
      ) : (
        <ChipRow wrap>
          <Chip
            icon="calendar"
            label={t("import.dates.title")}
            onPress={() => navigation.navigate("AlbumDates", {})}
          />
          <Chip
            icon="checkmark-done"
            label={t(hasTicks ? "import.selectNone" : "import.selectAll")}
            onPress={() => tickAll(!hasTicks)}
          />
        </ChipRow>
      )}
    </>
  );

  if (!album) return <Page />;
  return (
    <Page
      title={album.title || t("import.title")}
      subtitle={clips && t("import.clips", { count: usable.length })}
      scroll={!clips}
      footer={<NextStep navigation={navigation} />}
    >
      {clips ? (
        <ReviewGrid
          review={review}
          scanning={phase === "scanning"}
          paused={redatingId !== null}
          header={header}
          captionOf={captionOf}
          extraAction={changeDate}
          onToggle={toggle}
          onSwap={swap}
          onAdjust={adjust}
        />
      ) : (
        <EmptyState
          icon={error ? "alert-circle" : "albums"}
          tone={error ? "danger" : "brand"}
          title={error ? errorText(error) : t("import.review.finding")}
        />
      )}
      {redatingId !== null && (
        <ChangeDateSheet
          clips={usable.filter((clip) => clip.asset.id === redatingId)}
          onClose={() => setRedatingId(null)}
        />
      )}
    </Page>
  );
}
