import WelcomeScreen from "./WelcomeScreen.js";

export const routes = [{ name: "Welcome", component: WelcomeScreen }];
