import "./doubles/wholePhone.js";
import { act, renderHook } from "@testing-library/react-native";
import { usePlayingTiles } from "../../components/review/usePlayingTiles.js";

const PLAYERS = 3;
const sixFrom = (first) => Array.from({ length: 6 }, (_, index) => `day ${first + index}`);
const wait = (ms) => act(async () => jest.advanceTimersByTime(ms));

async function openGrid() {
  const grid = renderHook((first) => usePlayingTiles(sixFrom(first), PLAYERS), {
    initialProps: 1,
  });
  await wait(500);
  return grid;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("tiles that scroll past start no player, and those it stops at play", async () => {
  const { result, rerender: scrollTo } = await openGrid();
  expect(result.current.playing).toEqual(["day 1", "day 2", "day 3"]);
  for (let first = 4; first <= 40; first += 3) {
    scrollTo(first);
    await wait(150);
    expect(result.current.playing).toEqual([]);
  }
  await wait(500);
  expect(result.current.playing).toEqual(["day 40", "day 41", "day 42"]);
});

test("a tile that is asked for plays before the list has come to rest", async () => {
  const { result, rerender: scrollTo } = await openGrid();
  scrollTo(10);
  await act(async () => result.current.spotlight("day 12"));
  expect(result.current.playing).toEqual(["day 12"]);
});
