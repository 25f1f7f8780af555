// What a recap shows, read from its pixels.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createLabels } from "../../utils/labels.js";
import {
  barsError,
  chartFile,
  colourAt,
  frameNumbers,
  frameOf,
  framesOf,
  hasDate,
  hasWatermark,
  isEndCard,
  nameOf,
  numberedVideo,
  tonesIn,
} from "../support/films.js";
import { quadrantVideo } from "../support/quadrants.js";
import { openFilmDiary } from "../support/recaps.js";
import { generated, makeVideo } from "../support/videos.js";

const diary = await openFilmDiary();
after(diary.close);

const series = (length, valueAt) => Array.from({ length }, (_, index) => valueAt(index));
const middleFrames = (file) => framesOf(file, { filter: "select='eq(mod(n,30),15)'" });

test("each day shows the frames of its window, at any frame rate", async () => {
  const steady = await numberedVideo({ seconds: 5, keyEvery: 60 });
  const pause = ["-vf", "select='not(between(n,40,49))'", "-vsync", "vfr", "-an"];
  await diary.add("2025-01-01", steady, { startMs: 3500 });
  await diary.add("2025-01-02", await numberedVideo({ seconds: 2, fps: 240 }), { startMs: 500 });
  await diary.add("2025-01-03", await generated(["-i", steady, ...pause]), { startMs: 1000 });
  await diary.add("2025-01-09", await numberedVideo({ seconds: 0.5 }));
  const { file } = await diary.render("2025-01-01", "2025-01-31");
  assert.deepEqual(await frameNumbers(file, { count: 120 }), [
    ...series(30, (index) => 105 + index),
    ...series(30, (index) => 120 + index * 8),
    ...series(30, (index) => (index >= 10 && index < 20 ? 39 : 30 + index)),
    ...series(30, (index) => Math.min(index, 14)),
  ]);
});

test("the file's turn and the user's each apply once, and nothing is stretched", async () => {
  const entry = await diary.add("2025-02-01", await quadrantVideo({ rotation: 180 }), {
    rotation: 90,
  });
  const expected = ["green", "black", "red", "blue"];
  const corners = (frame, left, right) =>
    [0.2, 0.98].flatMap((y) => [left, right].map((x) => nameOf(colourAt(frame, x, y))));
  const [thumbnail] = await framesOf(diary.fileAt(entry.thumbnailPath));
  assert.deepEqual(corners(thumbnail, 0.02, 0.98), expected);

  const portrait = await diary.render("2025-02-01", "2025-02-01", { orientation: "portrait" });
  const filled = await frameOf(portrait.file, 0);
  assert.deepEqual([filled.width, filled.height], [720, 1280]);
  assert.deepEqual(corners(filled, 0.005, 0.995), expected);
  assert.ok(colourAt(filled, 0.002, 0.998)[0] > 240);

  // A 9:16 picture spans 0.342 to 0.658 of a 16:9 frame.
  const fitted = await frameOf((await diary.render("2025-02-01")).file, 0);
  assert.deepEqual(corners(fitted, 0.347, 0.653), expected);
  const [inside, beside] = [0.347, 0.337].map((x) => colourAt(fitted, x, 0.9));
  assert.ok(inside[0] > 240 && beside[0] < 200, "the blur is dimmer");
  assert.equal(nameOf(beside), "red", "and is of the picture itself");
});

test("colours are right from BT.709, HLG, HEVC, full-range and unlabelled sources", async () => {
  const recoded = (filter, ...tags) => generated(["-i", chartFile("avc"), "-vf", filter, ...tags]);
  const charts = [
    ...["avc", "hlg", "hevc"].map(chartFile),
    await recoded("format=gbrp,format=yuvj420p", "-colorspace", "smpte170m", "-color_range", "pc"),
    await recoded("format=gbrp,format=yuv420p,setparams=colorspace=unknown:range=tv"),
  ];
  for (const [index, file] of charts.entries()) await diary.add(`2025-03-0${index + 1}`, file);
  const frames = await middleFrames((await diary.render("2025-03-01", "2025-03-31")).file);
  charts.forEach((file, index) => {
    const error = barsError(frames[index]);
    assert.ok(error <= (index === 1 ? 24 : 8), `${file} is out by ${error}`);
  });
});

test("the date reads on white and on black, in the user's script and calendar", async () => {
  await diary.add("2025-04-01", await makeVideo({ picture: "color=c=white", seconds: 1 }));
  await diary.add("2025-04-02", await makeVideo({ picture: "color=c=black", seconds: 1 }));
  const render = async (choices) =>
    middleFrames((await diary.render("2025-04-01", "2025-04-02", choices)).file);

  const texts = { dayLabel: createLabels({ locale: "fa-IR" }).day, rtl: true };
  const [onWhite, onBlack, card] = await render({ showDate: true, texts });
  const [light, dark] = [onWhite, onBlack].map((frame) => tonesIn(frame, [0.85, 0.9, 0.95, 0.95]));
  assert.ok(light.dark > 0.5 && dark.white > 0.04, "white letters on a dark ground in both");
  assert.ok(Math.abs(light.white - dark.white) < 0.06);
  assert.ok(hasDate(onBlack, { rtl: true }) && !hasDate(onBlack));
  assert.ok(isEndCard(card) && !isEndCard(onBlack));

  const [, plain] = await render({ showDate: false });
  assert.ok(hasWatermark(plain) && !hasDate(plain) && !hasDate(plain, { rtl: true }));
});
