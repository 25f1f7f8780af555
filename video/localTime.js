// A local time is `{ dayKey, instantMs }`: the day on the camera's clock, and the instant where its
// offset is known. Whether the day is a believable one is for the dating rules to say.
const CLOCK = /^(\d{4})[-:](\d\d)[-:](\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:\.\d+)?(.*)/;

/** "+0530" or "-08:00" in ms; null for anything else. */
function offsetMsOf(text) {
  const [, sign, hours, minutes = 0] = /^ ?([+-])(\d\d):?(\d\d)?/.exec(text) ?? [];
  return sign ? Number(`${sign}1`) * (hours * 60 + Number(minutes)) * 60_000 : null;
}

/** Reads an ISO 8601 or EXIF clock, which an offset may follow. Null if it is neither. */
export function localTimeOf(text) {
  const [, year, month, day, time, zone] = CLOCK.exec(text) ?? [];
  const dayKey = `${year}-${month}-${day}`;
  const clockMs = Date.parse(`${dayKey}T${time}Z`);
  if (!year || Number.isNaN(clockMs)) return null;
  const offsetMs = offsetMsOf(zone);
  return { dayKey, instantMs: offsetMs === null ? null : clockMs - offsetMs };
}

/** The local time of an instant at an offset. Null if either is missing. */
export function localTimeAt(instantMs, offset) {
  const offsetMs = offsetMsOf(offset);
  if (instantMs === null || offsetMs === null) return null;
  return { dayKey: new Date(instantMs + offsetMs).toISOString().slice(0, 10), instantMs };
}
