// One AAC encoder serves every job of the page: starting one costs five times a second of sound.
// Each job's sound is a stretch of one endless stream, with silence between it and the next.
import { registerAacEncoder } from "@mediabunny/aac-encoder";
import { AudioBufferSource, Mp4OutputFormat, NullTarget, Output, Quality } from "mediabunny";
import { oneAtATime } from "../../../utils/async.js";
import { SAMPLE_RATE, SAMPLES_PER_PACKET, SOUND_BITRATE } from "../../filmFormat.js";

/** Packets of silence that push a job's last samples through the encoder's look-ahead. */
const FLUSH_PACKETS = 3;

registerAacEncoder();

async function startEncoder() {
  let fed = 0;
  let emitted = 0;
  let onPacket;
  let meta;
  const source = new AudioBufferSource({
    codec: "aac",
    quality: new Quality({ bitrate: SOUND_BITRATE }),
    onEncodedPacket(packet, packetMeta) {
      meta ??= packetMeta;
      onPacket(packet, emitted++);
    },
  });
  const output = new Output({ format: new Mp4OutputFormat(), target: new NullTarget() });
  output.addAudioTrack(source);
  await output.start();

  return async (sound) => {
    const count = Math.ceil(sound.length / SAMPLES_PER_PACKET);
    const first = fed;
    const packets = [];
    const collected = new Promise((resolve) => {
      onPacket = (packet, number) => {
        if (number < first || number > first + count) return;
        const timestamp = ((number - first - 1) * SAMPLES_PER_PACKET) / SAMPLE_RATE;
        if (packets.push(packet.clone({ timestamp })) > count) resolve();
      };
    });
    fed += count + FLUSH_PACKETS;
    const length = (fed - first) * SAMPLES_PER_PACKET - sound.length;
    await source.add(sound);
    await source.add(new AudioBuffer({ length, numberOfChannels: 2, sampleRate: SAMPLE_RATE }));
    await collected;
    return { packets, meta };
  };
}

const inTurn = oneAtATime();
let encode = null;

/** Encodes an AudioBuffer to `{ packets, meta }`. The first packet is priming, before time zero. */
export const encodeSound = (sound) =>
  inTurn(async () => {
    try {
      encode ??= await startEncoder();
      return await encode(sound);
    } catch (error) {
      encode = null;
      throw error;
    }
  });
