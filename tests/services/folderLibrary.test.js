import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { withMedia } from "../../diary/saving/drafts.js";
import { albumsOf, itemsAmong } from "../../services/library/folderRules.js";
import { openWatched, placeWith, SHORT_CLIP } from "../support/albums.js";
import { makeMotionPhoto, makePhoto } from "../support/photos.js";
import { ffprobe } from "../support/videos.js";

const kindsAmong = (paths) => Object.fromEntries(itemsAmong(paths).map((i) => [i.id, i.kind]));

test("a picture and a video of one name are a Live Photo, in any case and either accent form", () => {
  const paths = ["IMG_1.HEIC", "IMG_1.JPG", "img_1.mov", "caf\u00e9.jpg", "cafe\u0301.MP4"];
  assert.deepEqual(kindsAmong([...paths, "Trip/IMG_1.MOV", "IMG_2.JPEG"]), {
    "img_1.mov": "livePhoto",
    "cafe\u0301.MP4": "livePhoto",
    "Trip/IMG_1.MOV": "video",
    "IMG_2.JPEG": "photo",
  });
});

test("hidden files and sidecars are no items, but a video that cannot be read is one", () => {
  const clutter = [
    ...["._a.mp4", "._a.jpg", ".DS_Store", ".trashed-1-b.mp4", ".thumbnails/a.jpg"],
    ...["__MACOSX/a.mp4", "Trip/@eaDir/a.mp4/film.mp4", "a.AAE", "a.mp4.json", "a.LRV", "a.THM"],
  ];
  assert.deepEqual(kindsAmong(["a.mp4", "old.AVI", ...clutter]), {
    "a.mp4": "video",
    "old.AVI": "video",
  });
});

test("an album holds everything beneath it", () => {
  const items = itemsAmong(["a.mp4", "Trip/b.mp4", "Trip/Day 2/c.mp4", "Trip 2/d.jpg", "x/y.txt"]);
  assert.deepEqual(
    albumsOf(items, "Videos").map(({ title, count }) => `${title}: ${count}`),
    ["Videos: 4", "Trip 2: 1", "Trip: 2", "Trip/Day 2: 1"],
  );
});

test("pages cover an album once, and odd names open", async (t) => {
  const names = [
    "a b.mp4",
    "100%.mp4",
    "%20.mp4",
    "#1?.MP4",
    "رحلة.mp4",
    "-i 'x'.mp4",
    "Day/z.mov",
  ];
  const contents = [...names.map((name) => `Trip/${name}`), "Trip 2/other.mp4"];
  const place = await placeWith(Object.fromEntries(contents.map((name) => [name, SHORT_CLIP])));
  fs.symlinkSync(place.libraryDir, path.join(place.libraryDir, "Trip/loop"));
  const { library, video } = await openWatched(t, place);

  const assets = [];
  let after;
  do {
    const page = await library.page({ albumId: "Trip/", limit: 3, after });
    assets.push(...page.assets);
    after = page.next;
  } while (after);
  assert.deepEqual(assets.map(({ id }) => id).sort(), contents.slice(0, -1).sort());

  for (const asset of assets) {
    assert.deepEqual(await library.asset(asset.id), asset);
    await withMedia(library.open(asset), async (media) => {
      assert.equal((await video.probe(media)).width, 64);
      assert.ok(fs.existsSync(fileURLToPath(media.uri)));
    });
  }

  fs.rmSync(path.join(place.libraryDir, assets[0].id));
  assert.equal(await library.asset(assets[0].id), null);
  await assert.rejects(library.open(assets[0]), { code: "missingSource" });
});

test("a Motion Photo opens as its video, whose copy goes when it is closed", async (t) => {
  const place = await placeWith({
    "moves.JPG": await makeMotionPhoto({ ...SHORT_CLIP, keyPhotoMs: 700 }),
    "still.jpg": await makePhoto(),
  });
  const { library, video, files } = await openWatched(t, place);
  const asset = await library.asset("moves.JPG");
  const facts = await withMedia(library.open(asset), async (media) => {
    assert.equal((await ffprobe(fileURLToPath(media.uri))).video.nb_frames, "36");
    return video.probe(media);
  });
  assert.equal(facts.keyPhotoMs, 700);
  assert.deepEqual(await files.list("cache/tmp"), []);
  assert.deepEqual(await withMedia(library.open(asset, { bytesOnly: true }), video.probe), facts);
  await assert.rejects(library.open(await library.asset("still.jpg")), { code: "stillPhoto" });
});

test("a saved file joins its album, and never overwrites another", async (t) => {
  const { library, files } = await openWatched(t, await placeWith({}));
  await files.writeText("film.mp4", "film");
  const save = () => library.save("film.mp4", { name: "2025-03-04.mp4", album: "../Days" });
  assert.deepEqual(
    [await save(), await save()],
    ["_._Days/2025-03-04.mp4", "_._Days/2025-03-04 (1).mp4"],
  );
  assert.equal((await library.albums())[1].count, 2);
});

test("either file of a Live Photo names it", async (t) => {
  const place = await placeWith({
    "CAF\u00c9.HEIC": Buffer.alloc(1),
    "cafe\u0301.mov": SHORT_CLIP,
  });
  const { library } = await openWatched(t, { dataDir: place.dataDir });
  const assetOf = (name) => library.assetOfFile(path.join(place.libraryDir, name));
  assert.equal(assetOf("cafe\u0301.mov").kind, "livePhoto");
  assert.deepEqual(assetOf("CAF\u00c9.HEIC"), assetOf("cafe\u0301.mov"));
  assert.throws(() => assetOf("cafe\u0301.mov/none.mov"), { code: "missingSource" });
});
