import { dayNumber } from "./days.js";
import { readReminderSettings } from "./reminderSettings.js";

/** The texts are `prompts.p1` to `prompts.p61`. A prime count keeps a prompt off a fixed weekday. */
export const PROMPT_COUNT = 61;

/** The day alone decides, so a notification, the picker and the entry agree with nothing stored. */
export function promptIdOf(dayKey) {
  const place = ((dayNumber(dayKey) % PROMPT_COUNT) + PROMPT_COUNT) % PROMPT_COUNT;
  return `p${place + 1}`;
}

/** The prompt that goes with a clip saved by hand for that day, or null while prompts are off. */
export async function promptOfDay(context, dayKey) {
  const { withPrompt } = await readReminderSettings(context);
  return withPrompt ? promptIdOf(dayKey) : null;
}
