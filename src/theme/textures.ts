import type { ImageRequireSource } from 'react-native';
import type { TextureName } from './types';

/** Drawn by `npm run art` from assets/source. */
export const TEXTURE_FILES: Record<TextureName, ImageRequireSource> = {
  dots: require('../../assets/textures/dots.png'),
  grain: require('../../assets/textures/grain.png'),
  polka: require('../../assets/textures/polka.png'),
  kraft: require('../../assets/textures/kraft.png'),
  velvet: require('../../assets/textures/velvet.png'),
  halftone: require('../../assets/textures/halftone.png'),
  grid: require('../../assets/textures/grid.png'),
};
