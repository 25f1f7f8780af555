// The inner loops of resampling. Each takes four samples at a time, as the bytes of a 32-bit word.

const EVEN_BYTES = 0x00ff00ff;
const HALVES = 0x00800080;

/** The mean of each byte of two words, rounded up. */
export const meanWord = (a, b) => ((a | b) - (((a ^ b) >>> 1) & 0x7f7f7f7f)) | 0;

function meanWords(mixed, upper, lower) {
  for (let at = 0; at < mixed.length; at++) mixed[at] = meanWord(upper[at], lower[at]);
}

/** `weight` is the lower line's, of 256. Every other byte of a word has room for its product. */
export function mixWords(mixed, upper, lower, weight) {
  if (weight === 128) return meanWords(mixed, upper, lower);
  const rest = 256 - weight;
  for (let index = 0; index < mixed.length; index++) {
    const a = upper[index];
    const b = lower[index];
    const even = Math.imul(a & EVEN_BYTES, rest) + Math.imul(b & EVEN_BYTES, weight);
    const odd = Math.imul((a >> 8) & EVEN_BYTES, rest) + Math.imul((b >> 8) & EVEN_BYTES, weight);
    mixed[index] = (((even + HALVES) >> 8) & EVEN_BYTES) | ((odd + HALVES) & ~EVEN_BYTES);
  }
}

/** Takes every other byte of `from`, starting with the first. */
export function unzipWords(to, from) {
  for (let index = 0; index < to.length; index++) {
    const a = from[2 * index] & EVEN_BYTES;
    const b = from[2 * index + 1] & EVEN_BYTES;
    to[index] = ((a | (a >> 8)) & 0xffff) | ((b | (b >> 8)) << 16);
  }
}

/** Fills the rows of `to`, each `length` words, with the columns of `from` from word `first` on. */
export function transposeWords(to, length, from, first) {
  const row = from.length / (4 * length);
  for (let column = 0; column < length; column++) {
    let read = column * 4 * row + first;
    for (let at = column; at < to.length; at += 4 * length, read++) {
      const a = from[read];
      const b = from[read + row];
      const c = from[read + 2 * row];
      const d = from[read + 3 * row];
      const evenAbove = (a & EVEN_BYTES) | ((b & EVEN_BYTES) << 8);
      const evenBelow = (c & EVEN_BYTES) | ((d & EVEN_BYTES) << 8);
      const oddAbove = ((a >> 8) & EVEN_BYTES) | (b & ~EVEN_BYTES);
      const oddBelow = ((c >> 8) & EVEN_BYTES) | (d & ~EVEN_BYTES);
      to[at] = (evenAbove & 0xffff) | (evenBelow << 16);
      to[at + length] = (oddAbove & 0xffff) | (oddBelow << 16);
      to[at + 2 * length] = (evenAbove >>> 16) | (evenBelow & ~0xffff);
      to[at + 3 * length] = (oddAbove >>> 16) | (oddBelow & ~0xffff);
    }
  }
}
