import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { DAY_MS } from "../../diary/days.js";
import { monthsAfter } from "../../functions/tier.js";
import { PROJECT_ID } from "../../tools/emulators.js";
import { inProject, run } from "../../tools/project.js";
import { newAccount } from "./support/phone.js";
import { address, deployed, recordsOf, seed, tracesOf } from "./support/server.js";

const FREE = { isPro: false, proExpiresAt: null };
const daysAgo = (days) => new Date(Date.now() - days * DAY_MS);
const daysLeft = ({ proExpiresAt }) => Math.round((Date.parse(proExpiresAt) - Date.now()) / DAY_MS);
const many = (count, path, fields) =>
  Array.from({ length: count }, (_, index) => [`${path}${index}`, fields]);

/** The request of a user who signed in that many minutes ago. */
const requestOf = (uid, minutes, data) => ({
  auth: { uid, token: { auth_time: Date.now() / 1000 - minutes * 60 } },
  data,
});

test("a test purchase makes its caller paid, and a repeat never shortens or doubles it", async () => {
  const { cloud } = await newAccount();
  assert.deepEqual(await cloud.call("readTier"), FREE);
  await assert.rejects(cloud.call("purchase", { planId: "forever" }), /monthly or yearly/);
  const yearly = await cloud.call("purchase", { planId: "yearly" });
  assert.ok(yearly.isPro && [365, 366].includes(daysLeft(yearly)));
  assert.deepEqual(await cloud.call("purchase", { planId: "monthly" }), yearly);
  assert.equal(daysLeft(await cloud.call("purchase", { planId: "yearly" })), daysLeft(yearly));
  assert.deepEqual(monthsAfter(new Date("2025-01-31"), 1), new Date("2025-02-28"));
});

test("outside the emulator no plan is for sale, and a test purchase is refused", async () => {
  const { cloud, userId } = await newAccount();
  const request = requestOf(userId, 0, { planId: "monthly" });
  const plans = await deployed.listPlans.run(request);
  assert.deepEqual(
    plans.map(({ id, forSale }) => `${id} ${forSale}`),
    ["monthly false", "yearly false"],
  );
  await assert.rejects(deployed.purchase.run(request), { details: { refusal: "purchaseRefused" } });
  assert.deepEqual(await cloud.call("readTier"), FREE);
});

test("no caller acts on another user, and a signed-out one acts on nobody", async () => {
  const [caller, other] = [await newAccount(), await newAccount()];
  await seed([[`users/${other.userId}/entries/one`, {}]]);
  const data = { planId: "yearly", uid: other.userId, userId: other.userId };
  for (const name of ["listPlans", "readTier", "purchase", "deleteAccount"]) {
    const url = `http://${address.host}:${address.functionsPort}/${PROJECT_ID}/us-central1/${name}`;
    const headers = { "Content-Type": "application/json" };
    const response = await fetch(url, { method: "POST", headers, body: JSON.stringify({ data }) });
    assert.equal(response.status, 401, name);
    await caller.cloud.call(name, data);
  }
  assert.equal(await other.cloud.call("isAccountGone", data), false);
  assert.deepEqual(await other.cloud.call("readTier"), FREE);
  assert.deepEqual(await tracesOf(other.userId), ["account", "entries"]);

  // The deleted caller's token is still valid, and must not bring a document back.
  await assert.rejects(caller.cloud.call("purchase", data));
  assert.deepEqual(await tracesOf(caller.userId), []);
});

test("deleting a user with 5,000 entries leaves nothing", async () => {
  const { cloud, userId } = await newAccount();
  await seed([
    [`users/${userId}`, { isPro: true }],
    ...many(3, `users/${userId}/journals/j`, {}),
    ...many(5000, `users/${userId}/entries/e`, { journalId: "j0" }),
  ]);
  assert.deepEqual(await tracesOf(userId), ["account", "user", "entries", "journals"]);
  await cloud.call("deleteAccount", null, 70_000);
  assert.deepEqual(await tracesOf(userId), []);
  assert.equal(await cloud.call("isAccountGone", { userId }), true);
});

test("deletion needs a recent sign-in, unless it has begun; the purge finishes one too", async () => {
  const [stale, begun, abandoned] = await Promise.all([1, 2, 3].map(() => newAccount()));
  for (const { userId } of [begun, abandoned]) {
    await seed([
      [`users/${userId}`, { isBeingDeleted: true }],
      [`users/${userId}/entries/one`, {}],
    ]);
  }
  await assert.rejects(deployed.deleteAccount.run(requestOf(stale.userId, 6)), {
    details: { refusal: "signInAgain" },
  });
  await deployed.deleteAccount.run(requestOf(begun.userId, 6));
  assert.deepEqual(await tracesOf(begun.userId), []);
  await deployed.purge.run({});
  assert.deepEqual(await tracesOf(abandoned.userId), []);
  assert.deepEqual(await tracesOf(stale.userId), ["account"]);
});

test("the purge takes day 31 and spares day 29, over several pages", async () => {
  const [{ userId }, other] = [await newAccount(), await newAccount()];
  const user = `users/${userId}`;
  await seed([
    [`${user}/journals/live`, { deletedAt: null }],
    [`${user}/journals/day29`, { deletedAt: daysAgo(29) }],
    [`${user}/journals/day31`, { deletedAt: daysAgo(31) }],
    [`${user}/entries/live`, { journalId: "live", deletedAt: null }],
    [`${user}/entries/day29`, { journalId: "live", deletedAt: daysAgo(29) }],
    [`${user}/entries/inDay29`, { journalId: "day29", deletedAt: null }],
    [`${user}/entries/inDay31`, { journalId: "day31", deletedAt: null }],
    ...many(450, `${user}/entries/day31-`, { journalId: "live", deletedAt: daysAgo(31) }),
    [`users/${other.userId}/entries/sameJournalId`, { journalId: "day31", deletedAt: null }],
  ]);
  await deployed.purge.run({});
  assert.deepEqual(Object.keys(await recordsOf(userId, "journals")), ["day29", "live"]);
  assert.deepEqual(Object.keys(await recordsOf(userId, "entries")), ["day29", "inDay29", "live"]);
  assert.deepEqual(Object.keys(await recordsOf(other.userId, "entries")), ["sameJournalId"]);

  // The emulator needs no index, but a deployed purge fails without these.
  const { fieldOverrides } = JSON.parse(fs.readFileSync(inProject("firestore.indexes.json")));
  assert.deepEqual(
    fieldOverrides.map(
      (one) => `${one.collectionGroup}.${one.fieldPath} ${one.indexes[0].queryScope}`,
    ),
    ["entries.deletedAt COLLECTION_GROUP", "journals.deletedAt COLLECTION_GROUP"],
  );
});

test("the operator's script grants and ends the tier, and refuses a day that is none", async () => {
  const { cloud, email } = await newAccount();
  const script = [inProject("functions", "setTier.js"), "--project", PROJECT_ID, "--email", email];
  const setTier = (...options) => run(process.execPath, [...script, ...options], { quiet: true });
  await assert.rejects(setTier("--until", "2999-02-30"), /must be a day/);
  await setTier("--until", "2999-12-31");
  assert.deepEqual(await cloud.call("readTier"), {
    isPro: true,
    proExpiresAt: "2999-12-31T23:59:59.999Z",
  });
  await setTier("--end");
  const ended = await cloud.call("readTier");
  assert.deepEqual([ended.isPro, Math.abs(daysLeft(ended))], [false, 0]);
});
