/** Opens a browser File or Blob for ranged reads. */
export function openBlob(blob, name = blob.name) {
  const uri = URL.createObjectURL(blob);
  return {
    uri,
    blob,
    name,
    size: blob.size,
    // Each read is a round trip to another process.
    readAheadBytes: 2 ** 19,
    read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
}
