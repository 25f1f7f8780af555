// The operator's script. It runs with Application Default Credentials, never in the app.
import { parseArgs } from "node:util";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { setPaidUntil } from "./tier.js";

const USAGE = "Usage: node functions/setTier.js --project ID --email ADDRESS (--until DAY | --end)";

/** The last moment of a YYYY-MM-DD day, in UTC. */
function endOf(day) {
  const end = new Date(`${day}T23:59:59.999Z`);
  if (end.toJSON()?.slice(0, 10) !== day) throw new Error("--until must be a day, as YYYY-MM-DD.");
  if (end < Date.now()) throw new Error("--until has passed. To end the tier, use --end.");
  return end;
}

try {
  const text = { type: "string" };
  const options = { project: text, email: text, until: text, end: { type: "boolean" } };
  const { project, email, until, end } = parseArgs({ options }).values;
  if (!project || !email || Boolean(until) === Boolean(end)) throw new Error(USAGE);
  const paidUntil = end ? new Date() : endOf(until);

  initializeApp({ projectId: project });
  const { uid } = await getAuth().getUserByEmail(email);
  console.log(JSON.stringify(await setPaidUntil(uid, paidUntil)));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
