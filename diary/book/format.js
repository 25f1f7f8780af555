import { failure } from "../../utils/errors.js";

const FORMAT = 1;

export const encode = (fields) => JSON.stringify({ format: FORMAT, ...fields });

/** The stored fields, or null if the text is missing or damaged. A newer format is refused. */
export function decode(text) {
  let fields;
  try {
    fields = JSON.parse(text);
  } catch {
    return null;
  }
  if (fields?.format > FORMAT) {
    throw failure("newerFormat", "A newer version of the app wrote this diary. Update to open it.");
  }
  return fields?.format === FORMAT ? fields : null;
}
