import type { ContentColors } from './types';

/** What leaves the app is dark ink on white paper, whatever the theme. */
export const PRINT_CANVAS: ContentColors['canvas'] = {
  paper: '#ffffff',
  inks: {
    ink: '#1c1b22',
    red: '#c8281e',
    orange: '#d2600a',
    yellow: '#b08a00',
    green: '#1f7f3c',
    blue: '#2350c4',
    violet: '#7a3cc2',
    grey: '#6e6e76',
  },
};
