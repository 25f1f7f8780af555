// The app's end of the link to the page, the same for every host.
import { startSession } from "./session.js";

const ATTEMPTS = 3;

const LIMITS = {
  /** A page that owes an answer and says nothing for this long is dead. */
  silenceMs: 60_000,
  /** An unused page gives its memory back after this long. */
  idleMs: 180_000,
  /** Engines are slow to free what the messages took, so a page is replaced every 25 days or so. */
  recycleAfterCharacters: 120_000_000,
};

/**
 * `open({ onMessage, onGone })` loads a fresh page and resolves to its `{ send(text), close() }`.
 * `isPaused()` is true while the OS may have stopped the page, as it does in the background.
 */
export function createPageLink({ open, isPaused = () => false, limits }) {
  const { silenceMs, idleMs, recycleAfterCharacters } = { ...LIMITS, ...limits };
  const underWay = new Set();
  let session = null;
  let idleTimer;
  let closings = 0;

  const isWornOut = () => !session?.ending && session?.traffic > recycleAfterCharacters;

  async function onPage(task) {
    while (isWornOut() && underWay.size > 0) await Promise.allSettled(underWay);
    if (isWornOut()) session.end();
    if (!session || session.ending) session = startSession({ open, isPaused, silenceMs });
    clearTimeout(idleTimer);
    const work = task(session);
    underWay.add(work);
    try {
      return await work;
    } finally {
      underWay.delete(work);
      if (underWay.size === 0 && !session.ending) idleTimer = setTimeout(close, idleMs);
    }
  }

  async function withRetries(task) {
    const closingsBefore = closings;
    for (let attempt = 1; ; attempt++) {
      try {
        return await onPage(task);
      } catch (error) {
        const wasLost = error.code === "pageLost" && closings === closingsBefore;
        if (!wasLost || attempt === ATTEMPTS) throw error;
      }
    }
  }

  /** The next call loads the page again. */
  async function close() {
    closings++;
    clearTimeout(idleTimer);
    await session?.end();
  }

  /** What the page said of itself as it loaded: `{ secure, codecs, wasm, engine }`. */
  const features = () => withRetries((page) => page.features());

  return {
    /**
     * Runs a job of the page. It may call the functions in `host`, and may be run again from the
     * start on a fresh page, so they must be safe to repeat.
     */
    call: (job, params, { signal, host = {} } = {}) =>
      withRetries((page) => page.run(job, params, { signal, host })),
    features,
    isPaused,
    close,
  };
}
