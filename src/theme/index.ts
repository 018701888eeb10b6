export { EXPORT_CANVAS } from './inks';
export { useTheme } from './look';
export { INK_ROLES } from './types';
export type { ContentColors, InkRole, Theme, ThemeColors } from './types';
