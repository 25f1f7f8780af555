// A film is its days' segments and the end card's, rendered where missing and then joined.
import { createBreather, mapLimited, stopIfCancelled } from "../../../utils/async.js";
import { failure } from "../../../utils/errors.js";
import { sum } from "../../../utils/numbers.js";
import {
  END_CARD_MS,
  FRAME_RATE,
  frameSize,
  framesIn,
  pictureBitrate,
  SOUND_BITRATE,
} from "../../../video/filmFormat.js";
import { describeFilm } from "../../../video/filmHeader.js";
import { joinSegments } from "../../../video/join.js";
import { blameDay } from "./pageJobs.js";
import { openSegmentCache } from "./segmentCache.js";
import { encodingFor } from "./selfTest.js";

/** A second day keeps the codecs busy while one crosses the link, but at 4K takes too much memory. */
const daysAtOnce = (resolution) => (resolution > 1080 ? 1 : 2);

/** Joining a segment takes about this share of the time of rendering one. */
const JOIN_COST = 0.01;

/** What a film of these cuts comes to, end card included. */
export function measureFilm({ cuts, orientation, resolution }) {
  const frameCount = sum(cuts.map((cut) => framesIn(cut.durationMs))) + framesIn(END_CARD_MS);
  const seconds = frameCount / FRAME_RATE;
  const bitrate = pictureBitrate(frameSize({ orientation, resolution })) + SOUND_BITRATE;
  const bytes = Math.round((seconds * bitrate) / 8);
  return { frameCount, lengthMs: Math.round(seconds * 1000), bytes };
}

export function createFilmMaker({ files, jobs, requireAbilities }) {
  /** Each segment's `path`, and how to `render` it there. */
  async function segmentsOf(order, { abilities, encoding, cache }) {
    const { cuts, dateOf, watermark, card, signal } = order;
    const { decodes, system, engine } = abilities;
    const breathe = createBreather();
    const segments = [];

    for (const { dayKey, ...cut } of cuts) {
      const words = { date: dateOf(dayKey), watermark, rtl: card.rtl };
      const options = { encoding, decodes, words, mark: { kind: "recap" } };
      const path = cache.pathOf([cut, options, system, engine]);
      const render = () => jobs.renderCut(cut, options, { path, signal }).catch(blameDay(dayKey));
      segments.push({ path, render });
      await breathe();
    }

    const options = { encoding, words: card };
    const path = cache.pathOf([options, system, engine]);
    return [...segments, { path, render: () => jobs.renderEndCard(options, { path, signal }) }];
  }

  async function missingAmong(segments) {
    const breathe = createBreather();
    const missing = [];
    for (const segment of segments) {
      if (!(await files.size(segment.path))) missing.push(segment);
      await breathe();
    }
    return missing;
  }

  async function renderAndJoin(segments, missing, { path, resolution, signal, onProgress }) {
    const total = missing.length + segments.length * JOIN_COST;
    let done = 0;
    const advance = (cost) => onProgress(Math.min(1, (done += cost) / total));

    await mapLimited(missing, daysAtOnce(resolution), async (segment) => {
      await segment.render();
      advance(1);
    });

    async function* contents() {
      for (const segment of segments) {
        stopIfCancelled(signal);
        yield await files.readBytes(segment.path);
        advance(JOIN_COST);
      }
    }
    const file = await files.create(path);
    await joinSegments(contents(), file).finally(() => file.close());
  }

  /** Reads the finished file back, and returns its size in bytes if it is the film intended. */
  async function checkFilm(path, intended) {
    const media = await files.open(path);
    const found = await describeFilm(media).finally(() => media.close());
    const wrong = Object.keys(intended).find((fact) => found[fact] !== intended[fact]);
    if (wrong) throw new Error(`The film's ${wrong} is ${found[wrong]}, not ${intended[wrong]}.`);
    return media.size;
  }

  /**
   * Writes a film to `order.path`. Each of `order.cuts` is a Cut with its `dayKey`; `dateOf(dayKey)`
   * and `watermark` are texts or null; `card` is `{ appName, link, rtl }`.
   */
  return async function makeFilm(order) {
    const abilities = await requireAbilities();
    const recipe = abilities.recipes[order.resolution];
    if (!recipe) {
      const message = `This device cannot encode video at ${order.resolution}p.`;
      throw failure("resolutionUnsupported", message);
    }
    const encoding = encodingFor(frameSize(order), recipe);
    const cache = openSegmentCache(files, order.cacheFolder);
    const segments = await segmentsOf(order, { abilities, encoding, cache });

    let bytes = null;
    try {
      await renderAndJoin(segments, await missingAmong(segments), order).catch((error) => {
        if (!error.isUnfitSegment) throw error;
        // The engine has changed encoders since some were cached, and nothing says which.
        return renderAndJoin(segments, segments, order);
      });
      const { frameCount, lengthMs } = measureFilm(order);
      const { width, height } = encoding;
      bytes = await checkFilm(order.path, { width, height, frameCount, hasSound: true });
      return { width, height, lengthMs, bytes };
    } finally {
      await cache.trim({ spareInUse: bytes === null });
    }
  };
}
