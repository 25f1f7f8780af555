// A folder on disk as the photo library.
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { folderAsset, readFolder } from "../../services/library/folder.js";
import { isHidden, itemsAmong, pairKeyOf } from "../../services/library/folderRules.js";
import { failure } from "../../utils/errors.js";
import { openLocalFile } from "./files.js";

/** Null for a path that leads nowhere, as a broken or circular link does. */
const statOf = (file) => (fs.existsSync(file) ? fs.statSync(file) : null);

function statsOf(file) {
  const stat = statOf(file);
  return stat?.isFile() ? { size: stat.size, modifiedAt: Math.floor(stat.mtimeMs) } : null;
}

function orRefused(file, read) {
  try {
    return read(file);
  } catch (error) {
    throw failure("noAccess", `${file} cannot be read (${error.code}).`);
  }
}

/** Links are followed, but never back into a folder that encloses them. */
function pathsUnder(folder, prefix = "", enclosing = []) {
  const real = fs.realpathSync(folder);
  if (enclosing.includes(real)) return [];
  const entries = orRefused(real, () => fs.readdirSync(real, { withFileTypes: true }));
  return entries.flatMap((entry) => {
    const target = entry.isSymbolicLink() ? statOf(path.join(real, entry.name)) : entry;
    if (!target?.isDirectory()) return prefix + entry.name;
    if (isHidden(entry.name)) return [];
    return pathsUnder(path.join(real, entry.name), `${prefix}${entry.name}/`, [...enclosing, real]);
  });
}

/** As a file manager does, "a.mp4" becomes "a (1).mp4" if the name is taken. */
function freePath(folder, fileName) {
  const { name, ext } = path.parse(fileName);
  for (let copy = 0; ; copy++) {
    const file = path.join(folder, copy === 0 ? name + ext : `${name} (${copy})${ext}`);
    if (!fs.existsSync(file)) return file;
  }
}

/** Without a `folder` the library is empty, and opens only what `assetOfFile` gives. */
export function createFolderLibrary({ folder, files }) {
  if (folder !== undefined && !statOf(folder)?.isDirectory()) {
    throw failure("noAccess", `${folder} is not a folder.`);
  }
  const root = path.resolve(folder ?? "");
  const disk = {
    name: path.basename(root),
    paths: () => (folder === undefined ? [] : pathsUnder(root)),
    stats: (id) => statsOf(path.resolve(root, id)),
    open: (id) => orRefused(path.resolve(root, id), openLocalFile),
  };
  let reader = readFolder(disk, files);
  const refresh = () => void (reader = readFolder(disk, files));

  return {
    permission: async () => "full",
    requestPermission: async () => "full",
    onChange: () => () => {},
    page: (query) => reader.page(query),
    albums: () => reader.albums(),
    open: (asset, options) => reader.open(asset, options),
    asset: async (id) => (path.isAbsolute(id) ? statsOf(id) && assetOfFile(id) : reader.asset(id)),
    assetOfFile,

    /** The folder is listed once. This lists it again, for files that were added since. */
    refresh,

    async save(source, { name = path.basename(source), album = "" } = {}) {
      if (folder === undefined) throw failure("noAccess", "There is no library folder to save to.");
      const albumFolder = path.join(root, album.replace(/^\.|[\\/]/g, "_"));
      fs.mkdirSync(albumFolder, { recursive: true });
      const file = freePath(albumFolder, name);
      fs.copyFileSync(fileURLToPath(await files.uri(source)), file);
      refresh();
      return path.relative(root, file).split(path.sep).join("/");
    },
  };
}

/** The asset for a file anywhere on disk. Either half of a Live Photo gives that Live Photo. */
function assetOfFile(file) {
  if (!statsOf(file)) throw failure("missingSource", `${file} is not a file.`);
  const { dir, base } = path.parse(path.resolve(file));
  const isNamesake = (other) => pairKeyOf(other) === pairKeyOf(base);
  const items = itemsAmong(fs.readdirSync(dir).filter(isNamesake));
  const item = items.find(({ id }) => id === base) ??
    items.find(({ kind }) => kind === "livePhoto") ?? { kind: "video", name: base };
  const id = path.join(dir, item.name);
  return folderAsset({ ...item, id }, statsOf(id));
}
