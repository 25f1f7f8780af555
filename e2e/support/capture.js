// Steps through the calendar, the picker and the editor. They work in any language unless noted.
import { button } from "./app.js";

export const dayCell = (page, dayKey) => page.getByTestId(`day-${dayKey}`);

export const clipTile = (page, fileName) => page.getByRole("button", { name: fileName });

export const slider = (page, name) => page.getByRole("slider", { name, exact: true });

export const shownVideo = (page) => page.locator("video").filter({ visible: true });

/** Waits for the Calendar's streak badge, in English. */
export const seeStreak = (page, days) => button(page, `Streak: ${days}`).waitFor();

/** Waits until a day of the Calendar shows a picture that has loaded. */
export const seeThumbnail = (page, dayKey) =>
  dayCell(page, dayKey)
    .locator("img")
    .filter({ visible: true })
    .evaluate((image) => image.decode());

/** From the Calendar, opens the editor for an empty day on a library file that is dated that day. */
export async function openEditor(page, dayKey, fileName) {
  await dayCell(page, dayKey).click();
  await clipTile(page, fileName).click();
  await page.getByTestId("guide").waitFor();
}

/** Presses Save, and waits for the editor to close. */
export async function saveEdit(page) {
  await page.getByTestId("finish").click();
  await page.getByTestId("finish").waitFor({ state: "detached" });
}

/** Fills an empty day with the first second of a file dated that day, and is back on the Calendar. */
export async function captureDay(page, dayKey, fileName = `${dayKey}.mp4`) {
  await openEditor(page, dayKey, fileName);
  await saveEdit(page);
  await seeThumbnail(page, dayKey);
}

export async function centreOf(locator) {
  await (await locator.elementHandle()).waitForElementState("stable");
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2, width, height };
}

export async function dragFrom(page, { x, y }, dx, dy = 0) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 8 });
  await page.mouse.up();
}

/** Two fingers either side of a point move from `fromGap` apart to `toGap`. */
export async function pinchAt(page, { x, y }, fromGap, toGap) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, gap) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: gap ? [-1, 1].map((side, id) => ({ id, x: x + (side * gap) / 2, y })) : [],
    });
  await touch("touchStart", fromGap);
  for (let step = 1; step <= 12; step++) {
    await touch("touchMove", fromGap + ((toGap - fromGap) * step) / 12);
  }
  await touch("touchEnd");
  await session.detach();
}

/**
 * What the screen shows in the four quarters of an element, in reading order. Each is the channels
 * that are lit there: "r", "g", "b", "rg" for yellow, "" for black.
 */
export async function quartersOf(locator) {
  const page = locator.page();
  const png = await page.screenshot({ clip: await locator.boundingBox() });
  return page.evaluate(async (bytes) => {
    const picture = await createImageBitmap(await (await fetch(`data:;base64,${bytes}`)).blob());
    const canvas = new OffscreenCanvas(picture.width, picture.height).getContext("2d");
    canvas.drawImage(picture, 0, 0);
    const { data, width, height } = canvas.getImageData(0, 0, picture.width, picture.height);
    return [0.38, 0.62].flatMap((down) =>
      [0.38, 0.62].map((across) => {
        const at = 4 * (Math.round(down * height) * width + Math.round(across * width));
        return [..."rgb"].filter((_, channel) => data[at + channel] > 128).join("");
      }),
    );
  }, png.toString("base64"));
}

/** Watches the video on screen until it has gone round twice: the range of its times, in ms. */
export const watchLoop = (page) =>
  shownVideo(page).evaluate(async (video) => {
    const times = [];
    for (let rounds = 0, last = 0; rounds < 2; last = video.currentTime) {
      await new Promise((resolve) => setTimeout(resolve, 5));
      if (video.currentTime < last) rounds++;
      if (rounds > 0) times.push(video.currentTime * 1000);
    }
    return { fromMs: Math.min(...times), toMs: Math.max(...times), fileMs: video.duration * 1000 };
  });

/** Waits until the video on screen has a picture to show. */
export const seePicture = (page) =>
  shownVideo(page).evaluate(async (video) => {
    while (video.readyState < 2 || video.seeking) await new Promise(requestAnimationFrame);
  });
