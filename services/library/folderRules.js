// How a folder of files is read as a photo library. Paths are relative to it, with "/" between parts.
import { FOREIGN_EXTENSIONS } from "../../video/movie.js";

/** Android numbers a copy after the extension if it does not know the file's type: "a.mp4 (1)". */
const endingIn = (...extensions) =>
  new RegExp(String.raw`\.(${extensions.join("|")})( ?\(\d+\))? *$`, "i");

// Formats that cannot be read are listed too, so that they are reported rather than passed over.
const VIDEO = endingIn("mp4|mov|m4v|f4v|qt|3gp|3gpp|3g2|mkv|webm", FOREIGN_EXTENSIONS);
const PICTURE = endingIn("jpe?g|heic|heif|avif|png|webp|gif|dng|tiff?|bmp");

/** Dot files (`._IMG_1.MOV`, `.trashed-…`), and what zip tools, drives and NAS boxes leave behind. */
const HIDDEN = /(^|\/)(\.|(__MACOSX|@eaDir|\$RECYCLE\.BIN|System Volume Information)(\/|$))/i;

const SCREEN_FOLDER = /(^|\/)screen[ _-]?record(er|ings?|s)?\//i;

export const isHidden = (path) => HIDDEN.test(path);

export const isInScreenRecordings = (path) => SCREEN_FOLDER.test(path);

export const nameOfPath = (path) => path.slice(path.lastIndexOf("/") + 1);

/** macOS stores accents decomposed, and cameras mix `.JPG` with `.mov`. */
export const pairKeyOf = (path) =>
  path
    .replace(/\.[^.]*$/, "")
    .normalize()
    .toLowerCase();

/**
 * The library's items among `paths`, each `{ id, kind, name }`; the id is the path. A picture and a
 * video with the same base name are one Live Photo, which goes by its video.
 */
export function itemsAmong(paths) {
  const shown = paths.filter((path) => !isHidden(path));
  const videos = shown.filter((path) => VIDEO.test(path));
  const pictures = shown.filter((path) => PICTURE.test(path));
  const videoKeys = new Set(videos.map(pairKeyOf));
  const pictureKeys = new Set(pictures.map(pairKeyOf));
  const item = (id, kind) => ({ id, kind, name: nameOfPath(id) });
  return [
    ...videos.map((path) => item(path, pictureKeys.has(pairKeyOf(path)) ? "livePhoto" : "video")),
    ...pictures.filter((path) => !videoKeys.has(pairKeyOf(path))).map((id) => item(id, "photo")),
  ];
}

export const WHOLE_FOLDER = "/";

export const isInAlbum = (item, albumId) => albumId === WHOLE_FOLDER || item.id.startsWith(albumId);

/** The folder itself, then each subfolder. An album holds everything beneath it. */
export function albumsOf(items, folderName) {
  const counts = new Map();
  for (const { id } of items) {
    for (let end = id.indexOf("/"); end !== -1; end = id.indexOf("/", end + 1)) {
      const albumId = id.slice(0, end + 1);
      counts.set(albumId, (counts.get(albumId) ?? 0) + 1);
    }
  }
  const subfolders = [...counts.keys()]
    .sort()
    .map((id) => ({ id, title: id.slice(0, -1), count: counts.get(id) }));
  const whole = { id: WHOLE_FOLDER, title: folderName, count: items.length };
  return items.length > 0 ? [whole, ...subfolders] : [];
}
