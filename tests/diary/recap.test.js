// A recap's plan, limits and states.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { planRecap, presetRange, requireRenderable } from "../../diary/recap/plan.js";
import { deleteRecap, failInterrupted, listRecaps, storeRecap } from "../../diary/recap/shelf.js";
import { openSegmentCache } from "../../services/video/film/segmentCache.js";
import { decodeErrors, frameOf, hasWatermark } from "../support/films.js";
import { openFilmDiary } from "../support/recaps.js";
import { ffprobe, makeVideo } from "../support/videos.js";

const diary = await openFilmDiary({ today: "2025-06-10" });
const { context } = diary;
const { billing, book, files, journalId } = context;
after(diary.close);

const tags = { location: "+48.8577+002.2950/" };
const clip = await makeVideo({ picture: "color=c=0x4080c0", seconds: 1, sound: null, tags });
const DAYS = ["2024-12-31", "2025-01-01", "2025-01-02", "2025-01-03"];
for (const dayKey of DAYS) await diary.add(dayKey, clip);

const renderAll = (choices) => diary.render(DAYS[0], DAYS.at(-1), choices);
const newest = async () => (await listRecaps(context))[0];
const assertNoLeftovers = async () => assert.deepEqual(await files.list("cache/tmp"), []);

function countDaysRendered(t) {
  const { mock } = t.mock.method(diary.page, "call");
  return () => mock.calls.filter((call) => call.arguments[0] === "renderClip").length;
}

test("the presets are this year so far, all of last year, and everything", () => {
  const range = (preset) => Object.values(presetRange(context, journalId, preset));
  assert.deepEqual(range("thisYear"), ["2025-01-01", "2025-06-10"]);
  assert.deepEqual(range("lastYear"), ["2024-01-01", "2024-12-31"]);
  assert.deepEqual(range("allTime"), ["2024-12-31", "2025-06-10"]);
});

test("an empty, backward or overlong range and low storage are refused at once", async (t) => {
  await assert.rejects(diary.render("2023-01-01", "2023-12-31"), { code: "emptyRange" });
  await assert.rejects(diary.render("2025-01-02", "2025-01-01"), { code: "badRange" });
  requireRenderable({ clipCount: 7500 });
  assert.throws(() => requireRenderable({ clipCount: 7501 }), { code: "recapTooLong" });
  t.mock.method(files, "freeBytes", async () => 499e6);
  await assert.rejects(renderAll(), { code: "lowStorage" });
  assert.deepEqual(await listRecaps(context), []);
});

test("going to the background fails a render, and Retry reuses the finished days", async (t) => {
  let stateSeen;
  async function onProgress({ progress }) {
    if (progress === 0) return;
    stateSeen ??= newest();
    await failInterrupted(context);
  }
  await assert.rejects(renderAll({ onProgress }), { code: "interrupted" });
  const failed = await newest();
  assert.equal((await stateSeen).state, "rendering");
  assert.deepEqual([failed.state, failed.outputPath], ["failed", null]);
  await assertNoLeftovers();

  const daysRendered = countDaysRendered(t);
  const shares = [];
  const retry = { ...failed, retryOf: failed.id, onProgress: (at) => shares.push(at.progress) };
  const { file, ...recap } = await renderAll(retry);
  assert.ok(daysRendered() < DAYS.length);
  assert.deepEqual(await listRecaps(context), [recap]);
  assert.deepEqual([recap.id, recap.state, recap.lengthMs], [failed.id, "done", 6000]);
  assert.ok(shares.every((share, at) => at === 0 || share >= shares[at - 1]));
  assert.ok(shares.at(-1) > 0.999);

  const { video, format } = await ffprobe(file);
  assert.equal(video.nb_frames, "180");
  assert.equal(format.tags.comment, "daily-video-diary recap");
  assert.doesNotMatch(JSON.stringify(format.tags), /location|48\.8/);
  assert.deepEqual(diary.reports, []);
});

test("after one day changes, only that day is rendered", async (t) => {
  await diary.add(DAYS[1], clip, { rotation: 180 });
  const daysRendered = countDaysRendered(t);
  await renderAll();
  assert.equal(daysRendered(), 1);
});

test("Cancel and a full disk leave no partial file", async (t) => {
  const controller = new AbortController();
  const onProgress = ({ progress }) => progress > 0 && controller.abort();
  await assert.rejects(renderAll({ signal: controller.signal, onProgress }), { code: "cancelled" });
  assert.equal((await newest()).state, "cancelled");

  const { create } = files;
  const write = () =>
    Promise.reject(Object.assign(new Error(), { code: "diskFull", expected: true }));
  t.mock.method(files, "create", async (path) => ({ ...(await create(path)), write }));
  await assert.rejects(renderAll(), { code: "diskFull" });
  await assert.rejects(diary.render(DAYS[0], DAYS[0], { showDate: true }), { code: "diskFull" });
  await assertNoLeftovers();
});

test("a render that the app was killed in is failed at the next start, and can be deleted", async () => {
  const { file, ...recap } = await renderAll();
  await storeRecap(context, { ...recap, state: "rendering", outputPath: null });
  await failInterrupted(context);
  assert.equal((await newest()).error.code, "interrupted");
  assert.equal(await files.size(recap.outputPath), null);

  const done = await renderAll({ retryOf: recap.id });
  await deleteRecap(context, done.id);
  assert.equal(await files.size(done.outputPath), null);
  assert.ok((await listRecaps(context)).every(({ id }) => id !== recap.id));
});

test("a clip that cannot be rendered is named and reported, and can be left out", async () => {
  const { dayKey, localClipPath } = await diary.add("2025-01-04", clip);
  await files.writeBytes(localClipPath, new Uint8Array(900));
  await assert.rejects(diary.render(DAYS[0], dayKey), { code: "dayFailed", details: { dayKey } });
  const recapId = (await newest()).id;
  assert.deepEqual(diary.reports.at(-1), { code: "dayFailed", journalId, recapId });
  const without = await diary.render(DAYS[0], dayKey, { skipDays: [dayKey], retryOf: recapId });
  assert.equal(without.clipCount, DAYS.length);
});

test("only a tier that is paid now gives 4K and no watermark", async () => {
  const wanted = {
    journalId,
    from: DAYS[0],
    to: DAYS[0],
    orientation: "portrait",
    resolution: 2160,
  };
  await billing.setTier("paid");
  const { resolution, watermark } = await planRecap(context, wanted);
  assert.deepEqual([resolution, watermark], [2160, false]);

  await billing.setTier("lapsed");
  const { file } = await diary.render(DAYS[0], DAYS[0], { ...wanted, watermark: false });
  const frame = await frameOf(file, 0.5);
  assert.deepEqual([frame.width, frame.height, hasWatermark(frame)], [1080, 1920, true]);
});

test("cached segments that are damaged or from another encoder are rendered again", async () => {
  const folder = `${book.cacheFolder}/segments`;
  const foreign = await files.readBytes(await makeVideo({ seconds: 1 }));
  await files.remove(folder);
  await diary.render(DAYS[0]);
  for (const bytes of [foreign, foreign.subarray(0, 500)]) {
    await files.writeBytes(`${folder}/${(await files.list(folder))[0].name}`, bytes);
    const { file } = await diary.render(DAYS[0]);
    assert.equal(await decodeErrors(file), "");
  }
});

test("the cache keeps to its cap, sparing an unfinished film's own segments", async () => {
  const cache = openSegmentCache(files, "cache/capped", { mostBytes: 250 });
  const paths = [1, 2, 3].map(cache.pathOf);
  for (const path of [...paths, "cache/capped/other.mp4"]) {
    await files.writeBytes(path, new Uint8Array(100));
  }
  await cache.trim({ spareInUse: true });
  assert.deepEqual(await Promise.all(paths.map((path) => files.size(path))), [100, 100, 100]);
  assert.equal(await files.size("cache/capped/other.mp4"), null);
  await cache.trim({ spareInUse: false });
  assert.equal((await files.list("cache/capped")).length, 2);
});
