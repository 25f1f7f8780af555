// One run of scan, review and commit. The preview reel, autofill and import each make a store here.
import { create } from "zustand";
import { rememberDeclined } from "../diary/declined.js";
import { proposeDays } from "../diary/filling/propose.js";
import * as reviews from "../diary/review.js";
import { commitMoments } from "../diary/saving/commit.js";
import { isCancellation } from "../utils/errors.js";

/** Proposals that come faster than this (ms) reach the screen together. */
const BATCH_MS = 100;

const IDLE = {
  /** "idle", "scanning", "reviewing", "saving" or "saved". */
  phase: "idle",
  review: [],
  /** Of the scan or the commit, whichever is under way. */
  progress: { done: 0, total: 0 },
  downloading: false,
  /** What stopped the last scan or commit. The review is kept, so either can be tried again. */
  error: null,
  /** The phase that `error` ended. */
  failedPhase: null,
  /** What `commitMoments` returned. */
  outcome: null,
};

/** Passes the first item on at once, and those that crowd in behind it as one list. */
function createBatcher(deliver) {
  let items = [];
  let timer = null;
  function flush() {
    clearTimeout(timer);
    timer = null;
    if (items.length === 0) return;
    const batch = items;
    items = [];
    timer = setTimeout(flush, BATCH_MS);
    deliver(batch);
  }
  function add(item) {
    items.push(item);
    if (timer === null) flush();
  }
  return { add, flush };
}

/** `mode` is "preview", "autofill" or "import": the chooser's mode and the entries' origin. */
export function createFillRun(mode) {
  let run = null;

  return create((set, get) => {
    const edit =
      (change) =>
      (...args) => {
        if (get().phase !== "saving") set({ review: change(get().review, ...args) });
      };

    /** Runs `work` as the one job under way. A job that a newer one displaced changes nothing. */
    function startJob(state, work) {
      const owner = run;
      owner.job?.abort();
      const job = new AbortController();
      owner.job = job;
      const update = (change) => {
        if (run === owner && owner.job === job) set(change);
      };
      set({ ...state, error: null, failedPhase: null });
      owner.ended = work(job.signal, update).catch((error) => {
        if (!error.expected) owner.context.crashes.report(error, { journalId: owner.journalId });
        const failed = !isCancellation(error) && { error, failedPhase: state.phase };
        update({ phase: "reviewing", ...failed });
        return null;
      });
      return owner.ended;
    }

    function noteDeclined() {
      const moments = reviews.declinedMoments(get().review).filter((one) => !run.noted.has(one));
      if (mode === "import" || moments.length === 0) return undefined;
      for (const moment of moments) run.noted.add(moment);
      // At worst a pick comes back ticked, which must not stop a save or a way out.
      return rememberDeclined(run.context, run.journalId, moments).catch(() => {});
    }

    return {
      ...IDLE,

      /** Starts an empty review for a journal, in place of any run before it. */
      begin(context, journalId) {
        get().end();
        run = { context, journalId, noted: new Set() };
      },

      /** Forgets the review at once, and resolves when what was under way has stopped. */
      async end() {
        const ending = run;
        ending?.job?.abort();
        run = null;
        set(IDLE);
        await ending?.ended;
      },

      /** Proposes `days`, or the days of `groups` (a list of `{dayKey, clips}`), into the review. */
      scan({ groups, days = groups.map((group) => group.dayKey), download = false }) {
        const { context, journalId } = run;
        run.groups = groups;
        const start = {
          phase: "scanning",
          review: reviews.expectDays(get().review, days),
          progress: { done: 0, total: days.length },
          downloading: download,
        };
        return startJob(start, async (signal, update) => {
          const batcher = createBatcher((proposals) =>
            update(({ review, progress }) => ({
              review: reviews.withProposals(review, proposals),
              progress: { ...progress, done: progress.done + proposals.length },
            })),
          );
          const options = { journalId, days, groups, mode, download, signal };
          try {
            for await (const proposal of proposeDays(context, options)) batcher.add(proposal);
          } finally {
            batcher.flush();
          }
          update({ phase: "reviewing" });
        });
      },

      /** Goes on with the days that a cancelled or failed scan did not reach. */
      resume() {
        const days = reviews.pendingDays(get().review);
        const wanted = new Set(days);
        const groups = run.groups?.filter((group) => wanted.has(group.dayKey));
        return get().scan({ days, groups, download: get().downloading });
      },

      /** Fetches the clips that are in iCloud, and proposes their days again. */
      download() {
        const { inCloud } = reviews.unusedFiles(get().review);
        const days = [...new Set(inCloud.map((file) => file.dayKey))];
        return get().scan({ days, download: true });
      },

      /** Stops the scan at once, or the commit after the days that it is writing. */
      cancel() {
        run?.job?.abort();
        if (get().phase === "scanning") set({ phase: "reviewing" });
      },

      toggle: edit(reviews.toggleDay),
      tickAll: edit(reviews.tickAll),
      swap: edit(reviews.swapDay),
      adjust: edit(reviews.adjustDay),
      removeDays: edit(reviews.withoutDays),

      /** Remembers the deselected picks, so that a later run does not tick them. */
      noteDeclined: async () => run && noteDeclined(),

      /**
       * Lets a scan finish, then saves the ticked moments, or `options.moments`. Resolves to the
       * outcome, or to null if the scan was stopped or the commit could not start. Called again, it
       * saves the days that failed or were cancelled, under the same Undo.
       */
      async commit(options = {}) {
        const owner = run;
        if (get().phase === "scanning") {
          const { job } = owner;
          await owner.ended;
          if (job.signal.aborted || get().error) return null;
        }
        if (get().phase === "saving") return null;
        const { context, journalId } = owner;
        const { saved = [], undoId } = get().outcome ?? {};
        const unsaved = reviews.withoutDays(
          get().review,
          saved.map((entry) => entry.dayKey),
        );
        const moments = options.moments ?? reviews.tickedMoments(unsaved);
        if (!options.moments && moments.length === 0) return null;
        const start = { phase: "saving", progress: { done: 0, total: moments.length } };
        return startJob(start, async (signal, update) => {
          await noteDeclined();
          const result = await commitMoments(context, {
            undoId,
            ...options,
            journalId,
            origin: mode,
            moments,
            signal,
            onProgress: (progress) => update({ progress }),
          });
          const outcome = { ...result, saved: [...saved, ...result.saved] };
          update({ phase: "saved", outcome });
          return outcome;
        });
      },
    };
  });
}
