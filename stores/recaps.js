import { AppState } from "react-native";
import { create } from "zustand";
import { renderRecap } from "../diary/recap/render.js";
import { deleteRecap, failInterrupted, listRecaps } from "../diary/recap/shelf.js";
import { shareFilm } from "../services/sharing";
import { i18next } from "../translations/index.js";
import { isCancellation } from "../utils/errors.js";
import { diaryContext } from "./diary.js";
import { notify } from "./feedback.js";
import { usePreferences } from "./preferences.js";

const CLOSED = { recaps: [], job: null, refusal: null };

/**
 * `recaps` are newest first. `job` is the render under way: `{ from, to, progress, cancel }`.
 * `refusal` is the error that kept the last render from starting, such as low storage.
 */
export const useRecaps = create(() => CLOSED);

async function refresh(context) {
  const recaps = await listRecaps(context);
  if (diaryContext() === context) useRecaps.setState({ recaps });
  for (const { id, state } of recaps) if (state === "cancelled") await deleteRecap(context, id);
}

/** A render fails if the app is killed or goes to the background, but not for a brief "inactive". */
export function watchRecaps(context) {
  const settle = () =>
    failInterrupted(context)
      .then(() => refresh(context))
      .catch(notify.error);
  settle();
  const listener = AppState.addEventListener("change", (now) => now === "background" && settle());
  return () => {
    listener.remove();
    useRecaps.getState().job?.cancel();
    useRecaps.setState(CLOSED);
  };
}

function textsFor({ appLink }) {
  const { labels, rtl } = usePreferences.getState();
  return { dayLabel: labels.day, appName: i18next.t("common.appName"), link: appLink, rtl };
}

/** Takes `renderRecap`'s options. Resolves to the finished recap, or to null with the state set. */
export async function makeRecap(options) {
  if (useRecaps.getState().job) return null;
  const context = diaryContext();
  const controller = new AbortController();
  const job = { from: options.from, to: options.to, progress: 0, cancel: () => controller.abort() };
  const onProgress = ({ progress }) =>
    controller.signal.aborted || useRecaps.setState({ job: { ...job, progress } });
  useRecaps.setState({ job, refusal: null });

  let refusal = null;
  const order = { ...options, texts: textsFor(context), signal: controller.signal, onProgress };
  const recap = await renderRecap(context, order).catch((error) => {
    if (!isCancellation(error)) refusal = error;
    return null;
  });
  await refresh(context).catch(notify.error);
  // A failure that has a record is shown with that record.
  const isRecorded = useRecaps.getState().recaps[0]?.error?.code === (refusal?.code ?? null);
  useRecaps.setState({ job: null, refusal: isRecorded ? null : refusal });
  return recap;
}

export const forgetRefusal = () => useRecaps.setState({ refusal: null });

export async function removeRecap(recapId) {
  const context = diaryContext();
  await deleteRecap(context, recapId);
  await refresh(context);
}

export const shareRecap = (recap) => shareFilm(recap.outputPath);

export const saveRecapToPhotos = (recap) => diaryContext().library.save(recap.outputPath);
