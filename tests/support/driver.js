import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { inProject } from "../../tools/project.js";

/** Runs the driver in a process of its own, and resolves to what it printed, with `exitCode`. */
export async function runDriver(args, environment = {}) {
  const command = [inProject("tools", "driver", "main.js"), ...args.map(String)];
  const options = { env: { ...process.env, ...environment }, maxBuffer: 2 ** 28 };
  const ended = await promisify(execFile)(process.execPath, command, options).catch(
    (failed) => failed,
  );
  if (!ended.stdout) throw new Error(`The driver printed nothing.\n${ended.stderr}`);
  return { exitCode: ended.code ?? 0, ...JSON.parse(ended.stdout) };
}
