import assert from "node:assert/strict";
import { daysFromTo } from "../diary/days.js";
import { makePhoto } from "../tests/support/photos.js";
import { makeLibrary } from "../tests/support/videos.js";
import { choose, openAlbum, startImport } from "./support/albums.js";
import { button, openCalendar, press, see, storedEntries } from "./support/app.js";
import { captureDay, seeThumbnail } from "./support/capture.js";
import {
  limitAccess,
  putInCloud,
  setFreeBytes,
  setInBackground,
  stallSaving,
} from "./support/mishaps.js";
import { browserTest } from "./support/test.js";

const TODAY = "2025-06-20";
const SHORT = { seconds: 1.5 };

const clipsNamed = (names, clip = SHORT) => Object.fromEntries(names.map((name) => [name, clip]));
const oneADay = (album, from, to) =>
  clipsNamed(daysFromTo(from, to).map((dayKey) => `${album}/${dayKey}.mp4`));

const sourcesByDay = async (page) =>
  Object.fromEntries((await storedEntries(page)).map((entry) => [entry.dayKey, entry.sourceName]));

const tick = (page, name) => page.getByRole("checkbox", { name }).click();

async function setDate(page, field, dayKey) {
  await page.getByLabel(field, { exact: true }).fill(dayKey);
  await press(page, "Save");
}

browserTest("acceptance 7: import skips a filled day, or replaces it and undoes that", async () => {
  const library = await makeLibrary({
    ...oneADay("Trip", "2025-06-11", "2025-06-15"),
    "VID_20250613_090000.mp4": { ...SHORT, picture: "smptebars" },
  });
  const { page, complaints } = await openCalendar({ library, today: TODAY });
  await captureDay(page, "2025-06-13", "VID_20250613_090000.mp4");
  const [existing] = await storedEntries(page);

  await press(page, "Import");
  await openAlbum(page, "Trip");
  await press(page, "Continue");
  await choose(page, "Skip");
  await see(page, "Jun 11, 2025 – Jun 15, 2025");
  await startImport(page, "Import 4 days");
  await press(page, "Skipped 1");
  await see(page, "That day already has a clip.");
  await press(page, "Done");
  await seeThumbnail(page, "2025-06-15");
  const skipped = await storedEntries(page);
  assert.deepEqual(
    skipped.map(({ origin }) => origin),
    ["import", "import", "manual", "import", "import"],
  );
  assert.deepEqual(skipped[2], existing);

  await press(page, "Import");
  await openAlbum(page, "Trip");
  await press(page, "Continue");
  assert.ok(await button(page, "Import 0 days").isDisabled());
  await choose(page, "Replace");
  await startImport(page, "Import 1 day");
  await button(page, "Replaced 1").waitFor();
  assert.equal((await sourcesByDay(page))["2025-06-13"], "2025-06-13.mp4");

  await press(page, "Undo");
  await press(page, "Undo import");
  await see(page, "Import undone");
  assert.deepEqual(await storedEntries(page), skipped);
  assert.deepEqual(complaints, []);
});

browserTest("dates are checked, corrected and shifted before an import", async () => {
  const copied = { ...SHORT, tags: { creation_time: "2024-12-01T12:00:00Z" } };
  const library = await makeLibrary({
    ...clipsNamed(["Box/2020-01-01.mp4", "Box/2020-01-03.mp4", "Box/mystery.mp4"]),
    ...clipsNamed(["Box/2023-05-23_001.mp4", "Box/2023-05-23_002.mp4"]),
    ...clipsNamed(
      [..."abcdefghij"].map((letter) => `Box/copy ${letter}.mp4`),
      copied,
    ),
    "Box/broken.mp4": Buffer.alloc(0),
    "Box/still.jpg": await makePhoto(),
  });
  const { page, complaints } = await openCalendar({ library, today: TODAY });
  await press(page, "Import");
  await openAlbum(page, "Box");
  await see(page, "10 clips are dated Dec 1, 2024");
  await see(page, "1 file can’t be read");

  await press(page, "Set dates");
  await tick(page, "mystery.mp4");
  await press(page, "Change date");
  await setDate(page, "Day", "2021-07-04");
  await tick(page, "2020-01-01.mp4");
  await tick(page, "2020-01-03.mp4");
  await press(page, "Change date");
  await setDate(page, "First clip", "2025-06-19");
  await page.getByRole("alert").waitFor();
  await setDate(page, "First clip", "2024-02-28");
  await press(page, "Done");

  await press(page, "Jul 4, 2021: Change date");
  await setDate(page, "Day", "2021-07-05");
  await press(page, /^May 23, 2023: Swap/);
  await press(page, "Back");
  await press(page, "Cancel");
  await press(page, "Continue");
  await startImport(page, "Import 5 days");
  await see(page, "The album has 17 items.");
  for (const group of ["Added 5", "Same-day extras 10", "Still photos 1"]) {
    await button(page, group).waitFor();
  }
  await press(page, "Failed 1");
  await see(page, "This file is empty.");
  assert.deepEqual(await sourcesByDay(page), {
    "2021-07-05": "mystery.mp4",
    "2023-05-23": "2023-05-23_002.mp4",
    "2024-02-28": "2020-01-01.mp4",
    "2024-03-01": "2020-01-03.mp4",
    "2024-12-01": "copy a.mp4",
  });
  assert.deepEqual(complaints, []);
});

browserTest("an import survives limited access, iCloud, low storage and a killed app", async () => {
  const library = await makeLibrary(oneADay("Year", "2024-01-01", "2024-01-09"));
  const { page } = await openCalendar({ library, today: TODAY });
  await putInCloud(page, /01-02/);
  await limitAccess(page, /01-09/);
  await setFreeBytes(page, 1e8);
  await setInBackground(page, true);
  await setInBackground(page, false);
  await page.evaluate(() => {
    const { video } = globalThis.diaryServices;
    const { keep } = video;
    let kept = 0;
    video.keep = (...request) => (++kept > 3 ? new Promise(() => {}) : keep(...request));
  });

  await press(page, "Import");
  await see(page, "Albums need access to all your photos");
  await openAlbum(page, "Selected clips");
  await see(page, "1 clip is in iCloud.");
  await press(page, "Download");
  await see(page, "8 clips");
  await press(page, "Continue");
  await press(page, "Import 8 days");
  await see(page, /500 MB.*100 MB/);
  assert.deepEqual(await storedEntries(page), []);

  await setFreeBytes(page, 1e10);
  await press(page, "Import 8 days");
  await page.waitForFunction(() => {
    const { book } = globalThis.diaryContext();
    return book.filledDays(book.journals()[0].id).size === 3;
  });
  await page.reload();

  await press(page, "Import");
  await press(page, "Allow access");
  await button(page, "Year 9 items").waitFor();
  await see(page, "3 days imported");
  await startImport(page, "Resume import");
  await button(page, "Added 8").waitFor();
  assert.equal((await storedEntries(page)).length, 8);

  await press(page, "Back");
  await press(page, /^Undo import.*8 days/);
  await press(page, "Undo import");
  await see(page, "Import undone");
  assert.deepEqual(await storedEntries(page), []);
});

browserTest("another diary's folder is imported over filled days, and stopped", async (t) => {
  const library = await makeLibrary({
    ...oneADay("OneSecondDiary", "2025-06-01", "2025-06-12"),
    "OneSecondDiary/OSD-Movie-1-2025-05-31.mp4": SHORT,
    ...clipsNamed(["VID_20250601_090000.mp4", "VID_20250602_090000.mp4"], { picture: "smptebars" }),
  });
  const { page, complaints } = await openCalendar({ library, today: TODAY });
  for (const day of ["01", "02"]) await captureDay(page, `2025-06-${day}`, `VID_202506${day}`);
  await press(page, "Import");
  await openAlbum(page, "OneSecondDiary");

  await t.test("its finished film starts unticked", () =>
    page.getByRole("checkbox", { name: "It is a film of many days", checked: false }).waitFor(),
  );

  await t.test("Replace all settles every conflict", async () => {
    await press(page, "Continue");
    await button(page, "Import 10 days").waitFor();
    await choose(page, "Replace all");
    await button(page, "Import 12 days").waitFor();
  });

  await t.test("the screen stays awake until Cancel has stopped the import", async () => {
    await page.evaluate(() => {
      globalThis.wakeLocks = 0;
      navigator.wakeLock.request = async () => {
        globalThis.wakeLocks++;
        return { release: async () => globalThis.wakeLocks-- };
      };
    });
    const finishSaving = await stallSaving(page);
    await press(page, "Import 12 days");
    await page.waitForFunction(() => globalThis.wakeLocks === 1);
    await press(page, "Cancel");
    await finishSaving();
    await see(page, "Import stopped");
    await page.waitForFunction(() => globalThis.wakeLocks === 0);
  });

  await t.test("the rest can be left out, and what was saved stays", async () => {
    const saved = await storedEntries(page);
    assert.ok(saved.length < 12);
    await press(page, "Back");
    await press(page, "Leave the rest out");
    await button(page, "Resume import").waitFor({ state: "detached" });
    assert.deepEqual(await storedEntries(page), saved);
  });
  assert.deepEqual(complaints, []);
});
