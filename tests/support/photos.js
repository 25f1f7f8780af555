// Still, Live and Motion Photos laid out as phones write them. All are Buffers, for `makeLibrary`.
// `taken` is the camera's clock, as "2025-03-04T09:30:00", with or without an offset ("+01:00").
import fs from "node:fs";
import { generated, makeVideo } from "./videos.js";

const join = (...parts) => Buffer.concat(parts.flat().map((part) => Buffer.from(part)));
const zeros = (length) => Buffer.alloc(length);
const numbers =
  (length, write) =>
  (...values) =>
    join(
      values.map((value) => {
        const bytes = zeros(length);
        bytes[write](value >>> 0, 0, length);
        return bytes;
      }),
    );
const [u16, u32] = [2, 4].map((length) => numbers(length, "writeUIntBE"));
const [u16le, u32le] = [2, 4].map((length) => numbers(length, "writeUIntLE"));

function box(type, ...parts) {
  const body = join(...parts);
  return join(u32(body.length + 8), type, body);
}

function exifOf(taken) {
  const clock = `${taken.slice(0, 10).replaceAll("-", ":")} ${taken.slice(11, 19)}\0`;
  const offset = `${taken.slice(19) || "   :  "}\0`;
  const entry = (tag, type, count, value) => join(u16(tag, type), u32(count, value));
  return join(
    ["Exif\0\0", "MM\0*", u32(8)],
    [u16(1), entry(0x8769, 4, 1, 26), u32(0)],
    [u16(2), entry(0x9003, 2, 20, 56), entry(0x9011, 2, 7, 76), u32(0)],
    [clock, offset],
  );
}

const xmpOf = (attributes, children = "") =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF><rdf:Description ${attributes}>${children}` +
  "</rdf:Description></rdf:RDF></x:xmpmeta>";

const motionXmp = (keyPhotoMs, length) =>
  xmpOf(
    `GCamera:MotionPhoto="1" GCamera:MotionPhotoPresentationTimestampUs="${keyPhotoMs * 1000}"`,
    `<Container:Directory><rdf:Seq>
      <rdf:li><Container:Item Item:Mime="image/jpeg" Item:Semantic="Primary" Item:Length="0"/></rdf:li>
      <rdf:li><Container:Item Item:Mime="video/mp4" Item:Semantic="MotionPhoto" Item:Length="${length}"/></rdf:li>
    </rdf:Seq></Container:Directory>`,
  );

/** A JPEG. */
export async function makePhoto({ taken, xmp } = {}) {
  const source = ["-f", "lavfi", "-i", "testsrc2=size=320x180", "-frames:v", 1];
  const jpeg = fs.readFileSync(await generated(source, "jpg"));
  const tags = [taken && exifOf(taken), xmp && join("http://ns.adobe.com/xap/1.0/\0", xmp)];
  const segments = tags.filter(Boolean).map((body) => join(u16(0xffe1, body.length + 2), body));
  return join(jpeg.subarray(0, 2), segments, jpeg.subarray(2));
}

/** The boxes of a HEIC file, with tags but no picture. */
function heicOf(exif, xmp) {
  const items = [
    { type: "mime", data: join(xmp) },
    ...(exif ? [{ type: "Exif", data: join(u32(6), exif) }] : []),
  ];
  const ftyp = box("ftyp", "heic", u32(0), "mif1heic");
  const startOf = (index) => ftyp.length + 8 + (index === 0 ? 0 : items[0].data.length);
  const names = items.map(({ type }, id) => box("infe", u32(2 << 24), u16(id, 0), type, "\0"));
  const places = items.map(({ data }, id) => join(u16(id, 0, 1), u32(startOf(id), data.length)));
  const iinf = box("iinf", u32(0), u16(items.length), names);
  const iloc = box("iloc", u32(0), u16(0x4400, items.length), places);
  return join(ftyp, box("mdat", ...items.map(({ data }) => data)), box("meta", u32(0), iinf, iloc));
}

function samsungTrailer(video) {
  const field = join(u16le(0, 0x0a30), u32le(16), "MotionPhoto_Data", video);
  const directory = join(
    "SEFH",
    u32le(106, 1),
    u16le(0, 0x0a30),
    u32le(field.length, field.length),
  );
  return join(field, directory, u32le(directory.length), "SEFT");
}

const LAYOUTS = {
  google: async (video, keyPhotoMs, taken) =>
    join(await makePhoto({ taken, xmp: motionXmp(keyPhotoMs, video.length) }), video),
  async googleMicroVideo(video, keyPhotoMs, taken) {
    const xmp = xmpOf(
      `GCamera:MicroVideoOffset="${video.length}" GCamera:MicroVideoPresentationTimestampUs="${keyPhotoMs * 1000}"`,
    );
    return join(await makePhoto({ taken, xmp }), video);
  },
  samsungJpeg: async (video, keyPhotoMs, taken) =>
    join(await makePhoto({ taken, xmp: motionXmp(keyPhotoMs, 104) }), samsungTrailer(video)),
  samsungHeic: (video, keyPhotoMs, taken) =>
    join(heicOf(taken && exifOf(taken), motionXmp(keyPhotoMs, 104)), box("mpvd", video)),
};

export const MOTION_PHOTO_LAYOUTS = Object.keys(LAYOUTS);

/** A Motion Photo: name it .heic for the "samsungHeic" layout, else .jpg. Takes `makeVideo`'s options. */
export async function makeMotionPhoto({
  layout = "google",
  keyPhotoMs = 1200,
  taken,
  ...rest
} = {}) {
  return LAYOUTS[layout](fs.readFileSync(await makeVideo(rest)), keyPhotoMs, taken);
}

/** The metadata track whose one sample lies at the key time. ffmpeg's movies count in ms. */
function keyPhotoTrack(keyPhotoMs) {
  const one = 0x10000;
  const key = box(u32(1), box("keyd", "mdtacom.apple.quicktime.still-image-time"));
  const samples = box(
    "stbl",
    box("stsd", u32(0, 1), box("mebx", u32(0, 1), box("keys", key))),
    box("stts", u32(0, 1, 1, 1)),
    box("stsc", u32(0, 1, 1, 1, 1)),
    box("stsz", u32(0, 9, 1)),
    box("stco", u32(0, 1, 0)),
  );
  const matrix = u32(one, 0, 0, 0, one, 0, 0, 0, 2 ** 30);
  return box(
    "trak",
    box("tkhd", u32(15, 0, 0, 9, 0, keyPhotoMs + 1), zeros(16), matrix, zeros(8)),
    box("edts", box("elst", u32(0, 2, keyPhotoMs, -1, one, 1, 0, one))),
    box(
      "mdia",
      box("mdhd", u32(0, 0, 0, 1000, 1, 0)),
      box("hdlr", u32(0), "mhlrmeta", zeros(13)),
      box("minf", samples),
    ),
  );
}

/** `{ still, movie }`: give them one base name, as .jpg and .mov. Takes `makeVideo`'s options. */
export async function makeLivePhoto({ keyPhotoMs = 1200, taken, ...rest } = {}) {
  const tags = taken ? { "com.apple.quicktime.creationdate": taken } : {};
  const plain = fs.readFileSync(await makeVideo({ tags, ...rest, extension: "mov" }));
  const at = plain.lastIndexOf("moov");
  const moov = box("moov", plain.subarray(at + 4), keyPhotoTrack(keyPhotoMs));
  return { still: await makePhoto({ taken }), movie: join(plain.subarray(0, at - 4), moov) };
}
