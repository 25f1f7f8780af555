import { frameSize } from "../../../video/filmFormat.js";
import { blameDay, shownSize } from "./pageJobs.js";
import { encodingFor } from "./selfTest.js";

/** Phones' encoders refuse a picture whose shorter side is much under this. */
const LEAST_SIDE = 240;

/** `size`, scaled into the range that the self-test has proven up to `resolution`. */
function provenSize({ width, height }, resolution) {
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  const limit = frameSize({ orientation: "landscape", resolution });
  const scale = Math.min(Math.max(1, LEAST_SIDE / short), limit.height / short, limit.width / long);
  return { width: width * scale, height: height * scale };
}

export function createHighlightMaker({ jobs, requireAbilities }) {
  /** Writes one Cut to `path`, at its own size if the encoder takes that, marked with its day. */
  return async function makeHighlight({ dayKey, ...cut }, target) {
    const { resolutions, recipes, decodes } = await requireAbilities();
    const [own, proven] = [shownSize(cut), provenSize(shownSize(cut), resolutions.at(-1))].map(
      (size) => encodingFor(size, recipes[1080] ?? recipes[720]),
    );
    const render = (encoding) =>
      jobs.renderCut(cut, { encoding, decodes, mark: { kind: "highlight", dayKey } }, target);
    const renderProven = (error) =>
      own.width === proven.width ? Promise.reject(error) : render(proven);
    await render(own).catch(renderProven).catch(blameDay(dayKey));
  };
}
