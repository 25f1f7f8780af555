/**
 * Makes an error that the app expects and can explain.
 *
 * `code` selects the translated text (`errors.<code>`), which `details` fills in. `message` is the
 * English sentence that the driver prints.
 */
export function failure(code, message, details = {}) {
  return Object.assign(new Error(message), { code, details, expected: true });
}

export const isCancellation = (error) => error?.code === "cancelled";
