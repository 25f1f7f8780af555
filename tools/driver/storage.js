const FOLDER = "storage";

/** The part of AsyncStorage that the app uses, as one file a key. */
export function createFileStorage(files) {
  const pathOf = (key) => `${FOLDER}/${encodeURIComponent(key)}`;
  const removeItem = (key) => files.remove(pathOf(key));
  return {
    getItem: (key) => files.readText(pathOf(key)),
    setItem: (key, value) => files.writeText(pathOf(key), value),
    removeItem,
    multiRemove: (keys) => Promise.all(keys.map(removeItem)),
    getAllKeys: async () => (await files.list(FOLDER)).map(({ name }) => decodeURIComponent(name)),
  };
}
