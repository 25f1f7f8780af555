import { sum } from "../utils/numbers.js";

/** A number written as an attribute or as an element, under any prefix; NaN if it is absent. */
const numberNamed = (xmp, name) =>
  Number(new RegExp(`:${name}(?:\\s?=\\s?["']|>)(-?\\d{1,16})`).exec(xmp)?.[1]);

/**
 * What a photo's XMP says of its video, in Google's Motion Photo format or the Micro Video format
 * before it: `bytesFromEnd`, where it starts, and `keyPhotoMs`. Either is null if not stated.
 */
export function readMotionXmp(xmp) {
  // The directory lists what follows the picture, in the file's order.
  const items = xmp.split(/:Item[\s>]/).slice(1);
  const video = items.findIndex((item) => item.includes("video/"));
  const lengths = items.slice(video).map((item) => numberNamed(item, "Length") || 0);
  const bytesFromEnd = video >= 0 ? sum(lengths) : numberNamed(xmp, "MicroVideoOffset");
  const keyPhotoUs = numberNamed(xmp, "(?:MotionPhoto|MicroVideo)PresentationTimestampUs");
  return {
    bytesFromEnd: bytesFromEnd > 0 ? bytesFromEnd : null,
    keyPhotoMs: keyPhotoUs >= 0 ? Math.round(keyPhotoUs / 1000) : null,
  };
}
