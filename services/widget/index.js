/**
 * `widget.show({ fromMs, untilMs, captured, thumbnail, texts })` says how the day between those
 * two instants stands; outside them the widget says "Not yet". `thumbnail` is `{ path, aspect }` or
 * null, and `texts` are `{ today, captured, notYet }`.
 *
 * This is the browser's version: it has no home screen to show anything on.
 */
export const widget = { show: async () => {} };
