import { defineTheme } from '../defineTheme';
import { box, circle, keyhole, leaf, PLATE, repeat, star } from '../pen';
import type { Mark } from '../types';

const palette = {
  ground: '#e0cdaa',
  groundEnd: '#dac59f',
  card: '#f4ead5',
  raised: '#faf3e3',
  text: '#2a1f11',
  textSoft: '#4d3d28',
  outline: '#705c39',
  accent: '#344c1b',
  onAccent: '#faf3e3',
  danger: '#82240e',
  success: '#1f4d33',
  hairline: '#cdb88f',
  navigation: '#ecdfc3',
};
const { accent: moss, card: linen, outline: bark } = palette;
const [thread, clay, sage, kraft] = ['#a38a5c', '#a4482a', '#74894a', '#c5a46e'];
const TAG = 'rotate(-9 124 100)';
const PARCEL = 'rotate(-4 120 96)';

/** A frond growing upwards from the origin. */
function fern(pairs: number, color: string, transform: string, opacity = 1): Mark {
  const leaves = repeat(pairs, (pair) => {
    const length = 12 + (pairs - pair) * 3.2;
    return leaf([0, -18 - pair * 15], length, -56) + leaf([0, -24 - pair * 15], length, 56);
  });
  const top = -12 - pairs * 15;
  return {
    d: `M0 0V${top}${leaves}${leaf([0, top], 17, 0)}`,
    fill: color,
    stroke: color,
    width: 1.5,
    opacity,
    transform,
  };
}

/** Kraft paper, linen labels, thread and pressed ferns. */
export const earth = defineTheme({
  scheme: 'light',
  palette,
  areaTints: ['#344c1b', '#82320f', '#644400', '#1f4d40', '#7a2a2a', '#4d4d0a'],
  typeface: 'fraunces',
  radii: { control: 8, card: 9, sheet: 14, chip: 8 },
  borderWidth: 1,
  iconWeight: 1.9,
  shadows: {
    button: '0 2px 0 rgba(70, 48, 14, 0.45)',
    card: '0 1px 0 rgba(90, 62, 20, 0.35), 0 3px 5px rgba(90, 62, 20, 0.22)',
    floating: '0 2px 0 rgba(46, 35, 20, 0.4), 0 8px 16px rgba(46, 35, 20, 0.32)',
  },
  motion: { shortMs: 220, longMs: 400, easing: [0.6, 0, 0.25, 1], entrance: { y: -16, turn: -2 } },
  ground: {
    texture: { name: 'kraft', opacity: 0.3 },
    ornaments: [
      {
        corner: 'topEnd',
        width: 220,
        height: 170,
        marks: [fern(10, moss, 'translate(232 -10) rotate(-122)', 0.11)],
      },
      {
        corner: 'bottomStart',
        width: 200,
        height: 240,
        marks: [fern(12, moss, 'translate(-4 250) rotate(32)', 0.08)],
      },
    ],
  },
  card: {
    corners: [9, 9, 9, 9],
    edge: { width: 1, color: '#d6c39c' },
    tilt: 0.9,
    texture: { name: 'kraft', opacity: 0.12 },
    trims: () => [
      {
        top: 4,
        bottom: 4,
        start: 4,
        end: 4,
        borderRadius: 5,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: thread,
      },
    ],
  },
  titleStroke: (w) => [
    { d: `M2 7H${w - 16}`, stroke: moss, width: 2.2, dash: [7, 6] },
    { d: `M${w - 10} 3l8 8m0-8l-8 8`, stroke: clay, width: 2 },
  ],
  emptyDrawing: {
    ...PLATE,
    emblem: { x: 126, y: 110, size: 40, turn: -9, color: moss },
    marks: [
      fern(7, sage, 'translate(92 172) rotate(-27)'),
      fern(6, moss, 'translate(152 174) rotate(27)'),
      { d: 'M104 34h40l24 26v104H80V60z', fill: bark, opacity: 0.35, transform: `translate(2 4) ${TAG}` },
      { d: 'M104 34h40l24 26v104H80V60z', fill: linen, stroke: thread, width: 1, transform: TAG },
      { d: 'M107 41h34l20 22v94H87V63z', stroke: bark, width: 1.3, dash: [4, 4], transform: TAG },
      { d: circle(124, 58, 6.5), fill: palette.ground, stroke: clay, width: 4, transform: TAG },
      { d: 'M117 58c-8-24 2-46 24-48s22 22 6 20 2-26 26-22 22 16 40 10', stroke: bark, width: 2 },
    ],
  },
  lockDrawing: {
    ...PLATE,
    marks: [
      { d: box(46, 46, 152, 108, 5), fill: bark, opacity: 0.35, transform: PARCEL },
      { d: box(44, 42, 152, 108, 5), fill: kraft, stroke: bark, width: 1.4, transform: PARCEL },
      {
        d: 'M45 43l30 53-30 53M195 43l-30 53 30 53',
        stroke: bark,
        width: 1,
        opacity: 0.6,
        transform: PARCEL,
      },
      fern(4, moss, 'translate(120 96) rotate(42)'),
      { d: 'M117 41v110M123 41v110M43 93h154M43 99h154', stroke: linen, width: 2.4, transform: PARCEL },
      {
        d: 'M120 96C92 50 66 72 120 96c-16 24-22 46-40 68M120 96c10 26 24 42 28 70',
        stroke: linen,
        width: 2.4,
      },
      { d: star([120, 96], 22, 24, 11), fill: clay, stroke: clay, width: 4 },
      { d: circle(120, 96, 17), stroke: palette.danger, width: 1.6 },
      { d: keyhole(120, 96, 19), fill: linen },
    ],
  },
});
