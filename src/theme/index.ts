export { EXPORT_CANVAS } from './inks';
export { useThemeTokens } from './look';
export type { Theme, SurfaceColors } from './types';
