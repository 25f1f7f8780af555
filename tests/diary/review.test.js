import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { daysFromTo } from "../../diary/days.js";
import * as reviews from "../../diary/review.js";

const DAYS = daysFromTo("2024-02-25", "2024-03-04");
const check = (...property) => fc.assert(fc.property(...property), { seed: 28, numRuns: 200 });

const momentOn = (dayKey, startMs) => ({ dayKey, fingerprint: "clip", startMs, durationMs: 1000 });

function proposalOn(dayKey, starts, ticked = starts.length > 0) {
  const moments = starts.map((startMs) => momentOn(dayKey, startMs));
  const reason = moments.length > 0 ? "screenRecording" : "nothingFilmed";
  return { dayKey, moments, ticked, emptyReason: ticked ? null : reason, problems: [] };
}

const anyDay = fc.constantFrom(...DAYS);
const anyProposal = fc
  .tuple(anyDay, fc.uniqueArray(fc.nat(9), { maxLength: 4 }), fc.boolean())
  .map(([dayKey, starts, ticked]) => proposalOn(dayKey, starts, ticked && starts.length > 0));
const anyProposals = fc.uniqueArray(anyProposal, { selector: ({ dayKey }) => dayKey });
const anyEdit = fc.oneof(
  fc.tuple(fc.constantFrom("toggleDay", "swapDay"), anyDay),
  fc.tuple(fc.constant("tickAll"), fc.boolean()),
  anyDay.map((dayKey) => ["adjustDay", dayKey, momentOn(dayKey, 500)]),
);
const anyStep = fc.oneof(
  anyEdit,
  fc.tuple(fc.constant("withProposals"), anyProposals),
  fc.tuple(fc.constantFrom("expectDays", "withoutDays"), fc.subarray(DAYS)),
);

const frozen = (review) => Object.freeze(review.map(Object.freeze));
const apply = (review, steps) =>
  steps.reduce((state, [name, ...args]) => reviews[name](frozen(state), ...args), review);
const anyReview = fc
  .tuple(anyProposals, fc.array(anyStep))
  .map(([proposals, steps]) => apply(reviews.withProposals([], proposals), steps));

test("after any steps the days are in order, once each, and a commit has one moment a ticked day", () => {
  check(anyReview, (review) => {
    const keys = review.map((day) => day.dayKey);
    assert.deepEqual(keys, [...new Set(keys)].sort());
    assert.deepEqual(
      reviews.tickedMoments(review).map((moment) => moment.dayKey),
      review.filter((day) => day.ticked).map((day) => day.dayKey),
    );
  });
});

test("an untouched review saves each ticked proposal's best moment and declines nothing", () => {
  check(anyProposals, (proposals) => {
    const review = reviews.withProposals(reviews.expectDays([], DAYS), proposals);
    const best = proposals.filter(({ ticked }) => ticked).map(({ moments }) => moments[0]);
    assert.deepEqual(new Set(reviews.tickedMoments(review)), new Set(best));
    assert.deepEqual(reviews.declinedMoments(review), []);
    assert.equal(reviews.hasOwnChoices(review), false);
    assert.equal(reviews.pendingDays(review).length, DAYS.length - proposals.length);
  });
});

test("every scanned day either offers a moment or says why it is empty", () => {
  check(anyProposals, fc.array(anyEdit), (proposals, edits) => {
    const review = apply(reviews.withProposals([], proposals), edits);
    const explained = reviews.emptyDaysByReason(review).flatMap(({ dayKeys }) => dayKeys);
    const offered = review.filter(reviews.shownMoment).map((day) => day.dayKey);
    assert.deepEqual(
      [...explained, ...offered].sort(),
      proposals.map(({ dayKey }) => dayKey).sort(),
    );
  });
});

test("a second scan never changes the moment or the tick that the user chose", () => {
  check(anyReview, anyProposals, (review, proposals) => {
    const rescanned = reviews.withProposals(reviews.expectDays(review, DAYS), proposals);
    for (const day of review.filter(({ seen }) => seen.length > 0)) {
      const after = reviews.dayOf(rescanned, day.dayKey);
      assert.equal(after.ticked, day.ticked);
      assert.equal(reviews.shownMoment(after), reviews.shownMoment(day));
    }
  });
});

test("changing one day leaves every other day the same object", () => {
  check(anyReview, fc.constantFrom("toggleDay", "swapDay"), anyDay, (review, change, dayKey) => {
    reviews[change](review, dayKey).forEach((day, index) => {
      if (day.dayKey !== dayKey) assert.equal(day, review[index]);
    });
  });
});

test("swapping shows each of a day's moments once, then the first again", () => {
  check(
    anyProposal.filter(({ moments }) => moments.length > 0),
    (proposal) => {
      let review = reviews.withProposals([], [proposal]);
      const shown = proposal.moments.flatMap(() => {
        review = reviews.swapDay(review, proposal.dayKey);
        return reviews.tickedMoments(review);
      });
      assert.deepEqual(shown, [...proposal.moments.slice(1), proposal.moments[0]]);
    },
  );
});

test("no day is both saved and declined", () => {
  check(anyReview, (review) => {
    const saved = new Set(reviews.tickedMoments(review).map((moment) => moment.dayKey));
    assert.ok(reviews.declinedMoments(review).every((moment) => !saved.has(moment.dayKey)));
  });
});

test("deselecting a day declines the moments that the user saw, and no others", () => {
  const [dayKey] = DAYS;
  const swapped = reviews.swapDay(
    reviews.withProposals([], [proposalOn(dayKey, [1, 2, 3])]),
    dayKey,
  );
  assert.equal(reviews.hasOwnChoices(swapped), true);
  const declined = reviews.declinedMoments(reviews.toggleDay(swapped, dayKey));
  assert.deepEqual(
    declined.map((moment) => moment.startMs),
    [1, 2],
  );
});

test("a reel visits every ticked day in order, in either direction, and goes round only if asked", () => {
  check(anyReview, fc.constantFrom(1, -1), (review, step) => {
    const ticked = review.filter((day) => day.ticked);
    if (step < 0) ticked.reverse();
    ticked.forEach(({ dayKey }, index) => {
      const after = (wrap) => reviews.neighbourOf(review, dayKey, { step, wrap });
      assert.equal(after(false), ticked[index + 1] ?? null);
      assert.equal(after(true), ticked.length > 1 ? ticked[(index + 1) % ticked.length] : null);
    });
  });
});
