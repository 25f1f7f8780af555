// In Chromium NetInfo listens only for a change of link quality, and can miss going offline.
const EVENTS = ["online", "offline"];

export const network = {
  isOnline: async () => navigator.onLine,

  watch(listener) {
    const tell = () => listener(navigator.onLine);
    EVENTS.forEach((name) => window.addEventListener(name, tell));
    tell();
    return () => EVENTS.forEach((name) => window.removeEventListener(name, tell));
  },
};
