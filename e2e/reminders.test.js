import assert from "node:assert/strict";
import { makeLibrary } from "../tests/support/videos.js";
import { openCalendar, press, see } from "./support/app.js";
import { captureDay, dayCell, seeStreak } from "./support/capture.js";
import { browserTest } from "./support/test.js";

const TODAY = "2025-03-14";

const seeFirstReminder = (page, dayKey) =>
  page.waitForFunction(
    (wanted) => globalThis.diaryServices.reminders.scheduled?.days[0].dayKey === wanted,
    dayKey,
  );

browserTest(
  "a reminder with a prompt is set, skipped once captured, and ends on sign-out",
  async () => {
    const { page } = await openCalendar({
      today: TODAY,
      library: await makeLibrary({ [`${TODAY}.mp4`]: {} }),
    });
    const answer = (given) =>
      page.evaluate((text) => (globalThis.diaryServices.reminders.answer = text), given);
    const daily = page.getByRole("switch", { name: /Daily reminder/ });
    await press(page, "Account");
    await press(page, /^Reminders/);

    await answer("denied");
    await daily.click();
    await see(page, "Notifications are off for this app");
    assert.equal(await daily.isChecked(), false);

    await answer("granted");
    await page.getByLabel("Time", { exact: true }).fill("21:30");
    await page.getByRole("switch", { name: /fresh prompt/ }).click();
    await daily.click();
    await seeFirstReminder(page, TODAY);
    const scheduled = await page.evaluate(() => globalThis.diaryServices.reminders.scheduled);
    assert.deepEqual([scheduled.time, scheduled.withPrompt], ["21:30", true]);

    await press(page, "Back");
    await press(page, "Back");
    await captureDay(page, TODAY);
    await seeFirstReminder(page, "2025-03-15");
    await dayCell(page, TODAY).click();
    await see(page, scheduled.days[0].prompt);

    await page.evaluate(() => globalThis.diaryServices.auth.signOut());
    await seeFirstReminder(page, undefined);
  },
);

browserTest("today and the streak move at midnight with the app open", async () => {
  const library = await makeLibrary({ "2025-03-13.mp4": {} });
  const { page } = await openCalendar({ today: TODAY, library });
  await captureDay(page, "2025-03-13");
  await seeStreak(page, 1);
  await page.evaluate(() => (globalThis.clockOffsetMs += 12 * 3_600_000));
  await seeStreak(page, 0);
  assert.equal(await dayCell(page, "2025-03-15").isEnabled(), true);
});
