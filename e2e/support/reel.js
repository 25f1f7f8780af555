// Watches the reel from outside, by its video elements.

/** Waits until the reel's picture is that day's. */
export const seeDay = (page, dayKey) => page.getByTestId(`reel-${dayKey}`).waitFor();

/** The video on show: `{ dayKey, atMs, paused, muted }`. */
export const onStage = (page) =>
  page.getByTestId(/^reel-/).evaluate((layer) => {
    const { currentTime, paused, muted } = layer.querySelector("video");
    return { dayKey: layer.dataset.testid.slice(5), atMs: currentTime * 1000, paused, muted };
  });

/** Waits until the video on show is paused, or is not. */
export const seePaused = (page, paused) =>
  page.waitForFunction(
    (wanted) => document.querySelector("[data-testid^=reel-] video")?.paused === wanted,
    paused,
  );

/** From now on notes, at every frame, what the stage shows. Resolves to a way to read the notes. */
export async function watchStage(page) {
  const frames = await page.evaluateHandle(() => {
    const noted = [];
    requestAnimationFrame(function note(nowMs) {
      const layer = document.querySelector("[data-testid^=reel-]");
      const video = layer?.querySelector("video");
      noted.push({
        nowMs,
        dayKey: layer?.dataset.testid.slice(5) ?? null,
        hasPicture: video?.videoWidth > 0,
        moving: Boolean(video) && !video.paused && !video.seeking,
        atMs: video?.currentTime * 1000,
        players: document.querySelectorAll("video").length,
      });
      requestAnimationFrame(note);
    });
    return noted;
  });
  return () => frames.jsonValue();
}

/** Each video that loads from now on gets `firstFrameMs`. Chromium's `played` would start at 0. */
export const noteFirstFrames = (page) =>
  page.evaluate(() => {
    const note = ({ target }) => (target.firstFrameMs = target.currentTime * 1000);
    document.addEventListener("loadeddata", note, { capture: true });
  });
