// WidgetKit's store of layouts and timelines. A layout is run as on a phone: as a string, in a
// context of its own, on the runtime that expo-widgets bundles into the extension.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import vm from "node:vm";
import { phoneDisk } from "./expo-file-system.js";

const folder = path.join(phoneDisk.root, "AppGroup", "ExpoWidgets");
fs.mkdirSync(folder, { recursive: true });
export const widgetsDirectory = `${pathToFileURL(folder).href}/`;

const stored = { layout: null, timeline: [] };

export function createWidget(_name, layout) {
  if (typeof layout !== "string") throw new TypeError("The layout was not compiled to a string.");
  stored.layout = layout;
  return {
    updateTimeline(entries) {
      if (/:null\b/.test(JSON.stringify(entries))) throw new TypeError("Not a property list.");
      stored.timeline = entries;
    },
  };
}

let runtime;

/** The view tree that the home screen shows at that instant. */
export function iosWidgetAt(instantMs) {
  runtime ??= execFileSync(process.execPath, ["tests/support/widgetRuntime.js"]);
  const props = stored.timeline.findLast(({ date }) => date.getTime() <= instantMs)?.props ?? {};
  const render = `JSON.stringify(__expoWidgetRender(${JSON.stringify(props)}, {}))`;
  return JSON.parse(
    vm.runInNewContext(`${runtime}; globalThis.__expoWidgetLayout = (${stored.layout}); ${render}`),
  );
}
