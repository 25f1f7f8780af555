// "Save all highlights to Photos". A ledger, one file a month, notes what each day was saved as, so
// that the next run, or one after a kill, adds only what changed.
import { createBreather, mapLimited, stopIfCancelled } from "../../utils/async.js";
import { digest } from "../../utils/digest.js";
import { sum } from "../../utils/numbers.js";
import { decode, encode } from "../book/format.js";
import { monthKeyOf } from "../days.js";
import { requireSpace } from "../storageCheck.js";
import { saveHighlightToPhotos } from "./highlight.js";

/** A generous guess at a rendered highlight's size: 16 Mbit/s at 1080p. */
const BYTES_PER_PIXEL_SECOND = 1;
const LOOKUPS_AT_ONCE = 8;

/** Changes when the picture or the sound does, and not when an edit is taken back. */
const versionOf = ({ id, startMs, durationMs, rotation, cropRect }) =>
  digest(JSON.stringify([id, startMs, durationMs, rotation, cropRect]));

function ledgerOf({ book, files }, journalId) {
  const months = {};
  const pathOf = (dayKey) => `${book.journalFolder(journalId)}/exported/${monthKeyOf(dayKey)}.json`;
  const read = async (path) => decode(await files.readText(path))?.days ?? {};
  const monthOf = (dayKey) => (months[pathOf(dayKey)] ??= read(pathOf(dayKey)));
  return {
    get: async (dayKey) => (await monthOf(dayKey))[dayKey],
    async set(dayKey, line) {
      const days = Object.assign(await monthOf(dayKey), { [dayKey]: line });
      await files.writeText(pathOf(dayKey), encode({ days }));
    },
  };
}

/** `{ total, unsaved }`: the entries that are new, changed, or since deleted from Photos. */
export async function unsavedHighlights(context, journalId) {
  const { book, library } = context;
  const ledger = ledgerOf(context, journalId);
  const entries = await book.entries(journalId);
  const seesAll = (await library.permission()) === "full";
  const breathe = createBreather();
  const areSaved = await mapLimited(entries, LOOKUPS_AT_ONCE, async (entry) => {
    await breathe();
    const line = await ledger.get(entry.dayKey);
    if (line?.version !== versionOf(entry)) return false;
    return !seesAll || !line.assetId || (await library.asset(line.assetId)) !== null;
  });
  return { total: entries.length, unsaved: entries.filter((_, index) => !areSaved[index]) };
}

/**
 * Renders a journal's unsaved highlights into `album`, and resolves to `{ saved: dayKey[], failed:
 * [{ dayKey, error }] }`. A clip that cannot be rendered costs only its day. After a cancel or any
 * other failure, what was saved stays saved. `onProgress` is given the share that is done.
 */
export async function saveAllHighlights(context, { journalId, album, signal, onProgress }) {
  const { unsaved } = await unsavedHighlights(context, journalId);
  const pixelSeconds = sum(unsaved.map((e) => (e.width * e.height * e.durationMs) / 1000));
  if (unsaved.length > 0) await requireSpace(context, pixelSeconds * BYTES_PER_PIXEL_SECOND);

  const ledger = ledgerOf(context, journalId);
  const outcome = { saved: [], failed: [] };
  for (const [index, entry] of unsaved.entries()) {
    stopIfCancelled(signal);
    const { dayKey } = entry;
    try {
      const id = await saveHighlightToPhotos(context, entry, { album, signal });
      // A browser's download is not in the library, so there is nothing to look for later.
      const assetId = (await context.library.asset(id)) ? id : null;
      await ledger.set(dayKey, { version: versionOf(entry), assetId });
      outcome.saved.push(dayKey);
    } catch (error) {
      if (error.code !== "dayFailed") throw error;
      outcome.failed.push({ dayKey, error });
    }
    onProgress?.((index + 1) / unsaved.length);
  }
  return outcome;
}
