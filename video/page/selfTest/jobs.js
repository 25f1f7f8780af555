// The self-test's trials. An engine's own word on what it supports is not enough: encoders have
// cropped the picture, and decoders have shown HDR pale, without any error.
import { movieOf } from "../../movie.js";
import { bluenessOf, lumaOf, rednessOf } from "../pictures/colour.js";
import { createPicture } from "../pictures/picture.js";
import { encodeMovie } from "../render/encode.js";
import { decodedPictures } from "../render/routes.js";
import avc from "./avc.mp4";
import { BARS } from "./bars.js";
import hevc from "./hevc.mp4";
import hlg from "./hlg.mp4";

/** `tolerance` is in levels of 255. Tone mapping varies by engine; pale HDR is out by over 40. */
const CHARTS = {
  avc: { bytes: avc, tolerance: 10 },
  hevc: { bytes: hevc, tolerance: 10 },
  hlg: { bytes: hlg, tolerance: 22 },
};

/** Decodes by the very code that renders a day. */
async function openFirstPicture(bytes) {
  const read = (start, end) => bytes.subarray(start, end);
  const movie = await movieOf({ name: "chart", size: bytes.length, read });
  try {
    const codec = await movie.picture.getCodecParameterString();
    const { fullRange = false } = await movie.picture.getColorSpace();
    for await (const picture of decodedPictures(movie, [0])) return { picture, codec, fullRange };
  } finally {
    movie.input.dispose();
  }
}

function sampleOfBar({ bytes, offset, width, height, stride, step }, bar) {
  const x = Math.floor(((bar + 0.5) / BARS.length) * width);
  return bytes[offset + Math.floor(height / 2) * stride + x * step];
}

async function showsChart({ chart }) {
  const { bytes, tolerance } = CHARTS[chart];
  const { picture } = await openFirstPicture(bytes);
  return BARS.every((rgb, bar) =>
    [lumaOf, bluenessOf, rednessOf].every(
      (valueOf, plane) =>
        Math.abs(sampleOfBar(picture.planes[plane], bar) - valueOf(...rgb)) <= tolerance,
    ),
  );
}

/** Encodes two frames, and answers with the size, codec string and range that a decoder finds. */
async function tryEncoding(encoding) {
  const frame = createPicture(encoding);
  const bytes = await encodeMovie({ frames: [frame, frame], encoding });
  const { picture, ...stated } = await openFirstPicture(bytes);
  return { width: picture.width, height: picture.height, ...stated };
}

export const selfTestJobs = { showsChart, tryEncoding, echo: async (params) => params };
