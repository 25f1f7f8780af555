// Expo's shared objects: each holds native memory until it is released, and throws if used after.

/** Every player, image and image context that has not been released. */
export const liveObjects = new Set();

export class NativeObject {
  constructor() {
    liveObjects.add(this);
  }

  checkAlive() {
    if (!liveObjects.has(this))
      throw new Error("Cannot use shared object that was already released");
  }

  release() {
    liveObjects.delete(this);
  }
}

/** An image with a size but no URI or pixels. `input` and `filters` tell ffmpeg how to draw it. */
export class NativeImage extends NativeObject {
  constructor({ input, filters, width, height }) {
    super();
    Object.assign(this, { input, filters, width, height });
  }
}
