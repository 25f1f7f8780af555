// A Motion Photo is a JPEG or HEIC picture with a whole MP4 file after it.
import { fourLetters, readStated, textOf, topBoxes, viewOf } from "./boxes.js";
import { readTakenTime } from "./exif.js";
import { readMotionXmp } from "./motionXmp.js";
import { photoParts } from "./photoParts.js";

/** The most that a JPEG segment holds, and far more than the tags that we look for need. */
const MOST_TAG_BYTES = 2 ** 16;
const SAMSUNG_VIDEO_FIELD = 0x0a30;
const SAMSUNG_ENTRY_BYTES = 12;

const readTags = (media, { start, end }) =>
  readStated(media, start, Math.min(end, start + MOST_TAG_BYTES));

const takenTime = async (media, { exif }) => exif && readTakenTime(await readTags(media, exif));

/** The local time at which any JPEG or HEIC photo was taken; null if it does not say. */
export const readPhotoTaken = async (media) => takenTime(media, await photoParts(media));

/** Samsung ends a photo with named fields, then their directory, its length and "SEFT". */
async function samsungVideoStart(media) {
  const tail = await readStated(media, media.size - 8, media.size);
  if (fourLetters(tail, 4) !== "SEFT") return null;
  const start = media.size - 8 - viewOf(tail).getUint32(0, true);
  const directory = viewOf(await readTags(media, { start, end: media.size - 8 }));
  for (let at = 12; at + SAMSUNG_ENTRY_BYTES <= directory.byteLength; at += SAMSUNG_ENTRY_BYTES) {
    if (directory.getUint16(at + 2, true) !== SAMSUNG_VIDEO_FIELD) continue;
    const field = start - directory.getUint32(at + 4, true);
    const head = await readStated(media, field, field + 8);
    if (head.length > 0) return field + 8 + viewOf(head).getUint32(4, true);
  }
  return null;
}

/** Where the MP4 file at `start` ends, by its own boxes; null if no whole one is there. */
async function videoEnd(media, start) {
  const boxes = start > 0 ? await topBoxes(media, start) : [];
  if (boxes[0]?.type !== "ftyp" || !boxes.some((box) => box.type === "moov")) return null;
  const { end } = boxes.filter((box) => box.type === "moov" || box.type === "mdat").at(-1);
  return end <= media.size ? end : null;
}

/**
 * The byte range of a Motion Photo's video, its key time in ms and the local time at which it was
 * taken (both null if not stated). Null for a still photo, and for one that an editor has left with
 * its tags but without its video.
 */
export async function readMotionPhoto(media) {
  const parts = await photoParts(media);
  const xmp = await Promise.all(parts.xmp.map((range) => readTags(media, range)));
  const { bytesFromEnd, keyPhotoMs } = readMotionXmp(xmp.map(textOf).join(""));
  // Samsung's XMP misstates the video's length, so the file's own structure comes first.
  const starts = [
    parts.videoStart,
    await samsungVideoStart(media),
    bytesFromEnd && media.size - bytesFromEnd,
  ];
  for (const start of starts) {
    const end = await videoEnd(media, start);
    if (end === null) continue;
    return { start, end, keyPhotoMs, taken: await takenTime(media, parts) };
  }
  return null;
}
