import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { monthKeyOf } from "../../diary/days.js";
import { clips, mediaOfFile } from "../support/clips.js";
import { runDriver } from "../support/driver.js";
import {
  ffprobe,
  makeLibrary,
  needsRealMedia,
  realMedia,
  scratchFolder,
} from "../support/videos.js";

const SECOND = { seconds: 1, size: "64x36", sound: null };
const libraryOf = (names) => makeLibrary(Object.fromEntries(names.map((name) => [name, SECOND])));
const daysOf = (rows) => rows.map(({ dayKey }) => dayKey);

const autofill = (data, library, month, { TZ = "UTC", more = [] } = {}) =>
  runDriver(["autofill", "--data", data, "--library", library, "--month", month, ...more], { TZ });

test("preview fills the last 28 days, and a dry run saves nothing", async () => {
  const library = await libraryOf(["2025-02-14.mp4", "2025-02-15.mp4", "2025-03-14.mp4"]);
  const data = scratchFolder();
  const command = ["preview", "--data", data, "--library", library, "--today", "2025-03-14"];
  const dry = await runDriver([...command, "--dry-run"]);
  const real = await runDriver(command);
  for (const { entries, left } of [dry, real]) {
    assert.deepEqual(daysOf(entries), ["2025-02-15", "2025-03-14"]);
    assert.deepEqual([entries[0].origin, entries[0].sourceName], ["preview", "2025-02-15.mp4"]);
    assert.equal(left.length, 26);
    assert.deepEqual(left[0], { dayKey: "2025-02-16", reason: "nothingFilmed" });
  }
  const { video } = await ffprobe(path.join(data, real.entries[0].localClipPath));
  assert.equal(Number(video.duration), 1);

  const march = await autofill(data, library, "2025-03", { more: ["--today", "2025-03-15"] });
  assert.deepEqual(march.entries, []);
  assert.deepEqual(daysOf(march.left).slice(-2), ["2025-03-13", "2025-03-15"]);
  assert.match((await autofill(data, library, "2025-13")).message, /--month must be/);
});

// Each clip is named for a UTC instant, and is expected on that day of the month, or outside it.
const ZONE_CASES = [
  [
    "Etc/GMT+12",
    "2024-02",
    { "0201_1159": null, "0201_1200": 1, "0301_1159": 29, "0301_1200": null },
  ],
  [
    "Pacific/Kiritimati",
    "2024-02",
    { "0131_0959": null, "0131_1000": 1, "0229_0959": 29, "0229_1000": null },
  ],
  [
    "Asia/Kathmandu",
    "2023-02",
    { "0131_1814": null, "0131_1815": 1, "0228_1814": 28, "0228_1815": null },
  ],
  // Days of 23 and 25 hours, and one that has no midnight.
  ["Europe/Berlin", "2025-03", { "0329_2259": 29, "0330_2159": 30, "0330_2200": 31 }],
  ["America/New_York", "2025-11", { "1102_0359": 1, "1103_0459": 2, "1103_0500": 3 }],
  ["America/Santiago", "2024-09", { "0908_0359": 7, "0908_0400": 8, "0909_0300": 9 }],
];

for (const [TZ, month, expected] of ZONE_CASES) {
  test(`autofill of ${month} in ${TZ} puts each clip on its local day`, async () => {
    const nameOf = (time) => `PXL_${month.slice(0, 4)}${time}30000.mp4`;
    const library = await libraryOf(Object.keys(expected).map(nameOf));
    const { entries } = await autofill(scratchFolder(), library, month, {
      TZ,
      more: ["--dry-run"],
    });
    assert.deepEqual(
      entries.map(({ sourceName, dayKey }) => [sourceName, dayKey]),
      Object.entries(expected)
        .filter(([, day]) => day)
        .map(([time, day]) => [nameOf(time), `${month}-${String(day).padStart(2, "0")}`]),
    );
  });
}

test(
  "acceptance 6: real Live and Motion Photos fill their days around the key time",
  needsRealMedia,
  async () => {
    const rows = realMedia().filter((row) => row.livePhoto || row.kind === "motionPhoto");
    const library = await makeLibrary(Object.fromEntries(rows.map((row) => [row.file, row.path])));
    const data = scratchFolder();
    for (const row of rows.filter(({ kind }) => kind !== "livePhotoStill")) {
      const { entries } = await autofill(data, library, monthKeyOf(row.expectedLocalDay));
      const [{ dayKey, sourceType, origin, startMs, durationMs }] = entries;
      assert.deepEqual(
        [dayKey, sourceType, origin],
        [row.expectedLocalDay, "livePhoto", "autofill"],
      );

      const { durationMs: clipMs, fps } = await clips.probe(await mediaOfFile(row.path));
      const frameMs = row.frameGapMs?.[1] ?? 1000 / fps;
      const keyMs = Math.min(row.livePhoto?.keyPhotoMs ?? row.motionPhotoKeyMs, clipMs);
      const centredMs = Math.max(0, Math.min(keyMs - 750, clipMs - 1500));
      assert.ok(Math.abs(startMs - centredMs) <= frameMs, `${row.file} starts at ${startMs}`);
      assert.ok(startMs <= keyMs && keyMs <= startMs + durationMs + frameMs, row.file);
      assert.deepEqual(fs.readdirSync(path.join(data, "cache/tmp")), []);
    }
  },
);
