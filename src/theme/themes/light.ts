import { translucent } from '../color';
import { defineTheme } from '../defineTheme';
import { box, circle, ellipse, keyhole, PLATE, repeat, rules } from '../pen';

const palette = {
  ground: '#f6f4ee',
  groundEnd: '#f6f4ee',
  card: '#ffffff',
  raised: '#ffffff',
  text: '#1f2330',
  textSoft: '#545968',
  outline: '#797e8e',
  accent: '#2648b8',
  onAccent: '#ffffff',
  danger: '#b3261e',
  success: '#1c6b3c',
  hairline: '#e2dfd5',
  navigation: '#fcfbf8',
};
const { card: paper, text: ink, accent: blue } = palette;
const [shade, ruling, washi, brass] = ['#e4e0d3', '#c9d3ee', '#f2c14e', '#e0b04a'];
const PAGE = 'rotate(-5 112 90)';
const PEN = 'rotate(32 186 104)';

/** Cartridge paper, washi tape and a fountain pen. */
export const light = defineTheme({
  scheme: 'light',
  palette,
  areaTints: [
    '#2648b8',
    '#b8401c',
    '#8438a8',
    '#1d7440',
    '#9a5a00',
    '#00707a',
    '#b02e74',
    '#6b6400',
    '#0f66a0',
    '#b5352f',
    '#5a48b5',
  ],
  typeface: 'shantellSans',
  radii: { control: 12, card: 16, sheet: 24, chip: 22 },
  borderWidth: 1,
  iconWeight: 1.8,
  shadows: {
    button: '0 1px 2px rgba(60, 50, 20, 0.16)',
    card: '0 1px 2px rgba(60, 50, 20, 0.07), 0 4px 12px rgba(60, 50, 20, 0.07)',
    floating: '0 2px 6px rgba(31, 35, 48, 0.14), 0 10px 28px rgba(31, 35, 48, 0.18)',
  },
  motion: { shortMs: 140, longMs: 240, easing: [0.2, 0, 0, 1], entrance: { y: 10 } },
  content: {
    note: { embed: '#f7f5ef' },
    steps: { offBeat: '#eceffa' },
    table: { header: '#f3f1ea', grid: '#d5dbee' },
  },
  ground: {
    texture: { name: 'dots', opacity: 0.16 },
    ornaments: [
      {
        corner: 'bottomEnd',
        width: 300,
        height: 200,
        marks: [
          {
            d: 'M10 196C70 170 150 172 150 132c0-30-44-26-38 4 8 38 96 26 112-28 9-32-32-40-36-10-4 34 70 18 116-70',
            stroke: blue,
            width: 1.6,
            opacity: 0.13,
          },
          {
            d: circle(262, 152, 7) + circle(278, 140, 2.5) + circle(249, 166, 1.8),
            fill: blue,
            opacity: 0.1,
          },
        ],
      },
    ],
  },
  card: {
    corners: [14, 14, 14, 14],
    edge: { width: 1, color: '#ebe8df' },
    tilt: 0.6,
    trims: (tint, isLoose) =>
      !isLoose
        ? []
        : [
            {
              top: -5,
              start: '50%',
              marginStart: -17,
              width: 34,
              height: 10,
              backgroundColor: translucent(tint, 0.2),
              transform: [{ rotate: '-3deg' }],
            },
          ],
  },
  titleStroke: (w) => [
    {
      d: `M2 7C${w * 0.3} 2 ${w * 0.7} 2.5 ${w - 3} 5C${w * 0.8} 6 ${w * 0.62} 7.5 ${w * 0.5} 10.5Q${w * 0.68} 9 ${w * 0.84} 11`,
      stroke: blue,
      width: 2,
    },
  ],
  emptyDrawing: {
    ...PLATE,
    emblem: { x: 109, y: 66, size: 38, turn: -5, color: blue },
    marks: [
      { d: box(66, 22, 108, 138, 8), fill: shade, transform: 'rotate(5 120 90)' },
      { d: box(58, 18, 108, 140, 8), fill: paper, stroke: ink, width: 1.6, transform: PAGE },
      { d: rules(74, 106, 15, [76, 76, 76]), stroke: ruling, width: 1.5, transform: PAGE },
      {
        d: 'M86 9h52l-3 4 3 4-3 4 3 5H86l3-5-3-4 3-4z',
        fill: washi,
        opacity: 0.8,
        transform: 'rotate(-1 112 18)',
      },
      {
        d: 'M78 136c5-13 10-15 9-5s7-1 10-6 2 9 8 5 6-7 8-2 10 0 16 3 12 19 26 19',
        stroke: blue,
        width: 1.8,
      },
      { d: box(178, 44, 16, 76, 7), fill: blue, stroke: ink, width: 1.6, transform: PEN },
      { d: 'M178 76h16v6h-16z', fill: brass, stroke: ink, width: 1.2, transform: PEN },
      { d: 'M181 120h10v9h-10z', fill: ink, transform: PEN },
      { d: 'M181 129h10l3 11-8 19-8-19zM186 143v14', fill: brass, stroke: ink, width: 1.4, transform: PEN },
      { d: circle(40, 128, 4) + circle(31, 139, 2) + circle(208, 146, 2.5), fill: blue },
    ],
  },
  lockDrawing: {
    ...PLATE,
    marks: [
      { d: ellipse(122, 168, 68, 5), fill: shade },
      { d: 'M96 150v24l6-5 6 5v-24z', fill: palette.danger },
      { d: box(72, 20, 104, 140, 9), fill: paper, stroke: ink, width: 1.6 },
      { d: box(64, 12, 106, 141, 9), fill: blue, stroke: ink, width: 1.6 },
      { d: 'M79 13v139', stroke: ink, width: 1.4 },
      { d: repeat(7, (row) => `M69 ${28 + row * 18}h5`), stroke: ruling, width: 1.5 },
      { d: box(94, 32, 60, 30, 4), fill: paper },
      { d: 'M102 51c4-11 7-11 6-3s6-6 9-3 3 6 7 2 6-3 8 0 8 1 13-2', stroke: blue, width: 1.5 },
      { d: box(128, 84, 56, 28, 6), fill: ink },
      { d: circle(134, 98, 20), fill: brass, stroke: ink, width: 1.6 },
      { d: keyhole(134, 98, 20), fill: ink },
    ],
  },
});
