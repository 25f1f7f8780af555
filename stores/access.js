import { AppState } from "react-native";
import { create } from "zustand";
import { services } from "../services/index.js";

/** The library reports a burst of changes for one shot or one sync; they count as one. */
const SETTLE_MS = 400;

/**
 * Access to the photo library: null until read, then "undetermined", "full", "limited" or "denied".
 * `version` rises whenever what the library shows may have changed, so lists can depend on it.
 */
export const useAccess = create((set, get) => {
  const ask = (method) => async () => {
    await services.library[method]();
    return get().refresh({ changed: true });
  };
  return {
    access: null,
    version: 0,
    request: ask("requestPermission"),
    selectMore: ask("selectMore"),
    openSettings: ask("openSettings"),

    async refresh({ changed = false } = {}) {
      const access = await services.library.permission();
      if (changed || access !== get().access) set({ access, version: get().version + 1 });
      return access;
    },
  };
});

export const canReadLibrary = (access) => access === "full" || access === "limited";

/** Keeps `useAccess` current, also after a visit to Settings. Returns a function that stops. */
export function watchAccess() {
  const { refresh } = useAccess.getState();
  let settling;
  const stopLibrary = services.library.onChange(() => {
    clearTimeout(settling);
    settling = setTimeout(() => refresh({ changed: true }), SETTLE_MS);
  });
  const appState = AppState.addEventListener("change", (state) => state === "active" && refresh());
  refresh();
  return () => {
    clearTimeout(settling);
    stopLibrary();
    appState?.remove();
  };
}
