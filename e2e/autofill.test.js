import assert from "node:assert/strict";
import { makeLivePhoto, makePhoto } from "../tests/support/photos.js";
import { makeLibrary } from "../tests/support/videos.js";
import { button, finishSyncing, openCalendar, press, see, storedEntries } from "./support/app.js";
import { dayCell } from "./support/capture.js";
import * as mishaps from "./support/mishaps.js";
import { seeDay } from "./support/reel.js";
import { browserTest } from "./support/test.js";

const clipOn = (day) => `VID_202503${day}_100000.mp4`;
const clipsOn = (days) => Object.fromEntries(days.map((day) => [clipOn(day), {}]));
const tile = (page, day) => page.getByRole("checkbox", { name: `Mar ${day}:` });
const storedDays = async (page) => (await storedEntries(page)).map(({ dayKey }) => dayKey.slice(8));

/** The Autofill Sheet on 10 March. Access is granted there, so that nothing is scanned before. */
async function openAutofill(contents, prepare) {
  const app = await openCalendar({ today: "2025-03-10" });
  app.library = await makeLibrary(contents);
  const prepared = await prepare(app);
  await press(app.page, "Autofill");
  await button(app.page, "Allow access").last().click();
  return { ...app, prepared };
}

async function goOffline(app) {
  await finishSyncing(app);
  await app.context.setOffline(true);
}

browserTest(
  "acceptance 5: autofill fills the 6 of 10 empty days that have media, offline",
  async () => {
    const filmed = ["01", "02", "04", "06", "07", "10"];
    const { page, complaints } = await openAutofill(
      { ...clipsOn([...filmed, "11"]), "VID_20250228_100000.mp4": {} },
      goOffline,
    );
    await see(page, "10 empty days");
    await button(page, "Confirm 6 days").waitFor();
    await see(page, "Mar 3 · Mar 5 · Mar 8 – Mar 9");
    assert.deepEqual(await storedEntries(page), []);

    await press(page, "Confirm 6 days");
    await see(page, "6 days saved");
    assert.deepEqual(await storedDays(page), filmed);
    assert.ok((await storedEntries(page)).every(({ origin }) => origin === "autofill"));

    await press(page, "Next: February 2025");
    await see(page, "28 empty days");
    await press(page, "Confirm 1 day");
    await see(page, "1 day saved");
    assert.equal((await storedEntries(page))[0].dayKey, "2025-02-28");
    await press(page, "Undo");
    await see(page, "1 day is empty again");
    assert.deepEqual(await storedDays(page), filmed);
    assert.deepEqual(complaints, []);
  },
);

browserTest("acceptance 6: autofill uses a Live Photo around its key moment, offline", async () => {
  const keyPhotoMs = 2000;
  const live = (day) => makeLivePhoto({ keyPhotoMs, taken: `2025-03-${day}T09:30:00+01:00` });
  const [alone, besideVideo] = [await live("04"), await live("05")];
  const { page } = await openAutofill(
    {
      "IMG_0001.jpg": alone.still,
      "IMG_0001.mov": alone.movie,
      "IMG_0002.jpg": besideVideo.still,
      "IMG_0002.mov": besideVideo.movie,
      ...clipsOn(["05"]),
    },
    goOffline,
  );
  await page.getByRole("checkbox", { name: "Mar 4: Live Photo" }).waitFor();
  await press(page, "Confirm 2 days");
  await see(page, "2 days saved");

  const [entry, nextDay] = await storedEntries(page);
  assert.equal(entry.sourceType, "livePhoto");
  assert.equal(entry.durationMs, 1500);
  assert.ok(Math.abs(entry.startMs + entry.durationMs / 2 - keyPhotoMs) < 34);
  assert.equal(nextDay.sourceType, "video");
});

browserTest("a month is reviewed, confirmed and undone", async (t) => {
  const {
    page,
    complaints,
    prepared: finishScan,
  } = await openAutofill(
    {
      ...clipsOn(["02", "03", "07", "08", "09"]),
      [clipOn("01")]: { seconds: 8 },
      "IMG_20250304_100000.jpg": await makePhoto(),
      "screen-20250305-073000.mp4": {},
      [clipOn("06")]: Buffer.from("This is not a video."),
    },
    async (app) => {
      await mishaps.putInCloud(app.page, /0309/);
      return mishaps.stallScan(app.page, /0307/);
    },
  );

  await t.test("tiles can be reviewed during the scan, which Cancel stops", async () => {
    await tile(page, 2).uncheck();
    await tile(page, 5).waitFor();
    await press(page, "Cancel");
    await button(page, "Confirm 2 days").waitFor();
    await finishScan();
    await press(page, "Continue");
    await button(page, "Confirm 4 days").waitFor();
  });

  await t.test("every day left empty says why", async () => {
    const reasons = ["Photos only", "Could not be read", "In iCloud", "Nothing filmed"];
    for (const [index, day] of [4, 6, 9, 10].entries()) {
      const row = page.getByText(reasons[index], { exact: true }).locator("..");
      assert.equal(await row.textContent(), `${reasons[index]}Mar\u00a0${day}`);
    }
    const recording = { name: "Mar 5: Only a screen recording", checked: false };
    await page.getByRole("checkbox", recording).waitFor();
  });

  await t.test("iCloud clips are downloaded only on request", async () => {
    assert.deepEqual(await mishaps.downloads(page), []);
    await press(page, "Download");
    await button(page, "Confirm 5 days").waitFor();
    assert.deepEqual(await mishaps.downloads(page), [clipOn("09")]);
  });

  await t.test("tiles take turns on three players", async () => {
    for (const day of [1, 7]) {
      await tile(page, day).locator("video").waitFor();
      assert.ok((await page.locator("video").count()) <= 3);
    }
  });

  await t.test("the month plays as a reel of its ticked days", async () => {
    await press(page, "Play the month");
    await seeDay(page, "2025-03-03");
    await button(page, "Mar 2: Left out").waitFor();
    await press(page, "Show all days");
  });

  await t.test("a swap and an adjustment are not lost without a question", async () => {
    await press(page, "Mar 1: Swap");
    await tile(page, 1)
      .getByText(/^2\/\d$/)
      .waitFor();
    await press(page, "Mar 3: Adjust");
    await press(page, "Rotate");
    await press(page, "Done");
    await page.getByRole("checkbox", { name: "Mar 3: Adjusted by you" }).waitFor();
    await press(page, "Close");
    await see(page, "Leave without saving?");
    await press(page, "Cancel");
  });

  await t.test("one failed day is named and costs no other", async () => {
    const mend = await mishaps.failSaving(page, /0308/);
    await press(page, "Confirm 5 days");
    await see(page, "4 days saved");
    await see(page, `Mar 8: ${clipOn("08")}`);
    await mend();
    await press(page, "Retry");
    await see(page, "5 days saved");
    assert.deepEqual(await storedDays(page), ["01", "03", "07", "08", "09"]);
    assert.equal((await storedEntries(page))[1].rotation, 90);
  });

  await t.test(
    "after a restart the deselected pick is unticked, and Undo still works",
    async () => {
      await page.reload();
      await press(page, "Autofill March 2025");
      await button(page, "Allow access").last().click();
      const declined = { name: "Mar 2: You left this out before", checked: false };
      await page.getByRole("checkbox", declined).waitFor();
      await see(page, "Autofill added 5 days to this month.");
      await press(page, "Undo");
      await see(page, "Undo this autofill?");
      await button(page, "Undo").last().click();
      await see(page, "10 empty days");
      assert.deepEqual(await storedEntries(page), []);
    },
  );
  assert.deepEqual(complaints, []);
});

browserTest("a full month says so, and a pick that was deleted comes back unticked", async () => {
  const library = await makeLibrary(clipsOn(["01"]));
  const { page } = await openCalendar({ library, today: "2025-03-01" });
  await press(page, "Autofill");
  await press(page, "Confirm 1 day");
  await press(page, "Done");
  await press(page, "Autofill");
  await see(page, "This month is complete");
  await press(page, "Close");

  await dayCell(page, "2025-03-01").click();
  await press(page, "Delete");
  await press(page.getByRole("dialog"), "Delete");
  await press(page, "Autofill March 2025");
  await page.getByRole("checkbox", { name: "You left this out before", checked: false }).waitFor();
});
