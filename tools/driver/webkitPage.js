// The page in WebKitGTK, which is the iPhone's engine with GStreamer in place of Apple's codecs.
// WebDriver only starts the browser. The page sits in a frame, whose parent relays its messages.
import { spawn } from "node:child_process";
import { once } from "node:events";
import http from "node:http";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { createPageLink } from "../../services/page/link.js";
import { loadPageHtml } from "../buildPage.js";
import { freePorts } from "../emulators.js";
import { inProject } from "../project.js";

const START_TRIES = 300;

/** WebKitGTK's `flush()` never gets the last frame out of x264, so OpenH264 encodes. */
const CODECS = { GST_PLUGIN_FEATURE_RANK: "x264enc:NONE" };

const RELAY = `<!doctype html><iframe width="1" height="1"></iframe><script>
  const fromApp = new EventSource("/messages");
  fromApp.onopen = () => (frames[0].location = "/page");
  fromApp.onmessage = ({ data }) => frames[0].postMessage(JSON.parse(data));
  let sent = Promise.resolve();
  onmessage = ({ data }) => (sent = sent.then(() => fetch("/send", { method: "POST", body: data })));
</script>`;

async function startRelay(onMessage) {
  const documents = { "/": RELAY, "/page": await loadPageHtml() };
  let stream;
  const server = http.createServer(async (request, response) => {
    if (request.url === "/messages") {
      stream = response.writeHead(200, { "Content-Type": "text/event-stream" });
      return stream.write(":\n\n");
    }
    // A request breaks off if the browser closes meanwhile.
    if (request.url === "/send") await text(request).then(onMessage, () => {});
    response.writeHead(200, { "Content-Type": "text/html" }).end(documents[request.url]);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    send: (message) => stream.write(`data:${JSON.stringify(message)}\n\n`),
    close: () => server.close().closeAllConnections(),
  };
}

async function command(url, body) {
  for (let tries = 1; ; tries++) {
    try {
      const response = await fetch(url, { method: "POST", body: JSON.stringify(body) });
      const { value } = await response.json();
      if (!response.ok) throw new Error(`WebKitWebDriver: ${value.message}`);
      return value;
    } catch (error) {
      if (error.cause?.code !== "ECONNREFUSED" || tries === START_TRIES) throw error;
      await sleep(100);
    }
  }
}

async function open({ onMessage, onGone }) {
  const relay = await startRelay(onMessage);
  const [port] = await freePorts([0]);
  const program = ["xvfb-run", "--auto-servernum", "WebKitWebDriver", `--port=${port}`];
  const driver = spawn(process.execPath, [inProject("tools", "tether.js"), ...program], {
    env: { ...process.env, ...CODECS },
    stdio: ["pipe", "ignore", "ignore"],
  });
  const ended = once(driver, "exit");
  ended.then(onGone);
  async function close() {
    relay.close();
    driver.stdin.end();
    await ended;
  }

  try {
    const sessions = `http://127.0.0.1:${port}/session`;
    const { sessionId } = await command(sessions, { capabilities: {} });
    await command(`${sessions}/${sessionId}/url`, { url: relay.url });
  } catch (error) {
    await close();
    throw error;
  }
  return { send: relay.send, close };
}

export const createWebKitPage = () => createPageLink({ open });
