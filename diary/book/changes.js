// Every change to a diary is made here, one at a time, in an order that a kill cannot spoil:
//   1. change.json names the change, and the files that it may leave unowned.
//   2. New files move in from the temporary folder.
//   3. The record is written or removed. From here on the change has happened.
//   4. The files that the record no longer names are removed.
//   5. The index follows.
// Days that are waiting together make one change, and share steps 1 and 5.
import { oneAtATime } from "../../utils/async.js";
import { failure } from "../../utils/errors.js";
import { decode, encode } from "./format.js";
import { mediaPathsOf } from "./layout.js";

const pathsAtStake = ({ before, after }) => [...mediaPathsOf(before), ...mediaPathsOf(after)];

export function createChanges({ files, crashes, layout, records, catalogue }) {
  const inTurn = oneAtATime();
  const listeners = new Set();
  const waiting = [];
  let closed = false;

  const writeLast = (change) => files.writeText(layout.changeFile, encode(change));

  async function removeUnowned(paths, entry) {
    const owned = mediaPathsOf(entry);
    for (const path of paths) if (!owned.includes(path)) await files.remove(path);
  }

  async function tidyAfter({ days = [] }) {
    for (const { journalId, dayKey, paths } of days) {
      const entry = await records.readEntry(journalId, dayKey);
      const damaged = !entry && (await files.size(layout.dayFile(journalId, dayKey)));
      if (!damaged) await removeUnowned(paths, entry);
    }
  }

  /** Finishes or takes back a change that was cut short, and sees those of another browser tab. */
  async function catchUp() {
    const last = decode(await files.readText(layout.changeFile));
    if (!Number.isInteger(last?.number)) {
      // Counting starts at random, so that no index left from an earlier count can match.
      const first = { number: Math.floor(Math.random() * 2 ** 40) };
      await catalogue.load(first, () => writeLast(first));
    } else if (last.number !== catalogue.change()) {
      await catalogue.load(last, () => tidyAfter(last));
    }
  }

  async function begin(days = []) {
    const number = catalogue.change() + 1;
    await writeLast({ number, days });
    return number;
  }

  /**
   * Call it out of turn, so that listeners can make changes of their own. A listener's failure is
   * reported, but cannot fail a change that has happened.
   */
  async function announce(event) {
    const told = await Promise.allSettled([...listeners].map(async (listen) => listen(event)));
    for (const { reason } of told) if (reason && !reason.expected) crashes?.report(reason, {});
  }

  /** Runs `task` on a diary that is up to date, and leaves it so. Call it in turn. */
  async function guarded(task) {
    if (closed) throw failure("cancelled", "The diary has been closed.");
    await catchUp();
    try {
      return await task();
    } catch (error) {
      await catchUp().catch(() => {});
      throw error;
    }
  }

  /** The requests that are waiting, as far as the first that names a day again. */
  function takeWaiting() {
    const names = waiting.map(({ day }) => `${day.journalId} ${day.dayKey}`);
    const repeat = names.findIndex((name, index) => names.indexOf(name) < index);
    return waiting.splice(0, repeat < 0 ? waiting.length : repeat);
  }

  /** Runs `step` on all the requests at once. A failure is that request's alone. */
  const onEach = (requests, step) =>
    Promise.all(requests.map((request) => step(request).catch((error) => (request.error = error))));

  async function changeDays(requests) {
    await onEach(requests, async (request) => {
      request.before = await catalogue.entry(request.day.journalId, request.day.dayKey);
      request.after = request.decide(request.before);
    });
    const due = requests.filter(({ error, before, after }) => !error && after !== before);
    if (due.length === 0) return;

    const number = await begin(due.map((each) => ({ ...each.day, paths: pathsAtStake(each) })));
    let tidied = 0;
    await onEach(due, async ({ before, after, drafts }) => {
      for (const [field, draft] of Object.entries(drafts)) await files.move(draft, after[field]);
      await (after ? records.writeEntry(after) : records.removeEntry(before));
      await removeUnowned(pathsAtStake({ before, after }), after).then(
        () => tidied++,
        () => {},
      );
    });
    // While files may be left over, the index stays a change behind, so that catching up sees to them.
    const isFinished = tidied === due.length;
    await catalogue.setDays(
      isFinished ? number : number - 1,
      due.filter(({ error }) => !error),
    );
    if (!isFinished) await catchUp().catch(() => {});
  }

  /**
   * `decide(before)` returns the day's entry, null to empty it, or `before` to change nothing.
   * `drafts` gives the temporary files that become the entry's `localClipPath` and `thumbnailPath`.
   */
  async function changeDay({ journalId, dayKey }, decide, drafts = {}) {
    const request = { day: { journalId, dayKey }, decide, drafts };
    waiting.push(request);
    await inTurn(async () => {
      if (waiting[0] !== request) return;
      const requests = takeWaiting();
      const changing = guarded(() => changeDays(requests));
      await onEach(requests, () => changing);
    });
    const { error, before, after } = request;
    if (error) throw error;
    if (after !== before) await announce({ type: "entry", before, after });
    return { before, after };
  }

  /** `decide(before)` returns the journal. */
  async function changeJournal(journalId, decide) {
    async function write() {
      const before = catalogue.journals()[journalId] ?? null;
      const after = decide(before);
      const number = await begin();
      await records.writeJournal(after);
      await catalogue.setJournal(number, journalId, after);
      return { type: "journal", before, after };
    }
    const event = await inTurn(() => guarded(write));
    await announce(event);
    return event.after;
  }

  /** Listeners hear of this one beforehand, as afterwards nothing is left to name its entries. */
  async function purgeJournal(journal, entryIds) {
    async function remove() {
      const number = await begin();
      await records.removeJournal(journal);
      await catalogue.setJournal(number, journal.id, null);
    }
    await announce({ type: "journal", before: journal, after: null, entryIds });
    await inTurn(() => guarded(remove));
  }

  return {
    catchUp,
    changeDay,
    changeJournal,
    purgeJournal,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Refuses further changes, and resolves once the one under way has ended. */
    close() {
      closed = true;
      return inTurn(() => {});
    },
  };
}
