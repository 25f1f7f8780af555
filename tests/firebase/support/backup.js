import assert from "node:assert/strict";
import { startBackup } from "../../../diary/backup/queue.js";
import { setPaidUntil } from "../../../functions/tier.js";
import { eventually, newPhone } from "./phone.js";
import { recordsOf } from "./server.js";

export const DAYS = ["2025-03-01", "2025-03-02", "2025-03-03", "2025-03-04", "2025-03-05"];
export const BACKOFF_MS = [20, 40, 80];

/** A phone whose backup runs until the test `t` ends. It is paid unless `isFree`. */
export async function backedUpPhone(t, { isFree, patienceMs } = {}) {
  const phone = await newPhone();
  const { backupStore, billing, book, userId } = phone;

  function start() {
    const onStatus = (status) => (phone.status = status);
    phone.backup = startBackup(phone, { backoffMs: BACKOFF_MS, patienceMs, onStatus });
  }

  Object.assign(phone, {
    upgrade: () => billing.purchase("monthly"),
    lapse: () => setPaidUntil(userId, new Date()).then(billing.restore),
    async restart(meanwhile) {
      await phone.backup.stop();
      await meanwhile?.();
      start();
    },
    stateOf: async ({ journalId, dayKey }) => (await book.entry(journalId, dayKey)).backupState,
    reaches: (entry, state) =>
      eventually(async () => assert.equal(await phone.stateOf(entry), state)),

    /** Waits until the backup holds the files and the live records of just these entries. */
    holds: (entries) =>
      eventually(async () => {
        const ids = entries.map(({ id }) => id).sort();
        assert.deepEqual((await backupStore.list()).map(({ entryId }) => entryId).sort(), ids);
        const records = Object.entries(await recordsOf(userId, "entries"));
        assert.deepEqual(
          records.flatMap(([id, { deletedAt }]) => (deletedAt ? [] : id)),
          ids,
        );
        assert.equal(phone.status.waiting, 0);
      }),
  });
  if (!isFree) await phone.upgrade();
  start();
  t.after(async () => {
    await phone.backup.stop();
    assert.deepEqual(phone.crashes.reported, []);
  });
  return phone;
}
