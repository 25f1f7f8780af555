// Bundles video/page/ into one offline HTML page, which the app imports as a string.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { inProject, ROOT } from "./project.js";

const OUTPUT = "video/page/built.js";
const INPUT_LIST = inProject(".cache/page-inputs.json");

const modifiedAt = (file) => fs.statSync(inProject(file), { throwIfNoEntry: false })?.mtimeMs;

function isUpToDate() {
  if (!fs.existsSync(INPUT_LIST)) return false;
  const builtAt = modifiedAt(OUTPUT);
  const inputs = JSON.parse(fs.readFileSync(INPUT_LIST, "utf8"));
  return ["tools/buildPage.js", "package-lock.json", ...inputs].every(
    (file) => modifiedAt(file) < builtAt,
  );
}

/** Several test processes may build at once, so none may see half a file. */
function writeWhole(file, text) {
  const draft = inProject(`.cache/page-draft-${process.pid}`);
  fs.mkdirSync(path.dirname(draft), { recursive: true });
  fs.writeFileSync(draft, text);
  fs.renameSync(draft, file);
}

/** The policy lets the page run its own script and read its own memory, and nothing else. */
function wrapInHtml(script) {
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash("sha256").update(script).digest("base64")}' 'wasm-unsafe-eval'`,
    "worker-src blob:",
    "connect-src blob: data:",
    "base-uri 'none'",
    "form-action 'none'",
  ].join("; ");
  const head = `<meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}">`;
  return `<!doctype html><html><head>${head}</head><body><script>${script}</script></body></html>`;
}

/** Writes video/page/built.js, unless it is newer than everything that goes into it. */
export async function buildPage() {
  if (isUpToDate()) return;
  const { build } = await import("esbuild");
  const { outputFiles, metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ["video/page/main.js"],
    bundle: true,
    minify: true,
    write: false,
    metafile: true,
    format: "iife",
    target: ["safari18", "chrome112"],
    // An import of one of these files gives its bytes as a Uint8Array.
    loader: { ".bin": "binary", ".wasm": "binary", ".mp4": "binary" },
    legalComments: "none",
    logLevel: "error",
  });
  const html = wrapInHtml(outputFiles[0].text);
  const ours = Object.keys(metafile.inputs).filter((file) => !/node_modules|^\(/.test(file));
  writeWhole(INPUT_LIST, JSON.stringify(ours));
  writeWhole(inProject(OUTPUT), `export const pageHtml = ${JSON.stringify(html)};\n`);
}

/** The page's HTML, built first if need be. */
export async function loadPageHtml() {
  await buildPage();
  return (await import("../video/page/built.js")).pageHtml;
}
