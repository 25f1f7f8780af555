import assert from "node:assert/strict";
import { generated, makeLibrary, makeVideo } from "../tests/support/videos.js";
import { openCalendar, press, see, storedEntries } from "./support/app.js";
import {
  centreOf,
  dayCell,
  dragFrom,
  openEditor,
  pinchAt,
  quartersOf,
  saveEdit,
  seePicture,
  seeThumbnail,
  shownVideo,
  slider,
} from "./support/capture.js";
import { browserTest } from "./support/test.js";
import { visitorOf } from "./tour/visitor.js";

const [TURNED, FRAMED, LONG, HEVC] = ["2025-05-01", "2025-05-02", "2025-05-03", "2025-05-04"];

/** Red and green over blue and yellow. */
const QUARTERED = {
  picture: "color=c=red",
  filter: [
    [160, 0, "lime"],
    [0, 90, "blue"],
    [160, 90, "yellow"],
  ]
    .map(([x, y, colour]) => `drawbox=${x}:${y}:160:90:${colour}:fill`)
    .join(),
};

async function makeClips() {
  const second = await makeVideo({ seconds: 1, size: "64x36", sound: null });
  return makeLibrary({
    [`${TURNED}.mp4`]: { ...QUARTERED, rotation: 180 },
    [`${FRAMED}.mp4`]: QUARTERED,
    [`${LONG}.mp4`]: await generated(["-stream_loop", 599, "-i", second, "-c", "copy"]),
    [`${HEVC}.mp4`]: await generated([
      ...["-i", await makeVideo({ seconds: 2 }), "-c:a", "copy"],
      ...["-c:v", "libx265", "-preset", "ultrafast", "-tag:v", "hvc1"],
    ]),
  });
}

browserTest("the clip editor", async (t) => {
  const library = await makeClips();
  const { page, complaints } = await openCalendar({ library, today: "2025-05-05", hasTouch: true });
  const guide = page.getByTestId("guide");
  const entryOn = async (day) => (await storedEntries(page)).find(({ dayKey }) => dayKey === day);

  async function quartersOfVideo(within = shownVideo(page)) {
    await seePicture(page);
    return quartersOf(within);
  }

  /** From the editor: saves, and checks that it, the thumbnail and the viewer show the same. */
  async function assertShownEverywhere(dayKey, expected) {
    assert.deepEqual(await quartersOfVideo(guide), expected);
    await saveEdit(page);
    await seeThumbnail(page, dayKey);
    await page.getByTestId("confetti").waitFor({ state: "detached" });
    assert.deepEqual(await quartersOf(dayCell(page, dayKey)), expected);
    await dayCell(page, dayKey).click();
    assert.deepEqual(await quartersOfVideo(shownVideo(page).locator("../..")), expected);
    await press(page, "Back");
  }

  await t.test("180° in the file and 90° by the user are each applied once", async () => {
    await openEditor(page, TURNED, `${TURNED}.mp4`);
    assert.deepEqual(await quartersOfVideo(), ["rg", "b", "g", "r"]);
    await press(page, "Rotate");
    await assertShownEverywhere(TURNED, ["g", "rg", "r", "b"]);
  });

  await t.test("leaving with changes asks first", async () => {
    await openEditor(page, FRAMED, `${FRAMED}.mp4`);
    await press(page, "Zoom in");
    await press(page, "Back");
    await press(page, "Keep editing");
    assert.equal(await slider(page, "Zoom").getAttribute("aria-valuetext"), "150%");
    await press(page, "Back");
    await press(page, "Discard");
    await guide.waitFor({ state: "detached" });
    await press(page, "Back");
    assert.equal(await entryOn(FRAMED), undefined);
  });

  await t.test(
    "a pinch enlarges what is under the fingers, and a drag stops at the edge",
    async () => {
      await openEditor(page, FRAMED, `${FRAMED}.mp4`);
      const { x, y, width, height } = await centreOf(guide);
      await pinchAt(page, { x: x - width / 4, y: y - height / 4 }, 10, 180);
      assert.deepEqual(await quartersOfVideo(guide), ["r", "r", "r", "r"]);
      for (let turn = 0; turn < 3; turn++)
        await dragFrom(page, { x: x + 170, y: y - 80 }, -340, 160);
      await assertShownEverywhere(FRAMED, ["g", "g", "g", "g"]);
      const { cropRect } = await entryOn(FRAMED);
      assert.deepEqual([cropRect.x, cropRect.y], [1 - cropRect.w, 0]);
    },
  );

  await t.test("a saved day is reframed and retrimmed without a gesture", async () => {
    await dayCell(page, FRAMED).click();
    await press(page, "Edit");
    await page.getByRole("radio", { name: "9:16" }).click();
    for (const key of ["Left", "Left", "Left", "Left", "Right"]) {
      await slider(page, "Zoom").press(`Arrow${key}`);
    }
    await slider(page, "Position in the video").press("ArrowRight");
    await slider(page, "Highlight start").press("ArrowRight");
    await press(page, "Length: 1 s");
    await saveEdit(page);
    const { cropRect, startMs, durationMs } = await entryOn(FRAMED);
    const sides = Object.values(cropRect).map((side) => side.toFixed(3));
    assert.deepEqual(sides, ["0.652", "0.000", "0.316", "1.000"]);
    assert.deepEqual([startMs, durationMs], [1100, 1500]);
    await press(page, "Back");
  });

  await t.test(
    "a ten-minute video plays on, and its last second is reached to the frame",
    async () => {
      await openEditor(page, LONG, `${LONG}.mp4`);
      await press(page, "Play all");
      const line = await centreOf(slider(page, "Position in the video"));
      await page.mouse.click(line.x, line.y);
      const video = await shownVideo(page).elementHandle();
      const jumpedTo = await page.waitForFunction(
        (it) => it.currentTime > 250 && it.currentTime,
        video,
      );
      await page.waitForFunction(([it, from]) => it.currentTime > from + 1.2, [video, jumpedTo]);
      await press(page, "Pick here");
      await see(page, /^(4:5|5:[01])\d\.\d\d$/);

      await dragFrom(page, line, line.width / 2 + 20);
      await see(page, "9:59.00");
      await press(page, "One frame earlier");
      await press(page, "One frame earlier");
      await press(page, "One frame earlier");
      await see(page, "9:58.90");
      await press(page, "One frame later");
      await see(page, "9:58.93");
      await saveEdit(page);
      assert.equal((await entryOn(LONG)).startMs, 598_934);
    },
  );

  await t.test(
    "a clip that the browser cannot decode says so, and is still saved",
    async (step) => {
      const canPlay = () =>
        document.createElement("video").canPlayType('video/mp4; codecs="hvc1.1.6.L93.B0"');
      if (await page.evaluate(canPlay)) return step.skip("This Chromium plays HEVC.");
      await openEditor(page, HEVC, `${HEVC}.mp4`);
      await see(page, "You can still save it.");
      await saveEdit(page);
      await press(page, "May 4, 2025, captured");
      await see(page, "This video can’t be played on this device.");
      await press(page, "Back");
    },
  );

  await t.test("with its source deleted, a day still plays, turns and trims", async () => {
    await page.evaluate(() => {
      const gone = Object.assign(new Error("Gone."), { code: "missingSource", expected: true });
      Object.assign(globalThis.diaryServices.library, {
        asset: async () => null,
        open: () => Promise.reject(gone),
      });
    });
    await dayCell(page, FRAMED).click();
    await press(page, "Edit");
    await see(page, "The original video is not available");
    await press(page, "Rotate");
    await press(page, "Length: 1.5 s");
    await dragFrom(page, await centreOf(page.getByTestId("window")), 200);
    await saveEdit(page);
    const { startMs, durationMs, clipStartMs, rotation } = await entryOn(FRAMED);
    assert.deepEqual([startMs, durationMs, clipStartMs, rotation], [1600, 1000, 1100, 90]);
    assert.deepEqual(await quartersOfVideo(shownVideo(page).locator("../..")), [
      "rg",
      "g",
      "rg",
      "g",
    ]);
  });
  assert.deepEqual(complaints, []);
});

browserTest("in Arabic the timeline still runs from left to right", async () => {
  const library = await makeLibrary({ [`${TURNED}.mp4`]: { seconds: 10 } });
  const { page } = await openCalendar({ library, today: "2025-05-05" });
  await press(page, "Account");
  await press(page, /^Language/);
  await page.getByRole("radio", { name: "العربية" }).click();
  await visitorOf(page, "ar").press("common.back");
  await openEditor(page, TURNED, `${TURNED}.mp4`);
  const bracket = await centreOf(page.getByTestId("window"));
  assert.ok(bracket.x < 100, `The first second is drawn at ${bracket.x}.`);
  await dragFrom(page, bracket, 180);
  await saveEdit(page);
  assert.equal((await storedEntries(page))[0].startMs, 3000);
});
