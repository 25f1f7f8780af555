// Opens the app in Chromium as a new user's phone would.
import { randomUUID } from "node:crypto";
import path from "node:path";
import { inProject } from "../../tools/project.js";
import { site } from "./site.js";

export const SMALL_PHONE = { width: 320, height: 568 };
export const LARGE_PHONE = { width: 430, height: 932 };
const PATIENCE_MS = 60_000;

/** Moves the page's clock and lets it run on. Timers stay real, as video needs them. */
function shiftClock(offsetMs) {
  const RealDate = Date;
  globalThis.clockOffsetMs = offsetMs;
  const now = () => RealDate.now() + globalThis.clockOffsetMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, args, kind) =>
      Reflect.construct(target, args.length ? args : [now()], kind),
    get: (target, name) => (name === "now" ? now : target[name]),
  });
}

export const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });

export const press = (page, name) => button(page, name).click();

/** Waits until `text` shows. Screens lower in the stack stay in the page, hidden. */
export const see = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

/** Waits until the pictures on screen have loaded and nothing is sliding into place. */
export const settle = (page) =>
  page.evaluate(async () => {
    const layout = () =>
      [...document.querySelectorAll("[role=heading], [role=alert], img")]
        .map((element) => `${element.getBoundingClientRect().top} ${element.complete}`)
        .join();
    await document.fonts.ready;
    for (let last; last !== (last = layout());) {
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 50));
    }
  });

/** Saves a picture of the screen to `.cache/screens/<name>.png`. */
export const screenshot = (page, name) =>
  page.screenshot({ path: path.join(inProject(".cache", "screens"), `${name}.png`) });

/**
 * A fresh install, at Welcome. Whenever the app asks for the photo library, it is given the folder
 * in `app.library`. `today` is the day at noon UTC. `app.complaints` collects console errors and
 * warnings. Other options are Playwright's: `locale`, `timezoneId`, `viewport`, `reducedMotion`.
 */
export async function launchApp({ library, today, settings, ...device } = {}) {
  const { url, emulators, browser } = await site();
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    ...device,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  await context.addInitScript((given) => (globalThis.diarySettings = given), {
    emulator: emulators.address,
    ...settings,
  });
  if (today) await context.addInitScript(shiftClock, Date.parse(`${today}T12:00Z`) - Date.now());
  // A development build looks for Metro, which is not running.
  if (process.env.DIARY_DEV) await context.routeWebSocket(/\/(hot|message)$/, () => {});
  const page = await context.newPage();
  const app = {
    page,
    context,
    url,
    library,
    complaints: [],
    answered: [],
    close: () => context.close(),
  };
  page.on("filechooser", (chooser) => app.library && chooser.setFiles(app.library));
  page.on("requestfinished", (request) => app.answered.push(request.url()));
  page.on("pageerror", (error) => app.complaints.push(error.stack));
  page.on("console", (message) => {
    if (["error", "warning"].includes(message.type())) app.complaints.push(message.text());
  });
  await page.goto(url);
  return app;
}

export async function signIn(page, email = `${randomUUID().slice(0, 8)}@example.com`) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await press(page, "Send sign-in link");
  await press(page, "Open the sign-in link");
  return email;
}

/** Waits for what follows a sign-in in the background: the tier is read and the profile saved. */
export async function finishSyncing({ page, answered }) {
  const isOwed = (request) => !answered.some((url) => url.includes(request));
  while (["/readTier", "/documents:commit"].some(isOwed))
    await page.waitForEvent("requestfinished");
}

/** Signs in and goes past the first start to an empty Calendar, granting `library` if given. */
export async function openCalendar(options) {
  const app = await launchApp(options);
  app.email = await signIn(app.page);
  if (app.library) {
    await press(app.page, "Allow access");
    await press(app.page, "Start fresh");
  } else {
    await press(app.page, "Not now");
  }
  await button(app.page, "Account").waitFor();
  return app;
}

/** The stored entries of the first journal, by day. */
export const storedEntries = (page) =>
  page.evaluate(() => {
    const { book } = globalThis.diaryContext();
    return book.entries(book.journals()[0].id);
  });
