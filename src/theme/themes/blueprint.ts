import { defineTheme } from '../defineTheme';
import { arc, box, circle, keyhole, PLATE, repeat, rules, shackle, spoke } from '../pen';
import type { Mark } from '../types';

const palette = {
  ground: '#0e3a74',
  groundEnd: '#0b2f60',
  card: '#0c3368',
  raised: '#103f82',
  text: '#f6faff',
  textSoft: '#bdd7f7',
  outline: '#86afe3',
  accent: '#ffe08a',
  onAccent: '#0b2a55',
  danger: '#ffbcb0',
  success: '#9bebc0',
  hairline: '#4673ad',
  navigation: '#092750',
  selected: '#19467f',
};
const { text: chalk, outline: line, accent: yellow, card: sheet } = palette;
const drawn = { stroke: chalk, width: 1.5, sharp: true };
const construction = { stroke: line, width: 0.8, dash: [10, 3, 2, 3], sharp: true };
const bracket = { width: 9, height: 9, borderColor: chalk };

function dimension(x: number, y: number, length: number, transform?: string): Mark {
  const end = x + length;
  const d = `M${x} ${y - 5}v10M${end} ${y - 5}v10M${x} ${y}H${end}M${x + 7} ${y - 3}l-7 3 7 3M${end - 7} ${y - 3}l7 3-7 3`;
  return { d, stroke: yellow, width: 1.1, sharp: true, transform };
}

/** A drafting sheet: grid, ruling pen and dimension lines. */
export const blueprint = defineTheme({
  scheme: 'dark',
  palette,
  areaTints: [chalk, '#a8e6ff', yellow],
  typeface: 'ibmPlexMono',
  radii: { control: 0, card: 0, sheet: 0, chip: 0 },
  borderWidth: 1,
  iconWeight: 1.4,
  shadows: { card: '0 0 0 rgba(0, 0, 0, 0)', floating: `0 0 0 3px ${palette.groundEnd}, 0 0 0 4px ${line}` },
  motion: { shortMs: 120, longMs: 220, easing: [0, 0, 1, 1], entrance: { x: -8 } },
  content: { table: { grid: '#4673ad' } },
  ground: {
    texture: { name: 'grid', opacity: 0.13 },
    ornaments: [
      {
        corner: 'topEnd',
        width: 170,
        height: 170,
        marks: [
          {
            d:
              arc([170, 0], 150, 180, 270) +
              arc([170, 0], 96, 180, 270) +
              repeat(31, (tick) => spoke([170, 0], tick % 5 ? 143 : 132, 150, 180 + tick * 3)),
            stroke: line,
            width: 0.8,
            opacity: 0.3,
          },
        ],
      },
      {
        corner: 'bottomStart',
        width: 10,
        height: 1280,
        marks: [
          {
            d: repeat(160, (tick) => `M0 ${tick * 8}h${tick % 5 ? 3 : 7}`),
            stroke: line,
            width: 1,
            opacity: 0.7,
            sharp: true,
          },
        ],
      },
    ],
  },
  card: {
    corners: [0, 0, 0, 0],
    edge: { width: 1, color: '#5f8cc6' },
    tilt: 0,
    trims: () => [
      { ...bracket, top: -1, start: -1, borderTopWidth: 2, borderStartWidth: 2 },
      { ...bracket, top: -1, end: -1, borderTopWidth: 2, borderEndWidth: 2 },
      { ...bracket, bottom: -1, start: -1, borderBottomWidth: 2, borderStartWidth: 2 },
      { ...bracket, bottom: -1, end: -1, borderBottomWidth: 2, borderEndWidth: 2 },
    ],
  },
  titleStroke: (w) => [dimension(1, 7, w - 2)],
  emptyDrawing: {
    ...PLATE,
    emblem: { x: 116, y: 84, size: 34, turn: 0, color: yellow },
    marks: [
      { d: 'M66 28h76l24 24v114H66z', fill: sheet, ...drawn },
      { d: 'M142 28v24h24M66 146h100M126 146v20M126 156h40', ...drawn, width: 1 },
      { d: 'M36 84h50M146 84h46M116 18v36M116 114v26', ...construction },
      { d: circle(116, 84, 30), stroke: line, width: 1, dash: [4, 3], sharp: true },
      { d: rules(73, 153, 6, [42, 26]), stroke: line, width: 1.5, sharp: true },
      dimension(66, 12, 100),
      dimension(28, 0, 138, 'translate(48 0) rotate(90)'),
      { d: 'M178 166V96l54 70zM187 157v-35l27 35z', ...drawn, width: 1.1 },
    ],
  },
  lockDrawing: {
    ...PLATE,
    marks: [
      { d: `${shackle(120, 76, 36, 22)}h-12v-22a24 24 0 0 0-48 0v22z`, fill: sheet, ...drawn },
      { d: box(68, 76, 104, 78), fill: sheet, ...drawn },
      {
        d: repeat(6, (hatch) => `M68 ${88 + hatch * 12}l12-12M160 ${94 + hatch * 12}l12-12`),
        stroke: line,
        width: 0.8,
      },
      { d: 'M80 76v78M160 76v78', ...drawn, width: 1 },
      { d: 'M120 6v156M50 114h140', ...construction },
      { d: circle(120, 114, 24), ...drawn, width: 1 },
      { d: keyhole(120, 114, 26), fill: yellow },
      { d: 'M138 98l46-52h36', stroke: yellow, width: 1, sharp: true },
      { d: rules(188, 34, 6, [22, 30]), stroke: line, width: 1.5, sharp: true },
      dimension(68, 170, 104),
      dimension(18, 0, 136, 'translate(40 0) rotate(90)'),
    ],
  },
});
