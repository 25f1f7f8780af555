// The link against the page's real server, with strings carried as a WebView carries them.
import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import fc from "fast-check";
import { createPageLink } from "../../services/page/link.js";
import { failure } from "../../utils/errors.js";
import { CHUNK_LENGTH } from "../../video/page/peer.js";
import { serveJobs } from "../../video/page/serve.js";

const forever = () => new Promise(() => {});

function linkTo(t, jobs, options) {
  const pages = [];
  const carried = [];
  function open({ onMessage, onGone }) {
    const page = { isOpen: true, kill: onGone };
    const carry = (deliver) => (text) => {
      carried.push(text);
      setImmediate(() => page.isOpen && deliver(Buffer.from(text).toString()));
    };
    const allJobs = { echo: async (params) => params, ...jobs };
    const receive = serveJobs({ jobs: allJobs, send: carry(onMessage), features: { wasm: true } });
    pages.push(page);
    return { send: carry(receive), close: () => (page.isOpen = false) };
  }
  const link = createPageLink({ open, ...options });
  t.after(link.close);
  return { link, pages, carried };
}

test("any text crosses whole, in acknowledged chunks, wherever a chunk ends", async (t) => {
  const { link, carried } = linkTo(t);
  const crossing = fc.asyncProperty(fc.nat(90), fc.string({ unit: "binary" }), async (gap, end) => {
    const text = "a".repeat(CHUNK_LENGTH - 100 - gap) + "🎬".repeat(100) + end;
    const both = [link.call("echo", { text }), link.call("echo", { text: end })];
    assert.deepEqual(await Promise.all(both), [{ text }, { text: end }]);
  });
  await fc.assert(crossing, { seed: 7, numRuns: 12 });
  assert.ok(carried.every((text) => text.length <= CHUNK_LENGTH + 1));
  const count = (mark) => carried.filter((text) => text[0] === mark).length;
  assert.deepEqual([count("+"), count("!")], [24, 24]);
});

test("a job calls back, and an expected failure keeps its code both ways", async (t) => {
  const { link, pages } = linkTo(t, { relay: (params, host) => host.work(params) });
  assert.equal(await link.call("relay", 20, { host: { work: (number) => number + 1 } }), 21);
  const work = () => Promise.reject(failure("diskFull", "Full.", { bytes: 1 }));
  const refusal = { code: "diskFull", details: { bytes: 1 }, expected: true };
  await assert.rejects(link.call("relay", 0, { host: { work } }), refusal);
  await assert.rejects(link.call("constructor"), /no job named "constructor"/);
  assert.equal(pages.length, 1);
});

test("cancelling stops the job in the page, after its callback has ended", async (t) => {
  const controller = new AbortController();
  const steps = [];
  const { link } = linkTo(t, {
    async loop(_, host) {
      for (;;) {
        await host.step();
        host.checkpoint();
        steps.push("went on");
      }
    },
  });
  async function step() {
    controller.abort();
    await pause(20);
    steps.push("callback");
  }
  const call = link.call("loop", null, { signal: controller.signal, host: { step } });
  await assert.rejects(call, { code: "cancelled" });
  assert.deepEqual(steps, ["callback"]);
  await link.call("echo");
  assert.deepEqual(steps, ["callback"]);
});

test("a job is run again on a fresh page when its page dies, three times at most", async (t) => {
  const { link, pages } = linkTo(t, {
    async fragile({ survivesOn }) {
      if (pages.length === survivesOn) return "done";
      pages.at(-1).kill();
      return forever();
    },
  });
  assert.equal(await link.call("fragile", { survivesOn: 2 }), "done");
  await assert.rejects(link.call("fragile", {}), { code: "pageLost" });
  assert.deepEqual(
    pages.map((page) => page.isOpen),
    [false, false, false, false],
  );
});

test("a silent page is replaced, but not while the OS has paused it", async (t) => {
  let isPaused = true;
  const { link, pages } = linkTo(
    t,
    { stall: async () => (pages.length === 1 ? forever() : "done") },
    { isPaused: () => isPaused, limits: { silenceMs: 30 } },
  );
  const call = link.call("stall");
  await pause(200);
  assert.equal(pages.length, 1);
  isPaused = false;
  assert.equal(await call, "done");
});

test("a page that waits for the app is not silent", async (t) => {
  const jobs = { relay: (_, host) => host.slow() };
  const { link, pages } = linkTo(t, jobs, { limits: { silenceMs: 30 } });
  assert.equal(
    await link.call("relay", null, { host: { slow: () => pause(200, "late") } }),
    "late",
  );
  assert.equal(pages.length, 1);
});

test("a worn page is replaced between jobs, never during one", async (t) => {
  let runs = 0;
  const jobs = { slow: () => pause(50, ++runs) };
  const { link, pages } = linkTo(t, jobs, { limits: { recycleAfterCharacters: 1000 } });
  const slow = link.call("slow");
  await link.call("echo", "x".repeat(1000));
  assert.equal(await link.call("echo", "next"), "next");
  assert.deepEqual([await slow, pages.length], [1, 2]);
});

test("an idle page is closed, and the next call loads another", async (t) => {
  const { link, pages } = linkTo(t, {}, { limits: { idleMs: 10 } });
  assert.deepEqual(await link.features(), { wasm: true });
  await pause(50);
  assert.equal(pages[0].isOpen, false);
  assert.equal(await link.call("echo", 1), 1);
});
