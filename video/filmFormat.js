// What every rendered file has in common, so that segments join without being encoded again:
// H.264 in BT.709 at a fixed frame rate, and stereo AAC.

export const FRAME_RATE = 30;
export const SAMPLE_RATE = 48_000;
export const SAMPLES_PER_FRAME = SAMPLE_RATE / FRAME_RATE;

/** The length of an AAC packet, and of the priming packet that leads each segment's sound. */
export const SAMPLES_PER_PACKET = 1024;

/** In bits a second. */
export const SOUND_BITRATE = 160_000;

export const END_CARD_MS = 2000;

/** As base64, this many bytes fit in one message of the link. */
export const BLOCK_BYTES = 380 * 1024;

export const framesIn = (ms) => Math.max(1, Math.round((ms * FRAME_RATE) / 1000));

/** In bits a second: 10 million at 1080p, and a little less for each pixel as the frame grows. */
export const pictureBitrate = ({ width, height }) =>
  Math.round(10e6 * ((width * height) / (1920 * 1080)) ** 0.9);

/** `resolution` is the shorter side of a 16:9 frame. */
export function frameSize({ orientation, resolution }) {
  const long = (resolution * 16) / 9;
  return orientation === "portrait"
    ? { width: resolution, height: long }
    : { width: long, height: resolution };
}

/** The nearest size whose sides are multiples of `step`. */
export function alignedSize({ width, height }, step) {
  const align = (side) => Math.max(1, Math.round(side / step)) * step;
  return { width: align(width), height: align(height) };
}
