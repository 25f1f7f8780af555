import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { exportTags } from "../../video/exportMark.js";
import { clips, freshPath, mediaOfBytes, mediaOfFile } from "../support/clips.js";
import { makeLivePhoto } from "../support/photos.js";
import { generated, makeVideo, needsRealMedia, realMedia } from "../support/videos.js";

const probeOf = async (options) => clips.probe(await mediaOfFile(await makeVideo(options)));
const datesOf = async (tags) => (await probeOf({ tags })).dates;
const lavfi = async (source, args, extension) =>
  fs.readFileSync(await generated(["-f", "lavfi", "-i", source, ...args], extension));

test("a probe gives the upright size, and no date that the file does not hold", async () => {
  const { bytes, ...facts } = await probeOf({ rotation: 90 });
  assert.ok(bytes > 0);
  assert.deepEqual(facts, {
    durationMs: 3000,
    width: 180,
    height: 320,
    rotation: 90,
    codec: "avc",
    hdr: false,
    fps: 30,
    hasSound: true,
    keyPhotoMs: null,
    dates: { exportKind: null, exportDay: null, local: [], headerMs: null },
  });
});

test("frame times come from headers that are read once", async () => {
  const media = await mediaOfFile(await makeVideo());
  await clips.probe(media);
  const { bytesRead } = media;
  assert.deepEqual(await clips.keyFrames(media), [0, 1000, 2000]);
  assert.deepEqual(
    await clips.frameTimes(media, { fromMs: 950, toMs: 1100 }),
    [934, 967, 1000, 1034, 1067],
  );
  assert.equal(media.bytesRead, bytesRead);
});

test("a zoned tag gives the day where it was filmed, however its offset is written", async () => {
  for (const offset of ["+1300", "+13:00"]) {
    const dates = await datesOf({
      "com.apple.quicktime.creationdate": `2025-03-10T08:00:00${offset}`,
    });
    assert.deepEqual(dates.local, [
      { dayKey: "2025-03-10", instantMs: Date.parse("2025-03-09T19:00Z") },
    ]);
  }
});

test("the header's time is local only with Samsung's offset", async () => {
  const header = { creation_time: "2025-12-31T04:47:00Z" };
  const instantMs = Date.parse(header.creation_time);
  const plain = await datesOf(header);
  assert.deepEqual([plain.local, plain.headerMs], [[], instantMs]);
  const samsung = await datesOf({ ...header, "com.samsung.android.utc_offset": "-0800" });
  assert.deepEqual(samsung.local, [{ dayKey: "2025-12-30", instantMs }]);
});

test("our export mark is read back, and other comments are not taken for it", async () => {
  const markOf = async ({ comment }) => {
    const { exportKind, exportDay } = await datesOf({ comment });
    return [exportKind, exportDay];
  };
  const highlight = exportTags({ kind: "highlight", dayKey: "2025-03-04" });
  assert.deepEqual(await markOf(highlight), ["highlight", "2025-03-04"]);
  assert.deepEqual(await markOf(exportTags({ kind: "recap" })), ["recap", null]);
  assert.deepEqual(await markOf({ comment: "The highlight of 2025-03-04" }), [null, null]);
});

test("a Live Photo's key time is its own, not the midpoint", async () => {
  for (const keyPhotoMs of [0, 2300]) {
    const { movie } = await makeLivePhoto({ keyPhotoMs });
    assert.equal((await clips.probe(mediaOfBytes(movie))).keyPhotoMs, keyPhotoMs);
  }
});

async function firstHalf(flags) {
  const whole = fs.readFileSync(await generated(["-i", await makeVideo(), "-c", "copy", ...flags]));
  return whole.subarray(0, whole.length / 2);
}

const REFUSALS = [
  ["an empty file", "emptyFile", /is empty/, () => Buffer.alloc(0)],
  ["a text file", "damagedFile", /not a video/, () => Buffer.from("Dear diary,".repeat(20))],
  ["a file cut before its header", "damagedFile", /incomplete/, () => firstHalf([])],
  [
    "a file cut after its header",
    "damagedFile",
    /incomplete/,
    () => firstHalf(["-movflags", "faststart"]),
  ],
  [
    "H.263",
    "unsupportedCodec",
    /H\.263/,
    () => lavfi("testsrc2=s=176x144:d=1", ["-c:v", "h263"], "3gp"),
  ],
  ["sound alone", "noVideo", /no picture/, () => lavfi("sine=d=1", [])],
  ["a picture wider than 8K", "tooLarge", /8K/, () => lavfi("color=s=8200x16:d=1:r=1", [])],
  ["over four hours", "tooLong", /4 hours/, () => lavfi("color=s=16x16:d=15000:r=1/600", [])],
];

for (const [name, code, message, make] of REFUSALS) {
  test(`${name} is refused with its reason, and nothing is written`, async () => {
    const bytes = await make();
    const file = freshPath("mov");
    await assert.rejects(clips.probe(mediaOfBytes(bytes)), { code, message });
    await assert.rejects(clips.keep(mediaOfBytes(bytes), { startMs: 0, durationMs: 1000 }, file), {
      code,
    });
    assert.ok(!fs.existsSync(file));
  });
}

test("a camcorder's file is refused by its format, and a misnamed MP4 is read", async () => {
  const stream = await lavfi("testsrc2=s=176x144:d=1", ["-f", "mpegts"], "mts");
  await assert.rejects(clips.probe(mediaOfBytes(stream, "00012.MTS")), {
    code: "unsupportedCodec",
    message: /uses MTS/,
  });
  const misnamed = mediaOfBytes(await lavfi("testsrc2=s=176x144:d=1", []), "Holiday.avi");
  assert.equal((await clips.probe(misnamed)).width, 176);
});

test("real videos' sizes, days and key times match their manifest", needsRealMedia, async () => {
  for (const row of realMedia().filter(({ durationMs }) => durationMs)) {
    const probing = clips.probe(await mediaOfFile(row.path));
    if (row.codec === "h263") {
      await assert.rejects(probing, { message: /H\.263/ });
      continue;
    }
    const { width, height, rotation, hdr, hasSound, keyPhotoMs, durationMs, dates } = await probing;
    assert.ok(Math.abs(durationMs - row.durationMs) <= 1000 / row.fps, row.file);
    assert.deepEqual(
      [width, height, rotation, hdr, hasSound, keyPhotoMs, dates.local[0]?.dayKey, dates.headerMs],
      [
        ...(row.rotation % 180 ? [row.height, row.width] : [row.width, row.height]),
        row.rotation,
        row.transfer === "arib-std-b67",
        row.audioCodecs.length > 0,
        row.livePhoto?.keyPhotoMs ?? null,
        row.expectedLocalDay ?? undefined,
        row.creation.mvhd && Date.parse(`${row.creation.mvhd}Z`),
      ],
      row.file,
    );
  }
});
