import RemindersScreen from "./RemindersScreen.js";

export const routes = [{ name: "Reminders", component: RemindersScreen }];
