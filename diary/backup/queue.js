import { isPaidNow } from "../tier.js";
import { openJobs } from "./jobs.js";
import { entryOfJob, markEntry, planChange, queueJournal } from "./plan.js";
import { restoreBackup } from "./restore.js";
import { createSender } from "./send.js";

/** The wait before each of the three retries, in ms. */
const BACKOFF_MS = [2_000, 8_000, 32_000];
const PUT_PATIENCE_MS = 60_000;

/**
 * Keeps the open diary's backup up to date, one job at a time, until `stop()`.
 * `onStatus({ waiting, failed, isOnline })` counts the days to upload and the jobs given up on.
 */
export function startBackup(context, options = {}) {
  const { onStatus, backoffMs = BACKOFF_MS, patienceMs = PUT_PATIENCE_MS } = options;
  const { book, billing, cloud, crashes, network } = context;
  const restored = new WeakSet();
  let jobs, send, working, pause;
  let [isPaid, isOnline, isStopped, outages, unqueued] = [false, false, false, 0, 0];

  const report = (error) => error.expected || isStopped || crashes.report(error);
  const hasFailed = (job) => job.failures > backoffMs.length;

  /** Uploads are held while the tier is lapsed or their journal is deleted. Deletions never are. */
  function dueJobs() {
    const live = book.journals().map(({ id }) => id);
    const isHeld = (job) => job.kind === "upload" && !(isPaid && live.includes(job.journalId));
    return jobs.all().filter((job) => !isHeld(job));
  }

  async function countFailure(job, error) {
    const next = { ...job, failures: job.failures + 1 };
    await jobs.put(next);
    if (hasFailed(next)) {
      report(error);
      const entry = job.kind === "upload" && (await entryOfJob(context, job));
      if (entry) await markEntry(context, entry, "failed");
      return;
    }
    // The whole queue waits, or a server that is down would be asked once for every day.
    pause = setTimeout(resume, backoffMs[job.failures]);
  }

  async function attempt(job) {
    const outagesBefore = outages;
    try {
      await send(job);
      if (jobs.isCurrent(job)) await jobs.drop(job.id);
    } catch (error) {
      // The operator may have ended the tier since the phone last asked.
      if (error.code === "permission-denied") await billing.restore().catch(report);
      const wasOffline = outages !== outagesBefore;
      if (!isStopped && !wasOffline && dueJobs().includes(job)) await countFailure(job, error);
    }
  }

  function advance() {
    if (!jobs || isStopped) return;
    const due = dueJobs();
    const open = due.filter((job) => !hasFailed(job));
    const waiting = unqueued + open.filter(({ kind }) => kind === "upload").length;
    onStatus?.({ waiting, failed: due.length - open.length, isOnline });
    if (working || pause || !isOnline || !cloud.isOn || open.length === 0) return;
    working = attempt(open[0])
      .catch(report)
      .then(() => {
        working = null;
        advance();
      });
  }

  function resume() {
    clearTimeout(pause);
    pause = null;
    advance();
  }

  const opened = openJobs(context).then((stored) => {
    jobs = stored;
    send = createSender(context, jobs, patienceMs);
  });

  /** Queueing years of days takes a while, and meanwhile the backup is not up to date. */
  function countUnqueued(count) {
    const isFirst = unqueued === 0;
    unqueued = count;
    if (isFirst) advance();
  }

  async function followTier() {
    await opened;
    const wasPaid = isPaid;
    isPaid = await isPaidNow(context);
    for (const { id } of isPaid && !wasPaid ? book.journals() : []) {
      await queueJournal(context, jobs, id, { onLeft: countUnqueued });
    }
    advance();
  }

  const stops = [
    billing.onChange(() => void followTier().catch(report)),
    network.watch((now) => {
      isOnline = now;
      if (!now) outages += 1;
      advance();
    }),
    book.subscribe(async (event) => {
      await opened;
      if (!restored.delete(event.after)) await planChange(context, jobs, event);
      advance();
    }),
  ];
  followTier().catch(report);

  return {
    /** Gives each failed job its tries anew. */
    async retry() {
      await opened;
      for (const job of dueJobs().filter(hasFailed)) {
        const entry = job.kind === "upload" && (await entryOfJob(context, job));
        if (entry) await markEntry(context, entry, "pending");
        if (jobs.isCurrent(job)) await jobs.put({ ...job, failures: 0 });
      }
      resume();
    },

    async restore(progress) {
      await opened;
      return restoreBackup(context, {
        ...progress,
        isDeletionQueued: (id) => Boolean(jobs.get(id)) && jobs.get(id).kind !== "upload",
        onAdding: (entry) => restored.add(entry),
      });
    },

    /** Resolves once the job under way has ended. What is left stays stored. */
    async stop() {
      isStopped = true;
      stops.forEach((stop) => stop());
      await working;
      clearTimeout(pause);
    },
  };
}
