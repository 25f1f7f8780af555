import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { startLocalServer } from "../../tools/localServer.js";
import { ROOT } from "../../tools/project.js";
import { scratchFolder } from "../support/videos.js";

async function ask({ host, authPort }, method, body) {
  const url = `http://${host}:${authPort}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo`;
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  return response.json();
}

test("without Java an account and its session outlive a hard kill, and the emulator does not", async (t) => {
  const options = { folder: scratchFolder(), authOnly: true };
  const script = `
    const { startLocalServer } = await import("./tools/localServer.js");
    console.log(JSON.stringify((await startLocalServer(${JSON.stringify(options)})).address));`;
  const first = spawn(process.execPath, ["--input-type=module", "-e", script], { cwd: ROOT });
  t.after(() => first.kill());
  const address = JSON.parse((await once(first.stdout, "data"))[0]);
  const keeper = { email: "keeper@example.com", password: "for this test" };
  const { localId, idToken } = await ask(address, "signUp", keeper);
  assert.ok(localId);

  while (!fs.readdirSync(options.folder).some((name) => /^\d+$/.test(name))) await sleep(50);
  first.kill("SIGKILL");
  const second = await startLocalServer(options);
  t.after(second.stop);
  const { users } = await ask(second.address, "lookup", { idToken });
  assert.equal(users?.[0].localId, localId);
  await assert.rejects(ask(address, "lookup", { idToken }));
});
