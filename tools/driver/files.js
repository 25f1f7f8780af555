import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { completeFiles } from "../../services/files/common.js";

/** Opens any file on this computer for ranged reads. */
export function openLocalFile(file) {
  let descriptor = fs.openSync(file, "r");
  return {
    uri: pathToFileURL(file).href,
    name: path.basename(file),
    size: fs.fstatSync(descriptor).size,
    read(start, end) {
      const bytes = new Uint8Array(end - start);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, bytes.length, start));
    },
    close() {
      if (descriptor !== null) fs.closeSync(descriptor);
      descriptor = null;
    },
  };
}

/** The files service, with `root` as the document folder. */
export function createNodeFiles(root) {
  const at = (relative) => path.resolve(root, relative);
  const facts = (relative) => fs.statSync(at(relative), { throwIfNoEntry: false });

  function withParent(relative) {
    fs.mkdirSync(path.dirname(at(relative)), { recursive: true });
    return at(relative);
  }

  function create(relative) {
    const descriptor = fs.openSync(withParent(relative), "w");
    return {
      write(position, bytes) {
        // A disk that is filling up takes part of a write before it refuses the next.
        for (let done = 0; done < bytes.length;) {
          done += fs.writeSync(descriptor, bytes, done, bytes.length - done, position + done);
        }
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  function list(folder) {
    return (facts(folder) ? fs.readdirSync(at(folder)) : []).map((name) => {
      const item = facts(path.join(folder, name));
      return { name, isFolder: item.isDirectory(), size: item.size, modifiedAt: item.mtimeMs };
    });
  }

  const files = completeFiles(
    {
      open: (relative) => openLocalFile(at(relative)),
      create,
      readText: (relative) => (facts(relative) ? fs.readFileSync(at(relative), "utf8") : null),
      writeText(relative, text) {
        const draft = withParent(files.temporary("json"));
        fs.writeFileSync(draft, text);
        fs.renameSync(draft, withParent(relative));
      },
      readBytes: (relative) => fs.readFileSync(at(relative)),
      writeBytes: (relative, bytes) => fs.writeFileSync(withParent(relative), bytes),
      move: (from, to) => fs.renameSync(at(from), withParent(to)),
      copy: (from, to) => fs.promises.copyFile(at(from), withParent(to)),
      remove: (relative) => fs.rmSync(at(relative), { recursive: true, force: true }),
      list,
      size: (relative) => facts(relative)?.size ?? null,
      freeBytes() {
        const { bavail, bsize } = fs.statfsSync(root);
        return bavail * bsize;
      },
      uri: (relative) => pathToFileURL(at(relative)).href,
    },
    { newId: randomUUID, isDiskFull: (error) => ["ENOSPC", "EDQUOT"].includes(error.code) },
  );
  return files;
}
