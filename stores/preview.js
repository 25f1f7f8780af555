import { diaryContext } from "./diary.js";
import { createFillRun } from "./fillRun.js";
import { finishFirstStart } from "./onboarding.js";

export const usePreviewRun = createFillRun("preview");

/** Ends the first start with nothing saved, and removes what the scan noted about the library. */
export async function startFresh() {
  const context = diaryContext();
  await Promise.all([finishFirstStart(context), usePreviewRun.getState().end()]);
  await context.files.remove(context.book.cacheFolder);
}
