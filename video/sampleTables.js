// An MP4 track's sample tables: read from the segments that mediabunny wrote in the page, and
// extended segment by segment into those of the whole film.
//
// A Run is `{ sizes, chunks, keys, reordering }`: each sample's size as four bytes; each
// `{ offset, count }` of samples that lie side by side; the key frames' numbers, from 1, or null
// if all are; and `ctts` entries, or null if samples are stored in the order shown.
import { bodyAt, makeBox, viewOf } from "./boxes.js";

const WORD = 2 ** 32;

export function wordBytes(words) {
  const view = new DataView(new ArrayBuffer(words.length * 4));
  words.forEach((word, index) => view.setUint32(index * 4, word));
  return new Uint8Array(view.buffer);
}

/** A 64-bit number as two words. */
export const longWords = (number) => [Math.floor(number / WORD), number % WORD];

/** The words of a table after its version and entry count; null if the track has none. */
function tableWords(stbl, type) {
  const body = bodyAt(stbl, type);
  if (!body) return null;
  const view = viewOf(body);
  return Array.from({ length: body.length / 4 - 2 }, (_, index) => view.getUint32(8 + index * 4));
}

const tableBox = (type, count, parts, version = 0) =>
  makeBox(type, [wordBytes([version << 24, count]), ...parts]);

export function readRun(stbl) {
  const groups = tableWords(stbl, "stsc");
  let group = 0;
  const chunks = tableWords(stbl, "stco").map((offset, index) => {
    if (groups[group + 3] === index + 1) group += 3;
    return { offset, count: groups[group + 1] };
  });
  const sizes = bodyAt(stbl, "stsz").subarray(12);
  return { sizes, chunks, keys: tableWords(stbl, "stss"), reordering: tableWords(stbl, "ctts") };
}

/** The samples of a sound Run from index `from` up to `to`. */
export function sliceRun(run, from, to) {
  const sizes = viewOf(run.sizes);
  const chunks = [];
  let index = 0;
  for (const chunk of run.chunks) {
    const end = index + chunk.count;
    let { offset } = chunk;
    for (; index < Math.min(from, end); index++) offset += sizes.getUint32(index * 4);
    if (index < Math.min(to, end)) chunks.push({ offset, count: Math.min(to, end) - index });
    index = end;
  }
  return { ...run, sizes: run.sizes.subarray(from * 4, to * 4), chunks };
}

/** Holds about four bytes a sample, in the form in which they are written. */
export function createSampleTables() {
  const parts = { stsz: [], stsc: [], co64: [], stss: [], ctts: [] };
  const entries = { stsz: 0, stsc: 0, co64: 0, stss: 0, ctts: 0 };
  let isReordered = false;
  let isAllKeys = true;

  function extend(type, count, bytes) {
    entries[type] += count;
    parts[type].push(bytes);
  }

  /** Adds a Run whose bytes now lie `shift` further into the file. */
  function append({ sizes, chunks, keys, reordering }, shift) {
    const count = sizes.length / 4;
    const keyNumbers = (keys ?? [1]).map((number) => entries.stsz + number);
    const groups = chunks.flatMap((chunk, index) => [entries.stsc + index + 1, chunk.count, 1]);
    const offsets = chunks.flatMap((chunk) => longWords(chunk.offset + shift));
    const delays = reordering ?? [count, 0];
    extend("stsz", count, new Uint8Array(sizes));
    extend("stss", keyNumbers.length, wordBytes(keyNumbers));
    extend("stsc", chunks.length, wordBytes(groups));
    extend("co64", chunks.length, wordBytes(offsets));
    extend("ctts", delays.length / 2, wordBytes(delays));
    isReordered ||= reordering !== null;
    isAllKeys &&= keys === null;
  }

  /** The finished tables, for samples that each last `ticks`. */
  async function toBoxes(ticks, breathe) {
    const boxes = [
      tableBox("stts", 1, [wordBytes([entries.stsz, ticks])]),
      makeBox("stsz", [wordBytes([0, 0, entries.stsz]), ...parts.stsz]),
    ];
    for (const type of ["stsc", "co64", !isAllKeys && "stss", isReordered && "ctts"]) {
      await breathe();
      // Version 1 of `ctts` allows the negative offsets that mediabunny writes.
      if (type) boxes.push(tableBox(type, entries[type], parts[type], type === "ctts" ? 1 : 0));
    }
    return boxes;
  }

  return { append, toBoxes, count: () => entries.stsz };
}
