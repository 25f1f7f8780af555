// Picks that the user unticked or deleted, so that they do not come back ticked.
import { oneAtATime } from "../utils/async.js";
import { decode, encode } from "./book/format.js";
import { monthKeyOf } from "./days.js";

const inTurn = oneAtATime();

const pathOf = (book, journalId, monthKey) =>
  `${book.journalFolder(journalId)}/declined/${monthKey}.json`;

const readDays = async (files, path) => decode(await files.readText(path))?.days ?? {};

/** `moments` may be entries too. */
export const rememberDeclined = ({ book, files }, journalId, moments) =>
  inTurn(async () => {
    const months = new Map();
    for (const { dayKey, fingerprint, startMs, durationMs } of moments) {
      const path = pathOf(book, journalId, monthKeyOf(dayKey));
      if (!months.has(path)) months.set(path, await readDays(files, path));
      const days = months.get(path);
      const others = (days[dayKey] ?? []).filter(
        (pick) => pick.fingerprint !== fingerprint || pick.startMs !== startMs,
      );
      days[dayKey] = [...others, { fingerprint, startMs, durationMs }];
    }
    for (const [path, days] of months) await files.writeText(path, encode({ days }));
  });

/** `[{ fingerprint, startMs, durationMs }]` */
export async function declinedOn({ book, files }, journalId, dayKey) {
  const days = await readDays(files, pathOf(book, journalId, monthKeyOf(dayKey)));
  return days[dayKey] ?? [];
}
