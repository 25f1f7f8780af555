import { getFirestore } from "firebase-admin/firestore";
import { deleteMatches } from "./paging.js";

const KEPT_FOR_MS = 30 * 24 * 60 * 60 * 1000;

/** Removes what was deleted 30 days ago or more. A journal takes its entries with it. */
export async function purgeDeleted(nowMs) {
  const cutoff = new Date(nowMs - KEPT_FOR_MS);
  const expired = (kind) => getFirestore().collectionGroup(kind).where("deletedAt", "<=", cutoff);

  // What its owner brings back during the purge is spared, and the rest waits for the next run.
  await deleteMatches(expired("entries"), { ifUnchanged: true });
  await deleteMatches(expired("journals"), { ifUnchanged: true, first: deleteEntriesOf });
}

function deleteEntriesOf(journal) {
  const user = journal.parent.parent;
  return deleteMatches(user.collection("entries").where("journalId", "==", journal.id));
}
