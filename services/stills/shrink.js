// A canvas converts a whole frame to RGB before it scales it down, which costs more than half as
// much as decoding a key frame. Averaging the frame's own planes first costs a sixth of that.

/** The interleaved channels in each plane, for the 8-bit formats that decoders give. */
const CHANNELS = { I420: [1, 1, 1], NV12: [1, 2] };

const EVEN_BYTES = 0x00ff00ff;

/**
 * Fills `to` with the mean of each `factor` × `factor` block of a plane. Rows are added up a word
 * at a time, which leaves each four columns' 16-bit sums in the order 0, 2, 1, 3.
 */
function shrinkPlane(words, rowWords, to, { rowBytes, channels, factor }) {
  const pairs = new Int32Array(rowWords * 2);
  const sums = new Uint16Array(pairs.buffer);
  const weight = 1 / factor ** 2;
  for (let written = 0, read = 0; written < to.length;) {
    pairs.fill(0);
    for (let row = 0; row < factor; row++) {
      for (let at = 0; at < pairs.length; at += 2) {
        const word = words[read++];
        pairs[at] += word & EVEN_BYTES;
        pairs[at + 1] += (word >> 8) & EVEN_BYTES;
      }
    }
    for (let block = 0; block < rowBytes * factor; block += factor * channels) {
      for (let channel = 0; channel < channels; channel++) {
        let total = 0;
        for (let x = block + channel; x < block + factor * channels; x += channels) {
          total += sums[(x & ~3) | ((x & 1) << 1) | ((x & 2) >> 1)];
        }
        to[written++] = total * weight + 0.5;
      }
    }
  }
}

/**
 * Returns `shrink(frame, size)`, which closes a VideoFrame and gives one that is smaller by a whole
 * factor but no smaller than `size`. Calls share a buffer, so make one at a time.
 */
export function createShrinker() {
  let buffer = new Uint8Array(0);
  return async (frame, size) => {
    const { format, visibleRect: full, timestamp } = frame;
    const factor = Math.floor(Math.min(full.width / size.width, full.height / size.height));
    if (factor < 2 || !CHANNELS[format]) return frame;

    const planeWords = Math.ceil(full.width / 4) * full.height;
    if (buffer.length < 3 * planeWords) buffer = new Int32Array(3 * planeWords);
    const planes = CHANNELS[format].map((channels, index) => {
      const share = index === 0 ? 1 : 0.5;
      const rowWords = Math.ceil((full.width * share * channels) / 4);
      return { channels, share, rowWords, offset: index * planeWords * 4, stride: rowWords * 4 };
    });
    await frame.copyTo(buffer, { layout: planes });
    const colorSpace = frame.colorSpace.toJSON();
    frame.close();

    const even = (length) => Math.max(2, Math.floor(length / factor / 2) * 2);
    const [codedWidth, codedHeight] = [even(full.width), even(full.height)];
    const small = new Uint8Array(codedWidth * codedHeight * 1.5);
    let at = 0;
    for (const { channels, share, rowWords, offset } of planes) {
      const rowBytes = codedWidth * share * channels;
      const to = small.subarray(at, (at += rowBytes * codedHeight * share));
      shrinkPlane(buffer.subarray(offset / 4), rowWords, to, { rowBytes, channels, factor });
    }
    return new VideoFrame(small, { format, codedWidth, codedHeight, timestamp, colorSpace });
  };
}
