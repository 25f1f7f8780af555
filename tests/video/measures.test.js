// The page's pixel measures, run in Node, and the terms that the app makes of them.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { appraise, scoreStretch } from "../../diary/choosing/score.js";
import { measureLook } from "../../video/page/scoring/look.js";
import { pyramidOf } from "../../video/page/scoring/planes.js";
import { measureStep } from "../../video/page/scoring/step.js";
import { ffmpeg } from "../support/videos.js";

const GAP_MS = 250;
const MOVING = "testsrc2=size=480x270:rate=4";
const LAWN = "color=gray:size=240x135:rate=4,noise=c0s=40,scale=480:270";

function scoreOf(images) {
  const pyramids = images.map(pyramidOf);
  const samples = images.map((image, index) => ({
    atMs: index * GAP_MS,
    look: measureLook(image, pyramids[index]),
    step: index ? { ...measureStep(pyramids[index - 1], pyramids[index]), gapMs: GAP_MS } : null,
  }));
  return scoreStretch(appraise({ samples, frameMs: 33 }), 0, samples.at(-1).atMs);
}

/** Scores one second of a lavfi picture, seen through a camera at `x`:`y`. */
async function filmed(picture, camera = "80:45") {
  const raw = ["-frames:v", 5, "-f", "rawvideo", "-pix_fmt", "rgba", "-"];
  const { stdout } = await ffmpeg([
    "-f",
    "lavfi",
    "-i",
    `${picture},crop=320:180:${camera}`,
    ...raw,
  ]);
  const length = stdout.length / 5;
  const frameAt = (index) => stdout.subarray(index * length, (index + 1) * length);
  return scoreOf(
    [0, 1, 2, 3, 4].map((index) => ({ width: 320, height: 180, data: frameAt(index) })),
  );
}

const assertOver = (value, least) => assert.ok(value > least, `${value} is not over ${least}`);
const assertUnder = (value, most) => assert.ok(value < most, `${value} is not under ${most}`);

const clean = await filmed(MOVING);

test("sharpness is detail: blur and a covered lens have little, and noise only lowers it", async () => {
  assertOver(clean.sharpness, 0.8);
  assertUnder((await filmed(`${MOVING},gblur=sigma=2`)).sharpness, 0.4);
  assertUnder((await filmed("color=0xa04030:size=480x270:rate=4")).sharpness, 0.05);
  assertUnder((await filmed(`${MOVING},noise=alls=3:allf=t`)).sharpness, clean.sharpness);
  assertUnder((await filmed(`${MOVING},noise=alls=20:allf=t`)).sharpness, 0.2);
});

test("a texture that fills the picture is not taken for noise", async () => {
  const lawn = await filmed(LAWN);
  assertOver(lawn.sharpness, 0.4);
  assertOver(lawn.sharpness, 2 * (await filmed(`${LAWN},gblur=sigma=2`)).sharpness);
  assertOver(lawn.sharpness, 2 * (await filmed(`${LAWN},noise=alls=30:allf=t`)).sharpness);
});

test("darkness counts the dark and the blown out", async () => {
  assertUnder(clean.darkness, 0.05);
  assertOver((await filmed(`${MOVING},lutrgb=r=val/9:g=val/9:b=val/9`)).darkness, 0.7);
  assertOver((await filmed(`${MOVING},hue=s=0,lutyuv=y=val+140`)).darkness, 0.7);
});

test("motion is things moving or a steady pan, never shake, a cut or a frozen picture", async () => {
  assertOver(clean.motion, 0.2);
  assertOver((await filmed(LAWN, "12*n:45")).motion, 0.1);
  assertUnder((await filmed(LAWN)).motion, -0.3);
  for (const picture of [LAWN, MOVING]) {
    const shaky = await filmed(picture, "80+8*cos(3*n):45+6*sin(2*n)");
    assertUnder(shaky.motion, -0.7 * shaky.sharpness);
  }
  assertUnder((await filmed(`${LAWN},rotate=0.03*cos(3*n)`)).motion, -0.3);
  const cut = await filmed(`${MOVING},hflip=enable='gt(n,2)'`);
  assertUnder(cut.motion, -0.7 * cut.sharpness);
});

test("a clear but shaky second beats a covered lens", async () => {
  const covered = await filmed("color=0xa04030:size=480x270:rate=4,noise=alls=4:allf=t");
  assertOver(
    (await filmed(MOVING, "80+8*cos(3*n):45+6*sin(2*n)")).score,
    Math.max(0, covered.score),
  );
});

test("any pictures of any shape give a finite score", () => {
  const side = fc.oneof(fc.integer({ min: 1, max: 24 }), fc.constant(320));
  const patterns = fc.array(fc.uint8Array({ minLength: 1 }), { minLength: 1, maxLength: 3 });
  const isFinite = fc.property(
    side,
    fc.integer({ min: 1, max: 40 }),
    patterns,
    (width, height, all) => {
      const fill = (bytes) =>
        new Uint8Array(4 * width * height).map((_, at) => bytes[at % bytes.length]);
      const terms = scoreOf(all.map((bytes) => ({ width, height, data: fill(bytes) })));
      assert.ok(Object.values(terms).every(Number.isFinite), JSON.stringify(terms));
    },
  );
  fc.assert(isFinite, { seed: 7 });
});
