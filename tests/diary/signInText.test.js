import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { codeInLink, readCode, readEmail } from "../../diary/account/signInText.js";

const SEEDED = { seed: 6 };
const padding = fc.string({ unit: fc.constantFrom(" ", "\n", "\u00a0", "\u200e", "\u202c") });

test("an address is the same however it was typed or copied", () => {
  const typed = fc.mixedCase(fc.constant("maria.o'neil+diary@mail.example.com"));
  fc.assert(
    fc.property(padding, typed, padding, (before, email, after) => {
      assert.equal(readEmail(before + email + after), email.toLowerCase());
    }),
    SEEDED,
  );
  fc.assert(
    fc.property(fc.emailAddress(), (email) => readEmail(email) === email),
    SEEDED,
  );
  for (const text of [
    "",
    "maria",
    "a@b",
    "a@b..c",
    "a@b@c.d",
    "a b@c.d",
    `${"a".repeat(255)}@b.c`,
  ]) {
    assert.throws(() => readEmail(text), { code: "badEmail" }, text);
  }
});

test("a code is found alone, or in a link however often it was wrapped or broken", () => {
  const wrap = (link) => `https://scanner.example/?url=${encodeURIComponent(link)}&id=1`;
  const codes = fc.stringMatching(/^[\w-]{54}$/);
  fc.assert(
    fc.property(codes, fc.nat(3), fc.nat(150), padding, (code, wraps, at, gap) => {
      let link = `https://app.example/__/auth/action?mode=signIn&oobCode=${code}&apiKey=key`;
      for (let count = 0; count < wraps; count += 1) link = wrap(link);
      assert.equal(codeInLink(link), code);
      assert.equal(readCode(link.slice(0, at) + gap + link.slice(at)), code);
      assert.equal(readCode(gap + code + gap), code);
    }),
    SEEDED,
  );
  assert.equal(codeInLink("dailyvideodiary://today"), null);
  for (const text of ["", " ", "https://example.com/?code=1", "abc&mode=resetPassword"]) {
    assert.throws(() => readCode(text), { code: "badCode" }, text);
  }
});
