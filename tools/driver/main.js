// Runs one of the app's use cases in Node, and prints one JSON object. See docs/driver.md.
import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { purgeExpiredUndos } from "../../diary/saving/undo.js";
import { holdDataFolder } from "./lock.js";
import { badOption, choiceOption, dayOption, pathOption } from "./options.js";

const COMMON_OPTIONS = { data: { type: "string" }, today: { type: "string" } };

const progress = (line) => process.stderr.write(`${line}\n`);

function findCommand(name) {
  const names = fs
    .readdirSync(new URL("commands", import.meta.url))
    .map((file) => path.parse(file).name);
  if (names.includes(name)) return import(`./commands/${name}.js`);
  const problem = name && !name.startsWith("-") ? `"${name}" is not a command. ` : "";
  throw badOption(`${problem}Usage: npm run -s diary -- ${names.join("|")} --data DIR [options]`);
}

/** parseArgs takes a value such as "-a.mp4" for an option, unless "=" joins it to its own. */
function withValuesJoined(args, options) {
  const joined = [];
  for (const arg of args) {
    const isValue = options[joined.at(-1)?.slice(2)]?.type === "string" && /^-[^-]/.test(arg);
    joined.push(isValue ? `${joined.pop()}=${arg}` : arg);
  }
  return joined;
}

function parse(args, options) {
  try {
    return parseArgs({ args: withValuesJoined(args, options), options }).values;
  } catch (error) {
    const known = Object.keys(options).map((name) => `--${name}`);
    const problem = error.message.replace(/\s+/g, " ").replace(/\.?$/, ".");
    throw badOption(`${problem} This command takes ${known.join(", ")}.`);
  }
}

async function run([name, ...args]) {
  const command = await findCommand(name);
  const values = parse(args, { ...COMMON_OPTIONS, ...command.options });
  const settings = {
    dataDir: pathOption(values, "data"),
    libraryDir: command.options.library && pathOption(values, "library"),
    today: dayOption(values, "today", { fallback: null }),
    tier: choiceOption(values, "tier", ["free", "paid"], { fallback: "free" }),
  };
  await holdDataFolder(settings.dataDir, (pid) => progress(`Waiting for process ${pid}.`)).catch(
    (error) => {
      throw badOption(`--data must be a folder that can be written to: ${error.message}`);
    },
  );
  // Loaded late, so that a mistyped command is answered at once.
  const { openNodeContext } = await import("./context.js");
  const context = await openNodeContext(settings);
  try {
    await purgeExpiredUndos(context);
    return await command.run(context, values, { progress });
  } finally {
    await context.close();
  }
}

const answer = await run(process.argv.slice(2)).catch((error) => {
  if (!error.expected) progress(error.stack);
  process.exitCode = 1;
  return { error: error.expected ? error.code : "unexpected", message: error.message };
});
process.stdout.write(`${JSON.stringify(answer)}\n`);
