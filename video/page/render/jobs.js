// The jobs that make a movie. Each sends its MP4 to the app through `host.write`.
import { exportTags } from "../../exportMark.js";
import { END_CARD_MS, framesIn, SAMPLES_PER_FRAME } from "../../filmFormat.js";
import { frameTimes } from "../../frames.js";
import { movieOf } from "../../movie.js";
import { createComposer } from "../pictures/compose.js";
import { createStamp, drawEndCard } from "../pictures/lettering.js";
import { createPicture } from "../pictures/picture.js";
import { widenRange } from "../pictures/range.js";
import { createPictureReader } from "../pictures/reader.js";
import { soundOf } from "../sound/decode.js";
import { encodeSound } from "../sound/encode.js";
import { encodeMovie } from "./encode.js";
import { decodedPictures, stillPictures } from "./routes.js";
import { scheduleFrames } from "./timing.js";
import { remoteMedia, sendFile } from "./transfer.js";

/** Whether the self-test saw this kind of picture decoded in the right colours. */
async function isTrusted({ picture }, decodes) {
  const { transfer } = await picture.getColorSpace();
  if (await picture.hasHighDynamicRange()) return transfer === "hlg" && decodes.hlg;
  return decodes[await picture.getCodec()] ?? true;
}

async function* filmFrames({ pictures, framing }, { schedule, shown, encoding, words, host }) {
  const frame = createPicture(encoding);
  const stamp = createStamp(frame, words);
  let source = null;
  let compose;
  let index = 0;
  for await (const picture of pictures) {
    if (picture !== source) compose = createComposer((source = picture), frame, { shown, framing });
    compose();
    stamp();
    if (encoding.fullRange) widenRange(frame);
    for (let left = schedule[index++].repeats; left > 0; left--) {
      host.checkpoint();
      yield frame;
    }
  }
}

/**
 * Renders the window of a kept clip. `clip` is `{ name, size, startMs, durationMs, rotation,
 * cropRect, shown }`, where `shown` is the size of its turned and cropped picture. `decodes` is the
 * self-test's finding, or null to leave the page's decoder out.
 */
async function renderClip({ clip, encoding, decodes, words = {}, mark }, host) {
  const { startMs, durationMs, rotation, cropRect, shown } = clip;
  const movie = await movieOf(remoteMedia(host, clip));
  try {
    const frameCount = framesIn(durationMs);
    const endMs = Math.min(startMs + durationMs, movie.end * 1000);
    const inWindow = await frameTimes(movie, { fromMs: startMs, toMs: endMs });
    const schedule = scheduleFrames(inWindow, { startMs, frameCount });
    const timesMs = schedule.map(({ timeMs }) => timeMs);
    const scale = Math.min(encoding.width / shown.width, encoding.height / shown.height);

    const heard = { start: startMs / 1000, end: endMs / 1000 };
    const sampleCount = frameCount * SAMPLES_PER_FRAME;
    const sound = await encodeSound(await soundOf(movie.sound, { ...heard, sampleCount }));

    function encodeBy(route) {
      const frames = filmFrames(route, { schedule, shown, encoding, words, host });
      return encodeMovie({ frames, sound, encoding, tags: mark && exportTags(mark) });
    }

    let bytes = null;
    if (decodes && (await isTrusted(movie, decodes))) {
      const framing = { fileRotation: movie.rotation, flip: movie.flip, rotation, cropRect };
      const pictures = decodedPictures(movie, timesMs, scale);
      // Whatever stops the page's decoder, the OS's may still manage.
      bytes = await encodeBy({ pictures, framing }).catch(() => host.checkpoint());
    }
    const maxSide = Math.round(Math.max(shown.width, shown.height) * scale);
    bytes ??= await encodeBy({ pictures: stillPictures(host, timesMs, maxSide) });
    await sendFile(host, bytes);
  } finally {
    movie.input.dispose();
  }
}

async function renderEndCard({ encoding, words }, host) {
  const frameCount = framesIn(END_CARD_MS);
  const card = await createPictureReader()(drawEndCard(encoding, words));
  const schedule = [{ repeats: frameCount }];
  const look = { schedule, shown: encoding, encoding, words: {}, host };
  const silence = await soundOf(null, { sampleCount: frameCount * SAMPLES_PER_FRAME });
  const frames = filmFrames({ pictures: [card] }, look);
  await sendFile(host, await encodeMovie({ frames, sound: await encodeSound(silence), encoding }));
}

export const renderJobs = { renderClip, renderEndCard };
