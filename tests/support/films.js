// Reads a rendered film's pixels and samples with ffmpeg, as a viewer would get them.
import { inProject } from "../../tools/project.js";
import { BARS } from "../../video/page/selfTest/bars.js";
import { ffmpeg, ffprobe, makeVideo } from "./videos.js";

export const SOUND_RATE = 48_000;

/**
 * Frames as `{ width, height, rgb }`. `filter` selects or scales them (then give their `size`), and
 * `input` are ffmpeg's input options.
 */
export async function framesOf(file, { filter = "null", size, input = [], count = 1e9 } = {}) {
  const { width, height } = size ?? (await ffprobe(file)).video;
  const { stdout } = await ffmpeg([
    ...[...input, "-i", file, "-vf", `${filter},scale=${width}:${height}:flags=area+accurate_rnd`],
    ...["-vsync", "passthrough", "-frames:v", count, "-f", "rawvideo", "-pix_fmt", "rgb24", "-"],
  ]);
  const length = width * height * 3;
  return Array.from({ length: stdout.length / length }, (_, index) => ({
    width,
    height,
    rgb: stdout.subarray(index * length, (index + 1) * length),
  }));
}

export const frameOf = async (file, seconds) =>
  (await framesOf(file, { input: ["-ss", seconds], count: 1 }))[0];

/** `[r, g, b]` at a point given in fractions of the frame. */
export function colourAt({ width, height, rgb }, x, y) {
  const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 3;
  return [...rgb.subarray(at, at + 3)];
}

export const chartFile = (name) => inProject("video/page/selfTest", `${name}.mp4`);

/** The largest error, in levels of 255, in a landscape frame of one of the self-test's charts. */
export function barsError(frame) {
  const seen = BARS.flatMap((_, bar) => colourAt(frame, 0.03 + (bar + 0.5) * 0.1175, 0.5));
  return Math.max(...BARS.flat().map((level, at) => Math.abs(level - seen[at])));
}

const NAMES = ["black", "blue", "green", "cyan", "red", "magenta", "yellow", "white"];

/** The nearest corner of the colour cube. */
export const nameOf = (colour) =>
  NAMES[colour.reduce((index, level) => index * 2 + (level > 100), 0)];

/** The shares of a part of the frame, in fractions, that are near white and that are dark. */
export function tonesIn({ width, height, rgb }, [left, top, right, bottom]) {
  let [white, dark, all] = [0, 0, 0];
  for (let y = Math.floor(top * height); y < bottom * height; y++) {
    for (let x = Math.floor(left * width); x < right * width; x++, all++) {
      const at = (y * width + x) * 3;
      white += Math.min(rgb[at], rgb[at + 1], rgb[at + 2]) > 180;
      dark += Math.max(rgb[at], rgb[at + 1], rgb[at + 2]) < 140;
    }
  }
  return { white: white / all, dark: dark / all };
}

/** On a clip of one plain colour, only lettering has both white and dark pixels. */
function hasLettering(frame, part) {
  const { white, dark } = tonesIn(frame, part);
  return white > 0.001 && dark > 0.001;
}

export const hasDate = (frame, { rtl } = {}) =>
  hasLettering(frame, rtl ? [0.75, 0.85, 1, 1] : [0, 0.85, 0.25, 1]);

export const hasWatermark = (frame) => hasLettering(frame, [0, 0, 1, 0.15]);

/** Black, with the app's name at the centre and a line for the link under it. */
export function isEndCard(frame) {
  const unit = Math.min(frame.width, frame.height) / frame.height;
  const line = (from, to) => hasLettering(frame, [0, 0.5 + from * unit, 1, 0.5 + to * unit]);
  return tonesIn(frame, [0, 0, 1, 0.3]).dark === 1 && line(-0.04, 0.04) && line(0.08, 0.13);
}

/** The left channel's samples. */
export async function soundOf(file, input = []) {
  const format = ["-map", "0:a:0", "-af", "pan=mono|c0=c0", "-ar", SOUND_RATE, "-f", "f32le", "-"];
  const { stdout } = await ffmpeg([...input, "-i", file, ...format]);
  return new Float32Array(Uint8Array.from(stdout).buffer);
}

/** The amplitude of a tone of `hertz` between two times in seconds. */
export function toneLevel(samples, hertz, from = 0, to = samples.length / SOUND_RATE) {
  const stretch = samples.subarray(from * SOUND_RATE, to * SOUND_RATE);
  const along = (wave) =>
    stretch.reduce(
      (sum, value, at) => sum + value * wave((2 * Math.PI * hertz * at) / SOUND_RATE),
      0,
    );
  return (2 * Math.hypot(along(Math.sin), along(Math.cos))) / stretch.length;
}

/** What ffmpeg complains of while it decodes the whole file; "" for a clean one. */
export const decodeErrors = async (file) =>
  String((await ffmpeg(["-i", file, "-f", "null", "-"])).stderr);

/** A video that shows each frame's number in binary, as ten upright bars. */
export const numberedVideo = ({ filter = "null", ...options }) =>
  makeVideo({
    picture: "color",
    size: "10x2",
    filter: `format=gray,geq=lum='255*mod(floor(N/pow(2,X)),2)',scale=320:180:flags=neighbor,setsar=1,${filter}`,
    ...options,
  });

/** The number that each frame shows, where a numbered video fills the picture. */
export async function frameNumbers(file, options) {
  const frames = await framesOf(file, { size: { width: 30, height: 2 }, ...options });
  const bits = Array.from({ length: 10 }, (_, bit) => bit);
  const isLit = (frame, bit) => nameOf(colourAt(frame, (bit + 0.5) / 10, 0.5)) === "white";
  return frames.map((frame) => bits.reduce((sum, bit) => sum + isLit(frame, bit) * 2 ** bit, 0));
}
