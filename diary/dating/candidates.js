// Which assets could belong to which days, judged without opening any.
import { createBreather, stopIfCancelled } from "../../utils/async.js";
import { DAY_MS, dayNumber } from "../days.js";
import { isBelievable } from "./dateClip.js";
import { dateInName } from "./names.js";

/** How far a file's own date can lie from the library's and still win: 14 hours of zone, and 26. */
const MARGIN_DAYS = 2;

/**
 * A name can be days later than the tag that outranks it, as when a clip was sent or exported. So
 * a scan reads ahead among such videos: hardly at first, when the user waits, and then ever faster.
 */
const readAheadAfter = (dayCount) => 8 * dayCount ** 2;

/** The world's zones, in days from UTC. */
const WESTMOST = -12 / 24;
const EASTMOST = 14 / 24;

/** Runs of day numbers, `[first, last]`, that the asset's name and library date point to. */
function spansOf({ name, kind, createdAt }, today) {
  const around = (instantMs, before, after) => [
    Math.floor(instantMs / DAY_MS + before),
    Math.floor(instantMs / DAY_MS + after),
  ];
  const named = dateInName(name);
  const spans = [];
  if (named?.instantMs) spans.push(around(named.instantMs, WESTMOST, EASTMOST));
  if (named?.dayKey && isBelievable(named.dayKey, today)) {
    const day = dayNumber(named.dayKey);
    spans.push(named.isDiaryDay ? [day, day] : [day - 1, day + 1]);
  }
  if (createdAt) {
    // A photo's library date is its own tag's, and opening one can mean copying it.
    const reach = kind === "video" ? [-MARGIN_DAYS, MARGIN_DAYS] : [WESTMOST, EASTMOST];
    spans.push(around(createdAt, ...reach));
  }
  return spans;
}

/** Every page of a library query. */
export async function* assetPages({ library }, query, signal) {
  const breathe = createBreather();
  let after;
  do {
    stopIfCancelled(signal);
    const { assets, next } = await library.page({ ...query, after });
    yield assets;
    await breathe();
    after = next;
  } while (after);
}

/**
 * Lists the library once for `days`, and returns `candidatesFor(dayKey)`. An asset whose name and
 * library date say nothing could be from any day.
 */
export async function listCandidates(context, { days, today, signal }) {
  const numbers = days.map(dayNumber);
  const [first, last, latest] = [Math.min(...numbers), Math.max(...numbers), dayNumber(today)];
  const pastSpans = (asset) => spansOf(asset, today).filter(([from]) => from <= latest);
  const query = {
    fromMs: (first - MARGIN_DAYS) * DAY_MS,
    toMs: (last + 1 + MARGIN_DAYS) * DAY_MS,
    withPhotos: true,
    accept(asset) {
      const spans = pastSpans(asset);
      return spans.length === 0 || spans.some(([from, to]) => from <= last && to >= first);
    },
  };

  const anyDay = [];
  const byDay = new Map(numbers.map((number) => [number, new Set()]));
  for await (const assets of assetPages(context, query, signal)) {
    for (const asset of assets) {
      const spans = pastSpans(asset);
      if (spans.length === 0) anyDay.push(asset);
      for (const [from, to] of spans) {
        for (let day = from; day <= to; day++) byDay.get(day)?.add(asset);
      }
    }
  }
  const datedByName = [...new Set([...byDay.values()].flatMap((assets) => [...assets]))].filter(
    ({ kind, createdAt }) => kind === "video" && createdAt === null,
  );
  return (dayKey) => [
    ...new Set([
      ...byDay.get(dayNumber(dayKey)),
      ...anyDay,
      ...datedByName.slice(0, readAheadAfter(days.indexOf(dayKey))),
    ]),
  ];
}
