import assert from "node:assert/strict";
import { test } from "node:test";
import { palettes, signals } from "../../theme/palettes.js";
import { sum } from "../../utils/numbers.js";

function luminance(color) {
  const linear = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  const channels = color.match(/\w\w/g).map((pair) => linear(parseInt(pair, 16) / 255));
  return sum([0.2126, 0.7152, 0.0722].map((weight, index) => weight * channels[index]));
}

function assertReads(ink, ground) {
  const [dark, light] = [ink, ground].map(luminance).sort((a, b) => a - b);
  const contrast = (light + 0.05) / (dark + 0.05);
  assert.ok(contrast >= 4.5, `${ink} on ${ground} has a contrast of ${contrast.toFixed(2)}`);
}

for (const [name, palette] of Object.entries(palettes)) {
  test(`${name}: all text has a contrast of 4.5`, () => {
    assert.deepEqual(Object.keys(palette), Object.keys(palettes.charcoal));
    for (const role of Object.keys(palette).filter((key) => /text$/i.test(key))) {
      for (const ground of ["page", "panel", "well"]) assertReads(palette[role], palette[ground]);
    }
    assertReads(signals.white, palette.brand);
  });
}

test("toasts and the danger button have a contrast of 4.5", () => {
  for (const kind of ["success", "warning", "danger"]) assertReads(signals.black, signals[kind]);
  assertReads(signals.white, signals.dangerFill);
});
