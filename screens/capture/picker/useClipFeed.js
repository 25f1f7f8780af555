import { useEffect, useState } from "react";
import { assetPages } from "../../../diary/dating/candidates.js";
import { clipsByDay, readClips } from "../../../diary/dating/clips.js";
import { factsCache } from "../../../diary/dating/factsCache.js";
import { useAccess } from "../../../stores/access.js";
import { diaryContext } from "../../../stores/diary.js";

/** About two screens of tiles. */
const PAGE_SIZE = 24;

const moving = (clips) => clips.filter((clip) => clip.sourceType && clip.problem !== "stillPhoto");

// Each of these two yields its list so far whenever that has grown, and returns all of it.

/** Videos come first, as a busy day's Live Photos must each be opened before they can be listed. */
async function* dayList(context, dayKey, signal) {
  async function scan(videosFirst) {
    const query = { days: [dayKey], signal, videosFirst };
    for await (const day of clipsByDay(context, query)) return moving(day.clips);
  }
  const first = await scan(true);
  if (first.length > 0) yield first;
  const listed = new Set(first.map((clip) => clip.asset.id));
  return [...first, ...(await scan(false)).filter((clip) => !listed.has(clip.asset.id))];
}

async function* libraryList(context, signal) {
  let clips = [];
  for await (const assets of assetPages(context, { withPhotos: true, limit: PAGE_SIZE }, signal)) {
    const added = moving(await readClips(context, assets, { signal }));
    if (added.length === 0) continue;
    clips = [...clips, ...added];
    yield clips;
    await factsCache(context).flush();
  }
  return clips;
}

/**
 * A day's videos and Live Photos or, with no day, the whole library's, a page at a time:
 * `{ clips, isComplete, error, loadMore }`. It starts again when the library changes.
 */
export function useClipFeed(dayKey) {
  const version = useAccess((state) => state.version);
  const [feed, setFeed] = useState({ clips: [] });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const context = diaryContext();
    const list = dayKey ? dayList(context, dayKey, signal) : libraryList(context, signal);
    async function loadMore() {
      try {
        const { value: clips, done } = await list.next();
        if (clips && !signal.aborted) setFeed({ clips, isComplete: done, loadMore });
      } catch (error) {
        if (!signal.aborted) setFeed({ clips: [], isComplete: true, error });
      }
    }
    loadMore();
    return () => controller.abort();
  }, [dayKey, version]);

  return feed;
}
