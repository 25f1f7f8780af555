// Files cross the link in blocks, through the job's own callbacks. The page never sees a path.
import { BLOCK_BYTES } from "../../filmFormat.js";
import { base64Of, bytesOf } from "../bytes.js";

/** The job's clip as a Media. Each block is fetched once, and only if something reads it. */
export function remoteMedia(host, { name, size }) {
  const blocks = [];
  const blockAt = (index) =>
    (blocks[index] ??= host.read({ start: index * BLOCK_BYTES }).then(bytesOf));

  async function read(start, end) {
    const bytes = new Uint8Array(Math.min(end, size) - start);
    for (let filled = 0; filled < bytes.length;) {
      const block = await blockAt(Math.floor((start + filled) / BLOCK_BYTES));
      const from = (start + filled) % BLOCK_BYTES;
      const piece = block.subarray(from, from + bytes.length - filled);
      if (piece.length === 0) throw new Error("The clip is shorter than its stated size.");
      bytes.set(piece, filled);
      filled += piece.length;
    }
    return bytes;
  }
  return { name, size, read };
}

export async function sendFile(host, bytes) {
  for (let start = 0; start < bytes.length; start += BLOCK_BYTES) {
    await host.write({ start, block: base64Of(bytes.subarray(start, start + BLOCK_BYTES)) });
  }
}
