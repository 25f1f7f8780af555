import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ActionButton from "../../components/ActionButton.js";
import Confetti from "../../components/Confetti.js";
import DetailPage from "../../components/DetailPage.js";
import EntryStill from "../../components/EntryStill.js";
import HighlightPlayer from "../../components/HighlightPlayer.js";
import RoundButton from "../../components/RoundButton.js";
import { GUIDE_RATIOS } from "../../diary/framing.js";
import { useEntry } from "../../hooks/useEntry.js";
import { useFileUri } from "../../hooks/useFileUri.js";
import { useFilledDays } from "../../hooks/useFilledDays.js";
import { useLabels } from "../../hooks/useLocale.js";
import { useDiary } from "../../stores/diary.js";
import DayActions from "./DayActions.js";
import PromptNote from "./PromptNote.js";

function DayStage({ entry, muted }) {
  const { startMs, clipStartMs, durationMs, width, height, rotation, cropRect } = entry;
  const uri = useFileUri(entry.localClipPath);
  return (
    <>
      <View style={styles.backdrop}>
        <EntryStill entry={entry} blurRadius={30} />
      </View>
      {entry.thumbnailPath && <EntryStill entry={entry} fit="contain" />}
      <HighlightPlayer
        uri={uri}
        startMs={startMs - clipStartMs}
        {...{ durationMs, muted, width, height, rotation, cropRect }}
      />
    </>
  );
}

export default function DayViewerScreen({ navigation, route }) {
  const { dayKey } = route.params;
  const { t } = useTranslation();
  const labels = useLabels();
  const journalId = useDiary((state) => state.journalId);
  const entry = useEntry(journalId, dayKey);
  const days = [...useFilledDays(journalId)];
  const [muted, setMuted] = useState(false);

  const stepTo = (other) => ({
    disabled: !other,
    onPress: () => navigation.setParams({ dayKey: other }),
  });

  return (
    <>
      <DetailPage
        // One shape for every day, so that the arrows stay under the thumb.
        aspect={GUIDE_RATIOS.portrait}
        media={entry && <DayStage entry={entry} muted={muted} />}
        controls={
          <RoundButton
            frosted
            icon={muted ? "volume-mute" : "volume-high"}
            label={t(muted ? "viewer.unmute" : "viewer.mute")}
            onPress={() => setMuted(!muted)}
          />
        }
        overline={labels.weekday(dayKey)}
        title={labels.mediumDay(dayKey)}
        trailing={
          <View style={styles.arrows}>
            <RoundButton
              icon="arrow-back"
              label={t("viewer.previous")}
              {...stepTo(days.findLast((other) => other < dayKey))}
            />
            <RoundButton
              icon="arrow-forward"
              label={t("viewer.next")}
              {...stepTo(days.find((other) => other > dayKey))}
            />
          </View>
        }
      >
        <PromptNote promptId={entry?.promptId} />
        {entry && <DayActions key={entry.id} entry={entry} />}
        {entry === null && (
          <ActionButton
            icon="add"
            label={t("viewer.add")}
            onPress={() => navigation.navigate("ClipPicker", { dayKey })}
          />
        )}
      </DetailPage>
      <Confetti />
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: -40, opacity: 0.6 },
  arrows: { flexDirection: "row", gap: 8 },
});
