import { defineTheme } from '../defineTheme';
import { box, circle, keyhole, leaf, PLATE, repeat, sparkle, star } from '../pen';

const palette = {
  ground: '#4a0a1e',
  groundEnd: '#1c050c',
  card: '#38101c',
  raised: '#4a1726',
  text: '#ffece8',
  textSoft: '#e8bab8',
  outline: '#bd7d85',
  accent: '#ff9887',
  onAccent: '#2a0610',
  danger: '#ffc247',
  success: '#9fdca8',
  hairline: '#632836',
  navigation: '#240710',
};
const { accent: coral, card: wine, onAccent: dregs } = palette;
const [gilt, crimson, garnet] = ['#e0a868', '#d8334a', '#8c1630'];
const SCROLL =
  'M0 0C46 4 86 24 96 58c7 26-22 40-36 22-10-14 6-30 17-18M0 0c62-10 118 2 150 26 20 16 4 42-14 33-12-7-4-22 6-17M0 0c18 34 24 70 12 100-8 20 16 32 26 18 6-10-6-18-11-10';
const LETTER = 'rotate(-5 120 92)';

/** Wine velvet, gilt edges and the light of embers. */
export const passion = defineTheme({
  scheme: 'dark',
  palette,
  areaTints: ['#ff9887', '#ffab6b', '#ff9ab8', '#f0c060', '#f2a0dc', '#ff9d9d'],
  typeface: 'playfairDisplay',
  radii: { control: 8, card: 14, sheet: 28, chip: 22 },
  borderWidth: 1,
  iconWeight: 1.5,
  shadows: {
    button: '0 4px 14px rgba(14, 0, 5, 0.5)',
    card: '0 8px 20px rgba(14, 0, 5, 0.5)',
    floating: '0 10px 30px rgba(14, 0, 5, 0.65), 0 0 26px rgba(255, 90, 70, 0.26)',
  },
  motion: { shortMs: 240, longMs: 480, easing: [0.7, 0, 0.1, 1], entrance: { x: -28, turn: -3 } },
  content: { meter: { level: coral, peak: palette.text } },
  ground: {
    texture: { name: 'velvet', opacity: 0.3 },
    glows: [
      { x: 0.95, y: 0, radius: 0.7, color: '#e0402a', opacity: 0.34 },
      { x: 0.1, y: 1.05, radius: 0.6, color: '#d0302a', opacity: 0.3 },
    ],
    ornaments: [
      {
        corner: 'topEnd',
        width: 220,
        height: 170,
        marks: [
          { d: SCROLL, stroke: gilt, width: 1, opacity: 0.13, transform: 'translate(222 6) scale(-1.2 1.2)' },
        ],
      },
      {
        corner: 'bottomStart',
        width: 260,
        height: 220,
        marks: [
          { d: SCROLL, stroke: gilt, width: 1, opacity: 0.2, transform: 'translate(-2 214) scale(1.5 -1.5)' },
        ],
      },
    ],
  },
  card: {
    corners: [26, 3, 26, 3],
    edge: { width: 1, color: '#6b2c39' },
    tilt: 0,
    trims: () => [
      { top: 4, end: 4, width: 11, height: 11, borderTopWidth: 1, borderEndWidth: 1, borderColor: gilt },
      {
        bottom: 4,
        start: 4,
        width: 11,
        height: 11,
        borderBottomWidth: 1,
        borderStartWidth: 1,
        borderColor: gilt,
      },
    ],
  },
  titleStroke: (w) => [
    {
      d: `M1 9C${w * 0.2} 3 ${w * 0.4} 3 ${w * 0.55} 5c14 2 14 8 3 8s-9-9 5-10S${w * 0.88} 10 ${w - 2} 4`,
      stroke: coral,
      width: 1.5,
    },
  ],
  emptyDrawing: {
    ...PLATE,
    emblem: { x: 108, y: 78, size: 40, turn: 0, color: coral },
    marks: [
      { d: 'M94 12h66v116a38 38 0 0 1-38 38H56V50a38 38 0 0 1 38-38z', fill: wine, stroke: gilt, width: 1.4 },
      { d: 'M95 19h58v108a32 32 0 0 1-32 32H63V51a32 32 0 0 1 32-32z', stroke: gilt, width: 0.6 },
      { d: 'M78 120c10-6 22-6 31-4s8 8 1 8-4-9 6-9 14 6 22 1', stroke: coral, width: 1.2 },
      { d: 'M186 82c-2 34-16 66-48 92', stroke: gilt, width: 2 },
      {
        d: leaf([177, 124], 38, 62, 34) + leaf([164, 147], 30, 92, 34),
        fill: garnet,
        stroke: gilt,
        width: 1.1,
      },
      {
        d: 'M162 50c-4 22 6 38 24 38s30-16 26-38c-6 0-10 2-12 4 0-10-4-16-13-18-9 2-13 8-13 18-3-3-7-4-12-4z',
        fill: crimson,
      },
      {
        d: 'M163 51c16 6 28 18 26 36M211 51c-10 3-20 10-25 18M175 53c4-8 20-9 24 0M182 46c2 5 10 5 10-1',
        stroke: dregs,
        width: 1.3,
      },
      { d: sparkle(34, 60, 7) + sparkle(214, 20, 5) + sparkle(26, 128, 4), fill: gilt },
      { d: circle(42, 96, 1.6) + circle(224, 100, 1.6) + circle(180, 18, 1.3), fill: coral },
    ],
  },
  lockDrawing: {
    ...PLATE,
    marks: [
      { d: box(38, 38, 164, 108, 4), fill: wine, stroke: gilt, width: 1.4, transform: LETTER },
      { d: 'M39 145l62-54M201 145l-62-54', stroke: gilt, width: 0.8, transform: LETTER },
      { d: 'M39 39l81 64 81-64z', fill: garnet, stroke: gilt, width: 1.4, transform: LETTER },
      { d: 'M112 112l-16 54 13-6 7 12 8-56zM128 112l20 50-14-4-5 12-10-54z', fill: coral },
      { d: star([121, 102], 23, 25.5, 9), fill: crimson, stroke: crimson, width: 5 },
      {
        d: circle(121, 102, 18) + repeat(2, (side) => `M${108 + side * 24} 102h2`),
        stroke: gilt,
        width: 1.1,
      },
      { d: keyhole(121, 102, 20), fill: dregs },
      { d: sparkle(24, 34, 7) + sparkle(218, 150, 6) + sparkle(206, 14, 4), fill: gilt },
    ],
  },
});
