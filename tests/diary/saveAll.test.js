import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { saveAllHighlights, unsavedHighlights } from "../../diary/recap/saveAll.js";
import { editEntry } from "../../diary/saving/edit.js";
import { openNodeContext } from "../../tools/driver/context.js";
import { importAll, placeWith, SHORT_CLIP } from "../support/albums.js";
import { colourAt, frameOf, nameOf, soundOf, toneLevel } from "../support/films.js";
import { scratchFolder } from "../support/videos.js";

const DAYS = {
  "2024-12-31": ["red", 400],
  "2025-01-01": ["lime", 700],
  "2025-03-04": ["blue", 1000],
};
const ALL_DAYS = Object.keys(DAYS);

async function openImported(t, place) {
  const context = await openNodeContext({ ...place, today: "2025-06-15" });
  t.after(context.close);
  await importAll(context);
  return context;
}

/** A diary of three days, each with its own colour and tone, and white on its left half. */
async function threeDays(t) {
  const clips = Object.entries(DAYS).map(([dayKey, [colour, hertz]]) => [
    `${dayKey}.mp4`,
    {
      ...SHORT_CLIP,
      picture: `color=c=${colour}`,
      filter: "drawbox=0:0:iw/2:ih:white:fill",
      sound: `sine=${hertz}`,
    },
  ]);
  const place = await placeWith(Object.fromEntries(clips));
  const context = await openImported(t, place);
  const { journalId } = context;
  return {
    context,
    album: path.join(place.libraryDir, "Album"),
    entries: await context.book.entries(journalId),
    saveAll: (options) => saveAllHighlights(context, { journalId, album: "Album", ...options }),
  };
}

test("saved, renamed and imported afresh, the same pictures and sound are on the same days", async (t) => {
  const { context, album, entries, saveAll } = await threeDays(t);
  assert.deepEqual(await saveAll(), { saved: ALL_DAYS, failed: [] });
  assert.deepEqual((await saveAll()).saved, []);
  await editEntry(context, entries[1], { ...entries[1], rotation: 90 });
  assert.deepEqual((await saveAll()).saved, ["2025-01-01"]);

  const names = fs.readdirSync(album);
  assert.equal(names.length, 4);
  names.forEach((name, index) =>
    fs.renameSync(path.join(album, name), path.join(album, `VID_20250610_07300${9 - index}.MP4`)),
  );
  const dataDir = scratchFolder();
  const fresh = await openImported(t, { dataDir, libraryDir: album });

  const seen = {};
  for (const entry of await fresh.book.entries(fresh.journalId)) {
    const file = path.join(dataDir, entry.localClipPath);
    const frame = await frameOf(file, 0.5);
    const corners = [colourAt(frame, 0.8, 0.2), colourAt(frame, 0.2, 0.8)].map(nameOf);
    seen[entry.dayKey] = `${frame.width}x${frame.height} ${corners} ${entry.durationMs} ms`;
    assert.ok(toneLevel(await soundOf(file), DAYS[entry.dayKey][1], 0.25, 1) > 0.05, entry.dayKey);
  }
  assert.deepEqual(seen, {
    "2024-12-31": "64x36 red,white 1200 ms",
    "2025-01-01": "36x64 white,green 1200 ms",
    "2025-03-04": "64x36 blue,white 1200 ms",
  });
});

test("a run goes on from a cancel, past a lost clip, and after a deletion in Photos", async (t) => {
  const { context, album, entries, saveAll } = await threeDays(t);
  const controller = new AbortController();
  const cancelling = { signal: controller.signal, onProgress: () => controller.abort() };
  await assert.rejects(saveAll(cancelling), { code: "cancelled" });

  await context.files.remove(entries[1].localClipPath);
  const { saved, failed } = await saveAll();
  assert.deepEqual([saved, failed.map(({ dayKey }) => dayKey)], [["2025-03-04"], ["2025-01-01"]]);
  assert.deepEqual(await context.files.list("cache/tmp"), []);

  fs.rmSync(path.join(album, "2024-12-31.mp4"));
  const { total, unsaved } = await unsavedHighlights(context, context.journalId);
  assert.deepEqual([total, unsaved.map(({ dayKey }) => dayKey)], [3, ALL_DAYS.slice(0, 2)]);

  context.files.freeBytes = async () => 4e8;
  await assert.rejects(saveAll(), { code: "lowStorage" });
});
