import { after, test } from "node:test";
import { closeSite, site } from "./site.js";
import { screenshot } from "./app.js";

after(closeSite);

/** A test whose pages are closed afterwards. If it fails, each is first saved as a screenshot. */
export function browserTest(name, ...rest) {
  const body = rest.pop();
  return test(name, ...rest, async (context) => {
    const { browser } = await site();
    try {
      await body(context);
    } catch (error) {
      const pages = browser.contexts().flatMap((each) => each.pages());
      const stem = `failed-${name.replace(/\W+/g, "-").slice(0, 60)}`;
      await Promise.allSettled(pages.map((page, index) => screenshot(page, `${stem}-${index}`)));
      throw error;
    } finally {
      await Promise.all(browser.contexts().map((each) => each.close()));
    }
  });
}
