// expo-image-manipulator as its Swift and Kotlin behave, with ffmpeg doing the drawing.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { ffmpeg } from "../../support/videos.js";
import { phoneDisk } from "./expo-file-system.js";
import { NativeImage } from "./nativeObjects.js";

export const SaveFormat = { JPEG: "jpeg", PNG: "png", WEBP: "webp" };

class RenderedImage extends NativeImage {
  /** It writes a cache file even when only the base64 is wanted. */
  async saveAsync({ format = SaveFormat.JPEG, base64 = false } = {}) {
    this.checkAlive();
    const file = path.join(
      phoneDisk.root,
      "Caches",
      "ImageManipulator",
      `${randomUUID()}.${format}`,
    );
    fs.mkdirSync(path.dirname(file), { recursive: true });
    await ffmpeg([...this.input, "-vf", this.filters.join(","), "-frames:v", 1, file]);
    const { width, height } = this;
    const text = base64 ? fs.readFileSync(file, "base64") : null;
    return { uri: pathToFileURL(file).href, width, height, base64: text };
  }
}

class Context extends NativeImage {
  step(filter, width, height) {
    this.checkAlive();
    return Object.assign(this, { filters: [...this.filters, filter], width, height });
  }

  resize({ width, height }) {
    return this.step(`scale=${width}:${height}`, width, height);
  }

  /** Clockwise. */
  rotate(degrees) {
    for (let turned = 0; turned < degrees; turned += 90) {
      this.step("transpose=clock", this.height, this.width);
    }
    return this;
  }

  crop({ originX, originY, width, height }) {
    this.isOutOfBounds = originX + width > this.width || originY + height > this.height;
    return this.step(`crop=${width}:${height}:${originX}:${originY}:exact=1`, width, height);
  }

  async renderAsync() {
    this.checkAlive();
    if (this.isOutOfBounds) throw new Error("Invalid crop options have been passed");
    return new RenderedImage(this);
  }
}

export const ImageManipulator = {
  manipulate(image) {
    image.checkAlive();
    return new Context(image);
  },
};
