// Hermes has no base64 for bytes, and a loop in JavaScript takes tens of ms a megabyte there. The
// file system's native codec takes a few, so the bytes pass through a scratch file.
import { File, Paths } from "expo-file-system";

function throughFile(content, options, read) {
  const file = new File(Paths.cache, "base64.tmp");
  try {
    file.write(content, options);
    return read(file);
  } finally {
    if (file.exists) file.delete();
  }
}

export const base64 = {
  encode: (bytes) => throughFile(bytes, {}, (file) => file.base64Sync()),
  decode: (text) => throughFile(text, { encoding: "base64" }, (file) => file.bytesSync()),
};
