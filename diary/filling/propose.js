// The one way to fill days: preview, autofill and import all get their proposals here.
import { createBreather, stopIfCancelled } from "../../utils/async.js";
import { chooseDay } from "../choosing/chooseDay.js";
import { clipsByDay } from "../dating/clips.js";

/** While one day waits for the page, the next can use the decoder. */
const DAYS_AT_ONCE = 3;

/** Loads the page and the face model, so that the first day of a scan need not wait for them. */
export const prepareToPropose = ({ video }) => video.warmScoring();

async function* inTurn(groups) {
  yield* groups;
}

/**
 * Yields a Proposal for each of `days`, in order, as soon as it is ready. It changes nothing in the
 * diary. `groups` (each `{ dayKey, clips }`) stands in for the library's own days, for an import.
 */
export async function* proposeDays(context, { days, groups, signal: outer, ...options }) {
  const controller = new AbortController();
  const { signal } = controller;
  const stop = () => controller.abort();
  if (outer?.aborted) stop();
  outer?.addEventListener("abort", stop);

  const { download } = options;
  const source = inTurn(
    groups ?? clipsByDay(context, { days, signal, download, videosFirst: true }),
  );
  const breathe = createBreather();
  const ahead = [];
  function startNextDay() {
    const proposal = source
      .next()
      .then(({ done, value }) => !done && chooseDay(context, { ...options, ...value, signal }));
    // A failure is reported in its turn, below.
    proposal.catch(() => {});
    ahead.push(proposal);
  }

  try {
    // The first day with a pick has the phone to itself, as the user is waiting for it.
    let atOnce = 1;
    startNextDay();
    for (let proposal; (proposal = await ahead.shift());) {
      if (proposal.ticked) atOnce = Math.min(atOnce + 1, DAYS_AT_ONCE);
      while (ahead.length < atOnce) startNextDay();
      yield proposal;
      await breathe();
      stopIfCancelled(signal);
    }
  } finally {
    outer?.removeEventListener("abort", stop);
    stop();
    await Promise.allSettled(ahead);
    await source.return();
  }
}
