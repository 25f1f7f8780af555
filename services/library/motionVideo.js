import { createBreather } from "../../utils/async.js";
import { readMotionPhoto, readPhotoTaken } from "../../video/motionPhoto.js";
import { openCopy } from "./copies.js";
import { stillPhoto } from "./problems.js";

const CHUNK_BYTES = 1 << 20;

const MAY_HOLD_VIDEO = /\.(jpe?g|heic|heif|avif)$/i;

async function copyRange(files, photo, { start, end }, path) {
  const breathe = createBreather();
  const target = await files.create(path);
  try {
    for (let at = start; at < end; at += CHUNK_BYTES) {
      await target.write(at - start, await photo.read(at, Math.min(at + CHUNK_BYTES, end)));
      await breathe();
    }
  } finally {
    await target.close();
  }
}

const viewOf = (photo, { start, end }) => ({
  size: end - start,
  read: (from, to) => photo.read(start + from, Math.min(start + to, end)),
  close: () => photo.close(),
});

/**
 * The video inside a Motion Photo, which `openPhoto()` opens. A player needs a file of its own, so
 * the video is copied out, unless `bytesOnly` says that it will only be read.
 */
export async function openMotionVideo({ files, asset, openPhoto, bytesOnly }) {
  if (!MAY_HOLD_VIDEO.test(asset.name)) throw stillPhoto(asset);
  const photo = await openPhoto();
  let isHandedOn = false;
  try {
    const found = await readMotionPhoto(photo);
    if (!found) throw stillPhoto(asset, await readPhotoTaken(photo));
    const video = bytesOnly
      ? viewOf(photo, found)
      : await openCopy(files, "mp4", (path) => copyRange(files, photo, found, path));
    isHandedOn = bytesOnly;
    const motion = { keyPhotoMs: found.keyPhotoMs, taken: found.taken };
    return { ...video, name: asset.name, motion };
  } finally {
    if (!isHandedOn) await photo.close();
  }
}
