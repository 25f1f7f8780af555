// Each job is struck at its first write, then at its second, and so on until it gets through.
import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { commitMoments, saveMoment } from "../../diary/saving/commit.js";
import { deleteEntry, editEntry } from "../../diary/saving/edit.js";
import { listUndos, undoCommit } from "../../diary/saving/undo.js";
import { inspect, newPlace, openFaulty, pick } from "../support/faultyDiary.js";
import { scratchFolder } from "../support/videos.js";

const [FILLED, EMPTY] = ["2025-05-31", "2025-06-01"];

async function commit(context, origin, replace) {
  const moments = await Promise.all(
    [FILLED, EMPTY].map((day) => pick(context, "b.mp4", day, { replace })),
  );
  const { failed } = await commitMoments(context, {
    journalId: context.journalId,
    origin,
    moments,
  });
  if (failed.length > 0) throw failed[0].error;
}

async function save(context, name) {
  const moment = await pick(context, name, FILLED, { replace: true });
  await saveMoment(context, { journalId: context.journalId, moment });
}

async function undoAll(context) {
  for (const { id } of await listUndos(context)) await undoCommit(context, id);
}

const onFilled = (change) => async (context) => {
  const entry = await context.book.entry(context.journalId, FILLED);
  if (entry) await change(context, entry);
};

const importing = (context) => commit(context, "import", true);

const JOBS = {
  "an autofill": { run: (context) => commit(context, "autofill", false) },
  "an import that replaces": { run: importing, undoable: true },
  "a Replace": { run: (context) => save(context, "b.mp4") },
  "an edit": { run: onFilled((context, entry) => editEntry(context, entry, { startMs: 1500 })) },
  "a delete": { run: onFilled(deleteEntry) },
  "an Undo": { prepare: importing, run: undoAll },
};

const clipsOf = (days) => [FILLED, EMPTY].map((day) => days[day]?.clip);

for (const [name, { prepare, run, undoable }] of Object.entries(JOBS)) {
  for (const [kind, wording] of [
    ["kill", "killed"],
    ["full", "out of space"],
  ]) {
    test(`${wording} at any write of ${name}, each day is as before or as after`, async () => {
      const start = await newPlace();
      const first = await openFaulty(start);
      await save(first, "a.mp4");
      await prepare?.(first);
      const before = await inspect(first, start);
      const place = { ...start, dataDir: scratchFolder() };
      const openAfresh = () => {
        fs.rmSync(place.dataDir, { recursive: true });
        fs.cpSync(start.dataDir, place.dataDir, { recursive: true });
        return openFaulty(place);
      };
      const undisturbed = await openAfresh();
      await run(undisturbed);
      const after = await inspect(undisturbed, place);
      assert.notDeepEqual(clipsOf(after), clipsOf(before));

      for (let writes = 0, struck = true; struck; writes++) {
        let context = await openAfresh();
        context.faults.arm(kind, writes);
        const error = await run(context).catch((thrown) => thrown);
        struck = context.faults.struck;
        if (kind === "kill") context = await openFaulty(place);
        else if (error) assert.equal(error.code, "diskFull");
        context.faults.disarm();

        const now = await inspect(context, place);
        for (const day of [FILLED, EMPTY]) {
          const isAsBefore = error && isDeepStrictEqual(now[day], before[day]);
          assert.ok(isAsBefore || now[day]?.clip === after[day]?.clip, `${day}, write ${writes}`);
        }
        if (undoable) {
          await undoAll(context);
          assert.deepEqual(await inspect(context, place), before);
        }
        await run(context);
        assert.deepEqual(clipsOf(await inspect(await openFaulty(place), place)), clipsOf(after));
      }
    });
  }
}
