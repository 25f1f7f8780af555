// What the server is told. `firestore.rules` accepts just these fields: no picture, file name or
// asset id leaves the phone.
import { clamp } from "../../utils/numbers.js";

/** Pinching gives figures such as 1.0000000000000002, which the rules would refuse. */
const fraction = (value) => clamp(value, 0, 1);

export const journalRecordOf = ({ id, name, color, sortIndex, createdAt }) => ({
  id,
  name,
  color,
  sortIndex,
  createdAt,
  deletedAt: null,
});

export function entryRecordOf(entry) {
  const { id, journalId, dayKey, sourceType, origin, rotation, updatedAt } = entry;
  const { x, y, w, h } = entry.cropRect;
  return {
    id,
    journalId,
    dayKey,
    sourceType,
    origin,
    promptId: entry.promptId ?? null,
    startMs: Math.round(entry.startMs),
    durationMs: Math.round(entry.durationMs),
    clipStartMs: Math.round(entry.clipStartMs),
    clipLengthMs: Math.round(entry.clipLengthMs),
    rotation,
    cropRect: { x: fraction(x), y: fraction(y), w: fraction(w), h: fraction(h) },
    updatedAt,
    deletedAt: null,
  };
}
