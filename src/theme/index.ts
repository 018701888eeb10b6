export { EXPORT_CANVAS } from './inks';
export { useTheme } from './look';
export type { Theme, ThemeColors } from './types';
