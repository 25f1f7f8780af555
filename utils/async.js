import { failure } from "./errors.js";

/** Longest stretch of work between breaths, in ms: about one frame. */
const BREATH_MS = 16;

export function stopIfCancelled(signal) {
  if (signal?.aborted) throw failure("cancelled", "Cancelled.");
}

/**
 * Maps `items` in order with at most `limit` calls under way. After a failure it starts no more,
 * and rejects once those under way have ended, so that the caller can clean up safely.
 */
export async function mapLimited(items, limit, work) {
  const results = new Array(items.length);
  const errors = [];
  let next = 0;
  async function worker() {
    while (next < items.length && errors.length === 0) {
      const index = next++;
      try {
        results[index] = await work(items[index], index);
      } catch (error) {
        errors.push(error);
      }
    }
  }
  await Promise.all(Array.from({ length: limit }, worker));
  if (errors.length > 0) throw errors[0];
  return results;
}

/** Returns `run(task)`, which starts each task once the one before it has ended. */
export function oneAtATime() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

/**
 * Returns `breathe()`, to await inside a long loop. Awaiting settled promises never lets a touch
 * or a frame through; this does, once the loop has held the thread for a frame's time.
 */
export function createBreather() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < BREATH_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    since = performance.now();
  };
}
