// What the system tells an app: the time, that it left or returned, and the links that open it.
import { AppState, Linking } from "react-native";

function emitterOn(module) {
  const listeners = new Set();
  module.addEventListener = (name, listener) => {
    const row = { name, listener };
    listeners.add(row);
    return { remove: () => listeners.delete(row) };
  };
  return (name, payload) =>
    [...listeners].forEach((row) => row.name === name && row.listener(payload));
}

const realNow = Date.now;
const tellState = emitterOn(AppState);
const tellLink = emitterOn(Linking);

export const system = {
  openLink: (url) => tellLink("url", { url }),

  /** Moves the clock and lets it run on. Timers stay real, as video needs them. */
  setClock(instantMs) {
    const offsetMs = instantMs - realNow();
    Date.now = () => realNow() + offsetMs;
  },

  setAppState(state) {
    AppState.currentState = state;
    tellState("change", state);
  },
};

AppState.currentState = "active";
Linking.getInitialURL = async () => null;
