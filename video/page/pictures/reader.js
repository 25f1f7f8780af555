// Turns decoded images into Pictures in the film's colour.
import { alignedSize } from "../../filmFormat.js";
import { convertToFilmColour, fillFromRgba } from "./colour.js";
import { createPicture } from "./picture.js";

const MATRICES = { bt709: "bt709", smpte170m: "bt601", bt470bg: "bt601" };
const WIDE_PRIMARIES = ["bt2020", "smpte432"];
const HDR_TRANSFERS = ["hlg", "pq"];

/** Wide colour, HDR and other layouts are left to the engine, which converts as it draws. */
function hasPlainPlanes(image, { primaries, transfer, matrix }) {
  if (!["I420", "NV12"].includes(image.format)) return false;
  const { width, height } = image.visibleRect;
  const isPlainColour = !WIDE_PRIMARIES.includes(primaries) && !HDR_TRANSFERS.includes(transfer);
  return isPlainColour && matrix in MATRICES && width % 2 === 0 && height % 2 === 0;
}

/**
 * Returns `read(image)` for a VideoFrame, an ImageBitmap or a canvas. Each call overwrites the
 * Picture of the call before.
 *
 * `stated` is the colour space in the file's header, which is trusted over the decoder's label
 * except for the range, as a decoder may convert that. `scale` is the share of the image's size
 * that the film can show: reading back less from a canvas is quicker.
 */
export function createPictureReader({ stated = {}, scale = 1 } = {}) {
  let picture = null;
  let surface = null;

  function pictureOf({ width, height }, format) {
    const fits = picture?.width === width && picture.height === height && picture.format === format;
    if (!fits) picture = createPicture({ width, height }, format);
    return picture;
  }

  function readThroughCanvas(image) {
    const size = image.visibleRect ?? image;
    const share = Math.min(scale, 1);
    const wanted = { width: size.width * share, height: size.height * share };
    const { width, height } = pictureOf(alignedSize(wanted, 2), "I420");
    if (surface?.canvas.width !== width || surface.canvas.height !== height) {
      const options = { alpha: false, willReadFrequently: true };
      surface = new OffscreenCanvas(width, height).getContext("2d", options);
      surface.imageSmoothingQuality = "medium";
    }
    surface.drawImage(image, 0, 0, width, height);
    fillFromRgba(picture, surface.getImageData(0, 0, width, height).data);
    return picture;
  }

  return async (image) => {
    const labelled = image.colorSpace ?? {};
    const colour = {
      primaries: stated.primaries ?? labelled.primaries,
      transfer: stated.transfer ?? labelled.transfer,
      matrix: stated.matrix ?? labelled.matrix,
    };
    if (!hasPlainPlanes(image, colour)) return readThroughCanvas(image);
    await image.copyTo(pictureOf(image.visibleRect, image.format).bytes);
    convertToFilmColour(picture, {
      matrix: MATRICES[colour.matrix],
      fullRange: labelled.fullRange,
    });
    return picture;
  };
}
