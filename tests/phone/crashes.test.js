// The real Bugsnag client, reporting to a server on loopback.
import { once } from "node:events";
import http from "node:http";
import { text } from "node:stream/consumers";
import { runInThisContext } from "node:vm";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { hide as hideSplash } from "expo-splash-screen";
import { Text } from "react-native";
import CrashBoundary from "../../components/CrashBoundary.js";
import { crashes } from "../../services/account/crashes";
import { network } from "../../services/account/network.js";
import { settings } from "../../services/settings.js";
import { removePhoneDisk } from "./doubles/expo-file-system.js";
import { setConnected } from "./doubles/netinfo.js";

jest.mock("@react-native-community/netinfo", () => require("./doubles/netinfo.js"));
jest.mock("expo-crypto", () => require("./doubles/expo-crypto.js"));
jest.mock("expo-file-system", () => require("./doubles/expo-file-system.js"));
jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));
jest.mock("../../components/Icon.js", () => () => null);
jest.mock("../../services/index.js", () => ({
  services: require("../../services/account/crashes"),
}));

const PERSONAL = /maria|Wedding|IMG_0042|Documents|DCIM|Our baby|9j\/4AAQ/i;
const LEAKY =
  'maria@example.com could not add "Our baby"\n    at file:///DCIM/IMG_0042.MOV:1:1\nWedding.mp4';

const nodeFetch = runInThisContext("fetch");
const bodies = [];
const server = http.createServer(async (request, response) => {
  bodies.push(await text(request));
  response.setHeader("Connection", "close").end();
});
const eventually = (check) => waitFor(check, { timeout: 60_000 });

async function nextEvent() {
  await eventually(() => expect(bodies).toHaveLength(1));
  expect(bodies[0]).not.toMatch(PERSONAL);
  return JSON.parse(bodies.pop()).events[0];
}

beforeAll(async () => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  const endpoint = `http://127.0.0.1:${server.address().port}`;
  globalThis.fetch = jest.fn(async (url, options) => {
    expect(url).toBe(endpoint);
    return nodeFetch(url, options);
  });
  settings.bugsnag = { apiKey: "", endpoint };
  globalThis.ErrorUtils.setGlobalHandler(() => {});
});

afterAll(() => {
  setConnected(false);
  server.close();
  removePhoneDisk();
});

test("with no key nothing is watched or sent", () => {
  const handler = globalThis.ErrorUtils.getGlobalHandler();
  crashes.start();
  crashes.report(new Error("Lost"));
  expect(globalThis.ErrorUtils.getGlobalHandler()).toBe(handler);
  expect(fetch).not.toHaveBeenCalled();
});

describe("with a key", () => {
  beforeAll(async () => {
    settings.bugsnag.apiKey = "0".repeat(32);
    crashes.start();
    crashes.tag({ journalId: "open-journal" });
    await network.isOnline();
  });

  test("a failed render is sent with its ids, its code and our frames, and nothing personal", async () => {
    const error = Object.assign(new TypeError(LEAKY, { cause: new Error(LEAKY) }), {
      code: "dayFailed",
      details: { path: "Documents/Wedding.mp4" },
    });
    crashes.report(error, { journalId: "j1", recapId: "r1", journalName: "Our baby" });
    const event = await nextEvent();
    expect(event.metaData).toEqual({ diary: { journalId: "j1", recapId: "r1" } });
    expect(event.breadcrumbs).toEqual([]);
    expect(event.exceptions[0]).toMatchObject({ errorClass: "TypeError", message: "dayFailed" });
    expect(event.exceptions[0].stacktrace[0].file).toBe("crashes.test.js");
  });

  test("an unhandled error is sent, even one that is only text", async () => {
    globalThis.ErrorUtils.getGlobalHandler()(LEAKY, true);
    const event = await nextEvent();
    expect(event.unhandled).toBe(true);
    expect(event.metaData).toEqual({ diary: { journalId: "open-journal" } });
  });

  test("a view that fails to draw is reported, and Retry draws it again", async () => {
    let isBroken = true;
    function Fragile() {
      if (isBroken) throw new RangeError(LEAKY);
      return <Text>Calendar</Text>;
    }
    const log = jest.spyOn(console, "error").mockImplementation(() => {});
    render(
      <CrashBoundary>
        <Fragile />
      </CrashBoundary>,
    );
    log.mockRestore();
    expect((await nextEvent()).exceptions[0].errorClass).toBe("RangeError");
    expect(hideSplash).toHaveBeenCalled();
    isBroken = false;
    fireEvent.press(screen.getByRole("button", { name: "Retry" }));
    expect(screen.getByText("Calendar")).toBeVisible();
  });

  test("the app carries on while the server is down, and the report follows later", async () => {
    const { port } = server.address();
    await once(server.close(), "close");
    fetch.mockClear();
    crashes.report(new Error(LEAKY), { recapId: "late" });
    await eventually(() => expect(fetch).toHaveBeenCalledTimes(2));
    await expect(fetch.mock.results[1].value).rejects.toThrow("fetch failed");

    setConnected(false);
    await once(server.listen(port, "127.0.0.1"), "listening");
    setConnected(true);
    expect((await nextEvent()).metaData.diary.recapId).toBe("late");
  });
});
