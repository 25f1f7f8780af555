import { createBreather, mapLimited, stopIfCancelled } from "../../utils/async.js";
import { todayKey } from "../days.js";
import { listCandidates } from "./candidates.js";
import { dateClip } from "./dateClip.js";
import { factsCache } from "./factsCache.js";
import { fingerprintOf } from "./fingerprint.js";
import { isFilmName, isScreenRecordingName } from "./names.js";

const FILES_AT_ONCE = 4;

/** On an iPhone each Live Photo that is opened is copied, so a scan samples a busy day's. */
const ENOUGH_LIVE_PHOTOS = 12;

/** Problems of the file itself. Any other may be gone next time, so it is not remembered. */
const LASTING = ["stillPhoto", "emptyFile", "unsupportedCodec", "noVideo", "tooLarge", "tooLong"];

async function readFile({ library, video }, asset, download) {
  let media;
  try {
    media = await library.open(asset, { download, bytesOnly: true });
    return { facts: await video.probe(media) };
  } catch (error) {
    return { problem: error.expected ? error.code : "damagedFile", details: error.details };
  } finally {
    await media?.close();
  }
}

function unwantedAs(asset, facts) {
  const exportKind = facts?.dates.exportKind;
  if (exportKind === "recap" || isFilmName(asset.name)) return "film";
  if (exportKind === "highlight") return "ownHighlight";
  return asset.screenRecording || isScreenRecordingName(asset.name) ? "screenRecording" : null;
}

function sourceTypeOf(asset, facts) {
  if (asset.kind !== "photo") return asset.kind;
  return facts ? "livePhoto" : null;
}

/**
 * An asset with its day and facts. A file that cannot be used has a `problem`, and no facts.
 * `afresh` opens even a clip that was read before, as it may have gone to iCloud since.
 */
export async function readClip(context, asset, { download = false, afresh = false } = {}) {
  const fingerprint = fingerprintOf(asset);
  const cache = factsCache(context);
  // An edit in Photos can change the picture and leave the fingerprint as it was.
  const key = `${fingerprint} ${asset.modifiedAt} ${asset.id}`;
  let reading = await cache.get(key);
  if (!reading || (afresh && reading.facts)) {
    reading = await readFile(context, asset, download);
    if (reading.facts || LASTING.includes(reading.problem)) await cache.set(key, reading);
  }
  const { facts = null, problem = null, details } = reading;
  const dates = facts?.dates ?? { local: details?.taken ? [details.taken] : [] };
  return {
    asset,
    fingerprint,
    ...dateClip({ asset, dates, today: todayKey(context.clock) }),
    sourceType: sourceTypeOf(asset, facts),
    facts,
    problem,
    problemDetails: details ?? null,
    unwanted: unwantedAs(asset, facts),
  };
}

/** `readClip` for many, in order. The caller flushes the cache when it has read all that it will. */
export function readClips(context, assets, { signal, onClip, ...options }) {
  const breathe = createBreather();
  return mapLimited(assets, FILES_AT_ONCE, async (asset) => {
    await breathe();
    stopIfCancelled(signal);
    const clip = await readClip(context, asset, options);
    onClip?.(clip);
    return clip;
  });
}

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** The order in which they were filmed, as far as it is known, and the same on every run. */
export const inFilmingOrder = ({ asset: a }, { asset: b }) =>
  a.createdAt - b.createdAt || compareText(a.name, b.name) || compareText(a.id, b.id);

/** That day's own first, then favourites. Fingerprints shuffle the rest across the day's hours. */
function likeliestFirst(photos, dayKey, today) {
  const rankOf = (asset) => {
    const isOtherDay = dateClip({ asset, today }).dayKey !== dayKey;
    return `${Number(isOtherDay)}${Number(!asset.favourite)}${fingerprintOf(asset)}`;
  };
  return photos
    .map((asset) => ({ asset, rank: rankOf(asset) }))
    .sort((a, b) => compareText(a.rank, b.rank))
    .map(({ asset }) => asset);
}

/**
 * Yields `{ dayKey, clips }` for each of `days`, in that order, opening files as each day needs them.
 *
 * With `videosFirst`, for choosing automatically, a day's photos are opened only if it has no
 * video worth using, and then only until enough of them have turned out to move.
 */
export async function* clipsByDay(context, { days, signal, download, videosFirst = false }) {
  if (days.length === 0) return;
  const today = todayKey(context.clock);
  const candidatesFor = await listCandidates(context, { days, today, signal });
  const found = new Map(days.map((dayKey) => [dayKey, []]));
  const opened = new Set();

  async function read(assets) {
    for (const asset of assets) opened.add(asset.id);
    for (const local of await readClips(context, assets, { signal })) {
      // A neighbouring day's clip is a candidate too, but the user did not ask to fetch that.
      const isToFetch = download && local.problem === "inCloud" && found.has(local.dayKey);
      const [clip] = isToFetch
        ? await readClips(context, [local.asset], { download, signal })
        : [local];
      found.get(clip.dayKey)?.push(clip);
    }
  }

  async function samplePhotos(photos, dayKey) {
    const usable = (type) =>
      found.get(dayKey).filter((clip) => clip.sourceType === type && clip.facts && !clip.unwanted);
    if (usable("video").length > 0) return;
    // Any of a folder's undated photos could be this day's, and a later day would be too late.
    const isPlaced = (asset) => dateClip({ asset, today }).dayKey !== null;
    await read(photos.filter((asset) => !isPlaced(asset)));
    const queue = likeliestFirst(photos.filter(isPlaced), dayKey, today);
    while (queue.length > 0 && usable("livePhoto").length < ENOUGH_LIVE_PHOTOS) {
      await read(queue.splice(0, FILES_AT_ONCE));
    }
  }

  try {
    for (const dayKey of days) {
      stopIfCancelled(signal);
      const unread = candidatesFor(dayKey).filter((asset) => !opened.has(asset.id));
      const photos = unread.filter((asset) => asset.kind !== "video");
      await read(unread.filter((asset) => asset.kind === "video"));
      await (videosFirst ? samplePhotos(photos, dayKey) : read(photos));
      yield { dayKey, clips: [...found.get(dayKey)].sort(inFilmingOrder) };
    }
  } finally {
    await factsCache(context).flush();
  }
}
