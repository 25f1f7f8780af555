import { failure } from "./errors.js";

/** Settles as `work` does, or fails with `noAnswer` after `ms`. The work itself runs on. */
export function withDeadline(work, ms) {
  let timer;
  const late = new Promise((_, reject) => {
    timer = setTimeout(() => reject(failure("noAnswer", "The server did not answer in time.")), ms);
  });
  return Promise.race([work, late]).finally(() => clearTimeout(timer));
}
