import assert from "node:assert/strict";
import { daysFromTo } from "../diary/days.js";
import { makeLibrary } from "../tests/support/videos.js";
import { SMALL_PHONE, button, openCalendar, press, see, storedEntries } from "./support/app.js";
import { captureDay, dayCell, seeStreak } from "./support/capture.js";
import { browserTest } from "./support/test.js";

const today = "2025-03-14";

const clipsOn = (days) =>
  makeLibrary(Object.fromEntries(days.map((dayKey) => [`${dayKey}.mp4`, { seconds: 2 }])));

const storedDays = async (page) => (await storedEntries(page)).map((entry) => entry.dayKey);

const returnToApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

/** Waits until a month's heading is in the upper half of the screen. */
async function seeMonthOnTop(page, name) {
  await page.waitForFunction(
    (text) =>
      [...document.querySelectorAll("h2")].some((heading) => {
        const { top } = heading.getBoundingClientRect();
        return heading.textContent === text && top > 100 && top < innerHeight / 2;
      }),
    name,
  );
}

browserTest("acceptance 1: an empty start has a plus on every day and no demo data", async (t) => {
  const library = await makeLibrary({ "notes.txt": Buffer.from("No media here.") });
  const { page, complaints } = await openCalendar({ library, today, viewport: SMALL_PHONE });

  await seeStreak(page, 0);
  const march = await page.locator('[data-testid^="day-2025-03"]').evaluateAll((cells) =>
    cells.map((cell) => ({
      dayKey: cell.dataset.testid.slice(4),
      offersToAdd: cell.ariaLabel.endsWith("add a clip"),
      glyph: cell.textContent.at(-1),
      isFullTarget: cell.getBoundingClientRect().width >= 44,
    })),
  );
  // Ionicons draws its plus as U+F103.
  const empty = { offersToAdd: true, glyph: "\uf103", isFullTarget: true };
  assert.deepEqual(
    march,
    daysFromTo("2025-03-01", today).map((dayKey) => ({ dayKey, ...empty })),
  );
  assert.equal(await page.locator("img").filter({ visible: true }).count(), 0);
  assert.deepEqual(await storedEntries(page), []);

  await t.test("any year is two taps away, and today one", async () => {
    await press(page, "Go to a year");
    await press(page, "2004");
    await seeMonthOnTop(page, "December 2004");
    assert.ok((await page.locator('[data-testid^="day-"]').count()) < 31 * 8);
    await press(page, "Today");
    await seeMonthOnTop(page, "March 2025");
  });

  await t.test("today moves at midnight, into a new month too", async () => {
    await page.evaluate(
      () => (globalThis.clockOffsetMs += Date.parse("2025-03-31T23:59:59Z") - Date.now()),
    );
    await returnToApp(page);
    await button(page, "April 1, 2025, add a clip").waitFor();
    assert.equal(await dayCell(page, "2025-04-01").getAttribute("aria-current"), "date");
    assert.equal(await dayCell(page, "2025-04-02").count(), 0);
  });
  assert.deepEqual(complaints, []);
});

browserTest(
  "acceptance 4: a backfilled day joins the streak only once the gap is filled",
  async (t) => {
    const days = daysFromTo("2025-03-11", today);
    const { page, complaints } = await openCalendar({ library: await clipsOn(days), today });

    await captureDay(page, today);
    await captureDay(page, "2025-03-11");
    assert.deepEqual(await storedDays(page), ["2025-03-11", today]);
    await seeStreak(page, 1);
    await captureDay(page, "2025-03-13");
    await seeStreak(page, 2);
    await captureDay(page, "2025-03-12");
    await seeStreak(page, 4);

    await t.test("each journal has its own days", async () => {
      await page.evaluate(() => globalThis.diaryContext().book.createJournal({ name: "Garden" }));
      await page.getByRole("radio", { name: "Garden" }).click();
      await seeStreak(page, 0);
      await button(page, "March 14, 2025, add a clip").waitFor();
      await page.getByRole("radio", { name: "My days" }).click();
      await seeStreak(page, 4);
    });

    await t.test("the viewer steps between days, and deletes one after asking", async () => {
      await dayCell(page, today).click();
      assert.ok(await button(page, "Next day").isDisabled());
      await press(page, "Previous day");
      await see(page, "Mar 13, 2025");
      await press(page, "Delete");
      await press(page, "Cancel");
      await page.getByText("Delete this day’s clip?").waitFor({ state: "detached" });
      assert.deepEqual(await storedDays(page), days);
      await press(page, "Delete");
      await see(page, "Delete this day’s clip?");
      await button(page, "Delete").last().click();
      await seeStreak(page, 1);
      assert.deepEqual(await storedDays(page), ["2025-03-11", "2025-03-12", today]);
    });
    assert.deepEqual(complaints, []);
  },
);

/** How 14 March 2025 and its month read, and that Friday's place in the locale's week. */
const CALENDARS = [
  { name: "Buddhist", locale: "th-TH", day: "14", month: /^มีนาคม.*2568$/, column: 5 },
  { name: "Japanese", locale: "ja-JP-u-ca-japanese", day: "14", month: /^令和7年3月$/, column: 5 },
  {
    name: "Islamic",
    locale: "ar-EG-u-ca-islamic-umalqura",
    day: "١٤",
    month: /رمضان.*شوال ١٤٤٦/,
    column: 6,
  },
  { name: "Hebrew", locale: "he-IL-u-ca-hebrew", day: "14", month: /^אדר.*ניסן/, column: 5 },
  { name: "Persian", locale: "fa-IR", day: "۲۴", month: /اسفند.*فروردین/, column: 6 },
];

browserTest("acceptance 10: another calendar changes the labels, never the day key", async (t) => {
  const library = await clipsOn([today]);
  const { page, context, complaints } = await openCalendar({ library, today, locale: undefined });
  const device = await context.newCDPSession(page);

  for (const { name, locale, day, month, column } of CALENDARS) {
    await t.test(name, async () => {
      await device.send("Emulation.setLocaleOverride", { locale });
      await device.send("Emulation.setUserAgentOverride", {
        userAgent: "",
        acceptLanguage: locale,
      });
      await returnToApp(page);
      await page.getByRole("heading", { name: month }).waitFor();

      await captureDay(page, today);
      const [entry, ...others] = await storedEntries(page);
      assert.deepEqual([entry.dayKey, others], [today, []]);
      const shown = await dayCell(page, today).evaluate(({ textContent, parentElement }) => ({
        day: textContent,
        column: [...parentElement.parentElement.children].indexOf(parentElement),
      }));
      assert.deepEqual(shown, { day, column });

      await page.evaluate(
        (old) => globalThis.diaryContext().book.remove(old.journalId, old.dayKey),
        entry,
      );
      await dayCell(page, today).locator("img").waitFor({ state: "detached" });
    });
  }
  assert.deepEqual(complaints, []);
});
