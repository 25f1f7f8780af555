// The film's words: the date, the watermark and the end card. The engine's own text drawing shapes
// every script, in the system's fonts.
import { lumaOf } from "./colour.js";
import { planesWithin } from "./picture.js";

/** Sizes are shares of the frame's shorter side. */
const MARGIN = 0.04;
const DATE = { size: 0.042, opacity: 1, top: false, start: true };
const WATERMARK = { size: 0.03, opacity: 0.8, top: true, start: false };

/** Over a white picture this leaves a contrast of 5.7 to the white letters. */
const PLATE_OPACITY = 0.6;

const evenUp = (number) => 2 * Math.ceil(number / 2);

/** Sets the largest font up to `size` in which `text` fits in `room`, and returns its width. */
function fitFont(pen, text, { size, room, weight = 600 }) {
  const widthAt = (pixels) => {
    pen.font = `${weight} ${pixels}px system-ui, sans-serif`;
    return pen.measureText(text).width;
  };
  pen.textAlign = "center";
  pen.textBaseline = "middle";
  return Math.min(room, widthAt(Math.floor(size * Math.min(1, room / widthAt(size)))));
}

/** White letters on a dark, rounded plate, as RGBA ImageData. */
function drawPlate(text, { size, room, rtl }) {
  const height = evenUp(size * 1.8);
  const pen = new OffscreenCanvas(room, height).getContext("2d", { willReadFrequently: true });
  pen.direction = rtl ? "rtl" : "ltr";
  const width = evenUp(fitFont(pen, text, { size, room: room - height }) + height * 0.8);
  pen.globalAlpha = PLATE_OPACITY;
  pen.roundRect(0, 0, width, height, height / 2);
  pen.fill();
  pen.globalAlpha = 1;
  pen.fillStyle = "white";
  pen.fillText(text, width / 2, height * 0.53);
  return pen.getImageData(0, 0, width, height);
}

/** For each sample of `plane`: how much of the picture stays (of 256), and what the plate adds. */
function coverageOf(plate, plane, opacity) {
  const scale = plate.width / plane.width;
  const kept = new Uint16Array(plane.width * plane.height);
  const added = new Uint16Array(kept.length);
  for (let y = 0, index = 0; y < plane.height; y++) {
    for (let x = 0; x < plane.width; x++, index++) {
      const at = (y * plate.width + x) * scale * 4;
      const grey = plate.data[at];
      const cover = Math.round((plate.data[at + 3] / 255) * opacity * 256);
      kept[index] = 256 - cover;
      added[index] = cover * (scale === 1 ? lumaOf(grey, grey, grey) : 128) + 128;
    }
  }
  return { plane, kept, added };
}

function blend({ plane: { bytes, offset, width, height, stride }, kept, added }) {
  for (let y = 0, index = 0; y < height; y++) {
    for (let at = offset + y * stride, end = at + width; at < end; at++, index++) {
      bytes[at] = (bytes[at] * kept[index] + added[index]) >> 8;
    }
  }
}

/** Returns `stamp()`, which blends whichever of `date` and `watermark` is given into `frame`. */
export function createStamp(frame, { date, watermark, rtl = false }) {
  const unit = Math.min(frame.width, frame.height);
  const margin = evenUp(unit * MARGIN);

  function layersOf(text, { size, opacity, top, start }) {
    if (!text) return [];
    const plate = drawPlate(text, { size: unit * size, room: frame.width - 2 * margin, rtl });
    const { width, height } = plate;
    const x = start === rtl ? frame.width - margin - width : margin;
    const y = top ? margin : frame.height - margin - height;
    const planes = planesWithin(frame, { x, y, width, height });
    return planes.map((plane) => coverageOf(plate, plane, opacity));
  }

  const layers = [...layersOf(date, DATE), ...layersOf(watermark, WATERMARK)];
  return () => layers.forEach(blend);
}

/** A canvas with a week of days filling up, the app's name and its link, on black. */
export function drawEndCard({ width, height }, { appName, link, rtl }) {
  const pen = new OffscreenCanvas(width, height).getContext("2d", { alpha: false });
  const unit = Math.min(width, height);
  const room = width - 4 * MARGIN * unit;
  pen.fillRect(0, 0, width, height);
  pen.translate(width / 2, height / 2);
  pen.fillStyle = "white";

  const day = unit * 0.045;
  for (let index = 0; index < 7; index++) {
    pen.globalAlpha = (index + 1) / 7;
    pen.beginPath();
    pen.roundRect((index - 3) * day * 1.3 - day / 2, -unit * 0.15, day, day, day / 4);
    pen.fill();
  }

  pen.direction = rtl ? "rtl" : "ltr";
  fitFont(pen, appName, { size: unit * 0.08, room, weight: 700 });
  pen.fillText(appName, 0, 0);
  pen.direction = "ltr";
  pen.globalAlpha = 0.8;
  fitFont(pen, link, { size: unit * 0.042, room, weight: 400 });
  pen.fillText(link, 0, unit * 0.105);
  return pen.canvas;
}
