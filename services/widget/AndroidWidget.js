import { FlexWidget, ImageWidget, TextWidget } from "react-native-android-widget";
import { TODAY_LINK, WIDGET_COLORS } from "./common.js";

const PICTURE_SIDE = 72;
const { page, text, hintText, brandText, success } = WIDGET_COLORS;

/** `picture` is `{ uri, aspect }`. The library stretches a picture to the size that it is given. */
export default function AndroidWidget({ captured, picture, title, state }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_LINK }}
      accessibilityLabel={state}
      style={styles.card}
    >
      {picture ? (
        <ImageWidget
          image={picture.uri}
          imageWidth={Math.round(PICTURE_SIDE * Math.min(picture.aspect, 1.4))}
          imageHeight={Math.round(PICTURE_SIDE * Math.min(1, 1.4 / picture.aspect))}
          radius={14}
        />
      ) : (
        <TextWidget
          text={captured ? "✓" : "+"}
          style={{ fontSize: 44, color: captured ? success : brandText }}
        />
      )}
      <TextWidget text={title} style={styles.title} />
      <TextWidget text={state} style={styles.state} />
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: "match_parent",
    height: "match_parent",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 20,
    backgroundColor: page,
  },
  title: { fontSize: 12, color: hintText, marginTop: 4 },
  state: { fontSize: 16, fontWeight: "bold", color: text },
};
