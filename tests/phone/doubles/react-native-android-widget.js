// The library's own JavaScript, over a launcher that has one widget on its home screen.
import { AppRegistry, NativeModules } from "react-native";

const PLACED = { widgetName: "Today", widgetId: 7, width: 140, height: 140 };
let drawn = null;
let headlessTask = null;

NativeModules.AndroidWidget = {
  getWidgetInfo: async (name) => (name === PLACED.widgetName ? [PLACED] : []),
  drawWidgetById: ({ light }) => (drawn = light),
};
jest
  .spyOn(AppRegistry, "registerHeadlessTask")
  .mockImplementation((_key, provide) => (headlessTask = provide()));

export const {
  FlexWidget,
  ImageWidget,
  TextWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} = jest.requireActual("react-native-android-widget");

/** The view tree that the launcher was last given. */
export const androidWidget = () => drawn;

/** Android's periodic update, which runs with the app shut. */
export const wakeAndroidWidget = () => headlessTask({ ...PLACED, widgetAction: "WIDGET_UPDATE" });
