import JournalsScreen from "./JournalsScreen.js";

export const routes = [{ name: "Journals", component: JournalsScreen }];
