import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AssetStill from "../../../components/AssetStill.js";
import Icon from "../../../components/Icon.js";
import Loading from "../../../components/Loading.js";
import MediaTile from "../../../components/MediaTile.js";
import { dayKeyOf } from "../../../diary/days.js";
import { useLabels } from "../../../hooks/useLocale.js";

/** `showsDay` captions the tile with the clip's day, in place of its time. */
export default function ClipTile({ clip, showsDay, isBusy, onPress }) {
  const { asset, dayKey, facts, problem, sourceType } = clip;
  const { t } = useTranslation();
  const labels = useLabels();
  const isInCloud = problem === "inCloud";

  function badgeOf() {
    if (isInCloud) return { text: t("picker.inCloud") };
    if (problem) return null;
    if (sourceType === "livePhoto") return { icon: "radio-button-on", text: t("picker.live") };
    return { icon: "videocam", text: labels.length(facts.durationMs) };
  }

  function captionOf() {
    if (problem && !isInCloud) return asset.name;
    if (showsDay) return dayKey ? labels.mediumDay(dayKey) : asset.name;
    const hasTime = asset.createdAt && dayKeyOf(asset.createdAt) === dayKey;
    return hasTime ? labels.time(dayjs(asset.createdAt).format("HH:mm")) : asset.name;
  }

  const [badge, caption] = [badgeOf(), captionOf()];
  const hint = isInCloud && t("picker.download");
  const label = [...new Set([caption, hint, badge?.text, asset.name])].filter(Boolean).join(", ");

  return (
    <MediaTile {...{ label, badge, caption, hint, onPress }} aria-busy={isBusy}>
      {problem ? (
        <View style={styles.sign}>
          {isBusy && <Loading />}
          {!isBusy && isInCloud && <Icon name="cloud-download-outline" size={30} tone="brand" />}
          {!isBusy && !isInCloud && <Icon name="alert-circle-outline" size={30} tone="warning" />}
        </View>
      ) : (
        <AssetStill asset={asset} />
      )}
    </MediaTile>
  );
}

const styles = StyleSheet.create({
  sign: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
