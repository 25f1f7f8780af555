// Remembers a search's picks, so that a second scan opens no video and never starts the page.
import { windowLengthFor } from "../window.js";
import { searchClips } from "./search.js";

/** Raise it with any change to the measures, the terms or the search. */
const SCORER_VERSION = 1;

/** The clips of a day share one budget, so the picks hold for that very set of clips only. */
const inputsOf = (clips, mode) =>
  JSON.stringify([
    SCORER_VERSION,
    clips.map((clip) => [clip.fingerprint, windowLengthFor(clip, mode), !!clip.asset.favourite]),
  ]);

/** Named after the first clip, so that a day's newer search takes the place of its older one. */
const pathOf = (book, [first], mode) =>
  `${book.cacheFolder}/scores/${first.fingerprint}-${windowLengthFor(first, mode)}.json`;

/** As `searchClips`. The cache only saves time: one that cannot be read or written is ignored. */
export async function searchOnce(context, clips, options) {
  const { book, files } = context;
  const inputs = inputsOf(clips, options.mode);
  const path = pathOf(book, clips, options.mode);
  const cached = await files
    .readText(path)
    .then(JSON.parse)
    .catch(() => null);
  if (cached?.inputs === inputs) {
    const picks = cached.picks.map((pick) => ({ ...pick, clip: clips[pick.clip] }));
    return { picks, failures: [] };
  }
  const found = await searchClips(context, clips, options);
  // A failure may pass, as when a download ends, so that day is searched again.
  if (found.failures.length === 0) {
    const picks = found.picks.map((pick) => ({ ...pick, clip: clips.indexOf(pick.clip) }));
    await files.writeText(path, JSON.stringify({ inputs, picks })).catch(() => {});
  }
  return found;
}
