// What the reminders and the widget say, from the diary as it stands.
import { daysFromTo, instantOn, shiftDay, todayKey } from "./days.js";
import { turnedSize } from "./framing.js";
import { promptIdOf } from "./prompts.js";
import { readReminderSettings } from "./reminderSettings.js";

/** iOS keeps only 64 pending notifications. Every start tops them up. */
const DAYS_AHEAD = 60;

const journalWith = (book, dayKey) =>
  book.journals().find(({ id }) => book.filledDays(id).has(dayKey));

/** The coming days that need a reminder at `time` ("hh:mm"): those that no journal has. */
export function reminderDays({ clock, book }, time) {
  const today = todayKey(clock);
  return daysFromTo(today, shiftDay(today, DAYS_AHEAD - 1)).filter(
    (dayKey) => instantOn(dayKey, time) > clock.now() && !journalWith(book, dayKey),
  );
}

/** `texts` are `{ channelName, title, text, prompt(promptId) }`. */
export async function syncReminders(context, { channelName, title, text, prompt }) {
  const { reminders } = context;
  const { enabled, timeLocal, withPrompt } = await readReminderSettings(context);
  if (!enabled || (await reminders.permission()) !== "granted") return reminders.cancel();
  const days = reminderDays(context, timeLocal).map((dayKey) => ({
    dayKey,
    title,
    text,
    prompt: prompt(promptIdOf(dayKey)),
  }));
  return reminders.schedule(timeLocal, withPrompt, { channelName, days });
}

function framedAspect(entry) {
  const { width, height } = turnedSize(entry);
  return (width * entry.cropRect.w) / (height * entry.cropRect.h);
}

/** Without a `book`, as when signed out, today is not captured. */
export async function syncWidget({ clock, widget, book }, texts) {
  const today = todayKey(clock);
  const journal = book && journalWith(book, today);
  const entry = journal && (await book.entry(journal.id, today));
  return widget.show({
    fromMs: instantOn(today),
    untilMs: instantOn(shiftDay(today, 1)),
    captured: Boolean(entry),
    thumbnail: entry?.thumbnailPath
      ? { path: entry.thumbnailPath, aspect: framedAspect(entry) }
      : null,
    texts,
  });
}
