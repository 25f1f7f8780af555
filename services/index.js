// The phone's (or the browser's) side of every interface that the use cases in diary/ are handed.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { accountServices } from "./account/index.js";
import { base64 } from "./base64";
import { files } from "./files";
import { library } from "./library";
import { page } from "./page";
import { reminders } from "./reminders";
import { settings } from "./settings.js";
import { stills } from "./stills";
import { createVideoService } from "./video/index.js";
import { widget } from "./widget";

const storage = AsyncStorage;
const system = `${Platform.OS} ${Platform.Version}`;

export const services = {
  clock: { now: () => Date.now() },
  newId: randomUUID,
  appLink: settings.appLink,
  storage,
  files,
  library,
  reminders,
  widget,
  video: createVideoService({ files, storage, stills, page, base64, system }),
  ...accountServices,
};
