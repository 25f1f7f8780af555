// The tour's second half: the screens of a diary that has some days.
import assert from "node:assert/strict";
import { button } from "../support/app.js";
import { clipTile, dayCell, saveEdit, seePicture } from "../support/capture.js";
import * as mishaps from "../support/mishaps.js";

export async function reminders({ page, press, stop }) {
  await press("calendar.account");
  await press("account.reminders");
  await press("reminders.prompt", "switch");
  await page.evaluate(() => (globalThis.diaryServices.reminders.answer = "denied"));
  await press("reminders.daily", "switch");
  await stop("reminders", "reminders.denied");
  await press("common.back");
  await press("common.back");
}

export async function capture({ page, today, press, stop }) {
  await stop("calendar");
  await press("calendar.years");
  await stop("years", "calendar.years");
  await press("common.close");
  await dayCell(page, today).click();
  await stop("picker-empty", "picker.emptyDay");
  await press("picker.showAll");
  await clipTile(page, "20251028").waitFor();
  await stop("picker");
  await clipTile(page, "20251028").click();
  await seePicture(page);
  await page.getByTestId("film").locator("img").first().waitFor();
  await stop("editor");
  await saveEdit(page);
  await dayCell(page, today).click();
  await seePicture(page);
  await stop("viewer");
  await press("common.back");
}

export async function recap({ page, press, stop }) {
  await press("calendar.recap");
  await press("recap.presets.lastYear", "radio");
  await page.getByRole("radio", { name: "720p" }).click();
  await press("recap.presets.custom", "radio");
  await stop("recap-builder", "recap.summary");
  await mishaps.stallNextRender(page);
  await press("recap.render");
  await stop("recap-rendering", "recap.keepOpen");
  await mishaps.setInBackground(page, true);
  await mishaps.setInBackground(page, false);
  await stop("recap-failed", "errors.interrupted");
  await press("common.retry");
  await seePicture(page);
  await stop("recap-result");
  await press("common.back");
  await press("common.back");
}

export async function journals({ page, press, type, stop }) {
  await press("calendar.stats");
  await stop("stats", "stats.byMonth");
  await press("common.back");
  await press("calendar.journals");
  await type("journals.new", "The long way round the lakes");
  await press("journals.create");
  await button(page, /^The long way/).waitFor();
  await stop("journals");
  await button(page, /^The long way/).click();
  await stop("journal", "journals.open");
  await press("journals.delete");
  await stop("journal-delete", "journals.deleteText");
  await press("common.delete");
  await stop("journals-deleted", "journals.daysLeft");
  await press("common.back");
}

export async function account({ app, page, press, see, stop }) {
  await press("calendar.account");
  await stop("account", "selfTest.bridge");
  await press("language.title");
  await stop("languages", "language.device");
  await press("common.close");
  await press("account.saveAll");
  await stop("save-all", "saveAll.offer");
  await press("common.back");
  await press("account.licences");
  await stop("licences", "licences.intro");
  await press("common.back");
  await press("account.upgrade");
  await stop("paywall", "paywall.test");
  await press("common.back");

  await press("deleteAccount.title");
  await stop("delete-account", "deleteAccount.first");
  await mishaps.demandFreshSignIn(page);
  await press("deleteAccount.title");
  await press("common.delete");
  await stop("delete-diary", "deleteAccount.diaryTitle");
  await press("common.keep");
  await see("errors.signInAgain");
  // Chromium itself logs the refusal that was staged above.
  assert.match(app.complaints.shift(), /status of 400/);
  await stop("sign-in-again");
}
