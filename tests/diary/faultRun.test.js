// A long seeded life of two users' diaries, checked against a plain model after every operation.
import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import fc from "fast-check";
import { daysFromTo, shiftDay } from "../../diary/days.js";
import { commitMoments, saveMoment } from "../../diary/saving/commit.js";
import { deleteEntry, editEntry } from "../../diary/saving/edit.js";
import { purgeExpiredUndos, undoCommit } from "../../diary/saving/undo.js";
import { inspect, newPlace, openFaulty, pick, TODAY } from "../support/faultyDiary.js";

const DAYS = daysFromTo("2025-05-27", "2025-06-05");
const SOURCES = ["a.mp4", "b.mp4"];

const STEP = fc.record({
  operation: fc.constantFrom(
    ...["save", "replace", "edit", "autofill", "import", "undo", "delete", "delete", "signOut"],
  ),
  days: fc.shuffledSubarray(DAYS, { minLength: 1, maxLength: 3 }),
  source: fc.constantFrom(...SOURCES),
  fault: fc.constantFrom(null, null, "kill", "kill", "full", "revoked"),
  goodWrites: fc.nat(24),
});

const versionOf = (entry) => entry && `${entry.id} ${entry.updatedAt}`;

/**
 * Each operation returns the entries that it confirmed, by day, and calls `mayBecome(day, test)`
 * beforehand for what else a day may hold if the operation is cut short.
 */
function operations({ context, held, undos, moments, mayBecome }, { days, source }) {
  const { journalId } = context;
  const [day] = days;
  const momentsFor = (chosen, replace) =>
    chosen.map((dayKey) => {
      if (replace || !held[dayKey]) mayBecome(dayKey, (entry) => entry?.sourceName === source);
      return { ...moments[source], dayKey, replace };
    });
  const save = async (replace) => ({
    [day]: await saveMoment(context, { journalId, moment: momentsFor([day], replace)[0] }),
  });
  async function commit(origin, replace) {
    const options = { journalId, origin, moments: momentsFor(days, replace) };
    const { saved, undoId } = await commitMoments(context, options);
    if (context.faults.struck !== "kill") undos.push({ undoId, saved, earlier: held });
    return Object.fromEntries(saved.map((entry) => [entry.dayKey, entry]));
  }
  const current = () => context.book.entry(journalId, day);

  return {
    save: () => save(false),
    replace: () => save(true),
    autofill: () => commit("autofill", false),
    import: () => commit("import", true),
    async edit() {
      if (!held[day]) return {};
      const rotation = (held[day].rotation + 90) % 360;
      mayBecome(day, (entry) => entry?.id === held[day].id && entry.rotation === rotation);
      return { [day]: await editEntry(context, await current(), { rotation }) };
    },
    async delete() {
      mayBecome(day, (entry) => !entry);
      if (held[day]) await deleteEntry(context, await current());
      return { [day]: undefined };
    },
    async undo() {
      if (undos.length === 0) return {};
      const { undoId, saved, earlier } = undos.pop();
      const untouched = saved.filter((entry) => versionOf(held[entry.dayKey]) === versionOf(entry));
      for (const { dayKey } of untouched) {
        mayBecome(dayKey, (entry) => versionOf(entry) === versionOf(earlier[dayKey]));
      }
      await undoCommit(context, undoId);
      return Object.fromEntries(untouched.map(({ dayKey }) => [dayKey, earlier[dayKey]]));
    },
  };
}

test("1,000 operations with kills, full disks and revoked access lose and leak nothing", async () => {
  const place = await newPlace();
  const open = ({ userId }, today = TODAY) => openFaulty({ ...place, userId, today });
  const users = ["first", "second"].map((userId) => ({ userId, held: {}, undos: [] }));
  const [moments, wholeClips, strikes] = [{}, {}, { kill: 0, full: 0, revoked: 0 }];
  let context = await open({ userId: "reference" });
  for (const source of SOURCES) {
    moments[source] = await pick(context, source, TODAY, { replace: true });
    await saveMoment(context, { journalId: context.journalId, moment: moments[source] });
    wholeClips[source] = (await inspect(context, place))[TODAY].clip;
  }

  context = await open(users[0]);
  for (const [number, step] of fc.sample(fc.noBias(STEP), { seed: 9, numRuns: 1000 }).entries()) {
    const allowed = {};
    let confirmed = {};
    if (step.operation === "signOut") {
      await context.close();
      context = await open(users.reverse()[0]);
    } else {
      const mayBecome = (day, accepts) => (allowed[day] = accepts);
      const run = operations({ ...users[0], context, moments, mayBecome }, step)[step.operation];
      // Access matters only until the sources are open, which is within a write or two.
      context.faults.arm(step.fault, step.fault === "revoked" ? 0 : step.goodWrites);
      confirmed = await run().catch((error) => {
        if (!error.expected && context.faults.struck !== "kill") throw error;
        return {};
      });
    }
    const { struck } = context.faults;
    if (struck) strikes[struck] += 1;
    if (struck === "kill") context = await open(users[0]);
    context.faults.disarm();

    const now = await inspect(context, place);
    for (const day of DAYS) {
      const where = `${day} after step ${number}: ${JSON.stringify(step)}`;
      if (now[day]) assert.equal(now[day].clip, wholeClips[now[day].sourceName], where);
      if (day in confirmed) assert.equal(versionOf(now[day]), versionOf(confirmed[day]), where);
      else if (!struck || !allowed[day]?.(now[day]))
        assert.deepEqual(now[day], users[0].held[day], where);
    }
    users[0].held = now;
  }
  assert.ok(Math.min(...Object.values(strikes)) > 30, JSON.stringify(strikes));

  fs.rmSync(`${place.dataDir}/storage`, { recursive: true });
  for (const user of users) {
    const later = await open(user, shiftDay(TODAY, 8));
    await purgeExpiredUndos(later);
    assert.deepEqual(await inspect(later, place), user.held);
    assert.deepEqual(await later.files.list(`${later.book.folder}/undo`), []);
  }
});
