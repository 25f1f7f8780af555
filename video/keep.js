// Keeps a window of a movie without decoding it. The copy starts at the key frame before the window
// and may run a few frames past it; its edit list presents the window alone. No tag is copied.
import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Output,
} from "mediabunny";
import { createBreather } from "../utils/async.js";
import { failure } from "../utils/errors.js";
import { headerEndingAt } from "./editList.js";
import { frameAt, framesToDecode, isTrueKey, keyPacketFor, SLACK, wholeMs } from "./frames.js";
import { targetOver } from "./io.js";

/** A frame that began longer ago than this (in seconds) is a pause, as in a screen recording. */
const LONGEST_SNAP = 0.1;

/** The window in seconds, moved back to the start of its `first` frame. */
async function snapWindow(movie, { startMs, durationMs }) {
  if (!(startMs >= 0 && startMs < movie.end * 1000 && durationMs > 0)) {
    const { name } = movie.media;
    const message = `startMs ${startMs} and durationMs ${durationMs} name no part of ${name}.`;
    throw failure("outsideClip", message, { name });
  }
  const first = await frameAt(movie, startMs);
  const frameStart = Math.max(first.timestamp, 0);
  const start = startMs / 1000 - frameStart > LONGEST_SNAP ? startMs / 1000 : frameStart;
  return { first, start, end: Math.min(start + durationMs / 1000, movie.end) };
}

/** The sound goes along with the picture, as a file holds them side by side: each byte is read once. */
async function copyPicture(movie, { first, start, end }, source, copySoundUpTo) {
  let packet = await keyPacketFor(movie, first);
  const frames = await framesToDecode(movie, packet, { first, end });
  const latest = frames.reduce((time, frame) => Math.max(time, frame.timestamp), start);
  const meta = { decoderConfig: await movie.picture.getDecoderConfig() };
  const breathe = createBreather();
  for (const frame of frames) {
    while (packet.sequenceNumber < frame.sequenceNumber) {
      packet = await movie.packets.getNextPacket(packet);
    }
    // Where the window starts or ends in a pause, the frame on screen is held up to that edge.
    const timestamp = frame.sequenceNumber === first.sequenceNumber ? 0 : frame.timestamp - start;
    const duration = Math.max(frame.duration, frame === frames.at(-1) ? end - latest : 0);
    const type = frame === frames[0] || (await isTrueKey(movie, packet)) ? "key" : "delta";
    await source.add(packet.clone({ timestamp, duration, type }), meta);
    await copySoundUpTo(frame.timestamp);
    await breathe();
  }
}

/**
 * Gives `output` a track for the window's sound, if it has any, and returns `copyUpTo(seconds)`.
 * The copy is led by the packets that a decoder needs to settle.
 */
async function addSound({ sound }, { start, end }, output) {
  if (!sound || (await sound.computeDuration()) <= start + SLACK) return () => {};
  const sink = new EncodedPacketSink(sound);
  const from = start - (await sound.getPreRollDuration());
  let packet = (await sink.getKeyPacket(from)) ?? (await sink.getFirstKeyPacket());
  const isBefore = (seconds) => packet?.timestamp < Math.min(seconds, end - SLACK);
  const source = new EncodedAudioPacketSource(await sound.getCodec());
  const meta = { decoderConfig: await sound.getDecoderConfig() };
  if (isBefore(end)) output.addAudioTrack(source);
  return async (seconds) => {
    for (; isBefore(seconds); packet = await sink.getNextPacket(packet)) {
      await source.add(packet.clone({ timestamp: packet.timestamp - start }), meta);
    }
  };
}

/** Writes `wanted` (`{ startMs, durationMs }`) as a QuickTime movie to `file`. */
export async function keep(movie, wanted, file) {
  const breathe = createBreather();
  const window = await snapWindow(movie, wanted);
  let header;
  const output = new Output({
    // The header goes last, where it has room to grow.
    format: new MovOutputFormat({
      fastStart: false,
      onMoov: (bytes, position) => (header = { bytes, position }),
    }),
    target: targetOver(file),
  });
  output.setMetadataTags({ creationTime: null });

  const picture = new EncodedVideoPacketSource(await movie.picture.getCodec());
  output.addVideoTrack(picture, { rotation: movie.rotation, flip: movie.flip });
  const copySoundUpTo = await addSound(movie, window, output);
  await breathe();

  await output.start();
  await copyPicture(movie, window, picture, copySoundUpTo);
  await copySoundUpTo(window.end);
  await output.finalize();

  const length = window.end - window.start;
  const exact = headerEndingAt(header.bytes, length);
  await file.write(header.position, exact);
  return {
    startMs: wholeMs(window.start),
    lengthMs: Math.round(length * 1000),
    width: movie.width,
    height: movie.height,
    bytes: header.position + exact.length,
  };
}
