import { defineTheme } from '../defineTheme';
import { circle, ellipse, keyhole, PLATE, repeat, rules, wave } from '../pen';
import type { Mark } from '../types';

const palette = {
  ground: '#e9f3f1',
  groundEnd: '#cde2e6',
  card: '#f8fcfb',
  raised: '#ffffff',
  text: '#1b3338',
  textSoft: '#415d64',
  outline: '#587980',
  accent: '#1a6470',
  onAccent: '#ffffff',
  danger: '#a2332f',
  success: '#23663f',
  hairline: '#d5e5e5',
  navigation: '#e6f1f1',
};
const { accent: teal, raised: foam } = palette;
const [mist, shallows, slate] = ['#b4d3d5', '#8dbabe', '#5c939b'];

function ripples(x: number, y: number): Mark[] {
  return [44, 70, 100].map((radius, ring) => ({
    d: ellipse(x, y, radius, radius / 5.5),
    stroke: teal,
    width: 1.2,
    opacity: 0.55 - ring * 0.18,
  }));
}

/** Still water in sea mist. Nothing has an edge or a shadow. */
export const calm = defineTheme({
  scheme: 'light',
  palette,
  areaTints: ['#1a6470', '#245c8c', '#1f6650', '#48549a', '#2a6078'],
  typeface: 'lora',
  radii: { control: 20, card: 22, sheet: 30, chip: 22 },
  borderWidth: 1,
  iconWeight: 1.35,
  shadows: { card: '0 0 0 rgba(0, 0, 0, 0)', floating: '0 12px 40px rgba(26, 100, 112, 0.2)' },
  motion: { shortMs: 280, longMs: 560, easing: [0.4, 0, 0.4, 1], entrance: {} },
  content: {
    note: { embed: '#e8f3f2' },
    steps: { offBeat: '#dfeeee' },
    table: { header: '#e4f0f0', grid: '#cfe1e2' },
  },
  ground: {
    glows: [{ x: 0.9, y: 0.02, radius: 0.5, color: foam, opacity: 0.7 }],
    ornaments: [
      {
        corner: 'topEnd',
        width: 640,
        height: 680,
        marks: Array.from({ length: 12 }, (_, ring) => ({
          d: circle(596, 56, 34 + ring * (26 + ring * 2.2)),
          stroke: ring < 5 ? mist : foam,
          width: 1.4,
          opacity: ring < 5 ? 0.55 - ring * 0.06 : 1.2 - ring * 0.07,
        })),
      },
      {
        corner: 'bottomStart',
        width: 360,
        height: 220,
        marks: [
          {
            d: repeat(6, (ring) => ellipse(50, 150, 36 + ring * 52, 12 + ring * 22)),
            stroke: foam,
            width: 1.4,
            opacity: 0.65,
          },
        ],
      },
    ],
  },
  card: { corners: [22, 22, 22, 22], edge: { width: 0, color: palette.card }, tilt: 0 },
  titleStroke: (w) => [
    { d: wave(1, 4, w - 2, (w - 2) / 3.001, 1.6), stroke: teal, width: 1.4 },
    { d: wave(w * 0.2, 10, w * 0.6, w * 0.2999, 1.2), stroke: slate, width: 1.1 },
  ],
  emptyDrawing: {
    ...PLATE,
    emblem: { x: 158, y: 52, size: 34, turn: 0, color: teal },
    marks: [
      { d: circle(158, 52, 50), fill: foam, opacity: 0.45 },
      { d: circle(158, 52, 38), fill: foam },
      {
        d: rules(30, 54, 9, [46]) + rules(48, 63, 9, [40]) + rules(188, 100, 9, [34]),
        stroke: mist,
        width: 2.5,
      },
      ...ripples(112, 150),
      { d: 'M104 84l26 50H80z', fill: foam, stroke: teal, width: 1.3 },
      { d: 'M104 84l26 50h-26z', fill: mist, stroke: teal, width: 1.3 },
      { d: 'M56 120l48 13 52-15-24 32H80z', fill: foam, stroke: teal, width: 1.3 },
      { d: 'M104 133l52-15-24 32z', fill: shallows, stroke: teal, width: 1.3 },
    ],
  },
  lockDrawing: {
    ...PLATE,
    marks: [
      { d: circle(120, 78, 68), fill: foam, opacity: 0.65 },
      ...ripples(120, 154),
      { d: 'M68 134c0-20 26-29 54-29s50 11 50 28-24 23-52 23-52-5-52-22z', fill: teal },
      { d: 'M82 90c2-14 20-20 40-19s36 9 35 20-18 14-38 14-39-3-37-15z', fill: slate },
      { d: 'M96 60c0-10 12-15 25-15s23 5 23 14-11 12-24 12-24-2-24-11z', fill: shallows },
      { d: 'M108 36c1-7 7-10 14-9s12 5 11 10-6 8-13 8-13-3-12-9z', fill: mist },
      { d: keyhole(120, 131, 24), fill: foam },
    ],
  },
});
