// The records beside the clips. They are the diary; the index only repeats them.
import { createBreather } from "../../utils/async.js";
import { isDayKey, isMonthKey, monthKeyOf } from "../days.js";
import { decode, encode } from "./format.js";

export function createRecords({ files, userId, layout }) {
  const breathe = createBreather();
  const read = async (path) => decode(await files.readText(path));
  const foldersIn = async (folder) =>
    (await files.list(folder)).filter((item) => item.isFolder).map((item) => item.name);

  /** Null for an empty day, and for a damaged record, whose clip is left where it is. */
  async function readEntry(journalId, dayKey) {
    const record = await read(layout.dayFile(journalId, dayKey));
    if (record?.entry?.dayKey !== dayKey) return null;
    if (record.userId === userId) return record.entry;

    // Inherited from a deleted account: the folder has moved, and the backup is gone.
    const folder = layout.monthFolder(journalId, monthKeyOf(dayKey));
    const moved = (path) => path && `${folder}/${path.split("/").pop()}`;
    return {
      ...record.entry,
      localClipPath: moved(record.entry.localClipPath),
      thumbnailPath: moved(record.entry.thumbnailPath),
      backupState: "none",
      remotePath: null,
    };
  }

  async function readMonth(journalId, monthKey) {
    const items = await files.list(layout.monthFolder(journalId, monthKey));
    const days = items.map(({ name }) => name.replace(/\.json$/, "")).filter(isDayKey);
    const entries = await Promise.all(days.sort().map((dayKey) => readEntry(journalId, dayKey)));
    await breathe();
    return entries.filter(Boolean);
  }

  return {
    readEntry,
    readMonth,
    writeEntry: (entry) =>
      files.writeText(layout.dayFile(entry.journalId, entry.dayKey), encode({ userId, entry })),
    removeEntry: (entry) => files.remove(layout.dayFile(entry.journalId, entry.dayKey)),

    journalIds: () => foldersIn(layout.journalsFolder),
    monthKeys: async (journalId) =>
      (await foldersIn(layout.journalFolder(journalId))).filter(isMonthKey),
    async readJournal(journalId) {
      const record = await read(layout.journalFile(journalId));
      return record?.journal?.id === journalId ? { ...record.journal, userId } : null;
    },
    writeJournal: (journal) => files.writeText(layout.journalFile(journal.id), encode({ journal })),

    /** The record that says "deleted" goes last, so that a purge cut short revives nothing. */
    async removeJournal(journal) {
      const folder = layout.journalFolder(journal.id);
      for (const name of await foldersIn(folder)) {
        await files.remove(`${folder}/${name}`);
        await breathe();
      }
      await files.remove(folder);
    },
  };
}
