import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

const NO_ANCHORING = { disabled: true };
/** In points. This is FlashList's own figure on a phone; in a browser it would draw twice as far. */
const DRAW_AHEAD = 250;

/**
 * A browser reports a layout late, to the handler of an earlier render. FlashList's throws if the
 * list has since shrunk past that render's index, so the report goes to the latest one.
 */
function Cell({ ref, style, onLayout, children }) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  });
  return (
    <View ref={ref} style={style} onLayout={(event) => latest.current(event)}>
      {children}
    </View>
  );
}

/** A FlashList that may shrink at any time. */
export default function LongList(props) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      drawDistance={DRAW_AHEAD}
      maintainVisibleContentPosition={NO_ANCHORING}
      {...props}
    />
  );
}
