import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import ButtonRow from "../../components/ButtonRow.js";
import ProgressBar from "../../components/ProgressBar.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { forgetImport, unfinishedImports } from "../../diary/importing/run.js";
import { listUndos } from "../../diary/saving/undo.js";
import { useLabels } from "../../hooks/useLocale.js";
import { diaryContext, useDiary } from "../../stores/diary.js";
import { notify } from "../../stores/feedback.js";
import { afterImports, useImportJob } from "../../stores/importJob.js";
import { rangeName } from "../recap/recapLabels.js";
import AgendaRow from "./AgendaRow.js";
import { useUndoImport } from "./useUndoImport.js";

async function readEarlier() {
  const { context, journalId } = useDiary.getState();
  const undos = await listUndos(context);
  return {
    unfinished: await unfinishedImports(context, journalId),
    undos: undos.filter((undo) => undo.origin === "import" && undo.journalId === journalId),
  };
}

function StoppedImport({ job, daysLeft, onDropped }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useNavigation();
  const count = job.moments.length - daysLeft;
  const done = t("import.result.imported", { count });

  function resume() {
    useImportJob.getState().run(job);
    navigation.navigate("AlbumResult");
  }

  return (
    <AgendaRow
      tone="warning"
      title={t("import.result.stopped")}
      hints={[labels.list([job.albumTitle, done].filter(Boolean))]}
    >
      <ProgressBar label={done} progress={count / job.moments.length} />
      <ButtonRow>
        <ActionButton
          kind="secondary"
          compact
          label={t("import.dropRest")}
          onPress={() => forgetImport(diaryContext(), job).then(onDropped, notify.error)}
        />
        <ActionButton compact label={t("import.resume")} onPress={resume} />
      </ButtonRow>
    </AgendaRow>
  );
}

/** The journal's imports that can be resumed, and those that can still be undone. */
export default function EarlierImports() {
  const { t } = useTranslation();
  const labels = useLabels();
  const [{ unfinished, undos }, setEarlier] = useState({ unfinished: [], undos: [] });
  const refresh = useCallback(() => {
    afterImports(readEarlier).then(setEarlier, notify.error);
  }, []);
  useFocusEffect(refresh);
  const { undo, isUndoing } = useUndoImport(refresh);

  return (
    <>
      {unfinished.map((stopped) => (
        <StoppedImport key={stopped.job.undoId} {...stopped} onDropped={refresh} />
      ))}
      {undos.length > 0 && (
        <RowGroup>
          {undos.map(({ id, journalId, count, from, to }) => (
            <Row
              key={id}
              icon="arrow-undo"
              title={t("import.undo.confirm")}
              hint={labels.list([t("common.days", { count }), rangeName(labels, { from, to })])}
              busy={isUndoing}
              onPress={() => undo({ journalId, undoId: id })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
