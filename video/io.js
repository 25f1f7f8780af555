// mediabunny's source over an open Media, and its target over a file from `files.create`.
import {
  CustomSource,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP4,
  QTFF,
  StreamTarget,
  WEBM,
} from "mediabunny";
import { clamp } from "../utils/numbers.js";

const READ_CACHE_BYTES = 2 * 2 ** 20;
const READ_AHEAD_BYTES = 2 ** 18;

// It logs each track that it cannot read, such as an iPhone's spatial sound. Real faults it throws.
Logging.level = LogLevel.Silent;

/** Packets are read one after another, and a read costs far more than its bytes, so run ahead. */
function readingAhead(media) {
  let held = { start: 0, end: -1 };
  return async (start, end) => {
    if (start < held.start || start > held.end) {
      held = { start: end, end };
      return media.read(start, end);
    }
    if (end > held.end) {
      const ahead = clamp(start + (media.readAheadBytes ?? READ_AHEAD_BYTES), end, media.size);
      held = { start, end: ahead, bytes: media.read(start, ahead) };
    }
    const { bytes, start: first } = held;
    return (await bytes).subarray(start - first, end - first);
  };
}

/** An Input that reads only the ranges that it needs. The Media stays its opener's to close. */
export const inputOver = (media) =>
  new Input({
    formats: [MP4, QTFF, MATROSKA, WEBM],
    source: new CustomSource({
      getSize: () => media.size,
      read: readingAhead(media),
      prefetchProfile: "fileSystem",
      maxCacheSize: READ_CACHE_BYTES,
      // Only a read ahead that nobody waits for ends here, as when the Media has been closed.
      handleUnhandledError: () => {},
    }),
  });

/** A target that streams to `file`, which stays its creator's to close. */
export const targetOver = (file) =>
  new StreamTarget(
    new WritableStream({ write: ({ position, data }) => file.write(position, data) }),
  );
