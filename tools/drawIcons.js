// Draws the app's icons into assets/: a ring of days, one of them lit, round a play button.
import { launchChromium } from "./chromium.js";
import { inProject } from "./project.js";

const DAYS = 12;

function mark(fill, scale) {
  const ring = Array.from({ length: DAYS }, (_, day) => {
    const angle = (2 * Math.PI * day) / DAYS;
    const [x, y] = [33 * Math.sin(angle), -33 * Math.cos(angle)];
    const radius = day === 0 ? 7 : 2.6 + day * 0.26;
    return `<circle cx="${x}" cy="${y}" r="${radius}" ${day === 0 ? 'fill="#fff"' : ""}/>`;
  });
  const play = `<path d="M-8-13 14 0-8 13z" stroke="${fill}" stroke-width="8" stroke-linejoin="round"/>`;
  return `<g transform="scale(${scale})" fill="${fill}">${ring.join("")}${play}</g>`;
}

const gradient = (id, reach, stops) =>
  `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="-${reach}" y1="-${reach}" x2="${reach}" y2="${reach}">` +
  stops.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`).join("") +
  "</linearGradient>";

const PAINTS =
  gradient("ink", 26, ["#6FF5CF", "#2196F3", "#A06BFF"]) +
  gradient("ground", 50, ["#050617", "#10195E", "#533092"]);
const ICON = `<rect x="-50" y="-50" width="100" height="100" fill="url(#ground)"/>${mark("url(#ink)", 0.92)}`;
const PICTURES = [
  { name: "icon", size: 1024, content: ICON },
  { name: "favicon", size: 48, content: ICON },
  // Android masks all but the middle three fifths of an adaptive icon.
  { name: "mark", size: 1024, content: mark("url(#ink)", 0.68) },
  { name: "notification", size: 96, content: mark("#fff", 1.15) },
];

const browser = await launchChromium();
for (const { name, size, content } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${PAINTS}${content}</svg>`,
  );
  await page.screenshot({ path: inProject("assets", `${name}.png`), omitBackground: true });
}
await browser.close();
