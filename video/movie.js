import { EncodedPacketSink } from "mediabunny";
import { createBreather } from "../utils/async.js";
import { failure } from "../utils/errors.js";
import { readStated, topBoxes } from "./boxes.js";
import { keyPhotoTime, presentedEnd } from "./editList.js";
import { inputOver } from "./io.js";

/** 8K, in its widest form. */
const MOST_PIXELS = { long: 8192, short: 4320 };
const MOST_HOURS = 4;

const CODEC_NAMES = {
  s263: "H.263",
  h263: "H.263",
  mp4v: "MPEG-4 Part 2",
  jpeg: "Motion JPEG",
  samr: "AMR",
};

/** Kinds of video file that are not read. Calling one damaged could make someone delete it. */
export const FOREIGN_EXTENSIONS =
  "avi|divx|mts|m2ts?|ts|mpe?g|mpe|mod|tod|vob|dv|mxf|wmv|asf|flv|ogv";
const FOREIGN_NAME = new RegExp(String.raw`\.(${FOREIGN_EXTENSIONS})\b[^.]*$`, "i");

const movies = new WeakMap();

export const damagedFile = (media) =>
  failure("damagedFile", `${media.name} is damaged, incomplete or not a video.`, {
    name: media.name,
  });

/** Runs `read`. A parser's own errors say nothing to a user, so they become `damagedFile`. */
export async function orDamaged(media, read) {
  try {
    return await read();
  } catch (cause) {
    throw cause?.expected ? cause : Object.assign(damagedFile(media), { cause });
  }
}

function unsupportedFormat({ name }, codec) {
  const message = `${name} uses ${codec}, a format that cannot be read.`;
  return failure("unsupportedCodec", message, { name, codec });
}

async function unsupportedCodec(media, track) {
  const id = String(await track.getInternalCodecId());
  return unsupportedFormat(media, CODEC_NAMES[id] ?? id);
}

/** The body of the `moov` box; empty for a container that has none. */
async function readHeader(media) {
  const boxes = await topBoxes(media);
  // A file cut short after its header would otherwise pass for a shorter video.
  if (boxes.some((box) => box.type === "mdat" && box.end > media.size)) throw damagedFile(media);
  const moov = boxes.find((box) => box.type === "moov");
  return readStated(media, moov?.bodyStart, moov?.end);
}

/** The track with the most frames: a Pixel adds a second, larger one that holds a few stills. */
async function choosePicture(media, input) {
  const tracks = await input.getVideoTracks();
  if (tracks.length === 0) {
    throw failure("noVideo", `${media.name} has no picture.`, { name: media.name });
  }
  let [picture] = tracks;
  if (tracks.length > 1) {
    const stats = await Promise.all(tracks.map((track) => track.computePacketStats(16)));
    const counts = stats.map(({ packetCount }) => Math.min(packetCount, 16));
    picture = tracks[counts.indexOf(Math.max(...counts))];
  }
  if (!(await picture.getCodec())) throw await unsupportedCodec(media, picture);
  return picture;
}

/** The readable track that a player would play: an iPhone 16 adds spatial sound beside it. */
async function chooseSound(media, input) {
  const tracks = await input.getAudioTracks();
  let readable = null;
  for (const track of tracks) {
    if (!(await track.getCodec())) continue;
    if ((await track.getDisposition()).default) return track;
    readable ??= track;
  }
  if (tracks.length > 0 && !readable) throw await unsupportedCodec(media, tracks[0]);
  return readable;
}

function checkLimits({ name }, { width, height, end }) {
  if (Math.max(width, height) > MOST_PIXELS.long || Math.min(width, height) > MOST_PIXELS.short) {
    const message = `${name} is ${width}×${height}, and the limit is 8K.`;
    throw failure("tooLarge", message, { name, width, height });
  }
  if (end > MOST_HOURS * 3600) {
    throw failure("tooLong", `${name} is longer than the limit of ${MOST_HOURS} hours.`, { name });
  }
}

async function parse(media) {
  if (media.size === 0) throw failure("emptyFile", `${media.name} is empty.`, { name: media.name });
  const breathe = createBreather();
  const input = inputOver(media);
  const foreign = FOREIGN_NAME.exec(media.name)?.[1].toUpperCase();
  if (foreign && !(await input.canRead())) throw unsupportedFormat(media, foreign);
  const moov = await readHeader(media);
  const picture = await choosePicture(media, input);
  const packets = new EncodedPacketSink(picture);
  const first = await packets.getFirstKeyPacket({ metadataOnly: true });
  const movie = {
    media,
    input,
    picture,
    packets,
    sound: await chooseSound(media, input),
    width: await picture.getDisplayWidth(),
    height: await picture.getDisplayHeight(),
    rotation: await picture.getRotation(),
    flip: await picture.getFlip(),
    start: Math.max(first.timestamp, 0),
    end: Math.min(await picture.computeDuration(), presentedEnd(moov, picture.id)),
    keyPhoto: keyPhotoTime(moov),
  };
  if (!(movie.end > movie.start && movie.width > 0 && movie.height > 0)) throw damagedFile(media);
  checkLimits(media, movie);
  await breathe();
  return movie;
}

/**
 * A Media's parsed headers, read once however many calls use them: the `picture` and `sound` tracks
 * to use, the picture's `packets`, its upright `width` and `height`, and its `start`, `end` and
 * `keyPhoto` in seconds.
 */
export function movieOf(media) {
  if (!movies.has(media))
    movies.set(
      media,
      orDamaged(media, () => parse(media)),
    );
  return movies.get(media);
}
