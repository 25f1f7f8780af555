// What one still shows: light, detail, grain and colour. Levels run from 0 to 255.
import { mean, percentile, sum } from "../../../utils/numbers.js";
import { blocksOver, gridOver } from "./planes.js";

const BLOCK_SIDE = 16;
const BLOWN_LEVEL = 246;
const PALETTE_SIDE = 5;
/** Noise covers a whole picture and detail does not, so the calmest blocks measure the noise. */
const CALM_SHARE = 0.15;
/** A fine texture's squared bend, as a share of what it is at half the size. */
const TEXTURE_KEPT = 0.8;
/** Squared levels. Slopes under this are no edges, however abrupt: JPEG leaves such steps. */
const FAINT_SLOPE = 8;
/** Squared levels. Grain this faint is what an encoder leaves of noise, not a texture. */
const FAINT_GRAIN = 4;

function levelAt(histogram, share) {
  let left = share * sum(histogram);
  return histogram.findIndex((count) => (left -= count) <= 0);
}

/** A pixel's light is its strongest channel, as a deep blue aquarium is not a dark picture. */
function measureLight({ data }, { values }) {
  const lights = new Uint32Array(256);
  const lumas = new Uint32Array(256);
  for (let index = 0, at = 0; index < values.length; index++, at += 4) {
    lights[Math.max(data[at], data[at + 1], data[at + 2])]++;
    lumas[values[index] | 0]++;
  }
  return {
    light: lights.reduce((total, count, level) => total + count * level, 0) / values.length,
    highlight: levelAt(lights, 0.98),
    shadow: levelAt(lumas, 0.02),
    blown: sum(lumas.subarray(BLOWN_LEVEL)) / values.length,
  };
}

/** Mean squared slope (first difference) and bend (second), between pixels `reach` apart. */
function edgesOf({ width, values }, { x0, y0, x1, y1 }, reach) {
  let slope = 0;
  let bend = 0;
  let level = 0;
  for (let y = y0; y < y1; y++) {
    for (let at = y * width + x0, end = y * width + x1; at < end; at++) {
      const rise = values[at] - values[at - reach];
      const nextRise = values[at + reach] - values[at];
      slope += (nextRise + rise) * (nextRise + rise);
      bend += (nextRise - rise) * (nextRise - rise);
      level += values[at];
    }
  }
  const count = (x1 - x0) * (y1 - y0);
  return { slope: slope / count, bend: bend / count, level: level / count };
}

const edgesOver = (plane, side, reach) =>
  blocksOver(plane, side, 1).map((block) => edgesOf(plane, block, reach));

/** Clipped areas and black bars are calm however noisy the rest is, so they are left out. */
function calmBendOf(blocks) {
  const unclipped = blocks.filter(({ level }) => level > 6 && level < BLOWN_LEVEL);
  return percentile(
    unclipped.map(({ bend }) => bend),
    CALM_SHARE,
  );
}

/** `reachIn(plane)` is the distance to the next pixel in the direction to measure. */
function measureDirection({ full, half }, reachIn) {
  const blocks = edgesOver(full, BLOCK_SIDE, reachIn(full));
  const grain = calmBendOf(blocks);
  // Halving a picture averages its noise away, but leaves a texture such as a lawn as rough.
  const texture = calmBendOf(edgesOver(half, BLOCK_SIDE / 2, reachIn(half)));
  const noise = Math.max(0, grain - TEXTURE_KEPT * texture);
  const meanOver = (field, least) => mean(blocks.map((block) => Math.max(0, block[field] - least)));
  const floor = noise + Math.min(grain, FAINT_GRAIN);
  const slope = meanOver("slope", floor);
  const acuity = Math.sqrt(meanOver("bend", 2.5 * floor) / (slope + FAINT_SLOPE));
  return { grain, noise, slope, acuity };
}

/** Skin of every tone lies in one small patch of chroma. So do wood and sand: it is only a hint. */
function isSkinColoured(red, blue, luma) {
  return red - luma > 10 && red - luma < 65 && luma - blue > 4 && luma - blue < 80;
}

function measureColour({ data }, plane) {
  let skin = 0;
  const palette = gridOver(plane, PALETTE_SIDE, PALETTE_SIDE).flatMap(({ x0, y0, x1, y1 }) => {
    const totals = [0, 0, 0];
    let count = 0;
    for (let y = y0; y < y1; y += 2) {
      for (let x = x0; x < x1; x += 2, count++) {
        const index = y * plane.width + x;
        for (let channel = 0; channel < 3; channel++) totals[channel] += data[4 * index + channel];
        if (isSkinColoured(data[4 * index], data[4 * index + 2], plane.values[index])) skin += 4;
      }
    }
    return totals.map((total) => Math.round(total / (count || 1)));
  });
  return { palette, skin: Math.min(1, skin / plane.values.length) };
}

/**
 * - `light` (mean), `highlight`, `shadow`: levels. `blown`: the share of white pixels.
 * - `contrast`: the typical slope, in levels, with the noise taken off.
 * - `acuity`: bend over slope, so how narrow the edges are, whatever their number or strength.
 *   Motion blur smears one direction only, so the worse direction counts most.
 * - `grain`: the bend of the calmest areas, in levels. `noise`: the part of it that is no texture.
 * - `palette`: mean colours on a coarse grid. `skin`: the share of skin-coloured pixels.
 */
export function measureLook(image, pyramid) {
  const { full } = pyramid;
  const across = measureDirection(pyramid, () => 1);
  const down = measureDirection(pyramid, (plane) => plane.width);
  const worse = Math.min(across.acuity, down.acuity);
  return {
    ...measureLight(image, full),
    ...measureColour(image, full),
    contrast: Math.sqrt(across.slope + down.slope),
    acuity: (across.acuity + down.acuity + 2 * worse) / 4,
    grain: Math.sqrt(Math.min(across.grain, down.grain)),
    noise: Math.sqrt(Math.min(across.noise, down.noise)),
  };
}
