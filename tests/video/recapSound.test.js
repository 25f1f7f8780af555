// What a recap sounds like, read from its samples.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { joinSegments } from "../../video/join.js";
import { decodeErrors, framesOf, SOUND_RATE, soundOf, toneLevel } from "../support/films.js";
import { openFilmDiary } from "../support/recaps.js";
import { ffprobe, generated, makeVideo } from "../support/videos.js";

const diary = await openFilmDiary();
after(diary.close);

const clipWith = (sound) => makeVideo({ picture: "color", seconds: 2, sound });
const wave = (hertz) => `0.5*sin(2*PI*${hertz}*t)`;

test("after 2,191 clips of 1,017 ms the last beep is within 15 ms of its flash", async () => {
  const flashAndBeep = await makeVideo({
    picture: "color",
    filter: "drawbox=c=white:t=fill:enable='between(n,27,29)'",
    sound: `aevalsrc='${wave(1000)}*between(t,0.9,1)':s=44100`,
  });
  await diary.add("2025-01-01", flashAndBeep, { startMs: 400, durationMs: 1017 });
  await diary.render("2025-01-01");
  const { book, files } = diary.context;
  const folder = `${book.cacheFolder}/segments`;
  let day;
  for (const { name } of await files.list(folder)) {
    const { video } = await ffprobe(diary.fileAt(`${folder}/${name}`));
    if (video.nb_frames === "31") day = await files.readBytes(`${folder}/${name}`);
  }
  const target = await files.create("long.mp4");
  await joinSegments(Array(2191).fill(day), target);
  await target.close();

  // The last sixteen days meet the sound's packets at every alignment that there is.
  const input = ["-ss", ((2191 - 16) * 31) / 30];
  const file = diary.fileAt("long.mp4");
  const frames = await framesOf(file, { input, size: { width: 2, height: 2 } });
  const samples = await soundOf(file, input);
  assert.equal(frames.length, 16 * 31);
  for (let start = 0; start < frames.length; start += 31) {
    const flash = frames.slice(start).findIndex(({ rgb }) => rgb[0] > 128);
    const beep = samples.subarray(start * 1600).findIndex((level) => level > 0.25);
    assert.equal(flash, 15);
    assert.ok(Math.abs(beep / SOUND_RATE - 0.5) < 0.015, `the beep is at sample ${beep}`);
  }
});

test("silent, stereo, mono and PCM clips each keep their sound on their own day", async () => {
  const mono = await clipWith(`aevalsrc=${wave(900)}:s=48000`);
  const clips = {
    silent: { file: await clipWith(null) },
    stereo: { file: await clipWith(`aevalsrc=${wave(500)}|0:s=44100`), hertz: 500 },
    mono: { file: mono, hertz: 900 },
    pcm: {
      file: await generated(["-i", mono, "-c:v", "copy", "-ar", 44100, "-c:a", "pcm_s16be"], "mov"),
      hertz: 900,
    },
  };
  // Each of the first three kinds follows each other.
  const order = ["silent", "stereo", "mono", "silent", "mono", "stereo", "silent", "pcm"];
  for (const [index, kind] of order.entries()) {
    await diary.add(`2025-02-0${index + 1}`, clips[kind].file, { startMs: 300, durationMs: 1100 });
  }
  const { file } = await diary.render("2025-02-01", "2025-02-28");

  const { video, sound } = await ffprobe(file);
  assert.equal(Number(video.duration), 10.8);
  assert.ok(Math.abs(sound.duration - video.duration) < 0.015);
  assert.deepEqual([sound.sample_rate, sound.channels], ["48000", 2]);
  assert.equal(await decodeErrors(file), "");

  const samples = await soundOf(file);
  [...order, "silent"].forEach((kind, index) => {
    for (const hertz of [500, 900]) {
      const level = toneLevel(samples, hertz, index * 1.1 + 0.03, index * 1.1 + 1.07);
      const expected = clips[kind].hertz === hertz ? 0.5 : 0;
      assert.ok(Math.abs(level - expected) < 0.02, `day ${index + 1}: ${level} at ${hertz} Hz`);
    }
  });
  const steepest = samples.reduce(
    (most, level, at) => Math.max(most, Math.abs(level - (samples[at - 1] ?? 0))),
    0,
  );
  assert.ok(steepest < 0.15, `a step of ${steepest} is a click`);
});
