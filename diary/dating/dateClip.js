import { DAY_MS, dayKeyOf, dayNumber, isDayKey } from "../days.js";
import { dateInName } from "./names.js";

const HOUR_MS = 3_600_000;

/** Zones span 26 hours, so two times further apart than that are not one time read two ways. */
const ZONE_SPAN_MS = 26 * HOUR_MS;

/** Where a clock that was never set starts, in whichever zone it is read. */
const UNSET_CLOCK = /^(1904|1970|1903-12-31|1969-12-31)/;

const UNDATED = { dayKey: null, dateSource: "none" };

export const isBelievable = (dayKey, today) =>
  isDayKey(dayKey) && dayKey >= "1900" && dayKey <= today && !UNSET_CLOCK.test(dayKey);

const dayOf = (instantMs) => (Number.isFinite(instantMs) ? dayKeyOf(instantMs) : null);

/** A tag with no offset gives no instant, only a day: any hour of that day counts. */
function isFarFromTag(instantMs, tag) {
  if (Number.isFinite(tag.instantMs)) return Math.abs(instantMs - tag.instantMs) > ZONE_SPAN_MS;
  const noonMs = (dayNumber(tag.dayKey) + 0.5) * DAY_MS;
  return Math.abs(instantMs - noonMs) > ZONE_SPAN_MS + DAY_MS / 2;
}

function wasCorrected(createdAt, tag, headerMs) {
  const matchesHeader = headerMs !== null && Math.abs(createdAt - headerMs) <= ZONE_SPAN_MS;
  return !matchesHeader && isFarFromTag(createdAt, tag);
}

/**
 * The day on which a clip was filmed, where it was filmed: `{ dayKey, dateSource }`.
 *
 * `dates` are those inside the file, as `video.probe` gives them, if it could be read. `chosenDay`
 * is the user's word. A source that gives no believable day, such as one after `today`, is skipped.
 */
export function dateClip({ asset, dates, chosenDay, today }) {
  const name = dateInName(asset.name);
  const tag = dates?.local?.find(({ dayKey }) => isBelievable(dayKey, today));
  // No camera wrote a header before 1970: such a time was counted from the wrong epoch.
  const headerMs = dates?.headerMs > 0 ? dates.headerMs : null;
  const libraryDay = dayOf(asset.createdAt);

  const sources = [
    ["chosen", chosenDay],
    ["export", dates?.exportDay],
    ["diaryName", name?.isDiaryDay && name.dayKey],
    ["corrected", tag && libraryDay && wasCorrected(asset.createdAt, tag, headerMs) && libraryDay],
    ["tag", tag?.dayKey],
    ["name", name?.dayKey ?? dayOf(name?.instantMs)],
    ["library", libraryDay],
    ["header", dayOf(headerMs)],
  ];
  const first = sources.find(([, dayKey]) => dayKey && isBelievable(dayKey, today));
  return first ? { dayKey: first[1], dateSource: first[0] } : UNDATED;
}

/** A day to offer for an undated clip. Copying a file changes this time, so it decides nothing. */
export function suggestedDay(asset, today) {
  const dayKey = dayOf(asset.modifiedAt);
  return isBelievable(dayKey, today) ? dayKey : null;
}
