import { create } from "zustand";
import { services } from "../services/index.js";
import { watchDeletions } from "./deletion.js";
import { useDiary } from "./diary.js";
import { watchSignInLinks } from "./signIn.js";
import { watchTier } from "./tier.js";

/** `status` is "restoring", "signedOut" or "signedIn", and `user` is `{ id, email }` or null. */
export const useSession = create(() => ({ status: "restoring", user: null }));

/** Restores the session, with no network, and follows it until the returned `stop` is called. */
export function startSession() {
  const { auth, crashes } = services;
  let stopTier;

  function show(user) {
    stopTier?.();
    stopTier = user ? watchTier() : null;
    useSession.setState({ status: user ? "signedIn" : "signedOut", user });
  }

  const restored = auth.restore().then(show, (error) => {
    crashes.report(error);
    show(null);
  });
  const stops = [
    auth.onChange(show),
    watchSignInLinks(restored),
    watchDeletions(restored),
    useDiary.subscribe(({ journalId }) => crashes.tag({ journalId })),
    () => stopTier?.(),
    () => useSession.setState(useSession.getInitialState()),
  ];
  return () => stops.forEach((stop) => stop());
}

export const signOut = () => services.auth.signOut();

export const reportCrash = (error) => services.crashes.report(error);

export const rateApp = () => services.rating.ask();

/** False when only the Auth emulator runs, as it does on a computer without Java. */
export const hasServer = () => services.cloud.isOn;
