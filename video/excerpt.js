// The least that a decoder must be given to show some frames. A run is `{ key, frames }`: a key
// frame's packet, and those of the frames that are decoded from it, in time order.
import { BufferTarget, EncodedVideoPacketSource, Mp4OutputFormat, Output } from "mediabunny";
import { numberAt } from "./boxes.js";
import { keyPacketFor } from "./frames.js";

const H264_SLICE = { plain: 1, fresh: 5 };

/** The first byte of an H.264 frame's first slice; undefined for any other codec. */
function sliceHeaderOf({ data }, { codec, description }) {
  if (!codec.startsWith("avc") || !description) return undefined;
  const lengthBytes = (description[4] & 3) + 1;
  for (let at = 0; at < data.length; at += lengthBytes + numberAt(data, at, lengthBytes)) {
    const header = data[at + lengthBytes];
    if (Object.values(H264_SLICE).includes(header & 0x1f)) return header;
  }
  return undefined;
}

/** True for a frame on which no other leans: a plain slice whose reference bits are zero. */
const isDisposable = (packet, config) => sliceHeaderOf(packet, config) === H264_SLICE.plain;

/** True if a run's key frame is known to make a decoder forget all that came before it. */
export const startsAfresh = ({ key }, config) =>
  (sliceHeaderOf(key, config) & 0x1f) === H264_SLICE.fresh;

/** Groups `frames`, which are in time order, into runs. */
export async function runsOf(movie, frames) {
  const keys = await Promise.all(frames.map((frame) => keyPacketFor(movie, frame)));
  const runs = [];
  keys.forEach((key, index) => {
    if (!(key.timestamp <= frames[index - 1]?.timestamp)) runs.push({ key, frames: [] });
    runs.at(-1).frames.push(frames[index]);
  });
  return runs;
}

/** The packets that show a run, in stored order: just one, for a key frame. */
async function packetsOf(movie, { key, frames }, config) {
  const wanted = new Set(frames.map((frame) => frame.sequenceNumber));
  const last = Math.max(...wanted);
  const packets = [key];
  for (let packet = key; packet.sequenceNumber < last;) {
    packet = await movie.packets.getNextPacket(packet);
    const isSpare = packet.timestamp < key.timestamp || isDisposable(packet, config);
    if (wanted.has(packet.sequenceNumber) || !isSpare) packets.push(packet);
  }
  return packets;
}

/**
 * An unturned MP4 file of only the packets that `runs` need, at one frame a second: its `bytes`, its
 * `frameCount`, and the `seconds` at which the runs' own frames lie in it.
 */
export async function excerptOf(movie, runs) {
  const decoderConfig = await movie.picture.getDecoderConfig();
  const packets = [];
  for (const run of runs) packets.push(...(await packetsOf(movie, run, decoderConfig)));
  const times = packets.map((packet) => packet.timestamp).sort((a, b) => a - b);
  const secondOf = (frame) => times.indexOf(frame.timestamp);

  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource(await movie.picture.getCodec());
  output.addVideoTrack(source, { frameRate: 1 });
  await output.start();
  for (const packet of packets) {
    await source.add(packet.clone({ timestamp: secondOf(packet), duration: 1 }), { decoderConfig });
  }
  await output.finalize();
  return {
    bytes: new Uint8Array(output.target.buffer),
    frameCount: packets.length,
    seconds: runs.flatMap((run) => run.frames.map(secondOf)),
  };
}
