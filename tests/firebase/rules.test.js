import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
} from "firebase/firestore/lite";
import { emulatorsForTests } from "../../tools/emulators.js";
import { inProject } from "../../tools/project.js";
import { CALLERS, cases } from "./support/ruleCases.js";

// A project of its own, so that loading weakened rules disturbs no other test.
const projectId = "demo-diary-rules";
const RULES = fs.readFileSync(inProject("firestore.rules"), "utf8");
const CONDITION = /^(\s*(?:return |&& |allow .*: if ))(.*?)(;?)$/;
const EITHER = /^(\s*(?:return|&&) \()(.*) \|\| (.*)(\);?)$/;

const emulators = await emulatorsForTests();
const { host, firestorePort: port } = emulators.address;
after(() => emulators.stop());
setLogLevel("silent");

function databaseAs(name, mockUserToken) {
  const database = getFirestore(initializeApp({ projectId }, name));
  connectFirestoreEmulator(database, host, port, mockUserToken ? { mockUserToken } : {});
  return database;
}

// The emulator lets the token "owner" past the rules.
const server = databaseAs("server", "owner");
const databases = Object.fromEntries(
  Object.entries(CALLERS).map(([who, { token }]) => [who, databaseAs(who, token)]),
);

const loadRules = (rules) =>
  initializeTestEnvironment({ projectId, firestore: { host, port, rules } });

/** What is known to be stored. A refused request changes nothing, so most cases need no set-up. */
let known = {};

async function isAllowed({ who, stored, act }) {
  const batch = writeBatch(server);
  for (const [path, fields] of Object.entries(stored)) {
    if (isDeepStrictEqual(known[path], fields)) continue;
    if (fields) batch.set(doc(server, path), fields);
    else batch.delete(doc(server, path));
    known[path] = fields;
  }
  await batch.commit();
  try {
    await act(databases[who]);
    known = {};
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return false;
  }
}

test(`the rules allow or refuse each of ${cases.length} requests as they should`, async () => {
  await loadRules(RULES);
  const misjudged = [];
  for (const request of cases) {
    if ((await isAllowed(request)) !== request.allowed) misjudged.push(request.name);
  }
  assert.deepEqual(misjudged, []);
});

/** Whether the loaded rules misjudge one of `requests`. Those that share a word go first. */
async function misjudgesOne(requests, condition) {
  const words = condition.match(/\w{4,}/g);
  const likeness = ({ name, who }) =>
    words.filter((word) => name.includes(word)).length + (who === "paid" ? 0.5 : 0);
  for (const request of requests.toReversed().sort((a, b) => likeness(b) - likeness(a))) {
    if ((await isAllowed(request)) !== request.allowed) return true;
  }
  return false;
}

/** The changes that none of `requests` notices. `changesTo(line)` gives other forms of a line. */
async function unnoticed(requests, changesTo) {
  const lines = RULES.split("\n");
  const missed = [];
  for (const [index, line] of lines.entries()) {
    for (const changed of changesTo(line)) {
      await loadRules(lines.with(index, changed).join("\n"));
      if (!(await misjudgesOne(requests, line)))
        missed.push(`line ${index + 1}: ${changed.trim()}`);
    }
  }
  return missed;
}

const countOf = (changesTo) => RULES.split("\n").flatMap(changesTo).length;

test("taking any one condition out of the rules lets a refused request in", async () => {
  // The line with affectedKeys returns a set of fields, not a verdict.
  const withoutCondition = (line) =>
    CONDITION.test(line) && !line.includes("affectedKeys")
      ? [line.replace(CONDITION, "$1true$3")]
      : [];
  assert.equal(countOf(withoutCondition), RULES.match(/&&|return |: if /g).length - 1);
  const refused = cases.filter(({ allowed }) => !allowed);
  assert.deepEqual(await unnoticed(refused, withoutCondition), []);
});

test("taking either side out of an alternative keeps an allowed request out", async () => {
  const withOneSide = (line) =>
    EITHER.test(line) ? ["$1$2$4", "$1$3$4"].map((kept) => line.replace(EITHER, kept)) : [];
  assert.equal(countOf(withOneSide), 2 * RULES.match(/\|\|/g).length);
  const allowed = cases.filter((request) => request.allowed);
  assert.deepEqual(await unnoticed(allowed, withOneSide), []);
});
