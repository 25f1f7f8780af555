// The days that clips already have: from the user, or from being saved while the phone was in
// another zone. Without them, importing an album again would put a clip on a second day.
import { decode, encode } from "../book/format.js";

/** The sources that can be a UTC time, whose day depends on where the phone is. */
const READ_IN_ZONE = ["name", "library", "header"];

const pathOf = (book) => `${book.folder}/chosenDays.json`;

const readDays = async ({ book, files }) => decode(await files.readText(pathOf(book)))?.days ?? {};

export const onChosenDay = (clip, dayKey) => ({ ...clip, dayKey, dateSource: "chosen" });

export async function withSettledDays(context, journalId, clips) {
  const chosen = await readDays(context);
  const saved = new Map();
  for (const { fingerprint, dayKey, dateSource } of await context.book.entries(journalId)) {
    if (READ_IN_ZONE.includes(dateSource)) saved.set(fingerprint, { dayKey, dateSource });
  }
  return clips.map((clip) => {
    if (chosen[clip.fingerprint]) return onChosenDay(clip, chosen[clip.fingerprint]);
    return saved.has(clip.fingerprint) ? { ...clip, ...saved.get(clip.fingerprint) } : clip;
  });
}

/** `{ fingerprint: dayKey }` for the clips that the user dated. */
export const chosenDaysOf = (clips) =>
  Object.fromEntries(
    clips
      .filter((clip) => clip.dateSource === "chosen")
      .map((clip) => [clip.fingerprint, clip.dayKey]),
  );

export async function rememberChosenDays(context, chosen) {
  if (Object.keys(chosen).length === 0) return;
  const days = { ...(await readDays(context)), ...chosen };
  await context.files.writeText(pathOf(context.book), encode({ days }));
}
