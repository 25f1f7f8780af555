import { runBackup } from "./backup.js";
import { runNudges } from "./nudges.js";
import { watchRecaps } from "./recaps.js";

/** What runs while a diary is open. Each takes its context and returns the way to stop it. */
export const BACKGROUND_WORK = [runBackup, runNudges, watchRecaps];
