import fs from "node:fs";
import path from "node:path";
import { readSettings } from "../../../config/settings.cjs";
import { ORIENTATIONS, presetRange, RESOLUTIONS } from "../../../diary/recap/plan.js";
import { renderRecap } from "../../../diary/recap/render.js";
import { deleteRecap } from "../../../diary/recap/shelf.js";
import { createLabels } from "../../../utils/labels.js";
import { badOption, choiceOption, dayOption, pathOption } from "../options.js";

export const options = {
  out: { type: "string" },
  from: { type: "string" },
  to: { type: "string" },
  orientation: { type: "string", default: "portrait" },
  resolution: { type: "string", default: "1080" },
  dates: { type: "boolean", default: false },
  tier: { type: "string" },
};

/** The film's words, with dates in the computer's own locale. */
export const driverTexts = () => ({
  dayLabel: createLabels({}).day,
  appName: "Daily Video Diary",
  link: readSettings(process.env).appLink,
});

/** Refuses now what would otherwise fail after the whole render. */
function prepareOut(file) {
  try {
    if (fs.statSync(file, { throwIfNoEntry: false })?.isDirectory()) {
      throw new Error("it is a folder.");
    }
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.accessSync(path.dirname(file), fs.constants.W_OK);
  } catch (error) {
    throw badOption(`--out must be a file that can be written: ${error.message}`);
  }
}

/** An end that is not given is that of All Time. */
function rangeOf(context, values) {
  const all = presetRange(context, context.journalId, "allTime");
  const [from, to] = ["from", "to"].map((name) => dayOption(values, name, { fallback: null }));
  const days = [all.from, all.to, from, to].filter(Boolean).sort();
  return { from: from ?? days[0], to: to ?? days.at(-1) };
}

export async function run(context, values, { progress }) {
  const out = path.resolve(pathOption(values, "out"));
  const wanted = {
    journalId: context.journalId,
    ...rangeOf(context, values),
    orientation: choiceOption(values, "orientation", ORIENTATIONS),
    resolution: choiceOption(values, "resolution", RESOLUTIONS),
    showDate: values.dates,
  };
  prepareOut(out);

  let shown = null;
  function onProgress(report) {
    const percent = Math.floor(report.progress * 100);
    if (percent !== shown) progress(`Rendering: ${(shown = percent)}%`);
  }
  const recap = await renderRecap(context, { ...wanted, texts: driverTexts(), onProgress });
  if (recap.resolution < wanted.resolution)
    progress(`The free tier stops at ${recap.resolution}p.`);

  await context.files.copy(recap.outputPath, out);
  await deleteRecap(context, recap.id);
  return { ...recap, outputPath: out };
}
