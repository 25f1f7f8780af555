/** `media` whose `close()` also runs `remove()`, for a file that was made only to be opened. */
export const removedOnClose = (media, remove) => ({
  ...media,
  async close() {
    await media.close();
    await remove();
  },
});

/** Opens the temporary file that `write(path)` makes. It is gone after `close()` or a failure. */
export async function openCopy(files, extension, write) {
  const path = files.temporary(extension);
  const remove = () => files.remove(path);
  try {
    await write(path);
    return removedOnClose(await files.open(path), remove);
  } catch (error) {
    await remove();
    throw error;
  }
}
