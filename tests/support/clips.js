// The work on one clip, on real files, and ways to read back what it wrote.
import fs from "node:fs";
import path from "node:path";
import { createClipWork } from "../../services/video/clips.js";
import { base64 } from "../../tools/driver/base64.js";
import { createNodeFiles } from "../../tools/driver/files.js";
import { createFfmpegStills } from "../../tools/driver/stills.js";
import { readMotionPhoto } from "../../video/motionPhoto.js";
import { ffmpeg, scratchFolder } from "./videos.js";

const folder = scratchFolder();
const files = createNodeFiles(folder);

export const clipParts = { files, stills: createFfmpegStills(), base64 };
export const clips = createClipWork(clipParts);

export const freshPath = (extension) => path.join(folder, files.temporary(extension));

/** A Media over bytes, which counts its `bytesRead` and refuses a range that it does not have. */
export function mediaOfBytes(bytes, name = "clip.mp4") {
  const media = { name, size: bytes.length, bytesRead: 0 };
  media.read = (start, end) => {
    if (!(start >= 0 && start <= end && end <= bytes.length)) {
      throw new RangeError(`Read ${start} to ${end} of ${bytes.length} bytes.`);
    }
    media.bytesRead += end - start;
    return new Uint8Array(bytes.subarray(start, end));
  };
  return media;
}

/** A Media over a video file, or over the video in a Motion Photo. */
export async function mediaOfFile(file) {
  const [bytes, name] = [fs.readFileSync(file), path.basename(file)];
  const motion = /\.(jpg|heic)$/.test(name) ? await readMotionPhoto(mediaOfBytes(bytes)) : null;
  return Object.assign(mediaOfBytes(bytes.subarray(motion?.start, motion?.end), name), { motion });
}

/** Each frame that ffmpeg shows in the first `seconds`, as `{ ms, hash }`. Rejects on any damage. */
export async function shownFrames(file, seconds = 60) {
  const { stdout, stderr } = await ffmpeg([
    ...["-copyts", "-i", file, "-map", "0:v:0", "-to", seconds, "-vsync", "passthrough"],
    ...["-enc_time_base", "1/1000000", "-f", "framecrc", "-"],
  ]);
  if (stderr.length > 0) throw new Error(`${file}: ${stderr}`);
  const rows = [...String(stdout).matchAll(/^0,.*?, *(\d+),.*(0x\w{8})/gm)];
  return rows.map(([, time, hash]) => ({ ms: time / 1000, hash }));
}
