// Bytes cross the link as base64. The native methods came with iOS 18.2 and WebView 140.

/** Characters given to one call of `fromCharCode`, well under any engine's limit on arguments. */
const RUN_LENGTH = 0x8000;

export function bytesOf(base64) {
  if (Uint8Array.fromBase64) return Uint8Array.fromBase64(base64);
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

export function base64Of(bytes) {
  if (bytes.toBase64) return bytes.toBase64();
  let text = "";
  for (let start = 0; start < bytes.length; start += RUN_LENGTH) {
    text += String.fromCharCode.apply(null, bytes.subarray(start, start + RUN_LENGTH));
  }
  return btoa(text);
}

/** Decodes a base64 JPEG. Close the bitmap after use. */
export const bitmapOf = (base64) =>
  createImageBitmap(new Blob([bytesOf(base64)], { type: "image/jpeg" }));
