// A kept clip holds frames outside its window and picture outside its frame. So what leaves the
// app is always rendered, and holds only what the user chose.
import { cutOf } from "./cut.js";

/** Resolves to `{ path, name }`. The file is temporary, and the caller's to remove. */
async function renderHighlight({ crashes, files, video }, entry, { signal } = {}) {
  const { dayKey, journalId } = entry;
  const cut = cutOf(entry);
  // Only a recap holds a short clip's last frame.
  const durationMs = Math.min(cut.durationMs, entry.clipLengthMs - cut.startMs);
  const path = files.temporary("mp4");
  try {
    await video.makeHighlight({ ...cut, durationMs }, { path, signal });
  } catch (error) {
    if (error.code === "dayFailed") crashes.report(error, { journalId });
    throw error;
  }
  return { path, name: `${dayKey}.mp4` };
}

/** Resolves to the new asset's id. */
export async function saveHighlightToPhotos(context, entry, { album, signal } = {}) {
  const { path, name } = await renderHighlight(context, entry, { signal });
  try {
    return await context.library.save(path, { name, album });
  } finally {
    await context.files.remove(path);
  }
}
