import { useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Still from "../../../components/Still.js";
import { useLoaded } from "../../../hooks/useLoaded.js";
import { usePalette } from "../../../hooks/usePalette.js";
import { jpegUri } from "../../../stores/assetStills.js";
import { diaryContext } from "../../../stores/diary.js";

const FRAME_WIDTH = 54;
/** In pixels. */
const FRAME_SIDE = 200;
/** Film that is only passing by is not decoded: it must rest this many ms first. */
const SETTLE_MS = 80;

const placesFrom = (first, end) => Array.from({ length: end - first }, (_, index) => first + index);

/** Returns `read(places, signal)`, which decodes only the pictures that its last call lacked. */
function createFrameReader(media, scale, rotation) {
  let known = {};
  return async (places, signal) => {
    await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
    const missing = places.filter((place) => !(place in known));
    const timesMs = missing.map((place) => ((place + 0.5) * FRAME_WIDTH) / scale);
    const shape = { maxSide: FRAME_SIDE, rotation, signal };
    const jpegs = await diaryContext().video.stills(media, timesMs, shape);
    const uriAt = (place) => known[place] ?? jpegUri(jpegs[missing.indexOf(place)]);
    known = Object.fromEntries(places.map((place) => [place, uriAt(place)]));
    return known;
  };
}

/** The film's pictures from `fromX` to `toX`, at `scale` points a ms. */
export default function FilmFrames({ media, scale, rotation, fromX, toX }) {
  const { outline } = usePalette();
  const [first, end] = [Math.floor(fromX / FRAME_WIDTH), Math.ceil(toX / FRAME_WIDTH)];
  const read = useMemo(() => createFrameReader(media, scale, rotation), [media, scale, rotation]);
  const load = useCallback((signal) => read(placesFrom(first, end), signal), [read, first, end]);
  const { value: uris } = useLoaded(load, { keepLast: true });
  return (
    <View testID="film" style={[styles.film, { backgroundColor: outline }]}>
      {placesFrom(first, end).map((place) => (
        <View key={place} style={[styles.frame, { start: place * FRAME_WIDTH }]}>
          <Still uri={uris?.[place]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  film: { flex: 1, marginVertical: 3, borderRadius: 4, overflow: "hidden" },
  frame: { position: "absolute", width: FRAME_WIDTH, height: "100%" },
});
