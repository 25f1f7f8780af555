import assert from "node:assert/strict";
import fs from "node:fs";
import { quadrantVideo, readQuadrants } from "../tests/support/quadrants.js";
import { generated, needsRealMedia, realMedia } from "../tests/support/videos.js";
import { launchApp } from "./support/app.js";
import { browserTest } from "./support/test.js";

async function openPage() {
  const { page } = await launchApp();
  await page.waitForFunction(() => globalThis.diaryServices);
  return page;
}

const takeStills = (page, file, timesMs, options) =>
  page.evaluate(
    ([text, ...request]) => {
      const bytes = Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0));
      const media = { size: bytes.length, read: (start, end) => bytes.slice(start, end) };
      return globalThis.diaryServices.video.stills(media, ...request);
    },
    [fs.readFileSync(file, "base64"), timesMs, options],
  );

browserTest("the browser's stills are the exact frames, turned and framed", async () => {
  const page = await openPage();
  async function stillsOf(...request) {
    const jpegs = await takeStills(page, ...request);
    const stills = await Promise.all(jpegs.map(readQuadrants));
    return stills.map(({ size, corners }) => `${size} ${corners}`);
  }

  const turned = await quadrantVideo({ rotation: 180 });
  assert.deepEqual(await stillsOf(turned, [1234, 500, 9000], { maxSide: 100, rotation: 90 }), [
    "56x100 green,37,red,blue",
    "56x100 green,15,red,blue",
    "56x100 green,59,red,blue",
  ]);

  const portrait = await quadrantVideo({ rotation: 90 });
  const lowerHalf = { maxSide: 400, cropRect: { x: 0, y: 0.5, w: 1, h: 0.5 } };
  assert.deepEqual(await stillsOf(portrait, [700], lowerHalf), ["180x160 21,green,21,green"]);

  const openGroups = ["-x264-params", "keyint=16:open-gop=1:scenecut=0:b-adapt=0:bframes=2"];
  const leaning = await generated([
    "-i",
    await quadrantVideo(),
    "-crf",
    10,
    "-c:v",
    "libx264",
    ...openGroups,
  ]);
  assert.deepEqual(await stillsOf(leaning, [534, 1600, 1700], { maxSide: 160 }), [
    "160x90 red,green,blue,16",
    "160x90 red,green,blue,48",
    "160x90 red,green,blue,51",
  ]);
});

browserTest("the browser loses no still of a real iPhone's H.264", needsRealMedia, async () => {
  const page = await openPage();
  for (const row of realMedia().filter((row) => row.codec === "h264" && row.expectedLocalDay)) {
    const jpegs = await takeStills(page, row.path, [0, 500, 2000], { maxSide: 160 });
    assert.deepEqual(jpegs.map(Boolean), [true, true, true], row.file);
  }
});
