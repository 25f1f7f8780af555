import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { readMotionPhoto, readPhotoTaken } from "../../video/motionPhoto.js";
import { readMotionXmp } from "../../video/motionXmp.js";
import { clips, mediaOfBytes, mediaOfFile } from "../support/clips.js";
import { makeMotionPhoto, makePhoto, MOTION_PHOTO_LAYOUTS } from "../support/photos.js";
import { makeVideo, needsRealMedia, realMedia } from "../support/videos.js";

for (const layout of MOTION_PHOTO_LAYOUTS) {
  test(`a ${layout} Motion Photo gives its video, key time and day`, async () => {
    const taken = "2025-03-04T00:30:00+01:00";
    const photo = await makeMotionPhoto({ layout, keyPhotoMs: 2100, taken });
    const { start, end, ...facts } = await readMotionPhoto(mediaOfBytes(photo));
    assert.ok(photo.subarray(start, end).equals(fs.readFileSync(await makeVideo())));
    assert.deepEqual(facts, {
      keyPhotoMs: 2100,
      taken: { dayKey: "2025-03-04", instantMs: Date.parse(taken) },
    });
    for (const cutAt of [start, end - 100]) {
      assert.equal(await readMotionPhoto(mediaOfBytes(photo.subarray(0, cutAt))), null);
    }
  });
}

test("a still photo has no video, and a day even without an offset", async () => {
  const still = mediaOfBytes(await makePhoto({ taken: "2019-12-29T19:01:15" }));
  assert.equal(await readMotionPhoto(still), null);
  assert.deepEqual(await readPhotoTaken(still), { dayKey: "2019-12-29", instantMs: null });
  for (const taken of [undefined, "0000-00-00T00:00:00"]) {
    assert.equal(await readPhotoTaken(mediaOfBytes(await makePhoto({ taken }))), null);
  }
});

test("XMP may list a gain map, use elements, and leave the key time unstated", () => {
  const item = (type, length) =>
    `<Container:Item rdf:parseType='Resource'><Item:Length>${length}</Item:Length>` +
    `<Item:Mime>${type}</Item:Mime></Container:Item>`;
  const items = item("image/jpeg", 0) + item("image/jpeg", 700) + item("video/mp4", 9000);
  assert.deepEqual(readMotionXmp(`Camera:MotionPhotoPresentationTimestampUs='-1'>${items}`), {
    bytesFromEnd: 9000,
    keyPhotoMs: null,
  });
});

test("real photos give their manifest's day and key time", needsRealMedia, async () => {
  for (const row of realMedia().filter(({ dayFrom }) => dayFrom === "exifDateTimeOriginal")) {
    const photo = mediaOfBytes(fs.readFileSync(row.path));
    assert.equal((await readPhotoTaken(photo)).dayKey, row.expectedLocalDay, row.file);
    assert.equal((await readMotionPhoto(photo)) !== null, row.kind === "motionPhoto", row.file);
    if (row.kind !== "motionPhoto") continue;
    const { keyPhotoMs, durationMs, fps, dates } = await clips.probe(await mediaOfFile(row.path));
    assert.equal(keyPhotoMs, Math.min(row.motionPhotoKeyMs, durationMs), row.file);
    assert.equal(dates.local[0].dayKey, row.expectedLocalDay, row.file);
    assert.ok(fps > 10, `${row.file} gave its track of stills.`);
  }
});
