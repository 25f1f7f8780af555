import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { createBreather } from "../../utils/async.js";
import { completeFiles } from "./common.js";
import { openFile } from "./openFile.js";

// expo-file-system overwrites by deleting and then moving. So new text first goes whole to a file
// with this suffix, which stands in for the real one if the app is killed between those two steps.
const STAND_IN = ".next";

/** iOS words its errors in the user's language, so the free space has to name the cause. */
const FULL_BELOW_BYTES = 5_000_000;

function located(Kind, path) {
  const [first, ...rest] = path.split("/");
  return first === "cache" ? new Kind(Paths.cache, ...rest) : new Kind(Paths.document, path);
}

const fileAt = (path) => located(File, path);

function existing(path) {
  const file = fileAt(path);
  if (file.exists) return file;
  const folder = located(Directory, path);
  return folder.exists ? folder : null;
}

function withParent(item) {
  item.parentDirectory.create({ intermediates: true, idempotent: true });
  return item;
}

function relocate(verb, from, to) {
  const source = existing(from) ?? fileAt(from);
  const target = located(source instanceof Directory ? Directory : File, to);
  return source[verb](withParent(target), { overwrite: true });
}

function create(path) {
  const file = fileAt(path);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write(position, bytes) {
      handle.offset = position;
      handle.writeBytes(bytes);
    },
    close: () => handle.close(),
  };
}

/** The text file at `path`, once any overwrite of it that was cut short has been finished. */
function textFile(path) {
  const file = fileAt(path);
  if (!file.exists) existing(path + STAND_IN)?.moveSync(file);
  return file;
}

function readText(path) {
  const file = textFile(path);
  return file.exists ? file.textSync() : null;
}

function writeText(path, text) {
  const file = withParent(textFile(path));
  const draft = withParent(fileAt(files.temporary("json")));
  draft.write(text);
  if (file.exists) draft.moveSync(fileAt(path + STAND_IN), { overwrite: true });
  draft.moveSync(file, { overwrite: true });
}

const ownName = (name) => (name.endsWith(STAND_IN) ? name.slice(0, -STAND_IN.length) : name);

async function list(path) {
  const folder = located(Directory, path);
  const breathe = createBreather();
  const rows = new Map();
  for (const item of folder.exists ? folder.list() : []) {
    const isFolder = item instanceof Directory;
    const name = ownName(item.name);
    const [size, modifiedAt] = isFolder ? [0, null] : [item.size, item.modificationTime];
    rows.set(name, { name, isFolder, size, modifiedAt });
    await breathe();
  }
  return [...rows.values()];
}

export const files = completeFiles(
  {
    open: (path) => openFile(fileAt(path)),
    create,
    readText,
    writeText,
    readBytes: (path) => fileAt(path).bytes(),
    writeBytes: (path, bytes) => withParent(fileAt(path)).write(bytes),
    move: (from, to) => relocate("move", from, to),
    copy: (from, to) => relocate("copy", from, to),
    remove(path) {
      existing(path + STAND_IN)?.delete();
      existing(path)?.delete();
    },
    list,
    size(path) {
      const file = fileAt(path);
      return file.exists ? file.size : null;
    },
    freeBytes: () => Paths.availableDiskSpace ?? null,
    uri: (path) => fileAt(path).uri,
  },
  {
    newId: randomUUID,
    isDiskFull: (error) =>
      /ENOSPC|No space left/.test(error.message) ||
      (Paths.availableDiskSpace ?? Infinity) < FULL_BELOW_BYTES,
  },
);
