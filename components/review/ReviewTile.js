import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { momentKey, shownMoment } from "../../diary/review.js";
import { usePalette, usePanelStyle } from "../../hooks/usePalette.js";
import { signals, withOpacity } from "../../theme/palettes.js";
import { radii, TARGET } from "../../theme/scales.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import MediaBadge from "../MediaBadge.js";
import MomentStill from "../reel/MomentStill.js";
import MomentVideo from "../reel/MomentVideo.js";
import Touch from "../Touch.js";

const SCRIM = [0, 0.6, 0.92].map((opacity) => withOpacity(signals.black, opacity));

function TileButton({ icon, ...touch }) {
  return (
    <Touch {...touch} style={styles.button}>
      <Icon name={icon} size={18} tone="supporting" />
    </Touch>
  );
}

/** `actions` holds `toggle`, `swap`, `adjust`, `play` and perhaps `extra`; each takes the day. */
function ReviewTile({ day, date, caption, height, playing, actions, extraIcon, extraLabel }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const panel = usePanelStyle();
  const moment = shownMoment(day);
  const about = (state) => t("review.dayState", { date, state });
  const position = { number: day.choice + 1, total: day.moments.length };
  return (
    <View style={[styles.card, panel]}>
      <Touch
        role="checkbox"
        aria-checked={day.ticked}
        label={about(caption)}
        onPress={() => actions.toggle(day)}
        onLongPress={() => actions.play(day)}
        style={[styles.picture, { minHeight: height }]}
      >
        <MomentStill moment={moment} />
        {playing && <MomentVideo key={momentKey(moment)} moment={moment} fit="cover" muted />}
        {!day.ticked && <View style={styles.unticked} />}
        <View style={styles.corners}>
          <View>{day.choice > 0 && <MediaBadge text={t("review.position", position)} />}</View>
          <View style={[styles.check, day.ticked && { backgroundColor: palette.brand }]}>
            {day.ticked && <Icon name="checkmark" size={16} tone="white" />}
          </View>
        </View>
        <LinearGradient colors={SCRIM} locations={[0, 0.4, 1]} style={styles.captions}>
          <AppText variant="chip" tone="white" maxFontSizeMultiplier={1.5}>
            {date}
          </AppText>
          <AppText variant="badge" tone="white" maxFontSizeMultiplier={1.5} style={styles.reason}>
            {caption}
          </AppText>
        </LinearGradient>
      </Touch>
      <View style={styles.buttons}>
        <TileButton
          icon="shuffle"
          label={about(t("reel.swap"))}
          disabled={day.moments.length < 2}
          onPress={() => actions.swap(day)}
        />
        <TileButton
          icon="crop"
          label={about(t("review.adjust"))}
          onPress={() => actions.adjust(day)}
        />
        {extraIcon && (
          <TileButton
            icon={extraIcon}
            label={about(extraLabel)}
            onPress={() => actions.extra(day)}
          />
        )}
      </View>
    </View>
  );
}

export default memo(ReviewTile);

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: 4, borderRadius: radii.tile, overflow: "hidden" },
  picture: { flexGrow: 1, justifyContent: "space-between", backgroundColor: signals.black },
  unticked: { position: "absolute", inset: 0, backgroundColor: withOpacity(signals.black, 0.6) },
  corners: { flexDirection: "row", justifyContent: "space-between", padding: 6 },
  check: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: signals.white,
    alignItems: "center",
    justifyContent: "center",
  },
  captions: { padding: 8, paddingTop: 28, gap: 1 },
  reason: { fontWeight: "500" },
  buttons: { flexDirection: "row" },
  button: { flex: 1, height: TARGET, alignItems: "center", justifyContent: "center" },
});
