import assert from "node:assert/strict";
import { test } from "node:test";
import { tierNow } from "../../diary/tier.js";
import { createLocalBilling } from "../../services/account/billing.js";
import { createNodeFiles } from "../../tools/driver/files.js";
import { createFileStorage } from "../../tools/driver/storage.js";
import { failure } from "../../utils/errors.js";
import { scratchFolder } from "../support/videos.js";

const PAID = { isPro: true, proExpiresAt: "2025-04-01T00:00:00.000Z" };

function newPhone(call) {
  const phone = { userId: "first", nowMs: Date.parse("2025-03-01") };
  const storage = createFileStorage(createNodeFiles(scratchFolder()));
  const clock = { now: () => phone.nowMs };
  phone.billing = createLocalBilling({
    storage,
    clock,
    whose: () => phone.userId,
    cloud: { call },
  });
  return phone;
}

test("tests can set each tier, and a second account has its own", async () => {
  const phone = newPhone();
  for (const tier of ["lapsed", "free", "paid"]) {
    await phone.billing.setTier(tier);
    assert.equal(await tierNow(phone), tier);
  }
  phone.userId = "second";
  assert.equal(await tierNow(phone), "free");
});

test("the tier lapses at proExpiresAt, without asking the server", async (t) => {
  const call = t.mock.fn(async () => PAID);
  const phone = newPhone(call);
  assert.deepEqual(await phone.billing.purchase("monthly"), PAID);
  phone.nowMs = Date.parse(PAID.proExpiresAt) - 1;
  assert.equal(await tierNow(phone), "paid");
  phone.nowMs += 1;
  assert.equal(await tierNow(phone), "lapsed");
  assert.equal(call.mock.callCount(), 1);
});

test("a refused purchase or restore changes nothing", async () => {
  const { billing } = newPhone(() => Promise.reject(failure("purchaseRefused", "No.")));
  await billing.setTier("lapsed");
  const before = await billing.getStatus();
  await assert.rejects(billing.purchase("yearly"), { code: "purchaseRefused" });
  await assert.rejects(billing.restore());
  assert.deepEqual(await billing.getStatus(), before);
});

test("a slow answer from before a purchase does not undo it", async () => {
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  const { billing } = newPhone(async (name) => (name === "purchase" ? PAID : slow));
  const restoring = billing.restore();
  await billing.purchase("monthly");
  answer({ isPro: false, proExpiresAt: null });
  assert.deepEqual(await restoring, PAID);
});
