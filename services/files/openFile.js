import { FileMode } from "expo-file-system";

/** Opens an expo-file-system File for ranged reads. Read-only, as library files allow no more. */
export function openFile(file) {
  const handle = file.open(FileMode.ReadOnly);
  return {
    uri: file.uri,
    name: file.name,
    size: handle.size,
    read(start, end) {
      handle.offset = start;
      return handle.readBytes(end - start);
    },
    close: () => handle.close(),
  };
}
