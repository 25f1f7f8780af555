// A real diary on disk whose writes can be made to fail, for tests of what survives.
import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { mediaPathsOf } from "../../diary/book/layout.js";
import { fingerprintOf } from "../../diary/dating/fingerprint.js";
import { momentOf } from "../../diary/moment.js";
import { withMedia } from "../../diary/saving/drafts.js";
import { openNodeContext } from "../../tools/driver/context.js";
import { failure } from "../../utils/errors.js";
import { makeLibrary, scratchFolder } from "./videos.js";

export const TODAY = "2025-06-30";

const TINY = { size: "64x36", keyEvery: 15 };
const NEED_SPACE = ["create", "writeText", "writeBytes", "copy"];

/** Folders for `openFaulty`. The library holds a.mp4 and b.mp4, three seconds each. */
export const newPlace = async () => ({
  dataDir: scratchFolder(),
  libraryDir: await makeLibrary({ "a.mp4": TINY, "b.mp4": { ...TINY, picture: "smptebars" } }),
});

/** Storage is files too in Node, so this covers every write. */
function watchWrites({ files, library }, faults) {
  function count(needsSpace) {
    faults.writes += 1;
    if (faults.writes > faults.lastGoodWrite) faults.struck = faults.kind;
    if (faults.struck === "kill") throw new Error("Killed: nothing more reaches the disk.");
    if (faults.struck === "full" && needsSpace) throw failure("diskFull", "The storage is full.");
  }
  function counted(target, name, needsSpace) {
    const real = target[name];
    target[name] = async (...args) => {
      count(needsSpace);
      const result = await real(...args);
      if (name === "create") counted(result, "write", true);
      return result;
    };
  }
  for (const name of [...NEED_SPACE, "move", "remove"]) {
    counted(files, name, NEED_SPACE.includes(name));
  }
  const { open } = library;
  library.open = async (...args) => {
    if (faults.struck === "revoked") throw failure("noAccess", "Access was withdrawn.");
    return open(...args);
  };
}

/**
 * Opens the diary at `place`, as a start of the app does. Clips are really kept; a thumbnail is
 * only the text of what was asked for, as ffmpeg would take far longer than all the rest.
 *
 * `context.faults.arm(kind, writes)` lets that many more writes through, and then strikes with a
 * "kill", a "full" disk or "revoked" library access.
 */
export async function openFaulty(place, adapt) {
  const faults = {
    writes: 0,
    arm(kind, writes) {
      Object.assign(faults, { kind, struck: null, lastGoodWrite: faults.writes + writes });
    },
    disarm: () => faults.arm(null, Infinity),
  };
  faults.disarm();
  return openNodeContext({
    today: TODAY,
    ...place,
    adapt(services) {
      services.faults = faults;
      services.video.thumbnail = (media, view, file) =>
        services.files.writeBytes(file, Buffer.from(JSON.stringify(view)));
      watchWrites(services, faults);
      adapt?.(services);
    },
  });
}

/** A moment of the library's file `name`. */
export async function pick({ library, video }, name, dayKey, fields = {}) {
  const asset = await library.asset(name);
  const facts = await withMedia(library.open(asset, {}), video.probe);
  const clip = { asset, facts, fingerprint: fingerprintOf(asset), sourceType: "video" };
  return { ...momentOf(clip, { dayKey, startMs: 0, durationMs: 1000 }), ...fields };
}

/** Each filled day's entry, with a digest of its clip. Fails if a file is missing or has no owner. */
export async function inspect({ book }, { dataDir }) {
  const days = {};
  const owned = [];
  for (const journal of [...book.journals(), ...book.deletedJournals()]) {
    const entries = await book.entries(journal.id);
    assert.deepEqual(
      [...book.filledDays(journal.id)],
      entries.map(({ dayKey }) => dayKey),
    );
    for (const entry of entries) {
      const clip = fs.readFileSync(path.join(dataDir, entry.localClipPath));
      const key = journal.sortIndex === 0 ? entry.dayKey : `${journal.name} ${entry.dayKey}`;
      days[key] = { ...entry, clip: createHash("sha1").update(clip).digest("hex") };
      owned.push(...mediaPathsOf(entry));
    }
  }
  const folder = `${book.folder}/journals`;
  const found = fs.readdirSync(path.join(dataDir, folder), { recursive: true });
  const media = found.filter((name) => /\.(mov|jpg)$/.test(name));
  assert.deepEqual(media.map((name) => `${folder}/${name}`).sort(), owned.sort());
  const temporary = path.join(dataDir, "cache/tmp");
  assert.deepEqual(fs.existsSync(temporary) ? fs.readdirSync(temporary) : [], []);
  return days;
}
