import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { deleteAccount, finishDeletions } from "../../diary/account/deletion.js";
import { saveProfile } from "../../diary/account/profile.js";
import { failure } from "../../utils/errors.js";
import { inspect } from "../support/faultyDiary.js";
import { backedUpPhone, DAYS } from "./support/backup.js";
import { newAppleSheet, newPhone } from "./support/phone.js";
import { database, tracesOf } from "./support/server.js";

const EVERYTHING = ["account", "user", "entries", "journals"];

async function subscriber(t) {
  const phone = await backedUpPhone(t);
  await phone.holds([await phone.save("a.mp4", DAYS[0])]);
  const closeDiary = () => phone.backup.stop().then(phone.book.close);
  return Object.assign(phone, {
    remove: (keepDiary) => deleteAccount(phone, { keepDiary, closeDiary }),
    startAgain: () => finishDeletions(phone, { closeDiary }),
    leftOnPhone: () =>
      fs
        .readdirSync(phone.place.dataDir, { recursive: true })
        .filter((name) => name.includes(phone.userId)),
  });
}

/** Makes the next `deleteAccount` end in `code`, whether or not the server `hears` of it. */
function spoilDeletion(t, { cloud }, code, { hears }) {
  const { call } = cloud;
  const spoilt = t.mock.method(cloud, "call", async (name, ...rest) => {
    if (name !== "deleteAccount") return call(name, ...rest);
    spoilt.mock.restore();
    if (hears) await call(name, ...rest);
    throw failure(code, code);
  });
}

test("deleting an account and erasing its diary leaves nothing on the server or the phone", async (t) => {
  const phone = await subscriber(t);
  await saveProfile(phone, "en-GB");
  await saveProfile(phone, "ar-EG");
  const user = (await database.doc(`users/${phone.userId}`).get()).data();
  assert.deepEqual([user.email, user.locale, user.isPro], [phone.email, "ar-EG", true]);

  await phone.remove(false);
  assert.deepEqual(await tracesOf(phone.userId), []);
  assert.deepEqual(phone.leftOnPhone(), []);
  assert.equal(phone.auth.user(), null);
});

test("a kept diary passes to the next account, without its backup", async (t) => {
  const phone = await subscriber(t);
  const { clip } = (await inspect(phone, phone.place))[DAYS[0]];
  await phone.remove(true);
  const heir = await newPhone(phone.place);
  const inherited = (await inspect(heir, heir.place))[DAYS[0]];
  assert.deepEqual([inherited.clip, inherited.backupState], [clip, "none"]);
  assert.deepEqual(phone.leftOnPhone(), []);
});

for (const [lost, hears] of [
  ["reply", true],
  ["request", false],
]) {
  test(`a lost ${lost} erases nothing, and is finished at the next start`, async (t) => {
    const phone = await subscriber(t);
    const before = phone.leftOnPhone();
    spoilDeletion(t, phone, "noAnswer", { hears });
    await assert.rejects(phone.remove(false), { code: "deletionUnconfirmed" });
    assert.deepEqual(phone.leftOnPhone(), before);

    // Firebase signs a deleted user out as the app starts.
    if (hears) await phone.auth.signOut();
    assert.equal(await phone.startAgain(), 1);
    assert.deepEqual([await tracesOf(phone.userId), phone.leftOnPhone()], [[], []]);
    assert.equal(await phone.startAgain(), 0);
  });
}

test("being offline, refused or signed out deletes nothing, then or later", async (t) => {
  const phone = await subscriber(t);
  const before = phone.leftOnPhone();
  phone.network.setOnline(false);
  await assert.rejects(phone.remove(false), { code: "offline" });
  phone.network.setOnline(true);
  assert.equal(await phone.startAgain(), 0);

  spoilDeletion(t, phone, "signInAgain", { hears: false });
  await assert.rejects(phone.remove(false), { code: "signInAgain" });
  assert.equal(await phone.startAgain(), 0);

  spoilDeletion(t, phone, "noAnswer", { hears: false });
  await assert.rejects(phone.remove(false), { code: "deletionUnconfirmed" });
  await phone.auth.signOut();
  assert.equal(await phone.startAgain(), 0);
  assert.deepEqual([await tracesOf(phone.userId), phone.leftOnPhone()], [EVERYTHING, before]);
});

test("closing Apple's sheet deletes nothing, and a grant that cannot be revoked keeps no account", async (t) => {
  const apple = newAppleSheet();
  const phone = await newPhone(undefined, apple);
  const remove = () => deleteAccount(phone, { keepDiary: false, closeDiary: phone.book.close });
  const close = () => Promise.reject(failure("cancelled", "Cancelled."));
  t.mock.method(apple, "authorise", close, { times: 1 });
  await assert.rejects(remove(), { code: "cancelled" });
  assert.equal(await finishDeletions(phone, {}), 0);
  assert.deepEqual(await tracesOf(phone.userId), ["account"]);

  await remove();
  assert.deepEqual(await tracesOf(phone.userId), []);
  // The emulator checks the request against the API's schema, and then answers "not implemented".
  assert.deepEqual(
    phone.crashes.reported.map(({ code }) => code),
    ["auth/revoke-501"],
  );
});
