// expo-file-system's own JavaScript, over a stand-in for its Swift and Kotlin that uses a real
// temporary folder. Where the two systems differ, the stand-in does what the stricter one does.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

/** What a test may set. `beforeChange(verb, path)` can throw, as a full disk or a kill would. */
export const phoneDisk = {
  root: fs.mkdtempSync(path.join(os.tmpdir(), "diary phone-")),
  freeBytes: 64e9,
  beforeChange() {},
  openHandles: 0,
};

for (const name of ["Documents", "Caches"]) fs.mkdirSync(path.join(phoneDisk.root, name));

const uriOf = (local) => pathToFileURL(local).href;

function change(verb, local, action) {
  phoneDisk.beforeChange(verb, local);
  return action();
}

class Handle {
  offset = 0;

  constructor(local, mode) {
    if (mode !== "r" && !local.startsWith(phoneDisk.root)) throw new Error("Missing permission");
    Object.assign(this, { local, mode, descriptor: fs.openSync(local, mode === "r" ? "r" : "r+") });
    phoneDisk.openHandles += 1;
  }
  get size() {
    return fs.fstatSync(this.descriptor).size;
  }
  readBytes(length) {
    if (!this.mode.includes("r")) throw new Error("File opened write-only");
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return bytes.slice(0, count);
  }
  writeBytes(bytes) {
    this.offset += change("write", this.local, () =>
      fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset),
    );
  }
  close() {
    if (this.descriptor === null) return;
    fs.closeSync(this.descriptor);
    this.descriptor = null;
    phoneDisk.openHandles -= 1;
  }
}

class NativePath {
  constructor(uri) {
    this.local = path.resolve(fileURLToPath(uri));
  }
  validatePath() {}
  get stats() {
    return fs.statSync(this.local, { throwIfNoEntry: false });
  }
  delete() {
    if (!this.stats) throw new Error("Unable to delete file or directory: path does not exist");
    change("delete", this.local, () => fs.rmSync(this.local, { recursive: true }));
  }

  /** An existing folder is moved into, no parent is made, and an overwrite deletes first. */
  clearTarget(to, { overwrite = false } = {}) {
    const into = to instanceof NativeDirectory && (to.exists || this instanceof NativeFile);
    const target = into ? path.join(to.local, path.basename(this.local)) : to.local;
    if (!fs.existsSync(path.dirname(target))) throw new Error("Destination does not exist");
    if (fs.existsSync(target)) {
      if (!overwrite) throw new Error("Destination already exists");
      change("delete", target, () => fs.rmSync(target, { recursive: true }));
    }
    return target;
  }
  moveSync(to, options) {
    const target = this.clearTarget(to, options);
    change("move", target, () => fs.renameSync(this.local, target));
    this.local = target;
  }
  copySync(to, options) {
    const target = this.clearTarget(to, options);
    change("write", target, () => fs.cpSync(this.local, target, { recursive: true }));
  }
  async move(to, options) {
    this.moveSync(to, options);
  }
  async copy(to, options) {
    this.copySync(to, options);
  }
}

class NativeFile extends NativePath {
  get uri() {
    return uriOf(this.local);
  }
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  get size() {
    return this.stats?.size ?? null;
  }
  get modificationTime() {
    return this.stats ? Math.floor(this.stats.mtimeMs) : null;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.local), { recursive: true });
    change("write", this.local, () =>
      fs.writeFileSync(this.local, "", { flag: overwrite ? "w" : "wx" }),
    );
  }
  open(mode = "rw") {
    return new Handle(this.local, mode);
  }
  write(content, { encoding = "utf8", append = false } = {}) {
    if (!append) change("write", this.local, () => fs.writeFileSync(this.local, ""));
    change("write", this.local, () => fs.appendFileSync(this.local, content, encoding));
  }
  textSync() {
    return fs.readFileSync(this.local, "utf8");
  }
  bytesSync() {
    return new Uint8Array(fs.readFileSync(this.local));
  }
  base64Sync() {
    return fs.readFileSync(this.local, "base64");
  }
  async text() {
    return this.textSync();
  }
  async bytes() {
    return this.bytesSync();
  }
  async base64() {
    return this.base64Sync();
  }
}

class NativeDirectory extends NativePath {
  get uri() {
    return `${uriOf(this.local)}/`;
  }
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) {
      change("write", this.local, () => fs.mkdirSync(this.local, { recursive: intermediates }));
    } else if (!idempotent) {
      throw new Error("Unable to create file or directory: it already exists");
    }
  }
  listAsRecords() {
    return fs.readdirSync(this.local, { withFileTypes: true }).map((item) => ({
      isDirectory: item.isDirectory(),
      uri: uriOf(path.join(this.local, item.name)) + (item.isDirectory() ? "/" : ""),
    }));
  }
}

jest.doMock("../../../node_modules/expo-file-system/src/ExpoFileSystem", () => ({
  FileSystemFile: NativeFile,
  FileSystemDirectory: NativeDirectory,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
  get documentDirectory() {
    return uriOf(`${phoneDisk.root}/Documents/`);
  },
  get cacheDirectory() {
    return uriOf(`${phoneDisk.root}/Caches/`);
  },
  get availableDiskSpace() {
    return phoneDisk.freeBytes;
  },
}));

export const { Directory, File, FileMode, Paths } = jest.requireActual(
  "../../../node_modules/expo-file-system/src/index",
);

/** Call it in `afterAll`. */
export const removePhoneDisk = () => fs.rmSync(phoneDisk.root, { recursive: true, force: true });
