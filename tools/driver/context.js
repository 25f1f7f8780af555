import { randomUUID } from "node:crypto";
import fs from "node:fs";
import dayjs from "dayjs";
import { openBook } from "../../diary/book/index.js";
import { instantOn } from "../../diary/days.js";
import { createLocalBackupStore } from "../../services/account/backupStore.js";
import { createLocalBilling } from "../../services/account/billing.js";
import { createVideoService } from "../../services/video/index.js";
import { base64 } from "./base64.js";
import { createNodeFiles } from "./files.js";
import { createFolderLibrary } from "./library.js";
import { createChromiumPage } from "./page.js";
import { createFfmpegStills } from "./stills.js";
import { createFileStorage } from "./storage.js";

/** With `today`, the clock shows that day and the real time of day. */
const clockOn = (today) => ({
  now: () => (today ? instantOn(today, dayjs().format("HH:mm:ss.SSS")) : Date.now()),
});

/**
 * The context of the app's use cases, on Node's own parts. It also has `journalId`, the first
 * journal's, and `close()`. `adapt(services)` may change the services before the diary opens.
 */
export async function openNodeContext(options) {
  const { dataDir, libraryDir, today, tier = "free", userId = "local", adapt } = options;
  const files = createNodeFiles(dataDir);
  const library = createFolderLibrary({ folder: libraryDir, files });
  const storage = createFileStorage(files);
  const clock = clockOn(today);
  const page = createChromiumPage();
  const stills = createFfmpegStills();
  const whose = () => userId;
  const services = {
    userId,
    clock,
    newId: randomUUID,
    storage,
    files,
    library,
    video: createVideoService({ files, storage, stills, page, base64, system: "node" }),
    billing: createLocalBilling({ storage, clock, whose }),
    backupStore: createLocalBackupStore({ files, whose }),
    crashes: { report() {} },
  };
  adapt?.(services);

  fs.mkdirSync(dataDir, { recursive: true });
  const book = await openBook(services);
  await files.sweep();
  await services.billing.setTier(tier);
  return {
    ...services,
    book,
    journalId: book.journals()[0].id,
    close: () => Promise.all([book.close(), page.close()]),
  };
}
