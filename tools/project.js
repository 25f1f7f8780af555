// Where the project is, and how its scripts run other programs. Needs no installed package.
import { spawn } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

export const inProject = (...parts) => path.join(ROOT, ...parts);

/** The full path of the first of `names` that is on PATH, or undefined. */
export function findProgram(...names) {
  const folders = process.env.PATH.split(path.delimiter);
  return names
    .flatMap((name) => folders.map((folder) => path.resolve(folder, name)))
    .find((file) => fs.existsSync(file));
}

export const packageProgram = (name) => inProject("node_modules", ".bin", name);

/**
 * Runs a program to its end, and rejects unless it exits with 0. With `quiet` its output is not
 * shown but returned, or added to the error.
 */
export function run(program, args, { env, quiet, cwd = ROOT } = {}) {
  return new Promise((resolve, reject) => {
    const child = spawn(program, args, {
      cwd,
      env: { ...process.env, ...env },
      stdio: quiet ? ["ignore", "pipe", "pipe"] : "inherit",
    });
    let output = "";
    for (const stream of [child.stdout, child.stderr])
      stream?.on("data", (text) => (output += text));
    child.on("error", reject);
    child.on("close", (code) => {
      if (code === 0) resolve(output);
      else reject(new Error(`${output}${path.basename(program)} ${args[0]} exited with ${code}.`));
    });
  });
}

/** Expo's command line, with no account and no calls to Expo's servers. */
export const expo = (args, options = {}) =>
  run(packageProgram("expo"), args, {
    ...options,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...options.env },
  });
