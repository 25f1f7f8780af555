// Small pictures of library clips, made a few at a time and remembered while there is room.
import { fingerprintOf } from "../diary/dating/fingerprint.js";
import { stopIfCancelled } from "../utils/async.js";
import { createPool } from "../utils/pool.js";
import { diaryContext } from "./diary.js";

/** In pixels: sharp in a third of a phone's width. */
const STILL_SIDE = 400;
/** About 10 MB of text. */
const MOST_REMEMBERED = 300;

/** Phones have few decoders, and a playing video needs one too. */
const inTurn = createPool(2);
const remembered = new Map();
const underWay = new Map();

const keyOf = ({ asset, ...shot }) =>
  JSON.stringify([asset.id, asset.modifiedAt, fingerprintOf(asset), shot]);

export const jpegUri = (jpeg) => jpeg && `data:image/jpeg;base64,${jpeg}`;

/** What `takeAssetStill` gave for the same request, or undefined. */
export const peekAssetStill = (request) => remembered.get(keyOf(request));

async function take({ asset, atMs, ...shape }) {
  const { library, video } = diaryContext();
  const media = await library.open(asset);
  try {
    const [jpeg] = await video.stills(media, [atMs], { maxSide: STILL_SIDE, ...shape });
    return jpegUri(jpeg);
  } finally {
    await media.close();
  }
}

/** The reel asks for a day's picture twice at once: for its strip, and to blur behind it. */
function takeOnce(key, request) {
  if (!underWay.has(key))
    underWay.set(
      key,
      take(request).finally(() => underWay.delete(key)),
    );
  return underWay.get(key);
}

/**
 * The URI of the picture for `{ asset, atMs, rotation, cropRect }`, or null if it cannot be decoded.
 * A request that is cancelled while it waits, as when its tile scrolls away, costs nothing.
 */
export async function takeAssetStill(request, signal) {
  const key = keyOf(request);
  const uri = remembered.has(key)
    ? remembered.get(key)
    : await inTurn(() => {
        stopIfCancelled(signal);
        return remembered.get(key) ?? takeOnce(key, request);
      });
  remembered.delete(key);
  remembered.set(key, uri);
  if (remembered.size > MOST_REMEMBERED) remembered.delete(remembered.keys().next().value);
  return uri;
}
