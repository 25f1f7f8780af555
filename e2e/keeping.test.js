import assert from "node:assert/strict";
import { once } from "node:events";
import { chromium } from "playwright-core";
import { makeLibrary, scratchFolder } from "../tests/support/videos.js";
import { findChromium } from "../tools/programs.js";
import { button, press, signIn, storedEntries } from "./support/app.js";
import { captureDay, seeThumbnail } from "./support/capture.js";
import { site } from "./support/site.js";
import { browserTest } from "./support/test.js";

/** A Chromium of its own that keeps its data on disk, unlike the other tests' private windows. */
async function startBrowser(t, profile) {
  const { url, emulators } = await site();
  const options = { executablePath: findChromium(), locale: "en-US", timezoneId: "UTC" };
  const context = await chromium.launchPersistentContext(profile, options);
  t.after(() => context.close());
  await context.addInitScript(
    (emulator) => (globalThis.diarySettings = { emulator }),
    emulators.address,
  );
  const [page] = context.pages();
  await page.goto(url);
  return page;
}

async function killBrowser(page) {
  const session = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await session.send("SystemInfo.getProcessInfo");
  process.kill(processInfo.find(({ type }) => type === "browser").id, "SIGKILL");
  await once(page.context(), "close");
}

browserTest(
  "a day saved just before the browser is killed is there when it starts again",
  async (t) => {
    const today = new Date().toISOString().slice(0, 10);
    const [profile, library] = [scratchFolder(), await makeLibrary({ [`${today}.mp4`]: {} })];
    const first = await startBrowser(t, profile);
    first.on("filechooser", (chooser) => chooser.setFiles(library));
    const email = await signIn(first);
    await press(first, "Allow access");
    await press(first, "Start fresh");
    await captureDay(first, today);
    const saved = await storedEntries(first);
    await killBrowser(first);

    // Chromium writes localStorage seconds late, so the kill may take the session and the index.
    const second = await startBrowser(t, profile);
    await button(second, /^(Account|Send sign-in link)$/).waitFor();
    if (await button(second, "Send sign-in link").isVisible()) await signIn(second, email);
    await seeThumbnail(second, today);
    assert.deepEqual(await storedEntries(second), saved);
  },
);
