import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { deleteEntry, editEntry } from "../../diary/saving/edit.js";
import { failure } from "../../utils/errors.js";
import { inspect } from "../support/faultyDiary.js";
import { ffprobe } from "../support/videos.js";
import { backedUpPhone, DAYS } from "./support/backup.js";
import { eventually } from "./support/phone.js";
import { recordsOf, seed } from "./support/server.js";

/** Takes days and journals off the phone without the backup hearing of it, as a loss would. */
const lose = ({ book, restart }, entries, journals = []) =>
  restart(async () => {
    for (const { journalId, dayKey } of entries) await book.remove(journalId, dayKey);
    for (const journal of journals) await book.putJournal({ ...journal, deletedAt: "2020-01-01" });
    await book.purgeExpired();
  });

test("Restore brings back journals and days after a lapse, but not deleted ones", async (t) => {
  const phone = await backedUpPhone(t);
  const { book, place } = phone;
  const [trips, old] = [
    await book.createJournal({ name: "Trips" }),
    await book.createJournal({ name: "Old" }),
  ];
  const cut = { startMs: 500, durationMs: 1500, rotation: 90 };
  const entries = [
    await phone.save("a.mp4", DAYS[0], { journalId: trips.id, ...cut }),
    await phone.save("b.mp4", DAYS[0], { journalId: old.id }),
    await phone.save("b.mp4", DAYS[1]),
  ];
  await phone.holds(entries);
  await book.deleteJournal(old.id);
  await deleteEntry(phone, entries.pop());
  await phone.holds(entries);
  const before = (await inspect(phone, place))[`Trips ${DAYS[0]}`];
  await phone.lapse();
  await lose(phone, [], [trips, old]);

  assert.deepEqual(await phone.backup.restore(), { restored: 1, missing: 0, kept: 0 });
  assert.deepEqual(book.journals().slice(1), [trips]);
  const unknown = { sourceAssetId: null, sourceName: null, fingerprint: null, dateSource: null };
  assert.deepEqual(await inspect(phone, place), {
    [`Trips ${DAYS[0]}`]: { ...before, ...unknown, thumbnailPath: null },
  });
  const { format } = await ffprobe(path.join(place.dataDir, before.localClipPath));
  assert.equal(Number(format.duration), 1.5);
  assert.deepEqual(await phone.backup.restore(), { restored: 0, missing: 0, kept: 1 });
});

test("Restore never overwrites a newer day, mends a lost clip and counts unusable copies", async (t) => {
  const phone = await backedUpPhone(t);
  const { book, files, journalId } = phone;
  for (const dayKey of DAYS) await phone.save("a.mp4", dayKey);
  await phone.holds(await book.entries(journalId));
  const [replaced, edited, clipLost, copyLost, copyDamaged] = await book.entries(journalId);
  await phone.lapse();
  const newer = [
    await phone.save("b.mp4", replaced.dayKey, { replace: true }),
    await editEntry(phone, edited, { rotation: 180 }),
  ];
  await phone.holds([edited, clipLost, copyLost, copyDamaged]);
  await lose(phone, [copyLost, copyDamaged]);
  await files.remove(clipLost.localClipPath);
  await files.remove(copyLost.remotePath);
  await files.writeBytes(copyDamaged.remotePath, Buffer.from("not a video at all"));

  assert.deepEqual(await phone.backup.restore(), { restored: 1, missing: 2, kept: 1 });
  assert.deepEqual((await book.entries(journalId)).slice(0, 2), newer);
  const days = await inspect(phone, phone.place);
  assert.deepEqual(Object.keys(days), DAYS.slice(0, 3));
  assert.equal(days[clipLost.dayKey].sourceName, "a.mp4");
});

test("Restore skips a day whose deletion has not reached the server, and reads every page", async (t) => {
  const phone = await backedUpPhone(t);
  const entry = await phone.save("a.mp4", DAYS[0]);
  await phone.holds([entry]);
  t.mock.method(phone.cloud, "markDeleted", () =>
    Promise.reject(failure("noAnswer", "No answer.")),
  );
  await deleteEntry(phone, entry);
  await eventually(() => assert.equal(phone.status.failed, 1));

  const record = (await recordsOf(phone.userId, "entries"))[entry.id];
  const folder = `users/${phone.userId}/entries`;
  await seed(Array.from({ length: 310 }, (_, index) => [`${folder}/fileless${index}`, record]));
  assert.deepEqual(await phone.backup.restore(), { restored: 0, missing: 310, kept: 0 });
  assert.equal(phone.book.filledDays(phone.journalId).size, 0);
});
