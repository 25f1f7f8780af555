import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AccessNotice from "../../components/AccessNotice.js";
import Chip from "../../components/Chip.js";
import ChipRow from "../../components/ChipRow.js";
import Page from "../../components/Page.js";
import { promptOfDay } from "../../diary/prompts.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import { useLabels } from "../../hooks/useLocale.js";
import { canReadLibrary, useAccess } from "../../stores/access.js";
import { diaryContext } from "../../stores/diary.js";
import ClipGrid from "./picker/ClipGrid.js";
import PromptNote from "./PromptNote.js";

export default function ClipPickerScreen({ route }) {
  const { dayKey } = route.params;
  const { t } = useTranslation();
  const labels = useLabels();
  const canRead = useAccess((state) => canReadLibrary(state.access));
  const prompt = useLoaded(useCallback(() => promptOfDay(diaryContext(), dayKey), [dayKey]));
  const [showsAll, setShowsAll] = useState(false);
  const heading = { title: labels.day(dayKey), subtitle: labels.weekday(dayKey) };

  if (!canRead) {
    return (
      <Page {...heading}>
        <AccessNotice alone />
      </Page>
    );
  }

  return (
    <Page {...heading} scroll={false}>
      <ChipRow>
        <Chip
          icon="today-outline"
          label={t("picker.thisDay")}
          selected={!showsAll}
          onPress={() => setShowsAll(false)}
        />
        <Chip
          icon="images-outline"
          label={t("picker.allMedia")}
          selected={showsAll}
          onPress={() => setShowsAll(true)}
        />
      </ChipRow>
      <ClipGrid
        key={`${dayKey} ${showsAll}`}
        dayKey={dayKey}
        showsAll={showsAll}
        onShowAll={() => setShowsAll(true)}
        notices={
          <>
            <PromptNote promptId={prompt.value} style={styles.notice} />
            <AccessNotice style={styles.notice} />
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: 4 } });
