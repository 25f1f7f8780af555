// expo-video as its Swift and Kotlin behave. A player's clock runs in real time and decodes nothing;
// thumbnails come from the real file.
import { useReleasingSharedObject } from "expo-modules-core";
import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { useEffect } from "react";
import { Platform, View } from "react-native";
import { ffprobe } from "../../support/videos.js";
import { itemOf } from "./mediaLibrary/store.js";
import { NativeImage, NativeObject } from "./nativeObjects.js";

const MAIN_THREAD_MS = 5;

/**
 * Each `generateThumbnailsAsync` call's times; the times, in seconds, that fail to decode; and how
 * far the last such call's player had read ahead.
 */
export const thumbnailer = { batches: [], isBadFrame: () => false, readAheadSeconds: null };

const fileOf = (uri) => (uri.startsWith("file:") ? fileURLToPath(uri) : itemOf({ id: uri }).file);

async function factsOf(file) {
  const { video, format, packets } = await ffprobe(file, ["-select_streams", "v", "-show_packets"]);
  const isTurned = video.side_data_list?.some(({ rotation }) => Math.abs(rotation) === 90);
  const [width, height] = isTurned ? [video.height, video.width] : [video.width, video.height];
  const frameTimes = packets.map((packet) => Number(packet.pts_time)).sort((a, b) => a - b);
  return { width, height, frameTimes, duration: Number(format.duration) };
}

class VideoPlayer extends NativeObject {
  listeners = [];
  status = "idle";
  playing = false;
  settings = { muted: false, loop: false, bufferOptions: { preferredForwardBufferDuration: 50 } };
  uri = null;
  position = 0;

  constructor(source) {
    super();
    this.load(source);
  }

  /** Both systems attach a source on the main thread, after the call has returned. */
  load(source) {
    this.checkAlive();
    this.uri = source?.uri ?? source;
    this.status = this.uri ? "loading" : "idle";
    clearTimeout(this.attaching);
    if (!this.uri) return;
    this.attaching = setTimeout(() => {
      this.status = fs.existsSync(fileOf(this.uri)) ? "readyToPlay" : "error";
      this.emit("sourceChange", { source: { uri: this.uri } });
      this.emit("statusChange", { status: this.status, oldStatus: "loading" });
    }, MAIN_THREAD_MS);
  }

  async replaceAsync(source) {
    this.load(source);
  }

  addListener(name, listener) {
    const row = { name, listener };
    this.listeners.push(row);
    return { remove: () => (this.listeners = this.listeners.filter((other) => other !== row)) };
  }

  emit(name, payload) {
    for (const row of this.listeners) if (row.name === name) row.listener(payload);
  }

  get currentTime() {
    this.checkAlive();
    return this.position + (this.playing ? (Date.now() - this.since) / 1000 : 0);
  }

  set currentTime(position) {
    this.checkAlive();
    Object.assign(this, { position, since: Date.now() });
  }

  setPlaying(playing) {
    const hasChanged = playing !== this.playing;
    Object.assign(this, { position: this.currentTime, since: Date.now(), playing });
    if (hasChanged) this.emit("playingChange", { isPlaying: playing });
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  async generateThumbnailsAsync(times, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    this.checkAlive();
    const isIos = Platform.OS === "ios";
    if (isIos && this.status !== "readyToPlay") return [];
    if (!this.uri) throw new Error("Video source is not set");
    thumbnailer.batches.push(times);
    thumbnailer.readAheadSeconds = this.bufferOptions.preferredForwardBufferDuration;
    const isBarePath = !isIos && this.uri.startsWith("file://");
    const file = isBarePath ? this.uri.replace("file://", "") : fileOf(this.uri);
    const { width, height, frameTimes, duration } = await (this.facts ??= factsOf(file));
    if (times.some(thumbnailer.isBadFrame)) throw new Error("Failed to generate thumbnail");
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    const size = { width: Math.floor(width * scale), height: Math.floor(height * scale) };
    // One time past the end lets iOS answer the whole batch with any earlier frames.
    const isLoose = isIos && times.some((time) => time >= duration);
    return times.map((time) => {
      const shown = frameTimes.findLast((frameTime) => frameTime <= (isLoose ? 0 : time)) ?? 0;
      const filters = [`select='gte(t,${shown - 0.001})'`, `scale=${size.width}:${size.height}`];
      return new NativeImage({ input: ["-i", file], filters, ...size });
    });
  }

  release() {
    clearTimeout(this.attaching);
    super.release();
  }
}

for (const name of ["muted", "loop", "audioMixingMode", "bufferOptions", "scrubbingModeOptions"]) {
  Object.defineProperty(VideoPlayer.prototype, name, {
    get() {
      this.checkAlive();
      return this.settings[name];
    },
    set(value) {
      this.checkAlive();
      if (value === undefined || value === null) throw new TypeError(`Cannot cast ${name}`);
      this.settings[name] = value;
    },
  });
}

export const createVideoPlayer = (source) => new VideoPlayer(source);

export const useVideoPlayer = (source, setup) =>
  useReleasingSharedObject(() => {
    const player = new VideoPlayer(source);
    setup?.(player);
    return player;
  }, [JSON.stringify(source)]);

/** Find it by the test id "video"; its props hold the player. */
export function VideoView({ onFirstFrameRender, ...props }) {
  const { player } = props;
  player?.checkAlive();
  useEffect(() => {
    const listener = player?.addListener("statusChange", () => onFirstFrameRender?.());
    return () => listener?.remove();
  }, [player, onFirstFrameRender]);
  return <View testID="video" {...props} />;
}
