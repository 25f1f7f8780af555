import { findChromium } from "./programs.js";

/** Starts the machine's own Chromium, headless. `options` are Playwright's launch options. */
export async function launchChromium({ args = [], ...options } = {}) {
  const { chromium } = await import("playwright-core");
  return chromium.launch({
    executablePath: findChromium(),
    // Desktop Chrome gives a sandboxed frame a process of its own. The headless shell must be asked.
    args: ["--disable-gpu", "--disable-quic", "--site-per-process", ...args],
    ...options,
  });
}
