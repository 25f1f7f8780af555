// `npm start`: the app in a browser.
import { develop } from "./develop.js";
import { freePorts } from "./emulators.js";

// A browser keeps each address's data apart, so on another port the diary would seem to be gone.
const port = Number(process.env.DIARY_PORT ?? 8081);

if ((await freePorts([port]))[0] !== port) {
  console.error(
    `Port ${port} is in use. Stop what uses it, or set DIARY_PORT to start a separate diary on another.`,
  );
  process.exit(1);
}
await develop(["start", "--web", "--localhost", "--port", String(port), ...process.argv.slice(2)]);
