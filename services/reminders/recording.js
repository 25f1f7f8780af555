/** Reminders that only record their schedule, in `scheduled`. Asked for permission, they `answer`. */
export function createRecordingReminders() {
  let status = "granted";
  const reminders = {
    scheduled: null,
    answer: "granted",
    async permission({ ask = false } = {}) {
      if (ask) status = reminders.answer;
      return status;
    },
    async schedule(time, withPrompt, { days }) {
      reminders.scheduled = { time, withPrompt, days };
    },
    async cancel() {
      reminders.scheduled = null;
    },
    onTap: () => () => {},
  };
  return reminders;
}
