// Lines are a picture's rows or columns, made on demand: `{ count, length, at(index, pass) }`. Each
// is `{ bytes, words }`, two views of its samples. `pass` numbers the drawing, so that no line is
// left over from the picture before.
import { clamp } from "../../../utils/numbers.js";
import { createPlane } from "./picture.js";
import { mixWords, transposeWords, unzipWords } from "./words.js";

/** Bilinear sampling skips source samples beyond this ratio, which shows as shimmer. */
const MOST_SHRINK = 2.01;

/** Columns that are transposed in one go: a cache line's worth. */
const BAND = 64;

const wordsIn = (length) => Math.ceil(length / 4);

const lineOver = (words, length) => ({
  words,
  bytes: new Uint8Array(words.buffer, words.byteOffset, length),
});

const createLine = (length) => lineOver(new Int32Array(wordsIn(length)), length);

/** An `at` that holds on to two neighbours. `make(room, index, pass)` gives each, in a `create()`. */
function lastTwo(create, make) {
  const slots = [0, 1].map(() => ({ room: create(), index: -1, pass: -1, made: null }));
  return (index, pass) => {
    const slot = slots[index & 1];
    if (slot.index !== index || slot.pass !== pass) slot.made = make(slot.room, index, pass);
    slot.index = index;
    slot.pass = pass;
    return slot.made;
  };
}

export function rowsOf({ bytes, offset, width, height, stride, step }) {
  const zipped = createLine(8 * wordsIn(width));
  function read(line, row) {
    const start = offset + row * stride;
    (step === 1 ? line : zipped).bytes.set(bytes.subarray(start, start + width * step));
    if (step === 2) unzipWords(line.words, zipped.words);
    return line;
  }
  return { count: height, length: width, at: lastTwo(() => createLine(width), read) };
}

export function writeRows(lines, { bytes, offset, stride }, pass) {
  for (let row = 0; row < lines.count; row++) {
    bytes.set(lines.at(row, pass).bytes, offset + row * stride);
  }
}

/** The lines that run across `lines`: the columns of rows, or the rows of columns. */
export function crossing(lines) {
  const length = lines.count;
  const words = wordsIn(length);
  const whole = createPlane(Math.ceil(lines.length / BAND) * BAND, 4 * words);
  const wholeWords = new Int32Array(whole.bytes.buffer);
  let writtenPass;

  function createBand() {
    const all = new Int32Array(BAND * words);
    const lineAt = (_, index) => lineOver(all.subarray(index * words, (index + 1) * words), length);
    return { all, lines: Array.from({ length: BAND }, lineAt) };
  }
  const bandAt = lastTwo(createBand, (band, index, pass) => {
    if (writtenPass !== pass) writeRows(lines, whole, (writtenPass = pass));
    transposeWords(band.all, words, wholeWords, (index * BAND) / 4);
    return band.lines;
  });
  const at = (index, pass) => bandAt(Math.floor(index / BAND), pass)[index % BAND];
  return { count: lines.length, length, at };
}

/**
 * `count` lines spread from position `from` to `to` among `lines`. If `rough`, each is mixed from
 * only two, however many it stands for.
 */
export function scaled(lines, [from, to], count, rough) {
  if (from === 0 && to === lines.count && count === lines.count) return lines;
  if (!rough && Math.abs(to - from) > MOST_SHRINK * count) {
    return scaled(scaled(lines, [from, to], 2 * count), [0, 2 * count], count);
  }
  function mix(line, index, pass) {
    const centre = from + ((to - from) * (index + 0.5)) / count - 0.5;
    const position = Math.round(clamp(centre, 0, lines.count - 1) * 256);
    const upper = lines.at(position >> 8, pass).words;
    if (position % 256 === 0) line.words.set(upper);
    else mixWords(line.words, upper, lines.at((position >> 8) + 1, pass).words, position & 255);
    return line;
  }
  return { count, length: lines.length, at: lastTwo(() => createLine(lines.length), mix) };
}
