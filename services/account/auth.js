import {
  EmailAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendSignInLinkToEmail,
  signInWithCredential,
} from "firebase/auth";
import { failure } from "../../utils/errors.js";
import { revokeAppleGrant } from "./appleGrant.js";
import { answerTo, authEmulatorUrl } from "./firebase.js";

const USER_KEY = "session/user";
const SENT_TO_KEY = "session/linkSentTo";

/**
 * Sign-in, over Firebase Authentication.
 *
 * Firebase keeps the tokens, but names their user only after a request that can hang for a minute.
 * So `{ id, email }` is kept in storage too, and that record says who is signed in. Firebase can
 * end a session; it never starts one, not even from a keychain that outlived an uninstall.
 */
export function createAuth({ firebaseAuth, storage, settings, links, apple }) {
  const listeners = new Set();
  let user = null;
  let restoring;

  async function setUser(next) {
    await (next ? storage.setItem(USER_KEY, JSON.stringify(next)) : storage.removeItem(USER_KEY));
    user = next;
    listeners.forEach((listener) => listener(user));
  }

  async function restore() {
    user = JSON.parse(await storage.getItem(USER_KEY));
    if (!user) firebaseAuth.signOut();
    onAuthStateChanged(firebaseAuth, (known) => {
      if (user && known?.uid !== user.id) setUser(null);
    });
  }

  /** Signs in. For someone already signed in, it proves afresh that the account is theirs. */
  async function present(credential) {
    await firebaseAuth.authStateReady();
    if (user) {
      await reauthenticateWithCredential(firebaseAuth.currentUser, credential);
    } else {
      const { uid, email } = (await signInWithCredential(firebaseAuth, credential)).user;
      await setUser({ id: uid, email });
    }
    await storage.removeItem(SENT_TO_KEY);
  }

  /** Resolves to Apple's one-time code. */
  async function presentApple() {
    const { code, ...proof } = await apple.authorise();
    await answerTo(present(new OAuthProvider("apple.com").credential(proof)));
    return code;
  }

  return {
    /** Reads who is signed in, `{ id, email }` or null, with no network. Call it first. */
    async restore() {
      await (restoring ??= restore());
      return user;
    },

    user: () => user,

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async sendLink(email, language) {
      firebaseAuth.languageCode = language ?? null;
      // Kept first: the mail can arrive although the answer to this request did not.
      await storage.setItem(SENT_TO_KEY, email);
      await answerTo(sendSignInLinkToEmail(firebaseAuth, email, links.destination()));
    },

    /** The address whose link is awaited, or null. It outlives a restart. */
    linkSentTo: () => storage.getItem(SENT_TO_KEY),

    forgetLink: () => storage.removeItem(SENT_TO_KEY),

    watchLinks: (listener) => links.watch(listener),

    async signInWithCode(email, code) {
      // The SDK takes a code only inside a link, of which it reads just the query.
      const link = `${settings.scheme}://?mode=signIn&apiKey=${settings.firebase.apiKey}&oobCode=${code}`;
      try {
        await answerTo(present(EmailAuthProvider.credentialWithLink(email, link)));
      } catch (error) {
        // Firebase calls a code that was sent to another address an invalid email.
        throw error.code === "badEmail" ? failure("badCode", "Code not accepted") : error;
      }
    },

    offersApple: () => apple.isAvailable(),

    signInWithApple: presentApple,

    /** Takes the app off the user's Apple ID, if they signed in with it. It shows Apple's sheet. */
    async leaveApple() {
      await firebaseAuth.authStateReady();
      const known = firebaseAuth.currentUser;
      const usedApple = known?.providerData.some(({ providerId }) => providerId === "apple.com");
      if (!usedApple || !(await apple.isAvailable())) return;
      const code = await presentApple();
      await answerTo(revokeAppleGrant(settings, { code, idToken: await known.getIdToken() }));
    },

    async signOut() {
      await storage.removeItem(SENT_TO_KEY);
      await setUser(null);
      // Not awaited: on a slow network it waits behind Firebase's start-up request.
      firebaseAuth.signOut();
    },

    /** The emulator sends no mail. This reads the newest code from it; null outside it. */
    emulatorCode: settings.emulator ? (email) => readEmulatorCode(settings, email) : null,
  };
}

async function readEmulatorCode({ emulator, firebase }, email) {
  const url = `${authEmulatorUrl(emulator)}/emulator/v1/projects/${firebase.projectId}/oobCodes`;
  const response = await fetch(url).catch(() => {
    throw failure("noAnswer", "The Auth emulator is not running.");
  });
  const sent = (await response.json()).oobCodes.filter((mail) => mail.email === email).pop();
  if (!sent) throw failure("badCode", "Code not accepted");
  return sent.oobCode;
}
