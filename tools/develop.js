import fs from "node:fs";
import { readSettings } from "../config/settings.cjs";
import { startLocalServer } from "./localServer.js";
import { installPackages } from "./packages.js";
import { expo, inProject } from "./project.js";

/**
 * Installs and builds what the app needs, and runs Expo with `args` until it ends. Unless the
 * settings name a real Firebase project the emulators run too, and `onEmulators` gets their address.
 */
export async function develop(args, onEmulators) {
  await installPackages(".", "functions");
  const { buildPage } = await import("./buildPage.js");
  await buildPage();

  if (fs.existsSync(inProject(".env"))) process.loadEnvFile(inProject(".env"));
  const { emulator } = readSettings(process.env);
  if (!emulator) return expo(args);

  console.log("Starting the Firebase emulators");
  const server = await startLocalServer({ ports: emulator });
  if (server.address.authOnly) {
    console.log(
      "Java is not installed, so only sign-in is emulated. The diary and recaps work;\n" +
        "the paid tier, backup and deleting an account are off.",
    );
  }
  onEmulators?.(server.address);
  // Ctrl+C reaches Expo too. Once that has ended, the emulators are saved and stopped.
  process.on("SIGINT", () => {});
  await expo(args, { env: { DIARY_EMULATORS: JSON.stringify(server.address) } }).catch(() => {
    process.exitCode = 1;
  });
  return server.stop();
}
