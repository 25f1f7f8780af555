// The emulators as someone's own server: what they hold outlives a restart and a hard kill.
import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { PROJECT_ID, startEmulators } from "./emulators.js";
import { hasJava } from "./programs.js";
import { inProject } from "./project.js";

/** A diary belongs to its account's id, so a new account is saved at once; the rest now and then. */
const ACCOUNT_CHECK_MS = 250;
const SAVE_EVERY_MS = 10_000;

/** Each whole export is a folder named by its time. Oldest first. */
const exportsIn = (folder) =>
  fs
    .readdirSync(folder)
    .filter((name) => /^\d+$/.test(name))
    .sort()
    .map((name) => path.join(folder, name));

async function ask(url, body) {
  const response = await fetch(url, {
    method: "POST",
    headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(await response.text());
  return response.text();
}

/** Resolves to `{ address, stop() }`. */
export async function startLocalServer({
  ports,
  folder = inProject(".local"),
  authOnly = !hasJava(),
}) {
  fs.mkdirSync(folder, { recursive: true });
  const emulators = await startEmulators({ authOnly, ports, saved: exportsIn(folder).at(-1) });
  const { host, authPort } = emulators.address;
  const accountsUrl = `http://${host}:${authPort}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
  const readAccounts = () => ask(`${accountsUrl}:query`, {});
  let saved = { accounts: await readAccounts(), at: Date.now() };
  let isStopping = false;

  // The emulator revokes the sessions of each account that it imports.
  for (const { localId } of JSON.parse(saved.accounts).userInfo ?? []) {
    await ask(`${accountsUrl}:update`, { localId, validSince: "1" });
  }

  async function saveIfDue() {
    const accounts = await readAccounts();
    if (!isStopping && accounts === saved.accounts && Date.now() - saved.at < SAVE_EVERY_MS) return;
    const older = exportsIn(folder);
    const draft = path.join(folder, "draft");
    await ask(`http://${host}:${emulators.hubPort}/_admin/export`, { path: draft });
    fs.renameSync(draft, path.join(folder, String(Date.now())));
    for (const each of older) fs.rmSync(each, { recursive: true });
    saved = { accounts, at: Date.now() };
  }

  const saving = (async () => {
    while (!isStopping) {
      await sleep(ACCOUNT_CHECK_MS);
      await saveIfDue().catch((error) => {
        console.error(`The emulators' accounts could not be saved: ${error.message}`);
        return isStopping || sleep(SAVE_EVERY_MS);
      });
    }
  })();

  return {
    address: emulators.address,
    async stop() {
      isStopping = true;
      await saving;
      await emulators.stop();
    },
  };
}
