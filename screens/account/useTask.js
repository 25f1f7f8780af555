import { useState } from "react";
import { notify } from "../../stores/feedback.js";

/** `{ busy, onPress }` for a button or row that runs `work`, and shows its failure as a toast. */
export function useTask(work) {
  const [busy, setBusy] = useState(false);
  async function onPress() {
    setBusy(true);
    await work().catch(notify.error);
    setBusy(false);
  }
  return { busy, onPress };
}
