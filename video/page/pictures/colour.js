// Brings any picture into the film's one colour space. Arithmetic is in 16-bit fixed point.
import { narrowRange } from "./range.js";
import { meanWord } from "./words.js";

export const FILM_COLOUR = { primaries: "bt709", transfer: "bt709", matrix: "bt709" };

const ONE = 0x1_0000;

/** 16.5 and 128.5, for rounding. Computed, they would be floats, and so would every sum. */
const BLACK = 0x10_8000;
const NO_COLOUR = 0x80_8000;

export const lumaOf = (r, g, b) => (11966 * r + 40254 * g + 4064 * b + BLACK) >> 16;
export const bluenessOf = (r, g, b) => (28784 * b - 6596 * r - 22188 * g + NO_COLOUR) >> 16;
export const rednessOf = (r, g, b) => (28784 * r - 26145 * g - 2639 * b + NO_COLOUR) >> 16;

const lumaOfPixel = (pixel) => lumaOf(pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255);

function fillLuma(pairs, pixels) {
  for (let at = 0; at < pairs.length; at++) {
    pairs[at] = lumaOfPixel(pixels[2 * at]) | (lumaOfPixel(pixels[2 * at + 1]) << 8);
  }
}

function fillChroma(us, vs, pixels, width) {
  for (let index = 0, at = 0; index < us.length; at += width) {
    for (const end = at + width; at < end; at += 2, index++) {
      const mean = meanWord(pixels[at], pixels[at + width + 1]);
      us[index] = bluenessOf(mean & 255, (mean >> 8) & 255, (mean >> 16) & 255);
      vs[index] = rednessOf(mean & 255, (mean >> 8) & 255, (mean >> 16) & 255);
    }
  }
}

/** Fills an I420 picture of even size from a canvas's RGBA bytes. */
export function fillFromRgba({ width, bytes, planes: [, u, v] }, rgba) {
  const pixels = new Int32Array(rgba.buffer);
  fillLuma(new Uint16Array(bytes.buffer, 0, pixels.length / 2), pixels);
  fillChroma(bytes.subarray(u.offset, v.offset), bytes.subarray(v.offset), pixels, width);
}

/** What BT.601's U and V each add to the new Y, U and V. */
const CHROMA_WEIGHTS = [-0.11555, -0.20794, 1.01864, 0.11462, 0.07505, 1.02533];

/** Converts a picture in place from `matrix` ("bt601" or "bt709") and either range. */
export function convertToFilmColour(picture, { matrix, fullRange }) {
  if (matrix === "bt601") convertFromBt601(picture, fullRange);
  else if (fullRange) narrowRange(picture);
}

function convertFromBt601(picture, fullRange) {
  const [gain, chromaGain, black] = fullRange ? [219 / 255, 224 / 255, 0] : [1, 1, 16];
  const weights = Int32Array.from(
    [gain, BLACK / ONE - black, ...CHROMA_WEIGHTS.map((weight) => weight * chromaGain)],
    (weight) => Math.round(weight * ONE),
  );
  const bytes = new Uint8ClampedArray(picture.bytes.buffer);
  for (let row = 0; row < picture.height / 2; row++) convertRow(picture, row, bytes, weights);
}

/** One row of colour, and the two of luma that share it. */
function convertRow({ width, planes }, row, bytes, [gain, lift, yu, yv, uu, uv, vu, vv]) {
  const { imul } = Math;
  const { stride, step } = planes[1];
  let uAt = planes[1].offset + row * stride;
  let vAt = planes[2].offset + row * stride;
  for (let at = 2 * row * width, end = at + width; at < end; at += 2, uAt += step, vAt += step) {
    const u = bytes[uAt] - 128;
    const v = bytes[vAt] - 128;
    const shift = (imul(yu, u) + imul(yv, v) + lift) | 0;
    bytes[uAt] = (imul(uu, u) + imul(uv, v) + NO_COLOUR) >> 16;
    bytes[vAt] = (imul(vu, u) + imul(vv, v) + NO_COLOUR) >> 16;
    bytes[at] = (imul(gain, bytes[at]) + shift) >> 16;
    bytes[at + 1] = (imul(gain, bytes[at + 1]) + shift) >> 16;
    bytes[at + width] = (imul(gain, bytes[at + width]) + shift) >> 16;
    bytes[at + width + 1] = (imul(gain, bytes[at + width + 1]) + shift) >> 16;
  }
}
