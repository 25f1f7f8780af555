// An entry's files are made in the temporary folder. The book moves them in when it stores it.

/** Days under way at once. The book stores those that are ready together, at the cost of about one. */
export const DAYS_AT_ONCE = 16;

/** Runs `work(media)` on what `opening` resolves to, and closes it. */
export async function withMedia(opening, work) {
  const media = await opening;
  try {
    return await work(media);
  } finally {
    await media.close();
  }
}

/** Runs `work(drafts)`, and removes the drafts that it made unless it resolves to something. */
export async function withDrafts({ files }, work) {
  const drafts = {};
  let result;
  try {
    result = await work(drafts);
    return result;
  } finally {
    if (!result) await Promise.allSettled(Object.values(drafts).map((path) => files.remove(path)));
  }
}

/** Never fails: an entry with no thumbnail gets one later, from `mendThumbnail`. */
export async function draftThumbnail({ files, video }, drafts, media, view) {
  const path = files.temporary("jpg");
  try {
    await video.thumbnail(media, view, path);
    drafts.thumbnailPath = path;
  } catch {
    await files.remove(path).catch(() => {});
  }
}

/** Drafts the clip for a window of `media`, and returns the entry's fields that describe it. */
export async function draftClip({ files, video }, drafts, media, { startMs, durationMs }) {
  drafts.localClipPath = files.temporary("mov");
  const kept = await video.keep(media, { startMs, durationMs }, drafts.localClipPath);
  return {
    startMs: kept.startMs,
    clipStartMs: kept.startMs,
    clipLengthMs: kept.lengthMs,
    width: kept.width,
    height: kept.height,
  };
}

/** `draftClip` and `draftThumbnail` at once, for a cut of a library asset. */
export function draftCopy(context, drafts, asset, cut) {
  const view = { atMs: cut.startMs, rotation: cut.rotation, cropRect: cut.cropRect };
  return withMedia(context.library.open(asset, { download: false }), (media) => {
    const still = draftThumbnail(context, drafts, media, view);
    return draftClip(context, drafts, media, cut).finally(() => still);
  });
}

/** The entry, naming the files that `drafts` will become. */
export function owning(book, entry, drafts) {
  const paths = book.pathsFor(entry);
  return {
    ...entry,
    localClipPath: drafts.localClipPath ? paths.localClipPath : entry.localClipPath,
    thumbnailPath: drafts.thumbnailPath ? paths.thumbnailPath : null,
  };
}
