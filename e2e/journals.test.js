import assert from "node:assert/strict";
import { DAY_MS } from "../diary/days.js";
import { JOURNAL_COLORS } from "../diary/journals.js";
import { button, openCalendar, press, see } from "./support/app.js";
import { installLongDiary } from "./support/longDiary.js";
import { browserTest } from "./support/test.js";

const storedJournals = (page) => page.evaluate(() => globalThis.diaryContext().book.journals());

browserTest("journals are created, renamed, recoloured, deleted and brought back", async () => {
  const { page, complaints } = await openCalendar({ today: "2025-03-14" });
  await installLongDiary(page, { journalCount: 1, dayCount: 3, lastDay: "2025-03-14" });
  await press(page, "Journals");
  await press(page, /Journal 1/);
  assert.ok(await button(page, /Delete journal/).isDisabled(), "the only journal stays");
  await press(page, "Close");

  const newName = page.getByLabel("New journal");
  await newName.fill("x".repeat(41));
  await press(page, "Create");
  await see(page, "Use 1 to 40 characters.");
  await newName.fill("<b>Trip</b>");
  await newName.press("Enter");
  await press(page, /<b>Trip<\/b>/);
  assert.equal(await newName.inputValue(), "");

  await page.getByLabel("Name", { exact: true }).fill(" رحلة 👨‍👩‍👧 ");
  await page.getByRole("radio", { name: "Green" }).click();
  await press(page, "Close");
  await press(page, "Keep editing");
  await press(page, "Save");
  await button(page, "Save").waitFor({ state: "detached" });
  const [, { name, color }] = await storedJournals(page);
  assert.deepEqual([name, color], ["رحلة 👨‍👩‍👧", JOURNAL_COLORS.green]);

  await press(page, /Journal 1/);
  await press(page, /Delete journal/);
  await see(page, "It has 3 entries.");
  await press(page, "Delete");
  await see(page, "30 days left");

  await page.reload();
  await button(page, "Streak: 0").waitFor();
  await press(page, "Journals");
  await press(page, /Bring back/);
  await press(page, /Journal 1.*3 days/);
  await press(page, /Show on the calendar/);
  await button(page, "Streak: 3").waitFor();
  assert.deepEqual(complaints, []);
});

browserTest(
  "Stats shows streaks, each year's rate and its months, and moves on at midnight",
  async () => {
    const { page, complaints } = await openCalendar({ today: "2025-01-10" });
    await press(page, "Stats");
    await see(page, "Add a clip to any day to start a streak.");

    await installLongDiary(page, { journalCount: 1, dayCount: 45, lastDay: "2025-01-09" });
    await press(page, "Stats");
    for (const figure of ["Current streak", "Longest streak", "Total days"]) {
      await see(page, `45${figure}`);
    }
    await page.getByRole("radio", { name: "2025 90%", checked: true }).waitFor();
    await page.getByRole("img", { name: "January 2025: 9 days" }).waitFor();
    await page.getByRole("radio", { name: "2024 10%" }).click();
    await page.getByRole("img", { name: "November 2024: 5 days" }).waitFor();

    await page.evaluate((ms) => (globalThis.clockOffsetMs += ms), DAY_MS);
    await see(page, /^.?0Current streak$/u);
    await page.getByRole("radio", { name: "2025 82%" }).waitFor();
    assert.deepEqual(complaints, []);
  },
);
