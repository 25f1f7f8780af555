// `npm run diary`: the driver, after its set-up.
import { installPackages } from "./packages.js";
import { installPrograms } from "./programs.js";

await installPackages(".");
await installPrograms("chromium", "ffmpeg");
// npm runs scripts in the project's folder; the user's paths are relative to their own.
process.chdir(process.env.INIT_CWD ?? ".");
await import("./driver/main.js");
