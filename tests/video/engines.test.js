// The page in engines that fall short, as some phones' do.
import assert from "node:assert/strict";
import { test } from "node:test";
import { listRecaps } from "../../diary/recap/shelf.js";
import { createSelfTest } from "../../services/video/film/selfTest.js";
import { createChromiumPage } from "../../tools/driver/page.js";
import {
  barsError,
  chartFile,
  decodeErrors,
  frameOf,
  frameNumbers,
  numberedVideo,
  soundOf,
  toneLevel,
} from "../support/films.js";
import { openFilmDiary } from "../support/recaps.js";
import { ffprobe } from "../support/videos.js";

const DAY = "2025-01-01";

async function diaryOn(t, onTab) {
  const diary = await openFilmDiary({ page: createChromiumPage({ onTab }), tier: "paid" });
  t.after(diary.close);
  await diary.add(DAY, await numberedVideo({ seconds: 2 }), { startMs: 500 });
  diary.stillsTaken = 0;
  return diary;
}

async function assertRightFilm({ file }) {
  const expected = Array.from({ length: 30 }, (_, index) => 15 + index);
  assert.deepEqual(await frameNumbers(file, { count: 30 }), expected);
  assert.ok(toneLevel(await soundOf(file), 440, 0.1, 0.9) > 0.1);
  assert.equal(await decodeErrors(file), "");
}

test("a page that is killed in the middle of a day is replaced, and the film is right", async (t) => {
  let kills = 0;
  const diary = await diaryOn(t, async (tab) => {
    if (kills > 0) return;
    const protocol = await tab.context().newCDPSession(tab);
    await tab.exposeFunction("kill", () => {
      kills++;
      protocol.send("Page.crash").catch(() => {});
    });
    await tab.addInitScript(() => {
      const { encode } = VideoEncoder.prototype;
      VideoEncoder.prototype.encode = function (frame, options) {
        if (frame.timestamp === 100_000) window.kill();
        encode.call(this, frame, options);
      };
    });
  });
  await assertRightFilm(await diary.render(DAY));
  assert.ok(kills > 0);
});

test("with only what iOS 18 has, and a decoder that loses a frame, stills give the right film", async (t) => {
  const diary = await diaryOn(t, (tab) =>
    tab.addInitScript(() => {
      const absent = "AudioEncoder AudioDecoder AudioData EncodedAudioChunk ImageDecoder";
      for (const name of absent.split(" ")) delete window[name];
      delete Uint8Array.fromBase64;
      delete Uint8Array.prototype.toBase64;
      const { decode } = VideoDecoder.prototype;
      VideoDecoder.prototype.decode = function (chunk) {
        this.given = (this.given ?? 0) + 1;
        if (this.given !== 20) decode.call(this, chunk);
      };
    }),
  );
  await assertRightFilm(await diary.render(DAY));
  assert.equal(diary.stillsTaken, 30);
});

test("an encoder that takes every frame for full range, as an iPhone's does, keeps black black", async (t) => {
  const diary = await diaryOn(t, (tab) =>
    tab.addInitScript(() => {
      const relabelled = (init) =>
        init?.colorSpace ? { ...init, colorSpace: { ...init.colorSpace, fullRange: true } } : init;
      window.VideoFrame = new Proxy(VideoFrame, {
        construct: (Frame, [image, init]) => new Frame(image, relabelled(init)),
      });
    }),
  );
  await diary.add(DAY, chartFile("avc"));
  const { file } = await diary.render(DAY);
  assert.equal((await ffprobe(file)).video.color_range, "pc");
  assert.ok(barsError(await frameOf(file, 0)) <= 4);
});

test("an Android encoder without High profile, 4K or odd sizes gives the right film", async (t) => {
  const diary = await diaryOn(t, (tab) =>
    tab.addInitScript(() => {
      // On Android mediabunny hands over each frame as a canvas.
      const userAgent = `${navigator.userAgent} Android`;
      Object.defineProperty(navigator, "userAgent", { value: userAgent });
      const { configure } = VideoEncoder.prototype;
      VideoEncoder.prototype.configure = function ({ width, height, ...config }) {
        configure.call(this, { ...config, width: width & ~15, height: height & ~15 });
      };
      VideoEncoder.isConfigSupported = async ({ codec, width, height }) => {
        if (codec.startsWith("avc1.64")) throw new DOMException("No.", "NotSupportedError");
        return { supported: Math.max(width, height) <= 2048 };
      };
    }),
  );
  const { profile, resolutions, decodes } = await diary.context.video.abilities();
  assert.deepEqual([profile, resolutions, decodes.avc], ["Baseline", [720, 1080], true]);

  const recap = await diary.render(DAY, DAY, { resolution: 1080 });
  await assertRightFilm(recap);
  const { video } = await ffprobe(recap.file);
  assert.deepEqual(
    [video.profile, video.width, video.height],
    ["Constrained Baseline", 1920, 1088],
  );
  assert.equal(diary.stillsTaken, 0);
  const refusal = { code: "resolutionUnsupported" };
  await assert.rejects(diary.render(DAY, DAY, { resolution: 2160 }), refusal);
});

test("the self-test distrusts a decoder that shows wrong colours, until an OS update", async (t) => {
  let isFaulty = true;
  const diary = await diaryOn(t, (tab) =>
    tab.addInitScript((fullRange) => {
      Object.defineProperty(VideoColorSpace.prototype, "fullRange", { value: fullRange });
    }, isFaulty),
  );
  const on = (system) => createSelfTest({ ...diary.context, page: diary.page, system }).abilities();
  const first = await on("ios 18.0");
  assert.equal(first.decodes.avc, false);
  assert.ok(first.bridgeBytesPerSecond > 0);

  isFaulty = false;
  await diary.page.close();
  assert.deepEqual(await on("ios 18.0"), first);
  assert.equal((await on("ios 18.1")).decodes.avc, true);
});

test("what the self-test finds while the app is in the background is not kept", async (t) => {
  const diary = await diaryOn(t);
  let isPaused = false;
  function call(job, params) {
    isPaused ||= params.width === 1920;
    return isPaused && job !== "echo" ? Promise.reject(new Error()) : diary.page.call(job, params);
  }
  const page = { ...diary.page, call, isPaused: () => isPaused };
  const interrupted = await createSelfTest({ ...diary.context, page, system: "test" }).abilities();
  assert.deepEqual(interrupted.resolutions, [720]);
  assert.ok((await diary.context.video.abilities()).resolutions.includes(1080));
});

test("in Lockdown Mode the recap says why it cannot run; the page never has a network", async (t) => {
  let page;
  const diary = await diaryOn(t, (tab) =>
    (page = tab).addInitScript(() => {
      for (const name of ["VideoEncoder", "VideoDecoder", "WebAssembly"]) delete window[name];
    }),
  );
  await assert.rejects(diary.render(DAY), { code: "noCodecs" });
  assert.equal((await listRecaps(diary.context))[0].error.code, "noCodecs");
  assert.equal((await diary.context.video.abilities()).problem, "noCodecs");

  // The driver answers this address itself, so only the page's policy can refuse it.
  await assert.rejects(
    page.evaluate(() => fetch(location.href)),
    /Failed to fetch/,
  );
});
