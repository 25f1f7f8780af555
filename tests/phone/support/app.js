// Starts the whole app as a phone does, and steps through its screens in English.
import "../doubles/wholePhone.js";
// gesture-handler's test tools load the library's main entry, which unmounts after each test.
import "@testing-library/react-native/dont-cleanup-after-each";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native/pure";
import { format } from "node:util";
import { Profiler } from "react";
import { AppRegistry } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { nativeFaults } from "./nativeProps.js";

configure({ asyncUtilTimeout: 100_000 });

/** Console warnings and errors, and props that a native view would refuse. */
export const complaints = new Set();
for (const level of ["warn", "error"]) {
  jest.spyOn(console, level).mockImplementation((...words) => complaints.add(format(...words)));
}

let Root;
let commits = 0;
jest.spyOn(AppRegistry, "registerComponent").mockImplementation((_, provide) => (Root = provide()));

export function launchApp() {
  require("../../../index.js");
  render(
    <Profiler id="app" onRender={() => commits++}>
      <Root />
    </Profiler>,
  );
  // The app's work goes on between a test's steps, in real time.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

const laidOut = new WeakSet();
const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 800 } }, persist() {} };

/** Does the native side's part for what is on screen: checks its props, and gives it a size. */
function draw(view = screen.toJSON()) {
  nativeFaults(view).forEach((fault) => complaints.add(fault));
  const { onLayout } = view.props;
  if (onLayout && !laidOut.has(onLayout)) {
    laidOut.add(onLayout);
    onLayout(LAYOUT);
  }
  view.children?.forEach((child) => child.type && draw(child));
}

const textsIn = (view) =>
  typeof view === "string" ? [view] : (view?.children ?? []).flatMap(textsIn);

function withScreen(error) {
  // The steps after this one begin on the wrong screen, so they need not wait.
  configure({ asyncUtilTimeout: 1000 });
  const texts = textsIn(screen.toJSON()).join(" | ");
  throw new Error([error.message, `On screen: ${texts}`, ...complaints].join("\n"));
}

/** Waits until `check` passes, and resolves to what it returns. */
export const eventually = (check) => waitFor(check, { interval: 150 }).catch(withScreen);

/** The last match is the uppermost: a dialog's, or a sheet's. */
function uppermost(wanted, findAll) {
  let searchedAt = null;
  return eventually(() => {
    // A search takes as long as a render, so an unchanged screen is not searched again.
    const found = searchedAt !== commits && findAll().at(-1);
    searchedAt = commits;
    if (!found) throw new Error(`Not on screen: ${wanted}`);
    draw();
    return found;
  });
}

export const see = (text) => uppermost(text, () => screen.queryAllByText(text, { exact: false }));

export const labelled = (label) => uppermost(label, () => screen.queryAllByLabelText(label));

export const marked = (testId) => uppermost(testId, () => screen.queryAllByTestId(testId));

export const control = (name, role = "button") =>
  uppermost(name, () => screen.queryAllByRole(role, { name, disabled: false }));

export const press = async (name, role) => void fireEvent.press(await control(name, role));

export const pressDay = async (dayKey) => fireEvent.press(await marked(`day-${dayKey}`));

export const fill = async (label, text) => fireEvent.changeText(await labelled(label), text);

/** A finger goes down at `x` in a view, moves by `dx` and lifts. */
export async function drag(label, { x, dx }) {
  let detector = await labelled(label);
  while (!detector.props.gesture) detector = detector.parent;
  const at = (place) => ({ x: place, absoluteX: place });
  fireGestureHandler(detector.props.gesture, [
    at(x),
    at(x),
    at(x + dx),
    { ...at(x + dx), state: State.END },
  ]);
}

/** Waits until a video on screen plays, and resolves to its player. */
export const playing = () =>
  uppermost("a playing video", () =>
    screen
      .queryAllByTestId("video")
      .map((view) => view.props.player)
      .filter((player) => player.playing),
  );

export const quitApp = () => act(async () => screen.unmount());
