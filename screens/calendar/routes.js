import { keepCoveredScreensLaidOut } from "../coveredScreens";
import HomeScreen from "./HomeScreen.js";

keepCoveredScreensLaidOut();

export const routes = [{ name: "Calendar", component: HomeScreen }];
