// What happens between two stills of one clip: how the camera moved, and what else changed.
import { clamp, percentile } from "../../../utils/numbers.js";
import { blocksOver, gridOver } from "./planes.js";

/** The widest camera move that is followed, in pixels at an eighth of the size. */
const REACH = 6;
/** The picture is followed in this many tiles across and down, so that a roll or zoom shows too. */
const TILES = 5;
const BLOCK_SIDE = 10;
/** In levels. A tile is too plain to follow if being a pixel off costs less than this. */
const LEAST_GRIP = 0.2;
/** Nor is a poor match believed, as of flashing lights: a pixel off must be this much worse. */
const LEAST_GRIP_SHARE = 0.2;
/** A shift must beat standing still by this share for each pixel of it. */
const INERTIA = 0.02;
const STILL = { dx: 0, dy: 0 };

/** Mean difference in levels between an area of `before` and the same, shifted, of `after`. */
function difference(before, after, { x0, y0, x1, y1 }, dx, dy) {
  const { width, height, values } = before;
  const shifted = after.values;
  const [left, right] = [Math.max(x0, -dx), Math.min(x1, width - dx)];
  const [top, bottom] = [Math.max(y0, -dy), Math.min(y1, height - dy)];
  const count = Math.max(0, right - left) * Math.max(0, bottom - top);
  if (count === 0 || count < ((x1 - x0) * (y1 - y0)) / 3) return Infinity;
  const offset = dy * width + dx;
  let total = 0;
  for (let y = top; y < bottom; y++) {
    for (let at = y * width + left, end = y * width + right; at < end; at++) {
      total += Math.abs(values[at] - shifted[at + offset]);
    }
  }
  return total / count;
}

/** The shift within `reach` pixels of `guess` under which an area differs least. */
function bestShift(before, after, area, guess, reach, inertia = 0) {
  let best = { ...guess, cost: Infinity };
  for (let y = -reach; y <= reach; y++) {
    for (let x = -reach; x <= reach; x++) {
      const [dx, dy] = [guess.dx + x, guess.dy + y];
      const drag = inertia * (Math.abs(x) + Math.abs(y));
      const cost = difference(before, after, area, dx, dy) * (1 + drag) + drag;
      if (cost < best.cost) best = { dx, dy, cost };
    }
  }
  return best;
}

const doubled = ({ dx, dy }) => ({ dx: 2 * dx, dy: 2 * dy });

/** Each tile's shift at half size, found from the whole picture's at an eighth. */
function followTiles(before, after) {
  const [all] = gridOver(before.eighth, 1, 1);
  const whole = bestShift(before.eighth, after.eighth, all, STILL, REACH, INERTIA);
  const smallTiles = gridOver(before.quarter, TILES, TILES);
  return gridOver(before.half, TILES, TILES).map((area, index) => {
    const small = smallTiles[index];
    const rough = bestShift(before.quarter, after.quarter, small, doubled(whole), 2, INERTIA);
    return { area, ...bestShift(before.half, after.half, area, doubled(rough), 1, INERTIA) };
  });
}

/**
 * A tile's shift along one axis (`x, y` is 1, 0 or 0, 1) to a fraction of a pixel, as a share of
 * the long side. Null if nothing in the tile gives a grip that way, as along a horizon.
 */
function fineShift(before, after, { area, dx, dy }, x, y) {
  const [less, centre, more] = [-1, 0, 1].map((by) =>
    difference(before, after, area, dx + by * x, dy + by * y),
  );
  const grip = Math.max(less, more) - centre;
  if (!Number.isFinite(grip) || grip < LEAST_GRIP + LEAST_GRIP_SHARE * centre) return null;
  const fraction = clamp((less - more) / (2 * grip), -0.5, 0.5);
  return (dx * x + dy * y + fraction) / Math.max(before.width, before.height);
}

const holds = (area, { x0, y0, x1, y1 }) => (x0 + x1) / 2 < area.x1 && (y0 + y1) / 2 < area.y1;

/** For each block: its `texture`, its `raw` difference, and what is `left` after its tile's shift. */
function compareBlocks(before, after, tiles) {
  return blocksOver(before, BLOCK_SIDE).map((block) => {
    const tile = tiles.find(({ area }) => holds(area, block));
    return {
      texture: difference(before, before, block, 1, 1),
      raw: difference(before, after, block, 0, 0),
      left: bestShift(before, after, block, tile, 1).cost,
    };
  });
}

const shareOf = (blocks, test) => blocks.filter(test).length / (blocks.length || 1);

function levelOf(blocks, field, share) {
  const levels = blocks.map((block) => block[field]);
  return percentile(levels, share);
}

/** Before a plain wall, tiles follow whatever moves. But if many edges stayed, so did the camera. */
function stoodStill(blocks, calmest) {
  const edged = blocks.filter(({ texture }) => texture > 2 + 2 * calmest);
  return shareOf(edged, ({ raw, texture }) => raw - calmest < 0.3 * (texture - calmest)) > 0.25;
}

/**
 * - `shifts`: `[across, down]`, each with every tile's move as a share of the long side, or null.
 * - `moving`: the share of the picture that changed by more than the camera's move and noise.
 * - `replaced`: the share that is something else altogether, as after a cut.
 * - `change`: how much more the liveliest area differs than the calmest, in levels. 0 if frozen.
 */
export function measureStep(earlier, later) {
  const [before, after] = [earlier.half, later.half];
  const tiles = followTiles(earlier, later);
  const blocks = compareBlocks(before, after, tiles);
  const inView = blocks.filter(({ left }) => Number.isFinite(left));
  const unclipped = inView.filter(({ texture }) => texture > 0.1);
  const flicker = levelOf(unclipped, "left", 0.15);
  const shareOver = (level) => shareOf(inView, ({ left, texture }) => left > level + 0.4 * texture);
  const calmest = Math.min(flicker, levelOf(blocks, "raw", 0.15));
  const isStill = stoodStill(blocks, calmest);
  const shiftsAlong = (x, y) =>
    tiles.map((tile) => (isStill ? 0 : fineShift(before, after, tile, x, y)));
  return {
    shifts: [shiftsAlong(1, 0), shiftsAlong(0, 1)],
    moving: shareOver(2 + 2 * flicker),
    replaced: shareOver(10),
    change: Math.max(0, levelOf(blocks, "raw", 0.98) - 2 * calmest),
  };
}
