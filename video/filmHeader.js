// A film's header is its first segment's, with the film's own lengths, date and sample tables.
import { bodyAt, boxesIn, makeBox, numberAt, readStated, topBoxes } from "./boxes.js";
import { longWords, wordBytes } from "./sampleTables.js";

/** MP4 counts its dates in seconds from 1904. */
const SECONDS_BEFORE_1970 = 2_082_844_800;

/** The bytes between a header box's two dates and its duration. */
const BEFORE_DURATION = { mvhd: 4, tkhd: 8, mdhd: 4 };

const CONTAINERS = ["trak", "edts", "mdia", "minf"];

/** Version 1 of a box has 64-bit times. */
const timeBytes = (body) => (body[0] === 1 ? 8 : 4);

const timescaleOf = (header) => numberAt(header, 4 + 2 * timeBytes(header), 4);

export const trackTimescale = (trak) => timescaleOf(bodyAt(trak, "mdia", "mdhd"));

function putTime(body, at, value) {
  body.set(wordBytes(longWords(Math.round(value))).subarray(-timeBytes(body)), at);
}

/**
 * `moov` is the body of the first segment's header, and is changed. Each of `tracks`, in the header's
 * order, has the boxes of its new `stbl` and the `ticks` that its samples last in all.
 */
export function filmHeader(moov, { seconds, tracks }) {
  const movieTicks = seconds * timescaleOf(bodyAt(moov, "mvhd"));
  const now = Date.now() / 1000 + SECONDS_BEFORE_1970;
  let track = 0;

  function remake({ type, whole, body }) {
    if (CONTAINERS.includes(type)) return makeBox(type, boxesIn(body).map(remake));
    if (type === "stbl") return makeBox(type, tracks[track++].stbl);
    // The sound's one edit hides its priming packet.
    if (type === "elst") putTime(body, 8, movieTicks);
    if (type in BEFORE_DURATION) {
      const ticks = type === "mdhd" ? tracks[track].ticks : movieTicks;
      putTime(body, 4, now);
      putTime(body, 4 + timeBytes(body), now);
      putTime(body, 4 + 2 * timeBytes(body) + BEFORE_DURATION[type], ticks);
    }
    return whole;
  }
  return makeBox("moov", boxesIn(moov).map(remake));
}

/**
 * What the header of a joined film says, read back from the file. A full probe would parse every
 * sample's entry, which stalls the app on a long film.
 */
export async function describeFilm(media) {
  const header = (await topBoxes(media)).find((box) => box.type === "moov");
  const moov = await readStated(media, header?.bodyStart, header?.end);
  const [picture, sound] = boxesIn(moov).flatMap((box) => (box.type === "trak" ? [box.body] : []));
  if (!sound) return { hasSound: false };
  const sampleCount = (trak) => numberAt(bodyAt(trak, "mdia", "minf", "stbl", "stsz"), 8, 4);
  const size = bodyAt(picture, "tkhd").subarray(-8);
  return {
    width: numberAt(size, 0, 2),
    height: numberAt(size, 4, 2),
    frameCount: sampleCount(picture),
    hasSound: sampleCount(sound) > 0,
  };
}
