import { failure } from "../../utils/errors.js";

/** Spaces, and the invisible marks that copying from a mail or right-to-left text adds. */
const PADDING = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]+/;
const ADDRESS = /^[^@]+@[^@.]+(\.[^@.]+)+$/;
const LONGEST_ADDRESS = 254;
// Firebase wraps the link in another, and mail scanners wrap that. Each wrapping escapes "=" anew.
const CODE_IN_LINK = /oobCode(?:=|%(?:25)*3D)([\w-]+)/i;
const BARE_CODE = /^[\w-]+$/;

const wordsOf = (text) => text.split(PADDING).filter(Boolean);

/** The address as Firebase stores it. Fails with `badEmail`. */
export function readEmail(text) {
  const [email = "", ...rest] = wordsOf(text.toLowerCase());
  if (rest.length > 0 || email.length > LONGEST_ADDRESS || !ADDRESS.test(email)) {
    throw failure("badEmail", "That is not an email address.");
  }
  return email;
}

/** The one-time code in a sign-in link, or null for any other link. */
export const codeInLink = (link) => CODE_IN_LINK.exec(link)?.[1] ?? null;

/** The one-time code in what the user pasted: a link, or the code alone. Fails with `badCode`. */
export function readCode(text) {
  const joined = wordsOf(text).join("");
  const code = BARE_CODE.test(joined) ? joined : codeInLink(joined);
  if (!code) throw failure("badCode", "Code not accepted");
  return code;
}
