import { create } from "zustand";
import { codeInLink, readCode, readEmail } from "../diary/account/signInText.js";
import { services } from "../services/index.js";
import { isCancellation } from "../utils/errors.js";
import { finishPendingDeletions } from "./deletion.js";

const BLANK = { sentTo: null, heldCode: null, busy: null, problem: null };

/**
 * A sign-in under way, on Welcome or before an account is deleted.
 *
 * `sentTo` is the address whose link is awaited. `heldCode` came from a link that another device
 * asked for, and waits for its address. `busy` names the running step and `problem` is the last
 * step's error. `successes` counts the sign-ins that ended well.
 */
export const useSignIn = create(() => ({ ...BLANK, successes: 0 }));

/** Runs one step at a time, and resolves to whether it succeeded. */
async function attempt(step, work) {
  if (useSignIn.getState().busy) return false;
  useSignIn.setState({ busy: step, problem: null });
  try {
    await work(services.auth);
    return true;
  } catch (error) {
    if (!error.expected) services.crashes.report(error);
    if (error.code === "badCode") useSignIn.setState({ heldCode: null });
    if (!isCancellation(error)) useSignIn.setState({ problem: error });
    return false;
  } finally {
    useSignIn.setState({ busy: null });
  }
}

const signIn = (step, work) =>
  attempt(step, async (auth) => {
    // A diary left by a deleted account must be on offer before the next one opens its own.
    if (!auth.user()) await finishPendingDeletions();
    await work(auth, useSignIn.getState());
    useSignIn.setState(({ successes }) => ({ ...BLANK, successes: successes + 1 }));
  });

export const sendLink = (text, language) =>
  attempt("send", async (auth) => {
    const email = readEmail(text);
    await auth.sendLink(email, language);
    useSignIn.setState({ sentTo: email });
  });

export const signInWithPasted = (text) =>
  signIn("code", (auth, { sentTo }) => auth.signInWithCode(sentTo, readCode(text)));

export const signInWithHeldCode = (text) =>
  signIn("code", (auth, { heldCode }) => auth.signInWithCode(readEmail(text), heldCode));

export const offersApple = () => services.auth.offersApple();

export const signInWithApple = () => signIn("apple", (auth) => auth.signInWithApple());

export const offersEmulatorLink = () => Boolean(services.auth.emulatorCode);

export const openEmulatorLink = () =>
  signIn("emulator", async (auth, { sentTo }) =>
    auth.signInWithCode(sentTo, await auth.emulatorCode(sentTo)),
  );

export function abandonSignIn() {
  useSignIn.setState(BLANK);
  return services.auth.forgetLink();
}

/** Signs in from each emailed link that opens the app, once the session has been `restored`. */
export function watchSignInLinks(restored) {
  const { auth } = services;
  const ready = restored.then(async () => {
    if (!auth.user()) useSignIn.setState({ sentTo: await auth.linkSentTo() });
  });

  async function follow(link) {
    const code = codeInLink(link);
    if (!code) return;
    await ready;
    const email = await auth.linkSentTo();
    if (email) await signIn("code", () => auth.signInWithCode(email, code));
    else if (!auth.user()) useSignIn.setState({ heldCode: code });
  }

  // A sign-in that was given up on as slow can still succeed, and must leave no address behind.
  const stops = [auth.watchLinks(follow), auth.onChange(() => useSignIn.setState(BLANK))];
  return () => stops.forEach((stop) => stop());
}
