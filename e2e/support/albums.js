// Steps through Album Import, in English.
import { button, press, see } from "./app.js";

/** From the album list to the review, once every day has its moment. */
export async function openAlbum(page, title) {
  await press(page, new RegExp(`^${title}( [\\d,]+ items?)?$`));
  await button(page, "Continue").waitFor();
}

export const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();

/** From the summary to the result. */
export async function startImport(page, label) {
  await press(page, label);
  await see(page, /Import (finished|stopped)/);
}
