import { webEngine } from "./doubles/react-native-webview.js";
import { render, screen, waitFor } from "@testing-library/react-native";
import { Linking, StyleSheet } from "react-native";
import { page, PageHost } from "../../services/page";
import { CHUNK_LENGTH } from "../../video/page/peer.js";
import { system } from "./doubles/system.js";

const WATCHDOG_MS = 60_000;

/** Lets React mount and replace views while the page works. */
async function outcomeOf(start) {
  let work;
  await waitFor(() => (work ??= Promise.allSettled([start()])), { timeout: 100_000 });
  const [{ value, reason }] = await work;
  return value ?? reason;
}

const echo = (block) => page.call("echo", { block });
let tickWatchdog;

beforeEach(async () => {
  const intervals = jest.spyOn(globalThis, "setInterval");
  render(<PageHost />);
  expect(webEngine.views).toEqual([]);
  await outcomeOf(() => {
    intervals.mockClear();
    const loading = page.features();
    const [[tick, everyMs]] = intervals.mock.calls;
    tickWatchdog = (ms) => Array.from({ length: ms / everyMs }, tick);
    return loading;
  });
  intervals.mockRestore();
});

afterEach(async () => {
  await outcomeOf(page.close);
  await waitFor(() => expect(webEngine.views).toHaveLength(0));
});

afterAll(webEngine.stop);

test("the page is a secure context with codecs, in a view that the system keeps running", async () => {
  expect(await page.features()).toMatchObject({ secure: true, codecs: true, wasm: true });
  const { width, height, opacity, display } = StyleSheet.flatten(screen.toJSON().props.style);
  expect([width, height, opacity > 0, display]).toEqual([1, 1, true, undefined]);
});

test("any text crosses both ways whole, also when it takes several messages", async () => {
  const odd = `"');</script>\\ \u2028 \0 %@ يوم 👨‍👩‍👧`;
  const block = odd.repeat((2.5 * CHUNK_LENGTH) / odd.length);
  expect((await echo(block)).block === block).toBe(true);
});

test("the page can go to no other address, and none is handed to the browser", async () => {
  const others = [
    "https://example.com/",
    "https://localhost/a",
    "file:///a.mov",
    "tel:1",
    "data:,",
  ];
  expect(others.filter((url) => webEngine.views[0].mayGoTo(url))).toEqual([]);
  await echo("");
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("the page may read no files", () => {
  const { props } = webEngine.views[0];
  const grants = Object.keys(props).filter((name) => /File(Access|URLs)|ReadAccess/.test(name));
  expect(grants.filter((name) => props[name])).toEqual([]);
});

test("a job whose process the system ends is run again in a new view", async () => {
  const [first] = webEngine.views;
  const answer = await outcomeOf(() => {
    const work = echo("again");
    first.kill();
    return work;
  });
  expect(answer).toEqual({ block: "again" });
  expect(webEngine.views.map(({ id }) => id)).toEqual([first.id + 1]);
});

test("a silent page is replaced, but time in the background does not count", async () => {
  const [first] = webEngine.views;
  first.isFrozen = true;
  const work = echo("late");
  const viewsAfter = (ms) =>
    outcomeOf(async () => {
      await new Promise((resolve) => setTimeout(resolve, 0));
      tickWatchdog(ms);
      await new Promise((resolve) => setTimeout(resolve, 0));
      return webEngine.views.map(({ id }) => id);
    });

  system.setAppState("background");
  expect(await viewsAfter(10 * WATCHDOG_MS)).toEqual([first.id]);
  system.setAppState("active");
  expect(await viewsAfter(WATCHDOG_MS / 2)).toEqual([first.id]);
  const answer = await outcomeOf(() => {
    tickWatchdog(WATCHDOG_MS / 2);
    return work;
  });
  expect(answer).toEqual({ block: "late" });
  expect(webEngine.views.map(({ id }) => id)).toEqual([first.id + 1]);
});
