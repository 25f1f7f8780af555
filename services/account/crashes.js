import { settings } from "../settings.js";

const IDENTIFIER = /^\w+$/;
const ERROR_CODE = /^((auth|functions)\/)?[\w-]+$/;
const SCRIPT_NAME = /[\w.-]+\.(js|jsbundle|bundle|hbc)\b/;

let client = null;
let currentIds = {};

/**
 * Leaves each error's class, code and place in our code. Messages go whole: the system's own name
 * files and paths in any form, so no filter could be trusted with them.
 */
function keepNothingPersonal(event) {
  const { journalId, recapId } = { ...currentIds, ...event.getMetadata("diary") };
  Object.keys(event.toJSON().metaData).forEach((section) => event.clearMetadata(section));
  event.addMetadata("diary", { journalId, recapId });

  const code = String(event.originalError?.code ?? "");
  for (const error of event.errors) {
    error.errorClass = IDENTIFIER.test(error.errorClass) ? error.errorClass : "Error";
    error.errorMessage = ERROR_CODE.test(code) ? code : "";
    error.stacktrace = error.stacktrace
      .map((frame) => ({ ...frame, file: SCRIPT_NAME.exec(frame.file)?.[0] }))
      .filter((frame) => frame.file && frame.lineNumber);
  }
}

export const crashes = {
  /** Starts reporting unhandled errors. With no key set, Bugsnag's code is not even loaded. */
  start() {
    const { apiKey, endpoint } = settings.bugsnag;
    if (client || !apiKey) return;
    client = require("@bugsnag/expo").createClient({
      apiKey,
      ...(endpoint && { endpoints: { notify: endpoint, sessions: endpoint } }),
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      maxBreadcrumbs: 0,
      logger: null,
      onError: keepNothingPersonal,
    });
  },

  /** Sets `journalId` or `recapId` for the unhandled errors that follow. */
  tag(ids) {
    currentIds = { ...currentIds, ...ids };
  },

  report(error, ids = {}) {
    if (!client) return;
    // An event copies the client's metadata as it is made, before any callback runs.
    client.addMetadata("diary", ids);
    client.notify(error);
    client.clearMetadata("diary");
  },
};
