import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { SHORT_CLIP } from "../support/albums.js";
import { runDriver } from "../support/driver.js";
import { makeLibrary, scratchFolder } from "../support/videos.js";

const sources = ({ entries }) => entries.map((entry) => `${entry.dayKey} ${entry.sourceName}`);
const reasons = ({ left }) => Object.fromEntries(left.map((row) => [row.sourceName, row.reason]));
const unsaved = (entry) => ({ ...entry, id: 0, updatedAt: 0, localClipPath: 0, thumbnailPath: 0 });

test("import previews, saves, skips and replaces, and names what it leaves out", async () => {
  const data = scratchFolder();
  const importing = (library, ...flags) =>
    runDriver(["import", "--data", data, "--library", library, "--today", "2025-12-31", ...flags], {
      TZ: "America/New_York",
    });
  const trip = await makeLibrary({
    "PXL_20250831_003137144.mp4": SHORT_CLIP,
    "Day two/2025-08-31.MOV": { ...SHORT_CLIP, seconds: 2.2 },
    "Day two/2025-08-31.jpg": Buffer.alloc(9),
    "2025-09-02.mp4 (1)": { ...SHORT_CLIP, seconds: 0.5 },
    "._2025-09-01.mp4": Buffer.alloc(9),
    "2025-09-01.mp4": Buffer.alloc(0),
  });
  fs.symlinkSync("loop.mp4", path.join(trip, "loop.mp4"));

  const [dry, real] = [await importing(trip, "--dry-run"), await importing(trip)];
  assert.deepEqual(sources(real), [
    "2025-08-30 PXL_20250831_003137144.mp4",
    "2025-08-31 2025-08-31.MOV",
    "2025-09-02 2025-09-02.mp4 (1)",
  ]);
  assert.deepEqual(reasons(real), { "2025-09-01.mp4": "emptyFile", "loop.mp4": "missingSource" });
  assert.deepEqual(dry.entries.map(unsaved), real.entries.map(unsaved));
  assert.deepEqual(dry.left, real.left);

  const other = await makeLibrary({ "2025-08-30.mp4": SHORT_CLIP });
  assert.deepEqual(reasons(await importing(other)), { "2025-08-30.mp4": "dayFilled" });
  const replaced = await importing(other, "--replace");
  assert.deepEqual(sources(replaced), ["2025-08-30 2025-08-30.mp4"]);
  assert.ok(fs.existsSync(path.join(data, replaced.entries[0].thumbnailPath)));
});
