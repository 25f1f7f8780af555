// Sizes, in points.

export const GUTTER = 16;

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;

/** A browser window or a tablet shows the app as a column no wider than this. */
export const WIDEST_PAGE = 520;

export const radii = {
  field: 10,
  tile: 14,
  group: 18,
  card: 20,
  dialog: 22,
  sheet: 26,
  tallSheet: 30,
};

export const typeScale = {
  title: { fontSize: 28, fontWeight: "800", letterSpacing: -0.5 },
  heading: { fontSize: 22, fontWeight: "800" },
  figure: { fontSize: 22, fontWeight: "700" },
  header: { fontSize: 20, fontWeight: "700" },
  section: { fontSize: 17, fontWeight: "700" },
  button: { fontSize: 16, fontWeight: "700" },
  strong: { fontSize: 15, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 22 },
  row: { fontSize: 14, fontWeight: "500" },
  chip: { fontSize: 13, fontWeight: "600" },
  caption: { fontSize: 12 },
  badge: { fontSize: 11, fontWeight: "700" },
  overline: { fontSize: 11, fontWeight: "600", letterSpacing: 1.2, textTransform: "uppercase" },
};
