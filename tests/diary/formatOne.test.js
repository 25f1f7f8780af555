// Every release must open tests/fixtures/format-1. Never regenerate it to make this pass.
import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { declinedOn } from "../../diary/declined.js";
import { readReminderSettings } from "../../diary/reminderSettings.js";
import { listUndos, undoCommit } from "../../diary/saving/undo.js";
import { inspect, openFaulty } from "../support/faultyDiary.js";
import { ffprobe, scratchFolder } from "../support/videos.js";

for (const hasIndex of [true, false]) {
  test(`a format 1 diary opens ${hasIndex ? "with" : "without"} its index`, async () => {
    const place = { dataDir: scratchFolder() };
    fs.cpSync(new URL("../fixtures/format-1", import.meta.url), place.dataDir, {
      recursive: true,
      filter: (file) => hasIndex || !/%2F(contents|month)/.test(file),
    });
    const context = await openFaulty(place);
    const days = await inspect(context, place);
    assert.deepEqual(
      Object.entries(days).map(([day, entry]) => [day, entry.origin, entry.sourceName]),
      [
        ["2024-02-29", "manual", "a.mp4"],
        ["2025-06-28", "import", "b.mp4"],
        ["2025-06-29", "import", "b.mp4"],
        ["رحلة ✈️ 2025-06-01", "manual", "b.mp4"],
      ],
    );
    const { startMs, clipStartMs, durationMs, rotation, cropRect, localClipPath } =
      days["2024-02-29"];
    assert.deepEqual([startMs, clipStartMs, durationMs, rotation], [1000, 500, 1500, 90]);
    assert.deepEqual(cropRect, { x: 0, y: 0.25, w: 1, h: 0.5 });
    assert.equal(Number((await ffprobe(`${place.dataDir}/${localClipPath}`)).format.duration), 2);
    assert.equal(context.book.deletedJournals().length, 1);
    assert.equal((await readReminderSettings(context)).timeLocal, "21:30");
    assert.equal((await declinedOn(context, context.journalId, "2025-06-27")).length, 1);

    const [undo] = await listUndos(context);
    assert.deepEqual(await undoCommit(context, undo.id), { removed: 1, restored: 1, spared: 0 });
    assert.equal((await inspect(context, place))["2025-06-28"].sourceName, "a.mp4");
  });
}
