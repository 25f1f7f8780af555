import { ScrollView, StyleSheet } from "react-native";
import DayStrip from "../../components/reel/DayStrip.js";
import ReelStage from "../../components/reel/ReelStage.js";
import { useReel } from "../../components/reel/useReel.js";
import { GUTTER, radii } from "../../theme/scales.js";

/** The month's ticked days as one reel, in place of the grid. */
export default function MonthReel({ run }) {
  const reel = useReel(run);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ReelStage
        reel={reel}
        review={run.review}
        locked={run.phase === "saving"}
        style={styles.stage}
      />
      <DayStrip review={run.review} reel={reel} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingTop: 4 },
  stage: { flexGrow: 1, minHeight: 220, marginHorizontal: GUTTER, borderRadius: radii.card },
});
