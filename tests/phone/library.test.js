import fs from "node:fs";
import path from "node:path";
import { Platform } from "react-native";
import { phoneLibrary } from "./doubles/expo-media-library.js";
import { phoneDisk, removePhoneDisk } from "./doubles/expo-file-system.js";
import { assetPages, listCandidates } from "../../diary/dating/candidates.js";
import { fingerprintOf } from "../../diary/dating/fingerprint.js";
import { withMedia } from "../../diary/saving/drafts.js";
import { files } from "../../services/files";
import { library } from "../../services/library";
import { makeMotionPhoto, makePhoto } from "../support/photos.js";
import { makeVideo } from "../support/videos.js";

jest.mock("expo-file-system", () => require("./doubles/expo-file-system.js"));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const NOON = Date.parse("2025-03-04T12:00Z");

const onlyOn = (system) => (name, body) => Platform.OS === system && test(name, body);
const [onIphone, onAndroid] = [onlyOn("ios"), onlyOn("android")];

/** A file in the library's own store. */
function stored(name, content = name) {
  const file = path.join(phoneDisk.root, "DCIM", name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, content);
  return file;
}

async function listed(query) {
  const assets = [];
  for await (const page of assetPages({ library }, query)) assets.push(...page);
  return assets;
}

async function added(fields) {
  const { name } = phoneLibrary.add(fields);
  return (await listed({ withPhotos: true })).find((asset) => asset.name === name);
}

const bytesOf = async (media) => Buffer.from(await media.read(0, media.size));
const textOf = async (asset, options) =>
  String(await withMedia(library.open(asset, options), bytesOf));
const refusalOf = (promise) => promise.catch((error) => error.code);

beforeEach(() => phoneLibrary.reset());

afterEach(() => {
  const all = fs.readdirSync(phoneDisk.root, { recursive: true });
  expect(all.filter((name) => /(^|\/)tmp\/.*\.(mov|mp4)$/.test(name))).toEqual([]);
  expect(phoneDisk.openHandles).toBe(0);
});

afterAll(removePhoneDisk);

test("nothing listens to the library, or asks for music, before the user has answered", async () => {
  Object.assign(phoneLibrary, { access: "undetermined", answer: "limited" });
  const onChange = jest.fn();
  const stop = library.onChange(onChange);
  expect(await library.permission()).toBe("undetermined");
  expect(phoneLibrary.listeners.size).toBe(0);

  expect(await library.requestPermission()).toBe("limited");
  expect(phoneLibrary.askedFor).not.toContain("audio");
  phoneLibrary.listeners.forEach((listener) => listener({}));
  stop();
  phoneLibrary.listeners.forEach((listener) => listener({}));
  expect(onChange).toHaveBeenCalledTimes(1);
});

test("once access is withdrawn, listing and opening say so", async () => {
  const asset = await added({ file: stored("a.mov"), isSealed: true });
  phoneLibrary.access = "none";
  expect(await library.permission()).toBe("denied");
  expect(await refusalOf(library.page({}))).toBe("noAccess");
  expect(await refusalOf(library.open(asset))).toBe("noAccess");
});

test("pages give each clip of an album once, newest first, however many stills lie between", async () => {
  for (let n = 0; n < 2400; n++) {
    const type = n < 700 || n > 2390 ? "video" : "photo";
    phoneLibrary.add({
      name: String(n),
      type,
      takenAt: NOON + n,
      album: n % 100 ? "Trip" : "Other",
    });
  }
  const { id: albumId, count } = (await library.albums()).find(({ title }) => title === "Trip");
  expect(await listed({ albumId, withPhotos: true })).toHaveLength(count);
  const numbers = (await listed({ albumId })).map((asset) => Number(asset.name));
  expect(numbers).toHaveLength(702);
  expect(numbers).toEqual([...new Set(numbers)].sort((a, b) => b - a));
});

test("an asset has one fingerprint, whether it is listed or looked up", async () => {
  for (const [n, seconds] of [1.001, 1.0059, 4.35, 8.2].entries()) {
    phoneLibrary.add({
      name: `${n}.mov`,
      seconds,
      takenAt: NOON + n * 0.7,
      isFavorite: n % 2 === 1,
    });
  }
  const assets = await listed({ fromMs: NOON, toMs: NOON + 10 });
  expect(assets.map((asset) => asset.favourite)).toEqual([true, false, true, false]);
  for (const asset of assets) {
    expect(fingerprintOf(await library.asset(asset.id))).toBe(fingerprintOf(asset));
  }
  phoneLibrary.reset();
  expect(await library.asset(assets[0].id)).toBeNull();
  expect(await refusalOf(library.open(assets[0]))).toBe("missingSource");
});

test("a name with spaces, %, # or Arabic opens", async () => {
  for (const name of ["a b.MOV", "100%.mp4", "%20.mp4", "take #2?.mp4", "رحلة.mp4"]) {
    expect(await textOf(await added({ file: stored(name) }))).toBe(name);
  }
});

test("saving names the file and makes its album once", async () => {
  await files.writeText("film.mp4", "film");
  const save = (name) => library.save("film.mp4", { name, album: "My days" });
  const ids = [await save("2025-03-04.mp4"), await save("2025-03-05.mp4")];
  expect((await library.asset(ids[0])).name).toBe("2025-03-04.mp4");
  expect((await library.asset(ids[1])).name).toBe("2025-03-05.mp4");
  expect(await library.albums()).toMatchObject([{ title: "My days", count: 2 }]);
  expect(await files.readText("film.mp4")).toBe("film");
});

onIphone(
  "smart albums are listed, and under limited access clips are but albums are not",
  async () => {
    phoneLibrary.add({ name: "a.mov", album: "Favorites" });
    expect(await library.albums()).toMatchObject([{ title: "Favorites" }]);
    phoneLibrary.access = "limited";
    expect(await library.albums()).toEqual([]);
    await files.writeText("film.mp4", "film");
    await library.save("film.mp4", { album: "My days" });
    expect(await listed({})).toHaveLength(2);
  },
);

onIphone("a video opens as edited, also where the Photos store cannot be read", async () => {
  for (const isSealed of [false, true]) {
    const file = stored(`${isSealed}.mov`, "edited");
    expect(await textOf(await added({ file, original: stored("whole.mov"), isSealed }))).toBe(
      "edited",
    );
  }
});

onIphone("a video in the Photos store plays by its id", async () => {
  const asset = await added({ file: stored("a.mov") });
  expect(await withMedia(library.open(asset), (media) => media.uri)).toMatch(/^ph:/);
});

onIphone("slow motion opens, whether Photos hands over a file or exports one", async () => {
  for (const isComposed of [false, true]) {
    const file = stored(`${isComposed}.mov`, "slow");
    expect(await textOf(await added({ file, subtypes: ["highFrameRate"], isComposed }))).toBe(
      "slow",
    );
  }
});

onIphone("nothing is fetched from iCloud unasked", async () => {
  const file = stored("far.mov", "far");
  const kinds = [
    { file },
    { file, isSealed: true },
    { file, subtypes: ["highFrameRate"] },
    { paired: file },
  ];
  for (const [n, kind] of kinds.entries()) {
    phoneLibrary.reset();
    const asset = await added({ ...kind, name: String(n), isInCloud: true });
    await library.asset(asset.id);
    expect(await refusalOf(library.open(asset))).toBe("inCloud");
    expect(phoneLibrary.downloads).toEqual([]);
    phoneLibrary.isOnline = false;
    expect(await refusalOf(library.open(asset, { download: true }))).toBe("inCloud");
    phoneLibrary.isOnline = true;
    expect(await textOf(asset, { download: true })).toBe("far");
  }
});

onIphone("a Live Photo opens as its video; one with none, and a still, are reported", async () => {
  const live = await added({ name: "IMG_1.HEIC", paired: stored("IMG_1.MOV") });
  expect(live.kind).toBe("livePhoto");
  expect(await textOf(live)).toBe("IMG_1.MOV");
  const broken = await added({ name: "IMG_2.HEIC", paired: null });
  expect(await refusalOf(library.open(broken, { download: true }))).toBe("missingSource");
  const still = await added({ name: "IMG_3.HEIC", type: "photo" });
  expect(await refusalOf(library.open(still))).toBe("stillPhoto");
});

onAndroid("a video with no date taken, or a copy's, is found by its name", async () => {
  const copiedAt = Date.parse("2025-06-01");
  phoneLibrary.add({ name: "2025-03-04.mp4" });
  phoneLibrary.add({ name: "VID-20250304-WA0001.mp4", takenAt: copiedAt });
  phoneLibrary.add({ name: "2024-01-01.mp4" });
  phoneLibrary.add({ name: "far.mp4", takenAt: copiedAt });
  phoneLibrary.add({ name: "near.jpg", type: "photo", takenAt: NOON });
  phoneLibrary.add({ name: "far.jpg", type: "photo", takenAt: copiedAt });
  const forDay = await listCandidates({ library }, { days: ["2025-03-04"], today: "2025-06-30" });
  expect(forDay("2025-03-04").map((asset) => asset.name)).toEqual([
    "VID-20250304-WA0001.mp4",
    "2025-03-04.mp4",
    "near.jpg",
  ]);
});

onAndroid("an album's title may hold what a folder's name may not", async () => {
  await files.writeText("film.mp4", "film");
  for (const album of ["Mum’s days – Diary", "../a.b 🎉", "यात्रा رحلة", "Mum’s days – Diary"]) {
    await library.save("film.mp4", { album });
  }
  expect(await library.albums()).toMatchObject([
    { title: "Mum_s days - Diary", count: 2 },
    { title: "___a_b _" },
    { title: "यात्रा رحلة" },
  ]);
});

onAndroid("Android 10, which has no favourites, lists its clips", async () => {
  const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(29);
  expect(await added({ name: "a.mp4", takenAt: NOON })).toMatchObject({ favourite: false });
  version.mockRestore();
});

onAndroid("a recording is known by its folder, and plays by its content URI", async () => {
  const asset = await added({ file: stored("Screen recordings/a b.mp4") });
  expect(asset.screenRecording).toBe(true);
  expect(await withMedia(library.open(asset), (media) => media.uri)).toMatch(/^content:/);
});

onAndroid("a Motion Photo opens as its video, and a still is reported with its day", async () => {
  const taken = "2025-03-04T09:00:00+01:00";
  const moving = await added({
    type: "photo",
    file: stored("a.jpg", await makeMotionPhoto({ taken })),
  });
  await withMedia(library.open(moving), async (media) => {
    expect(media.motion).toMatchObject({ keyPhotoMs: 1200, taken: { dayKey: "2025-03-04" } });
    expect((await bytesOf(media)).equals(fs.readFileSync(await makeVideo()))).toBe(true);
  });
  const still = await added({ type: "photo", file: stored("b.jpg", await makePhoto({ taken })) });
  await expect(library.open(still)).rejects.toMatchObject({
    code: "stillPhoto",
    details: { taken: { dayKey: "2025-03-04" } },
  });
});
