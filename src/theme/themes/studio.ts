import { translucent } from '../color';
import { defineTheme } from '../defineTheme';
import { box, circle, keyhole, PLATE, repeat, spoke } from '../pen';
import type { Mark } from '../types';

const palette = {
  ground: '#000000',
  groundEnd: '#000000',
  card: '#0e1110',
  raised: '#191e1c',
  text: '#dde6e1',
  textSoft: '#98a69f',
  outline: '#6b7a73',
  accent: '#3de8a0',
  onAccent: '#00170d',
  danger: '#ff7a7a',
  success: '#7fd6ff',
  navigation: '#000000',
  hairline: '#242b28',
};
const { accent: signal, card: panel, raised: knob, outline: steel, hairline: unlit } = palette;
const [amber, cyan, orchid] = ['#ffc940', '#2fd9f0', '#f09af0'];
const SPECTRUM = [3, 5, 8, 11, 9, 12, 14, 10, 7, 9, 6, 8, 5, 4, 6, 3, 2, 3, 1, 1];

function lit(d: string, width: number): Mark[] {
  return [
    { d, stroke: signal, width: width + 5, opacity: 0.16 },
    { d, stroke: signal, width },
  ];
}

function spectrum(fromTop: boolean): string {
  return SPECTRUM.map((level, band) =>
    repeat(fromTop ? level / 1.5 : level, (segment) =>
      fromTop ? box(228 - band * 12, segment * 6, 8, 3) : box(4 + band * 16, 137 - segment * 9, 12, 5),
    ),
  ).join('');
}

/** A mixing desk in a dark room: true black, with signal lights. */
export const studio = defineTheme({
  scheme: 'dark',
  palette,
  areaTints: [signal, cyan, amber, orchid],
  typeface: 'spaceGrotesk',
  radii: { control: 8, card: 8, sheet: 14, chip: 6 },
  borderWidth: 1,
  iconWeight: 1.7,
  shadows: { card: '0 0 0 rgba(0, 0, 0, 0)', floating: `0 0 26px ${translucent(signal, 0.3)}` },
  motion: { shortMs: 80, longMs: 140, easing: [0.1, 0.9, 0.2, 1], entrance: { scale: 1.04 } },
  content: { steps: { playhead: amber }, waveform: { playhead: amber } },
  ground: {
    ornaments: [
      {
        corner: 'topEnd',
        width: 240,
        height: 60,
        marks: [{ d: spectrum(true), fill: signal, opacity: 0.15 }],
      },
      {
        corner: 'bottomStart',
        width: 330,
        height: 146,
        marks: [{ d: spectrum(false), fill: signal, opacity: 0.11 }],
      },
    ],
  },
  card: {
    corners: [8, 8, 8, 8],
    edge: { width: 1, color: unlit },
    tilt: 0,
    trims: (tint) => [
      {
        top: -1,
        start: 14,
        width: 24,
        height: 2,
        backgroundColor: tint,
        boxShadow: `0 0 8px 1px ${translucent(tint, 0.55)}`,
      },
    ],
  },
  titleStroke: (w) => lit(`M3 7H${w * 0.36}l3-4 4 8 4-8.5 4 8 3-3.5H${w - 3}`, 1.5),
  emptyDrawing: {
    ...PLATE,
    emblem: { x: 98, y: 82, size: 36, turn: 0, color: signal },
    marks: [
      { d: box(14, 22, 212, 136, 10), fill: panel, stroke: steel, width: 1.2 },
      { d: box(26, 34, 144, 96, 5), fill: palette.ground, stroke: unlit, width: 1.2 },
      {
        d: repeat(5, (column) => `M${50 + column * 24} 35v94`) + 'M27 58h142M27 106h142',
        stroke: signal,
        width: 0.6,
        opacity: 0.2,
      },
      ...lit('M31 82h14l4-8 5 15 4-7h12M126 82h39', 1.6),
      { d: circle(198, 52, 14) + circle(198, 92, 14), fill: knob, stroke: steel, width: 1.2 },
      { d: spoke([198, 52], 5, 12, -50) + spoke([198, 92], 5, 12, 40), stroke: palette.text, width: 2 },
      { d: repeat(12, (led) => box(26 + led * 12, 141, 9, 5, 1)), fill: unlit },
      { d: box(26, 141, 9, 5, 1) + box(38, 141, 9, 5, 1), fill: signal },
      { d: circle(190, 134, 3.5), fill: amber },
      { d: circle(206, 134, 5), stroke: steel, width: 2 },
    ],
  },
  lockDrawing: {
    ...PLATE,
    marks: [
      { d: repeat(31, (tick) => spoke([120, 94], 68, 80, -135 + tick * 9)), stroke: unlit, width: 3.5 },
      ...lit(
        repeat(19, (tick) => spoke([120, 94], 68, 80, -135 + tick * 9)),
        3.5,
      ),
      { d: circle(120, 94, 56), fill: panel, stroke: steel, width: 1.2 },
      {
        d: repeat(48, (ridge) => spoke([120, 94], 49, 55, ridge * 7.5)),
        stroke: steel,
        width: 1,
        opacity: 0.6,
      },
      { d: circle(120, 94, 43), fill: knob },
      { d: spoke([120, 94], 30, 40, 27), stroke: amber, width: 3.5 },
      { d: keyhole(120, 94, 32), fill: palette.ground },
      ...lit(keyhole(120, 94, 32), 1.6),
    ],
  },
});
