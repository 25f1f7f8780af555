import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(notify) {
  const listener = AppState.addEventListener("change", notify);
  return () => listener?.remove();
}

export const useInForeground = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== "background");
