// A clip's sound as 48 kHz stereo samples. WebCodecs has no sound before iOS 26, so every engine
// decodes through Web Audio.
import {
  AudioSampleSink,
  AudioSampleSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Mp4OutputFormat,
  Output,
  PCM_AUDIO_CODECS,
  WavOutputFormat,
} from "mediabunny";
import { SAMPLE_RATE } from "../../filmFormat.js";

/** In seconds: long enough to take the click out of a cut, and too short to hear as a dip. */
const FADE = 0.005;

async function writeFile(format, source, fill) {
  const output = new Output({ format, target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();
  await fill();
  await output.finalize();
  return output.target.buffer;
}

/** The track alone in a file that starts at zero, since engines disagree about edit lists. */
async function plainFileOf(track, start) {
  const codec = await track.getCodec();
  if (PCM_AUDIO_CODECS.includes(codec)) {
    const source = new AudioSampleSource({ codec: "pcm-s16" });
    return writeFile(new WavOutputFormat(), source, async () => {
      for await (const sample of new AudioSampleSink(track).samples()) {
        sample.setTimestamp(sample.timestamp - start);
        await source.add(sample);
        sample.close();
      }
    });
  }
  const source = new EncodedAudioPacketSource(codec);
  const meta = { decoderConfig: await track.getDecoderConfig() };
  return writeFile(new Mp4OutputFormat(), source, async () => {
    for await (const packet of new EncodedPacketSink(track).packets()) {
      await source.add(packet.clone({ timestamp: packet.timestamp - start }), meta);
    }
  });
}

/** The whole track, and the time in the movie at which its first sample is heard. */
async function decodeTrack(track, mixer) {
  const first = await new EncodedPacketSink(track).getFirstPacket({ metadataOnly: true });
  const end = await track.computeDuration();
  const file = await plainFileOf(track, first.timestamp);
  const buffer = await mixer.decodeAudioData(file).catch(async () => {
    const codec = (await track.getCodec()).toUpperCase().replace("AC3", "AC-3");
    throw new Error(`This device cannot decode its ${codec} sound.`);
  });
  // Some decoders drop what they take for priming, so whatever is missing is missing at the start.
  return { buffer, start: Math.max(first.timestamp, end - buffer.duration) };
}

/**
 * An AudioBuffer of `sampleCount` samples: the track from `start` to `end` (in seconds), faded in
 * and out, and silence wherever the track has nothing. `track` is null for a silent clip.
 */
export async function soundOf(track, { start, end, sampleCount }) {
  const shape = { numberOfChannels: 2, length: sampleCount, sampleRate: SAMPLE_RATE };
  if (!track) return new AudioBuffer(shape);
  const mixer = new OfflineAudioContext(shape);
  const decoded = await decodeTrack(track, mixer);
  // A whole number of samples, or the engine interpolates and dulls the treble.
  const lead = Math.round((decoded.start - start) * SAMPLE_RATE) / SAMPLE_RATE;
  const from = Math.max(lead, 0);
  const to = Math.min(end - start, lead + decoded.buffer.duration, sampleCount / SAMPLE_RATE);

  if (to - from > 2 * FADE) {
    const player = new AudioBufferSourceNode(mixer, { buffer: decoded.buffer });
    const fader = new GainNode(mixer, { gain: 0 });
    fader.gain.setValueAtTime(0, from).linearRampToValueAtTime(1, from + FADE);
    fader.gain.setValueAtTime(1, to - FADE).linearRampToValueAtTime(0, to);
    player.connect(fader).connect(mixer.destination);
    player.start(from, from - lead);
  }
  return mixer.startRendering();
}
