// Runs a program for as long as standard input stays open. The pipe closes even when the parent is
// killed outright, so no server outlives the command that started it.
import { spawn } from "node:child_process";

const [program, ...args] = process.argv.slice(2);
const child = spawn(program, args, { stdio: ["ignore", "pipe", "pipe"], detached: true });

for (const name of ["stdout", "stderr"]) {
  child[name].on("data", (text) => process[name].write(text));
  process[name].on("error", () => {}); // The parent is gone; the program still has to shut down.
}
child.on("exit", (code) => process.exit(code ?? 1));
process.stdin.on("end", () => process.kill(-child.pid, "SIGINT")).resume();
