import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ActionButton from "../../components/ActionButton.js";
import AssetStill from "../../components/AssetStill.js";
import Chip from "../../components/Chip.js";
import ChipRow from "../../components/ChipRow.js";
import Icon from "../../components/Icon.js";
import Page from "../../components/Page.js";
import { inDateOrder, isUsable } from "../../diary/importing/albumDays.js";
import { useLabels } from "../../hooks/useLocale.js";
import { useAlbumImport } from "../../stores/albumImport.js";
import AgendaRow, { AgendaPicture } from "./AgendaRow.js";
import ChangeDateSheet from "./ChangeDateSheet.js";
import PaddedList from "./PaddedList.js";

function DatedClip({ clip, isSelected, onPress }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const source = t(`dateSource.${clip.dateSource}`);
  return (
    <AgendaRow
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      tone={clip.dayKey ? "brand" : "warning"}
      leading={
        <AgendaPicture>
          <AssetStill asset={clip.asset} />
        </AgendaPicture>
      }
      title={clip.dayKey ? labels.mediumDay(clip.dayKey) : source}
      hints={clip.dayKey ? [source, clip.asset.name] : [clip.asset.name]}
      trailing={
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={26}
          tone={isSelected ? "brand" : "hint"}
        />
      }
    />
  );
}

/** Every clip with its day. `params.dayKey` narrows the list to one day, or if null to the undated. */
export default function AlbumDatesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const clips = useAlbumImport((state) => state.clips);
  const { dayKey } = route.params;
  const [wantsAll, setWantsAll] = useState(false);
  const [ids, setIds] = useState(new Set());
  const [isChanging, setIsChanging] = useState(false);

  const all = useMemo(() => inDateOrder(clips?.filter(isUsable) ?? []), [clips]);
  const narrowed = useMemo(() => all.filter((clip) => clip.dayKey === dayKey), [all, dayKey]);
  const shown = wantsAll || narrowed.length === 0 ? all : narrowed;
  const selected = shown.filter((clip) => ids.has(clip.asset.id));
  const isAllSelected = selected.length === shown.length;

  function toggle(id) {
    const next = new Set(ids);
    if (!next.delete(id)) next.add(id);
    setIds(next);
  }

  function finishChange() {
    setIsChanging(false);
    setIds(new Set());
  }

  const chips = (
    <View style={styles.chips}>
      <ChipRow wrap>
        {narrowed.length > 0 && (
          <>
            <Chip
              label={dayKey ? labels.mediumDay(dayKey) : t("dateSource.none")}
              selected={!wantsAll}
              onPress={() => setWantsAll(false)}
            />
            <Chip
              label={t("import.dates.all")}
              selected={wantsAll}
              onPress={() => setWantsAll(true)}
            />
          </>
        )}
        <Chip
          icon="checkmark-done"
          label={t(isAllSelected ? "import.selectNone" : "import.selectAll")}
          onPress={() => setIds(new Set(isAllSelected ? [] : shown.map((clip) => clip.asset.id)))}
        />
      </ChipRow>
    </View>
  );

  const footer =
    selected.length > 0 ? (
      <ActionButton
        icon="calendar"
        label={t("import.dates.change")}
        onPress={() => setIsChanging(true)}
      />
    ) : (
      <ActionButton kind="secondary" label={t("common.done")} onPress={navigation.goBack} />
    );

  return (
    <Page
      title={t("import.dates.title")}
      subtitle={
        selected.length > 0 ? t("import.clips", { count: selected.length }) : t("import.dates.hint")
      }
      scroll={false}
      footer={footer}
    >
      <PaddedList
        data={shown}
        extraData={ids}
        keyExtractor={(clip) => clip.asset.id}
        ListHeaderComponent={chips}
        renderItem={({ item: clip }) => (
          <DatedClip
            clip={clip}
            isSelected={ids.has(clip.asset.id)}
            onPress={() => toggle(clip.asset.id)}
          />
        )}
      />
      {isChanging && (
        <ChangeDateSheet
          clips={selected}
          onClose={() => setIsChanging(false)}
          onChanged={finishChange}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ chips: { paddingBottom: 8 } });
