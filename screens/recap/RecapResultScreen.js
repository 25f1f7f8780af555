import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import AppText from "../../components/AppText.js";
import DetailPage from "../../components/DetailPage.js";
import FigureStrip from "../../components/FigureStrip.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { useFileUri } from "../../hooks/useFileUri.js";
import { useLabels } from "../../hooks/useLocale.js";
import { ask, notify } from "../../stores/feedback.js";
import { removeRecap, saveRecapToPhotos, shareRecap, useRecaps } from "../../stores/recaps.js";
import FilmPlayer from "./FilmPlayer.js";
import { rangeName, resolutionName } from "./recapLabels.js";

export default function RecapResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const { recapId } = route.params;
  // A finished recap never changes, and must stay on screen while a deleted one slides away.
  const [recap] = useState(() => useRecaps.getState().recaps.find(({ id }) => id === recapId));
  const [running, setRunning] = useState(null);
  const uri = useFileUri(recap.outputPath);

  const action = (name, work) => ({
    busy: running === name,
    async onPress() {
      if (running) return;
      setRunning(name);
      await work().catch(notify.error);
      setRunning(null);
    },
  });

  async function save() {
    await saveRecapToPhotos(recap);
    notify.success(t("common.savedToPhotos"));
  }

  async function remove() {
    const question = { title: t("recap.deleteTitle"), text: t("recap.deleteText") };
    if (!(await ask({ ...question, icon: "trash", confirm: t("common.delete"), danger: true })))
      return;
    await removeRecap(recapId);
    navigation.goBack();
  }

  const figures = [
    { value: labels.number(recap.clipCount), label: t("recap.clips") },
    { value: labels.length(recap.lengthMs), label: t("recap.length") },
    { value: resolutionName(recap.resolution), label: t("recap.resolution") },
  ];

  return (
    <DetailPage
      media={uri && <FilmPlayer uri={uri} />}
      aspect={recap.width / recap.height}
      overline={t("recap.title")}
      title={rangeName(labels, recap)}
    >
      <FigureStrip figures={figures} />
      <ActionButton
        icon="share-outline"
        label={t("recap.share")}
        {...action("share", () => shareRecap(recap))}
      />
      <RowGroup>
        <Row icon="download" title={t("common.saveToPhotos")} {...action("save", save)} />
        <Row icon="trash" tone="danger" title={t("common.delete")} {...action("delete", remove)} />
      </RowGroup>
      <AppText variant="caption" tone="hint" center>
        {t("recap.private")}
      </AppText>
    </DetailPage>
  );
}
