// Joins rendered segments into one MP4 without touching a packet: each segment's data is copied
// in one write, and its sample tables are appended to the film's.
//
// mediabunny's muxer could do this, but it keeps an object for every packet and writes its header
// in one go. Without a JIT that stalls the app for half a millisecond a clip.
import { createBreather } from "../utils/async.js";
import { bodyAt, boxesIn, makeBox, numberAt } from "./boxes.js";
import { FRAME_RATE, SAMPLE_RATE, SAMPLES_PER_FRAME, SAMPLES_PER_PACKET } from "./filmFormat.js";
import { filmHeader, trackTimescale } from "./filmHeader.js";
import { createSampleTables, longWords, readRun, sliceRun, wordBytes } from "./sampleTables.js";

const wordOf = (letters) => numberAt(new TextEncoder().encode(letters), 0, 4);

/** In its 64-bit form, since a long film passes 4 GB. */
const dataHeader = (dataBytes) => wordBytes([1, wordOf("mdat"), ...longWords(16 + dataBytes)]);

const unfit = (reason) =>
  Object.assign(new Error(`A segment cannot be joined: ${reason}.`), { isUnfitSegment: true });

function parseSegment(bytes) {
  const top = Object.fromEntries(boxesIn(bytes).map((box) => [box.type, box]));
  if (!top.ftyp || !top.moov || !top.mdat) throw unfit("it is incomplete");
  const [picture, sound] = boxesIn(top.moov.body)
    .filter((box) => box.type === "trak")
    .map(({ body }) => ({ trak: body, stbl: bodyAt(body, "mdia", "minf", "stbl") }));
  // The codec's boxes follow the 8 bytes that lead `stsd`, and the 78 that lead its one entry.
  const entry = bodyAt(bodyAt(picture.stbl, "stsd").subarray(8), "avc1").subarray(78);
  const data = top.mdat.body;
  const dataStart = data.byteOffset - bytes.byteOffset;
  return { top, picture, sound, data, dataStart, setup: bodyAt(entry, "avcC").join() };
}

/** The first segment's own description of a track, with the tables of `rate` samples a second. */
async function finishTrack({ trak, stbl }, tables, rate, breathe) {
  const ticks = Math.round(trackTimescale(trak) / rate);
  const kept = (type) => boxesIn(stbl).flatMap((box) => (box.type === type ? [box.whole] : []));
  // AAC's "roll" group, without which Apple's players skip their own guess at the priming.
  const groups = kept("sgpd").flatMap((description) => [
    description,
    makeBox("sbgp", [wordBytes([0, wordOf("roll"), 1, tables.count(), 1])]),
  ]);
  const boxes = [...kept("stsd"), ...(await tables.toBoxes(ticks, breathe)), ...groups];
  return { stbl: boxes, ticks: ticks * tables.count() };
}

/**
 * Writes `segments`, an async iterable of their bytes, to `file` as one movie with the first one's
 * tags. A segment that is damaged, or was encoded unlike the first, throws with `isUnfitSegment`.
 */
export async function joinSegments(segments, file) {
  const breathe = createBreather();
  const frames = createSampleTables();
  const packets = createSampleTables();
  let first;
  let dataStart;
  let position;

  for await (const bytes of segments) {
    const segment = parseSegment(bytes);
    if (!first) {
      first = segment;
      position = dataStart = first.top.ftyp.whole.length + dataHeader(0).length;
      await file.write(0, Uint8Array.of(...first.top.ftyp.whole, ...dataHeader(0)));
    }
    if (segment.setup !== first.setup) throw unfit("its encoder was set up differently");

    const shift = position - segment.dataStart;
    frames.append(readRun(segment.picture.stbl), shift);
    // Only the film's first priming packet stays. A day's sound is never a whole number of
    // packets, so each day takes as many as bring the sound nearest to the picture's clock.
    const due = 1 + Math.round((frames.count() * SAMPLES_PER_FRAME) / SAMPLES_PER_PACKET);
    const from = segment === first ? 0 : 1;
    packets.append(
      sliceRun(readRun(segment.sound.stbl), from, from + due - packets.count()),
      shift,
    );

    await file.write(position, segment.data);
    position += segment.data.length;
    await breathe();
  }

  const tracks = [
    await finishTrack(first.picture, frames, FRAME_RATE, breathe),
    await finishTrack(first.sound, packets, SAMPLE_RATE / SAMPLES_PER_PACKET, breathe),
  ];
  const seconds = frames.count() / FRAME_RATE;
  await file.write(position, filmHeader(first.top.moov.body, { seconds, tracks }));
  await file.write(first.top.ftyp.whole.length, dataHeader(position - dataStart));
}
