import StatsScreen from "./StatsScreen.js";

export const routes = [{ name: "Stats", component: StatsScreen }];
