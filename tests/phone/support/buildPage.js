// Jest's global set-up: the app imports the built video page.
export { buildPage as default } from "../../../tools/buildPage.js";
