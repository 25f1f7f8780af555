// The search, on real video, with the real page in Chromium.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { DAY_BUDGET } from "../../diary/choosing/search.js";
import { gapBetween } from "../../diary/window.js";
import { createScoring } from "../../services/video/scoring.js";
import { createChromiumPage } from "../../tools/driver/page.js";
import { openWatched, placeWith } from "../support/albums.js";
import { makeLivePhoto } from "../support/photos.js";
import { nameOn, proposalsFor } from "../support/proposals.js";
import {
  generated,
  makeVideo,
  needsRealMedia,
  realMedia,
  scratchFolder,
} from "../support/videos.js";

const tabs = [];
const sharedPage = createChromiumPage({ onTab: (tab) => tabs.push(tab) });
after(sharedPage.close);

const PLAIN = { seconds: 7, sound: null };
const BLURRED = { seconds: 3, sound: null, filter: "gblur=sigma=3" };
const OUTSIDE = "not(between(t,3.4,5.2))";

/** `context.cost` counts what the search asks for, and the files that it has not closed. */
async function open(t, place, page = sharedPage) {
  return openWatched(t, await place, (services) => {
    const { video, library } = services;
    const cost = (services.cost = { stills: 0, faceChecks: 0, openFiles: 0 });
    const real = { ...video, ...createScoring({ page }), open: library.open };
    Object.assign(video, createScoring({ page }), {
      stills(media, times, options) {
        cost.stills += times.length;
        return real.stills(media, times, options);
      },
      findFaces(stills, options) {
        cost.faceChecks += stills.length;
        return real.findFaces(stills, options);
      },
    });
    library.open = async (...request) => {
      const media = await real.open(...request);
      cost.openFiles++;
      return { ...media, close: () => (cost.openFiles--, media.close()) };
    };
  });
}

const bestOn = async (context, day) => (await proposalsFor(context, [day]))[0].moments[0];

test("the pick lies in the one stretch that is not spoiled, however far apart the key frames", async (t) => {
  const spoils = [
    `gblur=sigma=3:enable='${OUTSIDE}'`,
    `lutrgb=r=val/8:g=val/8:b=val/8:enable='${OUTSIDE}'`,
    `noise=alls=25:allf=t:enable='${OUTSIDE}'`,
    `crop=288:162:'16+${OUTSIDE}*14*sin(31*t)':'9+${OUTSIDE}*8*sin(23*t)'`,
  ];
  const files = spoils.map((filter, day) => [
    nameOn(day + 1),
    { ...PLAIN, filter, keyEvery: [30, 250][day % 2] },
  ]);
  const context = await open(t, placeWith(Object.fromEntries(files)));
  for (const { dayKey, moments } of await proposalsFor(context, [1, 2, 3, 4])) {
    const [{ startMs, durationMs }] = moments;
    assert.equal(durationMs, 1000);
    assert.ok(startMs >= 3350 && startMs <= 4250, `${dayKey} starts at ${startMs}`);
  }
});

test("the pick avoids cuts and the two ends", async (t) => {
  const filter = "hflip=enable='between(t,1.5,2.3)+between(t,4.3,5.1)+gt(t,5.9)'";
  const { startMs } = await bestOn(
    await open(t, placeWith({ [nameOn(1)]: { ...PLAIN, filter } })),
    1,
  );
  assert.ok(startMs >= 2300 && startMs <= 3330, `${startMs}`);
});

test("runners-up differ; the same input gives the same picks; a second scan opens nothing", async (t) => {
  const place = await placeWith({ [nameOn(1, "a.mp4")]: BLURRED, [nameOn(1, "b.mp4")]: PLAIN });
  const first = await proposalsFor(await open(t, place), [1]);
  const [best, ...others] = first[0].moments;
  assert.deepEqual([best.asset.name, best.reason], [nameOn(1, "b.mp4"), "motion"]);
  assert.equal(others.pop().asset.name, nameOn(1, "a.mp4"));
  assert.ok(others.length > 0 && others.every((other) => gapBetween(other, best) >= 1000));

  const context = await open(t, { ...place, dataDir: scratchFolder() });
  assert.deepEqual(await proposalsFor(context, [1]), first);
  context.opened.length = 0;
  assert.deepEqual(await proposalsFor(context, [1], { mode: "preview" }), first);
  assert.deepEqual(context.opened, []);

  const darkened = await makeVideo({ ...PLAIN, filter: "lutyuv=y=16:u=128:v=128" });
  fs.copyFileSync(darkened, path.join(place.libraryDir, best.asset.name));
  context.library.refresh();
  assert.equal((await bestOn(context, 1)).asset.name, nameOn(1, "a.mp4"));
});

test("a favourite wins a tie, and the best Live Photo wins a day without video", async (t) => {
  const [blurred, sharp] = [await makeLivePhoto(BLURRED), await makeLivePhoto({ sound: null })];
  const context = await open(
    t,
    placeWith({
      [nameOn(1, "a.mp4")]: BLURRED,
      [nameOn(1, "b.mp4")]: BLURRED,
      [nameOn(2, "a.jpg")]: blurred.still,
      [nameOn(2, "a.mov")]: blurred.movie,
      [nameOn(2, "c.jpg")]: sharp.still,
      [nameOn(2, "c.mov")]: sharp.movie,
    }),
  );
  const { page } = context.library;
  const liked = (asset) => ({ ...asset, favourite: asset.name.endsWith("b.mp4") });
  context.library.page = async (query) => ({
    assets: (await page(query)).assets.map(liked),
    next: null,
  });
  const favourite = await bestOn(context, 1);
  assert.deepEqual([favourite.asset.name, favourite.reason], [nameOn(1, "b.mp4"), "favourite"]);
  const { asset, sourceType, startMs, durationMs } = await bestOn(context, 2);
  assert.match(asset.name, /_c\./);
  // Centred on the key photo it would start at 450 ms, in the frame that begins at 434.
  assert.deepEqual([sourceType, startMs, durationMs], ["livePhoto", 434, 1500]);
});

test("forty videos, or an hour of video, keep to the day's budget", async (t) => {
  const minute = await makeVideo({
    seconds: 60,
    size: "64x36",
    fps: 5,
    picture: "color",
    sound: null,
  });
  const hour = await generated(["-stream_loop", 59, "-i", minute, "-c", "copy"]);
  const forty = Array.from({ length: 40 }, (_, index) => [nameOn(2, `${index}.mp4`), PLAIN]);
  const context = await open(t, placeWith({ [nameOn(1)]: hour, ...Object.fromEntries(forty) }));
  for (const day of [1, 2]) {
    Object.assign(context.cost, { stills: 0, faceChecks: 0 });
    assert.ok((await proposalsFor(context, [day]))[0].ticked);
    const { stills, faceChecks, openFiles } = context.cost;
    assert.ok(stills >= 15 && stills <= DAY_BUDGET.stills, `${stills} stills`);
    assert.ok(faceChecks <= DAY_BUDGET.faceChecks);
    assert.equal(openFiles, 0);
  }
});

test("a video whose pictures are ruined costs only itself", async (t) => {
  const ruined = fs.readFileSync(await makeVideo(PLAIN));
  ruined.fill(0, ruined.indexOf("mdat") + 4, ruined.lastIndexOf("moov") - 4);
  const files = { [nameOn(1)]: ruined, [nameOn(1, "b.mp4")]: BLURRED, [nameOn(2)]: ruined };
  const [mixed, alone] = await proposalsFor(await open(t, placeWith(files)), [1, 2]);
  assert.equal(mixed.moments[0].asset.name, nameOn(1, "b.mp4"));
  assert.equal(mixed.problems[0].asset.name, nameOn(1));
  assert.deepEqual([alone.emptyReason, alone.moments], ["unreadable", []]);
});

test("a scan outlives its page, and a cancelled one closes its files", async (t) => {
  const place = await placeWith({
    [nameOn(1)]: BLURRED,
    [nameOn(2)]: BLURRED,
    [nameOn(3)]: BLURRED,
  });
  const context = await open(t, place);
  const undisturbed = await bestOn(context, 1);
  const { measureStills } = context.video;
  const strikeOnce = (strike) => {
    context.video.measureStills = (...request) => {
      context.video.measureStills = measureStills;
      return Promise.all([strike(), measureStills(...request)]).then(([, measured]) => measured);
    };
  };
  const tabCount = tabs.length;
  strikeOnce(() => tabs.at(-1).close());
  assert.equal((await bestOn(context, 2)).startMs, undisturbed.startMs);
  assert.equal(tabs.length, tabCount + 1);

  const controller = new AbortController();
  strikeOnce(() => controller.abort());
  await assert.rejects(proposalsFor(context, [3], { signal: controller.signal }), {
    code: "cancelled",
  });
  assert.equal(context.cost.openFiles, 0);
});

test("a real face wins, and without WebAssembly scoring goes on", needsRealMedia, async (t) => {
  const source = realMedia().find(
    ({ facesModelLabelled }) => facesModelLabelled.noFaceAtMs?.length,
  );
  const files = { [nameOn(1)]: source.path };
  const { startMs, reason } = await bestOn(await open(t, placeWith(files)), 1);
  assert.equal(reason, "face");
  assert.ok(startMs > Math.max(...source.facesModelLabelled.noFaceAtMs));

  const lockedDown = createChromiumPage({
    onTab: (tab) => tab.addInitScript("delete globalThis.WebAssembly"),
  });
  t.after(lockedDown.close);
  assert.notEqual((await bestOn(await open(t, placeWith(files), lockedDown), 1)).reason, "face");
});
