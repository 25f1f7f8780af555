import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ActionButton from "../../../components/ActionButton.js";
import EmptyState from "../../../components/EmptyState.js";
import Loading from "../../../components/Loading.js";
import LongList from "../../../components/LongList.js";
import { readClip } from "../../../diary/dating/clips.js";
import { momentOf } from "../../../diary/moment.js";
import { withMedia } from "../../../diary/saving/drafts.js";
import { defaultWindow } from "../../../diary/window.js";
import { useIsCramped } from "../../../hooks/useIsCramped.js";
import { useAccess } from "../../../stores/access.js";
import { diaryContext } from "../../../stores/diary.js";
import { errorText, notify } from "../../../stores/feedback.js";
import { GUTTER } from "../../../theme/scales.js";
import ClipTile from "./ClipTile.js";
import { useClipFeed } from "./useClipFeed.js";

const HALF_GAP = 4;

/** Tries a clip with a problem again, fetching it if need be. Throws the reason in full. */
async function reread(context, asset) {
  await withMedia(context.library.open(asset, { download: true }), context.video.probe);
  return readClip(context, asset, { download: true });
}

function NoClips({ error, showsAll, onShowAll }) {
  const { t } = useTranslation();
  const refresh = useAccess((state) => state.refresh);
  if (error) {
    return (
      <EmptyState icon="alert-circle-outline" tone="warning" title={errorText(error)}>
        <ActionButton label={t("common.retry")} onPress={() => refresh({ changed: true })} />
      </EmptyState>
    );
  }
  if (showsAll) {
    return (
      <EmptyState
        icon="videocam-outline"
        title={t("picker.emptyLibrary")}
        hint={t("picker.emptyLibraryHint")}
      />
    );
  }
  return (
    <EmptyState
      icon="videocam-outline"
      title={t("picker.emptyDay")}
      hint={t("picker.emptyDayHint")}
    >
      <ActionButton label={t("picker.showAll")} onPress={onShowAll} />
    </EmptyState>
  );
}

/** The clips on offer for a day. A tap opens the editor. */
export default function ClipGrid({ dayKey, showsAll, onShowAll, notices }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { clips, isComplete, error, loadMore } = useClipFeed(showsAll ? null : dayKey);
  /** By asset id: `{ isBusy }` while a clip is read again, then `{ clip }`. */
  const [retries, setRetries] = useState({});
  const lastTapped = useRef(null);

  function edit(clip) {
    const moment = { ...momentOf(clip, { dayKey, ...defaultWindow(clip) }), dateSource: "chosen" };
    navigation.navigate("ClipEditor", { mode: "new", dayKey, moment });
  }

  async function choose(clip) {
    const { id } = clip.asset;
    lastTapped.current = id;
    if (!clip.problem) return edit(clip);
    if (retries[id]?.isBusy) return;
    const note = (retry) => setRetries((all) => ({ ...all, [id]: retry }));
    note({ isBusy: true });
    try {
      const fetched = await reread(diaryContext(), clip.asset);
      note({ clip: fetched });
      // A download can take minutes, and the user may have moved on.
      if (lastTapped.current === id && navigation.isFocused()) edit(fetched);
    } catch (reason) {
      note({});
      notify.error(reason);
    }
  }

  function renderTile({ item }) {
    const { clip = item, isBusy } = retries[item.asset.id] ?? {};
    return (
      <View style={styles.cell}>
        <ClipTile clip={clip} showsDay={showsAll} isBusy={isBusy} onPress={() => choose(clip)} />
      </View>
    );
  }

  return (
    <LongList
      data={clips}
      numColumns={useIsCramped() ? 2 : 3}
      renderItem={renderTile}
      keyExtractor={(clip) => clip.asset.id}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={notices}
      ListHeaderComponentStyle={styles.notices}
      ListEmptyComponent={isComplete ? <NoClips {...{ error, showsAll, onShowAll }} /> : null}
      ListFooterComponent={isComplete ? null : <Loading />}
      contentContainerStyle={{
        paddingHorizontal: GUTTER - HALF_GAP,
        paddingBottom: insets.bottom + GUTTER,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { padding: HALF_GAP },
  notices: { paddingHorizontal: HALF_GAP },
});
