// Prints the script that expo-widgets puts in the iOS extension, bundled as its Metro config does.
import fs from "node:fs";
import { build, transformSync } from "esbuild";
import { inProject } from "../../tools/project.js";

const source = (name) => inProject("node_modules/expo-widgets/bundle", `${name}.ts`);

/** A stub where the library has one, and otherwise nothing. As CommonJS, it may lack an export. */
function standIn({ path }) {
  const stub = source(`${path.replace("react/", "")}-stub`);
  const text = fs.existsSync(stub) ? fs.readFileSync(stub, "utf8") : "module.exports = {};";
  const { code } = transformSync(text, { loader: "ts", format: "cjs" });
  return { contents: code, resolveDir: inProject("node_modules/expo-widgets/bundle") };
}

function setup(plugin) {
  plugin.onResolve({ filter: /^(expo|react)/ }, ({ path }) => ({ path, namespace: "stub" }));
  plugin.onLoad({ filter: /./, namespace: "stub" }, standIn);
}

await build({
  entryPoints: [source("index")],
  bundle: true,
  jsx: "automatic",
  tsconfigRaw: {},
  define: { __DEV__: "false" },
  logLevel: "error",
  plugins: [{ name: "stubs", setup }],
});
