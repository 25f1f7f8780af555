// The tour's first half: signing in, and the three ways to fill many days at once.
import { randomUUID } from "node:crypto";
import { makePhoto } from "../../tests/support/photos.js";
import { makeLibrary } from "../../tests/support/videos.js";
import { button } from "../support/app.js";
import { seeThumbnail } from "../support/capture.js";
import * as mishaps from "../support/mishaps.js";
import { seeDay } from "../support/reel.js";
import { scenicClips } from "../support/scenery.js";

export const TODAY = "2025-10-29";

const clipOn = (monthAndDay) => `VID_2025${monthAndDay}_100000.mp4`;

export const tourLibrary = async () =>
  makeLibrary({
    ...(await scenicClips([
      ...["1020", "1025", "1027", "1028", "0902", "0903", "0905", "0914"].map(clipOn),
      ...["2024-12-30", "2024-12-31", "2025-09-02", "2025-09-03", "harbour"].map(
        (name) => `Lakes/${name}.mp4`,
      ),
    ])),
    [clipOn("1022")]: Buffer.alloc(0),
    "IMG_20250904_100000.jpg": await makePhoto(),
    "Lakes/broken.mp4": Buffer.alloc(0),
  });

export async function welcome({ press, type, see, stop }) {
  await stop("welcome", "welcome.tagline");
  await press("welcome.send");
  await stop("welcome-refused", "errors.badEmail");
  await type("welcome.email", `${randomUUID().slice(0, 8)}@example.com`);
  await press("welcome.send");
  await see("welcome.checkMail");
  await press("welcome.signIn");
  await stop("welcome-code", "errors.badCode");
  await press("welcome.openLink");
}

export async function firstStart({ app, page, library, press, stop }) {
  await stop("permission", "permission.title");
  await press("access.allow");
  await page.locator("input[type=file]").dispatchEvent("cancel");
  await stop("permission-denied", "permission.deniedTitle");

  app.library = library;
  await mishaps.putInCloud(page, /1025|0914/);
  const finishScan = await mishaps.stallScan(page);
  await press("common.openSettings");
  await stop("reel-waiting", "review.scanning");
  await finishScan();
  await seeDay(page, "2025-10-20");
  await stop("reel", "preview.hint");
  await mishaps.setFreeBytes(page, 120e6);
  await press("preview.keep");
  await stop("reel-no-room", "errors.lowStorage");
  await mishaps.setFreeBytes(page, 9e9);
  await press("preview.keep");
  await seeThumbnail(page, "2025-10-28");
}

export async function autofill({ page, control, press, stop }) {
  const finishScan = await mishaps.stallScan(page, /0905/);
  await press("calendar.autofill");
  await stop("autofill-nothing", "autofill.next");
  await press("autofill.earlier");
  await page.getByRole("checkbox").nth(1).waitFor();
  await stop("autofill-scanning", "review.scanning");
  await finishScan();
  await control("autofill.confirm").waitFor();
  await page.getByRole("checkbox").last().uncheck();
  await stop("autofill");
  await press("autofill.playMonth");
  await seeDay(page, "2025-09-02");
  await stop("autofill-reel");
  await press("autofill.confirm");
  await stop("autofill-saved", "common.undo");
  await press("common.done");
}

export async function albumImport({ page, control, press, stop }) {
  await press("calendar.import");
  await stop("albums", "import.items");
  await button(page, /^Lakes/).click();
  await control("import.review.continue").waitFor();
  await stop("import-review");
  await press("import.dates.title");
  await stop("import-dates", "import.dates.hint");
  for (const name of ["2024-12-30", "2024-12-31"])
    await page.getByRole("checkbox", { name }).click();
  await press("import.dates.change");
  await stop("import-change-date", "import.dates.shift");
  await press("common.close");
  await press("common.back");
  await press("import.review.continue");
  await stop("import-summary", "import.summary.conflicts");

  const finishSaving = await mishaps.stallSaving(page);
  await press("import.summary.start");
  await stop("import-running", "import.result.canResume");
  await finishSaving();
  await press("import.group.failed");
  await stop("import-result", "errors.emptyFile");
  await press("common.back");
  await stop("albums-undo", "import.undo.confirm");
  await press("import.undo.confirm");
  await stop("import-undo", "import.undo.question");
  await press("common.keep");
  await press("common.back");
}
