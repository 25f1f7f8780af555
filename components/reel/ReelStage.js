import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { shownMoment } from "../../diary/review.js";
import { useLabels } from "../../hooks/useLocale.js";
import { signals, withOpacity } from "../../theme/palettes.js";
import { GUTTER } from "../../theme/scales.js";
import ActionButton from "../ActionButton.js";
import AppText from "../AppText.js";
import IconSquare from "../IconSquare.js";
import MediaBadge from "../MediaBadge.js";
import PulseBlock from "../PulseBlock.js";
import RoundButton from "../RoundButton.js";
import ReelPlayer from "./ReelPlayer.js";

const SCRIM = [0.66, 0.6, 0.46, 0.2, 0.05, 0].map((opacity) => withOpacity(signals.black, opacity));

/** A touch longer than this (ms) is a hold, and does not skip when it ends. */
const HOLD_MS = 250;

/** One mark for each day: long for the day on screen, and faint where there is nothing to play. */
function DayMarks({ review, current }) {
  const opacityOf = ({ dayKey, ticked }) => (dayKey === current ? 1 : ticked ? 0.6 : 0.18);
  return (
    <View style={styles.marks}>
      {review.map((day) => (
        <View
          key={day.dayKey}
          style={[
            styles.mark,
            day.dayKey === current && styles.markNow,
            { opacity: opacityOf(day) },
          ]}
        />
      ))}
    </View>
  );
}

/** The playing picture and its controls. `reel` is from `useReel`. */
export default function ReelStage({ reel, review, locked, style }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const [muted, setMuted] = useState(true);
  const [held, setHeld] = useState(false);
  const { day, pace } = reel;

  if (!day) {
    return (
      <View style={[styles.awaited, style]}>
        <PulseBlock style={StyleSheet.absoluteFill} />
        <IconSquare name="sparkles" size={72} round />
      </View>
    );
  }

  const moment = shownMoment(day);
  const running = pace === "running";
  const dropIcon = day.ticked ? "close" : "add";
  // Every control holds the reel while it is down, so it acts on the day that the user saw.
  const hold = { onPressIn: () => setHeld(true), onPressOut: () => setHeld(false) };
  const zone = { ...hold, role: "button", delayLongPress: HOLD_MS, onLongPress: () => {} };
  return (
    <View style={[styles.stage, style]}>
      <ReelPlayer
        moment={moment}
        next={shownMoment(reel.next)}
        playing={pace !== "paused" && !held && !locked}
        muted={muted}
        loop={!reel.movesOn}
        onEnd={reel.onEnd}
      />
      {!day.ticked && (
        <View style={styles.dropped}>
          <MediaBadge icon="eye-off" text={t("reel.leftOut")} />
        </View>
      )}
      <LinearGradient colors={SCRIM} style={styles.scrim} />
      <View style={styles.zones}>
        <Pressable
          {...zone}
          aria-label={t("reel.previous")}
          onPress={() => reel.skip(-1)}
          style={styles.before}
        />
        <Pressable
          {...zone}
          aria-label={t("reel.next")}
          onPress={() => reel.skip(1)}
          style={styles.after}
        />
      </View>

      <View style={styles.top}>
        <DayMarks review={review} current={day.dayKey} />
        <View style={styles.row}>
          <View accessible aria-live={running ? "off" : "polite"} style={styles.date}>
            <AppText variant="heading" tone="white" maxFontSizeMultiplier={1.4}>
              {labels.shortDay(day.dayKey)}
            </AppText>
            <AppText variant="caption" tone="white" maxFontSizeMultiplier={1.4}>
              {labels.weekday(day.dayKey)}
            </AppText>
          </View>
          {!locked && (
            <RoundButton
              frosted
              icon={running ? "pause" : "play"}
              label={t(running ? "reel.pause" : "reel.play")}
              onPress={reel.playOrPause}
            />
          )}
          <RoundButton
            frosted
            role="switch"
            aria-checked={!muted}
            icon={muted ? "volume-mute" : "volume-high"}
            label={t("reel.sound")}
            onPress={() => setMuted(!muted)}
          />
        </View>
      </View>

      {!locked && (
        <View style={[styles.row, styles.bottom]}>
          <ActionButton
            {...hold}
            kind="frosted"
            compact
            icon="shuffle"
            shrinksTo="shuffle"
            label={t("reel.swap")}
            disabled={day.moments.length < 2}
            onPress={reel.swap}
          />
          <ActionButton
            {...hold}
            kind="frosted"
            compact
            icon={dropIcon}
            shrinksTo={dropIcon}
            label={t(day.ticked ? "reel.drop" : "reel.include")}
            onPress={reel.dropOrRestore}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: signals.black, overflow: "hidden", justifyContent: "space-between" },
  awaited: { overflow: "hidden", alignItems: "center", justifyContent: "center" },
  dropped: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: withOpacity(signals.black, 0.55),
  },
  scrim: { position: "absolute", top: 0, height: 180, start: 0, end: 0 },
  zones: { position: "absolute", inset: 0, flexDirection: "row" },
  before: { flex: 1 },
  after: { flex: 2 },
  top: { padding: GUTTER, gap: 10, pointerEvents: "box-none" },
  marks: { flexDirection: "row", gap: 3, pointerEvents: "none" },
  mark: { flex: 1, height: 3, borderRadius: 2, backgroundColor: signals.white },
  markNow: { flex: 2.5 },
  row: { flexDirection: "row", gap: 8, pointerEvents: "box-none" },
  date: { flex: 1, pointerEvents: "none" },
  bottom: { flexWrap: "wrap", justifyContent: "flex-end", padding: GUTTER },
});
