const NOTE = "reminders";
const DEFAULTS = { enabled: false, timeLocal: "20:00", withPrompt: false };

export const readReminderSettings = async ({ book }) => (await book.notes.get(NOTE)) ?? DEFAULTS;

export const writeReminderSettings = ({ book }, settings) => book.notes.set(NOTE, settings);
