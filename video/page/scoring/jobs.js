// The page's part in choosing: it measures stills, and the app decides what the figures are worth.
import { bitmapOf } from "../bytes.js";
import { measureLook } from "./look.js";
import { pyramidOf } from "./planes.js";
import { measureStep } from "./step.js";

let canvas;
let faceModel;
let warmedUp;

/** The RGBA pixels of a base64 JPEG, stretched to `size` if one is given. */
async function imageOf(still, size) {
  const bitmap = await bitmapOf(still);
  const { width, height } = size ?? bitmap;
  canvas ??= new OffscreenCanvas(width, height);
  Object.assign(canvas, { width, height });
  const pen = canvas.getContext("2d", { willReadFrequently: true });
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return pen.getImageData(0, 0, width, height);
}

/** Null in Lockdown Mode, which has no WebAssembly. Imported late, so that no render pays for it. */
function faceModelOnce() {
  if (!("WebAssembly" in globalThis)) return null;
  return (faceModel ??= import("./faceModel.js").then(({ loadFaceModel }) => loadFaceModel()));
}

/** Gets the measures compiled before a user waits for them. */
function measureNoise() {
  const image = new ImageData(320, 180);
  image.data.forEach((_, at) => (image.data[at] = Math.random() * 256));
  const pyramid = pyramidOf(image);
  return { look: measureLook(image, pyramid), step: measureStep(pyramid, pyramid) };
}

export const scoringJobs = {
  /** Each run is stills of one clip in time order. Gives each still's look and its step there. */
  async measureStills({ runs }, host) {
    const measured = [];
    for (const run of runs) {
      let before = null;
      for (const still of run) {
        host.checkpoint();
        const image = await imageOf(still, before?.full);
        const pyramid = pyramidOf(image);
        const step = before && measureStep(before, pyramid);
        measured.push({ look: measureLook(image, pyramid), step });
        before = pyramid;
      }
    }
    return measured;
  },

  /** Stretched to a square, not padded: the model sees faces in the edges of black bars. */
  async findFaces({ stills }, host) {
    const model = await faceModelOnce();
    if (!model) return stills.map(() => 0);
    const chances = [];
    for (const still of stills) {
      host.checkpoint();
      chances.push(model.chanceOf(await imageOf(still, { width: model.side, height: model.side })));
    }
    return chances;
  },

  async loadFaces() {
    warmedUp ??= measureNoise();
    return Boolean(await faceModelOnce());
  },
};
