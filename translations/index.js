import i18next from "i18next";
import PluralRules from "intl-pluralrules/plural-rules";
import { initReactI18next } from "react-i18next";

// Hermes has no Intl.PluralRules, and i18next would count as in English.
Intl.PluralRules ??= class extends PluralRules {
  // The library would hand its rules 1003 as "1,003", which Arabic's cannot read.
  constructor(language, options) {
    super(language, { ...options, useGrouping: false });
  }
};

/** Every language is in the bundle, but Metro evaluates a file only when it is first required. */
const FILES = {
  en: () => require("./en.json"),
  es: () => require("./es.json"),
  pt: () => require("./pt.json"),
  fr: () => require("./fr.json"),
  de: () => require("./de.json"),
  it: () => require("./it.json"),
  tr: () => require("./tr.json"),
  ru: () => require("./ru.json"),
  ja: () => require("./ja.json"),
  ko: () => require("./ko.json"),
  zh: () => require("./zh.json"),
  hi: () => require("./hi.json"),
  th: () => require("./th.json"),
  ar: () => require("./ar.json"),
  he: () => require("./he.json"),
  fa: () => require("./fa.json"),
};

const bundledFiles = {
  type: "backend",
  callbackApi: false,
  read: (language) => FILES[language](),
};

i18next
  .use(bundledFiles)
  .use(initReactI18next)
  .init({
    // Each language is complete. `stores/preferences.js` chooses one as it loads.
    fallbackLng: false,
    initAsync: false,
    // Views show text as text, so nothing needs escaping.
    interpolation: { escapeValue: false },
  });

export { i18next };
