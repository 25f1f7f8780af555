import AsyncStorage from "@react-native-async-storage/async-storage";
import { files } from "../files";
import { settings } from "../settings.js";
import { apple } from "./apple.js";
import { createAuth } from "./auth.js";
import { createLocalBackupStore } from "./backupStore.js";
import { createLocalBilling } from "./billing.js";
import { createCloud } from "./cloud.js";
import { crashes } from "./crashes";
import { startFirebase } from "./firebase.js";
import { links } from "./links";
import { network } from "./network";
import { persistence } from "./persistence";
import { rating } from "./rating.js";

crashes.start();

const storage = AsyncStorage;
const { app, firebaseAuth } = startFirebase({ settings, persistence });
const auth = createAuth({ firebaseAuth, storage, settings, links, apple });
const cloud = createCloud({ app, firebaseAuth, settings, network });
const whose = () => auth.user()?.id;

export const accountServices = {
  auth,
  billing: createLocalBilling({ storage, clock: Date, whose, cloud }),
  backupStore: createLocalBackupStore({ files, whose }),
  cloud,
  crashes,
  network,
  rating,
};
