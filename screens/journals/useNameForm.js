import { useState } from "react";
import { errorText, notify } from "../../stores/feedback.js";

/** A journal's name as it is typed. `field` is for Field; `submit` calls `save(name)`. */
export function useNameForm(initialName, save) {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(false);

  function type(text) {
    setName(text);
    setError(null);
  }

  async function submit() {
    if (busy) return;
    setBusy(true);
    try {
      await save(name);
      setName(initialName);
    } catch (failed) {
      if (failed.code === "journalName") setError(errorText(failed));
      else notify.error(failed);
    }
    setBusy(false);
  }

  const field = {
    value: name,
    error,
    returnKeyType: "done",
    onChangeText: type,
    onSubmitEditing: submit,
  };
  return { name, busy, submit, field };
}
