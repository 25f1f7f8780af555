// `npm test [stage…]`: every check, or only the stages named.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { mapLimited } from "../utils/async.js";
import { startEmulators } from "./emulators.js";
import { installPackages } from "./packages.js";
import { installPrograms } from "./programs.js";
import { expo, inProject, packageProgram, run } from "./project.js";
import { buildWeb } from "./webBuild.js";

/** Stages run two at a time, each with half of the cores. */
const LANES = 2;
const WORKERS = String(Math.max(1, Math.floor(os.availableParallelism() / LANES)));

const tool = (name, ...args) => run(packageProgram(name), args, { quiet: true });

function nodeTests(folders, env) {
  const files = folders.flatMap((folder) =>
    fs
      .readdirSync(inProject(folder))
      .filter((name) => name.endsWith(".test.js"))
      .map((name) => path.join(folder, name)),
  );
  const options = ["--test", "--test-reporter=spec", `--test-concurrency=${WORKERS}`];
  return run(process.execPath, [...options, "--test-timeout=900000", ...files], {
    quiet: true,
    env,
  });
}

const STAGES = {
  async browser() {
    const [emulators] = await Promise.all([startEmulators(), buildWeb()]);
    const env = { DIARY_EMULATORS: JSON.stringify(emulators.address) };
    return nodeTests(["tests/firebase", "e2e"], env).finally(emulators.stop);
  },
  unit: () =>
    nodeTests(["diary", "video", "services", "driver", "project"].map((name) => `tests/${name}`)),
  phone: () => tool("jest", "--maxWorkers", WORKERS),
  exports() {
    const options = ["--output-dir", inProject(".cache", "phones"), "--max-workers", WORKERS];
    // Hermes's compiler has no build for Linux on Arm.
    if (process.platform === "linux" && process.arch !== "x64") options.push("--no-bytecode");
    return expo(["export", "-p", "ios", "-p", "android", ...options], {
      quiet: true,
      env: { DIARY_TEST_BUILD: "1", DIARY_EMULATORS: "" },
    });
  },
  lint: () => tool("eslint", "--max-warnings=0", "."),
  format: () => tool("prettier", "--check", "."),
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
const unknown = names.find((name) => !Object.hasOwn(STAGES, name));
if (unknown) {
  console.error(`There is no stage "${unknown}". Choose from: ${Object.keys(STAGES).join(", ")}.`);
  process.exit(1);
}

// Tests never reach a real project, whatever a `.env` file says, nor look for a cloud host.
Object.assign(process.env, {
  EXPO_NO_DOTENV: "1",
  FIREBASE_PROJECT_ID: "",
  BUGSNAG_API_KEY: "",
  METADATA_SERVER_DETECTION: "none",
});
await Promise.all([
  installPackages(".", "functions"),
  installPrograms("chromium", "ffmpeg", "java", "fonts"),
]);
const { buildPage } = await import("./buildPage.js");
await buildPage();

const outcomes = await mapLimited(names, LANES, async (name) => {
  console.log(`Starting: ${name}`);
  const start = Date.now();
  const [verdict, output] = await STAGES[name]().then(
    (text) => ["passed", text],
    (error) => ["FAILED", error.message],
  );
  const outcome = `${name} ${verdict} in ${Math.round((Date.now() - start) / 1000)} s`;
  console.log(`\n===== ${outcome} =====\n${output}`);
  return outcome;
});

console.log(outcomes.join("\n"));
process.exit(outcomes.some((outcome) => outcome.includes("FAILED")) ? 1 : 0);
