// Finds a movie's frames from its index. A frame is a mediabunny packet without its bytes; its
// `timestamp` is in seconds.
import { createBreather } from "../utils/async.js";
import { clamp } from "../utils/numbers.js";

const INDEX_ONLY = { metadataOnly: true };

/** Times are stored in whole ms, so one that is less than 1 ms before a frame means that frame. */
export const SLACK = 0.000999;

/** H.264 and HEVC store a frame after at most 16 of those that are shown later. */
const MOST_REORDERED = 16;

/** How far back a true key frame is looked for, in seconds. By then a picture has long refreshed. */
const LONGEST_LEAD = 5;

/** The first whole ms at which a player shows the frame that starts at `seconds`. */
export const wholeMs = (seconds) => Math.max(0, Math.ceil(seconds * 1000 - 1e-6));

/** The frame on screen at `ms`; the first or last one for a time outside the movie. */
export function frameAt(movie, ms) {
  const last = Math.max(movie.start, movie.end - SLACK);
  return movie.packets.getPacket(clamp(ms / 1000 + SLACK, movie.start, last), INDEX_ONLY);
}

/** Some encoders mark a frame as key where they only begin to refresh the picture. */
export const isTrueKey = async ({ picture }, packet) =>
  packet.type === "key" && (await picture.determinePacketType(packet)) !== "delta";

/** The key frame, with its bytes, from which `frame` decodes whole. */
export async function keyPacketFor(movie, frame) {
  let key = await movie.packets.getKeyPacket(frame.timestamp);
  const earliest = key.timestamp - LONGEST_LEAD;
  while (key.timestamp > earliest && !(await isTrueKey(movie, key))) {
    const before = await movie.packets.getKeyPacket(key.timestamp - SLACK);
    if (!(before?.timestamp < key.timestamp)) break;
    key = before;
  }
  return key;
}

/** The frames from `key` on that show `first` and all others before `end`, in stored order. */
export async function framesToDecode(movie, key, { first, end }) {
  const breathe = createBreather();
  const frames = [];
  let needed = 0;
  for (let frame = key; frame && frames.length - needed <= MOST_REORDERED;) {
    // What is shown before its key frame leans on the group of frames before, and nothing on it.
    if (frame.timestamp >= key.timestamp) frames.push(frame);
    if (frame.timestamp < end - SLACK || frame.timestamp <= first.timestamp) needed = frames.length;
    frame = await movie.packets.getNextPacket(frame, INDEX_ONLY);
    await breathe();
  }
  return frames.slice(0, needed);
}

/** When each frame starts, in ms, from the one on screen at `fromMs` to the last before `toMs`. */
export async function frameTimes(movie, { fromMs = 0, toMs = Infinity } = {}) {
  const first = await frameAt(movie, fromMs);
  const end = Math.min(toMs / 1000, movie.end);
  const key = await movie.packets.getKeyPacket(first.timestamp, INDEX_ONLY);
  return (await framesToDecode(movie, key, { first, end }))
    .map((frame) => frame.timestamp)
    .filter((time) => time === first.timestamp || (time > first.timestamp && time < end - SLACK))
    .sort((a, b) => a - b)
    .map(wholeMs);
}

/** When each key frame starts, in ms. The first frame always counts: a trim may hide its key. */
export async function keyFrameTimes(movie) {
  const breathe = createBreather();
  const times = [wholeMs(movie.start)];
  let key = await movie.packets.getKeyPacket(movie.start, INDEX_ONLY);
  while (key && key.timestamp < movie.end - SLACK) {
    if (wholeMs(key.timestamp) > times.at(-1)) times.push(wholeMs(key.timestamp));
    key = await movie.packets.getNextKeyPacket(key, INDEX_ONLY);
    await breathe();
  }
  return times;
}
