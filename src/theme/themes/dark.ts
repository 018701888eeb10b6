import { defineTheme } from '../defineTheme';
import { arc, box, circle, keyhole, PLATE, rules, sparkle } from '../pen';

const palette = {
  ground: '#16130f',
  groundEnd: '#16130f',
  card: '#262019',
  raised: '#322a21',
  text: '#f0e6d4',
  textSoft: '#c2b6a1',
  outline: '#918571',
  accent: '#edbe7c',
  onAccent: '#20160a',
  danger: '#f59a89',
  success: '#9ccb93',
  navigation: '#1c1813',
  selected: '#372c1e',
};
const { accent: amber, text: cream, onAccent: soot } = palette;
const [wood, parchment, pencil] = ['#4a3d2d', '#e6d5b5', '#b39c74'];
const PAGE = 'rotate(4 140 116)';

/** A warm desk at night, under one lamp. */
export const dark = defineTheme({
  scheme: 'dark',
  palette,
  areaTints: [
    '#a9bdf0',
    '#f0a98c',
    '#d6aee6',
    '#9fd0a2',
    '#edbe7c',
    '#84d0d2',
    '#eea6c0',
    '#cfc783',
    '#92c8e8',
    '#f2a69a',
    '#bdb4f0',
  ],
  typeface: 'kalam',
  radii: { control: 14, card: 16, sheet: 26, chip: 22 },
  borderWidth: 1,
  iconWeight: 1.6,
  shadows: {
    button: '0 3px 8px rgba(0, 0, 0, 0.45)',
    card: '0 2px 3px rgba(0, 0, 0, 0.4), 0 8px 18px rgba(0, 0, 0, 0.42)',
    floating: '0 4px 10px rgba(0, 0, 0, 0.5), 0 14px 36px rgba(0, 0, 0, 0.6)',
  },
  motion: { shortMs: 150, longMs: 260, easing: [0.2, 0, 0, 1], entrance: { y: 6, scale: 0.98 } },
  ground: {
    texture: { name: 'grain', opacity: 0.07 },
    glows: [{ x: 0.85, y: -0.02, radius: 0.75, color: '#e89a3c', opacity: 0.2 }],
    ornaments: [
      {
        corner: 'bottomStart',
        width: 190,
        height: 190,
        marks: [
          { d: arc([62, 112], 62, -40, 250), stroke: amber, width: 5, opacity: 0.06 },
          {
            d: arc([66, 110], 55, 20, 190) + arc([84, 126], 62, -20, 110),
            stroke: amber,
            width: 2,
            opacity: 0.06,
          },
        ],
      },
    ],
  },
  card: {
    corners: [16, 16, 16, 16],
    edge: { width: 1, color: '#382f24' },
    tilt: 0.7,
    texture: { name: 'grain', opacity: 0.06 },
    // The edge that catches the lamp.
    trims: () => [{ top: -1, start: 16, end: 16, height: 1, backgroundColor: '#5c4a33' }],
  },
  titleStroke: (w) => [
    { d: `M1 9.5Q${w * 0.35} 0 ${w - 1} 6Q${w * 0.4} 5 3 12z`, fill: amber },
    { d: `M${w * 0.45} 10Q${w * 0.65} 8.5 ${w * 0.86} 9.6`, stroke: amber, width: 0.8, opacity: 0.55 },
  ],
  emptyDrawing: {
    ...PLATE,
    emblem: { x: 142, y: 102, size: 32, turn: 4, color: wood },
    marks: [
      { d: 'M84 62l38-32 112 136H86z', fill: amber, opacity: 0.1 },
      { d: 'M92 56l22-19 92 129h-96z', fill: amber, opacity: 0.08 },
      { d: box(104, 70, 74, 94, 6), fill: parchment, transform: PAGE },
      { d: rules(116, 132, 11, [50, 34]), stroke: pencil, width: 1.6, transform: PAGE },
      { d: 'M46 160L22 92l52-62', stroke: pencil, width: 4 },
      { d: circle(22, 92, 5.5), fill: wood, stroke: pencil, width: 2 },
      { d: circle(103, 46, 10), fill: cream },
      { d: 'M80 66C66 48 66 34 70 28l-5-7 12-10 6 7c12-3 28 0 43 10z', fill: amber },
      { d: 'M22 166c2-14 46-14 48 0z', fill: pencil },
      { d: 'M8 167h224', stroke: wood, width: 2.5 },
      { d: sparkle(196, 34, 6) + sparkle(218, 66, 4) + sparkle(168, 16, 3), fill: cream, opacity: 0.7 },
    ],
  },
  lockDrawing: {
    ...PLATE,
    marks: [
      { d: circle(120, 90, 84), fill: amber, opacity: 0.05 },
      { d: circle(120, 90, 70), fill: amber, opacity: 0.07 },
      { d: 'M128 34a56 56 0 1 0 46 72 46 46 0 0 1-46-72z', fill: amber },
      { d: keyhole(98, 108, 30), fill: soot },
      { d: circle(82, 76, 4) + circle(128, 130, 5) + circle(96, 58, 2.5), fill: pencil, opacity: 0.6 },
      {
        d: sparkle(160, 58, 11) + sparkle(190, 82, 5) + sparkle(44, 44, 6) + sparkle(196, 140, 4),
        fill: cream,
      },
      { d: circle(182, 30, 1.5) + circle(36, 116, 1.5) + circle(60, 156, 1.2), fill: cream },
    ],
  },
});
