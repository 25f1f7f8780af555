// A video whose picture tells which way up it is, and which frame it is.
import fs from "node:fs";
import path from "node:path";
import { ffmpeg, makeVideo, scratchFolder } from "./videos.js";

const GREY_STEP = 4;
const quadrant = (x, y, color) => `drawbox=${x}:${y}:iw/2:ih/2:${color}:fill`;

/** Sixty frames. As stored: red and green above, blue and a grey that rises by the frame below. */
export const quadrantVideo = (options) =>
  makeVideo({
    seconds: 2,
    keyEvery: 15,
    picture: "color",
    filter: [
      `scale=2:2,format=gray,geq=lum=N*${GREY_STEP}+8,scale=320:180,format=yuv420p`,
      ...[quadrant(0, 0, "red"), quadrant(160, 0, "lime"), quadrant(0, 90, "blue")],
    ].join(","),
    sound: null,
    ...options,
  });

/** A JPEG's size, and its four corners in reading order: a colour's name or the frame's number. */
export async function readQuadrants(jpeg) {
  const bytes = Buffer.from(jpeg, "base64");
  const file = path.join(scratchFolder(), "still.jpg");
  fs.writeFileSync(file, bytes);
  const shrink = "format=gbrp,scale=8:8:flags=area,format=rgb24";
  const { stdout } = await ffmpeg(["-i", file, "-vf", shrink, "-f", "rawvideo", "-"]);
  const corners = [9, 14, 49, 54].map((cell) => {
    const rgb = [...stdout.subarray(cell * 3, cell * 3 + 3)];
    const isGrey = Math.max(...rgb) - Math.min(...rgb) < 40;
    const frame = Math.abs(Math.round((rgb[1] - 8) / GREY_STEP));
    return isGrey ? frame : ["red", "green", "blue"][rgb.indexOf(Math.max(...rgb))];
  });
  const header = bytes.indexOf(Buffer.from([0xff, 0xc0, 0, 17]));
  return { size: `${bytes.readUInt16BE(header + 7)}x${bytes.readUInt16BE(header + 5)}`, corners };
}
