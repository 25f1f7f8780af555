import { create } from "zustand";
import { saveProfile } from "../diary/account/profile.js";
import { startBackup } from "../diary/backup/queue.js";
import { stopIfCancelled } from "../utils/async.js";
import { useDiary } from "./diary.js";
import { usePreferences } from "./preferences.js";

const IDLE = { waiting: 0, failed: 0, isOnline: true, restoreProgress: null, missing: 0 };

/**
 * `waiting` counts the days to upload, and `failed` the changes that have used up their retries.
 * `restoreProgress` runs from 0 to 1 during a Restore; `missing` counts the days that the last one
 * found no clip for.
 */
export const useBackup = create(() => IDLE);

let backup = null;
let restoring = null;

/** Keeps the server's copy of the open diary and its user up to date, until `stop` is called. */
export function runBackup(context) {
  const { crashes, network } = context;
  const running = startBackup(context, { onStatus: useBackup.setState });
  backup = running;

  const syncProfile = () =>
    saveProfile(context, usePreferences.getState().locale).catch(
      (error) => error.expected || crashes.report(error),
    );
  const stops = [
    running.stop,
    cancelRestore,
    network.watch((isOnline) => isOnline && syncProfile()),
    usePreferences.subscribe((now, before) => now.locale !== before.locale && syncProfile()),
  ];
  return () => {
    stops.forEach((stop) => stop());
    useBackup.setState(IDLE);
  };
}

export const retryBackup = () => backup.retry();

export const cancelRestore = () => restoring?.abort();

/** Resolves to the counts of `restoreBackup`. It runs on when the user leaves Account. */
export async function restoreFromBackup() {
  restoring = new AbortController();
  const { signal } = restoring;
  const onProgress = ({ done, total }) => useBackup.setState({ restoreProgress: done / total });
  useBackup.setState({ restoreProgress: 0, missing: 0 });
  const counts = await backup
    .restore({ signal, onProgress })
    .finally(() => useBackup.setState({ restoreProgress: null }));
  stopIfCancelled(signal);
  useBackup.setState({ missing: counts.missing });

  // A fresh install has an empty journal of its own open, which would hide what came back.
  const { context, journals, journalId, selectJournal } = useDiary.getState();
  const filled = journals.filter(({ id }) => context.book.filledDays(id).size > 0);
  if (filled.length > 0 && !filled.some(({ id }) => id === journalId)) selectJournal(filled[0].id);
  return counts;
}
