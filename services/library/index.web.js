// In a browser the photo library is a folder that the user picks. Its files are read in place.
import { files } from "../files";
import { openBlob } from "../files/openBlob.js";
import { readFolder } from "./folder.js";
import { noAccess } from "./problems.js";

/** Long enough for the browser to have started a download. */
const DOWNLOAD_MS = 60_000;

let access = "undetermined";
let chosen = null;

/** Resolves to the picked folder's files, or to null if the dialog was dismissed. */
function askForFolder() {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    webkitdirectory: true,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve([...input.files]));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

function folderOf(picked) {
  const name = picked[0]?.webkitRelativePath.split("/")[0] ?? "";
  const byPath = new Map(
    picked.map((file) => [file.webkitRelativePath.slice(name.length + 1), file]),
  );
  return {
    name,
    paths: () => [...byPath.keys()],
    stats(path) {
      const file = byPath.get(path);
      return file ? { size: file.size, modifiedAt: file.lastModified } : null;
    },
    open: (path) => openBlob(byPath.get(path)),
  };
}

async function chooseFolder() {
  const picked = await askForFolder();
  if (picked) chosen = readFolder(folderOf(picked), files);
  access = chosen ? "full" : "denied";
  return access;
}

const fromFolder =
  (method) =>
  async (...args) => {
    if (!chosen) throw noAccess();
    return chosen[method](...args);
  };

export const library = {
  permission: async () => access,
  requestPermission: chooseFolder,
  selectMore: chooseFolder,
  openSettings: chooseFolder,
  // A picked folder is a snapshot: it changes only by being picked again.
  onChange: () => () => {},
  page: fromFolder("page"),
  albums: fromFolder("albums"),
  open: fromFolder("open"),
  asset: async (id) => chosen?.asset(id) ?? null,

  async save(path, { name = path.split("/").pop() } = {}) {
    const media = await files.open(path);
    // The caller may delete the file at once, so the download gets bytes of its own.
    const copy = await new Response(media.blob.stream()).blob().finally(() => media.close());
    const href = URL.createObjectURL(copy);
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
    return name;
  },
};
