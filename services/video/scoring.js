/** Measures stills (base64 JPEGs) in the page. video/page/scoring/ says what each figure means. */
export const createScoring = ({ page }) => ({
  /** `runs` are lists of stills in time order. Gives one `{ look, step }` a still, in one list. */
  measureStills: (runs, { signal } = {}) => page.call("measureStills", { runs }, { signal }),

  /** The chance of a face in each still, 0 to 1. All 0 where the model cannot run. */
  findFaces: (stills, { signal } = {}) => page.call("findFaces", { stills }, { signal }),

  /** Loads the page and the face model ahead of need. The first real call reports any failure. */
  warmScoring: () => page.call("loadFaces", {}).catch(() => false),
});
