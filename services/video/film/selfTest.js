// Finds out by trial what this phone's web engine can encode, and which sources it shows rightly.
import { failure } from "../../../utils/errors.js";
import { alignedSize, BLOCK_BYTES, frameSize } from "../../../video/filmFormat.js";

const STORAGE_KEY = "video/selfTest";
const RESOLUTIONS = [720, 1080, 2160];
const CHARTS = ["avc", "hevc", "hlg"];
const PROFILES = { 42: "Baseline", "4d": "Main", 64: "High" };

/** In order of preference. Some Android encoders lack High profile, or crop to multiples of 16. */
const RECIPES = [
  { baseline: false, step: 2 },
  { baseline: true, step: 2 },
  { baseline: false, step: 16 },
  { baseline: true, step: 16 },
];

/** What the page's encoder is asked for, to make a picture of about `size` by `recipe`. */
export const encodingFor = (size, { baseline, step, fullRange }) => ({
  ...alignedSize(size, step),
  baseline,
  fullRange,
});

/** A trial that throws, or even kills the page, has simply failed. */
const trial = (page, job, params) => page.call(job, params).catch(() => null);

/**
 * `recipe` with the `profile` and range that it gives, or null if it fails in either orientation.
 * Apple's WebKit takes every frame for full range, whatever its label, so there it must be.
 */
async function tryRecipe(page, resolution, recipe) {
  let found;
  for (const orientation of ["landscape", "portrait"]) {
    const encoding = encodingFor(frameSize({ orientation, resolution }), recipe);
    found = await trial(page, "tryEncoding", encoding);
    if (found?.width !== encoding.width || found.height !== encoding.height) return null;
  }
  const { codec, fullRange } = found;
  return { ...recipe, fullRange, profile: PROFILES[codec.slice(5, 7)] ?? codec };
}

/** The first recipe that works at each resolution, up to the first at which none does. */
async function findRecipes(page) {
  const recipes = {};
  for (const resolution of RESOLUTIONS) {
    let working = null;
    for (const recipe of RECIPES) working ??= await tryRecipe(page, resolution, recipe);
    if (!working) break;
    recipes[resolution] = working;
  }
  return recipes;
}

async function bridgeSpeed(page) {
  const block = "A".repeat(Math.ceil((BLOCK_BYTES * 4) / 3));
  const start = performance.now();
  await page.call("echo", { block });
  return Math.round((2 * BLOCK_BYTES * 1000) / Math.max(1, performance.now() - start));
}

async function runTrials(page) {
  const { codecs, wasm, engine } = await page.features();
  const recipes = codecs && wasm ? await findRecipes(page) : {};
  const resolutions = RESOLUTIONS.filter((resolution) => recipes[resolution]);
  const decodes = {};
  for (const chart of CHARTS) decodes[chart] = Boolean(await trial(page, "showsChart", { chart }));
  return {
    problem: resolutions.length > 0 ? null : "noCodecs",
    resolutions,
    recipes,
    profile: (recipes[1080] ?? recipes[720])?.profile ?? null,
    decodes,
    bridgeBytesPerSecond: await bridgeSpeed(page),
    engine,
  };
}

export function createSelfTest({ page, storage, system }) {
  let running = null;

  async function runAndStore() {
    let wasPaused = false;
    const call = (...job) => page.call(...job).finally(() => (wasPaused ||= page.isPaused()));
    const found = { ...(await runTrials({ ...page, call })), system };
    // Neither is kept: the user may turn Lockdown Mode off, and codecs fail in the background.
    if (found.problem || wasPaused) await storage.removeItem(STORAGE_KEY);
    else await storage.setItem(STORAGE_KEY, JSON.stringify(found));
    return found;
  }

  const selfTest = () => (running ??= runAndStore().finally(() => (running = null)));

  async function abilities() {
    const stored = JSON.parse(await storage.getItem(STORAGE_KEY));
    return stored?.system === system ? stored : selfTest();
  }

  /** As `abilities`, but asks the page too: Android updates its WebView apart from the OS. */
  async function requireAbilities() {
    const { codecs, wasm, engine } = await page.features();
    let found = await abilities();
    if (found.engine !== engine) found = await selfTest();
    if (codecs && wasm && !found.problem) return found;
    throw failure("noCodecs", "This device's web engine cannot encode video.");
  }

  return { selfTest, abilities, requireAbilities };
}
