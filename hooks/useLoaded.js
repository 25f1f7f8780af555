import { useEffect, useState } from "react";

const PENDING = {};

/**
 * Runs `load(signal)`, a memoised async function, and again whenever it changes. Returns `{}` until
 * it ends, then `{ value }` or `{ error }`. With `keepLast`, the last outcome stands meanwhile.
 * `release(value)` is called once a value is no longer wanted.
 */
export function useLoaded(load, { release, keepLast = false } = {}) {
  const [outcome, setOutcome] = useState(PENDING);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const loading = load(signal).then(
      (value) => ({ load, signal, value }),
      (error) => ({ load, signal, error }),
    );
    loading.then((ended) => signal.aborted || setOutcome(ended));
    return () => {
      controller.abort();
      loading.then(({ value }) => value && release?.(value));
    };
  }, [load, release]);

  return keepLast || (outcome.load === load && !outcome.signal.aborted) ? outcome : PENDING;
}
