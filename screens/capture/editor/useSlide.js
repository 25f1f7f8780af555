import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";

/**
 * A finger on a timeline. `onGrab(x)` is called with its place in the view, and returns the function
 * that then takes each distance from that place, starting with 0. `onRelease` ends it.
 */
export function useSlide({ onGrab, onRelease }) {
  const [follower] = useState(createFollower);
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, absoluteX }) => follower.begin(absoluteX, onGrab(x)))
    .onUpdate(follower.move)
    .onEnd((event, isLifted) => isLifted && follower.move(event))
    .onFinalize(onRelease);
}

/** A pan's own translation leaves out the distance that it took to recognise it. */
function createFollower() {
  let follow;
  return {
    begin(fromX, onMove) {
      follow = (toX) => onMove(toX - fromX);
      follow(fromX);
    },
    move: ({ absoluteX }) => follow(absoluteX),
  };
}
