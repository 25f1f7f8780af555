// What all the browser tests of one process share: the served build, the emulators and Chromium.
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { launchChromium } from "../../tools/chromium.js";
import { emulatorsForTests } from "../../tools/emulators.js";
import { buildWeb } from "../../tools/webBuild.js";

const TYPES = { ".html": "text/html", ".js": "text/javascript; charset=utf-8" };

async function serve(folder) {
  const server = http.createServer((request, response) => {
    const { pathname } = new URL(request.url, "http://localhost");
    const asked = path.join(folder, path.normalize(decodeURIComponent(pathname)));
    const isFile = fs.statSync(asked, { throwIfNoEntry: false })?.isFile();
    const file = isFile ? asked : path.join(folder, "index.html");
    response.setHeader("Content-Type", TYPES[path.extname(file)] ?? "application/octet-stream");
    fs.createReadStream(file).pipe(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server;
}

async function start() {
  const server = await serve(await buildWeb());
  const [emulators, browser] = await Promise.all([emulatorsForTests(), launchChromium()]);
  return { url: `http://127.0.0.1:${server.address().port}/`, server, emulators, browser };
}

let started;

export const site = () => (started ??= start());

export async function closeSite() {
  if (!started) return;
  const { server, emulators, browser } = await started;
  started = undefined;
  await Promise.all([browser.close(), emulators.stop()]);
  server.close();
  server.closeAllConnections();
}
