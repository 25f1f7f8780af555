// expo-localization's browser version counts weekdays differently from its phone versions.
export function readDeviceLocale() {
  const locale = new Intl.Locale(navigator.language);
  const format = new Intl.DateTimeFormat(locale, { hour: "numeric" });
  const { calendar, hour12 } = format.resolvedOptions();
  return {
    tags: [navigator.language, ...navigator.languages],
    region: locale.region,
    calendar,
    hour12,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
  };
}
