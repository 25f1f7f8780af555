// What Save to Photos writes.
import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import { saveHighlightToPhotos } from "../../diary/recap/highlight.js";
import { editEntry } from "../../diary/saving/edit.js";
import { clips, mediaOfFile } from "../support/clips.js";
import { frameNumbers, framesOf, numberedVideo, soundOf, toneLevel } from "../support/films.js";
import { openFilmDiary } from "../support/recaps.js";
import { ffprobe, generated, makeVideo } from "../support/videos.js";

const diary = await openFilmDiary();
const { context } = diary;
after(diary.close);

async function save(entry) {
  async function copyOut(path, { name }) {
    await context.files.copy(path, name);
    return diary.fileAt(name);
  }
  return saveHighlightToPhotos({ ...context, library: { save: copyOut } }, entry);
}

test("it holds nothing that was trimmed or cropped away, even with its edit list ignored", async () => {
  const picture = await numberedVideo({ seconds: 4, keyEvery: 120, filter: "pad=320:360:0:0:red" });
  const sound = "aevalsrc='0.5*sin(2*PI*t*if(between(t,2,3),500,3000))':s=48000:d=4";
  // PCM, since AAC would smear the outer tone into the window in the source itself.
  const source = await generated(
    [
      ...["-an", "-i", picture, "-f", "lavfi", "-i", sound, "-c:v", "copy", "-c:a", "pcm_s16le"],
      ...["-metadata", "location=+48.8577+002.2950/"],
    ],
    "mov",
  );
  assert.ok(fs.readFileSync(source).includes("48.8577"));
  const wide = await diary.add("2025-03-14", source, { startMs: 1500, durationMs: 2000 });
  const cropRect = { x: 0, y: 0, w: 1, h: 0.48 };
  const window = { startMs: 2000, durationMs: 1000, rotation: 0, cropRect };
  const file = await save(await editEntry(context, wide, window));

  const input = ["-ignore_editlist", 1];
  const expected = Array.from({ length: 30 }, (_, index) => 60 + index);
  assert.deepEqual(await frameNumbers(file, { input }), expected);
  for (const { width, height, rgb } of await framesOf(file, { input })) {
    assert.deepEqual([width, height], [320, 172]);
    assert.ok(!rgb.some((level, at) => at % 3 === 0 && level - rgb[at + 1] > 40), "no red");
  }
  const samples = await soundOf(file, input);
  assert.ok(toneLevel(samples, 500, 0.1, 0.9) > 0.45);
  for (let at = 0; at + 480 <= samples.length; at += 240) {
    assert.ok(toneLevel(samples.subarray(at, at + 480), 3000) < 0.02, `sample ${at}`);
  }

  const { streams } = await ffprobe(file);
  assert.equal(streams.length, 2);
  assert.ok(!fs.readFileSync(file).includes("48.8577"));
  const { dates } = await clips.probe(await mediaOfFile(file));
  assert.deepEqual([dates.exportKind, dates.exportDay], ["highlight", "2025-03-14"]);
  assert.ok(file.endsWith("/2025-03-14.mp4"));
  assert.deepEqual(await context.files.list("cache/tmp"), []);
});

test("a short clip keeps its own length and upright size", async () => {
  const entry = await diary.add("2025-03-15", await makeVideo({ seconds: 0.5, rotation: 90 }));
  const { video } = await ffprobe(await save(entry));
  assert.deepEqual([video.width, video.height, video.nb_frames], [180, 320, "15"]);
});

test("a picture too large for the encoder is saved at the largest size that it takes", async () => {
  const huge = await makeVideo({ picture: "color", size: "5120x2880", seconds: 0.03, sound: null });
  const { video } = await ffprobe(await save(await diary.add("2025-03-16", huge)));
  assert.deepEqual([video.width, video.height], [3840, 2160]);
});
