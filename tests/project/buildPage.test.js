import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { buildPage } from "../../tools/buildPage.js";
import { inProject } from "../../tools/project.js";

async function builtAt() {
  await buildPage();
  return fs.statSync(inProject("video/page/built.js")).mtimeMs;
}

test("a page that is up to date is not built again", async () => {
  assert.equal(await builtAt(), await builtAt());
});
