import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";
import { files } from "../files";
import AndroidWidget from "./AndroidWidget.js";
import { WIDGET_NAME } from "./common.js";

const KEY = "widget";

/** Drawn from storage alone, as Android also asks for it every half hour with the app shut. */
async function renderStored() {
  const day = JSON.parse(await AsyncStorage.getItem(KEY));
  if (!day) return <AndroidWidget title="" state="" />;
  const captured = day.captured && day.fromMs <= Date.now() && Date.now() < day.untilMs;
  return (
    <AndroidWidget
      captured={captured}
      picture={captured && day.picture}
      title={day.texts.today}
      state={captured ? day.texts.captured : day.texts.notYet}
    />
  );
}

registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(await renderStored()));

export const widget = {
  async show({ thumbnail, ...day }) {
    const picture = thumbnail && { uri: await files.uri(thumbnail.path), aspect: thumbnail.aspect };
    await AsyncStorage.setItem(KEY, JSON.stringify({ ...day, picture }));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStored });
  },
};
