// The page's end of the link: runs the jobs that the app asks for.
import { stopIfCancelled } from "../../utils/async.js";
import { createPeer } from "./peer.js";

/** How often a long job tells the app's watchdog that it is getting on, in ms. */
const PULSE_MS = 1000;

/**
 * Serves `jobs`, each an `async (params, host) => result`, and returns `receive(text)`.
 *
 * `host.name(args)` calls the function of that name which the app gave with the job.
 * `host.checkpoint()` belongs in every long loop: it throws once the job is cancelled.
 */
export function serveJobs({ jobs, send, features }) {
  const running = new Map();

  function hostOf(jobId, signal) {
    let pulsedAt = performance.now();
    function checkpoint() {
      stopIfCancelled(signal);
      if (performance.now() - pulsedAt < PULSE_MS) return;
      pulsedAt = performance.now();
      peer.ask({ type: "pulse" });
    }
    const callBack = (name) => (args) => peer.ask({ type: "callBack", jobId, name, args });
    // A `then` would make the host look like a promise to whoever returns it.
    const own = { checkpoint, then: undefined };
    return new Proxy(own, { get: (_, name) => (name in own ? own[name] : callBack(name)) });
  }

  const answers = {
    async run({ jobId, name, params }) {
      if (!Object.hasOwn(jobs, name)) throw new Error(`The page has no job named "${name}".`);
      const controller = new AbortController();
      running.set(jobId, controller);
      try {
        return await jobs[name](params, hostOf(jobId, controller.signal));
      } finally {
        running.delete(jobId);
      }
    },
    cancel: ({ jobId }) => running.get(jobId)?.abort(),
  };

  const peer = createPeer({ send, answer: (question) => answers[question.type](question) });
  peer.ask({ type: "ready", features });
  return peer.receive;
}
