import { oneAtATime } from "../../utils/async.js";

const EXTENSION = ".mp4";

/**
 * The local `BackupStore`: one folder for each user in the document directory, apart from the
 * diary's own. `whose()` gives the signed-in user's id, and a file is a path of `files`.
 */
export function createLocalBackupStore({ files, whose }) {
  // A slow put must not finish after a later put or remove of the same entry.
  const inTurn = oneAtATime();

  function folderOf(userId) {
    if (!userId) throw new Error("Nobody is signed in.");
    return `backup/${userId}`;
  }

  function withCopy(entryId, work) {
    const remotePath = `${folderOf(whose())}/${entryId}${EXTENSION}`;
    return inTurn(() => work(remotePath));
  }

  async function copyToTemporary(path) {
    const copy = files.temporary("mp4");
    await files.copy(path, copy);
    return copy;
  }

  return {
    /** Resolves to the copy's `remotePath`. A put that fails leaves the earlier copy whole. */
    put: (entryId, file) =>
      withCopy(entryId, async (remotePath) => {
        await files.move(await copyToTemporary(file), remotePath);
        return remotePath;
      }),

    /** Resolves to a temporary file that is the caller's to keep or remove, or to null. */
    get: (entryId) =>
      withCopy(entryId, async (remotePath) =>
        (await files.size(remotePath)) === null ? null : copyToTemporary(remotePath),
      ),

    /** `[{ entryId, remotePath }]` */
    async list() {
      const folder = folderOf(whose());
      return (await files.list(folder))
        .filter(({ name }) => name.endsWith(EXTENSION))
        .map(({ name }) => ({
          entryId: name.slice(0, -EXTENSION.length),
          remotePath: `${folder}/${name}`,
        }));
    },

    remove: (entryId) => withCopy(entryId, (remotePath) => files.remove(remotePath)),

    /** Removes every copy of a deleted account, which is no longer signed in. */
    forget: (userId) => inTurn(() => files.remove(folderOf(userId))),
  };
}
