// expo-video's web player hides two things that only its <video> elements tell.
const elementsOf = (player) => [...player._mountedVideos];

/**
 * The player's own `play` drops the element's promise, which rejects when a pause overtakes it, and
 * when the page may not make sound yet. In that case the video plays silently.
 */
export function startPlaying(player) {
  for (const element of elementsOf(player)) {
    element.play().catch((error) => {
      if (error.name !== "NotAllowedError" || player.muted) return;
      player.muted = true;
      startPlaying(player);
    });
  }
}

/** A browser that cannot decode the picture (HEVC, mostly) plays the sound alone, with no error. */
export const showsPicture = (player) =>
  elementsOf(player).every(({ videoWidth }) => videoWidth > 0);

/** A video element that leaves the page keeps its decoder until its source is taken away. */
export const unloadVideo = (player) => player.replace(null);
