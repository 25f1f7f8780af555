// The index in AsyncStorage, and its copy in memory.
//
// Opening reads one small value, the contents: the journals, and for each month a bit for every
// filled day and a checksum of that month's own value. A month is read when it is first shown.
// Whatever fails its checksum is read again from the records.
import { createBreather } from "../../utils/async.js";
import { digest } from "../../utils/digest.js";
import { monthKeyOf } from "../days.js";
import { decode, encode } from "./format.js";
import { packMonth, unpackMonth } from "./packing.js";

const NO_ENTRIES = Object.freeze({});
const DAY_SUFFIXES = Array.from({ length: 31 }, (_, bit) => `-${String(bit + 1).padStart(2, "0")}`);

const byDay = (entries) => Object.fromEntries(entries.map((entry) => [entry.dayKey, entry]));
const inOrder = (days) =>
  Object.keys(days)
    .sort()
    .flatMap((dayKey) => days[dayKey] ?? []);
const dayBits = (entries) =>
  entries.reduce((bits, { dayKey }) => bits | (1 << (Number(dayKey.slice(8)) - 1)), 0);

/** `standInJournal(id)` gives the record for a journal that has days but has lost its own. */
export function createCatalogue({ storage, layout, records, standInJournal }) {
  let contents = { change: null, journals: {}, months: {} };
  const loaded = new Map();
  const loading = new Map();
  const filled = new Map();

  /** Notes a month's entries in `months`, and returns its key and value; null removes the key. */
  function noteMonth(months, journalId, monthKey, entries) {
    const key = layout.monthKey(journalId, monthKey);
    const text = entries.length > 0 ? encode({ columns: packMonth(entries) }) : null;
    months[journalId] ??= {};
    if (text) months[journalId][monthKey] = [dayBits(entries), digest(text)];
    else delete months[journalId][monthKey];
    return [key, text];
  }

  /** Never fails: the records are safe, and an index that lags behind them is noticed and mended. */
  async function store(pairs) {
    const breathe = createBreather();
    try {
      for (const [key, text] of pairs) {
        await breathe();
        await (text ? storage.setItem(key, text) : storage.removeItem(key));
      }
      const checksum = digest(JSON.stringify(contents));
      await storage.setItem(layout.contentsKey, encode({ checksum, contents }));
    } catch {}
  }

  async function readContents() {
    const sealed = decode(await storage.getItem(layout.contentsKey));
    const intact = sealed?.contents && sealed.checksum === digest(JSON.stringify(sealed.contents));
    return intact ? sealed.contents : null;
  }

  /** Reads the journals from their records, and every month that `known` does not vouch for. */
  async function rebuild(change, known) {
    const fresh = { change, journals: {}, months: {} };
    const pairs = [];
    for (const id of await records.journalIds()) {
      fresh.months[id] = {};
      for (const monthKey of await records.monthKeys(id)) {
        if (known[id]?.[monthKey]) fresh.months[id][monthKey] = known[id][monthKey];
        else
          pairs.push(noteMonth(fresh.months, id, monthKey, await records.readMonth(id, monthKey)));
      }
      const hasDays = Object.keys(fresh.months[id]).length > 0;
      const journal = (await records.readJournal(id)) ?? (hasDays && standInJournal(id));
      if (journal) fresh.journals[id] = journal;
    }
    return { fresh, pairs };
  }

  /** The keys of months that have been emptied or purged. */
  async function unusedKeys({ months }) {
    const keys = new Set(await storage.getAllKeys());
    for (const [journalId, ofJournal] of Object.entries(months)) {
      for (const monthKey of Object.keys(ofJournal))
        keys.delete(layout.monthKey(journalId, monthKey));
    }
    return [...keys].filter((key) => key.startsWith(layout.monthsPrefix));
  }

  function adopt(next) {
    contents = next;
    for (const cache of [loaded, loading, filled]) cache.clear();
  }

  function setMonth(journalId, monthKey, entries) {
    if (contents.months[journalId]?.[monthKey]?.[0] !== dayBits(entries)) filled.delete(journalId);
    const pair = noteMonth(contents.months, journalId, monthKey, entries);
    loaded.set(pair[0], byDay(entries));
    return pair;
  }

  async function loadMonth(journalId, monthKey) {
    const key = layout.monthKey(journalId, monthKey);
    const text = await storage.getItem(key);
    if (text && digest(text) === contents.months[journalId]?.[monthKey]?.[1]) {
      loaded.set(key, byDay(unpackMonth(decode(text).columns)));
    } else {
      decode(text); // Refuses a newer format before it is overwritten.
      await store([setMonth(journalId, monthKey, await records.readMonth(journalId, monthKey))]);
    }
  }

  /** A month that needs no reading, or else undefined. */
  const peekMonth = (journalId, monthKey) =>
    contents.months[journalId]?.[monthKey]
      ? loaded.get(layout.monthKey(journalId, monthKey))
      : NO_ENTRIES;

  async function month(journalId, monthKey) {
    const key = layout.monthKey(journalId, monthKey);
    while (!peekMonth(journalId, monthKey)) {
      if (!loading.has(key)) {
        loading.set(
          key,
          loadMonth(journalId, monthKey).finally(() => loading.delete(key)),
        );
      }
      await loading.get(key);
    }
    return peekMonth(journalId, monthKey);
  }

  const monthKeys = (journalId) => Object.keys(contents.months[journalId] ?? {}).sort();

  function filledDays(journalId) {
    if (!filled.has(journalId)) {
      const days = new Set();
      for (const monthKey of monthKeys(journalId)) {
        const [bits] = contents.months[journalId][monthKey];
        for (let bit = 0; bit < DAY_SUFFIXES.length; bit++) {
          if (bits & (1 << bit)) days.add(monthKey + DAY_SUFFIXES[bit]);
        }
      }
      filled.set(journalId, days);
    }
    return filled.get(journalId);
  }

  return {
    month,
    entry: async (journalId, dayKey) =>
      (await month(journalId, monthKeyOf(dayKey)))[dayKey] ?? null,
    peekMonth,
    monthKeys,
    filledDays,
    journals: () => contents.journals,
    /** The number of the last change that the index has seen. */
    change: () => contents.change,

    /**
     * Catches up with `last`, the last change that was begun.
     * `beforeMending` runs if that change may not have been finished, once all reading is done.
     */
    async load(last, beforeMending) {
      const stored = await readContents();
      if (stored?.change === last.number) return adopt(stored);
      const known = stored?.change === last.number - 1 ? stored.months : {};
      for (const day of last.days ?? []) delete known[day.journalId]?.[monthKeyOf(day.dayKey)];
      const { fresh, pairs } = await rebuild(last.number, known);
      const unused = await unusedKeys(fresh);
      await beforeMending();
      adopt(fresh);
      await store([...pairs, ...unused.map((key) => [key, null])]);
    },

    /** Each `day`'s month has been read. Its `after` is null if it has been emptied. */
    async setDays(change, changed) {
      const touched = new Map();
      for (const { day, after } of changed) {
        const place = [day.journalId, monthKeyOf(day.dayKey)];
        const key = layout.monthKey(...place);
        if (!touched.has(key)) touched.set(key, { place, days: { ...peekMonth(...place) } });
        touched.get(key).days[day.dayKey] = after;
      }
      contents.change = change;
      await store(
        [...touched.values()].map(({ place, days }) => setMonth(...place, inOrder(days))),
      );
    },

    /** `journal` is null for one that has been purged. */
    async setJournal(change, journalId, journal) {
      const emptied = journal ? [] : monthKeys(journalId);
      const pairs = emptied.map((monthKey) => setMonth(journalId, monthKey, []));
      if (journal) contents.journals[journalId] = journal;
      else for (const table of [contents.journals, contents.months]) delete table[journalId];
      contents.change = change;
      await store(pairs);
    },
  };
}
