import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { commitMoments } from "../../diary/saving/commit.js";
import { deleteEntry, editEntry } from "../../diary/saving/edit.js";
import { undoCommit } from "../../diary/saving/undo.js";
import { tierNow } from "../../diary/tier.js";
import { setPaidUntil } from "../../functions/tier.js";
import { pick } from "../support/faultyDiary.js";
import { backedUpPhone, BACKOFF_MS, DAYS } from "./support/backup.js";
import { eventually } from "./support/phone.js";
import { recordsOf, tracesOf } from "./support/server.js";

const refuse = () => Promise.reject(new Error("The store is down."));

test("a free diary goes nowhere, and upgrading sends the earlier days with no file name", async (t) => {
  const phone = await backedUpPhone(t, { isFree: true });
  const cropRect = { x: 0, y: 0, w: 1.0000000000000002, h: 1 };
  const entries = [
    await phone.save("a.mp4", DAYS[0]),
    await phone.save("a.mp4", DAYS[1], { cropRect }),
  ];
  await deleteEntry(phone, await phone.save("a.mp4", DAYS[2]));
  await phone.book.updateJournal(phone.journalId, { name: "👨‍👩‍👧‍👦".repeat(40) });
  assert.deepEqual(await tracesOf(phone.userId), ["account"]);
  assert.equal(await phone.stateOf(entries[0]), "none");

  await phone.upgrade();
  await phone.holds(entries);
  assert.equal(await phone.stateOf(entries[0]), "uploaded");
  const sent = JSON.stringify(await recordsOf(phone.userId, "entries"));
  assert.ok(!sent.includes("a.mp4") && !sent.includes(entries[0].fingerprint));
});

test("the backup is not called up to date while earlier days are still being queued", async (t) => {
  const phone = await backedUpPhone(t, { isFree: true });
  const entries = [];
  for (const dayKey of DAYS.slice(0, 3)) entries.push(await phone.save("a.mp4", dayKey));
  let goOn;
  const slowDisk = new Promise((resolve) => (goOn = resolve));
  const { entry } = phone.book;
  t.mock.method(phone.book, "entry", async (journalId, dayKey) => {
    if (dayKey === DAYS[1]) await slowDisk;
    return entry(journalId, dayKey);
  });

  await phone.upgrade();
  await phone.reaches(entries[0], "pending");
  const { waiting } = phone.status;
  goOn();
  assert.equal(waiting, 3);
  await phone.holds(entries);
});

test("a day saved offline is pending through a restart, and time offline uses no retry", async (t) => {
  const phone = await backedUpPhone(t);
  phone.network.setOnline(false);
  const entry = await phone.save("a.mp4", DAYS[0]);
  await phone.restart();
  assert.equal(await phone.stateOf(entry), "pending");

  const put = t.mock.method(phone.backupStore, "put", () => {
    phone.network.setOnline(false);
    return refuse();
  });
  for (let outages = 1; outages <= 5; outages += 1) {
    phone.network.setOnline(true);
    await eventually(() => assert.equal(put.mock.callCount(), outages));
  }
  assert.deepEqual(phone.status, { waiting: 1, failed: 0, isOnline: false });
  put.mock.restore();
  phone.network.setOnline(true);
  await phone.reaches(entry, "uploaded");
});

test("a put that fails or hangs is retried three times with backoff, then waits for Retry", async (t) => {
  const phone = await backedUpPhone(t, { patienceMs: 500 });
  const times = [];
  const put = t.mock.method(phone.backupStore, "put", () =>
    times.push(performance.now()) === 4 ? new Promise(() => {}) : refuse(),
  );
  const entry = await phone.save("a.mp4", DAYS[0]);
  await phone.reaches(entry, "failed");
  BACKOFF_MS.forEach((wait, index) => assert.ok(times[index + 1] - times[index] >= wait - 1));

  await phone.restart();
  await sleep(200);
  assert.equal(times.length, 4);
  assert.deepEqual(phone.status, { waiting: 0, failed: 1, isOnline: true });
  put.mock.restore();
  await phone.backup.retry();
  await phone.reaches(entry, "uploaded");
  assert.equal(phone.status.failed, 0);
});

test("a Replace or an edit during an upload ends with the new clip stored", async (t) => {
  const phone = await backedUpPhone(t);
  const { backupStore, book, files, journalId } = phone;
  const today = () => book.entry(journalId, DAYS[0]);
  const changes = [
    () => phone.save("b.mp4", DAYS[0], { replace: true }),
    async () => editEntry(phone, await today(), { startMs: 1500 }),
  ];
  const { put } = backupStore;
  t.mock.method(backupStore, "put", async (...given) => {
    const remotePath = await put(...given);
    await changes.shift()?.();
    return remotePath;
  });
  await phone.reaches(await phone.save("a.mp4", DAYS[0]), "uploaded");

  const last = await today();
  await phone.holds([last]);
  assert.deepEqual([last.sourceName, last.startMs], ["b.mp4", 1500]);
  assert.equal((await recordsOf(phone.userId, "entries"))[last.id].startMs, 1500);
  assert.deepEqual(
    await files.readBytes(last.remotePath),
    await files.readBytes(last.localClipPath),
  );
});

test("Undo takes an import out of the backup, and puts back what it replaced", async (t) => {
  const phone = await backedUpPhone(t);
  const first = await phone.save("a.mp4", DAYS[0]);
  await phone.holds([first]);
  const moments = [
    await pick(phone, "b.mp4", DAYS[0], { replace: true }),
    await pick(phone, "b.mp4", DAYS[1]),
  ];
  const { saved, undoId } = await commitMoments(phone, {
    journalId: phone.journalId,
    origin: "import",
    moments,
  });
  await phone.holds(saved);
  phone.network.setOnline(false);
  await undoCommit(phone, undoId);
  await phone.restart(() => phone.network.setOnline(true));
  await phone.holds([first]);
});

test("after a lapse uploads stop and copies stay, but deletions go through, from offline too", async (t) => {
  const phone = await backedUpPhone(t);
  const { id: journalId } = await phone.book.createJournal({ name: "Trips" });
  const kept = await phone.save("a.mp4", DAYS[0], { journalId });
  const deleted = await phone.save("a.mp4", DAYS[1]);
  await phone.holds([kept, deleted]);
  await phone.lapse();

  phone.network.setOnline(false);
  const unsent = await phone.save("a.mp4", DAYS[2]);
  await deleteEntry(phone, deleted);
  await phone.book.deleteJournal(journalId);
  await phone.restart(() => phone.network.setOnline(true));
  await phone.holds([kept]);
  assert.equal(await phone.stateOf(unsent), "none");

  const deletedAt = async () => (await recordsOf(phone.userId, "journals"))[journalId].deletedAt;
  await eventually(async () => assert.ok(await deletedAt()));
  await phone.book.restoreJournal(journalId);
  await eventually(async () => assert.equal(await deletedAt(), null));

  const journal = await phone.book.deleteJournal(journalId);
  await phone.book.putJournal({ ...journal, deletedAt: "2020-01-01T00:00:00.000Z" });
  await phone.book.purgeExpired();
  await phone.holds([]);
});

test("a tier that the server has ended stops an upload without failing it", async (t) => {
  const phone = await backedUpPhone(t);
  await setPaidUntil(phone.userId, new Date());
  const entry = await phone.save("a.mp4", DAYS[0]);
  await eventually(async () => assert.equal(await tierNow(phone), "lapsed"));
  await phone.holds([]);
  assert.equal(phone.status.failed, 0);
  await phone.upgrade();
  await phone.holds([entry]);
});
