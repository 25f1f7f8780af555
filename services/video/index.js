import { createClipWork } from "./clips.js";
import { createRendering } from "./rendering.js";
import { createScoring } from "./scoring.js";

/**
 * All work on video, behind one service, so that a native engine can replace the page.
 *
 * `parts` are the platform's own: `{ files, storage, stills, page, base64, system }`, where
 * `system` names the OS and its version.
 */
export function createVideoService(parts) {
  const clips = createClipWork(parts);
  return {
    ...clips,
    ...createScoring({ ...parts, clips }),
    ...createRendering({ ...parts, clips }),
  };
}
