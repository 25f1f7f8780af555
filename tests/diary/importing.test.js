import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { daysFromTo } from "../../diary/days.js";
import {
  albumConcerns,
  groupByDay,
  redate,
  shiftedBy,
  withoutClips,
} from "../../diary/importing/albumDays.js";
import { readAlbum } from "../../diary/importing/readAlbum.js";
import { runImport } from "../../diary/importing/run.js";
import { jobForClips } from "../../diary/importing/unattended.js";
import { inCloud } from "../../services/library/problems.js";
import { fateTexts, importAll, openWatched, placeWith, SHORT_CLIP } from "../support/albums.js";
import { TODAY } from "../support/faultyDiary.js";
import { makeMotionPhoto, makePhoto } from "../support/photos.js";
import { ffprobe, needsRealMedia, realMedia, scratchFolder } from "../support/videos.js";

const shortClips = (names) => Object.fromEntries(names.map((name) => [name, SHORT_CLIP]));
const readAll = (context) => readAlbum(context, { journalId: context.journalId });
const idsOf = (clips) => new Set(clips.map((clip) => clip.asset.id));

test("every item of a mixed album is imported or left out with its reason", async (t) => {
  const place = await placeWith({
    ...shortClips(["2023-05-22.mp4", "2023-05-23_001.mp4", "2023-05-23_002.mp4", "mystery.mp4"]),
    "2023-05-24.mp4": { ...SHORT_CLIP, seconds: 5 },
    "2023-05-25.mp4": Buffer.alloc(0),
    "2023-05-26.mp4": Buffer.from("not a video at all"),
    "Movies/OSD-Movie-1-2023-05-27.mp4": SHORT_CLIP,
    "Logs/2023-05-27.txt": Buffer.from("log"),
    "moves.jpg": await makeMotionPhoto({ size: "64x36", taken: "2023-05-28T09:00:00+02:00" }),
    "still.jpg": await makePhoto(),
  });
  const { fates, saved } = await importAll(await openWatched(t, place));
  assert.deepEqual(fateTexts(fates), {
    "2023-05-22.mp4": "2023-05-22 added",
    "2023-05-23_001.mp4": "2023-05-23 added",
    "2023-05-23_002.mp4": "2023-05-23 sameDay",
    "2023-05-24.mp4": "2023-05-24 added",
    "2023-05-25.mp4": "2023-05-25 failed emptyFile",
    "2023-05-26.mp4": "2023-05-26 failed damagedFile",
    "Movies/OSD-Movie-1-2023-05-27.mp4": "2023-05-27 skipped film",
    "moves.jpg": "2023-05-28 added",
    "mystery.mp4": "null undated",
    "still.jpg": "null stillPhoto",
  });
  assert.deepEqual(
    saved.map(({ origin, sourceType, durationMs }) => `${origin} ${sourceType} ${durationMs}`),
    ["import video 1200", "import video 1200", "import video 1500", "import livePhoto 1500"],
  );
  const whole = await ffprobe(path.join(place.dataDir, saved[0].localClipPath));
  assert.equal(whole.video.nb_frames, "36");
});

test("corrected days are imported, and hold when the album is imported again", async (t) => {
  const place = await placeWith(shortClips(["2020-01-01.mp4", "2020-01-03.mp4", "mystery.mp4"]));
  const context = await openWatched(t, place);
  const read = await readAll(context);
  assert.throws(() => redate(read, idsOf(read), shiftedBy(2006), TODAY), { code: "futureDay" });

  const shifted = redate(read, idsOf(read), shiftedBy(58), TODAY);
  assert.deepEqual(shifted.days.sort(), ["2020-01-01", "2020-01-03", "2020-02-28", "2020-03-01"]);
  assert.equal(albumConcerns(shifted.clips).undated, 1);
  const { clips } = redate(shifted.clips, new Set(["mystery.mp4"]), () => "2021-07-04", TODAY);

  const job = await jobForClips(context, { journalId: context.journalId, clips });
  const { saved } = await runImport(context, job);
  assert.deepEqual(new Set(saved.map((entry) => entry.dateSource)), new Set(["chosen"]));
  assert.deepEqual(fateTexts((await importAll(await openWatched(t, place))).fates), {
    "2020-01-01.mp4": "2020-02-28 skipped alreadyImported",
    "2020-01-03.mp4": "2020-03-01 skipped alreadyImported",
    "mystery.mp4": "2021-07-04 skipped alreadyImported",
  });
});

test("a clip dated by UTC stays on its day when it is imported again in another zone", async (t) => {
  const place = await placeWith(shortClips(["PXL_20240831_003137144.mp4"]));
  const outcomes = [];
  for (const zone of ["America/New_York", "Asia/Tokyo"]) {
    process.env.TZ = zone;
    const { fates } = await importAll(await openWatched(t, place));
    outcomes.push(...Object.values(fateTexts(fates)));
  }
  assert.deepEqual(outcomes, ["2024-08-30 added", "2024-08-30 skipped alreadyImported"]);
});

test("a clip that has gone to iCloud since its album was last read is offered for download", async (t) => {
  const context = await openWatched(t, await placeWith(shortClips(["2020-01-01.mp4"])));
  assert.equal(albumConcerns(await readAll(context)).inCloud, 0);
  context.library.open = (asset) => Promise.reject(inCloud(asset));
  assert.equal(albumConcerns(await readAll(context)).inCloud, 1);
});

test("a clip that moves to another day can no longer be swapped in on its old one", () => {
  const day = (ids, choice) => ({ moments: [...ids].map((id) => ({ asset: { id } })), choice });
  assert.deepEqual(withoutClips([day("ab", 1), day("cd", 0), day("e", 0)], new Set("ac")), [
    day("b", 0),
    day("e", 0),
  ]);
});

test("a day that a great many clips share is pointed out until the user has dated them", () => {
  const clipsOn = (dayKeys) =>
    dayKeys.map((dayKey, id) => ({ asset: { id }, dayKey, dateSource: "library", problem: null }));
  const copied = (count) => Array(count).fill("2025-06-01");
  const year = daysFromTo("2024-01-01", "2024-12-31");
  const crowdAmong = (clips) => albumConcerns(clips).crowded;

  assert.equal(crowdAmong(clipsOn(copied(5))), null);
  assert.equal(crowdAmong(clipsOn([...year, ...copied(12)])), null);
  assert.equal(crowdAmong(clipsOn([...year, ...copied(40)])).count, 40);
  const clips = clipsOn(copied(12));
  assert.deepEqual(crowdAmong(clips), { dayKey: "2025-06-01", count: 12 });
  assert.equal(crowdAmong(redate(clips, idsOf(clips), shiftedBy(0), TODAY).clips), null);
});

test("an album of over 20,000 clips is refused before any is opened", async (t) => {
  let listed = 0;
  const context = await openWatched(t, await placeWith({}), ({ library }) => {
    const endless = () => Array.from({ length: 500 }, () => ({ id: listed++, kind: "video" }));
    library.page = async () => ({ assets: endless(), next: {} });
  });
  await assert.rejects(readAll(context), { code: "albumTooLarge", message: /20,000/ });
  assert.deepEqual(context.opened, []);
});

test("real phone files land on their local day in any zone", needsRealMedia, async (t) => {
  const rows = realMedia().filter((row) => row.expectedLocalDay && row.kind !== "livePhotoStill");
  for (const zone of ["Etc/GMT+12", "America/Los_Angeles", "UTC", "Asia/Kolkata", "Etc/GMT-14"]) {
    process.env.TZ = zone;
    const place = { dataDir: scratchFolder(), libraryDir: process.env.DIARY_MEDIA };
    const days = groupByDay(await readAll(await openWatched(t, place)));
    for (const { file, expectedLocalDay } of rows) {
      const day = days.find(({ clips }) => clips.some((clip) => clip.asset.name === file));
      assert.equal(day?.dayKey, expectedLocalDay, `${file} in ${zone}`);
    }
  }
});
