import { createBreather, mapLimited, oneAtATime } from "../../utils/async.js";

const READS_AT_ONCE = 8;

// One key for each job, so that queueing the 3,000th day costs no more than the first.
const prefixOf = (userId) => `backupJob/${userId}/`;

const keysOf = async (storage, userId) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));

export async function eraseJobs({ storage }, userId) {
  const keys = await keysOf(storage, userId);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/**
 * The stored queue. A job is `{ id, kind, failures }`, where `id` is its entry's or journal's and
 * `kind` is "upload" (with `journalId` and `dayKey`), "removal" or "journal". A later job takes the
 * place of an earlier one with its id, even while that one is being sent.
 *
 * An upload gets a key only once it has failed. Until then its entry's `backupState` is the record
 * from which it is queued again, as ten years of keys would crowd Android's 6 MB of storage.
 */
export async function openJobs({ storage, userId }) {
  const inTurn = oneAtATime();
  const breathe = createBreather();
  const jobs = new Map();
  await mapLimited(await keysOf(storage, userId), READS_AT_ONCE, async (key) => {
    const job = JSON.parse(await storage.getItem(key));
    if (job) jobs.set(job.id, job);
    await breathe();
  });

  const stored = new Set(jobs.keys());

  function store(job) {
    stored.add(job.id);
    return inTurn(() => storage.setItem(prefixOf(userId) + job.id, JSON.stringify(job)));
  }

  async function unstore(id) {
    if (stored.delete(id)) await inTurn(() => storage.removeItem(prefixOf(userId) + id));
  }

  return {
    all: () => [...jobs.values()],
    get: (id) => jobs.get(id),
    isCurrent: (job) => jobs.get(job.id) === job,

    put(fields) {
      const job = { failures: 0, ...fields };
      jobs.set(job.id, job);
      return job.kind === "upload" && job.failures === 0 ? unstore(job.id) : store(job);
    },

    drop(id) {
      jobs.delete(id);
      return unstore(id);
    },
  };
}
