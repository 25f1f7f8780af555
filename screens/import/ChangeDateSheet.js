import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import AppText from "../../components/AppText.js";
import DateRow from "../../components/DateRow";
import RowGroup from "../../components/RowGroup.js";
import Segmented from "../../components/Segmented.js";
import Sheet from "../../components/Sheet.js";
import { suggestedDay } from "../../diary/dating/dateClip.js";
import { dayNumber, shiftDay, todayKey } from "../../diary/days.js";
import { shiftedBy } from "../../diary/importing/albumDays.js";
import { useLabels } from "../../hooks/useLocale.js";
import { useAlbumImport } from "../../stores/albumImport.js";
import { diaryContext } from "../../stores/diary.js";
import { errorText } from "../../stores/feedback.js";

/** Gives `clips` one day or, if they span several, shifts them all and keeps the gaps between them. */
export default function ChangeDateSheet({ clips, onClose, onChanged = onClose }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const today = todayKey(diaryContext().clock);
  const days = [...new Set(clips.map((clip) => clip.dayKey))].sort();
  const canShift = days.length > 1 && !days.includes(null);
  const suggestionFor = (clip) => suggestedDay(clip.asset, today);
  const canSuggest = clips.length > 1 && clips.every((clip) => !clip.dayKey && suggestionFor(clip));

  const [isShift, setIsShift] = useState(canShift);
  const [dayKey, setDayKey] = useState(days[0] ?? suggestionFor(clips[0]) ?? today);
  const [error, setError] = useState(null);
  const shift = isShift ? dayNumber(dayKey) - dayNumber(days[0]) : 0;

  function apply(dayFor) {
    try {
      useAlbumImport.getState().redate(new Set(clips.map((clip) => clip.asset.id)), dayFor);
      onChanged();
    } catch (refusal) {
      setError(refusal);
    }
  }

  return (
    <Sheet title={t("import.dates.change")} onClose={onClose}>
      <AppText tone="supporting">
        {clips.length === 1 ? clips[0].asset.name : t("import.clips", { count: clips.length })}
      </AppText>
      {canShift && (
        <Segmented
          label={t("import.dates.change")}
          options={[
            { value: true, label: t("import.dates.shift") },
            { value: false, label: t("import.dates.sameDay") },
          ]}
          value={isShift}
          onChange={setIsShift}
        />
      )}
      <RowGroup>
        <DateRow
          title={t(isShift ? "import.dates.firstDay" : "import.dates.day")}
          value={dayKey}
          latest={today}
          onChange={setDayKey}
        />
      </RowGroup>
      {isShift && (
        <AppText variant="caption" tone="hint">
          {t("import.dates.lastMoves", { day: labels.mediumDay(shiftDay(days.at(-1), shift)) })}
        </AppText>
      )}
      {error && (
        <AppText role="alert" variant="row" tone="danger">
          {errorText(error)}
        </AppText>
      )}
      <ActionButton
        label={t("common.save")}
        onPress={() => apply(isShift ? shiftedBy(shift) : () => dayKey)}
      />
      {canSuggest && (
        <ActionButton
          kind="quiet"
          compact
          label={t("import.dates.useModified")}
          onPress={() => apply(suggestionFor)}
        />
      )}
    </Sheet>
  );
}
