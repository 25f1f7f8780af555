/** Runs in a browser. Paints the landscape numbered `seed`, and returns it as a JPEG's data URL. */
export function paintLandscape(seed) {
  const [WIDTH, HEIGHT] = [600, 900];
  /** The top of the sky, the horizon, the sun, and the nearest land. */
  const LIGHTS = [
    ["#2b6fd6", "#cfeeff", "#fffbe6", "#0d4a3a"],
    ["#5b3a9e", "#ffb36b", "#fff1c2", "#27143f"],
    ["#0f9bb5", "#f6f5c8", "#ffffff", "#0b4f4a"],
    ["#e8566f", "#ffd98a", "#fff6d8", "#4a1942"],
    ["#0a1240", "#6a58c9", "#fdf3c9", "#070b26"],
    ["#f08a3c", "#ffe9b8", "#fffdf2", "#6b2a1a"],
    ["#7d8ff0", "#ffd6e4", "#fffaf0", "#2c2f73"],
  ];
  const [zenith, horizon, sunlight, land] = LIGHTS[(seed * 3 + Math.floor(seed / 7)) % 7];
  const canvas = Object.assign(document.createElement("canvas"), { width: WIDTH, height: HEIGHT });
  const pen = canvas.getContext("2d");
  let state = (seed + 1) * 2654435;
  const between = (least, most) =>
    least + ((state = (state * 48271) % 2147483647) / 2147483647) * (most - least);
  const mix = (one, other, share) => `color-mix(in srgb, ${one}, ${other} ${share * 100}%)`;
  const inHaze = (nearness) => mix(mix(horizon, zenith, 0.55), land, nearness);

  function fill(colour, path) {
    pen.fillStyle = colour;
    pen.fill(new Path2D(path));
  }
  function blend(gradient, ...colours) {
    colours.forEach((colour, index) => gradient.addColorStop(index, colour));
    return gradient;
  }
  const downwards = (top, bottom, ...colours) =>
    blend(pen.createLinearGradient(0, top, 0, bottom), ...colours);
  const below = (y) => `M0 ${y}H${WIDTH}V${HEIGHT}H0z`;
  const oval = (x, y, across, down = across) =>
    `M${x - across} ${y}a${across} ${down} 0 1 0 0-.01z`;

  /** Draws shapes given around the origin at a place and a size. */
  function place(x, y, scale, shapes) {
    pen.setTransform(scale, 0, 0, scale, x, y);
    for (const shape of shapes) fill(...shape);
    pen.resetTransform();
  }

  /** Returns the skyline's height at any x. */
  function ridge(base, rise, nearness, isRocky) {
    const waves = [1, 2.3, 5.1, 11].map((pace) => [pace, between(0, 7)]);
    const wave = (angle) => (isRocky ? 1 - 2 * Math.abs(Math.sin(angle)) : Math.sin(angle));
    const heightAt = (x) =>
      waves
        .slice(0, isRocky ? 4 : 2)
        .reduce((y, [pace, phase]) => y - (rise / pace) * wave((x * pace) / 150 + phase), base);
    const skyline = Array.from({ length: 201 }, (_, step) => `${step * 3} ${heightAt(step * 3)}`);
    fill(inHaze(nearness), `M0 ${HEIGHT}L${skyline.join("L")}V${HEIGHT}z`);
    return heightAt;
  }

  function forest(base, size, nearness) {
    const heightAt = ridge(base, 22, nearness);
    const pine = "M0-60l9 20h-4l10 19h-5l11 21H2v14h-4V0h-19l11-21h-5l10-19h-4z";
    for (let x = 0; x < WIDTH; x += between(14, 60) * size) {
      place(x, heightAt(x), between(0.7, 1.2) * size, [[inHaze(nearness), pine]]);
    }
  }

  const sun = { x: between(170, 430), y: between(290, 390) };
  function water(top) {
    fill(downwards(top, HEIGHT, horizon, zenith), below(top));
    fill(mix(land, "transparent", 0.75), below(top));
    for (let y = top + 6; y < HEIGHT; y += between(6, 18)) {
      const spread = 20 + (y - top) / 4;
      const glint = oval(sun.x + between(-spread, spread), y, between(12, spread), 1.4);
      fill(mix(sunlight, "transparent", 0.45), glint);
    }
  }

  const SUBJECTS = [
    function peaks() {
      [0.12, 0.3, 0.5].forEach((nearness, row) => ridge(450 + row * 85, 70, nearness, true));
      forest(720, 0.9, 0.75);
      forest(840, 2, 1);
    },
    function sailing() {
      ridge(490, 40, 0.3, true);
      water(520);
      place(between(220, 380), 680, between(1.5, 2), [
        ["#fff", "M-2-110Q-16-50-52-8H-2z"],
        ["#ffc857", "M3-92Q34-50 38-8H3z"],
        [land, "M-56 0H50L34 17H-42zM-1-114h3V0h-3z"],
      ]);
    },
    function balloons() {
      [0.2, 0.45, 0.7, 1].forEach((nearness, row) => ridge(570 + row * 80, 26, nearness));
      for (const scale of [0.5, 0.8, 1.9]) {
        place(between(140, 460), between(330, 480), scale, [
          ["#fff", "M0-70C56-70 52-8 10 26H-10C-52-8-56-70 0-70z"],
          ["#f2545b", "M0-70C34-70 30-8 6 26H-6C-30-8-34-70 0-70z"],
          ["#ffc857", "M0-70C12-70 12-8 2 26H-2C-12-8-12-70 0-70z"],
          [land, "M-9 26h1l2 9H6l2-9h1L6 46H-6z"],
        ]);
      }
    },
    function city() {
      for (const [row, nearness] of [0.3, 0.6, 1].entries()) {
        for (let x = -20, width; x < WIDTH; x += width + 3) {
          const top = between(400, 560) + row * 110;
          width = 16 * Math.round(between(3, 5)) + 8;
          fill(inHaze(nearness), `M${x} ${top}h${width}V${HEIGHT}H${x}z`);
          for (let pane = 0; pane < 16 * row; pane++) {
            const column = Math.floor(between(0, (width - 8) / 16));
            const floor = Math.floor(between(0, 16));
            fill("#ffd27a", `M${x + 8 + column * 16} ${top + 14 + floor * 22}h7v10h-7z`);
          }
        }
      }
    },
    function camp() {
      ridge(440, 75, 0.2, true);
      forest(530, 0.5, 0.55);
      water(570);
      forest(770, 2.4, 1);
      place(between(230, 370), 810, 1.3, [
        ["#fb923c", "M0-70L62 0H-62z"],
        ["#ffe3a3", "M0-52L20 0H-20z"],
      ]);
    },
  ];

  fill(downwards(0, 560, zenith, horizon), below(0));
  const glow = pen.createRadialGradient(sun.x, sun.y, 30, sun.x, sun.y, 230);
  fill(blend(glow, `${sunlight}88`, `${sunlight}00`), below(0));
  fill(sunlight, oval(sun.x, sun.y, between(34, 54)));
  for (let cloud = 0; cloud < 4; cloud++) {
    const puff = "M-50 0a13 13 0 0 1 6-25a24 24 0 0 1 45-8a17 17 0 0 1 28 10a12 12 0 0 1 6 23z";
    place(cloud * 160 + between(20, 100), between(130, 320), between(0.6, 1.4), [
      [`${sunlight}44`, puff],
    ]);
  }
  SUBJECTS[seed % SUBJECTS.length]();
  return canvas.toDataURL("image/jpeg", 0.9);
}
