import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import CountBadge from "../../components/CountBadge.js";
import Icon from "../../components/Icon.js";
import IconSquare from "../../components/IconSquare.js";
import { groupFates, isImported } from "../../diary/importing/plan.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { useLabels } from "../../hooks/useLocale.js";
import { errorText } from "../../stores/feedback.js";
import AgendaRow from "./AgendaRow.js";

const LOOKS = {
  added: { icon: "add-circle", tone: "success" },
  replaced: { icon: "swap-horizontal", tone: "success" },
  skipped: { icon: "remove-circle", tone: "brand" },
  sameDay: { icon: "copy", tone: "brand" },
  undated: { icon: "help-circle", tone: "warning" },
  stillPhoto: { icon: "image", tone: "brand" },
  failed: { icon: "alert-circle", tone: "danger" },
};

/** A list's rows for `fates`: one a group, and under each group that is open, one a file. */
export function useFateRows(fates) {
  const [openGroup, setOpenGroup] = useState(null);
  return useMemo(
    () =>
      groupFates(fates).flatMap(({ group, fates: files }) => {
        const isOpen = group === openGroup;
        const onPress = () => setOpenGroup(isOpen ? null : group);
        const heading = { type: "group", key: group, group, count: files.length, isOpen, onPress };
        const fileRow = (fate) => ({ type: "file", key: `file ${fate.id}`, fate });
        return isOpen ? [heading, ...files.map(fileRow)] : [heading];
      }),
    [fates, openGroup],
  );
}

function GroupRow({ row: { group, count, isOpen, onPress } }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const { icon, tone } = LOOKS[group];
  const isCramped = useIsCramped();
  return (
    <AgendaRow
      aria-expanded={isOpen}
      onPress={onPress}
      tone={tone}
      leading={!isCramped && <IconSquare name={icon} tone={tone} />}
      title={t(`import.group.${group}`)}
      hints={isCramped ? [labels.number(count)] : []}
      trailing={
        <>
          {!isCramped && <CountBadge text={labels.number(count)} />}
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={16} tone="hint" />
        </>
      }
    />
  );
}

function FileRow({ fate }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const { sourceName, dayKey, group, reason, details } = fate;
  const isError = group === "failed" || group === "stillPhoto";
  return (
    <View accessible style={styles.file}>
      <View style={styles.naming}>
        <AppText variant="row" style={styles.name}>
          {sourceName}
        </AppText>
        {dayKey && (
          <AppText variant="caption" tone="supporting">
            {labels.mediumDay(dayKey)}
          </AppText>
        )}
      </View>
      {!isImported(fate) && (
        <AppText variant="caption" tone="hint">
          {isError ? errorText({ code: reason, details }) : t(`import.reason.${reason}`)}
        </AppText>
      )}
    </View>
  );
}

/** Draws a row from `useFateRows`. */
export default function FateRow({ row }) {
  return row.type === "group" ? <GroupRow row={row} /> : <FileRow fate={row.fate} />;
}

const styles = StyleSheet.create({
  file: { gap: 2, paddingHorizontal: 15, paddingTop: 2, paddingBottom: 12 },
  naming: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
  },
  name: { maxWidth: "100%" },
});
