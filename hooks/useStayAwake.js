import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

/** Keeps the screen on while `isActive`. The system may refuse, which costs only that comfort. */
export function useStayAwake(isActive = true) {
  const tag = useId();
  useEffect(() => {
    if (!isActive) return undefined;
    const activated = activateKeepAwakeAsync(tag).catch(() => {});
    return () => {
      activated.then(() => deactivateKeepAwake(tag)).catch(() => {});
    };
  }, [isActive, tag]);
}
