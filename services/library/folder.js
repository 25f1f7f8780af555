import { createBreather } from "../../utils/async.js";
import {
  albumsOf,
  isInAlbum,
  isInScreenRecordings,
  itemsAmong,
  WHOLE_FOLDER,
} from "./folderRules.js";
import { openMotionVideo } from "./motionVideo.js";
import { missingSource } from "./problems.js";

const PAGE_SIZE = 500;

const newestFirst = (a, b) => b.modifiedAt - a.modifiedAt || (a.id < b.id ? 1 : -1);

/** A folder has no dates of its own, so `createdAt` is null: names and contents decide. */
export const folderAsset = (item, stats) => ({
  ...item,
  createdAt: null,
  modifiedAt: stats?.modifiedAt ?? null,
  durationMs: null,
  size: stats?.size ?? null,
  favourite: false,
  screenRecording: isInScreenRecordings(item.id),
});

/**
 * The reading half of the library service, over a folder:
 * `{ name, paths(), stats(path) → { size, modifiedAt } | null, open(path) → Media }`.
 */
export function readFolder(folder, files) {
  let listed;
  const items = () =>
    (listed ??= new Map(itemsAmong(folder.paths()).map((item) => [item.id, item])));
  const assetOf = (item) => folderAsset(item, folder.stats(item.id));

  async function search({ albumId, withPhotos, accept = () => true }) {
    // Asking for a file's size costs far more than reading its name, so `accept` comes first.
    const isWanted = (item) =>
      (withPhotos || item.kind !== "photo") &&
      isInAlbum(item, albumId ?? WHOLE_FOLDER) &&
      accept(item);
    const all = [...items().values()];
    const found = [];
    const breathe = createBreather();
    for (let start = 0; start < all.length; start += PAGE_SIZE) {
      const some = all.slice(start, start + PAGE_SIZE);
      found.push(...some.filter(isWanted).map(assetOf));
      await breathe();
    }
    return found.sort(newestFirst);
  }

  return {
    async page({ after, limit = PAGE_SIZE, ...query } = {}) {
      const { found, start } = after ?? { found: await search(query), start: 0 };
      const end = start + limit;
      const next = end < found.length ? { found, start: end } : null;
      return { assets: found.slice(start, end), next };
    },

    async asset(id) {
      return items().has(id) && folder.stats(id) ? assetOf(items().get(id)) : null;
    },

    albums: async () => albumsOf([...items().values()], folder.name),

    async open(asset, { bytesOnly = false } = {}) {
      if (!folder.stats(asset.id)) throw missingSource(asset);
      const openWhole = () => folder.open(asset.id);
      return asset.kind === "photo"
        ? openMotionVideo({ files, asset, openPhoto: openWhole, bytesOnly })
        : openWhole();
    },
  };
}
