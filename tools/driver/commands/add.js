import { fingerprintOf } from "../../../diary/dating/fingerprint.js";
import { momentOf } from "../../../diary/moment.js";
import { isInsidePicture, ROTATIONS } from "../../../diary/saving/checks.js";
import { saveMoment } from "../../../diary/saving/commit.js";
import { withMedia } from "../../../diary/saving/drafts.js";
import { LONGEST_WINDOW_MS, SHORTEST_WINDOW_MS } from "../../../diary/window.js";
import {
  badOption,
  choiceOption,
  dayOption,
  pathOption,
  readOption,
  wholeOption,
} from "../options.js";

export const options = {
  file: { type: "string" },
  day: { type: "string" },
  "start-ms": { type: "string" },
  "duration-ms": { type: "string" },
  rotation: { type: "string", default: "0" },
  crop: { type: "string", default: "0,0,1,1" },
  replace: { type: "boolean" },
};

const CROP = {
  wanted: "x,y,w,h: four fractions from 0 to 1 that lie inside the picture",
  parse(text) {
    const [x, y, w, h, ...extra] = text.split(",").map((part) => (part.trim() ? +part : NaN));
    return extra.length === 0 && isInsidePicture({ x, y, w, h }) ? { x, y, w, h } : undefined;
  },
};

export async function run(context, values) {
  const { library, video, journalId } = context;
  const file = pathOption(values, "file");
  const dayKey = dayOption(values, "day");
  const startMs = wholeOption(values, "start-ms", 0);
  const durationMs = wholeOption(values, "duration-ms", SHORTEST_WINDOW_MS, LONGEST_WINDOW_MS);
  const rotation = choiceOption(values, "rotation", ROTATIONS);
  const cropRect = readOption(values, "crop", CROP);

  const asset = await library.assetOfFile(file);
  const facts = await withMedia(library.open(asset, { download: false }), video.probe);
  if (startMs >= facts.durationMs) {
    throw badOption(`--start-ms is past the end: ${asset.name} lasts ${facts.durationMs} ms.`);
  }
  const sourceType = asset.kind === "video" ? "video" : "livePhoto";
  const clip = {
    asset,
    facts,
    sourceType,
    fingerprint: fingerprintOf(asset),
    dateSource: "chosen",
  };
  const window = momentOf(clip, { dayKey, startMs, durationMs });
  const moment = { ...window, rotation, cropRect, replace: values.replace };
  try {
    return { entries: [await saveMoment(context, { journalId, moment })] };
  } catch (error) {
    if (error.code === "dayFilled") error.message += " Add --replace to replace it.";
    throw error;
  }
}
