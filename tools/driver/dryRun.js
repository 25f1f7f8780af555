import { entryOf } from "../../diary/saving/commit.js";
import { draftClip, withDrafts, withMedia } from "../../diary/saving/drafts.js";

/** What `commitMoments` would give. Each clip is cut and thrown away, as a cut snaps to a frame. */
export async function pretendToCommit(context, { journalId, origin, moments }) {
  const updatedAt = new Date(context.clock.now()).toISOString();
  const outcome = { saved: [], failed: [] };
  for (const moment of moments) {
    await withDrafts(context, async (drafts) => {
      const entry = entryOf(moment, { id: context.newId(), journalId, origin, updatedAt });
      const source = context.library.open(moment.asset, { bytesOnly: true });
      const copy = await withMedia(source, (media) => draftClip(context, drafts, media, entry));
      outcome.saved.push({ ...entry, ...copy });
    }).catch((error) => outcome.failed.push({ moment, error }));
  }
  return outcome;
}
