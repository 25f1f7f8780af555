import { CommonActions } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ActionButton from "../../components/ActionButton.js";
import CountBadge from "../../components/CountBadge.js";
import EmptyState from "../../components/EmptyState.js";
import FigureStrip from "../../components/FigureStrip.js";
import Loading from "../../components/Loading.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import SectionHeading from "../../components/SectionHeading.js";
import Segmented from "../../components/Segmented.js";
import { conflictsOf, entriesByDay, planImport, summaryOf } from "../../diary/importing/plan.js";
import { importJob } from "../../diary/importing/run.js";
import { requireSpace } from "../../diary/storageCheck.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import { useLabels } from "../../hooks/useLocale.js";
import { useAlbumImport, useAlbumReview } from "../../stores/albumImport.js";
import { diaryContext } from "../../stores/diary.js";
import { errorText } from "../../stores/feedback.js";
import { useImportJob } from "../../stores/importJob.js";
import { rangeName } from "../recap/recapLabels.js";
import ConflictRow from "./ConflictRow.js";
import FateRow, { useFateRows } from "./FateRow.js";
import PaddedList from "./PaddedList.js";

/** The review is over once its import starts, so Back from the result leads to the album list. */
const showResult = ({ routes, ...state }) => {
  const before = routes.slice(0, routes.findIndex(({ name }) => name === "AlbumImport") + 1);
  const after = [...before, { name: "AlbumResult" }];
  return CommonActions.reset({ ...state, routes: after, index: before.length });
};

function ConflictsHeading({ conflicts }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const { replacing, setReplacing } = useAlbumImport();
  const days = conflicts.map(({ moment }) => moment.dayKey);
  const choices = new Set(days.map((dayKey) => replacing.has(dayKey)));
  const title = t("import.summary.conflicts");
  return (
    <View style={styles.heading}>
      <SectionHeading title={title} trailing={<CountBadge text={labels.number(days.length)} />} />
      {days.length > 1 && (
        <Segmented
          label={title}
          options={[
            { value: false, label: t("import.summary.skipAll") },
            { value: true, label: t("import.summary.replaceAll") },
          ]}
          value={choices.size === 1 ? choices.has(true) : null}
          onChange={(isReplaced) => setReplacing(days, isReplaced)}
        />
      )}
    </View>
  );
}

function Summary({ existing, navigation }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const { album, journalId, clips, replacing, setReplacing, close } = useAlbumImport();
  const review = useAlbumReview((state) => state.review);
  const [refusal, setRefusal] = useState(null);

  const conflicts = useMemo(() => conflictsOf(review, existing), [review, existing]);
  const plan = useMemo(
    () => planImport({ clips, review, existing, replacing }),
    [clips, review, existing, replacing],
  );
  const leftRows = useFateRows(plan.left);
  const { dayCount, from, to, bytes } = summaryOf(plan);
  const section = (type, rows) => (rows.length > 0 ? [{ type, key: type }, ...rows] : []);
  const conflictRow = (each) => ({ ...each, type: "conflict", key: each.moment.dayKey });
  const rows = [...section("conflicts", conflicts.map(conflictRow)), ...section("left", leftRows)];

  function renderItem({ item: row }) {
    if (row.type === "conflicts") return <ConflictsHeading conflicts={conflicts} />;
    if (row.type === "left") {
      return (
        <View style={styles.heading}>
          <SectionHeading title={t("import.summary.leftOut")} />
        </View>
      );
    }
    if (row.type !== "conflict") return <FateRow row={row} />;
    return (
      <ConflictRow
        entry={row.entry}
        moment={row.moment}
        isReplaced={replacing.has(row.key)}
        onChange={(isReplaced) => setReplacing([row.key], isReplaced)}
      />
    );
  }

  async function start() {
    const context = diaryContext();
    await requireSpace(context, bytes);
    if (useImportJob.getState().isRunning) return;
    useImportJob.getState().run(importJob(context, { plan, journalId, albumTitle: album.title }));
    close();
    navigation.dispatch(showResult);
  }

  const figures = [
    { icon: "calendar", value: labels.number(dayCount), label: t("import.summary.days") },
    {
      icon: "server",
      value: t("import.summary.size", { bytes }),
      label: t("import.summary.storage"),
    },
  ];
  const range = from && rangeName(labels, { from, to });

  return (
    <Page
      title={t(dayCount + conflicts.length > 0 ? "import.summary.title" : "import.summary.nothing")}
      subtitle={range}
      scroll={false}
      footer={
        <>
          {refusal && <Notice icon="alert-circle" tone="danger" text={errorText(refusal)} />}
          <ActionButton
            label={t("import.summary.start", { count: dayCount })}
            disabled={dayCount === 0}
            onPress={() => start().catch(setRefusal)}
          />
        </>
      }
    >
      <PaddedList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderItem}
        ListHeaderComponent={<FigureStrip figures={figures} />}
      />
    </Page>
  );
}

export default function AlbumSummaryScreen({ navigation }) {
  const { t } = useTranslation();
  const journalId = useAlbumImport((state) => state.journalId);
  const { value: existing, error } = useLoaded(
    useCallback(async () => journalId && entriesByDay(diaryContext(), journalId), [journalId]),
  );
  if (journalId && existing) return <Summary existing={existing} navigation={navigation} />;
  return (
    <Page title={t("import.title")}>
      {error ? (
        <EmptyState icon="alert-circle" tone="danger" title={errorText(error)} />
      ) : (
        <Loading />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ heading: { gap: 12, paddingTop: 16, paddingBottom: 12 } });
