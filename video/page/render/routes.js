// The two ways to a clip's pictures. Each yields one Picture for each of `timesMs`, which rise.
import { decodeExcerpt } from "../../decode.js";
import { excerptOf } from "../../excerpt.js";
import { frameAt } from "../../frames.js";
import { bitmapOf, bytesOf } from "../bytes.js";
import { createPictureReader } from "../pictures/reader.js";

/** Stills asked for ahead of need, so that the OS decodes the next while the page encodes. */
const STILLS_AHEAD = 4;

/** Players take an unlabelled picture for BT.601 below this many lines, and for BT.709 above. */
const LEAST_HD_LINES = 720;

async function readAndClose(read, image) {
  try {
    return await read(image);
  } finally {
    image.close();
  }
}

/** The page's own decoder. The pictures are as stored: not yet turned or cropped. */
export async function* decodedPictures(movie, timesMs, scale) {
  const stated = await movie.picture.getColorSpace();
  const usual = Math.min(movie.width, movie.height) < LEAST_HD_LINES ? "smpte170m" : "bt709";
  const read = createPictureReader({
    stated: { ...stated, matrix: stated.matrix ?? usual },
    scale,
  });
  const frames = await Promise.all(timesMs.map((ms) => frameAt(movie, ms)));
  // One run past any later key frames: the frames just before one may lean on it.
  const run = { key: await movie.packets.getKeyPacket(frames[0].timestamp), frames };
  const excerpt = await excerptOf(movie, [run]);
  for await (const image of decodeExcerpt(excerpt)) yield await readAndClose(read, image);
}

/** An ImageDecoder hands over a JPEG's own planes. WebKit has none, and goes through RGB. */
async function decodeJpeg(jpeg) {
  if (!window.ImageDecoder) return bitmapOf(jpeg);
  const decoder = new window.ImageDecoder({ data: bytesOf(jpeg), type: "image/jpeg" });
  try {
    return (await decoder.decode()).image;
  } finally {
    decoder.close();
  }
}

/** The OS's decoder, through the app. The pictures come turned, cropped and in SDR. */
export async function* stillPictures(host, timesMs, maxSide) {
  const read = createPictureReader();
  await host.openStills({ timesMs, maxSide });
  const ahead = [];
  for (let next = 0; next < timesMs.length || ahead.length > 0;) {
    while (next < timesMs.length && ahead.length < STILLS_AHEAD) {
      ahead.push(host.still({ index: next++ }));
      // Nobody awaits it if the job ends first.
      ahead.at(-1).catch(() => {});
    }
    const jpeg = await ahead.shift();
    if (!jpeg) throw new Error("The system could not decode a frame.");
    yield await readAndClose(read, await decodeJpeg(jpeg));
  }
}
