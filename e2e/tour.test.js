// Visits every screen, sheet and main state, and fails on what `tour/faults.js` finds there.
// DIARY_TOUR names other looks, as in "large ink, small de 200%", or is "all". Those tours also
// save a picture of each stop in `.cache/screens/<look>/`.
import assert from "node:assert/strict";
import { palettes } from "../theme/palettes.js";
import { LARGE_PHONE, SMALL_PHONE, launchApp, screenshot, settle } from "./support/app.js";
import { browserTest } from "./support/test.js";
import { faultsOf } from "./tour/faults.js";
import { TODAY, albumImport, autofill, firstStart, tourLibrary, welcome } from "./tour/filling.js";
import { account, capture, journals, recap, reminders } from "./tour/keeping.js";
import { visitorOf } from "./tour/visitor.js";

const LEGS = [
  welcome,
  firstStart,
  autofill,
  albumImport,
  reminders,
  capture,
  recap,
  journals,
  account,
];

/** `insets` are the status bar and the home bar. */
const PHONES = {
  small: { viewport: SMALL_PHONE, insets: { top: 20 } },
  large: { viewport: LARGE_PHONE, insets: { top: 59, bottom: 34 } },
};
const ALL_LOOKS = Object.keys(PHONES).flatMap((phone) =>
  [...Object.keys(palettes), "ar-EG", "de", "200%"].map((trait) => `${phone} ${trait}`),
);
const asked = process.env.DIARY_TOUR;
const LOOKS = asked === "all" ? ALL_LOOKS : (asked ?? "small").split(/, */);

async function launchIn(look) {
  const [phone, ...traits] = look.split(" ");
  const theme = traits.find((trait) => trait in palettes);
  const textSize = traits.find((trait) => trait.endsWith("%")) ?? "100%";
  const locale = traits.find((trait) => trait !== theme && trait !== textSize) ?? "en-US";
  const { viewport, insets } = PHONES[phone];
  // Stillness is quicker, but a development build warns of it.
  const reducedMotion = process.env.DIARY_DEV ? "no-preference" : "reduce";
  const app = await launchApp({ today: TODAY, viewport, locale, reducedMotion });
  const device = await app.context.newCDPSession(app.page);
  await device.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await device.send("Page.setFontSizes", {
    fontSizes: { standard: Math.round(0.16 * parseInt(textSize)) },
  });
  await app.page.evaluate((text) => (localStorage.preferences = text), JSON.stringify({ theme }));
  await app.page.reload();
  return { app, page: app.page, ...visitorOf(app.page, locale.split("-")[0]) };
}

/** Runs in the page. Scrolls whatever is in front to its top or its end, and says if that moved. */
function scrollFront(toEnd) {
  const list = [...document.querySelectorAll("div")].findLast(
    (view) =>
      getComputedStyle(view).overflowY === "auto" &&
      view.checkVisibility({ visibilityProperty: true }),
  );
  const before = list?.scrollTop;
  // The calendar has no end.
  if (list?.scrollHeight < 10_000) list.scrollTop = toEnd ? list.scrollHeight : 0;
  return Math.abs(list?.scrollTop - before) > 20;
}

async function photograph(page, name) {
  for (const toEnd of [false, true]) {
    if (!(await page.evaluate(scrollFront, toEnd)) && toEnd) return;
    await settle(page);
    await screenshot(page, toEnd ? `${name}_end` : name);
  }
  await page.evaluate(scrollFront, false);
}

for (const look of LOOKS) {
  browserTest(`every screen is whole, readable and within reach: ${look}`, async () => {
    const library = await tourLibrary();
    const visitor = await launchIn(look);
    const { app, page, see, sections } = visitor;
    const faults = [];
    let count = 0;

    /** Examines the screen, once it shows the text with the key `awaited`. */
    async function stop(name, awaited) {
      if (awaited) await see(awaited);
      await settle(page);
      const found = [...(await faultsOf(page, sections)), ...app.complaints.splice(0)];
      faults.push(...found.map((fault) => `${name}: ${fault}`));
      const number = String(++count).padStart(2, "0");
      if (asked) await photograph(page, `${look.replace(/\W+/g, "-")}/${number}-${name}`);
    }

    for (const leg of LEGS) await leg({ ...visitor, library, today: TODAY, stop });
    assert.equal(faults.length, 0, faults.join("\n"));
  });
}

browserTest("the tour notices each kind of fault", async () => {
  const { page } = await launchApp();
  await page.goto("about:blank");
  await page.setContent(`<html lang="en"><title>Faults</title>
    <p>common.retry</p>
    <p style="width: 40px; overflow: hidden; white-space: nowrap">Far too long</p>
    <p style="width: 40px; overflow-wrap: anywhere">Einstellungen</p>
    <p style="color: #ccc">Faint</p>
    <div role="button" style="width: 60px; height: 43px">Low</div>`);
  assert.deepEqual(
    (await faultsOf(page, ["common"])).map((fault) => fault.split(/[:,]/)[0]),
    ["raw text", "cut off", "broken word", "small target", "color-contrast"],
  );
});
