// Mutated files must be answered or refused: no stray error, no read outside the file, no hang.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createClipWork } from "../../services/video/clips.js";
import { readTakenTime } from "../../video/exif.js";
import { readMotionPhoto, readPhotoTaken } from "../../video/motionPhoto.js";
import { readMotionXmp } from "../../video/motionXmp.js";
import { mediaOfBytes } from "../support/clips.js";
import { makeLivePhoto, makeMotionPhoto, MOTION_PHOTO_LAYOUTS } from "../support/photos.js";

const TINY = { seconds: 0.4, size: "16x16", taken: "2025-03-04T09:30:00+01:00" };
const RUNS = { seed: 5, numRuns: 400 };

/** Copies of `bytes` with a few words overwritten, often by an extreme length, and maybe cut short. */
function mutationsOf(bytes) {
  const last = bytes.length - 4;
  const anywhere = fc.noBias(fc.nat(last));
  const edge = fc.noBias(fc.nat(Math.min(last, 1200)));
  const place = fc.oneof(
    anywhere,
    edge,
    edge.map((at) => last - at),
  );
  const word = fc.oneof(fc.constantFrom(0, 1, 7, 8, -1, 2 ** 31 - 1, 2 ** 24), fc.integer());
  const edits = fc.array(fc.tuple(place, word), { minLength: 1, maxLength: 4 });
  const length = fc.oneof({ arbitrary: fc.constant(bytes.length), weight: 3 }, anywhere);
  return fc.tuple(edits, length).map(([words, kept]) => {
    const copy = Buffer.from(bytes);
    for (const [at, value] of words) copy.writeInt32BE(value, at);
    return mediaOfBytes(copy.subarray(0, kept));
  });
}

for (const layout of MOTION_PHOTO_LAYOUTS) {
  test(`a damaged ${layout} Motion Photo gives a range inside it, or nothing`, async () => {
    const photos = mutationsOf(await makeMotionPhoto({ ...TINY, layout }));
    const holds = fc.asyncProperty(photos, async (media) => {
      const motion = await readMotionPhoto(media);
      assert.ok(!motion || (motion.start < motion.end && motion.end <= media.size));
      assert.match((await readPhotoTaken(media))?.dayKey ?? "none", /^(\d{4}-\d\d-\d\d|none)$/);
      assert.ok(media.bytesRead <= 8 * media.size);
    });
    await fc.assert(holds, RUNS);
  });
}

test("a damaged Live Photo movie is probed and kept, or refused with a reason", async () => {
  const files = { create: () => ({ write() {}, close() {} }), remove() {} };
  const { probe, keyFrames, keep } = createClipWork({ files });
  const { movie } = await makeLivePhoto({ ...TINY, keyPhotoMs: 200 });
  const holds = fc.asyncProperty(mutationsOf(movie), async (media) => {
    try {
      const { durationMs, width, fps, keyPhotoMs } = await probe(media);
      assert.ok(durationMs > 0 && width > 0 && fps > 0 && keyPhotoMs <= durationMs);
      assert.ok((await keyFrames(media)).length > 0);
      const { bytes } = await keep(media, { startMs: 0, durationMs: 1000 }, "clip.mov");
      assert.ok(bytes < 50 * media.size);
    } catch (error) {
      if (!error.expected) throw error;
    }
  });
  await fc.assert(holds, RUNS);
});

test("EXIF that points at itself, and XMP of endless items, give nothing", () => {
  const loop = Buffer.from("4d4d002a00000008ffff876900040000000100000008", "hex");
  assert.equal(readTakenTime(loop), null);
  const nothing = { bytesFromEnd: null, keyPhotoMs: null };
  for (const piece of ["<a:Item ", ":Length=", ":Item video/"]) {
    assert.deepEqual(readMotionXmp(piece.repeat(50_000)), nothing);
  }
});
