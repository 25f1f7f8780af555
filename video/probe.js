import { clamp } from "../utils/numbers.js";
import { textOf } from "./boxes.js";
import { readExportMark } from "./exportMark.js";
import { frameTimes } from "./frames.js";
import { localTimeAt, localTimeOf } from "./localTime.js";

/** The tags that may hold a local time with its offset, the most trusted first. */
const ZONED_TAGS = ["com.apple.quicktime.creationdate", "date", "©day"];
const SAMSUNG_OFFSET_TAG = "com.samsung.android.utc_offset";

/** The frame rate is measured over this much of the start. */
const RATE_SAMPLE_MS = 1050;

function datesOf(tags, taken) {
  const text = (name) => {
    const value = tags.raw?.[name] ?? "";
    return value instanceof Uint8Array ? textOf(value) : String(value);
  };
  const headerMs = tags.creationTime?.getTime() || null;
  const zoned = ZONED_TAGS.map((name) => localTimeOf(text(name))).filter((time) => time?.instantMs);
  const local = [...zoned, localTimeAt(headerMs, text(SAMSUNG_OFFSET_TAG)), taken];
  return { ...readExportMark(tags), local: local.filter(Boolean), headerMs };
}

async function frameRateOf(movie) {
  const times = await frameTimes(movie, { toMs: movie.start * 1000 + RATE_SAMPLE_MS });
  const spanMs = times.at(-1) - times[0];
  return spanMs > 0 ? Math.round(((times.length - 1) / spanMs) * 10_000) / 10 : 1;
}

/** What a movie's headers say of it, as plain JSON. `width` and `height` are upright. */
export async function probe(movie) {
  const { media, picture } = movie;
  const durationMs = Math.round(movie.end * 1000);
  const keyPhotoMs = movie.keyPhoto === null ? media.motion?.keyPhotoMs : movie.keyPhoto * 1000;
  return {
    durationMs,
    width: movie.width,
    height: movie.height,
    rotation: movie.rotation,
    codec: await picture.getCodec(),
    hdr: await picture.hasHighDynamicRange(),
    fps: await frameRateOf(movie),
    hasSound: movie.sound !== null,
    bytes: media.size,
    // Samsung states a key time that lies past the end of its video.
    keyPhotoMs: Number.isFinite(keyPhotoMs) ? clamp(Math.round(keyPhotoMs), 0, durationMs) : null,
    dates: datesOf(await movie.input.getMetadataTags(), media.motion?.taken),
  };
}
