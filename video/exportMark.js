// Whatever the app exports says so in its comment tag, which survives a change of name.
const APP = "daily-video-diary";
const MARK = new RegExp(`^${APP} (highlight|recap)(?: (\\d{4}-\\d\\d-\\d\\d))?$`);

/**
 * mediabunny's tags for an export of `kind` "highlight" (with its `dayKey`) or "recap". A highlight
 * is dated noon on its day, so that Photos files it there.
 */
export function exportTags({ kind, dayKey }) {
  if (kind === "recap") return { comment: `${APP} recap` };
  return { comment: `${APP} highlight ${dayKey}`, creationTime: new Date(`${dayKey}T12:00:00`) };
}

export function readExportMark(tags) {
  const [, exportKind = null, exportDay = null] = MARK.exec(tags.comment ?? "") ?? [];
  return { exportKind, exportDay };
}
