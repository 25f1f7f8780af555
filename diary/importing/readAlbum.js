import { failure } from "../../utils/errors.js";
import { assetPages } from "../dating/candidates.js";
import { readClips } from "../dating/clips.js";
import { factsCache } from "../dating/factsCache.js";
import { withSettledDays } from "./settledDays.js";

const MOST_CLIPS = 20_000;

async function listAlbum(context, albumId, signal) {
  // By id, as a library that gains an item between two pages lists another twice.
  const assets = new Map();
  let clipCount = 0;
  for await (const page of assetPages(context, { albumId, withPhotos: true }, signal)) {
    for (const asset of page) assets.set(asset.id, asset);
    clipCount += page.filter((asset) => asset.kind !== "photo").length;
    if (clipCount > MOST_CLIPS) {
      const message = "The album has more than 20,000 clips. Split it and import each part.";
      throw failure("albumTooLarge", message, { most: MOST_CLIPS });
    }
  }
  return [...assets.values()];
}

async function readAssets(context, assets, { journalId, download, signal, onProgress }) {
  let done = 0;
  const onClip = () => onProgress?.({ done: ++done, total: assets.length });
  try {
    const clips = await readClips(context, assets, { download, afresh: true, signal, onClip });
    return await withSettledDays(context, journalId, clips);
  } finally {
    await factsCache(context).flush();
  }
}

/** A Clip for every item of an album, or of the whole library if `albumId` is null. */
export const readAlbum = async (context, { albumId, ...options }) =>
  readAssets(context, await listAlbum(context, albumId, options.signal), options);

/** Fetches and reads those of `clips` that are in iCloud. One that cannot be fetched stays there. */
export function fetchFromCloud(context, clips, options) {
  const assets = clips.filter((clip) => clip.problem === "inCloud").map((clip) => clip.asset);
  return readAssets(context, assets, { ...options, download: true });
}
