import { StyleSheet, View, useWindowDimensions } from "react-native";
import { usePalette } from "../../hooks/usePalette.js";
import EmptyState from "../EmptyState.js";
import EntryStill from "../EntryStill.js";
import IconSquare from "../IconSquare.js";
import PictureFan from "../PictureFan.js";

/** How a commit went: the first of the `entries` that it saved, over a `title` and a `hint`. */
export default function SavedDays({ entries, isClean, ...texts }) {
  const { page } = usePalette();
  const { height } = useWindowDimensions();
  const [icon, tone] = isClean ? ["checkmark", "success"] : ["alert", "warning"];
  const pictures = entries.slice(0, 3).map((entry) => <EntryStill key={entry.id} entry={entry} />);
  const art = pictures.length > 0 && (
    <View style={styles.art}>
      <PictureFan pictures={pictures} width={height * 0.32} />
      <View style={[styles.seal, { backgroundColor: page }]}>
        <IconSquare name={icon} size={40} tone={tone} round />
      </View>
    </View>
  );
  return <EmptyState {...{ icon, tone, art }} {...texts} />;
}

const styles = StyleSheet.create({
  art: { alignSelf: "stretch", alignItems: "center", marginTop: -24 },
  seal: { position: "absolute", bottom: -4, padding: 3, borderRadius: 23 },
});
