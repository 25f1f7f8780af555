import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { shiftDay } from "../../diary/days.js";
import { runDriver } from "../support/driver.js";
import { decodeErrors, framesOf, isEndCard, SOUND_RATE, soundOf } from "../support/films.js";
import { openFilmDiary } from "../support/recaps.js";
import { ffprobe, makeVideo, needsRealMedia, realMedia, scratchFolder } from "../support/videos.js";

async function diaryOf(sources) {
  const diary = await openFilmDiary();
  for (const [index, file] of sources.entries())
    await diary.add(shiftDay("2025-03-01", index), file);
  await diary.close();
  const out = path.join(scratchFolder(), "new folder", "my film.mp4");
  const recap = (...args) =>
    runDriver(["recap", "--data", diary.fileAt(""), "--out", out, ...args]);
  return { out, recap };
}

test("recap writes the film and prints its record, or says what is wrong", async () => {
  const { out, recap } = await diaryOf([await makeVideo()]);
  const empty = await recap("--to", "2020-01-01");
  assert.deepEqual(empty, { exitCode: 1, error: "emptyRange", message: "No clips in this range" });
  assert.match((await recap("--resolution", 480)).message, /--resolution must be one of/);
  assert.ok(!fs.existsSync(out));

  const made = await recap("--resolution", 720, "--dates");
  const { state, outputPath, showDate, watermark, from } = made;
  assert.deepEqual(
    [state, outputPath, showDate, watermark, from],
    ["done", out, true, true, "2025-03-01"],
  );
  const { video } = await ffprobe(out);
  assert.deepEqual([video.width, video.height, video.nb_frames], [720, 1280, "90"]);
});

test("a recap of every real video decodes cleanly, with its sound", needsRealMedia, async () => {
  const videos = realMedia().filter((row) => row.audioCodecs && row.codec !== "h263");
  const { out, recap } = await diaryOf(videos.map((row) => row.path));
  assert.equal((await recap("--resolution", 720)).state, "done");
  assert.equal(await decodeErrors(out), "");

  const frames = await framesOf(out, { input: ["-skip_frame", "nokey"] });
  assert.equal(frames.filter(isEndCard).length, 1);
  const samples = await soundOf(out);
  assert.equal(Math.round(samples.length / SOUND_RATE), videos.length + 2);
  const loudness = (second) => Math.sqrt(second.reduce((sum, level) => sum + level ** 2, 0));
  for (const [index, row] of videos.entries()) {
    const middle = (all, at) => all.subarray((at + 0.1) * SOUND_RATE, (at + 0.9) * SOUND_RATE);
    const source = row.audioCodecs.length > 0 && (await soundOf(row.path, ["-t", 1]));
    const [before, now] = [
      source ? loudness(middle(source, 0)) : 0,
      loudness(middle(samples, index)),
    ];
    assert.ok(
      Math.abs(now - before) <= 0.2 * before + 0.02,
      `${row.file}: ${before} became ${now}`,
    );
  }
});
