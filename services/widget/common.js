import { palettes, signals } from "../../theme/palettes.js";
import { settings } from "../settings.js";

/** As `app.config.js` declares it on both platforms. */
export const WIDGET_NAME = "Today";

/** Opens today's Clip Picker. */
export const TODAY_LINK = `${settings.scheme}://today`;

const { page, text, hintText, brandText } = palettes.charcoal;
export const WIDGET_COLORS = { page, text, hintText, brandText, success: signals.success };
