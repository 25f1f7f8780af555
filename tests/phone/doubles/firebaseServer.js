// Firebase's REST calls, for tests of what the phone does around the real SDK. It accepts any code
// and has no rules. tests/firebase and the browser tests check the same calls on the emulators.

// Jest cannot load this one file of Firebase's, which does no more than this.
jest.mock("../../../node_modules/@firebase/util/dist/postinstall.mjs", () => ({
  getDefaultsFromPostinstall() {},
}));

const APPLE_EMAIL = "hidden@privaterelay.appleid.com";

const encode = (json) => Buffer.from(JSON.stringify(json)).toString("base64url");
const idOf = (email) => email.replace(/\W/g, "-");

function sessionOf(email) {
  const iat = Math.floor(Date.now() / 1000);
  const idToken = `${encode({ alg: "none" })}.${encode({ sub: idOf(email), email, iat, exp: iat + 3600 })}.`;
  return { localId: idOf(email), email, idToken, refreshToken: "secret-token", expiresIn: "3600" };
}

const ANSWERS = {
  sendOobCode: ({ email }) => ({ email }),
  signInWithEmailLink: ({ email }) => sessionOf(email),
  signInWithIdp: () => sessionOf(APPLE_EMAIL),
  revokeToken: () => ({}),
  lookup({ idToken }) {
    const { sub, email } = JSON.parse(Buffer.from(idToken.split(".")[1], "base64url"));
    const providerId = email === APPLE_EMAIL ? "apple.com" : "password";
    return { users: [{ localId: sub, email, providerUserInfo: [{ providerId }] }] };
  },

  batchGet: ({ documents }) => documents.map((missing) => ({ missing, readTime: new Date() })),
  commit: () => ({}),

  readTier: () => ({ result: { isPro: false, proExpiresAt: null } }),
  listPlans: () => ({ result: ["monthly", "yearly"].map((id) => ({ id, forSale: true })) }),
  purchase: () => ({ result: { isPro: true, proExpiresAt: new Date(Date.now() + 1e9) } }),
  isAccountGone: () => ({ result: false }),
  deleteAccount: () => ({ result: null }),
};

/**
 * Takes the place of `fetch`. `received` has the last body of each call by name. A test may set
 * `refusal` to one of Firebase's error names, or `delay` to a promise that answers wait for.
 */
export function serveFirebase() {
  const server = { received: {}, refusal: null, delay: null };
  globalThis.fetch = async (url, { body }) => {
    const [, name] = /(\w*)(\?|$)/.exec(url);
    if (!ANSWERS[name]) throw new TypeError("Network request failed");
    server.received[name] = JSON.parse(body);
    await server.delay;
    const error = server.refusal && { message: server.refusal };
    const text = JSON.stringify(error ? { error } : ANSWERS[name](JSON.parse(body)));
    return { ok: !error, status: error ? 400 : 200, json: async () => JSON.parse(text) };
  };
  return server;
}
