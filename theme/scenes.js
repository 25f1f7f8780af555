// The five days of DayFan, as shapes on a 100 × 150 card. A `sky` runs from top to bottom, and each
// shape is `[colour, SVG path]`, back to front. They are pictures, so no theme changes them.

const disc = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
const pine = (x, y, size) =>
  `M${x} ${y}l${size} ${size * 1.8}h${-size / 2}l${size} ${size * 2}h${-size * 3}l${size} ${-size * 2}h${-size / 2}z`;
const cloud = (x, y) => `M${x} ${y}a5 5 0 0 1 2-10a8 8 0 0 1 15-1a5.5 5.5 0 0 1 3 11z`;
const pane = (x, y) => `M${x} ${y}h4v5h-4z`;

export const scenes = [
  {
    name: "peaks",
    sky: ["#A78BFA", "#FBCFE8"],
    shapes: [
      ["#FFF7ED", disc(26, 58, 11)],
      ["#7C6AD6", "M0 108L24 70L44 96L66 58L100 112V150H0z"],
      ["#FFFFFF", "M24 70L34 83L27 81L22 87L19 81L15 84zM66 58L78 77L69 73L63 80L57 74z"],
      ["#4C3F9E", "M0 122L20 104L52 130L80 112L100 126V150H0z"],
    ],
  },
  {
    name: "sea",
    sky: ["#38A6F0", "#D8F3FF"],
    shapes: [
      ["#FFFFFF", cloud(44, 40)],
      ["#1386D4", "M0 102H100V150H0z"],
      ["#FFFFFF", "M31 58V100H10z"],
      ["#FBBF24", "M34 68V100H49z"],
      ["#F87171", "M9 103H52L45 113H16z"],
      ["#0B63AD", "M0 116q12-7 25 0t25 0t25 0t25 0V150H0z"],
      ["#084B86", "M0 134q12 7 25 0t25 0t25 0t25 0V150H0z"],
    ],
  },
  {
    name: "balloon",
    sky: ["#F8717F", "#FFD98A"],
    shapes: [
      ["#FFF3C4", disc(32, 104, 19)],
      ["#FFD3C2", cloud(8, 66) + cloud(74, 90)],
      ["#FFFFFF", "M62 20C86 20 86 50 67 65H57C38 50 38 20 62 20z"],
      ["#2196F3", "M62 20C77 20 77 50 65 65H59C47 50 47 20 62 20z"],
      ["#FFFFFF", "M62 20C67 20 68 50 63 65H61C56 50 57 20 62 20z"],
      ["#7A3B2E", "M57 65h1l1 5h6l1-5h1l-2 12h-6z"],
      ["#C2557A", "M0 116C20 102 36 118 56 110S86 100 100 108V150H0z"],
      ["#7A3672", "M0 124C24 136 50 116 72 122S92 128 100 126V150H0z"],
      ["#43265E", "M0 140C30 130 60 146 100 136V150H0z"],
    ],
  },
  {
    name: "camp",
    sky: ["#5EEAD4", "#FEF9C3"],
    shapes: [
      ["#FFFFFF", cloud(58, 38)],
      ["#34D399", "M0 106C30 92 70 100 100 92V150H0z"],
      ["#0F766E", pine(84, 56, 12) + pine(56, 70, 9) + pine(22, 62, 11)],
      ["#12A37F", "M0 128C34 118 66 126 100 118V150H0z"],
      ["#FB923C", "M70 104L90 134H50z"],
      ["#7C2D12", "M70 114L77 134H63z"],
    ],
  },
  {
    name: "city",
    sky: ["#10195E", "#6D4BC4"],
    shapes: [
      ["#FEF3C7", "M74 30a13 13 0 1 0 12 19a11 11 0 0 1-12-19z"],
      ["#FFFFFF", disc(48, 24, 1) + disc(88, 18, 1) + disc(56, 60, 1) + disc(90, 70, 1)],
      ["#2B2A7A", "M0 100h16V88h20v16h14V92h30V82h20V150H0z"],
      ["#0B1035", "M0 118h24v-12h20v14h12V80h20v32h24V150H0z"],
      ["#FBBF24", pane(60, 87) + pane(68, 97) + pane(60, 107) + pane(68, 117) + pane(86, 120)],
    ],
  },
];
