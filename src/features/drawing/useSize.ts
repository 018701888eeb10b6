import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/core/drawing/points';

/** A view's size and its `onLayout`. Null until it is laid out; a hidden view keeps its last size. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      if (layout.width > 0 && layout.height > 0) setSize(layout);
    },
  ];
}
