// `npm run ios` and `npm run android`: a development build, on a machine that has the platform's SDK.
import { develop } from "./develop.js";
import { run } from "./project.js";

const [platform, ...options] = process.argv.slice(2);

/** The emulators listen on this machine's loopback only; adb carries the phone's loopback to it. */
function forwardPorts({ authPort, firestorePort, functionsPort }) {
  for (const port of [authPort, firestorePort, functionsPort]) {
    const args = ["wait-for-device", "reverse", `tcp:${port}`, `tcp:${port}`];
    run("adb", args, { quiet: true }).catch(() => {
      console.error(`To reach the emulators from the phone, run: adb ${args.join(" ")}`);
    });
  }
}

await develop([`run:${platform}`, ...options], platform === "android" ? forwardPorts : undefined);
process.exit();
