// What a file's name says about it. Letter case, the extension and a copy suffix make no difference.
import { isDayKey, makeDayKey } from "../days.js";

/** Android numbers a copy after the extension if it does not know the file's type. */
const EXTENSION = /(\.[a-z][a-z\d]{1,4}|\.3g[p2]p?)+( ?\(\d+\))? *$/i;

/** Right-to-left systems put these unseen marks around a date. */
const DIRECTION_MARK = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DASH = /[\u2010-\u2015\u2212]/g;

/** Phones set to Arabic or Persian write those digits into their file names. */
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** UUIDs and hashes, in which eight digits can spell a date by chance. */
const RANDOM_ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|[\da-f]{32,}/gi;

const COPY_WORD = "[ck][oó]p(?:ya?|ie|ia)|копия|副本|コピー|복사본|نسخة|עותק";

/** "_002", " (1)", "~2", " copy 2", " - Kopie" */
const COPY_MARK = String.raw`[ _~の-]{1,3}(?:\d{1,3}|${COPY_WORD})|[ _]?\(\d+\)`;
const DIARY_DAY = new RegExp(
  String.raw`^(?:copy of )?(\d{4}-\d\d-\d\d)(?:${COPY_MARK}){0,3}$`,
  "i",
);
const DAY_AND_CLOCK = /^\d{4}-\d\d-\d\d[ _-]\d\d[ _-]\d\d(?!\d)/;

const PIXEL = /PXL_(\d{4})(\d\d)(\d\d)_([01]\d|2[0-3])([0-5]\d)([0-5]\d)/i;
const UNIX_SECONDS = /RPReplay_(?:Final)?(\d{10})(?!\d)/i;
const MONTH_FIRST = /Screen ?Recording[ _](\d\d)-(\d\d)-(\d{4})/i;

const WHOLE_DATES = [
  // "20250610", alone or run together with a time.
  /(?<!\d)((?:19|20)\d\d)()(\d\d)(\d\d)(?:(?:[01]\d|2[0-3])[0-5]\d{1,7})?(?!\d)/g,
  // "2025_0610_073000", from dashboard and action cameras.
  /(?<!\d)((?:19|20)\d\d)(_)(\d\d)(\d\d)_\d{6}(?!\d)/g,
  // "2025-06-10", but not the middle of "10-06-2025-07-30".
  /(?<!\d)((?:19|20)\d\d)([-_. ])(?<!(?:^|\D)\d\d?\2\d\d?\2\d{4}\2)(\d\d)\2(\d\d)(?!\d)/g,
  // "2025.6.1" as people type it, but not a camera's counter with copy marks, "IMG_2020-1-2".
  /(?<![\d_.-])((?:19|20)\d\d)([-.])(\d\d?)\2(\d\d?)(?!\d)/g,
  /(?<!\d)((?:19|20)\d\d)([年년]) ?(\d\d?)[月월] ?(\d\d?)(?!\d)/g,
];

const SCREEN_RECORDING = /screen[ _-]?(record|cast|capture)|^screen-\d|^RPReplay|^Record_\d{4}-/i;
const OTHER_APPS_FILM = /^OSD-Movie-/i;

/** The first real day that a name spells. `matchAll` would copy each pattern for every name. */
function spelledDay(stem) {
  let first = null;
  for (const form of WHOLE_DATES) {
    for (let found; (found = form.exec(stem));) {
      if (first && first.index < found.index) continue;
      const dayKey = makeDayKey(found[1], found[3], found[4]);
      if (isDayKey(dayKey)) first = { dayKey, index: found.index };
    }
  }
  return first && { dayKey: first.dayKey, isDiaryDay: false };
}

const localDay = (dayKey, isDiaryDay = false) => (isDayKey(dayKey) ? { dayKey, isDiaryDay } : null);

/**
 * The date in a name: `{ dayKey, isDiaryDay }` for a local clock or day, `{ instantMs }` for a
 * UTC one, or null. A diary day is a name that is nothing but a day, as diary apps write them.
 */
export function dateInName(name) {
  const stem = name
    .normalize("NFKC")
    .replace(DIRECTION_MARK, "")
    .replace(DASH, "-")
    .replace(EXTENSION, "")
    .replace(EASTERN_DIGIT, (digit) => digit.charCodeAt(0) % 16)
    .trim();

  const diaryDay = DIARY_DAY.exec(stem);
  if (diaryDay) return localDay(diaryDay[1], !DAY_AND_CLOCK.test(stem));

  const pixel = PIXEL.exec(stem);
  if (pixel) {
    const dayKey = pixel.slice(1, 4).join("-");
    const instantMs = Date.parse(`${dayKey}T${pixel.slice(4).join(":")}Z`);
    return isDayKey(dayKey) ? { instantMs } : null;
  }

  const seconds = UNIX_SECONDS.exec(stem);
  if (seconds) return { instantMs: seconds[1] * 1000 };

  const monthFirst = MONTH_FIRST.exec(stem);
  if (monthFirst) return localDay(makeDayKey(monthFirst[3], monthFirst[1], monthFirst[2]));

  return spelledDay(stem.replace(RANDOM_ID, "#"));
}

export const isScreenRecordingName = (name) => SCREEN_RECORDING.test(name);

/** One Second Diary keeps the films that it made beside its clips. */
export const isFilmName = (name) => OTHER_APPS_FILM.test(name);
