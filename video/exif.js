import { fourLetters, textOf, viewOf } from "./boxes.js";
import { localTimeOf } from "./localTime.js";

const EXIF_DIRECTORY = 0x8769;
const DATE_TIME_ORIGINAL = 0x9003;
const OFFSET_TIME_ORIGINAL = 0x9011;
const ENTRY_BYTES = 12;

/** When a photo was taken, as a local time, from EXIF data that starts at its TIFF header. */
export function readTakenTime(tiff) {
  const view = viewOf(tiff);
  const littleEndian = fourLetters(tiff, 0).startsWith("II");
  const short = (at) => (at + 2 <= tiff.length ? view.getUint16(at, littleEndian) : NaN);
  const long = (at) => (at + 4 <= tiff.length ? view.getUint32(at, littleEndian) : NaN);

  /** Where a tag's value lies; NaN if the directory lacks it. */
  function find(directory, tag) {
    const end = Math.min(directory + 2 + short(directory) * ENTRY_BYTES, tiff.length);
    for (let at = directory + 2; at < end; at += ENTRY_BYTES) {
      if (short(at) === tag) return long(at + 8);
    }
    return NaN;
  }

  const exif = find(long(4), EXIF_DIRECTORY);
  function text(tag, length) {
    const at = find(exif, tag);
    return textOf(tiff.subarray(at, at + length));
  }
  return localTimeOf(text(DATE_TIME_ORIGINAL, 19) + text(OFFSET_TIME_ORIGINAL, 6));
}
