const PAGE_SIZE = 400;

/**
 * Deletes every document that `query` matches, a page at a time. `first(reference)` runs before a
 * document goes. With `ifUnchanged`, one that was written since it was read fails its page.
 */
export async function deleteMatches(query, { first, ifUnchanged } = {}) {
  for (;;) {
    const { docs } = await query.select().limit(PAGE_SIZE).get();
    if (docs.length === 0) return;
    const batch = query.firestore.batch();
    for (const { ref, updateTime } of docs) {
      await first?.(ref);
      batch.delete(ref, ifUnchanged ? { lastUpdateTime: updateTime } : {});
    }
    await batch.commit();
  }
}
