// Bugsnag's Expo client cannot load in a browser, so this build reports nothing.
export const crashes = { start() {}, tag() {}, report() {} };
