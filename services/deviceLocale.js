import { getCalendars, getLocales } from "expo-localization";

/**
 * The phone's settings: `{ tags, region, calendar, hour12, firstWeekday }`. `tags` are its languages
 * in order of preference; `firstWeekday` counts from Sunday as 0.
 */
export function readDeviceLocale() {
  const locales = getLocales();
  const [{ calendar, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    tags: locales.map((locale) => locale.languageTag),
    region: locales[0].regionCode,
    calendar: calendar ?? undefined,
    hour12: !uses24hourClock,
    firstWeekday: firstWeekday - 1,
  };
}
