// An edit list says which part of a track's media a player presents. mediabunny applies where it
// starts but not where it ends, and does not show metadata tracks: this file fills those gaps.
// `moov` is always the body of the movie's header box.
import { sum } from "../utils/numbers.js";
import { bodyAt, boxesIn, makeBox, numberAt, textOf, viewOf } from "./boxes.js";

const EMPTY_EDIT = -1;
const NORMAL_RATE = 0x10000;
const KEY_PHOTO_TRACK = "com.apple.quicktime.still-image-time";

/** Where a version 0 header keeps its duration. */
const DURATION_AT = { mvhd: 16, tkhd: 20 };

/** The field after the two dates: `mvhd`'s ticks a second, or `tkhd`'s track id. */
const afterDates = (header) => (header ? numberAt(header, header[0] === 1 ? 20 : 12, 4) : NaN);

const timescaleOf = (moov) => afterDates(bodyAt(moov, "mvhd"));

const tracksOf = (moov) => boxesIn(moov).flatMap((box) => (box.type === "trak" ? [box.body] : []));

/** Each edit's length in the movie's ticks, and its start in the track's own. */
function editsOf(trak) {
  const list = bodyAt(trak, "edts", "elst");
  if (!list) return [];
  const width = list[0] === 1 ? 8 : 4;
  const stride = 2 * width + 4;
  const length = Math.min(numberAt(list, 4, 4), (list.length - 8) / stride);
  return Array.from({ length }, (_, index) => {
    const at = 8 + index * stride;
    const isEmpty = list[at + width] === 0xff;
    return {
      ticks: numberAt(list, at, width),
      mediaTime: isEmpty ? EMPTY_EDIT : numberAt(list, at + width, width),
    };
  });
}

/** The second at which a player stops showing a track; Infinity where no edit list limits it. */
export function presentedEnd(moov, trackId) {
  const isFragmented = Boolean(bodyAt(moov, "mvex"));
  const trak = tracksOf(moov).find((each) => afterDates(bodyAt(each, "tkhd")) === trackId);
  if (isFragmented || !trak) return Infinity;
  return sum(editsOf(trak).map((edit) => edit.ticks)) / timescaleOf(moov) || Infinity;
}

/** The second at which a Live Photo's picture was taken, or null for any other video. */
export function keyPhotoTime(moov) {
  const trak = tracksOf(moov).find((each) => {
    const formats = bodyAt(each, "mdia", "minf", "stbl", "stsd")?.subarray(8);
    const keys = bodyAt(formats, "mebx");
    return keys && textOf(keys).includes(KEY_PHOTO_TRACK);
  });
  if (!trak) return null;
  const [first] = editsOf(trak);
  return (first?.mediaTime === EMPTY_EDIT && first.ticks / timescaleOf(moov)) || 0;
}

function editBox(edits) {
  const words = [0, edits.length, ...edits.flatMap((e) => [e.ticks, e.mediaTime, NORMAL_RATE])];
  const list = new Uint8Array(words.length * 4);
  words.forEach((word, index) => viewOf(list).setInt32(index * 4, word));
  return makeBox("edts", [makeBox("elst", [list])]);
}

function trackEndingAt(trak, ticks) {
  const [header, ...rest] = boxesIn(trak).filter((box) => box.type !== "edts");
  const isSound = Boolean(bodyAt(trak, "mdia", "minf", "smhd"));
  const end = isSound ? Math.min(ticks, numberAt(header.body, DURATION_AT.tkhd, 4)) : ticks;
  viewOf(header.body).setUint32(DURATION_AT.tkhd, end);
  const edits = editsOf(trak);
  const mediaTime = edits.pop()?.mediaTime ?? 0;
  edits.push({ mediaTime, ticks: end - sum(edits.map((edit) => edit.ticks)) });
  return makeBox("trak", [header.whole, editBox(edits), ...rest.map((box) => box.whole)]);
}

/**
 * Remakes the whole header box that mediabunny wrote for a short clip, so that the clip ends after
 * `seconds`. The result is never shorter than the original, so it can be written over it.
 */
export function headerEndingAt(headerBox, seconds) {
  const moov = bodyAt(headerBox.slice(), "moov");
  const ticks = Math.round(seconds * timescaleOf(moov));
  viewOf(bodyAt(moov, "mvhd")).setUint32(DURATION_AT.mvhd, ticks);
  return makeBox(
    "moov",
    boxesIn(moov).map((box) => (box.type === "trak" ? trackEndingAt(box.body, ticks) : box.whole)),
  );
}
