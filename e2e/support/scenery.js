// Footage that is fit to look at: slow pans across painted landscapes.
import { generated } from "../../tests/support/videos.js";
import { mapLimited } from "../../utils/async.js";
import { paintLandscape } from "./landscape.js";
import { site } from "./site.js";

const PAN = "scale=out_range=tv,format=yuv420p,loop=-1:1,crop=504:896:18+2*n:0";

/** A different three-second portrait clip under each of `names`, as `makeLibrary` takes them. */
export async function scenicClips(names) {
  const page = await (await site()).browser.newPage();
  const clips = await mapLimited([...names.entries()], 2, async ([seed, name]) => [
    name,
    await generated([
      ...["-framerate", 10, "-i", await page.evaluate(paintLandscape, seed), "-vf", PAN],
      ...["-frames:v", 30, "-c:v", "libx264", "-preset", "ultrafast", "-crf", 18, "-g", 10],
    ]),
  ]);
  await page.close();
  return Object.fromEntries(clips);
}
