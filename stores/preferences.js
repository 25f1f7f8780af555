// The theme and the language. They belong to the phone, not to a user, as Welcome shows them too.
import { create } from "zustand";
import LANGUAGES from "../config/languages.json";
import { readDeviceLocale } from "../services/deviceLocale";
import { services } from "../services/index.js";
import { i18next } from "../translations/index.js";
import { createLabels } from "../utils/labels.js";
import { matchLocale } from "../utils/locale.js";

export { LANGUAGES };

const KEY = "preferences";

/** Switches the texts first, so that whoever follows the returned state reads them in its language. */
function adoptLocale(chosenLanguage, device = readDeviceLocale()) {
  const match = matchLocale(LANGUAGES, chosenLanguage, device);
  i18next.changeLanguage(match.language);
  return { ...match, device, chosenLanguage, labels: createLabels({ ...device, ...match }) };
}

/** `chosenLanguage` is null while the app follows the phone. */
export const usePreferences = create(() => ({
  isLoaded: false,
  theme: "charcoal",
  ...adoptLocale(null),
}));

const labels = () => usePreferences.getState().labels;

/** A size in bytes as "850 MB" or "1.2 GB". */
function sizeLabel(bytes) {
  return bytes >= 1e9
    ? i18next.t("common.gigabytes", { amount: bytes / 1e9 })
    : i18next.t("common.megabytes", { amount: Math.ceil(bytes / 1e6) });
}

// Texts say {{count, number}}, {{freeBytes, bytes}} and {{dayKey, day}}.
i18next.services.formatter.add("number", (value) => labels().number(value));
i18next.services.formatter.add("bytes", sizeLabel);
i18next.services.formatter.add("day", (dayKey) => labels().day(dayKey));

function applyLocale(chosenLanguage, device) {
  usePreferences.setState(adoptLocale(chosenLanguage, device));
}

function save() {
  const { theme, chosenLanguage } = usePreferences.getState();
  return services.storage.setItem(KEY, JSON.stringify({ theme, chosenLanguage }));
}

export async function loadPreferences() {
  try {
    usePreferences.setState({ ...JSON.parse(await services.storage.getItem(KEY)) });
  } finally {
    applyLocale(usePreferences.getState().chosenLanguage);
    usePreferences.setState({ isLoaded: true });
  }
}

/** Android changes language and region under a running app. */
export function followDeviceLocale() {
  const { chosenLanguage, device } = usePreferences.getState();
  const current = readDeviceLocale();
  if (JSON.stringify(current) !== JSON.stringify(device)) applyLocale(chosenLanguage, current);
}

export function chooseTheme(theme) {
  usePreferences.setState({ theme });
  return save();
}

export function chooseLanguage(code) {
  applyLocale(code);
  return save();
}
