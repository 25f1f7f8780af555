// Writes the self-test's three colour charts. They are committed, so that building the app needs
// no ffmpeg. Run `node tools/makeCharts.js` after changing the bars.
import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { BARS } from "../video/page/selfTest/bars.js";

/** Small, but above the least size that phones' hardware decoders accept. */
const [WIDTH, HEIGHT] = [320, 192];
const FRAMES = 2;

const SDR = "scale=out_color_matrix=bt709:out_range=tv,format=yuv420p";
const SDR_TAGS = "-colorspace bt709 -color_primaries bt709 -color_trc bt709";
const X265 = "-c:v libx265 -tag:v hvc1 -x265-params log-level=error:info=0";

/** BT.2087's change of primaries, from BT.709 to BT.2020, in linear light. */
const TO_BT2020 = [
  [0.6274, 0.3293, 0.0433],
  [0.0691, 0.9195, 0.0114],
  [0.0164, 0.088, 0.8956],
];
const dot = (weights, values) => weights.reduce((sum, weight, at) => sum + weight * values[at], 0);

/** An SDR colour as an HLG signal, with SDR white at 203 of 1,000 nits, as BT.2408 has it. */
function hlgOf(rgb) {
  const linear = rgb.map((value) => (value / 255) ** 2.2 * 0.203);
  const shown = TO_BT2020.map((row) => dot(row, linear));
  const luminance = dot([0.2627, 0.678, 0.0593], shown);
  return shown
    .map((light) => (light === 0 ? 0 : light * luminance ** (-0.2 / 1.2)))
    .map((light) =>
      light <= 1 / 12
        ? Math.sqrt(3 * light)
        : 0.17883277 * Math.log(12 * light - 0.28466892) + 0.55991073,
    )
    .map((signal) => Math.round(signal * 255));
}

const CHARTS = {
  avc: { bars: BARS, options: `-vf ${SDR} ${SDR_TAGS} -c:v libx264` },
  hevc: { bars: BARS, options: `-vf ${SDR} ${SDR_TAGS} ${X265}` },
  hlg: {
    bars: BARS.map(hlgOf),
    options:
      "-vf scale=out_color_matrix=bt2020:out_range=tv,format=yuv420p10le " +
      `-colorspace bt2020nc -color_primaries bt2020 -color_trc arib-std-b67 ${X265}`,
  },
};

for (const [name, { bars, options }] of Object.entries(CHARTS)) {
  const barAt = (pixel) => bars[Math.floor(((pixel % WIDTH) * bars.length) / WIDTH)];
  const pixels = Array.from({ length: WIDTH * HEIGHT * FRAMES }, (_, pixel) => barAt(pixel));
  const source = `-f rawvideo -pix_fmt rgb24 -s ${WIDTH}x${HEIGHT} -r 30 -i -`;
  const args = `-y -v error ${source} ${options} -crf 10 -color_range tv -fflags +bitexact`;
  const file = fileURLToPath(new URL(`../video/page/selfTest/${name}.mp4`, import.meta.url));
  execFileSync("ffmpeg", [...args.split(" "), file], { input: Buffer.from(pixels.flat()) });
}
