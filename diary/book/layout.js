import { monthKeyOf } from "../days.js";

/** Ids become file names, and those of a restored backup come from outside the phone. */
function plain(id) {
  if (typeof id === "string" && /^[\w-]+$/.test(id)) return id;
  throw new TypeError(`An id must be letters, digits, "-" and "_", not ${JSON.stringify(id)}.`);
}

/** Where one user's diary lies, in files and in AsyncStorage. See docs/stored-format.md. */
export function layoutOf(userId) {
  const folder = `users/${plain(userId)}`;
  const keyPrefix = `diary/${userId}/`;
  const monthsPrefix = `${keyPrefix}month/`;
  const journalsFolder = `${folder}/journals`;
  const journalFolder = (journalId) => `${journalsFolder}/${plain(journalId)}`;
  const monthFolder = (journalId, monthKey) => `${journalFolder(journalId)}/${monthKey}`;
  const folderOfDay = (journalId, dayKey) => monthFolder(journalId, monthKeyOf(dayKey));
  return {
    folder,
    cacheFolder: `cache/${folder}`,
    changeFile: `${folder}/change.json`,
    journalsFolder,
    journalFolder,
    journalFile: (journalId) => `${journalFolder(journalId)}/journal.json`,
    monthFolder,
    dayFile: (journalId, dayKey) => `${folderOfDay(journalId, dayKey)}/${dayKey}.json`,
    mediaStem: ({ journalId, dayKey, id }) => `${folderOfDay(journalId, dayKey)}/${plain(id)}`,
    keyPrefix,
    monthsPrefix,
    contentsKey: `${keyPrefix}contents`,
    monthKey: (journalId, monthKey) => `${monthsPrefix}${journalId}/${monthKey}`,
    noteKey: (key) => `${keyPrefix}note/${key}`,
  };
}

/** The files that belong to an entry. */
export const mediaPathsOf = (entry) => [entry?.localClipPath, entry?.thumbnailPath].filter(Boolean);
