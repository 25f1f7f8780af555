import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { inProject } from "../../tools/project.js";
import { createLabels } from "../../utils/labels.js";
import { matchLocale } from "../../utils/locale.js";

const LANGUAGES = JSON.parse(fs.readFileSync(inProject("config/languages.json"), "utf8"));

const match = (tags, region, chosen = null) =>
  matchLocale(LANGUAGES, chosen, { tags, region, firstWeekday: 0 });

const PHONES = [
  { tags: ["pt-BR"], region: "BR", language: "pt", locale: "pt-BR" },
  { tags: ["es-419"], region: "419", language: "es", locale: "es-419" },
  { tags: ["iw-IL"], region: "IL", language: "he", locale: "he-IL", rtl: true },
  { tags: ["fa-IR", "en-US"], region: "IR", language: "fa", locale: "fa-IR", rtl: true },
  { tags: ["ar-EG-u-nu-latn"], region: "EG", language: "ar", locale: "ar-EG-u-nu-latn", rtl: true },
  { tags: ["zh-Hans-CN"], region: "CN", language: "zh", locale: "zh-Hans-CN" },
  { tags: ["zh-Hans-HK"], region: "HK", language: "zh", locale: "zh-Hans-HK" },
  { tags: ["zh-Hant-TW", "ja-TW"], region: "TW", language: "ja", locale: "ja-TW" },
  { tags: ["zh-TW"], region: "TW", language: "en", locale: "en-TW" },
  { tags: ["zh-Hant-TW"], region: "TW", chosen: "zh", language: "zh", locale: "zh-Hans-TW" },
  { tags: ["nl-BE", "fr-BE"], region: "BE", language: "fr", locale: "fr-BE" },
  { tags: ["ur"], region: null, language: "en", locale: "en" },
  { tags: ["ar-EG"], region: "EG", chosen: "de", language: "de", locale: "de-EG" },
];

for (const { tags, region, chosen, ...wanted } of PHONES) {
  test(`a phone in ${tags} with ${chosen ?? "nothing"} chosen gets ${wanted.locale}`, () => {
    assert.deepEqual(match(tags, region, chosen), { rtl: false, firstWeekday: 0, ...wanted });
  });
}

test("the first weekday that an Android user set holds in every language", () => {
  const tags = ["en-US-u-fw-mon-mu-celsius"];
  assert.equal(match(tags, "US").firstWeekday, 1);
  assert.equal(match(tags, "US", "ar").firstWeekday, 1);
  assert.equal(createLabels(match(tags, "US")).day("2025-03-14"), "March 14, 2025");
});

test("digits follow the phone's tag", () => {
  const twelve = (tag) => createLabels(match([tag])).number(12);
  assert.deepEqual(["ar-EG", "ar-EG-u-nu-latn", "fa-IR"].map(twelve), ["١٢", "12", "۱۲"]);
});

test("midnight and noon read rightly on a clock that is not the region's usual one", () => {
  assert.equal(createLabels({ locale: "en-US", hour12: false }).time("00:05"), "00:05");
  assert.match(createLabels({ locale: "en-GB", hour12: true }).time("12:05"), /^12:05\spm$/);
});
