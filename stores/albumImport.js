// An album from the moment it is opened until its import starts.
import { create } from "zustand";
import { todayKey } from "../diary/days.js";
import { groupByDay, redate, withoutClips } from "../diary/importing/albumDays.js";
import { fetchFromCloud, readAlbum } from "../diary/importing/readAlbum.js";
import { pendingDays } from "../diary/review.js";
import { isCancellation } from "../utils/errors.js";
import { diaryContext, useDiary } from "./diary.js";
import { createFillRun } from "./fillRun.js";

/** The album's proposed days. */
export const useAlbumReview = createFillRun("import");

const CLOSED = {
  album: null,
  journalId: null,
  /** One for each of the album's items; null until it has been read. */
  clips: null,
  /** "reading" the album, "fetching" from iCloud, or null. */
  task: null,
  /** Of that task, from 0 to 1. */
  progress: 0,
  error: null,
  hasFetched: false,
  hasCorrections: false,
  /** The filled days that the user chose to replace. */
  replacing: new Set(),
};

let controller = null;

/** In whole percent, so that 20,000 files do not redraw the screen 20,000 times. */
export const fractionDone = ({ done, total }) => Math.floor((100 * done) / total) / 100;

/** Proposes `days` afresh, along with those that an earlier scan has not reached. */
function propose(clips, days) {
  const { review, scan } = useAlbumReview.getState();
  const wanted = new Set([...days, ...pendingDays(review)]);
  return scan({ groups: groupByDay(clips).filter(({ dayKey }) => wanted.has(dayKey)) });
}

export const useAlbumImport = create((set, get) => {
  async function load(task, readClips) {
    controller = new AbortController();
    const mine = controller;
    const update = (change) => controller === mine && set(change);
    const onProgress = (count) => update({ progress: fractionDone(count) });
    set({ task, progress: 0, error: null });
    try {
      const read = await readClips({ journalId: get().journalId, signal: mine.signal, onProgress });
      if (controller !== mine) return;
      // Only now are the others looked at, as the user can correct their days meanwhile.
      const byId = new Map([...(get().clips ?? []), ...read].map((clip) => [clip.asset.id, clip]));
      const clips = [...byId.values()];
      const days = read.map((clip) => clip.dayKey);
      propose(clips, days);
      set({ clips, task: null, hasFetched: task === "fetching" });
    } catch (error) {
      if (!error.expected) diaryContext()?.crashes.report(error, { journalId: get().journalId });
      update({ task: null, error: isCancellation(error) ? null : error });
    }
  }

  return {
    ...CLOSED,

    /** `album` is `{ id, title }`; the id null stands for the whole library. */
    open(album) {
      const { context, journalId } = useDiary.getState();
      get().close();
      useAlbumReview.getState().begin(context, journalId);
      set({ album, journalId });
      return load("reading", (options) => readAlbum(context, { ...options, albumId: album.id }));
    },

    fetchFromCloud: () =>
      load("fetching", (options) => fetchFromCloud(diaryContext(), get().clips, options)),

    cancel: () => controller?.abort(),

    /** Moves the clips whose asset ids are in the set `ids`, each to `dayFor(clip)`. */
    redate(ids, dayFor) {
      const { clips, days } = redate(get().clips, ids, dayFor, todayKey(diaryContext().clock));
      const review = withoutClips(useAlbumReview.getState().review, ids);
      useAlbumReview.setState({ review });
      // The user agreed to replace a day with the clip that it showed, and with no other.
      const agreed = review.map((day) => day.dayKey).filter((day) => get().replacing.has(day));
      set({ clips, hasCorrections: true, replacing: new Set(agreed) });
      propose(clips, days);
    },

    setReplacing(dayKeys, isReplaced) {
      const replacing = new Set(get().replacing);
      for (const dayKey of dayKeys) replacing[isReplaced ? "add" : "delete"](dayKey);
      set({ replacing });
    },

    close() {
      controller?.abort();
      controller = null;
      useAlbumReview.getState().end();
      set(CLOSED);
    },
  };
});
