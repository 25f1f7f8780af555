import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import ButtonRow from "../../components/ButtonRow.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { saveHighlightToPhotos } from "../../diary/recap/highlight.js";
import { deleteEntry } from "../../diary/saving/edit.js";
import { diaryContext } from "../../stores/diary.js";
import { ask, notify } from "../../stores/feedback.js";

export default function DayActions({ entry }) {
  const { dayKey } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExporting, setExporting] = useState(false);

  function saveToPhotos() {
    setExporting(true);
    saveHighlightToPhotos(diaryContext(), entry)
      .then(() => notify.success(t("common.savedToPhotos")), notify.error)
      .finally(() => setExporting(false));
  }

  async function remove() {
    const isSure = await ask({
      icon: "trash",
      title: t("viewer.deleteTitle"),
      text: t("viewer.deleteText"),
      confirm: t("common.delete"),
      danger: true,
    });
    if (isSure) deleteEntry(diaryContext(), entry).then(() => navigation.goBack(), notify.error);
  }

  return (
    <>
      <ButtonRow>
        <ActionButton
          kind="secondary"
          icon="crop"
          label={t("viewer.edit")}
          onPress={() => navigation.navigate("ClipEditor", { mode: "edit", dayKey, entry })}
        />
        <ActionButton
          kind="secondary"
          icon="swap-horizontal"
          label={t("common.replace")}
          onPress={() => navigation.navigate("ClipPicker", { dayKey })}
        />
      </ButtonRow>
      <RowGroup>
        <Row
          icon="download-outline"
          title={t("common.saveToPhotos")}
          trailing={false}
          busy={isExporting}
          onPress={saveToPhotos}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title={t("common.delete")}
          trailing={false}
          onPress={remove}
        />
      </RowGroup>
    </>
  );
}
