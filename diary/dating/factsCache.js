// What was read from each library file, so that no scan opens it twice. It is only a cache: a part
// that cannot be read or written is read again from the files.

/** Raise this when `video.probe` learns to read something that changes a clip's facts. */
const VERSION = 1;

/** Sixteen parts of this size hold the largest album twice, and each parses in a few ms. */
const MOST_PER_PART = 2500;

const caches = new WeakMap();

function createCache(files, folder) {
  const parts = new Map();
  const changed = new Set();
  const pathOf = (name) => `${folder}/facts-${VERSION}/${name}.json`;

  async function load(name) {
    try {
      return new Map(JSON.parse(await files.readText(pathOf(name))));
    } catch {
      return new Map();
    }
  }

  function part(name) {
    if (!parts.has(name)) parts.set(name, load(name));
    return parts.get(name);
  }

  return {
    /** Keys start with a fingerprint, whose first hex digit names the part. */
    get: async (key) => (await part(key[0])).get(key),

    async set(key, reading) {
      const readings = (await part(key[0])).set(key, reading);
      if (readings.size > MOST_PER_PART) readings.delete(readings.keys().next().value);
      changed.add(key[0]);
    },

    async flush() {
      for (const name of changed) {
        changed.delete(name);
        const text = JSON.stringify([...(await part(name))]);
        await files.writeText(pathOf(name), text).catch(() => {});
      }
    },
  };
}

export function factsCache({ files, book }) {
  if (!caches.has(book)) caches.set(book, createCache(files, book.cacheFolder));
  return caches.get(book);
}
