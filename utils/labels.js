// Dates and numbers as the user reads them. Keys stay Gregorian; only these labels follow the
// phone's language, calendar and digits.

/** Making an Intl formatter takes milliseconds on a phone, so each is made once, on first use. */
function lazily(make) {
  let formatter;
  return (value) => (formatter ??= make()).format(value);
}

const noonOf = (dayKey) => new Date(`${dayKey}T12:00:00Z`);

/** `locale` is a BCP 47 tag; `calendar` a Unicode calendar name, by default the locale's own. */
export function createLabels({ locale, calendar, hour12 }) {
  // On iOS the `calendar` option alone cannot name the Gregorian calendar.
  const tagged = (tag) =>
    calendar ? `${tag}${tag.includes("-u-") ? "" : "-u"}-ca-${calendar}` : tag;
  const dates = (options, language = locale) =>
    lazily(
      () => new Intl.DateTimeFormat(tagged(language), { timeZone: "UTC", calendar, ...options }),
    );
  const days = (options, language) => {
    const format = dates(options, language);
    return (dayKey) => format(noonOf(dayKey));
  };
  const numbers = (options) => lazily(() => new Intl.NumberFormat(locale, options));

  /** Names a stretch of Gregorian months, which may span two months or years of this calendar. */
  const spans = (options) => {
    const format = dates(options);
    return (year, month, months) => {
      const first = format(new Date(Date.UTC(year, month - 1, 1, 12)));
      const last = format(new Date(Date.UTC(year, month - 1 + months, 0, 12)));
      return first === last ? first : `${first} – ${last}`;
    };
  };
  const months = (options) => {
    const span = spans(options);
    return (monthKey) => span(...monthKey.split("-").map(Number), 1);
  };

  const number = numbers({ maximumFractionDigits: 1 });
  const twoDigits = numbers({ minimumIntegerDigits: 2 });
  const plainDay = days({ day: "numeric" }, "en");
  const weekday = dates({ weekday: "narrow" });
  const year = spans({ year: "numeric" });
  // Intl's own `hour12` option writes "24:05" and "0:05 pm" where it is not the locale's habit.
  const time = dates({ hour: "numeric", minute: "2-digit", hourCycle: hour12 ? "h12" : "h23" });
  const hundredths = numbers({
    minimumIntegerDigits: 2,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  function onClock(seconds, formatSeconds) {
    const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
    const lead = hours > 0 ? [number(hours), twoDigits(minutes)] : [number(minutes)];
    return [...lead, formatSeconds(seconds % 60)].join(":");
  }

  return {
    /** March 14, 2025 */
    day: days({ year: "numeric", month: "long", day: "numeric" }),
    /** Mar 14, 2025 */
    mediumDay: days({ year: "numeric", month: "short", day: "numeric" }),
    /** Mar 14 */
    shortDay: days({ month: "short", day: "numeric" }),
    /** Friday */
    weekday: days({ weekday: "long" }),
    /** 14, without the suffix that some languages add. */
    dayOfMonth: (dayKey) => number(parseInt(plainDay(dayKey), 10)),
    /** A column heading; 0 is Sunday. */
    weekdayLetter: (index) => weekday(new Date(Date.UTC(2023, 0, 1 + index, 12))),
    /** March 2025 */
    month: months({ year: "numeric", month: "long" }),
    /** Mar */
    shortMonth: months({ month: "short" }),
    year: (gregorianYear) => year(Number(gregorianYear), 1, 12),
    /** From "hh:mm". */
    time: (clockTime) => time(new Date(`2023-01-01T${clockTime}:00Z`)),
    /** Short facts on one line. Beside Arabic digits a raised dot would read as their zero. */
    list: (facts) => facts.join(/[٠۰]/.test(number(0)) ? "، " : "\u00a0· "),
    /** With at most one decimal. */
    number,
    /** From a fraction of 1. */
    percent: numbers({ style: "percent" }),
    /** A length in ms as 1:05 or 1:02:05. Anything above zero is at least 0:01. */
    length: (ms) => onClock(ms > 0 ? Math.max(1, Math.round(ms / 1000)) : 0, twoDigits),
    /** A place in a video, in ms, as 9:58.97. */
    position: (ms) => onClock(Math.floor(ms / 10) / 100, hundredths),
  };
}
