// What becomes of a diary when its account is deleted.
import { decode, encode } from "./format.js";
import { layoutOf } from "./layout.js";

const BEQUESTS_FILE = "users/bequests.json";

const readBequests = async (files) => decode(await files.readText(BEQUESTS_FILE))?.userIds ?? [];

/** Removes all that this phone holds of a user's diary. Safe to run again if it was cut short. */
export async function eraseBook({ files, storage }, userId) {
  const layout = layoutOf(userId);
  await files.remove(layout.folder);
  await files.remove(layout.cacheFolder);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(layout.keyPrefix));
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Leaves a user's journals to the next account that signs in on this phone. */
export async function bequeathBook({ files }, userId) {
  const userIds = [...new Set([...(await readBequests(files)), userId])];
  await files.writeText(BEQUESTS_FILE, encode({ userIds }));
}

/** Moves any journals left to this user in beside their own. */
export async function inheritBooks({ files, storage }, userId) {
  const givers = (await readBequests(files)).filter((giver) => giver !== userId);
  if (givers.length === 0) return;
  const heir = layoutOf(userId);
  for (const { changeFile } of [heir, ...givers.map(layoutOf)]) {
    decode(await files.readText(changeFile)); // Refuses a newer format before anything moves.
  }
  // With no last change to vouch for it, the index is rebuilt.
  await files.remove(heir.changeFile);
  for (const giver of givers) {
    const estate = layoutOf(giver);
    for (const { name, isFolder } of await files.list(estate.journalsFolder)) {
      if (isFolder) await files.move(estate.journalFolder(name), heir.journalFolder(name));
    }
    await eraseBook({ files, storage }, giver);
  }
  await files.remove(BEQUESTS_FILE);
}
