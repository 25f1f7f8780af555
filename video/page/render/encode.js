import {
  BufferTarget,
  EncodedAudioPacketSource,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSample,
  VideoSampleSource,
} from "mediabunny";
import { FRAME_RATE, pictureBitrate } from "../../filmFormat.js";
import { FILM_COLOUR } from "../pictures/colour.js";

/** Constrained Baseline at level 3.1, 4.0 or 5.1: the first that holds this many macroblocks. */
function baselineCodec({ width, height }) {
  const blocks = Math.ceil(width / 16) * Math.ceil(height / 16);
  if (blocks <= 3600) return "avc1.42e01f";
  return blocks <= 8192 ? "avc1.42e028" : "avc1.42e033";
}

function sampleOf({ bytes, width, height }, index, { fullRange = false }) {
  const layout = { format: "I420", codedWidth: width, codedHeight: height };
  const colorSpace = { ...FILM_COLOUR, fullRange };
  const frame = new VideoFrame(bytes, { ...layout, timestamp: 0, colorSpace });
  return new VideoSample(frame, { timestamp: index / FRAME_RATE, duration: 1 / FRAME_RATE });
}

/**
 * Encodes `frames`, an iterable of I420 Pictures, and the result of `encodeSound`, to an MP4's
 * bytes. `encoding` is `{ width, height, baseline, fullRange }`. Unless `baseline` is set,
 * mediabunny chooses the profile, and steers clear of one that stalls WebKit.
 */
export async function encodeMovie({ frames, sound, encoding, tags = {} }) {
  let added = 0;
  let encoded = 0;
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const pictureTrack = new VideoSampleSource({
    codec: "avc",
    quality: new Quality({ bitrate: pictureBitrate(encoding) }),
    fullCodecString: encoding.baseline ? baselineCodec(encoding) : undefined,
    onEncodedPacket: () => encoded++,
  });
  const soundTrack = new EncodedAudioPacketSource("aac");
  output.addVideoTrack(pictureTrack, { frameRate: FRAME_RATE });
  if (sound) output.addAudioTrack(soundTrack);
  output.setMetadataTags(tags);

  await output.start();
  try {
    for await (const frame of frames) {
      const sample = sampleOf(frame, added++, encoding);
      await pictureTrack.add(sample).finally(() => sample.close());
    }
    for (const packet of sound?.packets ?? []) await soundTrack.add(packet, sound.meta);
  } catch (error) {
    await output.cancel();
    throw error;
  }
  await output.finalize();
  if (encoded !== added) throw new Error(`The encoder returned ${encoded} of ${added} frames.`);
  return new Uint8Array(output.target.buffer);
}
