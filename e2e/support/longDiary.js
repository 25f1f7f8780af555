import fs from "node:fs";
import { shiftDay } from "../../diary/days.js";
import { longDiary } from "../../tests/support/longDiary.js";
import { generated, makeVideo } from "../../tests/support/videos.js";
import { button } from "./app.js";

const PICTURES = ["testsrc2", "mandelbrot", "smptebars"];

async function writeInPage({ records, clip, thumbnails, mediaFrom }) {
  const { book, files } = globalThis.diaryContext();
  const bytesOf = (text) => Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0));
  const [clipBytes, ...pictures] = [clip, ...thumbnails].map(bytesOf);
  await book.close();
  await files.remove(book.folder);
  const queue = JSON.parse(records).entries();
  async function writer() {
    for (const [index, { path, text, entry }] of queue) {
      await files.writeText(path, text);
      if (!entry || entry.dayKey < mediaFrom) continue;
      await files.writeBytes(entry.localClipPath, clipBytes);
      await files.writeBytes(entry.thumbnailPath, pictures[index % pictures.length]);
    }
  }
  await Promise.all(Array.from({ length: 16 }, writer));
}

/**
 * Swaps the open diary for journals with every day filled, and restarts the app at the Calendar.
 * Only the last `mediaDays` get a clip and a thumbnail, as writing files in a browser is slow.
 */
export async function installLongDiary(page, { mediaDays = 62, ...size }) {
  const userId = await page.evaluate(() => globalThis.diaryContext().userId);
  const stills = PICTURES.map((picture) =>
    generated(["-f", "lavfi", "-i", `${picture}=size=400x226`, "-frames:v", 1], "jpg"),
  );
  const made = await Promise.all([makeVideo({ seconds: 2 }), ...stills]);
  const [clip, ...thumbnails] = made.map((file) => fs.readFileSync(file, "base64"));
  const records = JSON.stringify(longDiary({ userId, ...size }));
  const mediaFrom = shiftDay(size.lastDay, 1 - mediaDays);
  await page.evaluate(writeInPage, { records, clip, thumbnails, mediaFrom });
  await page.reload();
  await button(page, "Account").waitFor({ timeout: 300_000 });
}
