import fs from "node:fs";
import path from "node:path";
import { base64 } from "../../services/base64";
import { files } from "../../services/files";
import { stills } from "../../services/stills";
import { createClipWork } from "../../services/video/clips.js";
import { quadrantVideo, readQuadrants } from "../support/quadrants.js";
import { phoneDisk, removePhoneDisk } from "./doubles/expo-file-system.js";
import { thumbnailer } from "./doubles/expo-video.js";
import { liveObjects } from "./doubles/nativeObjects.js";

jest.mock("expo-file-system", () => require("./doubles/expo-file-system.js"));
jest.mock("expo-video", () => require("./doubles/expo-video.js"));
jest.mock("expo-image-manipulator", () => require("./doubles/expo-image-manipulator.js"));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const clips = createClipWork({ files, stills, base64 });
const frameOf = async (jpeg) => jpeg && (await readQuadrants(jpeg)).corners.find(Number.isInteger);
let media;

beforeAll(async () => {
  const name = "clips/يوم #1 100%.mp4";
  await files.writeBytes(name, fs.readFileSync(await quadrantVideo({ rotation: 180 })));
  media = await files.open(name);
});

beforeEach(() => {
  Object.assign(thumbnailer, { batches: [], isBadFrame: () => false });
});

afterEach(() => {
  const cached = fs.readdirSync(path.join(phoneDisk.root, "Caches"), { recursive: true });
  expect(cached.filter((name) => name.includes("."))).toEqual([]);
  expect(liveObjects.size).toBe(0);
});

afterAll(removePhoneDisk);

test("one batch gives the exact frames of an oddly named file, even with a time past its end", async () => {
  const jpegs = await clips.stills(media, [1234, 500, 9000], { maxSide: 160 });
  expect(await Promise.all(jpegs.map(frameOf))).toEqual([37, 15, 59]);
  expect(thumbnailer.batches).toHaveLength(1);
});

test("taking stills does not read the video ahead", async () => {
  thumbnailer.readAheadSeconds = null;
  await clips.stills(media, [0], { maxSide: 160 });
  expect(thumbnailer.readAheadSeconds).toBeLessThan(1);
});

test("a frame that fails costs only its own still", async () => {
  thumbnailer.isBadFrame = (seconds) => seconds >= 1;
  const jpegs = await clips.stills(media, [500, 1000], { maxSide: 160 });
  expect(await Promise.all(jpegs.map(frameOf))).toEqual([15, null]);
  await expect(clips.thumbnail(media, { atMs: 1000 }, "a.jpg")).rejects.toMatchObject({
    code: "noStill",
  });
});

test("a kept clip's thumbnail is turned and framed", async () => {
  await clips.keep(media, { startMs: 700, durationMs: 1000 }, "kept.mov");
  const view = { atMs: 0, rotation: 90, cropRect: { x: 0, y: 0, w: 1, h: 0.5 } };
  await clips.thumbnail(await files.open("kept.mov"), view, "kept.jpg");
  expect(await readQuadrants(base64.encode(await files.readBytes("kept.jpg")))).toEqual({
    size: "180x160",
    corners: ["green", 21, "green", 21],
  });
});

test("a window's stills are fetched four at a time, as they are needed", async () => {
  const stillAt = clips.stillReader(media, await clips.frameTimes(media), { maxSide: 320 });
  expect(await frameOf(await stillAt(5))).toBe(5);
  await stillAt(6);
  expect(thumbnailer.batches.map((times) => times.length)).toEqual([4]);
});
