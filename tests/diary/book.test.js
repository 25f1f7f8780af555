import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import fc from "fast-check";
import { bequeathBook, eraseBook } from "../../diary/book/index.js";
import { packMonth, unpackMonth } from "../../diary/book/packing.js";
import { makeDayKey } from "../../diary/days.js";
import { saveMoment } from "../../diary/saving/commit.js";
import { createNodeFiles } from "../../tools/driver/files.js";
import { inspect, newPlace, openFaulty, pick, TODAY } from "../support/faultyDiary.js";
import { longDiary } from "../support/longDiary.js";
import { scratchFolder } from "../support/videos.js";

async function save(context, name, dayKey, journalId = context.journalId) {
  const moment = await pick(context, name, dayKey, { replace: true });
  return saveMoment(context, { journalId, moment });
}

const filesUnder = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, name))
    .filter((file) => fs.statSync(file).isFile());

const everyByte = ({ dataDir }) => filesUnder(dataDir).map((file) => [file, fs.readFileSync(file)]);

function rewrite({ dataDir }, pattern, change) {
  const chosen = filesUnder(dataDir).filter((file) => pattern.test(file));
  assert.ok(chosen.length > 0, `no file matches ${pattern}`);
  for (const file of chosen) fs.writeFileSync(file, change(fs.readFileSync(file, "utf8")));
}

/** A diary with a replaced day, a deleted day and a deleted journal, and its index before those. */
async function livedIn() {
  const place = await newPlace();
  const context = await openFaulty(place);
  const { book, journalId } = context;
  for (const day of ["2025-04-30", "2025-05-01", "2025-05-02"]) await save(context, "a.mp4", day);
  const trip = await book.createJournal({ name: "Trip" });
  await save(context, "a.mp4", "2025-05-01", trip.id);
  const [index, oldIndex] = [path.join(place.dataDir, "storage"), scratchFolder()];
  fs.cpSync(index, oldIndex, { recursive: true });

  await save(context, "b.mp4", "2025-05-01");
  await book.remove(journalId, "2025-05-02");
  await book.updateJournal(journalId, { name: "Home" });
  await book.deleteJournal(trip.id);
  return { place, context, index, oldIndex, days: await inspect(context, place) };
}

const MISHAPS = {
  gone: ({ index }) => fs.rmSync(index, { recursive: true }),
  stale: ({ index, oldIndex }) => fs.cpSync(oldIndex, index, { recursive: true }),
  "stale in its months only": ({ index, oldIndex }) =>
    fs.cpSync(oldIndex, index, { recursive: true, filter: (file) => !file.endsWith("contents") }),
  "cut short": ({ place }) => rewrite(place, /storage.diary/, (text) => text.slice(0, 60)),
  "other JSON": ({ place }) => rewrite(place, /storage.diary/, () => '{"format":1}'),
  "wrong by one digit": ({ place }) =>
    rewrite(place, /storage.diary/, (text) => text.replace("2025-05", "2025-03")),
  "left with no change file": ({ place }) => rewrite(place, /change\.json$/, () => ""),
};

for (const [mishap, strike] of Object.entries(MISHAPS)) {
  test(`an index that is ${mishap} is rebuilt from the records, and revives nothing`, async () => {
    const diary = await livedIn();
    strike(diary);
    const reopened = await openFaulty(diary.place);
    assert.deepEqual(await inspect(reopened, diary.place), diary.days);
    assert.deepEqual(reopened.book.journals(), diary.context.book.journals());
    assert.deepEqual(reopened.book.deletedJournals(), diary.context.book.deletedJournals());
  });
}

test("a journal that has lost both its record and the index keeps its days", async () => {
  const { place, context, index } = await livedIn();
  rewrite(place, new RegExp(`${context.journalId}.journal`), () => "{");
  fs.rmSync(index, { recursive: true });
  const { book } = await openFaulty(place);
  assert.deepEqual([...book.filledDays(book.journals()[0].id)], ["2025-04-30", "2025-05-01"]);
});

test("a failed read never leads to a write, whichever read it is", async () => {
  const { place, index, days } = await livedIn();
  fs.rmSync(index, { recursive: true });
  const before = everyByte(place);
  let context = null;
  for (let good = 0; !context; good++) {
    let left = good;
    context = await openFaulty(place, ({ files }) => {
      for (const [name, read] of Object.entries({ readText: files.readText, list: files.list })) {
        files[name] = (file) => (left-- === 0 ? Promise.reject(new Error("EIO")) : read(file));
      }
    }).catch((error) => {
      assert.equal(error.message, "EIO");
      assert.deepEqual(everyByte(place), before);
    });
    left = Infinity;
  }
  assert.deepEqual(await inspect(context, place), days);
});

test("a newer format is refused and left as it is", async () => {
  for (const pattern of [/change\.json$/, /contents$/, /05-01\.json$/]) {
    const { place, index } = await livedIn();
    rewrite(place, pattern, (text) => text.replace('"format":1', '"format":2'));
    if (pattern.test("05-01.json")) fs.rmSync(index, { recursive: true });
    const before = everyByte(place);
    await assert.rejects(openFaulty(place), { code: "newerFormat" });
    assert.deepEqual(everyByte(place), before);
  }
});

test("two windows on one diary do not overwrite each other", async () => {
  const place = await newPlace();
  const [one, two] = [await openFaulty(place), await openFaulty(place)];
  await save(one, "a.mp4", "2025-05-01");
  const moment = await pick(two, "b.mp4", "2025-05-01");
  await assert.rejects(saveMoment(two, { journalId: two.journalId, moment }), {
    code: "dayFilled",
  });
  await save(two, "b.mp4", "2025-05-02");
  await save(one, "a.mp4", "2025-05-03");
  assert.equal(Object.keys(await inspect(await openFaulty(place), place)).length, 3);
});

test("a listener may change the book, and one that throws fails no save", async () => {
  const context = await openFaulty(await newPlace());
  const { book, journalId } = context;
  book.subscribe(() => assert.fail("a broken listener"));
  book.subscribe(
    ({ before, after }) => !before && book.annotate(after, { backupState: "pending" }),
  );
  const first = await save(context, "a.mp4", TODAY);
  assert.deepEqual(await book.entry(journalId, TODAY), { ...first, backupState: "pending" });

  const second = await save(context, "b.mp4", TODAY);
  assert.equal(await book.annotate(first, { backupState: "uploaded" }), false);
  assert.deepEqual(await book.entry(journalId, TODAY), second);
});

test("users see nothing of each other, and erasing one leaves no trace of them", async () => {
  const { place, context, days } = await livedIn();
  await context.book.notes.set("reminders", { enabled: true });
  const other = await openFaulty({ ...place, userId: "loc" });
  assert.deepEqual(await inspect(other, place), {});
  assert.equal(await other.book.notes.get("reminders"), null);

  await save(other, "a.mp4", TODAY);
  await eraseBook(other, "loc");
  assert.deepEqual(
    filesUnder(place.dataDir).filter((file) => /loc(\/|%2F)/.test(file)),
    [],
  );
  const again = await openFaulty(place);
  assert.deepEqual(await inspect(again, place), days);
  assert.deepEqual(await again.book.notes.get("reminders"), { enabled: true });
});

test("a bequeathed diary joins the next account's own, wherever that is cut short", async () => {
  for (let writes = 0, finished = false; !finished; writes++) {
    const place = await newPlace();
    const heirPlace = { ...place, userId: "heir" };
    const own = await save(await openFaulty(heirPlace), "b.mp4", TODAY);
    const giver = await openFaulty(place);
    const left = await save(giver, "a.mp4", TODAY);
    await giver.book.annotate(left, { backupState: "uploaded", remotePath: "backup/x" });
    await bequeathBook(giver, giver.userId);

    finished = await openFaulty(heirPlace, ({ faults }) => faults.arm("kill", writes)).catch(
      () => {},
    );
    const { book, files } = await openFaulty(heirPlace);
    const inherited = await book.entry(left.journalId, TODAY);
    assert.deepEqual(await book.entry(own.journalId, TODAY), own);
    assert.deepEqual([inherited.id, inherited.backupState], [left.id, "none"]);
    assert.ok(await files.size(inherited.localClipPath));
    assert.deepEqual(
      book.journals().map(({ userId }) => userId),
      ["heir", "heir"],
    );
    assert.deepEqual(fs.readdirSync(path.join(place.dataDir, "users")), ["heir"]);
  }
});

test("ten years of three journals fit in half of Android's 6 MB, and open in a few reads", async () => {
  const place = { ...(await newPlace()), userId: "u".repeat(28) };
  const records = longDiary({ ...place, journalCount: 3, dayCount: 3653, lastDay: TODAY });
  const disk = createNodeFiles(place.dataDir);
  for (const record of records) await disk.writeBytes(record.path, record.text);
  await openFaulty(place);
  const sizes = (await disk.list("storage")).map(({ name, size }) => name.length + size);
  assert.ok(
    sizes.reduce((a, b) => a + b) < 2.5e6,
    `the index takes ${sizes.reduce((a, b) => a + b)}`,
  );
  assert.ok(Math.max(...sizes) < 50_000);

  let reads = 0;
  const { book } = await openFaulty(place, ({ files }) => {
    files.readText = (file) => (reads++, disk.readText(file));
  });
  assert.deepEqual(
    book.journals().map(({ id }) => book.filledDays(id).size),
    [3653, 3653, 3653],
  );
  assert.equal(reads, 3);
  const last = records.slice(-3653).map(({ entry }) => entry);
  assert.deepEqual(await book.entries(last[0].journalId), last);
  const range = { from: last[40].dayKey, to: last[99].dayKey };
  assert.deepEqual(await book.entries(last[0].journalId, range), last.slice(40, 100));
});

test("packing a month loses nothing", () => {
  const text = fc.oneof(fc.constantFrom("a", "b", ""), fc.string({ unit: "binary" }));
  const fields = fc.record({
    id: fc.uuid(),
    name: text,
    around: fc.option(fc.array(text)),
    n: fc.nat(3),
  });
  const property = fc.property(
    fc.array(fields, { minLength: 1, maxLength: 31, size: "max" }),
    (rows) => {
      const entries = rows.map(({ id, name, around, n }, index) => ({
        id,
        dayKey: makeDayKey(2025, 1, index + 1),
        sourceName: name,
        remotePath: around && around.join(id),
        cropRect: { x: n / 7 },
      }));
      assert.deepEqual(unpackMonth(JSON.parse(JSON.stringify(packMonth(entries)))), entries);
    },
  );
  fc.assert(property, { seed: 1 });
});
