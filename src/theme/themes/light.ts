import { defineTheme } from '../defineTheme';

const palette = {
  ground: '#F6F4EE',
  groundEnd: '#F6F4EE',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  text: '#1F2330',
  textSoft: '#595E6D',
  outline: '#7F8494',
  accent: '#2648B8',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  success: '#1C6B3C',
};

export const light = defineTheme({
  scheme: 'light',
  palette,
  typeface: 'shantellSans',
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
