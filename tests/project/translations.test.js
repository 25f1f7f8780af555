import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import vm from "node:vm";
import { buildSync } from "esbuild";
import { PROMPT_COUNT } from "../../diary/prompts.js";
import { inProject } from "../../tools/project.js";

const read = (...parts) => fs.readFileSync(inProject(...parts), "utf8");
const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const flatten = (section, prefix = "") =>
  Object.entries(section).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
const textsOf = (code) =>
  Object.fromEntries(flatten(JSON.parse(read(`translations/${code}.json`))));

const LANGUAGES = JSON.parse(read("config/languages.json"));
const ENGLISH = textsOf("en");
const KEYS = [...new Set(Object.keys(ENGLISH).map((key) => key.split("_")[0]))];
const COUNT = "{{count, number}}";
const PLACEHOLDER = /(\{\{.*?\}\})/g;
const COUNTS = [...Array(125).keys(), 1000, 1003, 1021, 1_000_000, 2_000_000];

for (const { code, rtl } of LANGUAGES) {
  const texts = textsOf(code);
  const rules = new Intl.PluralRules(code);

  test(`${code} has every key and plural form, and no others`, () => {
    const forms = rules.resolvedOptions().pluralCategories;
    const wanted = KEYS.flatMap((key) =>
      key in ENGLISH ? [key] : forms.map((form) => `${key}_${form}`),
    );
    assert.deepEqual(Object.keys(texts).sort(), wanted.sort());
  });

  test(`${code} keeps every placeholder, and the app's name`, () => {
    for (const [key, text] of Object.entries(texts)) {
      const [stem, form] = key.split("_");
      // A form that only one number takes may say it in words, as Arabic's "two days" does.
      const isOneNumber = COUNTS.filter((count) => rules.select(count) === form).length === 1;
      const placeholders = (source) =>
        found(source, PLACEHOLDER)
          .filter((placeholder) => !(isOneNumber && placeholder === COUNT))
          .sort();
      const english = ENGLISH[form ? `${stem}_other` : key];
      assert.deepEqual(placeholders(text), placeholders(english), key);
      assert.match(text.replace(PLACEHOLDER, "x"), /^[^{}]+$/, key);
    }
    // It is part of the name of the album in Photos, which a change of language must not split.
    assert.equal(texts["common.appName"], ENGLISH["common.appName"]);
  });

  if (rtl) {
    test(`${code} reads right to left, whatever the user's own words are`, () => {
      const isLatin = (letter) => /[a-z]/i.test(letter);
      for (const [key, text] of Object.entries(texts)) {
        const unisolated = text.replace(/\u2068.*?\u2069/g, "");
        assert.doesNotMatch(unisolated, /\{\{(email|name|journal|album|state)\}\}/, key);
        // A paragraph takes its direction from its first letter.
        const letters = found(text.replace(PLACEHOLDER, ""), /(\p{L})/gu);
        assert.ok(letters.every(isLatin) || !isLatin(letters[0]), key);
      }
    });
  }
}

const CODE = [
  "components",
  "diary",
  "hooks",
  "screens",
  "services",
  "stores",
  "theme",
  "utils",
  "video",
]
  .flatMap((folder) =>
    fs
      .readdirSync(inProject(folder), { recursive: true })
      .filter((file) => file.endsWith(".js") && !file.endsWith("built.js"))
      .map((file) => read(folder, file)),
  )
  .join("\n");

test("English has every key that the code names", () => {
  const sections = [...new Set(KEYS.map((key) => key.split(".")[0]))].join("|");
  const named = [
    ...found(CODE, /\bt\(\s*"([^"]+)"/g),
    ...found(CODE, new RegExp(`"((?:${sections})\\.(?!json")[\\w.]+)"`, "g")),
  ];
  assert.deepEqual(
    named.filter((key) => !KEYS.includes(key)),
    [],
  );
});

test("the code uses every key that English has", () => {
  const isUsed = (key) => {
    const [, section, name] = key.match(/(.*)\.(\w+)$/);
    // As in t(`theme.${name}`), where the last part is a string or a property elsewhere.
    const isBuilt = () =>
      CODE.includes(`\`${section}.\${`) && new RegExp(`"${name}"|\\b${name}:`).test(CODE);
    return CODE.includes(`"${key}"`) || isBuilt() || read("app.config.js").includes(key);
  };
  assert.deepEqual(
    KEYS.filter((key) => !key.startsWith("prompts.") && !isUsed(key)),
    [],
  );
});

test("each language has a different text for each prompt in the rotation", () => {
  const keys = Array.from({ length: PROMPT_COUNT }, (_, index) => `prompts.p${index + 1}`);
  assert.deepEqual(
    KEYS.filter((key) => key.startsWith("prompts.")),
    keys,
  );
  for (const { code } of LANGUAGES) {
    const texts = textsOf(code);
    assert.equal(new Set(keys.map((key) => texts[key])).size, PROMPT_COUNT, code);
  }
});

/** The app's own i18next, started in a world whose Intl has only what Hermes's has. */
function startAsOnHermes() {
  const { outputFiles } = buildSync({
    entryPoints: [inProject("translations/index.js")],
    bundle: true,
    globalName: "translations",
    write: false,
  });
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
  const world = { Intl: { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } };
  vm.runInNewContext(outputFiles[0].text, world);
  return world.translations.i18next;
}

test("a language is loaded only when it is chosen, and is ready at once", () => {
  const i18next = startAsOnHermes();
  i18next.changeLanguage("de");
  assert.equal(i18next.t("common.cancel"), "Abbrechen");
  assert.deepEqual(Object.keys(i18next.store.data), ["de"]);
});

test("plurals are right without Intl.PluralRules, as on Hermes", () => {
  const i18next = startAsOnHermes();
  const days = (count) => i18next.t("common.days", { count });
  i18next.services.formatter.add("number", String);

  i18next.changeLanguage("ru");
  assert.deepEqual([1, 2, 11, 21].map(days), ["1 день", "2 дня", "11 дней", "21 день"]);

  for (const { code } of LANGUAGES) {
    const [texts, rules] = [textsOf(code), new Intl.PluralRules(code)];
    i18next.changeLanguage(code);
    assert.deepEqual(
      COUNTS.map(days),
      COUNTS.map((count) => texts[`common.days_${rules.select(count)}`].replace(COUNT, count)),
    );
  }
});
