import type { ReactNode } from 'react';
import type { PointerSample } from '@/core/drawing/hand';
import type { Point } from '@/core/drawing/points';

export interface WheelTurn extends Point {
  deltaX: number;
  deltaY: number;
  /** A trackpad's pinch, or the wheel with Ctrl or Command. */
  zooming: boolean;
}

export interface PointerAreaProps {
  label: string;
  cursor: 'crosshair' | 'default';
  /** In the area's own coordinates. */
  onPointer(sample: PointerSample): void;
  onWheel?(turn: WheelTurn): void;
  /** Returns whether it used the key. */
  onKey?(key: string, shift: boolean): boolean;
  children: ReactNode;
}
