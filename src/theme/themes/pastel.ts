import { defineTheme } from '../defineTheme';
import { arc, circle, keyhole, PLATE, repeat, shackle, sparkle, wave } from '../pen';

const palette = {
  ground: '#fde7f0',
  groundEnd: '#e3e9fd',
  card: '#fffbfe',
  raised: '#ffffff',
  text: '#3a2b4d',
  textSoft: '#625175',
  outline: '#846f9b',
  accent: '#963480',
  onAccent: '#ffffff',
  danger: '#b0263c',
  success: '#1b6b55',
  hairline: '#ecdcee',
  selected: '#fbe4f4',
};
const { accent: plum, raised: white } = palette;
const [pink, peach, mint, lilac, butter] = ['#ffaccd', '#ffd0a3', '#a8e8cb', '#c3b5fa', '#ffdf7e'];
const CLOUD = 'M76 154a27 27 0 0 1-4-53.7 31 31 0 0 1 43-22 33 33 0 0 1 55 22A27 27 0 0 1 166 154z';
const HEART = 'M120 166C84 144 62 122 62 98c0-30 42-40 58-12 16-28 58-18 58 12 0 24-22 46-58 68z';

/** Sweets and stickers under a pink sky. */
export const pastel = defineTheme({
  scheme: 'light',
  palette,
  areaTints: [
    '#3a56b0',
    '#b0452f',
    '#8a3ba0',
    '#1f7048',
    '#985212',
    '#0d6c74',
    '#a83670',
    '#6c6210',
    '#1a6598',
    '#a8432f',
    '#5d48b0',
  ],
  areaSurfaces: [
    '#e0e9ff',
    '#ffe0da',
    '#f6dfff',
    '#d6f4df',
    '#ffe7cf',
    '#ccf3f3',
    '#ffddec',
    '#f8f1c4',
    '#d5eeff',
    '#ffe2d8',
    '#e9e3ff',
  ],
  typeface: 'quicksand',
  radii: { control: 22, card: 26, sheet: 34, chip: 24 },
  borderWidth: 1.5,
  iconWeight: 2.1,
  shadows: {
    button: '0 3px 8px rgba(176, 108, 186, 0.28)',
    card: '0 5px 14px rgba(176, 108, 186, 0.2)',
    floating: '0 10px 28px rgba(150, 52, 128, 0.32)',
  },
  motion: { shortMs: 220, longMs: 380, easing: [0.3, 1.35, 0.55, 1], entrance: { scale: 0.82 } },
  content: {
    note: { embed: '#f4edff' },
    table: { header: '#ffe9f3', grid: '#e3d2ec' },
    steps: { off: white, offBeat: '#efe6ff' },
    chart: { fill: 'rgba(255, 150, 200, 0.3)' },
  },
  ground: {
    texture: { name: 'polka', opacity: 0.7 },
    ornaments: [
      {
        corner: 'topEnd',
        width: 230,
        height: 130,
        marks: [
          { d: CLOUD, fill: white, opacity: 0.75, transform: 'translate(66 -44) scale(0.9)' },
          { d: sparkle(84, 30, 8) + sparkle(104, 52, 4), fill: white },
        ],
      },
      {
        corner: 'bottomStart',
        width: 260,
        height: 130,
        marks: [
          {
            d: repeat(5, (puff) => circle(puff * 52, 92 + puff * 13, 52 - puff * 5)),
            fill: white,
            opacity: 0.55,
          },
        ],
      },
    ],
  },
  card: { corners: [26, 26, 26, 26], edge: { width: 3, color: white }, tilt: 0 },
  titleStroke: (w) => [{ d: wave(3, 7, w - 6, 11, 3.5), stroke: plum, width: 2.4 }],
  emptyDrawing: {
    ...PLATE,
    emblem: { x: 120, y: 117, size: 38, turn: 0, color: plum },
    marks: [
      ...[pink, peach, mint, lilac].map((stroke, band) => ({
        d: arc([120, 112], 94 - band * 12, -92, 92),
        stroke,
        width: 11,
      })),
      { d: CLOUD, fill: lilac, opacity: 0.5, transform: 'translate(0 7)' },
      { d: CLOUD, fill: white },
      { d: circle(86, 132, 7) + circle(154, 132, 7), fill: pink, opacity: 0.6 },
      { d: sparkle(24, 36, 11) + sparkle(214, 148, 9), fill: butter, stroke: white, width: 2 },
      { d: sparkle(212, 30, 7) + sparkle(28, 152, 6), fill: white },
    ],
  },
  lockDrawing: {
    ...PLATE,
    marks: [
      { d: shackle(120, 86, 30, 34), stroke: white, width: 23 },
      { d: HEART, fill: white, stroke: white, width: 12 },
      { d: shackle(120, 86, 30, 34), stroke: lilac, width: 12 },
      { d: HEART, fill: pink },
      { d: 'M74 100c0-10 6-16 14-17', stroke: white, width: 5 },
      { d: keyhole(120, 118, 32), fill: plum, stroke: plum, width: 2 },
      { d: sparkle(40, 58, 12) + sparkle(202, 124, 9), fill: butter, stroke: white, width: 2 },
      { d: circle(196, 52, 6) + circle(46, 134, 5), fill: mint, stroke: white, width: 2 },
    ],
  },
});
