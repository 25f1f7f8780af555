// The import that is being saved, and then its result.
import { create } from "zustand";
import { runImport } from "../diary/importing/run.js";
import { oneAtATime } from "../utils/async.js";
import { fractionDone } from "./albumImport.js";
import { diaryContext } from "./diary.js";

const IDLE = { job: null, isRunning: false, progress: 0, result: null, error: null };

let controller = null;

/** Runs a task once no import is writing: one that was stopped first finishes the days under way. */
export const afterImports = oneAtATime();

export const useImportJob = create((set) => ({
  ...IDLE,

  /** Starts or resumes `job`. The outcome is `result` (see `runImport`) or `error`. */
  async run(job) {
    const context = diaryContext();
    controller = new AbortController();
    const mine = controller;
    const update = (change) => controller === mine && set(change);
    const onProgress = (count) => update({ progress: fractionDone(count) });
    set({ ...IDLE, job, isRunning: true });
    try {
      const options = { signal: mine.signal, onProgress };
      const result = await afterImports(() => runImport(context, job, options));
      update({ result, isRunning: false });
    } catch (error) {
      if (!error.expected) context.crashes.report(error, { journalId: job.journalId });
      update({ error, isRunning: false });
    }
  },

  cancel: () => controller?.abort(),

  close() {
    controller?.abort();
    controller = null;
    set(IDLE);
  },
}));
