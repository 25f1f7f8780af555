export const base64 = {
  encode: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString("base64"),
  decode(text) {
    // A plain array, as on a phone: a Buffer's `slice` shares its bytes instead of copying them.
    const { buffer, byteOffset, length } = Buffer.from(text, "base64");
    return new Uint8Array(buffer, byteOffset, length);
  },
};
