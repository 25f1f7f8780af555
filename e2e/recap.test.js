import assert from "node:assert/strict";
import {
  colourAt,
  decodeErrors,
  frameOf,
  hasDate,
  hasWatermark,
  isEndCard,
  nameOf,
} from "../tests/support/films.js";
import { ffprobe, makeLibrary } from "../tests/support/videos.js";
import { button, openCalendar, press, screenshot, see, storedEntries } from "./support/app.js";
import { captureDay, seePicture } from "./support/capture.js";
import { setFreeBytes, setInBackground, stallNextRender } from "./support/mishaps.js";
import { browserTest } from "./support/test.js";
import { becomePaid } from "./support/tier.js";

const COLOURS = { "2025-03-10": "0xc05050", "2025-03-12": "0x5050c0" };

const choice = (page, name) => page.getByRole("radio", { name, exact: true });

/** The Recap Builder, over a diary with a red day and then a blue one. */
async function openBuilder() {
  const clips = Object.entries(COLOURS).map(([dayKey, colour]) => [
    `${dayKey}.mp4`,
    { seconds: 1, picture: `color=c=${colour}` },
  ]);
  const library = await makeLibrary(Object.fromEntries(clips));
  const app = await openCalendar({ library, today: "2025-03-14" });
  for (const dayKey of Object.keys(COLOURS)) await captureDay(app.page, dayKey);
  await press(app.page, "Recap");
  return app;
}

/** Presses a button that ends in a download, and resolves to the file's path. */
async function downloadBy(page, name) {
  await button(page, name).waitFor({ timeout: 240_000 });
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, name)]);
  return download.path();
}

async function readFrame(file, seconds) {
  const frame = await frameOf(file, seconds);
  if (isEndCard(frame)) return "end card";
  const marks = [hasDate(frame) && "date", hasWatermark(frame) && "watermark"];
  return [nameOf(colourAt(frame, 0.5, 0.5)), ...marks].filter(Boolean).join(" ");
}

const readFilm = (file, times) => Promise.all(times.map((seconds) => readFrame(file, seconds)));

async function startStalledRender(page, name) {
  await stallNextRender(page);
  await press(page, name);
  await page.locator('[role="progressbar"][aria-valuenow="40"]').waitFor();
}

browserTest(
  "acceptance 8: a free recap has 4K locked, the watermark and the end card",
  async () => {
    const { page, complaints } = await openBuilder();
    await choice(page, "Last Year").click();
    await see(page, "No clips in this range");
    assert.ok(await button(page, "Render").isDisabled());

    await choice(page, "All Time").click();
    await see(page, "2 clips");
    await choice(page, "4K, locked").click();
    await see(page, "Yearly");
    await press(page, "Back");
    assert.ok(await choice(page, "1080p").isChecked());
    await page.getByRole("switch", { name: "Show the date" }).click();
    await screenshot(page, "recap-builder");

    await press(page, "Render");
    const film = await downloadBy(page, "Share");
    await seePicture(page);
    await screenshot(page, "recap-result");
    const { video, sound } = await ffprobe(film);
    assert.deepEqual([video.width, video.height, sound.codec_name], [1080, 1920, "aac"]);
    assert.deepEqual(await readFilm(film, [0.5, 1.5, 3]), [
      "red watermark",
      "blue watermark",
      "end card",
    ]);
    assert.equal(await decodeErrors(film), "");

    await page.reload();
    await press(page, "Recap");
    await press(page, /Mar 10, 2025 – Mar 14, 2025/);
    await seePicture(page);
    await press(page, "Delete");
    await see(page, "Delete this recap?");
    await button(page, "Delete").last().click();
    await button(page, "Render").waitFor();
    assert.equal(await page.getByText("Earlier recaps").count(), 0);
    assert.deepEqual(complaints, []);
  },
);

browserTest("acceptance 9: a paid recap is 3840×2160, dated, with no watermark", async () => {
  const { page } = await openBuilder();
  await becomePaid(page);
  await choice(page, "4K").click();
  await choice(page, "Landscape").click();
  await press(page, "Render");
  const film = await downloadBy(page, "Save to Photos");
  const { video } = await ffprobe(film);
  assert.deepEqual([video.width, video.height], [3840, 2160]);
  assert.deepEqual(await readFilm(film, [0.5, 1.5, 3]), ["red date", "blue date", "end card"]);
});

browserTest(
  "a render is refused, cancelled, interrupted, and goes on without a lost day",
  async () => {
    const { page, complaints } = await openBuilder();
    await choice(page, "720p").click();
    await choice(page, "Custom").click();
    await page.getByLabel("From", { exact: true }).fill("2025-03-11");
    await see(page, "1 clip ");
    await page.getByLabel("From", { exact: true }).fill("2025-03-01");
    await setFreeBytes(page, 120e6);
    await press(page, "Render");
    await see(page, "this needs 500 MB, and 120 MB is free");
    await screenshot(page, "recap-refused");
    await setFreeBytes(page, 9e9);

    await startStalledRender(page, "Render");
    await screenshot(page, "recap-rendering");
    await press(page, "Back");
    await press(page, "Keep going");
    await press(page, "Cancel");
    await button(page, "Render").waitFor();
    assert.equal(await button(page, "Retry").count(), 0);

    await startStalledRender(page, "Render");
    await setInBackground(page, true);
    await see(page, "Rendering stopped when you left the app");
    await setInBackground(page, false);
    await startStalledRender(page, "Retry");
    const [lost] = await storedEntries(page);
    await page.evaluate((path) => globalThis.diaryServices.files.remove(path), lost.localClipPath);
    await page.reload();

    await press(page, "Recap");
    await press(page, "Retry");
    await see(page, "The clip of March 10, 2025");
    await screenshot(page, "recap-failed");
    await press(page, "Go on without this day");
    const film = await downloadBy(page, "Share");
    assert.deepEqual(await readFilm(film, [0.5, 2]), ["blue date watermark", "end card"]);

    await press(page, "Back");
    await button(page, "Render").waitFor();
    await press(page, "Back");
    await press(page, "Account");
    await see(page, "Transfer speed");
    await button(page, "Run the test again").scrollIntoViewIfNeeded();
    await screenshot(page, "self-test");
    await press(page, /Save all highlights/);
    assert.deepEqual(await readFilm(await downloadBy(page, "Save 2 highlights"), [0.5]), ["blue"]);
    await see(page, "The clip of March 10, 2025");
    await button(page, "Save 1 highlight").waitFor();
    await screenshot(page, "save-all");
    assert.deepEqual(complaints, []);
  },
);
