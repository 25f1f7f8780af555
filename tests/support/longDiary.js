// Years of records as a subscriber's iPhone would hold them, which are the longest kind.
import { randomUUID } from "node:crypto";
import { encode } from "../../diary/book/format.js";
import { blankJournal } from "../../diary/book/journalShelf.js";
import { layoutOf } from "../../diary/book/layout.js";
import { daysFromTo, shiftDay } from "../../diary/days.js";
import { entryOf } from "../../diary/saving/commit.js";
import { digest } from "../../utils/digest.js";

function inventedEntry(userId, journalId, dayKey, index) {
  const id = randomUUID();
  const isFramed = index % 10 === 0;
  const moment = {
    dayKey,
    asset: { id: `${randomUUID().toUpperCase()}/L0/001`, name: `IMG_${1000 + index}.MOV` },
    fingerprint: digest(id),
    sourceType: index % 7 ? "video" : "livePhoto",
    dateSource: index % 3 ? "tag" : "chosen",
    startMs: (index * 733) % 20_000,
    durationMs: index % 3 ? 1000 : 1500,
    rotation: 0,
    cropRect: isFramed ? { x: 1 / (index + 3), y: 0, w: 0.5625, h: 1 } : { x: 0, y: 0, w: 1, h: 1 },
    width: 1080,
    height: 1920,
  };
  const origin = index % 3 ? "autofill" : "manual";
  const entry = entryOf(moment, { id, journalId, origin, updatedAt: `${dayKey}T00:00:00.000Z` });
  const stem = layoutOf(userId).mediaStem(entry);
  return {
    ...entry,
    localClipPath: `${stem}.mov`,
    thumbnailPath: `${stem}.jpg`,
    backupState: "uploaded",
    remotePath: `backup/${userId}/${id}.mov`,
  };
}

/** The record files of a diary with every day filled: `{ path, text, entry }`, with no index. */
export function longDiary({ userId, journalCount, dayCount, lastDay }) {
  const layout = layoutOf(userId);
  const days = daysFromTo(shiftDay(lastDay, 1 - dayCount), lastDay);
  const journals = [];
  while (journals.length < journalCount) {
    const naming = { id: randomUUID(), name: `Journal ${journals.length + 1}` };
    journals.push(blankJournal({ userId, clock: Date }, naming, journals));
  }
  return journals.flatMap((journal) => [
    { path: layout.journalFile(journal.id), text: encode({ journal }) },
    ...days.map((dayKey, index) => {
      const entry = inventedEntry(userId, journal.id, dayKey, index);
      return { path: layout.dayFile(journal.id, dayKey), text: encode({ userId, entry }), entry };
    }),
  ]);
}
