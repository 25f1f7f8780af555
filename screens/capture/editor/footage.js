// Footage is what the editor cuts from: `{ media, facts, offsetMs, isCopy }`. It is the library's
// clip or, where that is out of reach, an entry's own copy, which starts `offsetMs` into the clip.
import { sourceOf } from "../../../diary/saving/edit.js";

async function withFacts(context, media) {
  try {
    return { media, facts: await context.video.probe(media), offsetMs: 0, isCopy: false };
  } catch (error) {
    await media.close();
    throw error;
  }
}

const openSource = async (context, asset) => withFacts(context, await context.library.open(asset));

async function openCopy(context, entry) {
  const { media, facts } = await withFacts(context, await context.files.open(entry.localClipPath));
  // A probe counts the frames that the copy hides after its end.
  const shown = { ...facts, durationMs: entry.clipLengthMs, keyPhotoMs: null };
  return { media, facts: shown, offsetMs: entry.clipStartMs, isCopy: true };
}

export async function openFootage(context, { moment, entry }) {
  if (moment) return openSource(context, moment.asset);
  try {
    const asset = await sourceOf(context, entry);
    if (asset) return await openSource(context, asset);
  } catch (error) {
    if (!error.expected) throw error;
  }
  return openCopy(context, entry);
}

export const closeFootage = ({ media }) => media.close();
