// Library folders and diaries for the tests of dating and import.
import { runImport } from "../../diary/importing/run.js";
import { jobAsProposed } from "../../diary/importing/unattended.js";
import { openFaulty } from "./faultyDiary.js";
import { makeLibrary, scratchFolder } from "./videos.js";

/** `makeVideo`'s options for a clip that an import takes whole. */
export const SHORT_CLIP = { seconds: 1.2, size: "64x36" };

/** `time` is a local time with its offset, as an iPhone writes it. */
export const filmedAt = (time, tags) => ({
  ...SHORT_CLIP,
  extension: "mov",
  tags: { "com.apple.quicktime.creationdate": time, ...tags },
});

/** An empty diary beside a library of `contents` (see `makeLibrary`). */
export const placeWith = async (contents) => ({
  dataDir: scratchFolder(),
  libraryDir: await makeLibrary(contents),
});

/** `openFaulty`, closed when the test ends. `context.opened` names each library file it opens. */
export async function openWatched(test, place, adapt) {
  const context = await openFaulty(place, (services) => {
    const { library } = services;
    const { open } = library;
    services.opened = [];
    library.open = (asset, options) => {
      services.opened.push(asset.id);
      return open(asset, options);
    };
    adapt?.(services);
  });
  test.after(context.close);
  return context;
}

export const jobFor = (context, options) =>
  jobAsProposed(context, { journalId: context.journalId, ...options });

/** Imports the whole library as proposed. */
export async function importAll(context, options) {
  const job = await jobFor(context, options);
  return { job, ...(await runImport(context, job)) };
}

/** `{ "a.mp4": "2025-06-01 added", "b.mp4": "null failed emptyFile" }` */
export const fateTexts = (fates) =>
  Object.fromEntries(
    fates.map(({ id, dayKey, group, reason }) => [
      id,
      [...new Set([String(dayKey), group, reason])].join(" "),
    ]),
  );
