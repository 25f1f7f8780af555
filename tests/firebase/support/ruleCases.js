// Every request that the rules are judged on: `{ name, allowed, who, stored, act(database) }`.
// `who` makes the request, and `stored` maps paths to the documents that exist before it.
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from "firebase/firestore/lite";

const EMAIL = "owner@example.com";
const USER = "users/owner";
const PAST = new Date("2020-01-01");
const FUTURE = new Date("2999-01-01");
const NOW = serverTimestamp();

const owner = { sub: "owner", email: EMAIL };
const PAID = { isPro: true, proExpiresAt: FUTURE };

/** Each caller's token, and the owner's tier while they call. */
export const CALLERS = {
  "signed out": { token: null, tier: PAID },
  stranger: { token: { sub: "stranger", email: EMAIL }, tier: PAID },
  free: { token: owner, tier: {} },
  paid: { token: owner, tier: PAID },
  lapsed: { token: owner, tier: { isPro: true, proExpiresAt: PAST } },
};
const OWNERS = ["free", "paid", "lapsed"];

const RECORDS = {
  journals: { name: "Family", color: "#4FC3F7", sortIndex: 0, createdAt: PAST, deletedAt: null },
  entries: {
    journalId: "one",
    dayKey: "2025-03-14",
    sourceType: "video",
    origin: "manual",
    promptId: null,
    startMs: 4000,
    durationMs: 1500,
    clipStartMs: 4000,
    clipLengthMs: 1500,
    rotation: 90,
    cropRect: { x: 0, y: 0.25, w: 1, h: 0.5 },
    updatedAt: PAST,
    deletedAt: null,
  },
};

const crop = (fields) => ({ cropRect: { ...RECORDS.entries.cropRect, ...fields } });

const GOOD_FIELDS = {
  journals: [{ name: "👨‍👩‍👧‍👦".repeat(40) }, { name: "ي" }, { deletedAt: NOW }],
  entries: [{ promptId: "smile" }, { durationMs: 1000 }, { durationMs: 2000 }],
};

const BAD_FIELDS = {
  journals: [
    ...[{ name: "" }, { name: "x".repeat(601) }, { name: ["Family"] }, { color: "red" }],
    ...[{ sortIndex: "0" }, { createdAt: "2025" }],
  ],
  entries: [
    ...[{ sourceName: "a.mov" }, { sourceAssetId: "ph://1" }, { journalId: "a/b" }],
    ...[{ dayKey: "14.03.2025" }, { sourceType: "photo" }, { origin: "gift" }, { promptId: "a b" }],
    ...[{ startMs: -1 }, { startMs: 0.5 }, { durationMs: 999 }, { durationMs: 2001 }],
    ...[{ clipStartMs: -1 }, { clipLengthMs: -1 }, { rotation: 45 }, { updatedAt: "today" }],
    ...[{ z: 0 }, { x: -0.1 }, { y: 2 }, { w: 2 }, { h: "1" }].map(crop),
  ],
};

const SERVER_FIELDS = [{ isPro: true }, { proExpiresAt: FUTURE }, { role: "admin" }, { other: 1 }];

const get = (path) => (database) => getDoc(doc(database, path));
const list = (path) => (database) => getDocs(collection(database, path));
const group = (kind) => (database) => getDocs(collectionGroup(database, kind));
const set = (path, fields) => (database) => setDoc(doc(database, path), fields);
const merge = (path, fields) => (database) => setDoc(doc(database, path), fields, { merge: true });
const update = (path, fields) => (database) => updateDoc(doc(database, path), fields);
const remove = (path) => (database) => deleteDoc(doc(database, path));

export const cases = [];

/** A path stored as null does not exist. */
function judge(allowed, who, name, act, stored) {
  const user = { email: EMAIL, locale: "en", createdAt: PAST, ...CALLERS[who].tier };
  cases.push({ name: `${who}: ${name}`, allowed, who, act, stored: { [USER]: user, ...stored } });
}
const allow = (...request) => judge(true, ...request);
const refuse = (...request) => judge(false, ...request);

function allowOnly(callers, ...request) {
  for (const who of Object.keys(CALLERS)) judge(callers.includes(who), who, ...request);
}

const show = (fields) => JSON.stringify(fields).slice(0, 70);

const profile = { email: EMAIL, locale: "pt-BR", createdAt: NOW };
const noUser = { [USER]: null };

allowOnly(OWNERS, "get the user", get(USER));
allowOnly(OWNERS, "create the user", set(USER, profile), noUser);
allowOnly(OWNERS, "update the locale", update(USER, { locale: "ar" }));
allowOnly([], "delete the user", remove(USER));
allowOnly([], "list users", list("users"));
allowOnly([], "read the users group", group("users"));
allow("paid", "add a profile to a granted tier", merge(USER, profile), { [USER]: PAID });
allow("free", "create the user with no email", set(USER, { locale: "en" }), noUser);
allow("free", "create the user with no locale", set(USER, { email: EMAIL }), noUser);
refuse("paid", "overwrite the tier with a profile", set(USER, profile), { [USER]: PAID });
refuse("free", "claim another email", update(USER, { email: "other@example.com" }));
refuse("free", "set a locale that is no tag", update(USER, { locale: "x".repeat(65) }));
refuse("free", "back-date createdAt", set(USER, { ...profile, createdAt: PAST }), noUser);
refuse("free", "set createdAt again", update(USER, { createdAt: NOW }));

for (const fields of SERVER_FIELDS) {
  const [name] = Object.keys(fields);
  const without = { [name]: deleteField() };
  allowOnly([], `create with ${name}`, set(USER, { ...profile, ...fields }), noUser);
  allowOnly([], `delete ${name}`, update(USER, without), { [USER]: fields });
  allowOnly([], `merge away ${name}`, merge(USER, without), { [USER]: fields });
  for (const [who, { tier }] of Object.entries(CALLERS)) {
    // Writing the value that is there already would change nothing.
    const other = tier[name] === fields[name] ? { [name]: null } : fields;
    refuse(who, `update ${name}`, update(USER, other));
    refuse(who, `merge ${name}`, merge(USER, other));
  }
}

for (const [kind, record] of Object.entries(RECORDS)) {
  const path = `${USER}/${kind}/one`;
  const absent = { [path]: null };
  const live = { [path]: record };
  const deleted = { [path]: { ...record, deletedAt: PAST } };
  const change = kind === "journals" ? { name: "Travel" } : { rotation: 180 };
  const create = (fields) => set(path, { ...record, ...fields });
  const mark = (deletedAt, fields) => update(path, { ...fields, deletedAt });

  allowOnly(OWNERS, `get ${kind}`, get(path), live);
  allowOnly(OWNERS, `list ${kind}`, list(`${USER}/${kind}`), live);
  allowOnly([], `read the ${kind} group`, group(kind), live);
  allowOnly(["paid"], `create ${kind}`, create(), absent);
  allowOnly(["paid"], `update ${kind}`, update(path, change), live);
  allowOnly(["paid"], `update deleted ${kind}`, update(path, change), deleted);
  allowOnly(["paid"], `change ${kind} while marking them`, mark(NOW, change), live);
  allowOnly([], `delete ${kind}`, remove(path), live);
  allowOnly(OWNERS, `set deletedAt on ${kind}`, mark(NOW), live);
  allowOnly(OWNERS, `clear deletedAt on ${kind}`, mark(null), deleted);
  allowOnly([], `back-date deletedAt on ${kind}`, mark(PAST), live);
  allowOnly([], `post-date deletedAt on ${kind}`, mark(FUTURE), live);
  allowOnly([], `create ${kind} with a back-dated deletedAt`, create({ deletedAt: PAST }), absent);
  allowOnly([], `create ${kind} of deletedAt alone`, merge(path, { deletedAt: NOW }), absent);

  const withTier = (tier) => ({ ...absent, [USER]: tier });
  allow("paid", `create ${kind} on a tier with no end`, create(), withTier({ isPro: true }));
  refuse("free", `create ${kind} with isPro off`, create(), withTier({ ...PAID, isPro: false }));
  refuse("free", `create ${kind} with no user`, create(), withTier(null));
  for (const fields of GOOD_FIELDS[kind]) {
    allow("paid", `create ${kind} with ${show(fields)}`, create(fields), absent);
  }
  for (const fields of [...BAD_FIELDS[kind], ...SERVER_FIELDS]) {
    refuse("paid", `create ${kind} with ${show(fields)}`, create(fields), absent);
  }
}

for (const path of ["plans/one", `${USER}/notes/one`, `${USER}/journals/one/entries/one`]) {
  const stored = { [path]: RECORDS.entries };
  allowOnly([], `get ${path}`, get(path), stored);
  allowOnly([], `write ${path}`, set(path, RECORDS.entries), stored);
}
