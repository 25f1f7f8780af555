import { createFilmMaker, measureFilm } from "./film/makeFilm.js";
import { createHighlightMaker } from "./film/makeHighlight.js";
import { createPageJobs } from "./film/pageJobs.js";
import { createSelfTest } from "./film/selfTest.js";

/** The work that makes new video: recaps, single highlights, and the self-test that they rest on. */
export function createRendering(parts) {
  const { abilities, selfTest, requireAbilities } = createSelfTest(parts);
  const workshop = { ...parts, jobs: createPageJobs(parts), requireAbilities };
  return {
    abilities,
    selfTest,
    measureFilm,
    makeFilm: createFilmMaker(workshop),
    makeHighlight: createHighlightMaker(workshop),
  };
}
