import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { daysFromTo, shiftDay } from "../../diary/days.js";
import { declinedOn } from "../../diary/declined.js";
import { promptIdOf } from "../../diary/prompts.js";
import { writeReminderSettings } from "../../diary/reminderSettings.js";
import { commitMoments, saveMoment } from "../../diary/saving/commit.js";
import { deleteEntry, editEntry, sourceOf } from "../../diary/saving/edit.js";
import { mendThumbnail } from "../../diary/saving/thumbnails.js";
import { listUndos, purgeExpiredUndos, undoCommit } from "../../diary/saving/undo.js";
import { inspect, newPlace, openFaulty, pick, TODAY } from "../support/faultyDiary.js";
import { ffprobe, makeVideo } from "../support/videos.js";

const DAYS = daysFromTo("2025-05-30", "2025-06-08");

async function start(options) {
  const place = { ...(await newPlace()), ...options };
  const context = await openFaulty(place);
  const { journalId } = context;
  return {
    place,
    context,
    state: () => inspect(context, place),
    save: async (...args) =>
      saveMoment(context, { journalId, moment: await pick(context, ...args) }),
    picks: (days, fields) => Promise.all(days.map((day) => pick(context, "b.mp4", day, fields))),
    commit: (moments, more) =>
      commitMoments(context, { journalId, origin: "import", moments, ...more }),
    changeSource(name, content) {
      fs.rmSync(path.join(place.libraryDir, name), { force: true });
      if (content) fs.writeFileSync(path.join(place.libraryDir, name), content);
      context.library.refresh();
    },
    lengthOf: async (entry) =>
      Number((await ffprobe(path.join(place.dataDir, entry.localClipPath))).format.duration),
    viewOf: async (entry) => JSON.parse(await context.files.readText(entry.thumbnailPath)),
  };
}

test("a manual save keeps the window, and carries the day's prompt while prompts are on", async () => {
  const { context, save, lengthOf, commit, picks } = await start();
  const plain = await save("a.mp4", TODAY, { startMs: 500, durationMs: 1500 });
  assert.deepEqual([plain.origin, plain.promptId, plain.clipStartMs], ["manual", null, 500]);
  assert.equal(await lengthOf(plain), 1.5);

  await writeReminderSettings(context, { withPrompt: true });
  assert.equal((await save("a.mp4", DAYS[0])).promptId, promptIdOf(DAYS[0]));
  assert.equal((await commit(await picks([DAYS[1]]))).saved[0].promptId, null);
});

test("a filled day, a future day and a bad cut are refused, and change nothing", async () => {
  const { save, state } = await start();
  await save("a.mp4", TODAY);
  const before = await state();
  await assert.rejects(save("b.mp4", TODAY), { code: "dayFilled" });
  await assert.rejects(save("b.mp4", shiftDay(TODAY, 1)), { code: "futureDay" });
  await assert.rejects(save("b.mp4", "2025-02-30"), /dayKey/);
  const cuts = {
    durationMs: 2001,
    startMs: -1,
    rotation: 45,
    cropRect: { x: 0.5, y: 0, w: 0.6, h: 1 },
  };
  for (const [field, value] of Object.entries(cuts)) {
    await assert.rejects(save("b.mp4", DAYS[0], { [field]: value }), new RegExp(field));
  }
  assert.deepEqual(await state(), before);
});

test("a saved day can be edited and replaced after flying west has made it tomorrow", async () => {
  const east = await start();
  const entry = await east.save("a.mp4", TODAY);
  const west = await start({ ...east.place, today: shiftDay(TODAY, -1) });
  assert.equal((await editEntry(west.context, entry, { rotation: 90 })).dayKey, TODAY);
  assert.equal((await west.save("b.mp4", TODAY, { replace: true })).sourceName, "b.mp4");
});

test("a Replace whose new clip fails to save leaves the old entry untouched", async () => {
  const { context, save, state, changeSource } = await start();
  await save("a.mp4", TODAY);
  const before = await state();
  const moment = await pick(context, "b.mp4", TODAY, { replace: true });
  changeSource("b.mp4", "not a video");
  await assert.rejects(saveMoment(context, { journalId: context.journalId, moment }), {
    expected: true,
  });
  assert.deepEqual(await state(), before);
});

test("a failed thumbnail fails no save, and is made later from the kept clip", async () => {
  const { context, save, state, viewOf, changeSource } = await start();
  const { thumbnail } = context.video;
  context.video.thumbnail = () => Promise.reject(new Error("no decoder"));
  const entry = await save("a.mp4", TODAY, { startMs: 1000, rotation: 180 });
  assert.equal(await mendThumbnail(context, entry), false);
  assert.equal((await state())[TODAY].thumbnailPath, null);

  context.video.thumbnail = thumbnail;
  changeSource("a.mp4", null);
  assert.equal(await mendThumbnail(context, entry), true);
  const mended = (await state())[TODAY];
  assert.equal(mended.updatedAt, entry.updatedAt);
  assert.deepEqual(await viewOf(mended), { atMs: 0, rotation: 180, cropRect: entry.cropRect });
});

test("moving the window cuts again from the source, under the same id and new paths", async () => {
  const { context, save, state, lengthOf } = await start();
  const entry = await save("a.mp4", TODAY);
  await editEntry(context, entry, { startMs: 1000, durationMs: 2000 });
  const edited = (await state())[TODAY];
  assert.deepEqual([edited.id, edited.clipStartMs, await lengthOf(edited)], [entry.id, 1000, 2]);
  assert.notEqual(edited.localClipPath, entry.localClipPath);
  assert.notEqual(edited.thumbnailPath, entry.thumbnailPath);
  await assert.rejects(editEntry(context, entry, { startMs: 500 }), { code: "entryChanged" });
});

for (const [mishap, content] of [
  ["is deleted", async () => null],
  ["id names another video", async () => fs.readFileSync(await makeVideo())],
]) {
  test(`when the source ${mishap}, an entry still turns, reframes and trims from its copy`, async () => {
    const { context, save, state, changeSource, viewOf } = await start();
    const entry = await save("a.mp4", TODAY, { startMs: 500, durationMs: 2000 });
    assert.equal((await sourceOf(context, entry)).name, "a.mp4");
    const { clip } = (await state())[TODAY];
    changeSource("a.mp4", await content());
    assert.equal(await sourceOf(context, entry), null);

    const framing = { rotation: 90, cropRect: { x: 0.25, y: 0, w: 0.5, h: 1 } };
    const edited = await editEntry(context, entry, { startMs: 1500, durationMs: 1000, ...framing });
    assert.deepEqual(await viewOf(edited), { atMs: 1000, ...framing });
    await assert.rejects(editEntry(context, edited, { startMs: 1600 }), { code: "sourceGone" });
    assert.deepEqual(await state(), { [TODAY]: { ...edited, clip } });
  });
}

test("a clip under a second is kept as a second's entry, and turns without its source", async () => {
  const { context, save, changeSource } = await start();
  changeSource("short.mp4", fs.readFileSync(await makeVideo({ seconds: 0.4 })));
  const entry = await save("short.mp4", TODAY);
  assert.deepEqual([entry.durationMs, entry.clipLengthMs], [1000, 400]);
  changeSource("short.mp4", null);
  assert.equal((await editEntry(context, entry, { rotation: 270 })).rotation, 270);
});

test("deleting a day removes its files and remembers the pick", async () => {
  const { context, save, state } = await start();
  const entry = await save("a.mp4", TODAY);
  await deleteEntry(context, entry);
  assert.deepEqual(await state(), {});
  assert.deepEqual(await declinedOn(context, entry.journalId, TODAY), [
    { fingerprint: entry.fingerprint, startMs: 0, durationMs: 1000 },
  ]);
  assert.deepEqual(await declinedOn(context, entry.journalId, shiftDay(TODAY, -1)), []);
});

test("in a commit, a day filled meanwhile is skipped and a bad file costs only its day", async () => {
  const { context, save, picks, commit, changeSource } = await start();
  const moments = [await pick(context, "a.mp4", DAYS[0]), ...(await picks(DAYS.slice(1)))];
  await save("a.mp4", DAYS[1]);
  changeSource("a.mp4", null);
  const reports = [];
  const result = await commit(moments, { origin: "autofill", onProgress: (p) => reports.push(p) });
  assert.deepEqual(
    result.saved.map(({ dayKey }) => dayKey),
    DAYS.slice(2),
  );
  assert.deepEqual(result.skipped, [moments[1]]);
  assert.deepEqual(
    result.failed.map(({ moment, error }) => [moment.dayKey, error.code]),
    [[DAYS[0], "missingSource"]],
  );
  assert.deepEqual(reports.at(-1), { done: 10, total: 10 });
});

test("low storage refuses a commit before it writes, but not one day saved by hand", async () => {
  const { context, save, picks, commit } = await start();
  const moments = await picks(DAYS);
  context.files.freeBytes = async () => 499e6;
  const { writes } = context.faults;
  await assert.rejects(commit(moments), { code: "lowStorage" });
  assert.equal(context.faults.writes, writes);
  assert.ok(await save("a.mp4", TODAY));
});

test("a cancelled commit goes on under one Undo, which restores and spares", async () => {
  const { place, context, save, state, picks, commit } = await start();
  for (const day of DAYS.slice(0, 2)) await save("a.mp4", day);
  const before = await state();
  const moments = await picks(DAYS, { replace: true });
  const stop = new AbortController();
  const { keep } = context.video;
  context.video.keep = (...args) => keep(...args).finally(() => stop.abort());
  const first = await commit(moments, { signal: stop.signal });
  assert.ok(first.cancelled && first.saved.length < DAYS.length);
  assert.deepEqual(first.replaced, DAYS.slice(0, 2));
  await commit(moments.slice(first.saved.length), { undoId: first.undoId });
  await editEntry(context, first.saved[1], { rotation: 90 });
  await deleteEntry(context, first.saved[2]);
  const edited = (await state())[DAYS[1]];

  const restarted = await start(place);
  const [undo] = await listUndos(restarted.context);
  assert.deepEqual([undo.id, undo.origin, undo.count], [first.undoId, "import", 8]);
  assert.deepEqual(await undoCommit(restarted.context, undo.id), {
    removed: 7,
    restored: 1,
    spared: 1,
  });
  assert.deepEqual(await restarted.state(), { ...before, [DAYS[1]]: edited });
  assert.deepEqual(await listUndos(restarted.context), []);
});

test("Undo and the clips that it holds last seven days", async () => {
  const { place, save, picks, commit } = await start();
  await save("a.mp4", TODAY);
  const { undoId } = await commit(await picks([TODAY], { replace: true }));
  for (const [days, kept] of [
    [6, 1],
    [8, 0],
  ]) {
    const { context, state } = await start({ ...place, today: shiftDay(TODAY, days) });
    await purgeExpiredUndos(context);
    assert.equal((await context.files.list(`${context.book.folder}/undo`)).length, kept);
    assert.equal((await state())[TODAY].sourceName, "b.mp4");
    if (!kept) await assert.rejects(undoCommit(context, undoId), { code: "undoGone" });
  }
});
