// The phone's photo library.
import {
  addListener,
  Album,
  Asset,
  getPermissionsAsync,
  presentPermissionsPicker,
  requestPermissionsAsync,
} from "expo-media-library";
import { Linking, Platform } from "react-native";
import { files } from "../files";
import { nameOfPath } from "./folderRules.js";
import { albums, asset, page } from "./phoneListing.js";
import { open } from "./phoneOpening.js";
import { noAccess } from "./problems.js";

/** Left to itself, Android would ask for music too. */
const MEDIA_KINDS = ["photo", "video"];

const listeners = new Set();
let subscription = null;

function accessOf({ status, granted, accessPrivileges }) {
  if (!granted) return status === "undetermined" ? "undetermined" : "denied";
  // Listening reads the library, which on an iPhone would bring up the system's question early.
  subscription ??= addListener(() => listeners.forEach((listener) => listener()));
  return accessPrivileges === "limited" ? "limited" : "full";
}

const permission = async () => accessOf(await getPermissionsAsync(false, MEDIA_KINDS));

/** The library's errors differ by system and by call, so after one the permission is asked. */
const needingAccess =
  (call) =>
  (...args) =>
    call(...args).catch(async (error) => {
      if (error.code === "stillPhoto") throw error;
      throw ["full", "limited"].includes(await permission()) ? error : noAccess();
    });

/** An iPhone shows and changes albums only under full access. */
const canUseAlbums = async () => Platform.OS !== "ios" || (await permission()) === "full";

/** On Android an album is a folder, and the library refuses any other character in its name. */
const folderNameOf = (title) =>
  title.replace(/\p{Pd}/gu, "-").replace(/[^\p{L}\p{M}\p{Nd} -]/gu, "_");

async function addToLibrary(uri, albumTitle) {
  if (!albumTitle || !(await canUseAlbums())) return Asset.create(uri);
  const title = Platform.OS === "ios" ? albumTitle : folderNameOf(albumTitle);
  const album = await Album.get(title);
  if (album) return Asset.create(uri, album);
  const [first] = await (await Album.create(title, [uri])).getAssets();
  return first;
}

async function save(path, { name = nameOfPath(path), album } = {}) {
  if (!(await requestPermissionsAsync(true, MEDIA_KINDS)).granted) throw noAccess();
  // The library names an asset after its file.
  const folder = files.temporary("saving");
  const named = name === nameOfPath(path) ? path : `${folder}/${nameOfPath(name)}`;
  try {
    if (named !== path) await files.copy(path, named);
    return (await addToLibrary(await files.uri(named), album)).id;
  } finally {
    await files.remove(folder);
  }
}

export const library = {
  permission,
  requestPermission: async () => accessOf(await requestPermissionsAsync(false, MEDIA_KINDS)),
  selectMore: () => presentPermissionsPicker(MEDIA_KINDS),
  openSettings: () => Linking.openSettings(),

  onChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  /**
   * `{ assets, next }`; pass `next` as `after` for more. A span (`fromMs`, `toMs`) leaves out only
   * what the library is sure lies outside it. `accept({ name, kind, createdAt })` narrows that.
   */
  page: needingAccess(page),
  asset,

  /** Each is `{ id, title, count }`; the count includes still photos. */
  albums: needingAccess(async () => ((await canUseAlbums()) ? albums() : [])),

  /** With `bytesOnly` the result may have no `uri`, which spares a Motion Photo its copy. */
  open: needingAccess(open),
  save,
};
