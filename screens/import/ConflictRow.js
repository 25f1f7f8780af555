import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AssetStill from "../../components/AssetStill.js";
import EntryStill from "../../components/EntryStill.js";
import MediaBadge from "../../components/MediaBadge.js";
import Segmented from "../../components/Segmented.js";
import { useLabels } from "../../hooks/useLocale.js";
import { usePalette } from "../../hooks/usePalette.js";
import { radii } from "../../theme/scales.js";
import AgendaRow from "./AgendaRow.js";

function Contender({ label, isKept, children }) {
  const { well, brandText } = usePalette();
  const frame = { backgroundColor: well, borderColor: isKept ? brandText : well };
  return (
    <View style={[styles.contender, frame]}>
      <View style={[StyleSheet.absoluteFill, !isKept && styles.dimmed]}>{children}</View>
      <MediaBadge icon={isKept ? "checkmark" : undefined} text={label} style={styles.badge} />
    </View>
  );
}

/** A filled day: the clip that it holds beside the album's, and which of the two it will keep. */
export default function ConflictRow({ entry, moment, isReplaced, onChange }) {
  const { t } = useTranslation();
  const day = useLabels().mediumDay(moment.dayKey);
  const { asset, startMs, rotation, cropRect } = moment;
  return (
    <AgendaRow tone={isReplaced ? "warning" : "brand"} title={day} hints={[asset.name]}>
      <View style={styles.pair}>
        <Contender label={t("import.summary.current")} isKept={!isReplaced}>
          <EntryStill entry={entry} />
        </Contender>
        <Contender label={t("import.summary.new")} isKept={isReplaced}>
          <AssetStill asset={asset} atMs={startMs} rotation={rotation} cropRect={cropRect} />
        </Contender>
      </View>
      <Segmented
        label={day}
        options={[
          { value: false, label: t("import.summary.skip") },
          { value: true, label: t("common.replace") },
        ]}
        value={isReplaced}
        onChange={onChange}
      />
    </AgendaRow>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: 8 },
  contender: {
    flex: 1,
    aspectRatio: 1.6,
    borderWidth: 2,
    borderRadius: radii.field,
    overflow: "hidden",
  },
  dimmed: { opacity: 0.5 },
  badge: { position: "absolute", top: 6, start: 6 },
});
