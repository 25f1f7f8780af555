import PhotoPermissionScreen from "./PhotoPermissionScreen.js";
import PreviewReelScreen from "./PreviewReelScreen.js";

export const routes = [
  { name: "PhotoPermission", component: PhotoPermissionScreen },
  { name: "PreviewReel", component: PreviewReelScreen, options: { animation: "fade" } },
];
