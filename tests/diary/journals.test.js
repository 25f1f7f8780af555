import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import fc from "fast-check";
import { shiftDay } from "../../diary/days.js";
import { JOURNAL_COLORS, tidyJournalName } from "../../diary/journals.js";
import { saveMoment } from "../../diary/saving/commit.js";
import { inspect, newPlace, openFaulty, pick, TODAY } from "../support/faultyDiary.js";

test("a name has 1 to 40 characters as a person counts them, in any script", () => {
  const character = fc.constantFrom("a", "e\u0301", "日", "ش", "ที่", "कि", "👨‍👩‍👧‍👦", "🇧🇷", "👍🏽");
  const characters = fc.array(character, { minLength: 38, maxLength: 43 });
  const property = fc.property(characters, (typed) => {
    const name = typed.join("");
    if (typed.length <= 40) assert.equal(tidyJournalName(` ${name}\n`), name);
    else assert.throws(() => tidyJournalName(name), { code: "journalName" });
  });
  fc.assert(property, { seed: 8 });
  for (const blank of ["", " \t", "\u3000", "\u200b"]) {
    assert.throws(() => tidyJournalName(blank), { code: "journalName" });
  }
});

test("journals keep their order, take unused colours, and one always remains", async () => {
  const { book, journalId } = await openFaulty(await newPlace());
  const trip = await book.createJournal({ name: "../Trip" });
  await book.updateJournal(journalId, { color: JOURNAL_COLORS.red });
  await assert.rejects(book.updateJournal(trip.id, { name: " " }), { code: "journalName" });
  assert.deepEqual(
    book.journals().map(({ name, color }) => [name, color]),
    [
      ["My diary", JOURNAL_COLORS.red],
      ["../Trip", JOURNAL_COLORS.violet],
    ],
  );
  const [, second] = await Promise.allSettled([journalId, trip.id].map(book.deleteJournal));
  assert.equal(second.reason.code, "lastJournal");
  assert.deepEqual(book.journals(), [trip]);
});

async function withDeletedTrip() {
  const place = await newPlace();
  const context = await openFaulty(place);
  const trip = await context.book.createJournal({ name: "Trip" });
  const moment = await pick(context, "a.mp4", TODAY);
  const entry = await saveMoment(context, { journalId: trip.id, moment });
  await context.book.deleteJournal(trip.id);
  const openAfter = (days) => openFaulty({ ...place, today: shiftDay(TODAY, days) });
  return { place, trip, entry, openAfter };
}

test("a deleted journal comes back whole on day 29", async () => {
  const { place, trip, entry, openAfter } = await withDeletedTrip();
  const context = await openAfter(29);
  await context.book.purgeExpired();
  assert.deepEqual(await context.book.restoreJournal(trip.id), trip);
  assert.equal((await inspect(context, place))[`Trip ${TODAY}`].id, entry.id);
});

test("on day 31 it is purged with its files, wherever the purge is first cut short", async () => {
  for (let writes = 0, struck = true; struck; writes++) {
    const { place, trip, entry, openAfter } = await withDeletedTrip();
    const told = new Set();
    for (const kind of ["kill", null]) {
      const { book, faults } = await openAfter(31);
      await assert.rejects(book.restoreJournal(trip.id), { code: "journalGone" });
      assert.equal(book.journals().length, 1);
      book.subscribe(({ entryIds }) => faults.struck || entryIds.forEach((id) => told.add(id)));
      faults.arm(kind, writes);
      await book.purgeExpired().catch(() => {});
      if (kind) struck = faults.struck;
    }
    const names = fs.readdirSync(place.dataDir, { recursive: true });
    assert.deepEqual(
      names.filter((name) => name.includes(trip.id)),
      [],
    );
    assert.deepEqual([...told], [entry.id], "the backup must hear of every entry");
  }
});
