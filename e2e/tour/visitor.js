// Works the app by translation keys, so that one tour serves every language.
import fs from "node:fs";
import { inProject } from "../../tools/project.js";
import { see } from "../support/app.js";

const asPattern = (text) =>
  text
    .split(/\{\{.*?\}\}/)
    .map((part) => part.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"))
    .join(".+");

export function visitorOf(page, language) {
  const texts = JSON.parse(fs.readFileSync(inProject("translations", `${language}.json`), "utf8"));

  /** Matches a key's text in any plural form and with any values. */
  function wording(key) {
    const path = key.split(".");
    const name = path.pop();
    const forms = Object.entries(path.reduce((section, part) => section[part], texts))
      .filter(([each]) => each.split("_")[0] === name)
      .map(([, text]) => asPattern(text));
    if (forms.length === 0) throw new Error(`There is no text "${key}".`);
    return `(${forms.join("|")})`;
  }

  /** The last match is the one in front, where a sheet or a dialog is open. */
  function control(key, role = "button") {
    // A row's name goes on with its hint. A common word stands alone, as it may begin another.
    const end = key.startsWith("common.") ? "$" : "(\u2069|$| )";
    const name = new RegExp(`(^|: \u2068?)${wording(key)}${end}`);
    return page.getByRole(role, { name }).last();
  }

  return {
    sections: Object.keys(texts),
    control,
    press: (key, role) => control(key, role).click(),
    type: (key, text) => control(key, "textbox").fill(text),
    see: (key) => see(page, new RegExp(wording(key))),
  };
}
