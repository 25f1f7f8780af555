import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import CannotPlay from "../../../components/CannotPlay.js";
import FramedVideo from "../../../components/FramedVideo.js";
import { guideOf, guideSize, moveCrop, turnClockwise, zoomLevels } from "../../../diary/framing.js";
import { useBoxSize } from "../../../hooks/useBoxSize.js";
import { useLabels } from "../../../hooks/useLocale.js";
import { signals } from "../../../theme/palettes.js";
import { radii } from "../../../theme/scales.js";
import { adjustable } from "./adjustable.js";
import FramingTools from "./FramingTools.js";
import GuideLines from "./GuideLines.js";

const MARGIN = 12;
const ZOOM_STEP = 1.5;
/** A step of a screen reader or an arrow key, as a fraction of the guide. */
const MOVES = [
  { name: "ArrowLeft", text: "editor.moveLeft", dx: -0.1 },
  { name: "ArrowRight", text: "editor.moveRight", dx: 0.1 },
  { name: "ArrowUp", text: "editor.moveUp", dy: -0.1 },
  { name: "ArrowDown", text: "editor.moveDown", dy: 0.1 },
];
const UNMEASURED = { width: 100, height: 100 };

/** The picture in its guide, to pinch, drag and turn. `onChange` takes a function of the last cut. */
export default function Stage({ facts: { width, height }, cut, preview, onChange }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const framingOf = ({ rotation, cropRect }) => ({ width, height, rotation, cropRect });
  const framing = framingOf(cut);
  const [guide, setGuide] = useState(() => guideOf(framing));
  const [focus, setFocus] = useState();
  const [measured, onLayout] = useBoxSize();

  const box = measured ?? UNMEASURED;
  const size = guideSize(guide, { width: box.width - 2 * MARGIN, height: box.height - 2 * MARGIN });
  const zoom = zoomLevels(framing, guide);

  const move = (step, within = guide) =>
    onChange((last) => ({ cropRect: moveCrop(framingOf(last), within, step) }));

  /** Stops where the picture just fills the guide, if that lies on the way. */
  function stepZoom(direction) {
    const toFill = (zoom.fill / zoom.now) ** direction;
    move({ scale: (toFill > 1.01 ? Math.min(toFill, ZOOM_STEP) : ZOOM_STEP) ** direction });
  }

  /** The other shape is chosen in order to crop to it, so the picture fills it. */
  function chooseGuide(chosen) {
    if (chosen === guide) return;
    const { now, fill } = zoomLevels(framing, chosen);
    setGuide(chosen);
    move({ scale: fill / now }, chosen);
  }

  function turn() {
    const turned = turnClockwise(cut);
    setGuide(guideOf(framingOf(turned)));
    onChange(() => turned);
  }

  // A pinch's own focal point counts from the view on a phone, but from the page in a browser.
  const track = ({ x, y }) =>
    setFocus({ x: (x - box.width / 2) / size.width, y: (y - box.height / 2) / size.height });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .averageTouches(true)
    .onBegin(track)
    .onUpdate(track)
    .onChange(({ changeX, changeY }) =>
      move({ dx: changeX / size.width, dy: changeY / size.height }),
    )
    .onFinalize(() => setFocus(undefined));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => move({ scale: scaleChange, focus }));

  const alternative = adjustable({
    label: t("editor.zoom"),
    min: 100,
    max: zoom.most * 100,
    now: zoom.now * 100,
    text: labels.percent(zoom.now),
    onStep: stepZoom,
    extras: MOVES.map(({ name, text, ...step }) => ({
      name,
      label: t(text),
      act: () => move(step),
    })),
  });

  return (
    <View style={styles.stage}>
      <View style={styles.room}>
        <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
          <View {...alternative} onLayout={onLayout} style={[styles.room, styles.centred]}>
            <View testID="guide" style={[size, !measured && styles.unseen]}>
              <FramedVideo
                player={preview.player}
                onFirstFrameRender={preview.onFirstFrameRender}
                spill
                {...framing}
              />
              <GuideLines reach={Math.max(box.width, box.height) / 2} withThirds={Boolean(focus)} />
            </View>
          </View>
        </GestureDetector>
        {preview.hasFailed && <CannotPlay hint={t("editor.canStillSave")} />}
      </View>
      <FramingTools
        guide={guide}
        zoom={zoom}
        onGuide={chooseGuide}
        onTurn={turn}
        onZoom={stepZoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, borderRadius: radii.sheet, overflow: "hidden", backgroundColor: signals.black },
  room: { flex: 1, overflow: "hidden" },
  centred: { alignItems: "center", justifyContent: "center" },
  unseen: { opacity: 0 },
});
