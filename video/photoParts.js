// Finds where a JPEG or HEIC photo keeps its EXIF and XMP data, without reading its picture.
import { bodyAt, boxesIn, fourLetters, numberAt, readStated, textOf, topBoxes } from "./boxes.js";

const JPEG_START = 0xffd8;
const APP1 = 0xffe1;
const START_OF_SCAN = 0xffda;
const MOST_SEGMENTS = 256;
const MOST_XMP_PARTS = 8;
const EXIF_LABEL = "Exif\0\0";
const XMP_LABEL = "http://ns.adobe.com/xap/1.0/\0";

async function jpegParts(media) {
  const parts = { exif: null, xmp: [] };
  for (let at = 2, count = 0; count < MOST_SEGMENTS && !(parts.exif && parts.xmp[0]); count++) {
    const head = await readStated(media, at, at + 4 + XMP_LABEL.length);
    const marker = numberAt(head, 0, 2);
    if (head[0] !== 0xff || marker === START_OF_SCAN) break;
    const end = at + 2 + numberAt(head, 2, 2);
    const label = marker === APP1 ? textOf(head.subarray(4)) : "";
    if (label.startsWith(EXIF_LABEL)) parts.exif ??= { start: at + 4 + EXIF_LABEL.length, end };
    if (label.startsWith(XMP_LABEL)) parts.xmp[0] ??= { start: at + 4 + XMP_LABEL.length, end };
    at = end;
  }
  return parts;
}

/** The first extent of each item in an `iloc` box, by item id. */
function itemRanges(iloc) {
  const [version] = iloc;
  const [offsetBytes, lengthBytes, baseBytes] = [iloc[4] >> 4, iloc[4] & 15, iloc[5] >> 4];
  const indexBytes = version > 0 ? iloc[5] & 15 : 0;
  const idBytes = version < 2 ? 2 : 4;
  const ranges = new Map();
  for (let at = 6 + idBytes; at < iloc.length;) {
    const baseAt = at + idBytes + (version > 0 ? 4 : 2);
    const extentsAt = baseAt + baseBytes + 2;
    const offsetAt = extentsAt + indexBytes;
    const start = numberAt(iloc, baseAt, baseBytes) + numberAt(iloc, offsetAt, offsetBytes);
    const end = start + numberAt(iloc, offsetAt + offsetBytes, lengthBytes);
    ranges.set(numberAt(iloc, at, idBytes), { start, end });
    at = extentsAt + numberAt(iloc, extentsAt - 2, 2) * (indexBytes + offsetBytes + lengthBytes);
  }
  return ranges;
}

/** The items in a `meta` box's body, each as `{ type, start, end }`. */
function heicItems(meta) {
  const [iinf, iloc] = ["iinf", "iloc"].map((type) => bodyAt(meta.subarray(4), type));
  if (!iinf || !iloc) return [];
  const ranges = itemRanges(iloc);
  return boxesIn(iinf.subarray(iinf[0] === 0 ? 6 : 8)).map(({ body }) => {
    const idBytes = body[0] < 3 ? 2 : 4;
    return { type: fourLetters(body, 6 + idBytes), ...ranges.get(numberAt(body, 4, idBytes)) };
  });
}

async function heicParts(media) {
  const boxes = await topBoxes(media);
  const meta = boxes.find((box) => box.type === "meta");
  const items = heicItems(await readStated(media, meta?.bodyStart, meta?.end));
  const exif = items.find((item) => item.type === "Exif");
  // The item opens with the distance to its TIFF header.
  const lead = exif && numberAt(await readStated(media, exif.start, exif.start + 4), 0, 4);
  return {
    exif: exif ? { start: exif.start + 4 + lead, end: exif.end } : null,
    // A gain map or a depth map has XMP of its own, beside the photo's.
    xmp: items.filter((item) => item.type === "mime").slice(0, MOST_XMP_PARTS),
    videoStart: boxes.find((box) => box.type === "mpvd")?.bodyStart,
  };
}

/** `{ exif, xmp[] }` as byte ranges, and for a HEIC Motion Photo its `videoStart`. */
export async function photoParts(media) {
  const isJpeg = numberAt(await readStated(media, 0, 2), 0, 2) === JPEG_START;
  return isJpeg ? jpegParts(media) : heicParts(media);
}
