import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import fc from "fast-check";
import { groupFates, isImported } from "../../diary/importing/plan.js";
import { runImport, undoImport, unfinishedImports } from "../../diary/importing/run.js";
import { saveMoment } from "../../diary/saving/commit.js";
import { editEntry } from "../../diary/saving/edit.js";
import {
  fateTexts,
  importAll,
  jobFor,
  openWatched,
  placeWith,
  SHORT_CLIP,
} from "../support/albums.js";
import { inspect, pick } from "../support/faultyDiary.js";
import { makePhoto } from "../support/photos.js";
import { scratchFolder } from "../support/videos.js";

const ALBUM = { albumId: "Album/" };
const DAYS = ["2025-06-01", "2025-06-02", "2025-06-03", "2025-06-04", "2025-06-05", "2025-06-06"];

/** A diary whose `filled` days hold a clip from outside the album. */
async function diaryBeside(t, album, filled, adapt) {
  const inAlbum = Object.entries(album).map(([name, content]) => [`Album/${name}`, content]);
  const old = { ...SHORT_CLIP, picture: "smptebars" };
  const place = await placeWith({ "old.mp4": old, ...Object.fromEntries(inAlbum) });
  const context = await openWatched(t, place, adapt);
  for (const dayKey of filled) await saveByHand(context, dayKey);
  return { place, context, before: await inspect(context, place) };
}

async function saveByHand(context, dayKey) {
  const moment = await pick(context, "old.mp4", dayKey, { replace: true });
  return saveMoment(context, { journalId: context.journalId, moment });
}

const oneADay = (days) => Object.fromEntries(days.map((dayKey) => [`${dayKey}.mp4`, SHORT_CLIP]));

const stoppedImports = (context) => unfinishedImports(context, context.journalId);

/** Cancels as the first clip is copied, so that only the days already under way are saved. */
function runUntilFirstClip(context, job) {
  const controller = new AbortController();
  function keep(...request) {
    controller.abort();
    return context.video.keep(...request);
  }
  return runImport({ ...context, video: { ...context.video, keep } }, job, controller);
}

test("the counts add up, a second import changes nothing, and Undo restores all", async (t) => {
  const photo = await makePhoto();
  const kinds = [
    (day, n) => [`${day}_${n}.mp4`, SHORT_CLIP],
    (day, n) => [
      `Sub/VID_${day.replaceAll("-", "")}_1200${n}.MOV`,
      { ...SHORT_CLIP, seconds: 0.5 },
    ],
    (day, n) => [`${day} (${n}).mp4`, Buffer.alloc(0)],
    (day, n) => [`OSD-Movie-${n}-${day}.mp4`, SHORT_CLIP],
    (day, n) => [`IMG ${day} ${n}.jpg`, photo],
    (_day, n) => [`undated ${n}.mp4`, SHORT_CLIP],
  ];
  const items = fc.array(
    fc.tuple(fc.constantFrom(0, 0, 0, 1, 1, 2, 3, 4, 5), fc.constantFrom(...DAYS)),
  );
  // Which of a day's clips wins is not at issue, so this phone decodes none and no browser starts.
  const withoutDecoder = ({ video }) =>
    (video.stills = async (_media, times) => times.map(() => null));

  const holds = async (recipes, filled, replace) => {
    const album = Object.fromEntries(recipes.map(([kind, day], n) => kinds[kind](day, 10 + n)));
    const { place, context, before } = await diaryBeside(t, album, filled, withoutDecoder);
    const { job, fates } = await importAll(context, { ...ALBUM, replace });
    const after = await inspect(context, place);

    const counted = groupFates(fates).flatMap((group) => group.fates.map(({ id }) => id.slice(6)));
    assert.deepEqual(counted.sort(), Object.keys(album).sort());
    const changed = DAYS.filter((day) => after[day]?.id !== before[day]?.id);
    assert.deepEqual(
      fateTexts(fates.filter(isImported)),
      Object.fromEntries(
        changed.map((day) => [
          after[day].sourceAssetId,
          `${day} ${before[day] ? "replaced" : "added"}`,
        ]),
      ),
    );
    const hasClip = (day) => recipes.some(([kind, onDay]) => kind <= 1 && onDay === day);
    assert.deepEqual(
      changed,
      DAYS.filter((day) => hasClip(day) && (replace || !before[day])),
    );

    await importAll(context, { ...ALBUM, replace });
    assert.deepEqual(await inspect(context, place), after);

    if (changed.length > 0) await undoImport(context, job);
    assert.deepEqual(await inspect(context, place), before);
  };
  await fc.assert(fc.asyncProperty(items, fc.subarray(DAYS), fc.boolean(), holds), {
    seed: 5,
    numRuns: 25,
  });
});

for (const fault of ["kill", "full"]) {
  test(`a ${fault} at any write loses no entry, and the import resumes and can be undone`, async (t) => {
    const days = DAYS.slice(0, 2);
    const start = await diaryBeside(t, oneADay(days), [days[0]]);
    const job = await jobFor(start.context, { ...ALBUM, replace: true });
    await start.context.close();

    for (let writes = 0, wasStruck = true; wasStruck; writes++) {
      const place = { ...start.place, dataDir: scratchFolder() };
      fs.cpSync(start.place.dataDir, place.dataDir, { recursive: true });
      const struck = await openWatched(t, place);
      struck.faults.arm(fault, writes);
      await runImport(struck, job).catch(() => {});
      await struck.close().catch(() => {});
      wasStruck = struck.faults.struck !== null;

      const context = await openWatched(t, place);
      assert.ok((await inspect(context, place))[days[0]], `after ${writes} writes`);
      const [unfinished] = await stoppedImports(context);
      const entries = await context.book.entries(job.journalId);
      const doneCount = entries.filter((entry) => entry.origin === "import").length;
      if (writes > 0) assert.equal(doneCount + (unfinished?.daysLeft ?? 0), 2);

      const { fates } = await runImport(context, unfinished?.job ?? job);
      assert.deepEqual(Object.values(fateTexts(fates)), [
        `${days[0]} replaced`,
        `${days[1]} added`,
      ]);
      await undoImport(context, job);
      assert.deepEqual(await inspect(context, place), start.before, `after ${writes} writes`);
      assert.deepEqual(await stoppedImports(context), []);
    }
  });
}

test("a resumed import, and its Undo, spare the days that were changed meanwhile", async (t) => {
  const { place, context } = await diaryBeside(t, oneADay(DAYS), [DAYS[5]]);
  const job = await jobFor(context, { ...ALBUM, replace: true });
  const stopped = await runUntilFirstClip(context, job);
  assert.ok(stopped.unfinished);
  assert.equal(fateTexts(stopped.fates)[`Album/${DAYS[5]}.mp4`], `${DAYS[5]} skipped stopped`);

  const byHand = await saveByHand(context, DAYS[5]);
  const edited = await editEntry(context, stopped.saved[0], { ...stopped.saved[0], rotation: 90 });
  const { fates, unfinished } = await runImport(context, (await stoppedImports(context))[0].job);
  assert.ok(!unfinished);
  assert.deepEqual(
    fates.map((fate) => fate.reason),
    [...Array(5).fill("added"), "dayFilled"],
  );

  await undoImport(context, job);
  const left = Object.values(await inspect(context, place));
  assert.deepEqual(
    left.map(({ id }) => id),
    [edited.id, byHand.id],
  );
});

test("a stopped import outlasts another album's, and goes once its own album is in", async (t) => {
  const { context } = await diaryBeside(
    t,
    { ...oneADay(DAYS), "Other/2024-01-01.mp4": SHORT_CLIP },
    [],
  );
  const job = await jobFor(context, ALBUM);
  await runImport(context, job, { signal: AbortSignal.abort() });

  await importAll(context, { albumId: "Album/Other/" });
  const [stopped, ...others] = await stoppedImports(context);
  assert.deepEqual([stopped.job.undoId, stopped.daysLeft, others], [job.undoId, 6, []]);

  await importAll(context, ALBUM);
  assert.deepEqual(await stoppedImports(context), []);
  await context.book.remove(context.journalId, DAYS[0]);
  assert.deepEqual(await stoppedImports(context), []);
});
