import ClipEditorScreen from "./ClipEditorScreen.js";
import ClipPickerScreen from "./ClipPickerScreen.js";
import DayViewerScreen from "./DayViewerScreen.js";

// A swipe back would compete with dragging the picture and the timeline. Over a sheet, iOS would
// make the editor a card that can be pulled down.
function editorOptions({ navigation }) {
  const isOverSheet = navigation.getState().routes.some(({ name }) => name === "Autofill");
  return { gestureEnabled: false, presentation: isOverSheet ? "containedModal" : "card" };
}

export const routes = [
  { name: "ClipPicker", component: ClipPickerScreen },
  { name: "ClipEditor", component: ClipEditorScreen, options: editorOptions },
  { name: "DayViewer", component: DayViewerScreen },
];
