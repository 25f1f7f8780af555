import assert from "node:assert/strict";
import { makeLibrary } from "../tests/support/videos.js";
import {
  button,
  finishSyncing,
  launchApp,
  press,
  see,
  signIn,
  storedEntries,
} from "./support/app.js";
import * as mishaps from "./support/mishaps.js";
import { noteFirstFrames, onStage, seeDay, seePaused, watchStage } from "./support/reel.js";
import { browserTest } from "./support/test.js";

const clipOn = (day, hour = 10) => `VID_202503${day}_${hour}0000.mp4`;
const OTHER_SCENE = { filter: "hue=h=120,vflip" };

async function firstStart(contents, device) {
  const library = contents && (await makeLibrary(contents));
  const app = await launchApp({ library, today: "2025-03-28", ...device });
  await signIn(app.page);
  await button(app.page, "Allow access").waitFor();
  await finishSyncing(app);
  return app;
}

const seeCalendar = (page) => button(page, "Account").waitFor();
const seeScanEnd = (page) => see(page, "Tap to skip, hold to pause");
const storedDays = async (page) => (await storedEntries(page)).map(({ dayKey }) => dayKey.slice(8));

browserTest("the reel plays while it scans, and Keep saves what was shown", async (t) => {
  const { page, context, complaints } = await firstStart({
    "VID_20250228_100000.mp4": {},
    [clipOn("01")]: {},
    [clipOn("02")]: {},
    [clipOn("02", 11)]: { ...OTHER_SCENE, seconds: 4 },
    [clipOn("10")]: {},
    [clipOn("28")]: {},
  });
  const finishScan = await mishaps.stallScan(page, /0328/);
  const readFrames = await watchStage(page);
  const requests = [];
  context.on("request", (request) => requests.push(request.url()));
  await press(page, "Allow access");

  await t.test(
    "days follow in order, never without a picture, on three players at most",
    async () => {
      await seeDay(page, "2025-03-10");
      await see(page, "Finding each day’s best second");
      const all = await readFrames();
      const frames = all.slice(all.findIndex((frame) => frame.dayKey));
      assert.deepEqual(
        [...new Set(frames.map((frame) => frame.dayKey))],
        ["2025-03-01", "2025-03-02", "2025-03-10"],
      );
      assert.ok(frames.every(({ hasPicture, players }) => hasPicture && players <= 3));
    },
  );

  await t.test("a hold pauses and does not skip", async () => {
    await button(page, "Next day").hover();
    await page.mouse.down();
    await seePaused(page, true);
    await page.waitForTimeout(500);
    await page.mouse.up();
    await seePaused(page, false);
    assert.equal((await onStage(page)).dayKey, "2025-03-10");
  });

  await t.test("sound is off until it is switched on", async () => {
    assert.equal((await onStage(page)).muted, true);
    await page.getByRole("switch", { name: "Sound" }).check();
    assert.equal((await onStage(page)).muted, false);
  });

  await press(page, "Drop");
  await button(page, "Mar 10: Left out").waitFor();
  await press(page, "Previous day");
  await seeDay(page, "2025-03-02");
  const video = page.getByTestId("reel-2025-03-02").locator("video");
  const sourceOnShow = async () =>
    clipOn("02", (await video.evaluate(({ duration }) => duration)) > 3.5 ? 11 : 10);
  const firstPick = await video.elementHandle();
  await noteFirstFrames(page);
  await press(page, "Swap");
  await firstPick.waitForElementState("hidden");
  await page.waitForFunction((element) => "firstFrameMs" in element, await video.elementHandle());
  const swappedIn = {
    sourceName: await sourceOnShow(),
    startMs: await video.evaluate(({ firstFrameMs }) => firstFrameMs),
  };

  await t.test("pressed early, Keep finishes the scan first", async () => {
    await press(page, "Keep these days");
    await page.getByRole("progressbar", { name: "Finding each day’s best second" }).waitFor();
    assert.deepEqual(await storedEntries(page), []);
    await finishScan();
    await seeCalendar(page);
    await see(page, "3 days saved");
  });

  await t.test("the swapped second is saved and the dropped day is not", async () => {
    assert.deepEqual(await storedDays(page), ["01", "02", "28"]);
    const entries = await storedEntries(page);
    assert.ok(
      entries.every(({ origin, durationMs }) => origin === "preview" && durationMs === 1000),
    );
    assert.equal(entries[1].sourceName, swappedIn.sourceName);
    assert.ok(
      Math.abs(entries[1].startMs - swappedIn.startMs) < 34,
      `saved ${entries[1].startMs}, shown ${swappedIn.startMs}`,
    );
  });

  await t.test("none of it made a network request", () => {
    assert.ok(requests.some((url) => url.startsWith("blob:")));
    assert.deepEqual(
      requests.filter((url) => !/^(blob|data):/.test(url)),
      [],
    );
  });

  await page.reload();
  await seeCalendar(page);
  assert.deepEqual(complaints, []);
});

browserTest("the reel explains and mends whatever keeps a day out", async (t) => {
  const { page, context, complaints } = await firstStart(
    {
      ...Object.fromEntries(["05", "06", "07"].map((day) => [clipOn(day), {}])),
      [clipOn("08")]: Buffer.alloc(0),
    },
    { reducedMotion: "reduce" },
  );
  await mishaps.limitAccess(page, /0306/);
  await mishaps.putInCloud(page, /0307/);

  await t.test("a page that dies mid-scan offers Retry", async () => {
    const revive = await mishaps.losePage(page);
    await press(page, "Allow access");
    await button(page, "Retry").waitFor();
    await revive();
    await press(page, "Retry");
    await seeScanEnd(page);
  });

  await t.test("with reduced motion nothing plays until asked", async () => {
    await seeDay(page, "2025-03-05");
    assert.equal((await onStage(page)).paused, true);
    await press(page, "Play");
    await seePaused(page, false);
  });

  await t.test("the background pauses it", async () => {
    await mishaps.setInBackground(page, true);
    await seePaused(page, true);
    await mishaps.setInBackground(page, false);
    await seePaused(page, false);
    await press(page, "Pause");
  });

  await t.test("an unreadable file is named", () => see(page, `Mar 8: ${clipOn("08")}`));

  await t.test(
    "limited access offers more, and a scan lost in the background goes on",
    async () => {
      await button(page, "Mar 6: Limited photo access").waitFor();
      const revive = await mishaps.losePage(page);
      await press(page, "Select more");
      await mishaps.setInBackground(page, true);
      await button(page, "Retry").waitFor();
      await revive();
      await mishaps.setInBackground(page, false);
      await button(page, "Mar 6").waitFor();
    },
  );

  await t.test("clips in iCloud are counted, and fetched only on request", async () => {
    await see(page, "1 clip is in iCloud.");
    await context.setOffline(true);
    await press(page, "Download");
    await see(page, "Check your connection");
    assert.deepEqual(await mishaps.downloads(page), []);
    await context.setOffline(false);
    await press(page, "Download");
    await button(page, "Mar 7").waitFor();
  });

  await t.test("a screen reader hears each day that it steps to", async () => {
    await press(page, "Next day");
    await page.locator("[aria-live=polite]", { hasText: "Mar 6Thursday" }).waitFor();
  });

  await t.test("a few days are welcomed", () => see(page, "A few days are a fine start"));

  await t.test("low storage gives both figures and saves nothing", async () => {
    await mishaps.setFreeBytes(page, 120e6);
    await press(page, "Keep these days");
    await see(page, "this needs 500 MB, and 120 MB is free");
    assert.deepEqual(await storedEntries(page), []);
    await mishaps.setFreeBytes(page, 5e9);
  });

  await t.test("a day that fails to save is named, and Retry saves it", async () => {
    const mend = await mishaps.failSaving(page, /0306/);
    await press(page, "Keep these days");
    await see(page, `Mar 6: ${clipOn("06")}`);
    assert.deepEqual(await storedDays(page), ["05", "07"]);
    await mend();
    await press(page, "Retry");
    await seeCalendar(page);
    assert.deepEqual(await storedDays(page), ["05", "06", "07"]);
  });
  assert.deepEqual(complaints, []);
});

const storedFiles = (page) =>
  page.evaluate(async () => {
    const { files, book } = globalThis.diaryContext();
    async function walk(folder) {
      const inside = (await files.list(folder)).map(({ name, isFolder }) =>
        isFolder ? walk(`${folder}/${name}`) : `${folder}/${name}`,
      );
      return (await Promise.all(inside)).flat();
    }
    return (await Promise.all([book.folder, book.cacheFolder, "cache/tmp"].map(walk)))
      .flat()
      .sort();
  });

browserTest("the first start comes back until the user chooses", async (t) => {
  const app = await firstStart(null);
  const { page } = app;

  await t.test("denied access leads to Settings, and from there to the reel", async () => {
    await press(page, "Allow access");
    await page.locator("input[type=file]").dispatchEvent("cancel");
    await see(page, "Capture is disabled");
    await button(page, "Not now").waitFor();
    app.library = await makeLibrary({ "VID_20240101_100000.mp4": {} });
    await press(page, "Open Settings");
  });

  await t.test("with nothing filmed there is nothing to keep", async () => {
    await see(page, "Film a second today");
    assert.equal(await button(page, "Keep these days").count(), 0);
  });

  await t.test("after a kill it is back, and Start fresh mid-scan leaves no file", async () => {
    await page.reload();
    await button(page, "Allow access").waitFor();
    const before = await storedFiles(page);
    app.library = await makeLibrary({ [clipOn("05")]: {}, [clipOn("20")]: {} });
    const finishScan = await mishaps.stallScan(page, /0320/);
    await press(page, "Allow access");
    await seeDay(page, "2025-03-05");
    await press(page, "Start fresh");
    await seeCalendar(page);
    await finishScan();
    for (let tries = 50; tries > 0 && (await storedFiles(page)).length > before.length; tries--) {
      await page.waitForTimeout(200);
    }
    assert.deepEqual(await storedFiles(page), before);
    assert.deepEqual(await storedEntries(page), []);
  });

  await page.reload();
  await seeCalendar(page);
  assert.deepEqual(app.complaints, []);
});
