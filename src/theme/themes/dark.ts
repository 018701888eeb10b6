import { defineTheme } from '../defineTheme';

const palette = {
  ground: '#16130F',
  groundEnd: '#16130F',
  card: '#262019',
  raised: '#322A21',
  text: '#F0E6D4',
  textSoft: '#B5A892',
  outline: '#8A7E6B',
  accent: '#EDBE7C',
  onAccent: '#20160A',
  danger: '#F2907F',
  success: '#9CCB93',
};

export const dark = defineTheme({
  scheme: 'dark',
  palette,
  typeface: 'kalam',
  areaTints: [palette.accent],
  radii: { control: 12, card: 16, sheet: 24, chip: 22 },
  borderWidth: 1,
  shadows: { card: '0 2px 8px rgba(0,0,0,0.08)', floating: '0 8px 24px rgba(0,0,0,0.2)' },
  iconWeight: 1.75,
  ground: {},
  card: { corners: [16, 16, 16, 16], edge: { width: 1, color: 'rgba(128,128,128,0.15)' }, tilt: 0.5 },
  titleStroke: (width) => [{ d: `M2 8Q${width / 2} 2 ${width - 2} 7`, stroke: palette.accent, width: 2 }],
  emptyDrawing: {
    width: 220,
    height: 170,
    marks: [{ d: 'M60 20h100v130H60z', fill: palette.card }],
    emblem: { x: 110, y: 80, size: 36, turn: 0, color: palette.accent },
  },
  lockDrawing: { width: 220, height: 170, marks: [] },
  motion: { shortMs: 140, longMs: 240, easing: [0.2, 0, 0, 1] },
});
