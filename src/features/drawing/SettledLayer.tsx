import type { ComponentType } from 'react';
import { StrokeLayer, type StrokeLayerProps } from './StrokeLayer';

export type SettledLayerProps = StrokeLayerProps & { shownWidth: number };

/** On a phone every Svg is already a bitmap of its own. */
export const SettledLayer: ComponentType<SettledLayerProps> = StrokeLayer;
