// Writes assets/licences.json, which the Licences screen shows. Run it after changing a dependency.
import fs from "node:fs";
import { format } from "prettier";
import { inProject } from "./project.js";

/** Others' work that ships inside a package, under a licence of its own. */
const EMBEDDED = [
  {
    names: ["FFmpeg AAC encoder (libavcodec, libavutil)"],
    licence: "LGPL-2.1-or-later",
    copyright: "Copyright the FFmpeg developers",
    source: "https://github.com/FFmpeg/FFmpeg/tree/60a2818f76dcd1fee3155b1791304af104a0fc1b",
  },
  {
    names: ["MediaPipe BlazeFace face model"],
    licence: "Apache-2.0",
    copyright: "Copyright the MediaPipe Authors",
    source: "https://github.com/google/mediapipe",
  },
  {
    names: ["Ionicons"],
    licence: "MIT",
    copyright: "Copyright Ionic",
    source: "https://github.com/ionic-team/ionicons",
  },
];

const read = (...parts) => fs.readFileSync(inProject(...parts), "utf8");

function describe(name) {
  const { license, repository } = JSON.parse(read("node_modules", name, "package.json"));
  const [, project] = /([\w.-]+\/[\w.-]+?)(\.git)?$/.exec(repository.url ?? repository);
  const file = fs.readdirSync(inProject("node_modules", name)).find((one) => /^licen/i.test(one));
  const notice = file && /^Copyright .*\d{4}.*$/m.exec(read("node_modules", name, file));
  const copyright = notice?.[0].replace(/ *<.*>/, "").trim();
  return { licence: license, copyright, source: `https://github.com/${project}` };
}

const projects = new Map();
for (const name of Object.keys(JSON.parse(read("package.json")).dependencies)) {
  const facts = describe(name);
  const key = `${facts.source} ${facts.licence}`;
  const project = projects.get(key) ?? { names: [], ...facts };
  // The shortest name is the project's own, and heads its row.
  project.names = [...project.names, name].sort((a, b) => a.length - b.length);
  project.copyright ??= facts.copyright;
  projects.set(key, project);
}

const text = JSON.stringify([...EMBEDDED, ...projects.values()]);
const tidy = await format(text, { parser: "json", printWidth: 100 });
fs.writeFileSync(inProject("assets", "licences.json"), tidy);
