export { useTextStyle } from '@/theme/typefaces/useTextStyle';
export { Backdrop } from './Backdrop';
export { EmptyDrawing } from './EmptyDrawing';
export { Glyph } from './Glyph';
export { Label } from './Label';
export { LockDrawing } from './LockDrawing';
export { Sheetlet } from './Sheetlet';
export { TitleStroke } from './TitleStroke';
export type { Tone } from './tone';
