import RecapBuilderScreen from "./RecapBuilderScreen.js";
import RecapResultScreen from "./RecapResultScreen.js";
import SaveAllScreen from "./SaveAllScreen.js";

export const routes = [
  { name: "RecapBuilder", component: RecapBuilderScreen },
  { name: "RecapResult", component: RecapResultScreen },
  { name: "SaveAll", component: SaveAllScreen },
];
