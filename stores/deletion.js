import { deleteAccount, finishDeletions, withdrawDeletion } from "../diary/account/deletion.js";
import { services } from "../services/index.js";
import { i18next } from "../translations/index.js";
import { oneAtATime } from "../utils/async.js";
import { closeDiary } from "./diary.js";
import { notify } from "./feedback.js";

const inTurn = oneAtATime();

const announce = () => notify.success(i18next.t("deleteAccount.done"));

export const deleteMyAccount = ({ keepDiary }) =>
  inTurn(() => deleteAccount(services, { keepDiary, closeDiary })).then(announce);

/** Never rejects: a request that cannot be finished now stays stored. */
export async function finishPendingDeletions() {
  try {
    if (await inTurn(() => finishDeletions(services, { closeDiary }))) announce();
  } catch (error) {
    if (error.code === "signInAgain") notify.warning(i18next.t("deleteAccount.notDone"));
    else if (!error.expected) services.crashes.report(error);
  }
}

/** Sees through a deletion whose reply was lost, at start-up and whenever the network returns. */
export function watchDeletions(restored) {
  const { auth, network } = services;
  const stops = [
    network.watch((isOnline) => isOnline && restored.then(finishPendingDeletions)),
    // Whoever signs in to an account anew means to keep it.
    auth.onChange((user) => user && inTurn(() => withdrawDeletion(services, user.id))),
  ];
  return () => stops.forEach((stop) => stop());
}
