import type { ContentColors } from './types';

/** The eight inks, bright enough for dark paper. */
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
