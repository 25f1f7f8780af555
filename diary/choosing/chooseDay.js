// One day's proposal: which of its clips compete, what is ticked, and why a day stays empty.
import { stopIfCancelled } from "../../utils/async.js";
import { inFilmingOrder } from "../dating/clips.js";
import { declinedOn } from "../declined.js";
import { momentOf } from "../moment.js";
import { centredWindow, fixedWindow, windowLengthFor } from "../window.js";
import { PICK_COUNT, reasonByKind } from "./picks.js";
import { searchOnce } from "./scoreCache.js";

/** How many clips of each kind that did not compete stay on offer in preview and autofill. */
const OFFER_COUNT = 2;

/**
 * The kinds of clip that may be ticked, in order: a later kind competes only if no earlier one
 * gave a pick. An import asks for all that its album holds, except films made of many days.
 */
const kindsToTick = (mode) =>
  mode === "import" ? ["video", "livePhoto", "screenRecording"] : ["video", "livePhoto"];

const KINDS = ["video", "livePhoto", "screenRecording", "ownHighlight", "film"];

/**
 * Gives `kindOf(clip)`. In an import our own highlight is a video like any other. Saving to Photos
 * deletes nothing there, so of several for one day only the newest is what the diary last held.
 */
function kindsAmong(clips, mode) {
  const newest = clips
    .filter(({ unwanted }) => mode === "import" && unwanted === "ownHighlight")
    .sort((a, b) => a.asset.modifiedAt - b.asset.modifiedAt)
    .at(-1);
  return (clip) => (clip === newest ? "video" : (clip.unwanted ?? clip.sourceType));
}

/** A clip's window without a look at it: the one that the rules fix, or else its middle. */
function unscoredPick(clip, mode) {
  const fixed = fixedWindow(clip, mode);
  const clipMs = clip.facts.durationMs;
  const middle = centredWindow(clipMs / 2, windowLengthFor(clip, mode), clipMs);
  return { clip, ...(fixed ?? middle), reason: reasonByKind(clip, Boolean(fixed)) ?? "another" };
}

async function compete(context, clips, options) {
  const { mode } = options;
  const leavesNoChoice = clips.length === 1 && fixedWindow(clips[0], mode);
  if (clips.length === 0 || leavesNoChoice) {
    return { picks: clips.map((clip) => unscoredPick(clip, mode)), failures: [] };
  }
  const found = await searchOnce(context, clips, options);
  // Saving needs no decoder. So a clip without a picture here still counts, last, if its window is
  // fixed anyway or the user asked for it in an import.
  const failures = found.failures.filter(
    ({ clip, problem }) => problem !== "noStill" || !(mode === "import" || fixedWindow(clip, mode)),
  );
  const settled = new Set([...found.picks, ...failures].map(({ clip }) => clip));
  const others = clips.filter((clip) => !settled.has(clip));
  return { picks: [...found.picks, ...others.map((clip) => unscoredPick(clip, mode))], failures };
}

async function whyEmpty({ library }, clips, problems) {
  const has = (test) => clips.some(test);
  if (problems.some(({ problem }) => problem === "inCloud")) return "inCloud";
  if (problems.length > 0) return "unreadable";
  if (has((clip) => clip.unwanted === "screenRecording")) return "screenRecording";
  if (has((clip) => clip.unwanted)) return "ownExport";
  if ((await library.permission()) === "limited") return "limitedAccess";
  return clips.length > 0 ? "photosOnly" : "nothingFilmed";
}

/** Another second of a clip that the user turned down is no more welcome than the first. */
async function wasDeclined(context, journalId, { dayKey, fingerprint }) {
  const declined = await declinedOn(context, journalId, dayKey);
  return declined.some((moment) => moment.fingerprint === fingerprint);
}

/**
 * Resolves to a Proposal: `{ dayKey, moments (best first), ticked, emptyReason, problems }`. An
 * unticked one has an `emptyReason`, and may still offer moments. In an import every usable clip
 * gets a moment. A bad file is one of the `problems`; only cancelling and losing the page throw.
 */
export async function chooseDay(context, { journalId, dayKey, clips, mode, download, signal }) {
  stopIfCancelled(signal);
  const sorted = [...clips].sort(inFilmingOrder);
  const usable = sorted.filter((clip) => !clip.problem);
  const problems = sorted
    .filter(({ problem }) => problem && problem !== "stillPhoto")
    .map(({ asset, problem }) => ({ asset, problem }));
  const atMost = (count, items) => (mode === "import" ? items : items.slice(0, count));

  const kindOf = kindsAmong(usable, mode);
  let picks = [];
  const offers = [];
  for (const kind of KINDS) {
    const ofKind = usable.filter((clip) => kindOf(clip) === kind);
    if (picks.length === 0 && kindsToTick(mode).includes(kind)) {
      const found = await compete(context, ofKind, { mode, download, signal });
      picks = atMost(PICK_COUNT, found.picks);
      problems.push(...found.failures.map(({ clip, problem }) => ({ asset: clip.asset, problem })));
    } else {
      offers.push(...atMost(OFFER_COUNT, ofKind).map((clip) => unscoredPick(clip, mode)));
    }
  }

  const moments = [...picks, ...offers].map((pick) => momentOf(pick.clip, { ...pick, dayKey }));
  let emptyReason = null;
  if (picks.length === 0) emptyReason = await whyEmpty(context, clips, problems);
  else if (mode !== "import" && (await wasDeclined(context, journalId, moments[0]))) {
    emptyReason = "declined";
  }
  return { dayKey, moments, ticked: emptyReason === null, emptyReason, problems };
}
