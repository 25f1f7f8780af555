// One life of the page, from loading it until it is closed, killed or falls silent.
import { failure } from "../../utils/errors.js";
import { createPeer } from "../../video/page/peer.js";

/**
 * The watchdog counts its own ticks and not the clock, so the time for which the OS suspended the
 * app is never held against the page.
 */
const SILENT_TICKS = 30;

export function startSession({ open, isPaused, silenceMs }) {
  const jobs = new Map();
  const waiters = new Set();
  let lastJobId = 0;
  let silentTicks = 0;
  let view = null;
  let onReady;
  const greeting = new Promise((resolve) => (onReady = resolve));

  /** Settles as `promise` does, unless the page ends or `signal` aborts first. */
  function whileAlive(promise, signal) {
    return new Promise((resolve, reject) => {
      const leave = (settle) => (outcome) => {
        waiters.delete(fail);
        signal?.removeEventListener("abort", cancel);
        settle(outcome);
      };
      const fail = leave(reject);
      const cancel = () => fail(failure("cancelled", "Cancelled."));
      waiters.add(fail);
      signal?.addEventListener("abort", cancel);
      promise.then(leave(resolve), fail);
      if (signal?.aborted) cancel();
      if (session.ending) fail(session.ending);
    });
  }

  const answers = {
    ready: ({ features }) => onReady(features),
    pulse() {},
    async callBack({ jobId, name, args }) {
      const job = jobs.get(jobId);
      if (!job) throw failure("cancelled", "Cancelled.");
      const work = job.host[name](args);
      job.callBacks.add(work);
      try {
        return await work;
      } finally {
        job.callBacks.delete(work);
      }
    },
  };

  const peer = createPeer({
    answer: (question) => answers[question.type](question),
    send(text) {
      session.traffic += text.length;
      opened.then(() => session.ending || view.send(text));
    },
  });

  function onMessage(text) {
    if (session.ending) return;
    silentTicks = 0;
    session.traffic += text.length;
    peer.receive(text);
  }

  const watchdog = setInterval(() => {
    const ourTurn = [...jobs.values()].some((job) => job.callBacks.size > 0);
    silentTicks = waiters.size === 0 || ourTurn || isPaused() ? 0 : silentTicks + 1;
    if (silentTicks >= SILENT_TICKS) end();
  }, silenceMs / SILENT_TICKS);

  async function end(reason = failure("pageLost", "The video engine stopped.")) {
    if (session.ending) return;
    session.ending = reason;
    clearInterval(watchdog);
    for (const fail of waiters) fail(reason);
    await opened;
    await view?.close();
  }

  const session = {
    /** Characters sent either way: a measure of the work that this page has done. */
    traffic: 0,
    /** The error that ended it, or null while it lives. */
    ending: null,
    end,
    features: (signal) => whileAlive(greeting, signal),

    async run(name, params, { signal, host }) {
      await session.features(signal);
      const jobId = ++lastJobId;
      const callBacks = new Set();
      jobs.set(jobId, { host, callBacks });
      try {
        return await whileAlive(peer.ask({ type: "run", jobId, name, params }), signal);
      } finally {
        jobs.delete(jobId);
        if (signal?.aborted) peer.ask({ type: "cancel", jobId });
        // The caller may now close the files that its callbacks read.
        await Promise.allSettled(callBacks);
      }
    },
  };

  const opened = Promise.resolve()
    .then(async () => (view = await open({ onMessage, onGone: () => end() })))
    .catch((error) => void end(error));

  return session;
}
