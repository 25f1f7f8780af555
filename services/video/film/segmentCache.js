// Rendered days are kept, so that a retry or the next recap renders only what has changed.
import { createBreather } from "../../../utils/async.js";
import { digest } from "../../../utils/digest.js";

/** Raise it when the page would draw the same recipe differently. */
const LOOK_VERSION = 1;

/** A year at 4K, or four at 1080p. */
const MOST_BYTES = 2_000_000_000;

export function openSegmentCache(files, folder, { mostBytes = MOST_BYTES } = {}) {
  const inUse = new Set();

  return {
    /** `recipe` is everything that affects the segment, as JSON. */
    pathOf(recipe) {
      const name = `${digest(JSON.stringify([LOOK_VERSION, recipe]))}.mp4`;
      inUse.add(name);
      return `${folder}/${name}`;
    },

    /**
     * Brings the folder under its cap, the oldest segments of other films going first. With
     * `spareInUse`, this film's own all stay, for its retry.
     */
    async trim({ spareInUse }) {
      const breathe = createBreather();
      const items = await files.list(folder);
      const own = items.filter(({ name }) => inUse.has(name));
      const others = items.filter(({ name }) => !inUse.has(name));
      others.sort((a, b) => b.modifiedAt - a.modifiedAt);
      let bytes = 0;
      for (const { name, size } of [...own, ...others]) {
        bytes += size;
        if (bytes <= mostBytes || (spareInUse && inUse.has(name))) continue;
        await files.remove(`${folder}/${name}`);
        await breathe();
      }
    },
  };
}
