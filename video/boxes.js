// Reads the nested boxes of MP4, QuickTime and HEIC files. Every length comes from the file, so
// none is trusted: a walk always moves forward, and stops at the first box that does not fit.

const LONG_HEADER_BYTES = 16;

/** Ordinary files have under ten top-level boxes; a fragmented one has its header among the first. */
const MOST_TOP_BOXES = 64;

/** The header of a four-hour video at 240 fps is about 50 MB. */
const MOST_HEADER_BYTES = 96 * 2 ** 20;

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const textOf = (bytes) => new TextDecoder().decode(bytes);

export const fourLetters = (bytes, at) => String.fromCharCode(...bytes.subarray(at, at + 4));

/** A big-endian whole number of `length` bytes; NaN where it runs past the end. */
export function numberAt(bytes, at, length) {
  let value = 0;
  for (let index = at; index < at + length; index++) value = value * 256 + bytes[index];
  return value;
}

/** `room` is the number of bytes left in the parent, all of which a size of zero claims. */
function readHeader(bytes, at, room) {
  const stated = numberAt(bytes, at, 4);
  const headerBytes = stated === 1 ? LONG_HEADER_BYTES : 8;
  const size = stated === 1 ? numberAt(bytes, at + 8, 8) : stated || room;
  return size >= headerBytes ? { type: fourLetters(bytes, at + 4), headerBytes, size } : null;
}

/** The boxes that lie side by side in `bytes`, each as `{ type, whole, body }` (views, not copies). */
export function boxesIn(bytes) {
  const boxes = [];
  for (let at = 0; at + 8 <= bytes.length;) {
    const header = readHeader(bytes, at, bytes.length - at);
    if (!header || at + header.size > bytes.length) break;
    const whole = bytes.subarray(at, at + header.size);
    boxes.push({ type: header.type, whole, body: whole.subarray(header.headerBytes) });
    at += header.size;
  }
  return boxes;
}

/** The body of the first box along a path of types, or undefined. */
export const bodyAt = (bytes, ...types) =>
  types.reduce((body, type) => body && boxesIn(body).find((box) => box.type === type)?.body, bytes);

/**
 * Where a file's top-level boxes lie from byte `from` on, as `{ type, bodyStart, end }`. In a file
 * that was cut short, the last one ends past `media.size`.
 */
export async function topBoxes(media, from = 0) {
  const boxes = [];
  for (let at = from; at + 8 <= media.size && boxes.length < MOST_TOP_BOXES;) {
    const bytes = await media.read(at, Math.min(at + LONG_HEADER_BYTES, media.size));
    const header = readHeader(bytes, 0, media.size - at);
    if (!header) break;
    boxes.push({ type: header.type, bodyStart: at + header.headerBytes, end: at + header.size });
    at += header.size;
  }
  return boxes;
}

/** Reads a range that the file itself named. One that is not in the file, or is huge, is empty. */
export async function readStated(media, start, end) {
  const fits = start >= 0 && start < end && end <= media.size && end - start <= MOST_HEADER_BYTES;
  return fits ? media.read(start, end) : new Uint8Array(0);
}

/** A box whose body is `parts`, end to end. */
export function makeBox(type, parts) {
  const box = new Uint8Array(parts.reduce((size, part) => size + part.length, 8));
  viewOf(box).setUint32(0, box.length);
  box.set(new TextEncoder().encode(type), 4);
  let at = 8;
  for (const part of parts) {
    box.set(part, at);
    at += part.length;
  }
  return box;
}
