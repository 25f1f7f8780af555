// Stills from the phone's own decoder, which reads HEVC and HDR wherever the phone can film them.
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { Platform } from "react-native";
import { createPool } from "../../utils/pool.js";

const JPEG_QUALITY = 0.9;

/** Decoded pixels held at once: four full HD frames, or a whole batch of small stills. */
const MOST_PIXELS = 4 * 1920 * 1080;
const MOST_IN_BATCH = 16;

/** Aims just inside a frame, in seconds: a time rounded down would get the frame before it. */
const INSIDE_FRAME = 0.00001;

/** Android's player would read 50 s of the video into the Java heap, though it never plays. */
const LEAST_BUFFER = { preferredForwardBufferDuration: 0.5 };

const LOAD_TRIES = 100;
const LOAD_WAIT_MS = 10;

/** Phones have few decoders, and the screen may be playing video too. */
const inTurn = createPool(2);

/** Android's frame reader strips "file://" and takes the rest as a path, without unescaping it. */
const readableUri = (uri) =>
  Platform.OS === "android" && uri.startsWith("file://") ? decodeURIComponent(uri) : uri;

/** iOS attaches a loaded video a moment after `replaceAsync` resolves, and until then answers []. */
async function decode(player, frames, { width, height }) {
  const seconds = frames.map((frame) => Math.max(frame.timestamp, 0) + INSIDE_FRAME);
  const side = Math.max(width, height);
  for (let tries = 0; tries < LOAD_TRIES; tries++) {
    const images = await player.generateThumbnailsAsync(seconds, {
      maxWidth: side,
      maxHeight: side,
    });
    if (images.length > 0) return images;
    await new Promise((resolve) => setTimeout(resolve, LOAD_WAIT_MS));
  }
  return frames.map(() => null);
}

/** One bad frame rejects its whole batch, so the frames of a failed batch are tried one by one. */
async function decodeEach(player, frames, layout) {
  try {
    return await decode(player, frames, layout);
  } catch {
    if (frames.length === 1) return [null];
    const images = [];
    for (const frame of frames) images.push(...(await decodeEach(player, [frame], layout)));
    return images;
  }
}

async function toJpeg(image, { width, height, rotation, crop }) {
  const steps = ImageManipulator.manipulate(image);
  let rendered;
  try {
    if (image.width !== width || image.height !== height) steps.resize({ width, height });
    if (rotation !== 0) steps.rotate(rotation);
    if (crop.width * crop.height < width * height) steps.crop(crop);
    rendered = await steps.renderAsync();
    const options = { base64: true, format: SaveFormat.JPEG, compress: JPEG_QUALITY };
    const saved = await rendered.saveAsync(options);
    new File(saved.uri).delete();
    return saved.base64;
  } catch {
    return null;
  } finally {
    for (const native of [rendered, steps, image]) native?.release();
  }
}

async function take(player, { media }, frames, layout, signal) {
  const jpegs = frames.map(() => null);
  const size = Math.min(Math.ceil(MOST_PIXELS / (layout.width * layout.height)), MOST_IN_BATCH);
  try {
    await player.replaceAsync({ uri: readableUri(media.uri) });
  } catch {
    return jpegs;
  }
  for (let at = 0; at < frames.length && !signal?.aborted; at += size) {
    const images = await decodeEach(player, frames.slice(at, at + size), layout);
    const batch = await Promise.all(images.map((image) => image && toJpeg(image, layout)));
    jpegs.splice(at, batch.length, ...batch);
  }
  return jpegs;
}

export const stills = {
  framesAtOnce: 4,
  take: (...request) =>
    inTurn(async () => {
      // Never a used player: on iOS it could still answer from the video that it held before.
      const player = createVideoPlayer(null);
      try {
        player.bufferOptions = LEAST_BUFFER;
        return await take(player, ...request);
      } finally {
        player.release();
      }
    }),
};
