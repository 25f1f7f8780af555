import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { clipsByDay } from "../../diary/dating/clips.js";
import { daysFromTo, shiftDay } from "../../diary/days.js";
import { inCloud } from "../../services/library/problems.js";
import { filmedAt, openWatched, placeWith, SHORT_CLIP } from "../support/albums.js";
import { TODAY } from "../support/faultyDiary.js";
import { makeLivePhoto, makeMotionPhoto, makePhoto } from "../support/photos.js";
import { makeVideo } from "../support/videos.js";

process.env.TZ = "Europe/Berlin";

const cameraName = (dayKey, tail) => `${dayKey.replaceAll("-", "")}_090000_${tail}`;

/** For each day with any clip, "name" or "name problem" for each. */
async function scan(context, days, options) {
  const found = {};
  const yielded = [];
  for await (const { dayKey, clips } of clipsByDay(context, { days, ...options })) {
    yielded.push(dayKey);
    const texts = clips.map(({ asset, problem }) => `${asset.name} ${problem ?? ""}`.trim());
    if (clips.length > 0) found[dayKey] = texts;
  }
  assert.deepEqual(yielded, days);
  return found;
}

/** Gives a folder's files the dates of a phone's library, which then answers by those dates. */
const withLibraryDates =
  (times) =>
  ({ library }) => {
    const { page } = library;
    library.page = async ({ fromMs, toMs, accept }) => {
      const { assets } = await page({ withPhotos: true });
      const dated = assets.map((asset) => ({ ...asset, createdAt: Date.parse(times[asset.name]) }));
      const isInSpan = ({ createdAt }) => createdAt >= fromMs && createdAt < toMs;
      return { assets: dated.filter(isInSpan).filter(accept), next: null };
    };
  };

test("a clip is found on the day where it was filmed, or where Photos was told", async (t) => {
  const place = await placeWith({
    "auckland.mov": filmedAt("2025-03-10T08:00:00+1300"),
    "samoa.mov": filmedAt("2025-03-10T23:30:00-1100"),
    "corrected.mov": filmedAt("2024-11-20T12:00:00+0100", {
      creation_time: "2024-11-20T11:00:00Z",
    }),
  });
  const dates = withLibraryDates({
    "auckland.mov": "2025-03-09T19:00Z",
    "samoa.mov": "2025-03-11T10:30Z",
    "corrected.mov": "2024-11-01T11:00Z",
  });
  const context = await openWatched(t, place, dates);
  assert.deepEqual(await scan(context, ["2025-03-10"]), {
    "2025-03-10": ["auckland.mov", "samoa.mov"],
  });
  assert.deepEqual(await scan(context, ["2024-11-01"]), { "2024-11-01": ["corrected.mov"] });
  for (const dayKey of ["2025-03-09", "2025-03-11", "2024-11-20"]) {
    assert.deepEqual(await scan(context, [dayKey]), {});
  }
});

test("stills, bad files and files with a misleading name each show on their day", async (t) => {
  const live = await makeLivePhoto({
    ...SHORT_CLIP,
    keyPhotoMs: 500,
    taken: "2025-06-02T09:00:00+02:00",
  });
  const place = await placeWith({
    "IMG_1.JPG": await makePhoto({ taken: "2025-06-01T23:30:00-07:00" }),
    "IMG_2.JPG": live.still,
    "IMG_2.MOV": live.movie,
    "Sent 2025-06-05.mov": filmedAt("2025-06-02T10:00:00+0200"),
    "2025-06-03.mp4": Buffer.alloc(0),
    "20990101_000000.mov": filmedAt("2025-06-04T10:00:00+0200"),
    "19700101_000000.mov": filmedAt("2025-06-04T11:00:00+0200"),
  });
  assert.deepEqual(
    await scan(await openWatched(t, place), daysFromTo("2025-06-01", "2025-06-05")),
    {
      "2025-06-01": ["IMG_1.JPG stillPhoto"],
      "2025-06-02": ["IMG_2.MOV", "Sent 2025-06-05.mov"],
      "2025-06-03": ["2025-06-03.mp4 emptyFile"],
      "2025-06-04": ["19700101_000000.mov", "20990101_000000.mov"],
    },
  );
});

test("of 20,000 items only the candidates are opened, as their days come, and only once", async (t) => {
  const days = daysFromTo(shiftDay(TODAY, -27), TODAY);
  const recent = Array.from({ length: 60 }, (_, n) => cameraName(days[n % 28], `${n}.mp4`));
  const place = await placeWith(Object.fromEntries(recent.map((name) => [name, SHORT_CLIP])));
  for (let n = 60; n < 20_000; n++) {
    const name = cameraName(shiftDay(TODAY, -30 - (n % 2000)), `${n}.${n % 3 ? "jpg" : "mp4"}`);
    fs.linkSync(path.join(place.libraryDir, recent[n % 60]), path.join(place.libraryDir, name));
  }

  const context = await openWatched(t, place);
  for await (const { clips } of clipsByDay(context, { days })) {
    assert.equal(clips.length, 3);
    assert.equal(context.opened.length, 6, "the first day's files and its neighbour's");
    break;
  }
  const found = await scan(context, days);
  assert.deepEqual(context.opened.sort(), [...recent].sort());

  const restarted = await openWatched(t, place);
  assert.deepEqual(await scan(restarted, days), found);
  assert.deepEqual(restarted.opened, []);
});

test("a file that has changed is read again, and so is any after the cache is damaged", async (t) => {
  const place = await placeWith({ "a.mov": filmedAt("2025-06-01T10:00:00+0200") });
  const days = ["2025-06-01", "2025-06-02"];
  assert.deepEqual(await scan(await openWatched(t, place), days), { [days[0]]: ["a.mov"] });

  const other = await makeVideo({ ...filmedAt("2025-06-02T10:00:00+0200"), seconds: 1 });
  fs.copyFileSync(other, path.join(place.libraryDir, "a.mov"));
  const { files, book, ...context } = await openWatched(t, place);
  assert.deepEqual(await scan({ ...context, files, book }, days), { [days[1]]: ["a.mov"] });

  const folder = `${book.cacheFolder}/${(await files.list(book.cacheFolder))[0].name}`;
  for (const { name } of await files.list(folder)) await files.writeText(`${folder}/${name}`, "[{");
  assert.deepEqual(await scan(await openWatched(t, place), days), { [days[1]]: ["a.mov"] });
});

test("an automatic scan opens photos only for a day with no video, and then only enough", async (t) => {
  const photo = await makeMotionPhoto({ ...SHORT_CLIP, keyPhotoMs: 500 });
  const days = ["2025-06-01", "2025-06-10"];
  const photos = days.flatMap((dayKey) =>
    Array.from({ length: 40 }, (_, n) => [cameraName(dayKey, `${n}.jpg`), photo]),
  );
  const place = await placeWith({
    ...Object.fromEntries(photos),
    "2025-06-01.mp4": SHORT_CLIP,
    "screen-20250610-073000.mp4": SHORT_CLIP,
  });
  const context = await openWatched(t, place);
  const sparing = await scan(context, days, { videosFirst: true });
  assert.deepEqual(sparing[days[0]], ["2025-06-01.mp4"]);
  assert.equal(sparing[days[1]].length, 13);
  assert.equal(context.opened.length, 14);
  assert.equal(Object.values(await scan(context, days)).flat().length, 82);
});

test("only the asked days' clips are fetched from iCloud, and only when asked", async (t) => {
  const [wanted, neighbour] = ["2025-06-01", "2025-06-02"].map((day) => cameraName(day, "1.mp4"));
  const fetched = [];
  const place = await placeWith({ [wanted]: SHORT_CLIP, [neighbour]: SHORT_CLIP });
  const context = await openWatched(t, place, ({ library }) => {
    const { open } = library;
    library.open = async (asset, options) => {
      if (!options.download) throw inCloud(asset);
      fetched.push(asset.name);
      return open(asset, options);
    };
  });
  assert.deepEqual(await scan(context, ["2025-06-01"]), { "2025-06-01": [`${wanted} inCloud`] });
  assert.deepEqual(fetched, []);
  assert.deepEqual(await scan(context, ["2025-06-01"], { download: true }), {
    "2025-06-01": [wanted],
  });
  assert.deepEqual(fetched, [wanted]);
});
