import fs from "node:fs";
import path from "node:path";
import { expo, inProject } from "./project.js";

const OUTPUT = inProject(".cache", "web");
const STAMP = path.join(OUTPUT, "index.html");
const SOURCE_FILES = ["App.js", "index.js", "app.config.js", "package-lock.json"];
const SOURCE_FOLDERS =
  "assets components config diary hooks screens services stores theme translations utils video";

function isUpToDate() {
  if (!fs.existsSync(STAMP)) return false;
  const builtAt = fs.statSync(STAMP).mtimeMs;
  const inFolders = SOURCE_FOLDERS.split(" ").flatMap((folder) =>
    fs.readdirSync(inProject(folder), { recursive: true }).map((name) => path.join(folder, name)),
  );
  return [...SOURCE_FILES, ...inFolders].every(
    (file) => fs.statSync(inProject(file)).mtimeMs <= builtAt,
  );
}

/**
 * Exports the browser build for tests, unless it is up to date, and returns its folder. With
 * DIARY_DEV set it is a development build, which prints React's warnings.
 */
export async function buildWeb() {
  const { buildPage } = await import("./buildPage.js");
  await buildPage();
  const isDev = Boolean(process.env.DIARY_DEV);
  const output = isDev ? `${OUTPUT}-dev` : OUTPUT;
  if (!isDev && isUpToDate()) return output;
  const startedAt = new Date();
  await expo(
    ["export", "-p", "web", "--no-minify", "--output-dir", output, ...(isDev ? ["--dev"] : [])],
    { quiet: true, env: { DIARY_TEST_BUILD: "1", DIARY_EMULATORS: "" } },
  );
  fs.utimesSync(path.join(output, "index.html"), startedAt, startedAt);
  return output;
}
