export { strokePath } from './outline';
export { drawingToSvg, type InkPalette } from './paint';
export { blankDrawing, drawingSchema, type Drawing, type Stroke, type Tool } from './schema';
