// What is ticked, and why a day stays empty. Each day's clip leaves no choice, so none is scored.
import assert from "node:assert/strict";
import { test } from "node:test";
import { rememberDeclined } from "../../diary/declined.js";
import { emptyDaysOf } from "../../diary/filling/emptyDays.js";
import { deleteEntry } from "../../diary/saving/edit.js";
import { inCloud } from "../../services/library/problems.js";
import { fillDays } from "../../tools/driver/fill.js";
import { failure } from "../../utils/errors.js";
import { openWatched, placeWith } from "../support/albums.js";
import { inspect, openFaulty } from "../support/faultyDiary.js";
import { makeLivePhoto, makeMotionPhoto, makePhoto } from "../support/photos.js";
import { inJune, nameOn, proposalsFor } from "../support/proposals.js";
import { scratchFolder } from "../support/videos.js";

const SECOND = { seconds: 1, size: "64x36", sound: null };
const live = await makeLivePhoto({ size: "64x36" });
const livePhotoOn = (day, movie = live.movie) => ({
  [nameOn(day, "live.jpg")]: live.still,
  [nameOn(day, "live.mov")]: movie,
});
const secondsOn = (...days) => Object.fromEntries(days.map((day) => [nameOn(day), SECOND]));

/** For each day: the ticked moment's source type or the empty reason, and the moments on offer. */
const outcomes = async (...request) =>
  (await proposalsFor(...request)).map(
    ({ ticked, moments, emptyReason }) =>
      `${ticked ? moments[0].sourceType : emptyReason} ${moments.length}`,
  );

const fillJune = (context) =>
  fillDays(context, { mode: "autofill", days: emptyDaysOf(context, context.journalId, "2025-06") });

test("videos come first, then Live Photos; recordings and our films are only on offer", async (t) => {
  const place = await placeWith({
    ...secondsOn(1),
    ...livePhotoOn(1),
    ...livePhotoOn(2),
    "screen-20250602-073000.mp4": SECOND,
    "screen-20250603-073000.mp4": SECOND,
    "OSD-Movie-1-2025-06-04.mp4": SECOND,
    [nameOn(5, "still.jpg")]: await makePhoto(),
    [nameOn(6, "motion.jpg")]: await makeMotionPhoto({ size: "64x36" }),
  });
  const context = await openWatched(t, place);
  assert.deepEqual(await outcomes(context, [1, 2, 3, 4, 5, 6, 7]), [
    ...["video 1", "livePhoto 2", "screenRecording 1", "ownExport 1"],
    ...["photosOnly 0", "livePhoto 1", "nothingFilmed 0"],
  ]);
  assert.deepEqual(await outcomes(context, [3, 4], { mode: "import" }), ["video 1", "ownExport 1"]);
  context.library.permission = async () => "limited";
  assert.deepEqual(await outcomes(context, [1, 7]), ["video 1", "limitedAccess 0"]);
});

test("ten empty days, offline: four proposed, three in iCloud, three with nothing filmed", async (t) => {
  const context = await openWatched(t, await placeWith(secondsOn(1, 2, 3, 4, 5, 6, 7)));
  const { open } = context.library;
  context.library.open = async (asset, options) => {
    if (asset.name >= nameOn(5) && !options.download) throw inCloud(asset);
    return open(asset, options);
  };
  assert.deepEqual(await outcomes(context, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]), [
    ...Array(4).fill("video 1"),
    ...Array(3).fill("inCloud 0"),
    ...Array(3).fill("nothingFilmed 0"),
  ]);
  assert.deepEqual(await outcomes(context, [5], { download: true }), ["video 1"]);
});

test("a bad file is reported by name, and its day falls back to what is good", async (t) => {
  const empty = Buffer.alloc(0);
  const place = await placeWith({
    [nameOn(1)]: empty,
    ...livePhotoOn(1),
    ...livePhotoOn(2, empty),
  });
  const context = await openWatched(t, place);
  assert.deepEqual(await outcomes(context, [1, 2]), ["livePhoto 1", "unreadable 0"]);
  const [{ problems }] = await proposalsFor(context, [1]);
  assert.deepEqual([problems[0].asset.name, problems[0].problem], [nameOn(1), "emptyFile"]);
});

test("a lost page ends the scan with its error, and blames no file", async (t) => {
  const context = await openWatched(t, await placeWith({ [nameOn(1)]: { size: "64x36" } }));
  context.video.warmScoring = async () => false;
  context.video.measureStills = () => Promise.reject(failure("pageLost", "The page stopped."));
  await assert.rejects(proposalsFor(context, [1, 2]), { code: "pageLost" });
});

test("a pick that was deselected or deleted comes back on offer, but not ticked", async (t) => {
  const context = await openWatched(t, await placeWith(secondsOn(1, 2, 3)));
  const [{ moments }] = await proposalsFor(context, [1]);
  await rememberDeclined(context, context.journalId, moments);
  const { entries } = await fillJune(context);
  await deleteEntry(context, entries[0]);
  assert.deepEqual([...context.book.filledDays(context.journalId)], [inJune(3)]);
  assert.deepEqual(await outcomes(context, [1, 2]), ["declined 1", "declined 1"]);
  assert.deepEqual(await outcomes(context, [1], { mode: "import" }), ["video 1"]);
});

test("killed at any write of an autofill, a second run completes the month", async () => {
  const { libraryDir } = await placeWith({ ...secondsOn(1), ...livePhotoOn(2) });
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const place = { libraryDir, dataDir: scratchFolder() };
    const doomed = await openFaulty(place);
    doomed.faults.arm("kill", writes);
    await fillJune(doomed).catch(() => {});
    wasKilled = Boolean(doomed.faults.struck);
    await doomed.close().catch(() => {});

    const restarted = await openFaulty(place);
    await fillJune(restarted);
    assert.deepEqual(Object.keys(await inspect(restarted, place)), [inJune(1), inJune(2)]);
    await restarted.close();
  }
});
