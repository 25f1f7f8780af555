import fs from "node:fs";
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";

const POLL_MS = 50;

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/**
 * Waits until no other driver is using `dataDir`, and holds it until this process ends. A driver
 * leaves its pid in the lock folder, and goes ahead only if it finds no other live one there.
 */
export async function holdDataFolder(dataDir, onWait) {
  const folder = path.join(dataDir, "cache", "lock");
  const mine = path.join(folder, String(process.pid));
  const release = () => fs.rmSync(mine, { force: true });
  fs.mkdirSync(folder, { recursive: true });
  process.on("exit", release);
  for (let attempt = 0; ; attempt++) {
    fs.writeFileSync(mine, "");
    const others = fs.readdirSync(folder).filter((name) => Number(name) !== process.pid);
    const holder = others.find((name) => Number(name) > 0 && isRunning(Number(name)));
    if (!holder)
      return others.forEach((name) => fs.rmSync(path.join(folder, name), { force: true }));
    release();
    if (attempt === 0) onWait(holder);
    await pause(POLL_MS * (1 + Math.random()));
  }
}
