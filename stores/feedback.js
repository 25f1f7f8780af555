// How the app speaks up: a toast for an outcome, a dialog for a question.
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { create } from "zustand";
import { services } from "../services/index.js";
import { i18next } from "../translations/index.js";
import { isCancellation } from "../utils/errors.js";

/** What to tell the user of an error, or of `{ code, details }`. Never the raw message. */
export const errorText = (error) =>
  i18next.t([`errors.${error?.code}`, "errors.unknown"], { ...error?.details });

const toast = (type) => (text) => {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
};

export const notify = {
  success: toast("success"),
  warning: toast("warning"),
  /** Takes the error itself. A cancellation shows nothing; an unexpected error is also reported. */
  error(error) {
    if (isCancellation(error)) return;
    if (!error?.expected) services.crashes.report(error, {});
    toast("danger")(errorText(error));
  },
};

export const useQuestion = create(() => ({ question: null }));

/**
 * Shows the dialog: `{ icon, title, text, confirm, cancel, danger }`, the buttons as labels.
 * Resolves to true for confirm, false for cancel, and null if it is closed without an answer.
 */
export function ask(question) {
  useQuestion.getState().question?.answer(null);
  return new Promise((resolve) => {
    const answer = (choice) => {
      useQuestion.setState({ question: null });
      resolve(choice);
    };
    useQuestion.setState({ question: { ...question, answer } });
  });
}
