import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import fc from "fast-check";
import { createClipWork } from "../../services/video/clips.js";
import { failure } from "../../utils/errors.js";
import { clipParts, clips, freshPath, mediaOfFile, shownFrames } from "../support/clips.js";
import {
  ffmpeg,
  ffprobe,
  generated,
  makeVideo,
  needsRealMedia,
  realMedia,
} from "../support/videos.js";

async function keepFrom(source, window) {
  const media = await mediaOfFile(source);
  const file = freshPath("mov");
  return { ...(await clips.keep(media, window, file)), file, media };
}

const hashes = (frames) => frames.map(({ hash }) => hash);

/** The copy shows the source's frame at the window's start, and each that begins inside it. */
async function assertSameFrames(kept, sourceFrames) {
  const first = sourceFrames.findLastIndex(({ ms }) => ms <= kept.startMs);
  const startsInPause = kept.startMs - sourceFrames[first].ms > 100;
  const endMs = (startsInPause ? kept.startMs : sourceFrames[first].ms) + kept.lengthMs;
  const inside = sourceFrames.slice(first).filter(({ ms }) => ms < endMs - 1);
  assert.deepEqual(hashes(await shownFrames(kept.file)), hashes(inside));
}

test("1000 ms from 3500 ms, with a key frame every 2 s, is frames 105 to 134", async () => {
  const source = await makeVideo({ seconds: 6, keyEvery: 60 });
  const kept = await keepFrom(source, { startMs: 3500, durationMs: 1000 });
  const expected = hashes(await shownFrames(source)).slice(105, 135);
  assert.deepEqual(hashes(await shownFrames(kept.file)), expected);
  assert.deepEqual([kept.startMs, kept.lengthMs], [3500, 1000]);
  assert.equal(kept.bytes, fs.statSync(kept.file).size);

  const copy = await mediaOfFile(kept.file);
  assert.equal((await clips.probe(copy)).durationMs, 1000);
  assert.equal((await clips.frameTimes(copy)).length, 30);
});

const encoded = (args, filter = "null") =>
  generated([
    ...["-f", "lavfi", "-i", "testsrc2=size=160x90:rate=30:duration=5", "-vf", filter],
    ...["-vsync", "passthrough", "-pix_fmt", "yuv420p", ...args],
  ]);

const AWKWARD_SOURCES = {
  "240 fps": () => makeVideo({ seconds: 5, size: "160x90", fps: 240, keyEvery: 240, sound: null }),
  "29.97 fps": () => makeVideo({ seconds: 5, fps: "30000/1001" }),
  "a variable frame rate with long pauses": () =>
    encoded(["-c:v", "libx264"], "select='not(between(t,0.5,2)+between(t,2.6,3.4))*mod(n+1,5)'"),
  "H.264 that refreshes its picture a stripe at a time": () =>
    encoded(["-c:v", "libx264", "-x264-params", "intra-refresh=1:keyint=20:bframes=0"]),
  "HEVC whose frames lean across key frames": () =>
    encoded([
      "-c:v",
      "libx265",
      "-x265-params",
      "keyint=20:open-gop=1:b-adapt=0:bframes=5:log-level=none",
    ]),
};

for (const [name, make] of Object.entries(AWKWARD_SOURCES)) {
  test(`the window chosen is the window saved: ${name}`, async () => {
    const source = await make();
    const frames = await shownFrames(source);
    const windows = fc.record({
      startMs: fc.noBias(fc.nat(3000)),
      durationMs: fc.constantFrom(1000, 1500, 1900),
    });
    const holds = fc.asyncProperty(windows, async (window) => {
      const kept = await keepFrom(source, window);
      assert.equal(kept.lengthMs, window.durationMs);
      assert.ok(Math.abs(kept.startMs - window.startMs) <= 100);
      await assertSameFrames(kept, frames);
    });
    await fc.assert(holds, { seed: 7, numRuns: 5, endOnFailure: true });
  });
}

test("sound stays in step with the picture", async () => {
  const sound = "aevalsrc='between(t,1.9,2)*sin(6000*t)':sample_rate=44100";
  const kept = await keepFrom(await makeVideo({ sound }), { startMs: 1500, durationMs: 1000 });
  const { stdout } = await ffmpeg(["-i", kept.file, "-ar", 8000, "-f", "u8", "-"]);
  const beepMs = stdout.findIndex((sample) => Math.abs(sample - 128) > 60) / 8;
  assert.ok(Math.abs(beepMs - 400) < 3, `The beep is at ${beepMs} ms.`);
});

test("a window is cut short by the clip's end, and one past it is refused", async () => {
  const source = await makeVideo();
  assert.equal((await keepFrom(source, { startMs: 2500, durationMs: 1000 })).lengthMs, 500);
  await assert.rejects(keepFrom(source, { startMs: 3000, durationMs: 1000 }), {
    code: "outsideClip",
  });
});

test("the copy keeps the rotation, and neither the place nor the time", async () => {
  const place = "+48.8577+002.2950/";
  const tags = {
    location: place,
    "com.apple.quicktime.location.ISO6709": place,
    creation_time: "2025-03-04T10:00:00Z",
  };
  const source = await makeVideo({ rotation: 90, tags, extension: "mov" });
  const kept = await keepFrom(source, { startMs: 0, durationMs: 1000 });
  const { video, format } = await ffprobe(kept.file);
  assert.deepEqual([kept.width, kept.height, video.side_data_list[0].rotation], [180, 320, -90]);
  assert.deepEqual([Number(format.duration), format.tags.creation_time], [1, undefined]);
  assert.ok(fs.readFileSync(source).includes(place));
  assert.ok(!fs.readFileSync(kept.file).includes(place));
});

test("keeping a second reads under a tenth of a minute's video", async () => {
  const busy = await makeVideo({ seconds: 2, filter: "noise=alls=60:allf=t" });
  const source = await generated(["-stream_loop", 29, "-i", busy, "-c", "copy"]);
  const { media } = await keepFrom(source, { startMs: 30_500, durationMs: 1000 });
  assert.ok(media.bytesRead < media.size / 10, `${media.bytesRead} of ${media.size} bytes.`);
});

test("a failed write is reported as it is, and leaves no file", async () => {
  const media = await mediaOfFile(await makeVideo());
  for (const error of [failure("diskFull", "The disk is full."), new Error("Input/output error")]) {
    const create = async (path) => ({
      ...(await clipParts.files.create(path)),
      write: () => Promise.reject(error),
    });
    const { keep } = createClipWork({ ...clipParts, files: { ...clipParts.files, create } });
    const file = freshPath("mov");
    await assert.rejects(keep(media, { startMs: 0, durationMs: 1000 }, file), error);
    assert.ok(!fs.existsSync(file));
  }
});

test("every real video is kept frame for frame, with its sound", needsRealMedia, async (t) => {
  const rows = realMedia().filter((row) => row.kind !== "livePhotoStill" && row.codec !== "h263");
  for (const row of rows) {
    await t.test(row.file, async () => {
      const media = await mediaOfFile(row.path);
      const { durationMs, hasSound } = await clips.probe(media);
      const startMs = Math.min(2500, Math.max(0, Math.round((durationMs - 1000) * 0.6)));
      const kept = await keepFrom(row.path, { startMs, durationMs: 1000 });
      const source = freshPath("video");
      fs.writeFileSync(source, media.read(0, media.size));
      await assertSameFrames(kept, await shownFrames(source, startMs / 1000 + 1.1));

      const { format, video, sound, streams } = await ffprobe(kept.file);
      assert.equal(Math.round(format.duration * 1000), Math.min(1000, durationMs));
      assert.equal(streams.length, hasSound ? 2 : 1);
      assert.doesNotMatch(JSON.stringify(format.tags), /location|xyz|gps/i);
      if (row.audioCodecs) assert.equal(sound?.codec_name, row.audioCodecs[0]);
      if (row.transfer) assert.equal(video.color_transfer, row.transfer);
    });
  }
});
