// The page under the driver: a tab of headless Chromium stands where the phone has a WebView.
import { createPageLink } from "../../services/page/link.js";
import { PAGE_URL } from "../../services/page/url.js";
import { loadPageHtml } from "../buildPage.js";
import { launchChromium } from "../chromium.js";

const BRIDGE = "window.ReactNativeWebView = { postMessage: (text) => postToApp(text) };";
const DELIVER = "function (data) { this.dispatchEvent(new MessageEvent('message', { data })); }";

/**
 * Chromium starts on first use. `onTab(tab)` sees each Playwright page before it loads, so that a
 * test can take an API away from it or kill it.
 */
export function createChromiumPage({ onTab, limits } = {}) {
  let launching = null;

  async function connectedBrowser() {
    if (launching && !(await launching).isConnected()) launching = null;
    return (launching ??= launchChromium());
  }

  async function open({ onMessage, onGone }) {
    const [html, browser] = await Promise.all([loadPageHtml(), connectedBrowser()]);
    const tab = await browser.newPage({ viewport: { width: 1, height: 1 } });
    tab.on("crash", onGone).on("close", onGone);
    await tab.route(PAGE_URL, (route) => route.fulfill({ contentType: "text/html", body: html }));
    await tab.addInitScript(BRIDGE);
    await onTab?.(tab);

    // The protocol's own calls pass a string as it is; Playwright's wrap it in JSON twice more.
    const protocol = await tab.context().newCDPSession(tab);
    protocol.on("Runtime.bindingCalled", ({ payload }) => onMessage(payload));
    await protocol.send("Runtime.enable");
    await protocol.send("Runtime.addBinding", { name: "postToApp" });
    await tab.goto(PAGE_URL);
    const { objectId } = (await protocol.send("Runtime.evaluate", { expression: "window" })).result;

    return {
      send(value) {
        const call = { objectId, functionDeclaration: DELIVER, arguments: [{ value }] };
        protocol.send("Runtime.callFunctionOn", call).catch(onGone);
      },
      // A tab that has crashed may be past closing.
      close: () => tab.close().catch(() => {}),
    };
  }

  const link = createPageLink({ open, limits });
  return {
    ...link,
    async close() {
      await link.close();
      const browser = await launching?.catch(() => null);
      launching = null;
      await browser?.close();
    },
  };
}
