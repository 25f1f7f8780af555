import { digest } from "../../utils/digest.js";

/**
 * Tells media apart without opening it, since after a change of phone an id can name another video.
 * The modification time stands in only where there is no other: Photos moves it for a mere like.
 */
export function fingerprintOf({ name, createdAt, modifiedAt, durationMs, size }) {
  return digest([name, createdAt ?? modifiedAt, durationMs, size].join("|"));
}
