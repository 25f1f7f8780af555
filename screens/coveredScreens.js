/** A phone's stack does so by itself. */
export function keepCoveredScreensLaidOut() {}
