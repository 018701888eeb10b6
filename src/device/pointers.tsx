import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';
import type { PointerSample } from '@/core/drawing/hand';
import type { PointerAreaProps } from './pointers.types';

const DEVICES: Partial<Record<PointerType, PointerSample['device']>> = {
  [PointerType.STYLUS]: 'pen',
  [PointerType.MOUSE]: 'mouse',
};

/** Fills its parent, reports every pointer on it, clips its children and never mirrors them. */
export function PointerArea({ label, onPointer, children }: PointerAreaProps) {
  const report =
    (phase: PointerSample['phase']) =>
    ({ changedTouches, pointerType }: GestureTouchEvent) => {
      const device = DEVICES[pointerType] ?? 'touch';
      for (const { id, x, y } of changedTouches) onPointer({ phase, id, device, x, y, time: Date.now() });
    };
  // A pan that starts at once keeps scroll views and the back swipe from taking the touch.
  const gesture = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onTouchesDown(report('down'))
    .onTouchesMove(report('move'))
    .onTouchesUp(report('up'))
    .onTouchesCancelled(report('cancel'));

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
