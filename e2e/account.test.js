import assert from "node:assert/strict";
import { makeLibrary } from "../tests/support/videos.js";
import {
  button,
  launchApp,
  openCalendar,
  press,
  see,
  signIn,
  storedEntries,
} from "./support/app.js";
import { captureDay, seeThumbnail } from "./support/capture.js";
import { answerCall, demandFreshSignIn, failReading } from "./support/mishaps.js";
import { site } from "./support/site.js";
import { browserTest } from "./support/test.js";
import { becomePaid } from "./support/tier.js";

const [YESTERDAY, TODAY] = ["2025-03-13", "2025-03-14"];

const library = () => makeLibrary({ [`${YESTERDAY}.mp4`]: {}, [`${TODAY}.mp4`]: {} });
const answer = (page, name) => press(page.getByRole("dialog"), name);
const backupStates = async (page) => (await storedEntries(page)).map((one) => one.backupState);

browserTest(
  "acceptance 11: a day saved offline is pending, and uploaded after reconnecting",
  async () => {
    const { page, context } = await openCalendar({ library: await library(), today: TODAY });
    await captureDay(page, YESTERDAY);
    await press(page, "Account");
    await press(page, "Upgrade to Pro");
    await press(page, "Subscribe");
    await answer(page, "Cancel");
    await see(page, "Purchase cancelled. Your plan is unchanged.");
    assert.deepEqual(await backupStates(page), ["none"]);
    await press(page, "Subscribe");
    await answer(page, "Subscribe");
    await press(page, "Done");
    await see(page, "Backup is up to date");
    await press(page, "Back");

    await context.setOffline(true);
    await captureDay(page, TODAY);
    await press(page, "Account");
    await see(page, "1 day to back up");
    await see(page, "Offline");
    assert.deepEqual(await backupStates(page), ["uploaded", "pending"]);
    await context.setOffline(false);
    await see(page, "Backup is up to date");
    assert.deepEqual(await backupStates(page), ["uploaded", "uploaded"]);

    // With the diary lost and the tier lapsed, Restore still brings both days back.
    await page.evaluate(() => {
      const { book, files } = globalThis.diaryContext();
      return files.remove(book.folder);
    });
    await page.reload();
    await press(page, "Account");
    assert.deepEqual(await storedEntries(page), []);
    await page.evaluate(() => {
      globalThis.clockOffsetMs = 400 * 86_400_000;
      document.dispatchEvent(new Event("visibilitychange"));
    });
    await see(page, "Pro ended on");
    await press(page, "Restore from backup");
    await see(page, "2 days restored");
    await page.reload();
    await seeThumbnail(page, YESTERDAY);
  },
);

browserTest(
  "a second account sees nothing of the first, until the first leaves it its diary",
  async () => {
    const { page, email } = await openCalendar({ library: await library(), today: TODAY });
    async function switchTo(address) {
      await press(page, "Account");
      await press(page, "Sign out");
      await answer(page, "Sign out");
      return signIn(page, address);
    }
    await captureDay(page, TODAY);
    const second = await switchTo();
    await press(page, "Start fresh");
    assert.deepEqual(await storedEntries(page), []);
    await switchTo(email);
    await seeThumbnail(page, TODAY);

    await press(page, "Account");
    await press(page, "Delete account");
    await button(page, /Save all highlights to Photos.*1 day/).waitFor();
    await demandFreshSignIn(page);
    await press(page, "Delete account");
    await answer(page, "Delete");
    await see(page, "your only copy of 1 day");
    await answer(page, "Keep");
    await see(page, "Sign in again to confirm that it is you.");
    await press(page, "Send sign-in link");
    await press(page, "Open the sign-in link");
    await see(page, "Your account has been deleted");

    await signIn(page, second);
    await button(page, "Account").waitFor();
    assert.deepEqual(
      (await storedEntries(page)).map(({ dayKey }) => dayKey),
      [TODAY],
    );
  },
);

browserTest(
  "the Paywall says before any tap that the server does not sell, or is off",
  async () => {
    const { page } = await openCalendar();
    const result = ["monthly", "yearly"].map((id) => ({ id, forSale: false }));
    await answerCall(page, "listPlans", { result });
    await page.evaluate(() => {
      const found = {
        resolutions: [720, 1080],
        profile: "High",
        decodes: {},
        bridgeBytesPerSecond: 1,
      };
      globalThis.diaryServices.video.abilities = async () => found;
    });
    await press(page, "Account");
    await press(page, "Upgrade to Pro");
    await see(page, "Subscriptions are not on sale in this version.");
    await see(page, "This phone cannot make 4K video.");
    assert.equal(await page.getByText("Recaps in 4K").count(), 0);
    assert.ok(await button(page, "Subscribe").isDisabled());

    const emulator = { ...(await site()).emulators.address, authOnly: true };
    const withoutJava = await openCalendar({ settings: { emulator } });
    await press(withoutJava.page, "Account");
    await see(withoutJava.page, "Purchases, backup and account deletion are off");
    await press(withoutJava.page, "Upgrade to Pro");
    assert.ok(await button(withoutJava.page, "Subscribe").isDisabled());
    assert.deepEqual(withoutJava.complaints, []);
  },
);

browserTest("Account", async (t) => {
  const { page, complaints } = await openCalendar({ library: await library(), today: TODAY });
  await captureDay(page, TODAY);
  await press(page, "Account");

  await t.test("Restore purchase says when there is nothing to restore", async () => {
    await press(page, "Restore purchase");
    await see(page, "This account has no active subscription.");
  });

  await t.test("an upload that fails after three retries is a warning, with Retry", async () => {
    const mend = await page.evaluateHandle(() => {
      const { backupStore } = globalThis.diaryServices;
      const real = { put: backupStore.put, setTimeout };
      let tries = 0;
      backupStore.put = async () => {
        tries++;
        throw Object.assign(new Error("Full."), { code: "diskFull", expected: true });
      };
      // The pauses between retries pass at once.
      globalThis.setTimeout = (work, ms, ...rest) =>
        real.setTimeout.call(globalThis, work, [2000, 8000, 32_000].includes(ms) ? 0 : ms, ...rest);
      return () => {
        [backupStore.put, globalThis.setTimeout] = [real.put, real.setTimeout];
        return tries;
      };
    });
    await becomePaid(page);
    await see(page, "1 change could not be backed up.");
    assert.equal(await mend.evaluate((undo) => undo()), 4);
    await press(page, "Retry");
    await see(page, "Backup is up to date");
    assert.deepEqual(await backupStates(page), ["uploaded"]);
  });

  await t.test("the theme and the language last through a restart", async () => {
    await page.getByRole("radio", { name: "Sage" }).click();
    await press(page, /^Language/);
    await page.getByRole("radio", { name: "Deutsch" }).click();
    await see(page, "Sprache");
    await page.reload();
    await press(page, "Konto");
    const title = page.getByRole("heading", { name: "Konto" });
    assert.equal(await title.evaluate((text) => getComputedStyle(text).color), "rgb(28, 79, 78)");
  });
  assert.deepEqual(complaints, []);
});

browserTest("a diary that cannot be read says so, and Retry opens it", async () => {
  const { page } = await launchApp();
  await button(page, "Send sign-in link").waitFor();
  const mend = await failReading(page);
  await signIn(page);
  await see(page, "Your diary could not be opened");
  await mend();
  await press(page, "Retry");
  await button(page, "Allow access").waitFor();
});
