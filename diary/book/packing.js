// A month of entries, stored by column so that what the days have in common is written once.
// As plain JSON, ten years of three journals would overflow Android's 6 MB of AsyncStorage.

/** These are stored as the pieces around the entry's id, which makes a month's paths alike. */
const PATH_FIELDS = ["localClipPath", "thumbnailPath", "remotePath"];

/** One digit picks a day's value, as no month has more than 36 days. */
const RADIX = 36;

/** Each column is `[picks, ...distinct values]`. Picks are "" if all days agree or all differ. */
export function packMonth(entries) {
  const columns = {};
  for (const field of new Set(entries.flatMap(Object.keys))) {
    const isPath = PATH_FIELDS.includes(field);
    const texts = entries.map((entry) => {
      const value = entry[field] ?? null;
      return JSON.stringify(isPath && value ? value.split(entry.id) : value);
    });
    const distinct = [...new Set(texts)];
    const obvious = distinct.length === 1 || distinct.length === texts.length;
    const picks = obvious ? [] : texts.map((text) => distinct.indexOf(text).toString(RADIX));
    columns[field] = [picks.join(""), ...JSON.parse(`[${distinct}]`)];
  }
  return columns;
}

export function unpackMonth(columns) {
  const entries = columns.dayKey.slice(1).map(() => ({}));
  for (const [field, [picks, ...values]] of Object.entries(columns)) {
    entries.forEach((entry, row) => {
      entry[field] = values[picks ? parseInt(picks[row], RADIX) : row % values.length];
    });
  }
  for (const entry of entries) {
    for (const field of PATH_FIELDS) entry[field] &&= entry[field].join(entry.id);
  }
  return entries;
}
