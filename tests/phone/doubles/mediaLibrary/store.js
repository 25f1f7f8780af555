// What the stand-ins for expo-media-library's two native modules share: the phone's library itself.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { Platform } from "react-native";
import { phoneDisk } from "../expo-file-system.js";

export const isIos = Platform.OS === "ios";

let lastId = 0;

/**
 * What a test may set and read. `access` is "undetermined", "all", "limited" or "none"; `answer` is
 * what the user says when asked. `downloads` names each file that was fetched from iCloud.
 */
export const phoneLibrary = {
  listeners: new Set(),
  temporaryFolder: path.join(phoneDisk.root, "tmp"),

  reset() {
    const empty = { items: [], downloads: [], askedFor: [] };
    Object.assign(this, empty, { access: "all", answer: "all", isOnline: true });
  },

  /**
   * `file` is the version as edited, `original` the one before, and `paired` a Live Photo's video.
   * Also: `type`, `takenAt`, `seconds`, `album`, `subtypes`, `isFavorite`, `isInCloud`, and
   * `isSealed` for a video whose place in the Photos store the app may not read.
   */
  add(fields) {
    const id = isIos ? `${randomUUID().toUpperCase()}/L0/001` : String(++lastId);
    const type = fields.paired === undefined ? "video" : "photo";
    const subtypes = type === "photo" ? ["livePhoto"] : [];
    const usual = { id, type, subtypes, takenAt: null, modifiedAt: 1.75e12, album: "Camera" };
    const item = { ...usual, name: path.basename(fields.file ?? ""), ...fields };
    this.items.push({ seconds: item.type === "video" ? 3 : 0, ...item });
    return this.items.at(-1);
  },
};
phoneLibrary.reset();

export const uriOf = (file) => pathToFileURL(file).href;

export const isGranted = () => ["all", "limited"].includes(phoneLibrary.access);

/** The id that the newer API gives, which expo-video takes too. */
export const idOf = ({ id, type }) =>
  isIos
    ? `ph://${id}`
    : `content://media/external/${type === "video" ? "video" : "images"}/media/${id}`;

export function itemOf({ id }) {
  const item = isGranted() && phoneLibrary.items.find((each) => idOf(each) === id);
  if (!item) throw new Error(`Asset not found: ${id}`);
  return item;
}

export function needAccess({ toAlbums = false } = {}) {
  if (!isGranted() || (toAlbums && isIos && phoneLibrary.access !== "all")) {
    throw new Error("MEDIA_LIBRARY permission is required to do this operation.");
  }
}

/** Whether the item's file is on the phone, after fetching it if that is allowed. */
export function reach(item, mayDownload) {
  if (item.isInCloud && mayDownload && phoneLibrary.isOnline) {
    phoneLibrary.downloads.push(item.name);
    item.isInCloud = false;
  }
  return !item.isInCloud;
}

/** A new file on every call, which the library never deletes. */
export function temporaryCopy(file, folder = "") {
  const copy = path.join(phoneLibrary.temporaryFolder, folder, `${randomUUID()}.mov`);
  fs.cpSync(file, copy);
  return uriOf(copy);
}

/** From iOS 18 the URI of a video in the Photos store ends in a token. */
export const storeUri = (item, file) =>
  `${item.isSealed ? "file:///var/mobile/Media/DCIM/IMG.MOV" : uriOf(file)}#YnBsaXN0MDDRAQ`;
