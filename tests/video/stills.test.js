import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { excerptOf, runsOf } from "../../video/excerpt.js";
import { frameAt } from "../../video/frames.js";
import { movieOf } from "../../video/movie.js";
import { clips, freshPath, mediaOfFile } from "../support/clips.js";
import { quadrantVideo, readQuadrants } from "../support/quadrants.js";
import { ffmpeg, generated, needsRealMedia, realMedia } from "../support/videos.js";

const frameNumbers = (jpegs) =>
  Promise.all(jpegs.map(async (jpeg) => (await readQuadrants(jpeg)).corners[3]));

test("stills are the exact frames, in the order asked, and the last one past the end", async () => {
  const media = await mediaOfFile(await quadrantVideo());
  const jpegs = await clips.stills(media, [1234, 33, 1000, 33, 9000], { maxSide: 160 });
  assert.deepEqual(await frameNumbers(jpegs), [37, 1, 30, 1, 59]);
});

test("key frames that other frames lean across still decode on their own", async () => {
  const encoders = [
    [
      "libx265",
      "-x265-params",
      "keyint=16:open-gop=1:scenecut=0:log2-max-poc-lsb=4:log-level=none",
    ],
    ["libx264", "-x264-params", "keyint=16:open-gop=1:scenecut=0:b-adapt=0:bframes=2"],
  ];
  for (const encoder of encoders) {
    const source = await generated(["-i", await quadrantVideo(), "-crf", 10, "-c:v", ...encoder]);
    const jpegs = await clips.stills(await mediaOfFile(source), [534, 1067, 1567], {
      maxSide: 160,
    });
    assert.deepEqual(await frameNumbers(jpegs), [16, 32, 47], encoder[0]);
  }
});

test("a key frame costs one decode, and near stills share one run", async () => {
  const movie = await movieOf(await mediaOfFile(await quadrantVideo()));
  async function decodes(timesMs) {
    const frames = await Promise.all(timesMs.map((ms) => frameAt(movie, ms)));
    return (await excerptOf(movie, await runsOf(movie, frames))).frameCount;
  }
  assert.equal(await decodes([0, 500, 1500]), 3);
  assert.ok((await decodes([1100, 1200, 1300, 1400])) <= 15);
});

test("a thumbnail applies the file's 180° and the user's 90° once each, then the frame", async () => {
  const media = await mediaOfFile(await quadrantVideo({ rotation: 180 }));
  async function thumbnail(cropRect) {
    const file = freshPath("jpg");
    await clips.thumbnail(media, { atMs: 700, rotation: 90, cropRect }, file);
    return readQuadrants(fs.readFileSync(file));
  }
  assert.deepEqual(await thumbnail(), { size: "180x320", corners: ["green", 21, "red", "blue"] });
  assert.deepEqual(await thumbnail({ x: 0, y: 0.5, w: 1, h: 0.5 }), {
    size: "180x160",
    corners: ["red", "blue", "red", "blue"],
  });
});

test("a kept clip's stills never show a frame outside its window", async () => {
  const file = freshPath("mov");
  await clips.keep(
    await mediaOfFile(await quadrantVideo()),
    { startMs: 700, durationMs: 1000 },
    file,
  );
  const stillAt = clips.stillReader(await mediaOfFile(file), [-100, 500, 1100], { maxSide: 160 });
  assert.deepEqual(await frameNumbers(await Promise.all([0, 1, 2].map(stillAt))), [21, 36, 50]);
});

test("HLG comes out in SDR with its colours", async () => {
  const toHlg =
    "zscale=pin=bt709:tin=bt709:p=bt2020:t=arib-std-b67:m=bt2020nc:r=tv:npl=203:agamma=0";
  const source = await generated([
    ...["-f", "lavfi", "-i", "color=0xb06040:size=64x64:duration=0.2,format=gbrp"],
    ...["-vf", `${toHlg},format=yuv420p10le`, "-c:v", "libx265", "-x265-params", "log-level=none"],
    ...["-color_primaries", "bt2020", "-color_trc", "arib-std-b67", "-colorspace", "bt2020nc"],
  ]);
  const file = freshPath("jpg");
  await clips.thumbnail(await mediaOfFile(source), { atMs: 0 }, file);
  const { stdout } = await ffmpeg(["-i", file, "-pix_fmt", "rgb24", "-f", "rawvideo", "-"]);
  const errors = [0xb0, 0x60, 0x40].map((value, index) => Math.abs(stdout[index] - value));
  assert.ok(Math.max(...errors) <= 6, `The colour is off by ${errors}.`);
});

test("cancelled stills end in a cancellation", async () => {
  const controller = new AbortController();
  const media = await mediaOfFile(await quadrantVideo());
  const taking = clips.stills(media, [0], { maxSide: 160, signal: controller.signal });
  setTimeout(() => controller.abort(), 5);
  await assert.rejects(taking, { code: "cancelled" });
});

test("every real video gives every frame of a window", needsRealMedia, async () => {
  for (const row of realMedia().filter((row) => row.durationMs && row.codec !== "h263")) {
    const media = await mediaOfFile(row.path);
    const times = [0, ...(await clips.frameTimes(media, { fromMs: 900, toMs: 1150 }))];
    const jpegs = await clips.stills(media, times, { maxSide: 64 });
    assert.equal(jpegs.filter(Boolean).length, times.length, row.file);
  }
});
