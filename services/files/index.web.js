// The browser keeps the diary in its origin private file system, where a file is replaced only
// when its writer closes, and which outlives a killed browser.
import { randomUUID } from "expo-crypto";
import { createPool } from "../../utils/pool.js";
import { completeFiles } from "./common.js";
import { openBlob } from "./openBlob.js";

/** Chromium lists the draft of a file that is being written under this suffix. */
const DRAFT_SUFFIX = ".crswap";

const folders = new Map();
const urls = new Map();

const parentOf = (path) => path.slice(0, Math.max(0, path.lastIndexOf("/")));
const nameOf = (path) => path.slice(path.lastIndexOf("/") + 1);

async function folderAt(path, create = false) {
  if (folders.has(path)) return folders.get(path);
  const folder = path
    ? await (await folderAt(parentOf(path), create)).getDirectoryHandle(nameOf(path), { create })
    : await navigator.storage.getDirectory();
  folders.set(path, folder);
  return folder;
}

const handleAt = async (path, create = false) =>
  (await folderAt(parentOf(path), create)).getFileHandle(nameOf(path), { create });

const fileAt = async (path) => (await handleAt(path)).getFile();

function nullIfMissing(error) {
  if (error.name === "NotFoundError" || error.name === "TypeMismatchError") return null;
  throw error;
}

function forgetUrl(path) {
  URL.revokeObjectURL(urls.get(path));
  urls.delete(path);
}

async function remove(path) {
  const parent = await folderAt(parentOf(path)).catch(nullIfMissing);
  await parent?.removeEntry(nameOf(path), { recursive: true }).catch(nullIfMissing);
  forgetUrl(path);
  if (!folders.delete(path)) return;
  const within = (known) => [...known.keys()].filter((other) => other.startsWith(`${path}/`));
  within(folders).forEach((folder) => folders.delete(folder));
  within(urls).forEach(forgetUrl);
}

async function create(path) {
  const stream = await (await handleAt(path, true)).createWritable();
  return {
    write: (position, data) => stream.write({ type: "write", position, data }),
    close: () => stream.close().then(() => forgetUrl(path)),
  };
}

async function write(path, data) {
  const writer = await create(path);
  await writer.write(0, data);
  await writer.close();
}

/** A File cannot be read once it has been replaced, so a text's readers and writers take turns. */
const inTurn = (path, task) => navigator.locks.request(`file:${path}`, task);

async function readText(path) {
  const file = await fileAt(path).catch(nullIfMissing);
  // A new file is there, empty, before its first write has ended.
  return file?.size ? file.text() : null;
}

async function list(path) {
  const folder = await folderAt(path).catch(nullIfMissing);
  const handles = folder ? await Array.fromAsync(folder.values()) : [];
  const rows = handles.map(async (handle) => {
    const { name, kind } = handle;
    if (kind === "directory") return { name, isFolder: true, size: 0, modifiedAt: null };
    const file = !name.endsWith(DRAFT_SUFFIX) && (await handle.getFile().catch(nullIfMissing));
    return file && { name, isFolder: false, size: file.size, modifiedAt: file.lastModified };
  });
  return (await Promise.all(rows)).filter(Boolean);
}

async function move(from, to) {
  const handle = await handleAt(from).catch(nullIfMissing);
  if (handle) {
    await handle.move(await folderAt(parentOf(to), true), nameOf(to));
    [from, to].forEach(forgetUrl);
    return;
  }
  // Browsers move only files.
  const names = await Array.fromAsync((await folderAt(from)).keys());
  for (const name of names) await move(`${from}/${name}`, `${to}/${name}`);
  await remove(from);
}

/** A month's thumbnails at a time, so that the first month does not wait for those below it. */
const inOrder = createPool(31);

async function uri(path) {
  const file = urls.has(path) ? null : await inOrder(() => fileAt(path));
  if (!urls.has(path)) urls.set(path, URL.createObjectURL(file));
  return urls.get(path);
}

// Without this a browser may evict the diary when its disk runs low.
navigator.storage.persist();

export const files = completeFiles(
  {
    open: async (path) => openBlob(await fileAt(path)),
    create,
    readText: (path) => inTurn(path, () => readText(path)),
    writeText: (path, text) => inTurn(path, () => write(path, text)),
    readBytes: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
    writeBytes: write,
    move,
    copy: async (from, to) => write(to, await fileAt(from)),
    remove,
    list,
    size: async (path) => (await fileAt(path).catch(nullIfMissing))?.size ?? null,
    async freeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },
    uri,
  },
  { newId: randomUUID, isDiskFull: (error) => error.name === "QuotaExceededError" },
);
