import type { ContentColors } from './types';

/** Exports and PDFs are dark ink on white paper, whichever theme is on. */
export const EXPORT_CANVAS: ContentColors['canvas'] = {
  paper: '#ffffff',
  inks: {
    ink: '#1b1d26',
    red: '#d12f2f',
    orange: '#d9650b',
    yellow: '#ad8a00',
    green: '#1e8a4a',
    blue: '#2359d1',
    violet: '#8440d0',
    grey: '#737784',
  },
};

/** The same roles, bright enough for dark paper. */
export const LUMINOUS_INKS: ContentColors['canvas']['inks'] = {
  ink: '#f4f4f4',
  red: '#ff7b72',
  orange: '#ffa657',
  yellow: '#f5dc5c',
  green: '#6fdc8c',
  blue: '#7ab8ff',
  violet: '#c9a2ff',
  grey: '#a3a7b0',
};
