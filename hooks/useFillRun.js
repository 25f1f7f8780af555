import { useEffect, useEffectEvent } from "react";
import { canReadLibrary, useAccess } from "../stores/access.js";
import { useDiary } from "../stores/diary.js";
import { useInForeground } from "./useInForeground.js";

/**
 * Ties a store from `createFillRun` to a screen: it scans `daysOf(context, journalId)` while the
 * screen is mounted, and ends with it. Returns the store's state, with `canRead`.
 */
export function useFillRun(store, daysOf) {
  const context = useDiary((diary) => diary.context);
  const journalId = useDiary((diary) => diary.journalId);
  const canRead = useAccess(({ access }) => canReadLibrary(access));
  const inForeground = useInForeground();
  const run = store();

  const scanAll = () => run.scan({ days: daysOf(context, journalId) });
  const start = useEffectEvent(() => {
    run.begin(context, journalId);
    scanAll();
  });
  useEffect(() => {
    if (!context || !canRead) return undefined;
    start();
    return () => {
      store.getState().noteDeclined();
      store.getState().end();
    };
  }, [store, context, journalId, canRead]);

  const rescan = useEffectEvent(() => ["scanning", "reviewing"].includes(run.phase) && scanAll());
  useEffect(
    () => useAccess.subscribe((_now, before) => before.access === "limited" && rescan()),
    [],
  );

  // The system may stop the video page, or the whole app, while it is in the background.
  useEffect(() => {
    const { failedPhase, resume, noteDeclined } = store.getState();
    if (!inForeground) noteDeclined();
    else if (failedPhase === "scanning") resume();
  }, [store, inForeground]);

  return { ...run, canRead };
}
