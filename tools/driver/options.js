// Readers for a command's options. Each takes parseArgs' values and an option's name, and refuses a
// bad value with a message that names the option. One that was not given needs a `fallback`.
import { isDayKey, isMonthKey } from "../../diary/days.js";
import { failure } from "../../utils/errors.js";

export const badOption = (message) => failure("badOption", message);

/** `parse(text)` returns undefined for a bad value; `wanted` says what a good one is. */
export function readOption(values, name, { wanted, parse, ...rest }) {
  const text = values[name];
  if (text === undefined) {
    if ("fallback" in rest) return rest.fallback;
    throw badOption(`--${name} is missing. Give ${wanted}.`);
  }
  const value = parse(text);
  if (value === undefined) throw badOption(`--${name} must be ${wanted}, not "${text}".`);
  return value;
}

const reader = (wanted, accepts) => (values, name, rest) =>
  readOption(values, name, {
    wanted,
    parse: (text) => (accepts(text) ? text : undefined),
    ...rest,
  });

export const pathOption = reader("a path", Boolean);
export const dayOption = reader("a real day as YYYY-MM-DD", isDayKey);
export const monthOption = reader("a month as YYYY-MM", isMonthKey);

/** Returns the choice itself, so numbers come back as numbers. */
export const choiceOption = (values, name, choices, rest) =>
  readOption(values, name, {
    wanted: `one of ${choices.join(", ")}`,
    parse: (text) => choices.find((choice) => String(choice) === text),
    ...rest,
  });

export const wholeOption = (values, name, least, most = Infinity) =>
  readOption(values, name, {
    wanted: `a whole number from ${least}${most < Infinity ? ` to ${most}` : " up"}`,
    parse: (text) => (/^\d+$/.test(text) && +text >= least && +text <= most ? +text : undefined),
  });
