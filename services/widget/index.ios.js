import { randomUUID } from "expo-crypto";
import { Directory, File } from "expo-file-system";
import { createWidget, widgetsDirectory } from "expo-widgets";
import { files } from "../files";
import { TODAY_LINK, WIDGET_COLORS, WIDGET_NAME } from "./common.js";
import IosWidget from "./IosWidget.js";

const today = createWidget(WIDGET_NAME, IosWidget);

/** The widget is a process of its own, which can read only the folder that it shares with the app. */
async function sharePicture(thumbnail) {
  const folder = new Directory(widgetsDirectory);
  for (const earlier of folder.list()) earlier.delete();
  // Props are stored in UserDefaults, which takes no null.
  if (!thumbnail) return "";
  const picture = new File(folder, `${randomUUID()}.jpg`);
  picture.write(await files.readBytes(thumbnail.path));
  return picture.uri;
}

export const widget = {
  async show({ fromMs, untilMs, captured, thumbnail, texts }) {
    const always = { title: texts.today, link: TODAY_LINK, inks: WIDGET_COLORS };
    const notYet = { ...always, captured: false, state: texts.notYet, picture: "" };
    const picture = await sharePicture(thumbnail);
    const props = captured ? { ...always, captured, state: texts.captured, picture } : notYet;
    today.updateTimeline([
      { date: new Date(fromMs), props },
      { date: new Date(untilMs), props: notYet },
    ]);
  },
};
