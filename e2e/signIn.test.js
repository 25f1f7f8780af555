import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { PROJECT_ID } from "../tools/emulators.js";
import { button, launchApp, press, see } from "./support/app.js";
import { site } from "./support/site.js";
import { browserTest } from "./support/test.js";

const AUTH_REQUESTS = /identitytoolkit|securetoken/;
const PASTE = "Or paste the link or its code";

const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;
const emailField = (page) => page.getByLabel("Email", { exact: true });

/** Asks for a link, and resolves to the mail that would have been sent: `{ oobLink, oobCode }`. */
async function requestMail(page, email) {
  await emailField(page).fill(` ${email.toUpperCase()} `);
  await press(page, "Send sign-in link");
  await see(page, "Check your email");
  const { host, authPort } = (await site()).emulators.address;
  const sent = await fetch(
    `http://${host}:${authPort}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  return (await sent.json()).oobCodes.findLast((mail) => mail.email === email);
}

browserTest(
  "Welcome explains each refusal, takes a pasted link, and the session lasts",
  async () => {
    const { page } = await launchApp();
    const email = newEmail();
    await emailField(page).fill("maria");
    await press(page, "Send sign-in link");
    await see(page, "Enter a valid email address.");

    await page.route(AUTH_REQUESTS, (route) => route.abort());
    await emailField(page).fill(email);
    await press(page, "Send sign-in link");
    await see(page, "Check your connection and try again.");
    assert.equal(await emailField(page).inputValue(), email);
    await page.unroute(AUTH_REQUESTS);

    const others = await requestMail(page, newEmail());
    await press(page, "Change email");
    const { oobLink } = await requestMail(page, email);
    await page.getByLabel(PASTE).fill(others.oobCode);
    await press(page, "Sign in");
    await see(page, "Code not accepted");

    await page.reload();
    await page.getByLabel(PASTE).fill(oobLink);
    await press(page, "Sign in");
    await press(page, "Not now");
    await button(page, "Account").waitFor();

    // A server that never answers holds up neither the calendar nor signing out.
    await page.route(AUTH_REQUESTS, () => {});
    await page.reload();
    await button(page, "Account").click({ timeout: 25_000 });
    await press(page, "Sign out");
    await press(page.getByRole("dialog"), "Sign out");
    await emailField(page).waitFor();
    await page.reload();
    await emailField(page).waitFor();
  },
);

browserTest(
  "the link signs in where it was asked for; elsewhere it asks for the address",
  async () => {
    const [first, second] = [(await launchApp()).page, (await launchApp()).page];
    const email = newEmail();
    await second.goto((await requestMail(first, email)).oobLink);
    await see(second, "Enter your email to finish signing in.");
    await emailField(second).fill(email);
    await press(second, "Sign in");
    await button(second, "Allow access").waitFor();

    await press(first, "Change email");
    await first.goto((await requestMail(first, email)).oobLink);
    await button(first, "Allow access").waitFor();
    assert.equal(new URL(first.url()).search, "");
  },
);
