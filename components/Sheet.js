import { ScrollView, StyleSheet } from "react-native";
import { useQuestion } from "../stores/feedback.js";
import { GUTTER } from "../theme/scales.js";
import SheetFrame from "./SheetFrame.js";
import TopLayer from "./TopLayer";

/** A sheet over the current screen, shown while mounted. A `tall` one leaves scrolling to its list. */
export default function Sheet({ children, ...frame }) {
  const isUnderDialog = useQuestion((state) => Boolean(state.question));
  return (
    <TopLayer label={frame.title} isCovered={isUnderDialog} onClose={frame.onClose}>
      <SheetFrame {...frame}>
        {frame.tall ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </SheetFrame>
    </TopLayer>
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER, paddingTop: 6, gap: 10 } });
