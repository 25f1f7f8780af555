import { Image, Text, VStack } from "@expo/ui/swift-ui";
import {
  aspectRatio,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  resizable,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";

/** Compiled to a string that runs apart from the app, so it can use only its props and Expo UI. */
const IosWidget = (props) => {
  "widget";
  // The placeholder has no props. Without a background, iOS would draw a warning in its place.
  if (!props.link) {
    return (
      <VStack modifiers={[containerBackground("clear", "widget")]}>
        <Image systemName="video.badge.plus" size={40} />
      </VStack>
    );
  }
  const inks = props.inks;
  return (
    <VStack
      spacing={4}
      modifiers={[containerBackground(inks.page, "widget"), widgetURL(props.link)]}
    >
      {props.picture ? (
        <Image
          uiImage={props.picture}
          modifiers={[
            resizable(),
            aspectRatio({ contentMode: "fill" }),
            frame({ width: 72, height: 72 }),
            clipShape("roundedRectangle", 14),
          ]}
        />
      ) : (
        <Image
          systemName={props.captured ? "checkmark.circle.fill" : "plus.circle.fill"}
          color={props.captured ? inks.success : inks.brandText}
          size={44}
        />
      )}
      <Text modifiers={[font({ size: 12 }), foregroundStyle(inks.hintText)]}>{props.title}</Text>
      <Text modifiers={[font({ size: 16, weight: "bold" }), foregroundStyle(inks.text)]}>
        {props.state}
      </Text>
    </VStack>
  );
};

export default IosWidget;
