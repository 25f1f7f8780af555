// Matches the phone's BCP 47 tags, such as "pt-BR" or "en-US-u-fw-mon", to the app's languages.

const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const TRADITIONAL_CHINESE = /^zh-(Hant|TW|HK|MO)\b/;

/** Android has long called Hebrew "iw". */
const modern = (tag) => tag.replace(/^iw\b/, "he");

/** Like both systems, the app does not give Simplified Chinese to a reader of Traditional. */
const languageOf = (tag) => (TRADITIONAL_CHINESE.test(tag) ? "zh-Hant" : tag.split("-")[0]);

/**
 * The `language` to speak and whether it is `rtl`, the `locale` for dates and numbers, and the
 * `firstWeekday` (0 is Sunday). `chosenLanguage` is null while the app follows the `device`.
 */
export function matchLocale(languages, chosenLanguage, device) {
  const tags = device.tags.map(modern);
  const {
    code,
    systemCode = code,
    rtl = false,
  } = [chosenLanguage, ...tags.map(languageOf), "en"]
    .map((wanted) => languages.find((language) => language.code === wanted))
    .find(Boolean);
  const locale =
    tags.find((tag) => languageOf(tag) === code) ??
    [systemCode, device.region].filter(Boolean).join("-");
  // Android's "Regional preferences" put the user's own first weekday in the tag.
  const ownWeekday = WEEKDAYS.findIndex((name) => tags[0].includes(`-fw-${name}`));
  const firstWeekday = ownWeekday >= 0 ? ownWeekday : device.firstWeekday;
  return { language: code, rtl, locale, firstWeekday };
}
