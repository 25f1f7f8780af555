import { useEffect } from "react";
import { create } from "zustand";
import { services } from "../services/index.js";

const useSelfTest = create(() => ({ abilities: null, error: null, isTesting: false }));

async function follow(test) {
  if (useSelfTest.getState().isTesting) return;
  useSelfTest.setState({ isTesting: true, error: null });
  try {
    useSelfTest.setState({ abilities: await test(), isTesting: false });
  } catch (error) {
    useSelfTest.setState({ error, isTesting: false });
  }
}

export const repeatSelfTest = () => follow(services.video.selfTest);

/** What this device can render: `abilities` is null until the self-test, or its record, answers. */
export function useAbilities() {
  useEffect(() => {
    if (!useSelfTest.getState().abilities) follow(services.video.abilities);
  }, []);
  return useSelfTest();
}
