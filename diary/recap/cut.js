/** What the video service needs to render an entry, in the time of the entry's own copy. */
export function cutOf(entry) {
  const { dayKey, durationMs, width, height, rotation, cropRect } = entry;
  const startMs = entry.startMs - entry.clipStartMs;
  const path = entry.localClipPath;
  return { dayKey, path, startMs, durationMs, width, height, rotation, cropRect };
}
