import { createRecordingReminders } from "./recording.js";

// A closed browser tab cannot remind anyone.
export const reminders = createRecordingReminders();
