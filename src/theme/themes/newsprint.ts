import { defineTheme } from '../defineTheme';
import { box, circle, keyhole, PLATE, repeat, rules, shackle } from '../pen';

const [black, white] = ['#000000', '#ffffff'];
const palette = {
  ground: white,
  groundEnd: white,
  card: white,
  raised: white,
  text: black,
  textSoft: '#333333',
  outline: black,
  accent: black,
  onAccent: white,
  danger: '#8f0000',
  success: '#004f20',
  hairline: black,
  selected: '#e8e8e8',
  match: '#dcdcdc',
  textSelection: 'rgba(0, 0, 0, 0.2)',
};
const type = { stroke: black, width: 1.6, sharp: true };
const sheet = { fill: white, ...type };

/** A screen of dots that swell towards the bottom, as a photograph is printed. */
function halftone(x: number, y: number, columns: number, rows: number): string {
  return repeat(rows, (row) =>
    repeat(columns - (row % 2), (column) =>
      circle(x + column * 6 + (row % 2) * 3, y + row * 5, 0.5 + (row / rows) * 1.7),
    ),
  );
}

/** Black ink on white, for the highest contrast. Nothing moves. */
export const newsprint = defineTheme({
  scheme: 'light',
  palette,
  areaTints: [black],
  typeface: 'newsreader',
  radii: { control: 0, card: 0, sheet: 0, chip: 0 },
  borderWidth: 1,
  iconWeight: 1.9,
  shadows: { card: '0 0 0 rgba(0, 0, 0, 0)', floating: `0 0 0 2px ${white}, 0 0 0 3px ${black}` },
  motion: { shortMs: 0, longMs: 0, easing: [0, 0, 1, 1], entrance: {} },
  content: { table: { grid: '#767676' }, chart: { grid: '#bdbdbd' }, steps: { offBeat: '#d9d9d9' } },
  ground: {
    trims: [
      { top: 0, start: 0, end: 0, height: 4, backgroundColor: black },
      { top: 6, start: 0, end: 0, height: 1, backgroundColor: black },
    ],
  },
  card: {
    corners: [0, 0, 0, 0],
    edge: { width: 1, color: black },
    tilt: 0,
    trims: () => [{ top: 0, start: 0, end: 0, height: 3, backgroundColor: black }],
  },
  titleStroke: (w) => [{ d: box(0, 3, w, 3) + box(0, 8, w, 1), fill: black }],
  emptyDrawing: {
    ...PLATE,
    emblem: { x: 96, y: 96, size: 36, turn: 0, color: black },
    marks: [
      { d: 'M186 28h14v130a10 10 0 0 1-10 10H56z', ...sheet },
      { d: 'M42 12h144v146a10 10 0 0 0 4 10H52a10 10 0 0 1-10-10z', ...sheet },
      { d: 'M54 30h120', ...type, width: 14, dash: [13, 3, 9, 3, 16, 9, 11, 3, 7, 3, 14, 3, 10, 3, 13] },
      { d: box(54, 44, 120, 3) + box(54, 49, 120, 1), fill: black },
      { d: box(54, 60, 84, 76), ...sheet },
      { d: halftone(60, 120, 13, 3), fill: black },
      {
        d:
          rules(146, 62, 7, [28, 28, 24, 28, 28, 14]) +
          rules(146, 118, 7, [28, 26, 28, 28, 22, 12]) +
          rules(54, 146, 7, [84, 58]),
        ...type,
      },
      { d: 'M146 108h28', ...type, width: 5 },
    ],
  },
  lockDrawing: {
    ...PLATE,
    marks: [
      { d: halftone(62, 26, 21, 30), fill: black },
      { d: box(48, 10, 122, 148), ...sheet },
      { d: box(60, 22, 98, 3) + box(60, 27, 98, 1), fill: black },
      { d: rules(60, 42, 14, [98, 98, 98, 98, 60, 50, 50, 40]), ...type },
      { d: 'M60 42h54M96 56h62M60 70h26M104 70h40M72 84h52M60 112h38M76 126h30', ...type, width: 9 },
      { d: shackle(156, 118, 18, 14), stroke: white, width: 15 },
      { d: box(124, 114, 64, 54), fill: black, stroke: white, width: 4, sharp: true },
      { d: shackle(156, 118, 18, 14), ...type, width: 8 },
      { d: keyhole(156, 141, 24), fill: white },
    ],
  },
});
