import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { inProject } from "../../tools/project.js";

const readJson = (...parts) => JSON.parse(fs.readFileSync(inProject(...parts), "utf8"));

test("Licences lists every dependency under the licence that it has", () => {
  const projects = readJson("assets", "licences.json");
  for (const name of Object.keys(readJson("package.json").dependencies)) {
    assert.equal(
      projects.find(({ names }) => names.includes(name))?.licence,
      readJson("node_modules", name, "package.json").license,
      `${name} is missing or has changed. Run: node tools/licences.js`,
    );
  }
});
