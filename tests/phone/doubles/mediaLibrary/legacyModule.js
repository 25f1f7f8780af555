// Follows MediaLibraryModule.swift and MediaLibraryUtilities.swift, and on Android assets/*.kt.
import { isIos, needAccess, phoneLibrary, reach, storeUri } from "./store.js";

function rowOf(item) {
  const row = { id: item.id, filename: item.name, mediaType: item.type };
  if (isIos) {
    const times = { creationTime: item.takenAt, modificationTime: item.modifiedAt };
    const { seconds: duration, subtypes: mediaSubtypes } = item;
    return { ...row, ...times, uri: `ph://${item.id}`, duration, mediaSubtypes };
  }
  return {
    ...row,
    uri: `file://${item.file}`,
    creationTime: Math.round(item.takenAt ?? 0),
    modificationTime: item.modifiedAt,
    duration: Math.round(item.seconds * 1000) / 1000,
  };
}

function infoOnIphone(item, { shouldDownloadFromNetwork }) {
  const isHere = reach(item, shouldDownloadFromNetwork);
  const info = { ...rowOf(item), ...(!shouldDownloadFromNetwork && { isNetworkAsset: !isHere }) };
  if (!isHere) return info;
  // Photos' first, blurred delivery of a Live Photo settles the call, with no `pairedVideoAsset`.
  if (item.type === "photo") return { ...info, localUri: "file:///var/mobile/Media/DCIM/IMG.HEIC" };
  // It exports a composition to a URL with no scheme.
  if (item.subtypes.includes("highFrameRate")) throw new Error("Export session failed");
  return { ...info, localUri: storeUri(item, item.file) };
}

export const legacyModule = {
  MediaType: { audio: "audio", photo: "photo", video: "video", unknown: "unknown", all: "all" },
  SortBy: { default: "default", creationTime: "creationTime" },

  async getAssetsAsync({ first, after, album, mediaType, createdAfter, createdBefore }) {
    needAccess({ toAlbums: Boolean(album) });
    const isInSpan = ({ takenAt }) =>
      (createdAfter === undefined || (takenAt !== null && takenAt > createdAfter)) &&
      (createdBefore === undefined || (takenAt !== null && takenAt < createdBefore));
    const found = phoneLibrary.items
      .filter((item) => mediaType.includes(item.type) && (!album || `id-${item.album}` === album))
      .filter(isInSpan)
      .sort((a, b) => b.takenAt - a.takenAt);
    const start = isIos ? found.findIndex(({ id }) => id === after) + 1 : Number(after ?? 0);
    const assets = found.slice(start, start + first).map(rowOf);
    const endCursor = isIos ? (assets.at(-1)?.id ?? after) : String(start + assets.length);
    return { assets, endCursor, hasNextPage: start + first < found.length };
  },

  async getAssetInfoAsync(id, options) {
    needAccess();
    const item = phoneLibrary.items.find((each) => each.id === id);
    if (!item) return null;
    if (isIos) return infoOnIphone(item, options);
    if (item.type === "photo") throw new Error("Missing ACCESS_MEDIA_LOCATION permission");
    return [rowOf(item)];
  },

  async getAlbumsAsync({ includeSmartAlbums }) {
    needAccess({ toAlbums: true });
    const titles = phoneLibrary.items.map((item) => item.album);
    const smart = isIos ? ["Favorites", "Bursts"] : [];
    return [...new Set([...titles, ...smart])]
      .filter((title) => includeSmartAlbums || !smart.includes(title))
      .map((title) => {
        const assetCount = titles.filter((other) => other === title).length;
        return { id: `id-${title}`, title, assetCount };
      });
  },
};
