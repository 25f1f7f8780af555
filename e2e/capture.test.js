import assert from "node:assert/strict";
import { makeLivePhoto, makePhoto } from "../tests/support/photos.js";
import { makeLibrary, makeVideo } from "../tests/support/videos.js";
import { daysFromTo } from "../diary/days.js";
import { button, openCalendar, press, see, storedEntries } from "./support/app.js";
import {
  centreOf,
  clipTile,
  dayCell,
  dragFrom,
  openEditor,
  saveEdit,
  seeStreak,
  seeThumbnail,
  watchLoop,
} from "./support/capture.js";
import { downloads, putInCloud } from "./support/mishaps.js";
import { browserTest } from "./support/test.js";

const today = "2025-05-05";

browserTest("capturing a day by hand", async (t) => {
  const library = await makeLibrary({
    "VID_20250505_090000.mp4": { seconds: 10 },
    "VID_20250505_100000.mp4": { seconds: 2 },
  });
  const { page, complaints } = await openCalendar({ library, today });

  await t.test(
    "acceptance 2: a first capture shows a thumbnail, loops 1.5 s and starts a streak",
    async () => {
      await openEditor(page, today, "VID_20250505_090000.mp4");
      const bracket = page.getByTestId("window");
      // The filmstrip has 60 points to a second.
      await dragFrom(page, await centreOf(bracket), 180);
      const { x, y, width } = await centreOf(bracket);
      await dragFrom(page, { x: x + width / 2 - 7, y }, 30);
      await see(page, "1.5 s");
      await see(page, "0:03.00");
      await page.evaluate(() => {
        navigator.vibrate = () => (globalThis.hasVibrated = true);
      });
      await saveEdit(page);

      await seeThumbnail(page, today);
      await seeStreak(page, 1);
      assert.ok(await page.evaluate(() => globalThis.hasVibrated), "A capture gives a haptic.");
      const [{ dayKey, startMs, durationMs, origin, cropRect }] = await storedEntries(page);
      assert.deepEqual(
        { dayKey, startMs, durationMs, origin, cropRect },
        {
          dayKey: today,
          startMs: 3000,
          durationMs: 1500,
          origin: "manual",
          cropRect: { x: 0, y: 0, w: 1, h: 1 },
        },
      );

      await dayCell(page, today).click();
      const loop = await watchLoop(page);
      assert.ok(loop.fromMs < 300 && loop.toMs > 1200 && loop.toMs < 1750, JSON.stringify(loop));
    },
  );

  const [first] = await storedEntries(page);

  async function answerReplace(answer) {
    await press(page, "Save");
    await see(page, "Replace?");
    await press(page, answer);
    await page.getByText("Replace?").waitFor({ state: "detached" });
  }

  await t.test(
    "a Replace that is declined, or fails, leaves the day and the editor as they were",
    async () => {
      await press(page, "Replace");
      await clipTile(page, "VID_20250505_100000.mp4").click();
      await press(page, "Rotate");
      await answerReplace("Cancel");
      await page.evaluate(() => {
        const { files } = globalThis.diaryServices;
        const { create } = files;
        files.create = async () => {
          files.create = create;
          throw Object.assign(new Error("Full."), { code: "diskFull", expected: true });
        };
      });
      await answerReplace("Replace");
      await see(page, "Your storage is full");
      assert.deepEqual(await storedEntries(page), [first]);
    },
  );

  await t.test(
    "acceptance 3: saving to a filled day asks first, and leaves one entry",
    async () => {
      await answerReplace("Replace");
      await button(page, "Edit").waitFor();
      const entries = await storedEntries(page);
      assert.deepEqual(
        entries.map(({ dayKey, sourceName, rotation }) => [dayKey, sourceName, rotation]),
        [[today, "VID_20250505_100000.mp4", 90]],
      );
    },
  );
  assert.deepEqual(complaints, []);
});

browserTest("the clip picker", async (t) => {
  const live = await makeLivePhoto({ keyPhotoMs: 2000, taken: "2025-05-03T23:30:00-07:00" });
  const filler = await makeVideo({ seconds: 2 });
  const older = daysFromTo("2025-01-01", "2025-02-09").map((dayKey) => [`${dayKey}.mp4`, filler]);
  const library = await makeLibrary({
    ...Object.fromEntries(older),
    "VID_20250504_090000.mp4": { seconds: 3 },
    "IMG_0007.JPG": live.still,
    "IMG_0007.MOV": live.movie,
    "IMG_20250503_080000.jpg": await makePhoto(),
    "VID_20250503_090000.mp4": Buffer.alloc(0),
    "VID_20250420_090000.mp4": filler,
  });
  const app = await openCalendar({ today });
  const { page, complaints } = app;
  const entryOn = async (day) => (await storedEntries(page)).find(({ dayKey }) => dayKey === day);

  await putInCloud(page, /20250420/);
  await page.evaluate(() =>
    globalThis.diaryContext().book.notes.set("reminders", { withPrompt: true }),
  );

  await t.test(
    "a 4 May clip chosen for an empty 5 May is saved on 5 May, with its prompt",
    async () => {
      await dayCell(page, today).click();
      app.library = library;
      await press(page, "Allow access");
      await see(page, "No clips from this day");
      const prompt = await page.getByTestId("prompt").textContent();
      await press(page, "Show all media");
      await clipTile(page, "May 4, 2025, 0:03").click();
      await saveEdit(page);
      const { sourceName, dateSource } = await entryOn(today);
      assert.deepEqual([sourceName, dateSource], ["VID_20250504_090000.mp4", "chosen"]);
      await dayCell(page, today).click();
      assert.equal(await page.getByTestId("prompt").textContent(), prompt);
      await press(page, "Back");
    },
  );

  await t.test("a Live Photo is under its local day and opens on its key time", async () => {
    await dayCell(page, "2025-05-03").click();
    await clipTile(page, "VID_20250503_090000.mp4").click();
    await see(page, "This file is empty.");
    assert.equal(await clipTile(page, "IMG_20250503_080000").count(), 0);
    await clipTile(page, "Live").click();
    await saveEdit(page);
    const { sourceType, startMs, durationMs } = await entryOn("2025-05-03");
    assert.deepEqual([sourceType, durationMs], ["livePhoto", 1500]);
    assert.ok(Math.abs(startMs + 750 - 2000) < 34, `starts at ${startMs}`);
  });

  await t.test("all media loads to its end, and fetches from iCloud only on request", async () => {
    await dayCell(page, "2025-05-02").click();
    await page.getByRole("radio", { name: "All media" }).click();
    await clipTile(page, "Download, iCloud").hover();
    const scrolling = setInterval(() => page.mouse.wheel(0, 600), 200);
    await clipTile(page, "2025-01-01.mp4")
      .waitFor()
      .finally(() => clearInterval(scrolling));
    await page.mouse.wheel(0, -9000);
    assert.deepEqual(await downloads(page), []);
    await clipTile(page, "Download, iCloud").click();
    await saveEdit(page);
    assert.equal((await entryOn("2025-05-02")).sourceName, "VID_20250420_090000.mp4");
  });

  await t.test("limited and withdrawn access each say what to do", async () => {
    const setAccess = (access) =>
      page.evaluate((given) => {
        globalThis.diaryServices.library.permission = async () => given;
        document.dispatchEvent(new Event("visibilitychange"));
      }, access);
    await dayCell(page, "2025-05-04").click();
    await setAccess("limited");
    await button(page, "Select more").waitFor();
    await clipTile(page, "VID_20250504_090000.mp4").waitFor();
    await setAccess("denied");
    await see(page, "capture is disabled");
    await button(page, "Open Settings").waitFor();
    assert.equal(await clipTile(page, "VID_20250504_090000.mp4").count(), 0);
  });
  assert.deepEqual(complaints, []);
});
