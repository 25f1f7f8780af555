// ffmpeg in the place of the OS's decoder. One process makes a whole batch of stills, from a small
// movie that holds only the packets that they need.
import { execFile } from "node:child_process";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { failure } from "../../utils/errors.js";
import { createPool } from "../../utils/pool.js";
import { excerptOf, runsOf } from "../../video/excerpt.js";
import { turnedSize } from "../../video/stillLayout.js";

const TURNS = { 0: [], 90: ["transpose=clock"], 180: ["hflip,vflip"], 270: ["transpose=cclock"] };

/** Without `agamma=0`, zscale applies HLG's gamma to each channel, which makes colours garish. */
export const TONE_MAP = [
  "zscale=t=linear:npl=203:agamma=0,format=gbrpf32le,zscale=p=bt709",
  "tonemap=mobius:param=0.7:desat=0:peak=4.93,zscale=t=bt709,format=gbrp",
];

async function filtersFor(movie, layout) {
  const { width, height } = turnedSize(layout, movie.rotation);
  const { crop } = layout;
  const isHdr = await movie.picture.hasHighDynamicRange();
  return [
    `scale=${width}:${height}:flags=area,format=${isHdr ? "yuv444p10le" : "gbrp"}`,
    ...(isHdr ? TONE_MAP : []),
    ...TURNS[movie.rotation],
    ...(movie.flip ? ["hflip"] : []),
    ...TURNS[layout.rotation],
    `crop=${crop.width}:${crop.height}:${crop.originX}:${crop.originY}`,
    "scale=out_color_matrix=bt601,format=yuvj420p",
  ];
}

async function take(movie, frames, layout, signal) {
  const cwd = await fs.mkdtemp(path.join(os.tmpdir(), "diary-stills-"));
  try {
    const { bytes, seconds } = await excerptOf(movie, await runsOf(movie, frames));
    await fs.writeFile(path.join(cwd, "in.mp4"), bytes);
    const select = `select='${seconds.map((second) => `eq(t,${second})`).join("+")}'`;
    const args = [
      ...["-nostdin", "-v", "fatal", "-nofind_stream_info", "-i", "in.mp4"],
      ...["-vf", [select, ...(await filtersFor(movie, layout))].join(",")],
      ...["-vsync", "passthrough", "-frame_pts", "1", "-threads", "1", "-q:v", "2", "%d.jpg"],
    ];
    await promisify(execFile)("ffmpeg", args, { cwd, signal }).catch((error) => {
      if (error.code === "ENOENT") throw failure("noFfmpeg", "ffmpeg is not installed.");
    });
    const read = (second) => fs.readFile(path.join(cwd, `${second}.jpg`), "base64");
    return await Promise.all(seconds.map((second) => read(second).catch(() => null)));
  } finally {
    await fs.rm(cwd, { recursive: true });
  }
}

export function createFfmpegStills() {
  const inTurn = createPool(os.availableParallelism());
  return { framesAtOnce: 64, take: (...request) => inTurn(() => take(...request)) };
}
