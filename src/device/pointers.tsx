import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';
import type { PointerSample } from '@/core/drawing/hand';
import type { PointerAreaProps } from './pointers.types';

const DEVICES: Partial<Record<PointerType, PointerSample['device']>> = {
  [PointerType.STYLUS]: 'pen',
  [PointerType.MOUSE]: 'mouse',
};

/** Made once: a new gesture would be sent to the native side on every move. */
function watchPointers(first: PointerAreaProps['onPointer']) {
  let listener = first;
  const report =
    (phase: PointerSample['phase']) =>
    ({ changedTouches, pointerType }: GestureTouchEvent) => {
      const device = DEVICES[pointerType] ?? 'touch';
      for (const { id, x, y } of changedTouches) listener({ phase, id, device, x, y, time: Date.now() });
    };
  return {
    // A pan that starts at once keeps scroll views and the back swipe from taking the touch.
    gesture: Gesture.Pan()
      .withTestId('pointers')
      .minDistance(0)
      .runOnJS(true)
      .onTouchesDown(report('down'))
      .onTouchesMove(report('move'))
      .onTouchesUp(report('up'))
      .onTouchesCancelled(report('cancel')),
    reportTo(next: typeof first) {
      listener = next;
    },
  };
}

/** Fills its parent, reports every pointer on it, clips its children and never mirrors them. */
export function PointerArea({ label, onPointer, children }: PointerAreaProps) {
  const [{ gesture, reportTo }] = useState(() => watchPointers(onPointer));
  useLayoutEffect(() => reportTo(onPointer));
  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label={label}
        collapsable={false}
        style={[StyleSheet.absoluteFill, { overflow: 'hidden', direction: 'ltr' }]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
