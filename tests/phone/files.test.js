import fs from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { openBook } from "../../diary/book/index.js";
import { files } from "../../services/files";
import { phoneDisk, removePhoneDisk } from "./doubles/expo-file-system.js";

jest.mock("expo-file-system", () => require("./doubles/expo-file-system.js"));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const names = async (folder) => (await files.list(folder)).map(({ name }) => name).sort();

function restart() {
  Object.assign(phoneDisk, { freeBytes: 64e9, beforeChange() {} });
}

/** Resolves to whether `work` ended before the kill, which comes after `changes` disk changes. */
async function finishesWithin(changes, work) {
  phoneDisk.beforeChange = () => {
    if (changes-- <= 0) throw new Error("killed");
  };
  await work().catch(() => {});
  restart();
  return changes >= 0;
}

afterEach(restart);
afterAll(removePhoneDisk);

test("a file written out of order reads back by range, and leaves no handle open", async () => {
  const writer = await files.create("a/b/clip.mov");
  await writer.write(4, Uint8Array.of(5, 6));
  await writer.write(0, Uint8Array.of(0, 1, 2, 3, 4).subarray(1));
  await writer.close();

  const media = await files.open("a/b/clip.mov");
  expect(media).toMatchObject({ name: "clip.mov", size: 6, uri: files.uri("a/b/clip.mov") });
  expect([...media.read(3, 5)]).toEqual([4, 5]);
  expect([...media.read(0, 99)]).toEqual([1, 2, 3, 4, 5, 6]);
  media.close();
  expect(phoneDisk.openHandles).toBe(0);
});

test("what is missing is null or empty, and removing it is fine", async () => {
  expect(await files.readText("no/such.json")).toBeNull();
  expect(await files.size("no/such.json")).toBeNull();
  expect(await files.list("no")).toEqual([]);
  await files.remove("no/such.json");
  await expect(files.open("no/such.mov")).rejects.toThrow();
});

test("cache/ lies in the OS's cache, and a sweep takes only temporary files", async () => {
  await files.writeBytes(files.temporary("jpg"), Uint8Array.of(1));
  await files.writeText("cache/users/u/scores.json", "{}");
  await files.sweep();
  expect(fs.readdirSync(`${phoneDisk.root}/Caches/tmp`)).toEqual([]);
  expect(fs.readdirSync(`${phoneDisk.root}/Caches/users/u`)).toEqual(["scores.json"]);
});

test("names with spaces, %, # and Arabic stay as they are", async () => {
  const name = "يوم 100% #1.mp4";
  await files.writeBytes(`odd/${name}`, Uint8Array.of(7));
  expect(await files.list("odd")).toMatchObject([{ name, isFolder: false, size: 1 }]);
  expect([...(await files.readBytes(`odd/${name}`))]).toEqual([7]);
});

test("files and folders move and copy into folders that do not exist yet", async () => {
  await files.writeText("from/one/a.json", "a");
  await files.writeText("copies/a.json", "old");
  await files.copy("from/one/a.json", "copies/a.json");
  await files.move("from/one", "to/deep/two");
  expect(await files.readText("copies/a.json")).toBe("a");
  expect(await files.readText("to/deep/two/a.json")).toBe("a");
  expect(await names("from")).toEqual([]);
});

test("killed at any step of two overwrites in a row, a text is one of the three, whole", async () => {
  for (let first = 0, finished = false; !finished; first++) {
    for (let second = 0; second < 6; second++) {
      await files.writeText("texts/day.json", "one");
      finished = await finishesWithin(first, () => files.writeText("texts/day.json", "two"));
      await finishesWithin(second, () => files.writeText("texts/day.json", "three"));
      expect(await names("texts")).toEqual(["day.json"]);
      expect(await files.readText("texts/day.json")).toMatch(
        finished ? /^(two|three)$/ : /^(one|two|three)$/,
      );
      await files.remove("texts/day.json");
      expect(await files.readText("texts/day.json")).toBeNull();
    }
  }
});

test.each([
  ["Android's message", "write failed: ENOSPC (No space left on device)", 64e9],
  ["an iPhone's translated message", "Das Volume hat nicht genügend Speicherplatz.", 4096],
])("a full disk is named, from %s", async (_, message, freeBytes) => {
  const writer = await files.create("full/clip.mov");
  phoneDisk.freeBytes = freeBytes;
  phoneDisk.beforeChange = () => {
    throw new Error(message);
  };
  await expect(writer.write(0, Uint8Array.of(1))).rejects.toMatchObject({ code: "diskFull" });
  await expect(files.writeText("full/a.json", "a")).rejects.toMatchObject({ code: "diskFull" });
  await writer.close();
});

test("a clip is found after the document folder's path changes, as in an iOS update", async () => {
  const open = () =>
    openBook({ storage: AsyncStorage, files, clock: Date, newId: () => "first", userId: "u" });
  const book = await open();
  const entry = { id: "e", journalId: "first", dayKey: "2025-03-04" };
  const { localClipPath } = book.pathsFor(entry);
  await files.writeBytes(localClipPath, Uint8Array.of(1, 2));
  await book.put({ ...entry, localClipPath });

  fs.renameSync(phoneDisk.root, (phoneDisk.root += "-updated"));
  const found = await (await open()).entry("first", "2025-03-04");
  expect(files.uri(found.localClipPath)).toContain("-updated/Documents/");
  expect([...(await files.readBytes(found.localClipPath))]).toEqual([1, 2]);
});
