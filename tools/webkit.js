// `node tools/webkit.js`: the video page in real WebKit, which runs it on an iPhone. It needs a
// browser and codecs that `npm test` does not install.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  barsError,
  chartFile,
  decodeErrors,
  frameNumbers,
  frameOf,
  framesOf,
  hasDate,
  hasWatermark,
  isEndCard,
  numberedVideo,
  SOUND_RATE,
  soundOf,
} from "../tests/support/films.js";
import { nameOn, proposalsFor } from "../tests/support/proposals.js";
import { openFilmDiary } from "../tests/support/recaps.js";
import {
  ffprobe,
  generated,
  makeLibrary,
  makeVideo,
  needsRealMedia,
  realMedia,
} from "../tests/support/videos.js";
import { createWebKitPage } from "./driver/webkitPage.js";
import { findProgram } from "./project.js";

const PACKAGES =
  "webkit2gtk-driver xvfb xauth ffmpeg gstreamer1.0-libav gstreamer1.0-plugins-good gstreamer1.0-plugins-bad";

if (!["WebKitWebDriver", "xvfb-run", "ffmpeg"].every((name) => findProgram(name))) {
  console.error(`On Debian, run this first:\n\n  sudo apt-get install ${PACKAGES}\n`);
  process.exit(1);
}

const withFace = realMedia().find((row) => row.facesModelLabelled.noFaceAtMs?.length);
const libraryDir = await makeLibrary({
  [nameOn(1)]: { seconds: 7, filter: "gblur=sigma=3:enable='not(between(t,3.4,5.2))'" },
  ...(withFace && { [nameOn(2)]: withFace.path }),
});
const diary = await openFilmDiary({ page: createWebKitPage(), libraryDir });
const { video } = diary.context;
after(diary.close);

const bestOn = async (day) => (await proposalsFor(diary.context, [day]))[0].moments[0];

/** One day for each of `sources`, which are `[file, choices]`. */
async function recapOf(month, sources, choices) {
  for (const [at, source] of sources.entries()) await diary.add(`${month}-0${at + 1}`, ...source);
  const { file } = await diary.render(`${month}-01`, `${month}-28`, choices);
  assert.equal(await decodeErrors(file), "");
  return file;
}

test("the self-test finds an encoder and a decoder", async (t) => {
  const found = await video.selfTest();
  t.diagnostic(JSON.stringify(found));
  assert.ok(found.resolutions.includes(1080) && found.decodes.avc);
});

test("a scan runs the face model, and picks the one sharp stretch", async (t) => {
  const { mock } = t.mock.method(video, "findFaces");
  const { startMs } = await bestOn(1);
  assert.ok(startMs >= 3350 && startMs <= 4250, `it starts at ${startMs}`);
  const chances = await mock.calls[0].result;
  assert.ok(Math.min(...chances) > 0 && Math.max(...chances) < 0.7, `${chances}`);
});

test("a scan picks a real face", needsRealMedia, async () => {
  assert.equal((await bestOn(2)).reason, "face");
});

test("a recap has its days' frames, the date, the watermark and the end card", async () => {
  const sources = [
    [await numberedVideo({ seconds: 5, keyEvery: 60 }), { startMs: 3500 }],
    [await numberedVideo({ seconds: 2, fps: 240 }), { startMs: 500 }],
    [await makeVideo({ picture: "color=c=0x4080c0", rotation: 90 })],
  ];
  diary.stillsTaken = 0;
  const file = await recapOf("2025-01", sources, { resolution: 1080, showDate: true });
  assert.equal(diary.stillsTaken, sources.length, "only the thumbnails came from stills");

  const { video: picture, sound } = await ffprobe(file);
  assert.deepEqual([picture.width, picture.height, picture.nb_frames], [1920, 1080, "150"]);
  assert.deepEqual([picture.codec_name, sound.codec_name], ["h264", "aac"]);
  const run = (first, step) => Array.from({ length: 30 }, (_, index) => first + index * step);
  assert.deepEqual(await frameNumbers(file, { count: 60 }), [...run(105, 1), ...run(120, 8)]);
  const [day, card] = [await frameOf(file, 2.5), await frameOf(file, 4)];
  assert.deepEqual([hasDate(day), hasWatermark(day), isEndCard(card)], [true, true, true]);
});

test("colours are right from H.264, HEVC and HLG", async () => {
  const charts = ["avc", "hevc", "hlg"].map((name) => [chartFile(name)]);
  const file = await recapOf("2025-02", charts);
  const [avc, hevc, hlg] = (await framesOf(file, { filter: "fps=1" })).map(barsError);
  assert.ok(avc <= 8 && hevc <= 8 && hlg <= 24, `out by ${[avc, hevc, hlg]}`);
});

test("a beep in AAC, MP3 or PCM is heard within 15 ms of its time", async (t) => {
  const beep = "aevalsrc='0.5*sin(2*PI*1000*t)*between(t,0.9,1)'";
  const inputs = [
    "-i",
    await makeVideo({ picture: "color", sound: null }),
    "-f",
    "lavfi",
    "-i",
    beep,
  ];
  const sources = [];
  for (const [codec, rate] of [
    ["aac", 44100],
    ["aac", 48000],
    ["libmp3lame", 44100],
    ["pcm_s16le", 44100],
  ]) {
    const file = await generated(
      [...inputs, "-t", 3, "-c:v", "copy", "-c:a", codec, "-ar", rate],
      "mov",
    );
    sources.push([file, { startMs: 0 }], [file, { startMs: 400 }]);
  }
  const samples = await soundOf(await recapOf("2025-03", sources));
  const lateMs = sources.map(([, { startMs }], day) => {
    const heard = samples.subarray((day + 0.1) * SOUND_RATE).findIndex((level) => level > 0.25);
    return Math.round(startMs + 100 + (heard * 1000) / SOUND_RATE - 900);
  });
  t.diagnostic(`Late by ${lateMs.join(", ")} ms`);
  assert.ok(lateMs.every((ms) => Math.abs(ms) < 15));
});
