// Deleting an account. The request is stored before the server hears of it, and nothing on the
// phone is touched until the server is known to have succeeded.
import { failure, isCancellation } from "../../utils/errors.js";
import { eraseJobs } from "../backup/jobs.js";
import { bequeathBook, eraseBook } from "../book/index.js";

const REQUESTS_KEY = "accountDeletions";
const PATIENCE_MS = 60_000;

/** `{ [userId]: { keepDiary, isConfirmed } }` */
const readRequests = async (storage) => JSON.parse(await storage.getItem(REQUESTS_KEY)) ?? {};

async function storeRequest(storage, userId, request) {
  const requests = { ...(await readRequests(storage)), [userId]: request };
  await storage.setItem(REQUESTS_KEY, JSON.stringify(requests));
}

export const withdrawDeletion = ({ storage }, userId) => storeRequest(storage, userId, undefined);

/** Resolves to whether the account is gone. Only its own session can ask for that. */
async function deleteOnServer(services, userId) {
  const { auth, cloud } = services;
  if (await cloud.call("isAccountGone", { userId })) return true;
  if (auth.user()?.id !== userId) return false;
  try {
    await cloud.call("deleteAccount", null, PATIENCE_MS);
    return true;
  } catch (error) {
    if (error.code === "signInAgain") await withdrawDeletion(services, userId);
    throw error;
  }
}

async function clearPhone(services, userId, { keepDiary }, closeDiary) {
  const { auth, backupStore, billing } = services;
  if (auth.user()?.id === userId) await auth.signOut();
  if (!auth.user()) await closeDiary();
  await backupStore.forget(userId);
  await billing.forget(userId);
  await eraseJobs(services, userId);
  await (keepDiary ? bequeathBook : eraseBook)(services, userId);
}

/** Carries out each stored request that can be, and resolves to how many were. */
export async function finishDeletions(services, { closeDiary }) {
  let finished = 0;
  for (const [userId, request] of Object.entries(await readRequests(services.storage))) {
    if (!request.isConfirmed && !(await deleteOnServer(services, userId))) continue;
    await storeRequest(services.storage, userId, { ...request, isConfirmed: true });
    await clearPhone(services, userId, request, closeDiary);
    await withdrawDeletion(services, userId);
    finished += 1;
  }
  return finished;
}

/** Closing Apple's sheet stops the deletion. No fault of Apple's may keep an account alive. */
async function leaveApple({ auth, crashes }) {
  try {
    await auth.leaveApple();
  } catch (error) {
    if (isCancellation(error)) throw error;
    if (!error.expected) crashes.report(error);
  }
}

/**
 * Deletes the signed-in account. With `keepDiary`, its diary passes to the next account that signs
 * in on this phone. Fails with `signInAgain` if the last sign-in is too old, and with
 * `deletionUnconfirmed` if no reply came: `finishDeletions` then sees it through.
 */
export async function deleteAccount(services, { keepDiary, closeDiary }) {
  await services.cloud.checkReachable();
  await leaveApple(services);
  await storeRequest(services.storage, services.auth.user().id, { keepDiary });
  try {
    await finishDeletions(services, { closeDiary });
  } catch (error) {
    if (!["noAnswer", "offline"].includes(error.code)) throw error;
    throw failure("deletionUnconfirmed", "The server did not confirm the deletion.");
  }
}
