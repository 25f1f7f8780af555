import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { newAppleSheet, newInstall } from "./support/phone.js";

test("a code works once, and only with its own address", async () => {
  const [{ auth }, second] = [await newInstall(), await newInstall()];
  const email = `${randomUUID()}@example.com`;
  await auth.sendLink(email);
  const code = await auth.emulatorCode(email);
  await assert.rejects(auth.signInWithCode("other@example.com", code), { code: "badCode" });
  assert.equal(auth.user(), null);
  await auth.signInWithCode(email, code);
  assert.deepEqual([auth.user().email, await auth.linkSentTo()], [email, null]);
  await assert.rejects(second.auth.signInWithCode(email, code), { code: "badCode" });
});

test("Apple signs a user in and confirms them again, but another Apple ID does not", async () => {
  const apple = newAppleSheet();
  const { auth } = await newInstall(apple);
  await auth.signInWithApple();
  const user = auth.user();
  assert.equal(user.email, `${apple.sub}@example.com`);
  await auth.signInWithApple();
  apple.sub = randomUUID();
  await assert.rejects(auth.signInWithApple(), { code: "otherAccount" });
  assert.equal(auth.user(), user);
});
