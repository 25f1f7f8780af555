// The web engine behind the react-native-webview double: headless Chromium, in a process of its own
// as on a phone. It takes `{ id, verb, ...details }` and tells `{ id, event, data }`.
import { launchChromium } from "../../tools/chromium.js";

const BRIDGE = "window.ReactNativeWebView = { postMessage: (text) => postToApp(String(text)) };";

const launching = launchChromium();
const views = new Map();

async function load(id, { html, baseUrl, lacks }) {
  const tell = (event, data) => process.connected && process.send({ id, event, data });
  const tab = await (await launching).newPage({ viewport: { width: 1, height: 1 } });
  await tab.route("**", (route) =>
    route.request().url() === baseUrl
      ? route.fulfill({ contentType: "text/html", body: html })
      : route.abort(),
  );
  await tab.addInitScript([BRIDGE, ...lacks.map((name) => `delete window.${name};`)].join(""));
  const protocol = await tab.context().newCDPSession(tab);
  protocol.on("Runtime.bindingCalled", ({ payload }) => tell("message", payload));
  await protocol.send("Runtime.enable");
  await protocol.send("Runtime.addBinding", { name: "postToApp" });
  tab.on("crash", () => tell("gone"));
  await tab.goto(baseUrl);
  return {
    evaluate: ({ script }) => protocol.send("Runtime.evaluate", { expression: script }),
    close: () => tab.close(),
  };
}

process.on("message", async ({ id, verb, ...details }) => {
  if (verb === "load") return views.set(id, load(id, details));
  // A view may close while a script is on its way to it.
  return (await views.get(id))[verb](details).catch(() => {});
});

process.on("disconnect", async () => {
  await Promise.allSettled(views.values());
  await (await launching).close();
});
