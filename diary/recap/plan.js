// What a recap will hold, settled before anything is rendered. The tier's limits are applied here.
import { failure } from "../../utils/errors.js";
import { isDayKey, makeDayKey, todayKey } from "../days.js";
import { isPaidNow } from "../tier.js";
import { cutOf } from "./cut.js";

export const PRESETS = ["thisYear", "lastYear", "allTime"];
export const ORIENTATIONS = ["portrait", "landscape"];
export const RESOLUTIONS = [720, 1080, 2160];
export const MOST_FREE_RESOLUTION = 1080;

const MOST_CLIPS = 7500;

export function presetRange({ book, clock }, journalId, preset) {
  const today = todayKey(clock);
  // A day saved before flying west may lie after today, and still belongs in the film.
  let [from, to] = [today, today];
  for (const dayKey of book.filledDays(journalId)) {
    if (dayKey < from) from = dayKey;
    if (dayKey > to) to = dayKey;
  }
  if (preset === "allTime") return { from, to };
  const year = Number(today.slice(0, 4)) - (preset === "lastYear" ? 1 : 0);
  const yearEnd = makeDayKey(year, 12, 31);
  return { from: makeDayKey(year, 1, 1), to: to < yearEnd ? to : yearEnd };
}

function checkOptions({ from, to, orientation, resolution }) {
  if (!isDayKey(from) || !isDayKey(to) || from > to) {
    throw failure("badRange", `The range from ${from} to ${to} holds no days.`);
  }
  if (!ORIENTATIONS.includes(orientation)) {
    throw new TypeError(`orientation must be one of ${ORIENTATIONS.join(", ")}.`);
  }
  if (!RESOLUTIONS.includes(resolution)) {
    throw new TypeError(`resolution must be one of the numbers ${RESOLUTIONS.join(", ")}.`);
  }
}

/** `options` are `{ journalId, from, to, orientation, resolution, skipDays }`. */
export async function planRecap(context, options) {
  checkOptions(options);
  const { journalId, from, to, orientation, skipDays = [] } = options;
  const isPaid = await isPaidNow(context);
  const resolution = Math.min(options.resolution, isPaid ? Infinity : MOST_FREE_RESOLUTION);
  const entries = await context.book.entries(journalId, { from, to });
  const cuts = entries.filter(({ dayKey }) => !skipDays.includes(dayKey)).map(cutOf);
  const { lengthMs, bytes } = context.video.measureFilm({ cuts, orientation, resolution });
  const clipCount = cuts.length;
  return { cuts, clipCount, lengthMs, estimatedBytes: bytes, resolution, watermark: !isPaid };
}

export function requireRenderable({ clipCount }) {
  if (clipCount === 0) throw failure("emptyRange", "No clips in this range");
  if (clipCount > MOST_CLIPS) {
    const message = `This range has ${clipCount} clips, and a recap holds at most ${MOST_CLIPS}.`;
    throw failure("recapTooLong", message, { limit: MOST_CLIPS });
  }
}
