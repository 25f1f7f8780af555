// `node tools/screenshots.js`: the README's pictures, taken of the web build with painted footage.
import { daysFromTo } from "../diary/days.js";
import { choose, openAlbum } from "../e2e/support/albums.js";
import { button, launchApp, press, see, settle, signIn } from "../e2e/support/app.js";
import { seePicture, seeThumbnail, shownVideo } from "../e2e/support/capture.js";
import { seeDay } from "../e2e/support/reel.js";
import { scenicClips } from "../e2e/support/scenery.js";
import { closeSite } from "../e2e/support/site.js";
import { generated, makeLibrary } from "../tests/support/videos.js";
import { inProject } from "./project.js";

const TODAY = "2025-10-28";
const MISSED = ["2025-09-04", "2025-10-06", "2025-10-11"];
const FILMED = [...daysFromTo("2025-09-01", "2025-09-10"), ...daysFromTo("2025-10-01", TODAY)]
  .filter((dayKey) => !MISSED.includes(dayKey))
  .map((dayKey) => `VID_${dayKey.replaceAll("-", "")}_100000.mp4`);
const ALBUM = daysFromTo("2025-09-09", "2025-09-17").map((dayKey) => `Lakes/${dayKey}.mp4`);

async function photograph(page, name) {
  await page.getByRole("alert").waitFor({ state: "hidden" });
  await settle(page);
  await page.screenshot({ path: inProject("docs", "screenshots", `${name}.jpg`), quality: 80 });
}

try {
  const clips = await scenicClips([...FILMED, ...ALBUM]);
  const own = (names) => names.map((name) => [name, clips[name]]);
  // A poorer second clip gives each day something to swap to.
  const blurred = await generated(["-i", clips[ALBUM[0]], "-vf", "boxblur=3"]);
  const spares = FILMED.map((name) => [name.replace("_10", "_11"), blurred]);
  const library = await makeLibrary(Object.fromEntries([...own(FILMED), ...spares]));
  const app = await launchApp({ library, today: TODAY, deviceScaleFactor: 1.5 });
  const { page } = app;
  await signIn(page);

  await press(page, "Allow access");
  await see(page, "Tap to skip");
  await press(page, "Pause");
  await press(page, "Oct 16");
  await seeDay(page, "2025-10-16");
  await page.waitForTimeout(2000);
  await photograph(page, "reel");
  await press(page, "Keep these days");

  await press(page, "Autofill");
  await press(page, "Previous month");
  await button(page, /^Confirm/).waitFor();
  await photograph(page, "autofill");
  await press(page, /^Confirm/);
  await press(page, "Done");
  await seeThumbnail(page, "2025-09-01");
  await photograph(page, "calendar");

  await press(page, "Recap");
  await choose(page, "All Time");
  await choose(page, "720p");
  await press(page, "Render");
  await seePicture(page);
  await shownVideo(page).evaluate((video) => {
    video.pause();
    Object.assign(video, { controls: false, currentTime: 1.5 });
  });
  await seePicture(page);
  await photograph(page, "recap");
  await press(page, "Back");
  await press(page, "Back");

  app.library = await makeLibrary(Object.fromEntries(own(ALBUM)));
  await press(page, "Import");
  await press(page, "Choose another folder");
  await openAlbum(page, "Lakes");
  await press(page, "Continue");
  await page.getByRole("radio", { name: "Replace", exact: true }).last().click();
  await photograph(page, "import");
} finally {
  await closeSite();
}
