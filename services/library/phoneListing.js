// Listing goes through expo-media-library's legacy API, whose rows alone say which photos are Live
// Photos, and whose albums alone include the smart ones. Asset ids are those of its newer API.
import { Asset, AssetField, Query } from "expo-media-library";
import { getAlbumsAsync, getAssetsAsync } from "expo-media-library/legacy";
import { Platform } from "react-native";
import { isInScreenRecordings } from "./folderRules.js";

const PAGE_SIZE = 500;

const isIos = () => Platform.OS === "ios";

function idOf(row) {
  if (isIos()) return row.uri;
  const collection = row.mediaType === "video" ? "video" : "images";
  return `content://media/external/${collection}/media/${row.id}`;
}

/** On Android the two APIs can name a volume differently, so only the number is compared. */
const keyOf = (id) => (isIos() ? id : id.slice(id.lastIndexOf("/")));

function kindOf(mediaType, subtypes) {
  if (mediaType === "video") return "video";
  return subtypes?.includes("livePhoto") ? "livePhoto" : "photo";
}

/** Whole ms, rounded as the newer API does, so that fingerprints agree. Android's "none" is 0. */
const wholeMs = (value) => (value ? Math.round(value) : null);

const assetOfRow = (row) => ({
  id: idOf(row),
  kind: kindOf(row.mediaType, row.mediaSubtypes),
  name: row.filename ?? "",
  createdAt: wholeMs(row.creationTime),
  modifiedAt: wholeMs(row.modificationTime),
  durationMs: wholeMs(isIos() ? Math.trunc(row.duration * 1000) : row.duration * 1000),
  size: null,
  favourite: false,
  screenRecording: isInScreenRecordings(row.uri),
});

/** Android 10 has no such column, and would refuse the whole query. */
const hasFavourites = () => isIos() || Platform.Version >= 30;

/** Legacy rows do not say which are favourites, so one more query covers their span. */
async function withFavourites(assets) {
  const times = assets.map((asset) => asset.createdAt).filter((time) => time !== null);
  if (times.length === 0 || !hasFavourites()) return assets;
  const rows = await new Query()
    .eq(AssetField.IS_FAVORITE, true)
    .gte(AssetField.CREATION_TIME, Math.min(...times))
    .lte(AssetField.CREATION_TIME, Math.max(...times) + 1)
    .exeForMetadata();
  const favourites = new Set(rows.map((row) => keyOf(row.id)));
  return assets.map((asset) => ({ ...asset, favourite: favourites.has(keyOf(asset.id)) }));
}

/** The legacy queries that together answer one of ours. */
function searchesFor({ fromMs, toMs, albumId, withPhotos }) {
  const common = { album: albumId ?? undefined, sortBy: ["creationTime", "default"] };
  // Both of the library's bounds are exclusive.
  const span = fromMs === undefined ? {} : { createdAfter: fromMs - 1, createdBefore: toMs };
  if (isIos()) return [{ ...common, ...span, mediaType: ["video", "photo"] }];
  if (fromMs === undefined) {
    return [{ ...common, mediaType: withPhotos ? ["video", "photo"] : ["video"] }];
  }
  // On Android a downloaded or copied video has no date taken, or the wrong one, and only its name
  // tells its day. A date query would miss it, so every video is listed.
  const videos = { ...common, mediaType: ["video"] };
  return withPhotos ? [videos, { ...common, ...span, mediaType: ["photo"] }] : [videos];
}

export async function page({ after, limit = PAGE_SIZE, accept = () => true, ...query } = {}) {
  const searches = searchesFor(query);
  const isWanted = (asset) => (query.withPhotos || asset.kind !== "photo") && accept(asset);
  let next = after ?? { search: 0 };
  let assets = [];
  // An iPhone's page may hold nothing but stills, and an empty page would look like the end.
  for (let first = limit; next && assets.length === 0; first = PAGE_SIZE) {
    const found = await getAssetsAsync({ ...searches[next.search], first, after: next.cursor });
    assets = found.assets.map(assetOfRow).filter(isWanted);
    if (found.hasNextPage) next = { search: next.search, cursor: found.endCursor };
    else next = next.search + 1 < searches.length ? { search: next.search + 1 } : null;
  }
  return { assets: await withFavourites(assets), next };
}

/**
 * Asks field by field. The calls that give a whole record also fetch the file on an iPhone, and on
 * Android need leave to read locations.
 */
export async function asset(id) {
  try {
    const found = new Asset(id);
    const subtypes = isIos() ? await found.getMediaSubtypes() : [];
    return {
      id,
      kind: kindOf(await found.getMediaType(), subtypes),
      name: await found.getFilename(),
      createdAt: await found.getCreationTime(),
      modifiedAt: await found.getModificationTime(),
      durationMs: await found.getDuration(),
      size: null,
      favourite: await found.getFavorite(),
      screenRecording: false,
    };
  } catch {
    return null;
  }
}

export async function albums() {
  const rows = await getAlbumsAsync({ includeSmartAlbums: true });
  return rows
    .filter((row) => row?.id && row.assetCount > 0)
    .map((row) => ({ id: row.id, title: row.title ?? "", count: row.assetCount }));
}
