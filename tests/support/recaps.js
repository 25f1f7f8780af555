// A diary on real files and a real page, for making recaps.
import path from "node:path";
import { renderRecap } from "../../diary/recap/render.js";
import { createVideoService } from "../../services/video/index.js";
import { base64 } from "../../tools/driver/base64.js";
import { run as add } from "../../tools/driver/commands/add.js";
import { driverTexts } from "../../tools/driver/commands/recap.js";
import { openNodeContext } from "../../tools/driver/context.js";
import { createChromiumPage } from "../../tools/driver/page.js";
import { createFfmpegStills } from "../../tools/driver/stills.js";
import { scratchFolder } from "./videos.js";

/** `stillsTaken` counts the frames asked of `decoder`, the OS's. Other options go to the context. */
export async function openFilmDiary({
  page = createChromiumPage(),
  decoder = createFfmpegStills(),
  ...options
} = {}) {
  const dataDir = scratchFolder();
  const diary = { page, reports: [], stillsTaken: 0, fileAt: (file) => path.join(dataDir, file) };
  const stills = {
    ...decoder,
    take(movie, frames, ...rest) {
      diary.stillsTaken += frames.length;
      return decoder.take(movie, frames, ...rest);
    },
  };
  function adapt(services) {
    services.video = createVideoService({ ...services, stills, page, base64, system: "test" });
    services.crashes = { report: (error, ids) => diary.reports.push({ code: error.code, ...ids }) };
  }
  const context = await openNodeContext({ dataDir, today: "2025-12-31", adapt, ...options });

  return Object.assign(diary, {
    context,
    close: () => Promise.all([context.close(), page.close()]),

    async add(day, file, { startMs = 0, durationMs = 1000, rotation = 0, crop = "0,0,1,1" } = {}) {
      const numbers = { "start-ms": `${startMs}`, "duration-ms": `${durationMs}` };
      const values = { file, day, crop, rotation: `${rotation}`, replace: true, ...numbers };
      return (await add(context, values)).entries[0];
    },

    /** The Recap record, with the full path of its `file`. */
    async render(from, to = from, choices = {}) {
      const recap = await renderRecap(context, {
        ...{ journalId: context.journalId, from, to, orientation: "landscape", resolution: 720 },
        ...choices,
        texts: { ...driverTexts(), ...choices.texts },
      });
      return { ...recap, file: diary.fileAt(recap.outputPath) };
    },
  });
}
