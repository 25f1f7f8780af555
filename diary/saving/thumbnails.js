import { draftThumbnail, owning, withDrafts, withMedia } from "./drafts.js";

/** Drafts a thumbnail from the entry's own clip, so it needs no source. */
export function draftThumbnailOf(context, drafts, entry) {
  const { startMs, clipStartMs, rotation, cropRect, localClipPath } = entry;
  return withMedia(context.files.open(localClipPath), (media) =>
    draftThumbnail(context, drafts, media, { atMs: startMs - clipStartMs, rotation, cropRect }),
  );
}

/** Gives an entry the thumbnail that it was saved without. Resolves to whether it got one. */
export const mendThumbnail = (context, entry) =>
  withDrafts(context, async (drafts) => {
    await draftThumbnailOf(context, drafts, entry);
    const { thumbnailPath } = owning(context.book, entry, drafts);
    return thumbnailPath !== null && context.book.annotate(entry, { thumbnailPath }, { drafts });
  });
