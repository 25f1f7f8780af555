import { withDeadline } from "../../utils/deadline.js";
import { isPaidNow } from "../tier.js";
import { entryOfJob, queueJournal } from "./plan.js";
import { entryRecordOf, journalRecordOf } from "./records.js";

/** Returns `send(job)`, which is safe to repeat. A put that takes over `patienceMs` has failed. */
export function createSender(context, jobs, patienceMs) {
  const { book, backupStore, cloud, userId } = context;
  const liveJournal = (id) => book.journals().find((journal) => journal.id === id);
  const sentJournals = new Set();

  async function putJournal(journal) {
    await cloud.putRecord(userId, "journals", journalRecordOf(journal));
    sentJournals.add(journal.id);
  }

  const senders = {
    async upload(job) {
      const entry = await entryOfJob(context, job);
      if (!entry) return;
      if (!sentJournals.has(job.journalId)) await putJournal(liveJournal(job.journalId));
      // The record goes first, so that the server's rules decide whether this user may back up.
      await cloud.putRecord(userId, "entries", entryRecordOf(entry));
      const put = backupStore.put(entry.id, entry.localClipPath);
      const remotePath = await withDeadline(put, patienceMs);
      await book.annotate(entry, { backupState: "uploaded", remotePath });
    },

    async removal({ id }) {
      await cloud.markDeleted(userId, "entries", id, true);
      await withDeadline(backupStore.remove(id), patienceMs);
    },

    async journal({ id }) {
      const journal = liveJournal(id);
      const isStored = await cloud.markDeleted(userId, "journals", id, !journal);
      sentJournals.delete(id);
      if (!journal || !(await isPaidNow(context))) return;
      if (isStored) await putJournal(journal);
      // A journal that comes back after the server purged it has lost its entries there too.
      await queueJournal(context, jobs, id, { all: !isStored });
    },
  };

  return (job) => senders[job.kind](job);
}
