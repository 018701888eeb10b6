import { defineTheme } from '../defineTheme';
import { box, circle, keyhole, PLATE, shackle, spoke, star, wave, zigzag } from '../pen';

const palette = {
  ground: '#ffe45c',
  groundEnd: '#ffd84d',
  card: '#fffdf5',
  raised: '#ffffff',
  text: '#17132b',
  textSoft: '#40375c',
  outline: '#17132b',
  accent: '#5219c7',
  onAccent: '#ffffff',
  danger: '#a00c2a',
  success: '#095832',
  hairline: '#17132b',
  selected: '#e9defc',
  scrim: 'rgba(58, 14, 130, 0.62)',
};
const { text: ink, card: stock, accent: violet } = palette;
const [magenta, pink, cyan, lime, lilac] = ['#ff4f9a', '#ffbfde', '#a5ecff', '#c6f7a1', '#dccdff'];
const outlined = { stroke: ink, width: 3 };
const BUBBLE =
  'M76 44h88a14 14 0 0 1 14 14v56a14 14 0 0 1-14 14h-48l-28 24 4-24H76a14 14 0 0 1-14-14V58a14 14 0 0 1 14-14z';
const TIPPED = 'rotate(-7 120 100)';

/** A risograph zine: loud inks, halftone and hard shadows. */
export const creativity = defineTheme({
  scheme: 'light',
  palette,
  areaTints: [ink],
  areaSurfaces: [stock, pink, cyan, lime, lilac],
  typeface: 'bricolageGrotesque',
  radii: { control: 10, card: 12, sheet: 18, chip: 10 },
  borderWidth: 2,
  iconWeight: 2.3,
  shadows: { button: `2px 2px 0 ${ink}`, card: `4px 4px 0 ${ink}`, floating: `5px 5px 0 ${ink}` },
  motion: { shortMs: 180, longMs: 340, easing: [0.3, 1.7, 0.5, 1], entrance: { scale: 0.8, turn: -7 } },
  content: {
    steps: { off: stock, offBeat: cyan },
    table: { header: lime, grid: '#8b87a0' },
    chart: { grid: '#d9d5e3', fill: 'rgba(255, 79, 154, 0.28)' },
    note: { embed: '#fff3b8' },
  },
  ground: {
    texture: { name: 'halftone', opacity: 0.34 },
    ornaments: [
      {
        corner: 'topEnd',
        width: 200,
        height: 150,
        marks: [{ d: circle(176, 22, 84), fill: pink }],
      },
      {
        corner: 'bottomStart',
        width: 260,
        height: 220,
        marks: [
          { d: 'M0 60l170 160H0z', fill: cyan },
          { d: star([38, 176], 10, 23, 8), fill: stock },
          { d: wave(70, 150, 160, 26, 10), stroke: stock, width: 9, transform: 'rotate(-18 150 150)' },
        ],
      },
    ],
  },
  card: { corners: [12, 12, 12, 12], edge: { width: 2, color: ink }, tilt: 1.1 },
  titleStroke: (w) => [{ d: zigzag(3, 10, w - 6, 9, 6), stroke: magenta, width: 4.5 }],
  emptyDrawing: {
    ...PLATE,
    emblem: { x: 118, y: 86, size: 46, turn: -7, color: violet },
    marks: [
      { d: star([124, 94], 62, 84, 13), fill: ink },
      { d: star([119, 89], 62, 84, 13), fill: magenta, ...outlined },
      { d: BUBBLE, fill: ink, transform: `translate(5 5) ${TIPPED}` },
      { d: BUBBLE, fill: stock, ...outlined, transform: TIPPED },
      { d: circle(24, 40, 12), fill: cyan, ...outlined },
      { d: 'M204 166l14-30 16 26z', fill: lime, ...outlined },
      { d: zigzag(6, 160, 40, 9, 10) + 'M214 18v20M204 28h20', stroke: violet, width: 4 },
    ],
  },
  lockDrawing: {
    ...PLATE,
    marks: [
      {
        d: [-72, -52, -32, 30, 50, 70].map((angle) => spoke([118, 92], 78, 96, angle)).join(''),
        stroke: violet,
        width: 4.5,
      },
      { d: shackle(120, 76, 28, 26), stroke: ink, width: 20, transform: TIPPED },
      { d: shackle(120, 76, 28, 26), stroke: cyan, width: 13, transform: TIPPED },
      { d: box(74, 78, 108, 90, 16), fill: ink, transform: TIPPED },
      { d: box(66, 70, 108, 90, 16), fill: magenta, ...outlined, transform: TIPPED },
      { d: circle(101, 100, 14) + circle(139, 100, 14), fill: stock, ...outlined, transform: TIPPED },
      { d: circle(106, 102, 6) + circle(144, 102, 6) + keyhole(120, 134, 26), fill: ink, transform: TIPPED },
      { d: star([34, 140], 9, 19, 5), fill: lime, ...outlined },
    ],
  },
});
