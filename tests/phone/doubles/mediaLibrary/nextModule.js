// Follows ios/next/ and android/…/next/.
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { Platform } from "react-native";
import {
  idOf,
  isGranted,
  isIos,
  itemOf,
  needAccess,
  phoneLibrary,
  reach,
  storeUri,
  temporaryCopy,
  uriOf,
} from "./store.js";

const timeOf = ({ takenAt }) => (takenAt === null ? null : Math.round(takenAt));

/** It always fetches from iCloud, and gives a video as it was before any edit. */
function originalUri(item) {
  if (!isIos) return uriOf(item.file);
  if (!reach(item, true)) throw new Error("Missing AVAsset for video");
  const file = item.original ?? item.file;
  return item.isComposed
    ? temporaryCopy(file, "MediaLibraryUriExtractorDirectory")
    : storeUri(item, file);
}

const FIELDS = {
  getFilename: (item) => item.name,
  getMediaType: (item) => (item.type === "photo" ? "image" : "video"),
  getMediaSubtypes: (item) => item.subtypes,
  getCreationTime: timeOf,
  getModificationTime: (item) => item.modifiedAt,
  getDuration: (item) => Math[isIos ? "trunc" : "round"](item.seconds * 1000) || null,
  getFavorite: (item) => Boolean(item.isFavorite),
  getIsInCloud: (item) => Boolean(item.isInCloud),
  getUri: originalUri,
  getLivePhotoVideoUri: (item) =>
    item.paired && reach(item, true) ? temporaryCopy(item.paired) : null,
};

class Asset {
  constructor(id) {
    this.id = id;
  }
  static async create(uri, album) {
    const file = fileURLToPath(uri);
    const saved = { name: path.basename(file), bytes: fs.readFileSync(file) };
    return new Asset(idOf(phoneLibrary.add({ ...saved, album: album?.title ?? "Camera" })));
  }
}

for (const [name, read] of Object.entries(FIELDS)) {
  Asset.prototype[name] = async function () {
    return read(itemOf(this));
  };
}

/** RelativePath.kt's `[\w -]+`, with Android's meaning of `\w`. */
const FOLDER_NAME = /^[\p{Alphabetic}\p{M}\p{Nd}\p{Pc} -]+$/u;

class Album {
  constructor(title) {
    this.title = title;
  }
  static async get(title) {
    if (isIos) needAccess({ toAlbums: true });
    return phoneLibrary.items.some((item) => item.album === title) ? new Album(title) : null;
  }
  static async create(title, uris) {
    if (isIos) needAccess({ toAlbums: true });
    else if (!FOLDER_NAME.test(title)) throw new Error(`Invalid relative path: Pictures/${title}/`);
    for (const uri of uris) await Asset.create(uri, { title });
    return new Album(title);
  }
  async getAssets() {
    const items = phoneLibrary.items.filter((item) => item.album === this.title);
    return items.map((item) => new Asset(idOf(item)));
  }
}

class Query {
  tests = [];

  where(field, value, test) {
    if (typeof value === "number" && !Number.isInteger(value)) throw new Error("Expected an Int");
    if (field === "isFavorite" && !isIos && Platform.Version < 30) {
      throw new Error("no such column: is_favorite");
    }
    this.tests.push((row) => row[field] !== null && test(row[field]));
    return this;
  }
  eq = (field, value) => this.where(field, value, (own) => own === value);
  gte = (field, value) => this.where(field, value, (own) => own >= value);
  lte = (field, value) => this.where(field, value, (own) => own <= value);

  async exeForMetadata() {
    needAccess();
    return phoneLibrary.items
      .map((item) => ({
        id: idOf(item),
        creationTime: timeOf(item),
        isFavorite: Boolean(item.isFavorite),
      }))
      .filter((row) => this.tests.every((test) => test(row)));
  }
}

function permissions(access) {
  const granted = access === "all" || access === "limited";
  const refused = access === "undetermined" ? access : "denied";
  return {
    granted,
    status: granted ? "granted" : refused,
    accessPrivileges: granted ? access : "none",
  };
}

export const nextModule = {
  Asset,
  Album,
  Query,
  getPermissionsAsync: async () => permissions(phoneLibrary.access),

  async requestPermissionsAsync(writeOnly, kinds = isIos ? [] : ["photo", "video", "audio"]) {
    const { access, answer } = phoneLibrary;
    const outcome = access === "undetermined" ? answer : access;
    // From Android 13, adding to the library needs no permission.
    if (writeOnly) return permissions(isIos ? outcome : "all");
    Object.assign(phoneLibrary, { access: outcome, askedFor: kinds });
    return permissions(outcome);
  },

  presentPermissionsPicker: jest.fn(async () => {}),

  addListener(_event, listener) {
    phoneLibrary.listeners.add(listener);
    return { remove: () => phoneLibrary.listeners.delete(listener) };
  },
};

/** expo-file-system/legacy's `copyAsync` from a `ph://` URI: the edited video, fetched if need be. */
export async function copyFromLibrary({ from, to }) {
  if (!isGranted()) await new Promise(() => {});
  const item = itemOf({ id: from });
  if (!reach(item, true)) throw new Error("Failed to copy the asset");
  fs.copyFileSync(item.file, fileURLToPath(to), fs.constants.COPYFILE_EXCL);
}
